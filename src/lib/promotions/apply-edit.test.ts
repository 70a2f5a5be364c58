import { omit } from 'es-toolkit/object';

import { ConflictError, RecordDeletedError } from '@/src/lib/errors';
import { buildHappyHour, buildOffer, buildSpecialPriceItem } from '@/test/support/builders';

import { applyPromotionEdit } from './apply-edit';

const now = new Date();

function applyEdit(storedPromotion, editedPromotion, editOptions) {
  const fields = omit(editedPromotion, ['id', 'restaurantId', 'status', 'pushedAt']);
  return applyPromotionEdit(
    storedPromotion,
    { id: editedPromotion.id, fields, ...editOptions },
    'restaurant-1',
    now,
  );
}

const happyHour = buildHappyHour();
const offer = buildOffer({ discountValue: 90 });

test.each([
  [{ items: [] }, { items: [buildSpecialPriceItem({ id: 'item-1' }, 500)] }, happyHour],
  [{ weekdays: [1] }, { weekdays: [1, 2, 3] }, happyHour],
  [{ validUntil: '2040-12-01' }, { endTime: '18:00' }, happyHour],
  [{ scope: 'items', itemIds: ['item-1'] }, { title: 'New title' }, offer],
])(
  'the stored change %j conflicts with the edit %j',
  (storedChanges, formChanges, basePromotion) => {
    expect(() =>
      applyEdit(
        { ...basePromotion, ...storedChanges },
        { ...basePromotion, ...formChanges },
        { basePromotion },
      ),
    ).toThrow(ConflictError);
  },
);

test('a repeated publish of a new record is no conflict', () => {
  expect(applyEdit(offer, offer, { shouldPublish: true })).toEqual(offer);
});

test('a repeated publish throws ConflictError after another device has corrected the record', () => {
  expect(() => applyEdit({ ...offer, discountValue: 9 }, offer, { shouldPublish: true })).toThrow(
    ConflictError,
  );
});

test('a save keeps a status and a pushedAt that changed since basePromotion', () => {
  const storedChanges = { status: 'archived', pushedAt: 1000 };

  expect(
    applyEdit(
      { ...offer, ...storedChanges },
      { ...offer, title: 'New title' },
      { basePromotion: offer },
    ),
  ).toMatchObject({ ...storedChanges, title: 'New title' });
});

test('an edit does not recreate a deleted record', () => {
  expect(() => applyEdit(undefined, offer, { basePromotion: offer })).toThrow(RecordDeletedError);
});
