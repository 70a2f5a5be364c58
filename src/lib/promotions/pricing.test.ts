import fc from 'fast-check';

import { priceArbitrary } from '@/test/support/arbitraries';
import {
  buildHappyHour,
  buildMenuItem,
  buildOffer,
  buildSpecialPriceItem,
} from '@/test/support/builders';

import { calculateEffectivePrice, calculateHappyPrice } from './pricing';

test.each([
  [999, 20, 799],
  [8500, 15, 7225],
  [105, 50, 53],
])('%d less %d percent is %d', (priceCents, percent, expected) => {
  expect(calculateHappyPrice(priceCents, percent)).toBe(expected);
});

test('the happy price equals exact integer arithmetic, rounded half up', () => {
  fc.assert(
    fc.property(priceArbitrary, fc.integer({ min: 1, max: 100 }), (priceCents, percent) => {
      const expected = (BigInt(priceCents) * BigInt(100 - percent) + 50n) / 100n;

      expect(calculateHappyPrice(priceCents, percent)).toBe(Number(expected));
    }),
  );
});

describe('calculateEffectivePrice of an item at 1000', () => {
  const item = buildMenuItem({ priceCents: 1000 });
  const amountOff = { discountType: 'amount', discountValue: 300 };

  test.each([
    ['a percent offer without items', { discountValue: 10 }, 900],
    ['a percent offer on other items', { itemIds: ['other'] }, 1000],
    ['an amount offer on the item', { ...amountOff, itemIds: [item.id] }, 700],
    ['an amount offer on the bill', amountOff, 1000],
    ['an amount above the price', { ...amountOff, discountValue: 1500, itemIds: [item.id] }, 0],
    ['a text offer', { discountType: 'text', discountValue: null, itemIds: [item.id] }, 1000],
  ])('under %s', (_description, offerFields, expected) => {
    expect(calculateEffectivePrice(item, [buildOffer(offerFields)]).priceCents).toBe(expected);
  });

  test('is the lowest single price under several promotions', () => {
    const happyHour = buildHappyHour({ items: [buildSpecialPriceItem(item, 600)] });
    const promotions = [
      buildOffer({ discountValue: 30 }),
      happyHour,
      buildOffer({ discountValue: 10 }),
    ];

    expect(calculateEffectivePrice(item, promotions)).toEqual({
      priceCents: 600,
      promotion: happyHour,
    });
  });
});
