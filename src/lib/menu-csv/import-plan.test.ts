import { range } from 'es-toolkit/math';
import fc from 'fast-check';

import { moneyArbitrary, priceArbitrary } from '@/test/support/arbitraries';
import { buildCategory, buildMenuItem, buildPriceContext } from '@/test/support/builders';

import { formatMenuCsv } from './format-menu-csv';
import { planImport } from './import-plan';
import { parseMenuCsv } from './parse-menu-csv';

const USD = { currency: 'USD', locale: 'en-US' };
const categories = [
  buildCategory({ id: 'mains', name: 'Mains' }),
  buildCategory({ id: 'kids', name: 'Kids', sortOrder: 1 }),
];
const soup = buildMenuItem({
  name: 'Soup',
  categoryId: 'mains',
  priceCents: 500,
  description: 'Hot',
  sortOrder: 7,
});

function planImportFromText(text, items, moneySettings = USD) {
  const importTarget = {
    restaurantId: 'restaurant-1',
    importId: 'import',
    menu: { categories, items },
  };
  return planImport(
    parseMenuCsv(text, moneySettings.currency, moneySettings.locale),
    importTarget,
    {
      ...buildPriceContext(items),
      moneySettings,
    },
  );
}

test('a row matches an item by category and name, whatever their letter case', () => {
  expect(planImportFromText('Category,Name,Price\nMAINS,soup,5', [soup])).toMatchObject({
    newItems: [],
    unchangedItems: [soup],
  });
});

test('changes omits a field that has no column', () => {
  expect(planImportFromText('Name,Price\nSoup,6', [soup]).changedItems[0].changes).toEqual({
    priceCents: 600,
  });
});

test('a row without a category that matches several items is reported', () => {
  const plan = planImportFromText('Name,Price\nSoup,6', [
    soup,
    buildMenuItem({ name: 'Soup', categoryId: 'kids' }),
  ]);

  expect(plan).toMatchObject({ changedItems: [], newItems: [], rowErrors: [{ rowNumber: 2 }] });
});

test('new items follow the existing ones, in the order of the sheet', () => {
  const { newItems } = planImportFromText('Category,Name,Price\nMains,Stew,6\nMains,Pie,7', [soup]);

  expect(newItems).toMatchObject([
    { name: 'Stew', sortOrder: 8 },
    { name: 'Pie', sortOrder: 9 },
  ]);
});

test('a new category is created once', () => {
  const { newCategories } = planImportFromText(
    'Category,Name,Price\nDrinks,Tea,3\ndrinks,Cola,3',
    [],
  );

  expect(newCategories).toMatchObject([{ name: 'Drinks', sortOrder: 2 }]);
});

test.each([
  [1999, undefined],
  [2000, expect.stringContaining('up to 2,000 items')],
])('adding %d items to a menu of one has the limit problem %p', (rowCount, expected) => {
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

test('a formula is exported as text', () => {
  expect(formatMenuCsv({ categories, items: [{ ...soup, name: '=SUM(A1)' }] }, USD)).toContain(
    `"'=SUM(A1)"`,
  );
});

test('importing an export changes nothing', () => {
  const textArbitrary = fc
    .string({ unit: fc.constantFrom(...`=+-@'",;| a1é🍕`, 'e\u0301'), maxLength: 12 })
    .map((text) => text.trim());
  const itemArbitrary = fc.record({
    name: textArbitrary.filter(Boolean),
    description: fc.tuple(textArbitrary, textArbitrary).map((lines) => lines.join('\n').trim()),
    priceCents: priceArbitrary,
    available: fc.boolean(),
    dietaryTags: fc.subarray(['vegan', 'gluten-free']),
  });
  fc.assert(
    fc.property(itemArbitrary, moneyArbitrary, (fields, moneySettings) => {
      const items = [{ ...soup, ...fields }];

      expect(
        planImportFromText(
          formatMenuCsv({ categories, items }, moneySettings),
          items,
          moneySettings,
        ).unchangedItems,
      ).toEqual(items);
    }),
  );
});
