import { range } from 'es-toolkit/math';

import {
  buildCategory,
  buildMenuItem,
  buildPriceContext,
  DEFAULT_CATEGORY_ID,
  DISPLAY_SETTINGS,
} from '@/test/support/builders';
import { getValidationErrors } from '@/test/support/validation';

import { createEmptyItemValues, createItemSchema } from './item-form';
import { planItemSave } from './plan-item-save';

const category = buildCategory({ id: DEFAULT_CATEGORY_ID });
const values = { ...createEmptyItemValues(category.id), name: 'lamb kofta', price: '6' };

test('rejects a name that differs from another in its category only by letter case', () => {
  const schema = createItemSchema('new-item', [category], buildPriceContext([buildMenuItem()]));

  expect(getValidationErrors(schema, values)).toEqual({
    name: 'This category already has an item with this name',
  });
});

test('planItemSave rejects a new item in a menu of 2,000 items', () => {
  const menu = { categories: [category], items: range(2000).map(() => buildMenuItem()) };

  expect(() =>
    planItemSave({ itemId: 'new-item', values, menu, moneySettings: DISPLAY_SETTINGS }),
  ).toThrow('up to 2,000 items');
});
