import { buildOffer, DISPLAY_SETTINGS } from '@/test/support/builders';
import { buildPushLog, buildScheduledPush } from '@/test/support/push-builders';
import { HOUR_MS } from '@/test/support/time';

import { listPushWarnings } from './warnings';

const NO_PUSHES = { logs: [], pendingPushes: [] };
const NOON = new Date('2027-01-08T12:00Z');

test.each([
  ['21:59', 0],
  ['22:00', 1],
  ['07:59', 1],
  ['08:00', 0],
])('at %s in the zone of the restaurant, the number of warnings is %d', (time, expected) => {
  const now = new Date(`2027-01-08T${time}+05:30`);

  expect(listPushWarnings(buildOffer(), NO_PUSHES, now, { timeZone: 'Asia/Kolkata' })).toHaveLength(
    expected,
  );
});

test('a push that is still being sent counts as a recent push', () => {
  const offer = buildOffer();
  const logs = [buildPushLog({ sourceId: offer.id, status: 'sending', sentAt: NOON.getTime() })];

  expect(listPushWarnings(offer, { ...NO_PUSHES, logs }, NOON, DISPLAY_SETTINGS)).toEqual([
    'A push about this already went out today at 12:00.',
  ]);
});

test('a push that takes the quota slot of a scheduled one gives a warning', () => {
  const pendingPushes = [1, 2, 3].map((hourCount) =>
    buildScheduledPush({ sendAt: NOON.getTime() + hourCount * HOUR_MS }),
  );

  expect(
    listPushWarnings(buildOffer(), { logs: [], pendingPushes }, NOON, DISPLAY_SETTINGS),
  ).toEqual([expect.stringContaining('today at 15:00 would then be over the limit')]);
});
