import { findTimeZone } from './time-zone';

test.each([
  [52.3676, 4.9041, 'Europe/Amsterdam'],
  [22.5726, 88.3639, 'Asia/Kolkata'],
  [33.4484, -112.074, 'America/Phoenix'],
])('%d, %d is in %s', (lat, lng, expected) => {
  expect(findTimeZone(lat, lng)).toBe(expected);
});
