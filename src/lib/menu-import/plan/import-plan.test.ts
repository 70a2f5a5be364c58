import { range } from 'es-toolkit/math';
import { omit } from 'es-toolkit/object';
import fc from 'fast-check';

import { formatMenuCsv } from '@/src/lib/menu-import/format-menu-csv';
import { parseMenuCsv } from '@/src/lib/menu-import/parse-menu-csv';
import { AVAILABLE, HIDDEN, SOLD_OUT } from '@/src/lib/menu/availability';
import { createNameFields } from '@/src/lib/menu/dishes';
import { moneyArbitrary, priceArbitrary } from '@/test/support/arbitraries';
import {
  buildCategory,
  buildMenuItem,
  buildPriceContext,
  buildSizes,
} from '@/test/support/builders';

import { DEFAULT_CHANGE_KINDS } from './change-kinds';
import { planImportUndo } from './import-change';
import { planImport } from './import-plan';

const USD = { currency: 'USD', locale: 'en-US' };
const NO_CHANGE = { newCategories: [], newItems: [], itemUpdates: [] };
const categories = [
  buildCategory({ id: 'mains', name: 'Mains' }),
  buildCategory({ id: 'kids', name: 'Kids', sortOrder: 1 }),
];
const soup = buildMenuItem({
  name: 'Soup',
  categoryId: 'mains',
  priceCents: 500,
  description: 'Hot',
  allergens: ['celery'],
  sortOrder: 7,
});

function planImportFromText(text, items, { moneySettings = USD, enabledKinds } = {}) {
  return planImport(
    parseMenuCsv(text, moneySettings.currency, moneySettings.locale),
    { restaurantId: 'restaurant-1', importId: 'import', menu: { categories, items } },
    { ...buildPriceContext(items), moneySettings },
    enabledKinds,
  );
}

function listChanges(text, options) {
  return planImportFromText(text, [soup], options).change.itemUpdates.map(({ changes }) => changes);
}

test.each([
  ['another letter case', 'Category,Name,Price\nMAINS,soup,5'],
  ['blank cells', 'Category,Name,Price,Description,Allergens\n,Soup,5,,'],
  ['another availability', 'Name,Price,Available\nSoup,5,No'],
])('a row with %s changes nothing', (_description, text) => {
  expect(planImportFromText(text, [soup]).change).toEqual(NO_CHANGE);
});

test('both kinds of apostrophe match one name', () => {
  expect(
    planImportFromText('Name,Price\nChef’s pie,5', [{ ...soup, name: "Chef's pie" }]).change,
  ).toEqual(NO_CHANGE);
});

test('changes omits a field that has no column', () => {
  expect(listChanges('Name,Price\nSoup,6')).toEqual([{ priceCents: 600 }]);
});

test('a unique name in another category moves the item', () => {
  expect(planImportFromText('Category,Name,Price\nKids,Soup,5', [soup]).change).toMatchObject({
    newItems: [],
    itemUpdates: [{ id: soup.id, changes: { categoryId: 'kids' } }],
  });
});

test('only the enabled kinds of change apply', () => {
  expect(
    listChanges('Name,Price,Description,Available\nSoup,6,Cold,No', {
      enabledKinds: ['availability'],
    }),
  ).toEqual([{ available: false }]);
});

test('a row without a category that matches several items is reported', () => {
  const plan = planImportFromText('Name,Price\nSoup,6', [
    soup,
    buildMenuItem({ name: 'Soup', categoryId: 'kids' }),
  ]);

  expect(plan).toMatchObject({ change: NO_CHANGE, rowErrors: [{ rowNumber: 2 }] });
});

test('new items follow the existing ones, in the order of the sheet', () => {
  expect(
    planImportFromText('Category,Name,Price\nMains,Stew,6\nMains,Pie,7', [soup]).change.newItems,
  ).toMatchObject([
    { name: 'Stew', sortOrder: 8 },
    { name: 'Pie', sortOrder: 9 },
  ]);
});

test('a new size joins its stored dish', () => {
  const sizes = buildSizes('Stout', undefined, { categoryId: 'mains' });

  expect(
    planImportFromText('Name,Size,Price\nStout,Pitcher,18', sizes).change.newItems,
  ).toMatchObject([
    { variant: { groupId: sizes[0].variant.groupId, label: 'Pitcher' }, sortOrder: 2 },
  ]);
});

