import { buildEvent, buildHappyHour, buildOffer } from '@/test/support/builders';

import { getPromotionStatus } from './status';

const range = { startsAt: 1000, endsAt: 2000 };

test.each([
  ['active', 999, 'scheduled'],
  ['scheduled', 1000, 'active'],
  ['active', 1999, 'active'],
  ['active', 2000, 'expired'],
  ['draft', 2000, 'draft'],
  ['archived', 1500, 'archived'],
])('an offer stored as %s is, at %d, %s', (status, instant, expected) => {
  expect(getPromotionStatus(buildOffer({ ...range, status }), new Date(instant))).toBe(expected);
});

test.each([
  ['upcoming', 999, 'upcoming'],
  ['upcoming', 1000, 'live'],
  ['live', 2000, 'ended'],
  ['draft', 1500, 'draft'],
  ['cancelled', 2000, 'cancelled'],
])('an event stored as %s is, at %d, %s', (status, instant, expected) => {
  expect(getPromotionStatus(buildEvent({ ...range, status }), new Date(instant))).toBe(expected);
});

test.each([
  ['active', 1999, 'active'],
  ['active', 2000, 'ended'],
  ['paused', 1999, 'paused'],
  ['paused', 2000, 'ended'],
  ['draft', 2000, 'draft'],
])('a happy hour stored as %s is, at %d, %s', (status, instant, expected) => {
  expect(getPromotionStatus(buildHappyHour({ endsAt: 2000, status }), new Date(instant))).toBe(
    expected,
  );
});
