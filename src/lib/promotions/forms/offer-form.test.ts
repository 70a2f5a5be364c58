import { range } from 'es-toolkit/math';

import { buildFormContext, buildMenuItem, buildOffer } from '@/test/support/builders';
import { getValidationErrors } from '@/test/support/validation';

import { offerForm } from './offer-form';

const items = [buildMenuItem({ priceCents: 1250 }), buildMenuItem({ priceCents: 300 })];
const formContext = buildFormContext(items);

function validateOffer(overrides) {
  const values = { ...offerForm.createValues(buildOffer(), formContext), ...overrides };
  return getValidationErrors(offerForm.createSchema(formContext), values);
}

test.each(['0', '101', '12.5'])('rejects the percent %p', (percent) => {
  expect(validateOffer({ percent })).toEqual({ percent: 'Enter a whole number from 1 to 100' });
});

test('rejects an amount that equals the highest linked price', () => {
  expect(
    validateOffer({
      discountType: 'amount',
      amount: '12.50',
      scope: 'items',
      itemIds: items.map(({ id }) => id),
    }),
  ).toEqual({
    amount: 'Must be less than $12.50, the highest item price',
  });
});

test('rejects more than 200 linked items', () => {
  expect(validateOffer({ scope: 'items', itemIds: range(201).map(String) })).toEqual({
    itemIds: 'Choose up to 200 items',
  });
});
