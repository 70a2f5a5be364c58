import { buildFollowerTrend } from './follower-trend';

const TODAY = '2027-02-10';

test('the trend covers 30 days and positions each count by its date', () => {
  const counts = [
    { date: '2027-01-10', count: 1 },
    { date: '2027-01-11', count: 10 },
    { date: '2027-02-07', count: 30 },
  ];

  expect(buildFollowerTrend(counts, { date: TODAY, count: 20 })).toEqual({
    points: [
      { x: 0, y: 0 },
      { x: 0.9, y: 1 },
      { x: 1, y: 0.5 },
    ],
    changeText: '+10 in 30 days',
  });
});

test.each([
  ['one date', [], 5],
  ['no followers', [{ date: '2027-02-09', count: 0 }], 0],
])('there is no trend with %s', (_description, counts, count) => {
  expect(buildFollowerTrend(counts, { date: TODAY, count })).toBeUndefined();
});
