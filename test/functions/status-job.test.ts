import { Query } from 'firebase-admin/firestore';

import { finishInterruptedPushes } from '@/functions/src/pushes/finish-push';
import { updateDueRecords } from '@/functions/src/status-job';
import { PROMOTION_COLLECTIONS } from '@/src/lib/promotions/kinds';
import { buildEvent, buildHappyHour, buildMenuItem, buildOffer } from '@/test/support/builders';
import { backend } from '@/test/support/isolated-backend';
import { buildPushLog } from '@/test/support/push-builders';
import { MINUTE_MS } from '@/test/support/time';

jest.mock('firebase-functions/logger');

const now = new Date(5000);
const PAST_RANGE = { startsAt: 1000, endsAt: 2000 };
const CURRENT_RANGE = { startsAt: 1000, endsAt: 9000 };
const FUTURE_RANGE = { startsAt: 8000, endsAt: 9000 };

/** Runs `runConcurrentWrite` after the job has read the document `id`, and before it writes. */
function injectWriteAfterRead(id, runConcurrentWrite) {
  const { stream } = Query.prototype;
  jest.spyOn(Query.prototype, 'stream').mockImplementation(async function* () {
    for await (const snapshot of stream.call(this)) {
      if (snapshot.id === id) await runConcurrentWrite();
      yield snapshot;
    }
  });
}

test.each([
  { record: buildOffer({ ...CURRENT_RANGE, status: 'scheduled' }), expected: 'active' },
  { record: buildOffer({ ...PAST_RANGE, status: 'scheduled' }), expected: 'expired' },
  { record: buildOffer({ ...PAST_RANGE, status: 'active' }), expected: 'expired' },
  { record: buildOffer({ ...FUTURE_RANGE, status: 'scheduled' }), expected: 'scheduled' },
  { record: buildOffer({ ...PAST_RANGE, status: 'draft' }), expected: 'draft' },
  { record: buildOffer({ ...PAST_RANGE, status: 'archived' }), expected: 'archived' },
  { record: buildEvent({ ...CURRENT_RANGE, status: 'upcoming' }), expected: 'live' },
  { record: buildEvent({ ...PAST_RANGE, status: 'live' }), expected: 'ended' },
  { record: buildEvent({ ...PAST_RANGE, status: 'cancelled' }), expected: 'cancelled' },
  { record: buildHappyHour({ endsAt: 2000, status: 'active', items: [null] }), expected: 'ended' },
  { record: buildHappyHour({ endsAt: 2000, status: 'paused' }), expected: 'ended' },
  { record: buildHappyHour({ endsAt: 9000, status: 'paused' }), expected: 'paused' },
  { record: buildHappyHour({ endsAt: null, status: 'active' }), expected: 'active' },
])(
  '$record.kind with status $record.status and endsAt $record.endsAt gets status $expected',
  async ({ record, expected }) => {
    const collectionName = PROMOTION_COLLECTIONS[record.kind];
    await backend.seedAccount({ [collectionName]: [record] });

    await updateDueRecords(backend.db, now);

    expect(await backend.getRecord(collectionName, record.id)).toMatchObject({ status: expected });
  },
);

test.each([
  [5000, { available: true, availableAt: null }],
  [5001, { available: false, availableAt: 5001 }],
  [null, { available: false, availableAt: null }],
])('a sold-out item with availableAt %p becomes %j', async (availableAt, expected) => {
  const item = buildMenuItem({ available: false, availableAt });
  await backend.seedAccount({ menuItems: [item] });

  await updateDueRecords(backend.db, now);

  expect(await backend.getRecord('menuItems', item.id)).toMatchObject(expected);
});

test('does not overwrite a concurrent edit', async () => {
  const offer = buildOffer({ ...CURRENT_RANGE, status: 'scheduled' });
  await backend.seedAccount({ offers: [offer] });
  injectWriteAfterRead(offer.id, () =>
    backend.updateRecord('offers', offer.id, { status: 'archived' }),
  );

  await updateDueRecords(backend.db, now);

  expect(await backend.getRecord('offers', offer.id)).toMatchObject({ status: 'archived' });
});

test('a failed update does not prevent the other updates', async () => {
  const offers = [buildOffer({ ...PAST_RANGE, endsAt: 1500 }), buildOffer(PAST_RANGE)];
  await backend.seedAccount({ offers });
  injectWriteAfterRead(offers[0].id, () => backend.deleteRecord('offers', offers[0].id));

  await updateDueRecords(backend.db, now);

  expect(await backend.getRecord('offers', offers[1].id)).toMatchObject({ status: 'expired' });
});

test.each([
  [10, 'interrupted'],
  [9, 'sending'],
])(
  'a log that has been sending for %d minutes gets the status %p',
  async (ageMinutes, expected) => {
    const log = buildPushLog({ status: 'sending' });
    await backend.seedAccount({ pushLogs: [log] });

    await finishInterruptedPushes(backend.db, new Date(log.sentAt + ageMinutes * MINUTE_MS));

    expect(await backend.getRecord('pushLogs', log.id)).toMatchObject({ status: expected });
  },
);
