import { buildMenuItem, buildOffer } from '@/test/support/builders';

import { indexItemsById, listLinkedPromotions, unlinkDeletedItems } from './item-links';

test('an amount offer becomes a draft if the deletion leaves no item above the amount', () => {
  const tea = buildMenuItem({ priceCents: 300 });
  const offer = buildOffer({
    discountType: 'amount',
    discountValue: 500,
    itemIds: [tea.id, 'deleted'],
  });

  expect(unlinkDeletedItems(offer, indexItemsById([tea]), new Date())).toMatchObject({
    status: 'draft',
    itemIds: [tea.id],
  });
});

test('listLinkedPromotions omits an offer that has ended but is stored as active', () => {
  const offer = buildOffer({ itemIds: ['item-1'], startsAt: 0, endsAt: 1000 });

  expect(listLinkedPromotions([offer], ['item-1'], new Date())).toEqual([]);
});
