import { isQuietTime } from './eligibility';

test.each([
  ['21:59', false],
  ['22:00', true],
  ['07:59', true],
  ['08:00', false],
])('quiet time at %s in the zone of the restaurant is %p', (time, expected) => {
  expect(isQuietTime(new Date(`2027-01-08T${time}+05:30`), 'Asia/Kolkata')).toBe(expected);
});
