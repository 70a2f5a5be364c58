import { range } from 'es-toolkit/math';

import {
  buildCategory,
  buildMenuItem,
  buildPriceContext,
  DEFAULT_CATEGORY_ID,
  DISPLAY_SETTINGS,
} from '@/test/support/builders';
import { getValidationErrors } from '@/test/support/validation';

import { createEmptyItemValues } from './item-form';
import { createItemSchema } from './item-schema';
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
    planItemSave({
      newRecordId: 'new-item',
      values,
      menu,
      displaySettings: DISPLAY_SETTINGS,
      now: new Date(),
    }),
  ).toThrow('up to 2,000 items');
});

test.each([
  [['Pint', 'pint'], 'Two sizes have this name'],
  [['Half', ' '], 'Name the size'],
])('the size labels %j give the error %p', (labels, expected) => {
  const schema = createItemSchema('new-item', [category], buildPriceContext([]));
  const sizes = labels.map((label) => ({ itemId: null, label, price: '5', available: true }));

  expect(Object.values(getValidationErrors(schema, { ...values, sizes }))).toContain(expected);
});
