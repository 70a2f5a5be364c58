import fc from 'fast-check';

import { WEEKDAYS } from '@/src/lib/time/calendar';
import { isWithinSchedule } from '@/src/lib/time/weekly-window';
import { convertToLocalDateTime } from '@/src/lib/time/zoned-time';
import { happyHourArbitrary, zonedInstantArbitrary } from '@/test/support/arbitraries';
import { buildSpecialHours, DISPLAY_SETTINGS } from '@/test/support/builders';

import { describeOpeningState, getBusinessDate, isRestaurantOpen } from './opening-state';

/** Each of `periods` is a list of weekdays, an opening time and a closing time. */
function buildCalendar(periods, specialHours = []) {
  const openingHours = periods.flatMap(([weekdays, open, close]) =>
    weekdays.map((weekday) => ({ weekday, open, close, closed: false })),
  );
  return { openingHours, specialHours, timeZone: 'Europe/London' };
}

const CALENDARS = {
  'Monday night': buildCalendar([[[1], '18:00', '02:00']]),
  'two Monday periods': buildCalendar([
    [[1], '11:30', '14:30'],
    [[1], '17:30', '02:00'],
  ]),
  'adjoining periods': buildCalendar([
    [[1], '18:00', '00:00'],
    [[2], '00:00', '03:00'],
  ]),
  '24 hours on Monday': buildCalendar([[[1], '00:00', '00:00']]),
  '24 hours daily': buildCalendar([[WEEKDAYS, '06:00', '06:00']]),
  'a Christmas closure': buildCalendar(
    [[WEEKDAYS, '18:00', '02:00']],
    [buildSpecialHours('2027-12-25')],
  ),
  'a long closure': buildCalendar(
    [[WEEKDAYS, '18:00', '02:00']],
    [buildSpecialHours('2027-01-01', '2027-02-28')],
  ),
  'special hours': buildCalendar(
    [],
    [buildSpecialHours('2027-01-11', '2027-01-11', '20:00-04:00')],
  ),
};

// 2027-01-11 is a Monday.
test.each([
  ['Monday night', '2027-01-11T01:00', 'Closed · opens today at 18:00'],
  ['Monday night', '2027-01-12T01:00', 'Open until 02:00'],
  ['Monday night', '2027-01-12T02:00', 'Closed · opens Monday at 18:00'],
  ['two Monday periods', '2027-01-11T12:00', 'Open until 14:30'],
  ['two Monday periods', '2027-01-11T16:00', 'Closed · opens today at 17:30'],
  ['adjoining periods', '2027-01-11T20:00', 'Open until 03:00'],
  ['24 hours on Monday', '2027-01-11T23:59:30', 'Open 24 hours'],
  ['24 hours daily', '2027-01-11T05:59', 'Open 24 hours'],
  ['a Christmas closure', '2027-12-25T01:00', 'Open until 02:00'],
  ['a Christmas closure', '2027-12-25T19:00', 'Closed · opens tomorrow at 18:00'],
  ['a Christmas closure', '2027-12-26T01:00', 'Closed · opens today at 18:00'],
  ['a long closure', '2027-01-11T19:00', 'Closed · opens Mon 1 Mar at 18:00'],
  ['special hours', '2027-01-12T03:00', 'Open until 04:00'],
  ['special hours', '2027-01-12T04:00', 'Closed'],
])('with %s, the state at %s is %p', (calendarName, dateTime, expected) => {
  expect(
    describeOpeningState(CALENDARS[calendarName], new Date(`${dateTime}Z`), DISPLAY_SETTINGS),
  ).toEqual({ isOpen: expected.startsWith('Open'), text: expected });
});

test.each([
  ['01:59', '2027-01-11'],
  ['02:00', '2027-01-12'],
])('the business date on Tuesday at %s is %s', (time, expected) => {
  expect(getBusinessDate(CALENDARS['Monday night'], new Date(`2027-01-12T${time}Z`))).toBe(
    expected,
  );
});

test('without special hours, isRestaurantOpen agrees with the weekly windows across DST', () => {
  fc.assert(
    fc.property(happyHourArbitrary, zonedInstantArbitrary, (schedule, { timeZone, now }) => {
      const calendar = {
        ...buildCalendar([[schedule.weekdays, schedule.startTime, schedule.endTime]]),
        timeZone,
      };

      expect(isRestaurantOpen(calendar, now)).toBe(
        isWithinSchedule(schedule, convertToLocalDateTime(now, timeZone)),
      );
    }),
  );
});

test('special hours on every date act as the same daily hours across DST', () => {
  fc.assert(
    fc.property(
      happyHourArbitrary,
      zonedInstantArbitrary,
      ({ startTime, endTime }, { timeZone, now }) => {
        const special = buildCalendar(
          [[WEEKDAYS, '00:00', '00:00']],
          [buildSpecialHours('2027-01-01', '2027-12-31', `${startTime}-${endTime}`)],
        );
        const weekly = buildCalendar([[WEEKDAYS, startTime, endTime]]);

        expect(isRestaurantOpen({ ...special, timeZone }, now)).toBe(
          isRestaurantOpen({ ...weekly, timeZone }, now),
        );
      },
    ),
  );
});
