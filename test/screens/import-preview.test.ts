import { screen } from '@testing-library/react-native';

import { SOLD_OUT } from '@/src/lib/menu/availability';
import { expectRecord, expectRecords } from '@/test/support/assertions';
import { buildHappyHour, buildMenuItem, buildSpecialPriceItem } from '@/test/support/builders';
import { pasteRows, previewFile } from '@/test/support/import-steps';
import {
  findButton,
  listTexts,
  pressButton,
  pressControl,
  selectOption,
} from '@/test/support/interactions';
import { backend } from '@/test/support/shared-backend';

describe('the preview', () => {
  let account;

  beforeEach(async () => {
    const menuItems = [
      buildMenuItem({ name: 'Soup', priceCents: 500 }),
      buildMenuItem({ name: 'Tea', priceCents: 300 }),
    ];
    account = await previewFile('Name,Price\nSoup,6\nTea,3\nPie,7\nLatte,$6/$7', { menuItems });
    await findButton('Import 2 items');
  });

  test('counts the rows by outcome', () => {
    expect(listTexts(/^1 \w+$/)).toEqual(['1 new', '1 changed', '1 unchanged', '1 problem']);
  });

  test('shows a changed price beside the stored one', () => {
    expect(screen.getByLabelText('$6.00 instead of $5.00')).toBeVisible();
  });

  test('identifies an invalid row by number and name', () => {
    expect(screen.getByText('Row 5: Latte')).toBeVisible();
  });

  test('writes nothing', async () => {
    expect(await backend.listRecords('menuItems', account)).toHaveLength(2);
  });
});

test('a price that conflicts with a promotion is named and left out', async () => {
  const item = buildMenuItem();
  const happyHour = buildHappyHour({
    title: 'Early bird',
    items: [buildSpecialPriceItem(item, 900)],
  });

  await previewFile('Name,Price\nLamb Kofta,8', { menuItems: [item], happyHours: [happyHour] });

  expect(await screen.findByText(/happy hour “Early bird”/)).toBeVisible();
  expect(await findButton('Nothing to import')).toBeDisabled();
});

test.each([
  ['an unknown header', 'Hinta;Ruoka\n6,50;Suppe', 'Ruoka', 'Hinta'],
  ['no header', 'Suppe\t6,50', 'Column 1', 'Column 2'],
])(
  'the owner assigns the columns of a sheet with %s',
  async (_description, text, nameColumn, priceColumn) => {
    const account = await pasteRows(text);

    await selectOption(nameColumn, 'Name');
    await selectOption(priceColumn, 'Price');
    await pressButton('Preview');
    await pressButton('Import 1 item');

    await expectRecords('menuItems', account, [{ name: 'Suppe', priceCents: 650 }]);
  },
);

test('a row with a warning is listed first and is still imported', async () => {
  await pasteRows('Name,Price\nSoup,6\nOpen Food,0');
  await findButton('Import 2 items');

  expect(listTexts(/^(Worth checking|New|Soup|Open Food|Its price is zero\.)$/)).toEqual([
    'Worth checking',
    'Open Food',
    'Its price is zero.',
    'New',
    'Soup',
  ]);
});

test('the preview names the ignored columns', async () => {
  await pasteRows('Name,Price,SKU\nSoup,6,A1');

  expect(await screen.findByText('1 ignored: SKU')).toBeVisible();
});

test('an ignored column can become the price of a size', async () => {
  await pasteRows('Name,Price,Sharing\nNachos,8,14');

  await pressButton('Change columns');
  await selectOption('Sharing', 'Price of this size');
  await pressButton('Preview');

  await findButton('Import 2 items');
  expect(listTexts(/^Nachos/)).toEqual(['Nachos (Regular)', 'Nachos (Sharing)']);
});

test('an item expands to the fields that will be stored', async () => {
  await pasteRows('Name,Price,Allergens\nSoup,6,dairy');

  await pressButton(/^Soup/);

  expect(await screen.findByText('Allergens: Milk')).toBeVisible();
});

test('the owner can turn off the copying of categories', async () => {
  await pasteRows('Name,Price,Category\nIPA,7,Beer\nBrownie,5,');
  await screen.findByText('Beer · category copied from the row above');

  await pressControl('switch', 'Copy a blank category from the row above');

  expect(await screen.findByText('Dishes')).toBeVisible();
});

test('availability is imported only after the owner turns it on', async () => {
  const item = buildMenuItem(SOLD_OUT);
  await previewFile('Name,Price,Available\nLamb Kofta,12.50,Yes', { menuItems: [item] });
  await findButton('Nothing to import');

  await pressControl('switch', 'Sold out and hidden (1)');
  await pressButton('Import 1 item');

  await expectRecord('menuItems', item.id, { available: true });
});
