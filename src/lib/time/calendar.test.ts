import { shiftRangeEnd } from './calendar';

const range = {
  start: { date: '2027-01-08', time: '19:00' },
  end: { date: '2027-01-08', time: '22:00' },
};

test.each([
  [
    { date: '2027-01-07', time: '19:00' },
    { date: '2027-01-07', time: '22:00' },
  ],
  [
    { date: '2027-02-01', time: '23:00' },
    { date: '2027-02-02', time: '02:00' },
  ],
])('moving the start to %j keeps the duration', (newStart, expected) => {
  expect(shiftRangeEnd(range, newStart)).toEqual(expected);
});
