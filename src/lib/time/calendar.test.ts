import { keepEndAfterStart } from './calendar';

const range = {
  start: { date: '2027-01-08', time: '19:00' },
  end: { date: '2027-01-08', time: '22:00' },
};

test('the end stays where it is while the new start is before it', () => {
  expect(keepEndAfterStart(range, { date: '2027-01-08', time: '21:00' })).toEqual(range.end);
});

test('the range keeps its duration when the start moves past the end', () => {
  expect(keepEndAfterStart(range, { date: '2027-02-01', time: '23:00' })).toEqual({
    date: '2027-02-02',
    time: '02:00',
  });
});
