import { buildHappyHour, buildRestaurant, buildSpecialHours } from '@/test/support/builders';

import { buildWeekTimeline } from './timeline';

const FRIDAY = '2027-01-08';

function buildFriday(restaurantOverrides, happyHourOverrides) {
  return buildWeekTimeline(
    buildRestaurant(restaurantOverrides),
    [buildHappyHour(happyHourOverrides)],
    FRIDAY,
  ).days[4];
}

test('a bar is a fraction of the axis', () => {
  expect(buildFriday({}, { startTime: '17:00', endTime: '20:00' })).toMatchObject({
    date: FRIDAY,
    openingBars: [{ offset: 0, length: 1 }],
    promotionBars: [{ offset: 0.5, length: 0.25 }],
  });
});

test('the axis extends past midnight for an overnight window', () => {
  const happyHour = buildHappyHour({ startTime: '22:00', endTime: '02:00' });

  expect(buildWeekTimeline(buildRestaurant(), [happyHour], FRIDAY).axisTimes).toEqual([
    '11:00',
    '16:00',
    '21:00',
    '02:00',
  ]);
});

test('a happy hour that starts in June is not drawn in January', () => {
  expect(buildFriday({}, { validFrom: '2027-06-01' }).promotionBars).toEqual([]);
});

test('the date of a closure has no bars', () => {
  expect(buildFriday({ specialHours: [buildSpecialHours(FRIDAY)] })).toMatchObject({
    openingBars: [],
    promotionBars: [],
  });
});
