import { range } from 'es-toolkit/math';

import { parseMenuCsv } from './parse-menu-csv';

const parseLines = (...lines) => parseMenuCsv(lines.join('\n'), 'USD', 'en-US');
const listNames = ({ items }) => items.map(({ name }) => name);

test.each([
  ['commas', 'Name,Price\nSoup,6.50'],
  ['a byte order mark', '\uFEFFName,Price\nSoup,6.50'],
  ['a byte order mark and quotes', '\uFEFF"Name","Price"\n"Soup","6,50"'],
  ['semicolons and decimal commas', 'Name;Price\nSoup;6,50'],
  ['tabs', 'Name\tPrice\nSoup\t$6.50'],
  ['mixed line endings', 'Name,Price\r\nSoup,6.50\r\r\n'],
  ['another letter case and spacing', ' ITEM_NAME , price ($) \n Soup , 6.50 '],
  ['reordered and unknown columns', 'SKU,Price,Name\n17,6.50,Soup'],
  ['empty rows and columns', '\n,Name,Price,\n,,,\n\n,Soup,6.50,\n'],
  ['a title above the header', 'Winter menu, 2027\n\nName;Price\nSoup;6,50'],
  ['a separator declaration', 'sep=;\nName;Price\nSoup;6,50'],
  ['a repeated header', 'Name,Price\nSoup,6.50\nName,Price'],
])('reads a sheet with %s', (_description, text) => {
  expect(parseLines(text)).toMatchObject({
    items: [{ name: 'Soup', priceCents: 650 }],
    rowErrors: [],
  });
});

test('returns the valid rows and one rowError per invalid row', () => {
  expect(parseLines('Name;Price', 'Tea;3,80', 'Latte;$6/$7')).toMatchObject({
    items: [{ name: 'Tea', priceCents: 380 }],
    rowErrors: [{ rowNumber: 3, name: 'Latte', message: expect.stringContaining('“$6/$7”') }],
  });
});

test('row numbers count titles and empty rows, as a spreadsheet does', () => {
  expect(parseLines('Menu', '', 'Name,Price', '', 'Soup,').rowErrors).toMatchObject([
    { rowNumber: 5 },
  ]);
});

test.each([
  [',5', 'The name is missing'],
  ['Soup,', 'The price is missing'],
  ['Soup,€5', 'not one clear price in USD'],
  ['Soup,3,80', 'don’t line up'],
  ['Soup,5,Hot,Yes,and fresh', 'don’t line up'],
  ['"Soup,5\nTea,3', '2 lines from here could not be read'],
  [`${'n'.repeat(81)},5`, 'The name has 81 characters; the limit is 80'],
])('returns a rowError for %p', (line, expected) => {
  expect(parseLines('Name,Price,Description,Available', line)).toMatchObject({
    items: [],
    rowErrors: [{ rowNumber: 2, message: expect.stringContaining(expected) }],
  });
});

test('a repeated name in one category is reported, not merged', () => {
  expect(parseLines('Category,Name,Price', 'Hot,Tea,3', 'Cold,Tea,4', 'hot,TEA,5')).toMatchObject({
    items: [{ priceCents: 300 }, { priceCents: 400 }],
    rowErrors: [{ rowNumber: 4, message: expect.stringContaining('Row 2') }],
  });
});

test('an identical row has isDuplicate true', () => {
  expect(parseLines('Name,Price', 'Tea,3', 'tea,3.00').rowErrors).toMatchObject([
    { rowNumber: 3, isDuplicate: true },
  ]);
});

test('an item above the header is reported, and a title is not', () => {
  expect(
    parseLines('Winter menu,2027', 'Soup,6', 'Dish,Price', 'Steak,20').rowErrors,
  ).toMatchObject([{ rowNumber: 2, name: 'Soup' }]);
});

test('a second header applies to the rows below it', () => {
  expect(
    parseLines('Name,Price', 'Soup,6', 'Name,Size,Price', 'Wine,175,6.50').items,
  ).toMatchObject([{ priceCents: 600 }, { name: 'Wine (175)', priceCents: 650 }]);
});

test('a category in merged cells covers the rows below it', () => {
  const { items } = parseLines(
    'Category,Name,Price',
    'Starters,Soup,6',
    ',Salad,7',
    'Mains,Steak,20',
    ',Salad,14',
  );

  expect(items.map(({ categoryName }) => categoryName)).toEqual([
    'Starters',
    'Starters',
    'Mains',
    'Mains',
  ]);
});

test('a price that an unquoted comma has split is a rowError, not a smaller price', () => {
  expect(parseMenuCsv('Name,Price,Description\nRamen,1,200,', 'JPY', 'ja-JP')).toMatchObject({
    items: [],
    rowErrors: [{ rowNumber: 2 }],
  });
});

test('a number in the next column is not read as decimals', () => {
  expect(parseMenuCsv('Name,Price,Rank\nSoup,59,2', 'DKK', 'da-DK').items).toMatchObject([
    { name: 'Soup', priceCents: 5900 },
  ]);
});

