import Papa from 'papaparse';

import { parseMenuCsv } from './parse-menu-csv';

/** Parses a sheet whose one item has the given optional cells. */
function parseCells(cellsByHeader) {
  const text = Papa.unparse([{ Name: 'Soup', Price: '6', ...cellsByHeader }]);
  return parseMenuCsv(text, 'USD', 'en-US').items[0];
}

test.each([
  [{ Description: '<p>Cr&egrave;me</p>' }, { description: 'Crème' }],
  [{ Description: 'Kids <12 & up' }, { description: 'Kids <12 & up' }],
  [{ Category: 'Drinks (ABCDEFGH2345ABCDEFGH2345)' }, { categoryName: 'Drinks' }],
  [{ Category: 'Food > Sweets' }, { categoryName: 'Sweets' }],
  [{ 'Reporting Category': '', Categories: 'Sweets' }, { categoryName: 'Sweets' }],
  [{ 'Hidden?': 'Yes' }, { isHidden: true, available: false }],
  [{ 'Available for sale [Shop]': 'N' }, { isHidden: true, available: false }],
  [{ Status: 'draft' }, { isHidden: true, available: false }],
  [{ Available: 'T' }, { available: true }],
  [{ Available: 'F' }, { available: false }],
  [{ 'In stock [Shop]': '12.000' }, { name: 'Soup' }],
  [{ Dietary: 'V/GF' }, { dietaryTags: ['vegetarian', 'gluten-free'] }],
  [{ Dietary: 'Vegan / gluten free' }, { dietaryTags: ['vegan', 'gluten-free'] }],
  [{ Dietary: 'No' }, { dietaryTags: [] }],
  [{ Dietary: 'N/A' }, { dietaryTags: undefined }],
  [
    { Allergens: 'Contains: Wheat, dairy and egg.' },
    { allergens: ['eggs', 'gluten', 'milk', 'wheat'] },
  ],
  [{ Allergene: 'Sellerie; Senf' }, { allergens: ['celery', 'mustard'] }],
  [{ Allergens: 'None' }, { allergens: [] }],
  [{ Allergens: '-' }, { allergens: undefined }],
])('%j gives %j without a warning', (cellsByHeader, expected) => {
  expect(parseCells(cellsByHeader)).toMatchObject({ ...expected, warnings: [] });
});

test.each([
  ['an unreadable flag', { Available: 'maybe' }, {}, 'neither Yes nor No'],
  [
    'an overlong description',
    { Description: 'd'.repeat(301) },
    { description: expect.stringMatching(/^.{300}$/) },
    'shortened to 300',
  ],
  [
    'a partly unknown allergen list',
    { Allergens: 'milk, kiwi' },
    { allergens: undefined },
    'not understood',
  ],
  ['a negated allergen', { Allergens: 'gluten free' }, { allergens: undefined }, 'not understood'],
  [
    'a tag that contradicts an allergen',
    { Dietary: 'vegan', Allergens: 'milk' },
    {},
    'can’t be vegan',
  ],
])(
  '%s gives a warning on an imported row',
  (_description, cellsByHeader, expectedFields, expectedWarning) => {
    expect(parseCells(cellsByHeader)).toMatchObject({
      ...expectedFields,
      priceCents: 600,
      warnings: [expect.stringContaining(expectedWarning)],
    });
  },
);

test('a quoted cell may follow a space', () => {
  expect(
    parseMenuCsv('Name, Price, Description\nSoup, 6.50, "Tomato, basil"', 'USD', 'en-US').items,
  ).toMatchObject([{ description: 'Tomato, basil' }]);
});
