import { getNextRestockInstant } from './availability';

test.each([
  ['2027-01-08T20:00Z', '2027-01-09T04:00Z'],
  ['2027-01-09T01:00Z', '2027-01-09T04:00Z'],
  ['2027-01-09T04:00Z', '2027-01-10T04:00Z'],
  ['2027-03-27T20:00Z', '2027-03-28T03:00Z'],
])('the restock after %s in London is at %s', (now, expected) => {
  expect(getNextRestockInstant(new Date(now), 'Europe/London')).toBe(Date.parse(expected));
});