test('separate items that are named like sizes are grouped, not duplicated', () => {
  const items = ['Latte (Small)', 'Latte (Large)'].map((name) =>
    buildMenuItem({ name, categoryId: 'mains' }),
  );

  expect(planImportFromText('Name,Small,Large\nLatte,3,4', items).change).toMatchObject({
    newItems: [],
    itemUpdates: Array(2).fill({ changes: { variant: { groupId: items[0].id } } }),
  });
});

test('a new category is created once', () => {
  expect(
    planImportFromText('Category,Name,Price\nDrinks,Tea,3\ndrinks,Cola,3', []).change.newCategories,
  ).toMatchObject([{ name: 'Drinks', sortOrder: 2 }]);
});

test.each([
  [1999, undefined],
  [2000, expect.stringContaining('up to 2,000 items')],
])('adding %d items to a menu of one has the limitErrorMessage %p', (rowCount, expected) => {
  const lines = range(rowCount).map((index) => `Dish ${index},5`);

  expect(planImportFromText(['Name,Price', ...lines].join('\n'), [soup]).limitErrorMessage).toEqual(
    expected,
  );
});

test('more than 100 categories set limitErrorMessage', () => {
  const lines = range(99).map((index) => `Category ${index},Dish,5`);

  expect(
    planImportFromText(['Category,Name,Price', ...lines].join('\n'), []).limitErrorMessage,
  ).toContain('up to 100 categories');
});

describe('planImportUndo', () => {
  const { change } = planImportFromText('Category,Name,Price\nMains,Soup,6\nDrinks,Tea,3', [soup]);
  const [tea] = change.newItems;

  test('reverses every write of the import', () => {
    expect(
      planImportUndo(change, { categories, items: [{ ...soup, priceCents: 600 }, tea] }).change,
    ).toMatchObject({
      deletedItemIds: [tea.id],
      deletedCategoryIds: [tea.categoryId],
      itemUpdates: [{ id: soup.id, changes: { priceCents: 500 } }],
    });
  });

  test('keeps the items that were edited after the import, and their category', () => {
    const items = [soup, tea].map((item) => ({ ...item, priceCents: 900 }));

    expect(planImportUndo(change, { categories, items })).toEqual({
      change: { deletedItemIds: [], deletedCategoryIds: [], itemUpdates: [] },
      skippedCount: 2,
    });
  });
});

describe('an export', () => {
  const textArbitrary = fc
    .string({
      unit: fc.constantFrom(...`=+-@'",;| a1é🍕`, 'e\u0301', '<p>', '&amp;'),
      maxLength: 6,
    })
    .map((text) => text.trim().replace(/ +/g, ' '));
  const dishArbitrary = fc
    .record({
      name: textArbitrary.filter((name) => /\p{L}/u.test(name)),
      labels: fc.constantFrom([''], ['Pint'], ['Regular', '12" (large)']),
      availability: fc.constantFrom(AVAILABLE, SOLD_OUT, HIDDEN),
      description: fc.tuple(textArbitrary, textArbitrary).map((lines) => lines.join('a\nb')),
      priceCents: priceArbitrary,
      dietaryTags: fc.subarray(['vegan', 'spicy']),
      allergens: fc.option(fc.subarray(['gluten', 'sesame', 'tree-nuts'])),
    })
    .map(({ name, labels, availability, ...fields }) =>
      labels.map((label, sortOrder) =>
        buildMenuItem({
          ...createNameFields({ id: 'import-2', name }, label),
          ...availability,
          ...fields,
          categoryId: 'mains',
          sortOrder,
        }),
      ),
    );

  function importExport(items, storedItems, moneySettings) {
    return planImportFromText(formatMenuCsv({ categories, items }, moneySettings), storedItems, {
      moneySettings,
      enabledKinds: [...DEFAULT_CHANGE_KINDS, 'availability'],
    }).change;
  }

  test('has a formula as text', () => {
    expect(formatMenuCsv({ categories, items: [{ ...soup, name: '=SUM(A1)' }] }, USD)).toContain(
      `"'=SUM(A1)"`,
    );
  });

  test('changes nothing when it is imported into the same menu', () => {
    fc.assert(
      fc.property(dishArbitrary, moneyArbitrary, (items, moneySettings) => {
        expect(importExport(items, items, moneySettings)).toEqual(NO_CHANGE);
      }),
    );
  });

  test('restores every field when it is imported into an empty menu', () => {
    fc.assert(
      fc.property(dishArbitrary, moneyArbitrary, (items, moneySettings) => {
        expect(importExport(items, [], moneySettings).newItems).toMatchObject(
          items.map((item) => omit(item, ['id', 'currency', 'updatedAt'])),
        );
      }),
    );
  });
});
