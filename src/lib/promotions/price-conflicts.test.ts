import {
  buildHappyHour,
  buildMenuItem,
  buildOffer,
  buildPriceContext,
  buildSpecialPriceItem,
} from '@/test/support/builders';

import { validateNewPrices } from './price-conflicts';

const item = buildMenuItem({ priceCents: 1000 });
const otherItem = buildMenuItem({ priceCents: 2000 });
const happyHour = buildHappyHour({ items: [buildSpecialPriceItem(item, 600)] });
const offer = buildOffer({ discountType: 'amount', discountValue: 600, itemIds: [item.id] });

function findConflict(newPriceCents, promotion) {
  return validateNewPrices(
    new Map([[item.id, newPriceCents]]),
    buildPriceContext([item, otherItem], [promotion]),
  ).get(item.id);
}

test.each([happyHour, offer])('a price at the limit of "$title" conflicts with it', (promotion) => {
  expect(findConflict(600, promotion)).toContain(promotion.title);
});

test.each([happyHour, offer])('a price above the limit of "$title" is accepted', (promotion) => {
  expect(findConflict(601, promotion)).toBeUndefined();
});

test.each([happyHour, offer])('a draft of "$title" causes no conflict', (promotion) => {
  expect(findConflict(600, { ...promotion, status: 'draft' })).toBeUndefined();
});

test('an amount offer stays valid while another of its items costs more', () => {
  expect(findConflict(600, { ...offer, itemIds: [item.id, otherItem.id] })).toBeUndefined();
});
