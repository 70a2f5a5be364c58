import { buildOffer } from '@/test/support/builders';

import { listPushWarnings } from './warnings';

test.each([
  ['21:59', 0],
  ['22:00', 1],
  ['07:59', 1],
  ['08:00', 0],
])('at %s in the zone of the restaurant, the number of warnings is %d', (time, expected) => {
  const now = new Date(`2027-01-08T${time}+05:30`);

  expect(listPushWarnings(buildOffer(), now, { timeZone: 'Asia/Kolkata' })).toHaveLength(expected);
});
