import { createWeeklyWindow } from '@/src/lib/time/weekly-window';

import {
  createNextPeriod,
  describeOpeningState,
  validateHours,
  isOpenThroughout,
} from './opening-hours';

const MONDAY = '2027-01-11';
const TUESDAY = '2027-01-12';

const buildPeriod = (weekday, open, close, closed = false) => ({ weekday, open, close, closed });

function describeStateAt(hours, date, time) {
  return describeOpeningState(hours, new Date(`${date}T${time}Z`), {
    timeZone: 'Europe/London',
    uses24HourClock: true,
  });
}

test.each([
  [TUESDAY, '01:00', true],
  [TUESDAY, '02:00', false],
  [TUESDAY, '19:00', false],
  [MONDAY, '01:00', false],
  [MONDAY, '18:00', true],
])('with Monday 18:00–02:00 and Tuesday closed, open on %s at %s is %p', (date, time, expected) => {
  const hours = [buildPeriod(1, '18:00', '02:00'), buildPeriod(2, '18:00', '02:00', true)];

  expect(describeStateAt(hours, date, time).isOpen).toBe(expected);
});

test('added periods do not overlap the existing ones', () => {
  const periods = [buildPeriod(1, '11:00', '22:00')];

  periods.push(createNextPeriod(1, periods));
  periods.push(createNextPeriod(1, periods));

  expect(validateHours(periods)).toBeUndefined();
});

describe('with two periods on Monday', () => {
  const hours = [buildPeriod(1, '11:30', '14:30'), buildPeriod(1, '17:30', '02:00')];

  test('the hours are valid', () => {
    expect(validateHours(hours)).toBeUndefined();
  });

  test.each([
    [MONDAY, '12:00', 'Open until 14:30'],
    [MONDAY, '16:00', 'Closed · opens today at 17:30'],
    [TUESDAY, '16:00', 'Closed · opens Monday at 11:30'],
    ['2027-01-10', '16:00', 'Closed · opens tomorrow at 11:30'],
  ])('the state on %s at %s is %p', (date, time, expected) => {
    expect(describeStateAt(hours, date, time).text).toBe(expected);
  });

  test('isOpenThroughout is false for a window that spans two periods', () => {
    expect(isOpenThroughout(hours, createWeeklyWindow(1, '14:00', '18:00'))).toBe(false);
  });

  test('a window that ends at closing time is inside the opening hours', () => {
    expect(isOpenThroughout(hours, createWeeklyWindow(2, '00:30', '02:00'))).toBe(true);
  });
});

test.each([
  [[buildPeriod(1, '11:00', '11:00')], 'Monday opens and closes at the same time'],
  [
    [buildPeriod(1, '11:00', '15:00'), buildPeriod(1, '14:00', '22:00')],
    'Two periods on Monday overlap',
  ],
  [
    [buildPeriod(6, '20:00', '03:00'), buildPeriod(0, '02:00', '10:00')],
    'Saturday’s hours overlap Sunday’s',
  ],
])('validateHours returns an error for %j', (hours, expected) => {
  expect(validateHours(hours)).toBe(expected);
});
