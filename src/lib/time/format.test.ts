import { formatInstant, formatTime, formatTimeZone, formatWeekdays } from './format';

test.each([
  [[1, 2, 3, 4, 5], 'Mon–Fri'],
  [[0, 5, 6], 'Fri–Sun'],
  [[0, 6], 'Sat, Sun'],
  [[1, 3, 5], 'Mon, Wed, Fri'],
  [[0, 1, 2, 3, 4, 5, 6], 'Every day'],
])('weekdays %j are shown as %p', (weekdays, expected) => {
  expect(formatWeekdays(weekdays)).toBe(expected);
});

test.each([
  ['00:05', '12:05\u00a0AM'],
  ['12:00', '12:00\u00a0PM'],
  ['23:30', '11:30\u00a0PM'],
])('%s is shown as %p on a 12-hour clock', (time, expected) => {
  expect(formatTime(time, { uses24HourClock: false })).toBe(expected);
});

test.each([
  ['2027-05-01T17:30Z', 'today at 23:00'],
  ['2027-05-01T18:30Z', 'tomorrow at 00:00'],
  ['2027-05-08T06:30Z', 'Sat 8 May at 12:00'],
  ['2028-01-03T06:30Z', 'Mon 3 Jan 2028 at 12:00'],
])('%s is shown as %p in Kolkata', (isoText, expected) => {
  const displaySettings = { timeZone: 'Asia/Kolkata', uses24HourClock: true };

  expect(formatInstant(Date.parse(isoText), new Date('2027-05-01T06:00Z'), displaySettings)).toBe(
    expected,
  );
});

test.each([
  ['America/New_York', 'New York time'],
  ['Etc/GMT+4', 'GMT−4'],
  ['Etc/GMT-10', 'GMT+10'],
])('formats the time zone %p as %p', (timeZone, expected) => {
  expect(formatTimeZone(timeZone)).toBe(expected);
});
