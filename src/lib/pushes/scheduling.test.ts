import { buildEvent, buildOffer, buildRestaurant } from '@/test/support/builders';
import { HOUR_MS } from '@/test/support/time';

import { exceedsPushLimit, suggestSendTimes } from './scheduling';

test.each([
  [[-3, -2, -1], true],
  [[-10, 1, 13], true],
  [[1, 2, 23], true],
  [[-24, -2, -1], false],
  [[-20, -19, 19, 20], false],
])('with other pushes at the hours %j, exceedsPushLimit at hour 0 is %p', (hours, expected) => {
  expect(
    exceedsPushLimit(
      0,
      hours.map((hour) => hour * HOUR_MS),
    ),
  ).toBe(expected);
});

test.each([
  [buildOffer, ['When it starts', 'In an hour']],
  [buildEvent, ['2 hours before', 'In an hour']],
])(
  'suggestSendTimes lists only times at which a record from %p can be pushed',
  (buildPromotion, expected) => {
    const promotion = buildPromotion({
      startsAt: Date.parse('2027-01-08T19:00Z'),
      endsAt: Date.parse('2027-01-08T22:00Z'),
    });

    expect(
      suggestSendTimes(promotion, new Date('2027-01-08T12:00Z'), buildRestaurant()).map(
        ({ label }) => label,
      ),
    ).toEqual(expected);
  },
);
