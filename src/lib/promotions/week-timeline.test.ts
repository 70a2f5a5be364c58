import { buildHappyHour } from '@/test/support/builders';

import { buildWeekTimeline } from './week-timeline';

const hours = [{ weekday: 1, open: '14:00', close: '02:00', closed: false }];
const happyHour = buildHappyHour({ weekdays: [1], startTime: '23:00', endTime: '02:00' });

test('the axis spans the opening hours, past midnight', () => {
  expect(buildWeekTimeline(hours, []).axisTimes).toEqual(['14:00', '18:00', '22:00', '02:00']);
});

test('an overnight happy hour is one bar in the row of its starting day', () => {
  const [monday, tuesday] = buildWeekTimeline(hours, [happyHour]).days;

  expect(monday.happyHourBars).toMatchObject([{ offset: 0.75, length: 0.25 }]);
  expect(tuesday.happyHourBars).toEqual([]);
});