test.each([
  [
    ['Handle,Name,Option 1 value,Price [Shop]', 'pie,Pie,Large,20', 'pie,,Small,9'],
    { 'Pie (Large)': 2000, 'Pie (Small)': 900 },
  ],
  [['Name,Half,Pint', 'Stout,3,5.80'], { 'Stout (Half)': 300, 'Stout (Pint)': 580 }],
  [
    ['Name,Price,Large', 'Pie,8,12', 'Soup,6,'],
    { 'Pie (Regular)': 800, 'Pie (Large)': 1200, Soup: 600 },
  ],
  [
    ['Name,Size,Price', 'Latte,,', ',Small,3', ',Large,4'],
    { 'Latte (Small)': 300, 'Latte (Large)': 400 },
  ],
])('reads the sizes of %j', (lines, expected) => {
  expect(parseLines(...lines).items.map(({ name, priceCents }) => [name, priceCents])).toEqual(
    Object.entries(expected),
  );
});

test('a ninth size is a rowError', () => {
  const lines = range(9).map((index) => `Pizza,Size ${index},9`);

  expect(parseLines('Name,Size,Price', ...lines).rowErrors).toMatchObject([
    { rowNumber: 10, message: 'An item can have up to 8 sizes.' },
  ]);
});

test('a row with only a name is the heading of a category', () => {
  expect(parseLines('Name,Price', 'SOUPS,', 'Tomato,5', 'SALADS,', 'Tomato,7')).toMatchObject({
    items: [
      { categoryName: 'SOUPS', priceCents: 500 },
      { categoryName: 'SALADS', priceCents: 700 },
    ],
    rowErrors: [],
  });
});

describe('a blank category', () => {
  const text = 'Name,Price,Category\nSoup,6,Starters\nIPA,7,Beer\nBrownie,5,';

  test('is copied from the row above and marked', () => {
    expect(parseLines(text).items[2]).toMatchObject({
      categoryName: 'Beer',
      isCategoryCopied: true,
    });
  });

  test('stays blank if copiesCategories is false', () => {
    expect(
      parseMenuCsv(text, 'USD', 'en-US', { copiesCategories: false }).items[2].categoryName,
    ).toBeUndefined();
  });
});

describe('text from a notes app', () => {
  test('has headings and one dish a line', () => {
    expect(parseLines('Tacos', 'Carne asada $12', 'Al pastor - 11.50').items).toMatchObject([
      { categoryName: 'Tacos', name: 'Carne asada', priceCents: 1200 },
      { categoryName: 'Tacos', name: 'Al pastor', priceCents: 1150 },
    ]);
  });

  test.each([
    ['Soup ........ 6.50', 'Soup'],
    ['• Soup: $6.50', 'Soup'],
    ['2. Soup 6,50', 'Soup'],
    ['Chicken 65 $6.50', 'Chicken 65'],
  ])('%p is %p at 650', (line, expectedName) => {
    expect(parseLines(line).items).toMatchObject([{ name: expectedName, priceCents: 650 }]);
  });

  test.each(['Wine 7 / 28', 'Chicken 65 120'])(
    '%p has no single price and is a rowError',
    (line) => {
      expect(parseLines(line)).toMatchObject({ items: [], rowErrors: [{ rowNumber: 1 }] });
    },
  );
});

test('a Square variation joins the name, except a lone "Regular"', () => {
  const parsedMenu = parseLines(
    'Token,Item Name,Variation Name,Price',
    'a,Scone,Regular,3',
    'b,Latte,Regular,4',
    'c,Latte,Large,5',
  );

  expect(listNames(parsedMenu)).toEqual(['Scone', 'Latte (Regular)', 'Latte (Large)']);
});

test('Toast modifiers and archived rows are skipped and counted', () => {
  const parsedMenu = parseLines(
    'Name,Base Price,Archived,Modifier',
    'Cookie,4.00,No,No',
    'Ham,2.00,No,Yes',
    'Pie,5.00,Yes,No',
  );

  expect(parsedMenu).toMatchObject({
    items: [{ name: 'Cookie' }],
    rowErrors: [],
    skippedRows: [{ name: 'Ham' }, { name: 'Pie' }],
  });
});

test.each([
  ['text that is not UTF-8', 'Name,Price\nCr\uFFFDme,5', 'CSV UTF-8'],
  ['text over 2 MB', 'x'.repeat(2 * 1024 * 1024 + 1), 'over 2 MB'],
  ['a header without items', 'Name,Price', 'no items'],
  ['over 10,000 rows', 'a\n'.repeat(1_000_000), 'over 10,000 rows'],
  ['over 500 columns', `Name,Price\nSoup,6${',a'.repeat(500)}`, 'Row 2 has over 500 columns'],
  [
    'an overlong cell',
    `Name,Price,${'('.repeat(40_000)}\nSoup,6`,
    'row 1 has over 5,000 characters',
  ],
])('rejects %s', (_description, text, expected) => {
  expect(parseLines(text)).toMatchObject({
    items: [],
    rowErrors: [{ message: expect.stringContaining(expected) }],
  });
});
