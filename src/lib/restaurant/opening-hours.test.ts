import { createWeeklyWindow } from '@/src/lib/time/weekly-window';

import {
  createNextPeriod,
  hasOverlappingPeriods,
  isOpenThroughout,
  validateHours,
} from './opening-hours';

const buildPeriod = (weekday, open, close) => ({ weekday, open, close, closed: false });

test('added periods do not overlap the existing ones', () => {
  const periods = [{ open: '11:00', close: '22:00' }];
  periods.push(createNextPeriod(periods));
  periods.push(createNextPeriod(periods));

  expect(hasOverlappingPeriods(periods)).toBe(false);
});

describe('with two periods on Monday', () => {
  const hours = [buildPeriod(1, '11:30', '14:30'), buildPeriod(1, '17:30', '02:00')];

  test('the hours are valid', () => {
    expect(validateHours(hours)).toBeUndefined();
  });

  test('isOpenThroughout is false for a window that spans two periods', () => {
    expect(isOpenThroughout(hours, createWeeklyWindow(1, '14:00', '18:00'))).toBe(false);
  });

  test('a window that ends at closing time is inside the opening hours', () => {
    expect(isOpenThroughout(hours, createWeeklyWindow(2, '00:30', '02:00'))).toBe(true);
  });
});

test.each([
  [[buildPeriod(1, '00:00', '00:00'), buildPeriod(2, '00:00', '00:00')], undefined],
  [
    [buildPeriod(1, '11:00', '11:00'), buildPeriod(2, '10:00', '12:00')],
    'Monday’s hours overlap Tuesday’s',
  ],
  [
    [buildPeriod(1, '11:00', '15:00'), buildPeriod(1, '14:00', '22:00')],
    'Two periods on Monday overlap',
  ],
  [
    [buildPeriod(6, '20:00', '03:00'), buildPeriod(0, '02:00', '10:00')],
    'Saturday’s hours overlap Sunday’s',
  ],
])('validateHours(%j) returns %p', (hours, expected) => {
  expect(validateHours(hours)).toBe(expected);
});
