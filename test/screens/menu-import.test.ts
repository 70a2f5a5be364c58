import { screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit/math';

import { REJECTION_MESSAGES } from '@/src/lib/error-messages';
import { SOLD_OUT } from '@/src/lib/menu/availability';
import { launchAppAsOwner } from '@/test/support/app';
import { expectRecord, expectRecords } from '@/test/support/assertions';
import { buildHappyHour, buildMenuItem, buildSpecialPriceItem } from '@/test/support/builders';
import {
  fillField,
  findButton,
  listTexts,
  pressButton,
  pressControl,
  selectOption,
} from '@/test/support/interactions';
import { COMMIT_REQUEST_TEXT, setUpNetworkProxy } from '@/test/support/network-proxy';
import { backend } from '@/test/support/shared-backend';
import { buildWorkbook } from '@/test/support/workbook';

const buildSheet = (rowCount) =>
  ['Name,Price', ...range(rowCount).map((index) => `Dish ${index},5`)].join('\n');

async function chooseFile({ fileService }, content, name = 'menu.csv') {
  const bytes = new Uint8Array(Buffer.from(content));
  fileService.pickFile.mockResolvedValueOnce({
    name,
    size: bytes.length,
    arrayBuffer: async () => bytes.buffer,
  });
  await pressButton('Choose a file');
}

async function previewFile(text, records) {
  const app = await launchAppAsOwner('/menu/import', records);
  await chooseFile(app, text);
  return app.account;
}

async function pasteRows(text) {
  const { account } = await launchAppAsOwner('/menu/import');
  await fillField('Pasted rows', text);
  await pressButton('Preview pasted rows');
  return account;
}

test('importing 120 items from the empty Menu tab takes three taps', async () => {
  const app = await launchAppAsOwner('/menu');

  await pressButton('Import a spreadsheet');
  await chooseFile(app, buildSheet(120));
  await pressButton('Import 120 items');

  expect(await screen.findByText('120 items imported')).toBeVisible();
  expect(await backend.listRecords('menuItems', app.account)).toHaveLength(120);
});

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

test('a changed item keeps its id and its photo', async () => {
  const item = buildMenuItem({ imageUrl: 'https://images.example.com/1' });
  await previewFile('Category,Name,Price\nMains,Lamb Kofta,14', { menuItems: [item] });

  await pressButton('Import 1 item');

  await expectRecord('menuItems', item.id, { priceCents: 1400, imageUrl: item.imageUrl });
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

test('importing pasted text skips its invalid rows', async () => {
  const account = await pasteRows('Name\tPrice\nSoup\t6,50\nTea\tfree');

  await pressButton('Import 1 item');

  await expectRecords('menuItems', account, [{ name: 'Soup', priceCents: 650 }]);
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

test.each(['latin1', 'utf16le'])('a file in %s shows the encoding error', async (encoding) => {
  await chooseFile(
    await launchAppAsOwner('/menu/import'),
    Buffer.from('Name,Price\nCrème,5', encoding),
  );

  expect(await screen.findByText(/save it as “CSV UTF-8”/)).toBeVisible();
});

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

test('Undo restores the menu from before the import', async () => {
  const item = buildMenuItem();
  const account = await previewFile('Category,Name,Price\nGrill,Lamb Kofta,14\nDrinks,Tea,3', {
    menuItems: [item],
  });
  const [category] = await backend.listRecords('menuCategories', account);
  await pressButton('Import 2 items');

  await pressButton('Undo');

  await screen.findByText('Import undone');
  await expectRecords('menuItems', account, [
    { id: item.id, priceCents: 1250, categoryId: category.id },
  ]);
  await expectRecords('menuCategories', account, [category]);
});

test('"See the menu" opens the imported menu', async () => {
  await pasteRows('Tacos\nCarne asada $12');
  await pressButton('Import 1 item');

  await pressButton('See the menu');

  expect(await screen.findByRole('switch', { name: 'Carne asada available' })).toBeVisible();
});

test('the owner chooses one worksheet of a workbook', async () => {
  const app = await launchAppAsOwner('/menu/import');
  const header = ['Name', 'Price'];
  await chooseFile(
    app,
    buildWorkbook({ Food: [header, ['Soup', 6.5]], Drinks: [header, ['Tea', 3.2]] }),
    'Menu.XLSX',
  );

  await pressControl('radio', 'Drinks');
  await pressButton('Import 1 item');

  await expectRecords('menuItems', app.account, [{ name: 'Tea', priceCents: 320 }]);
});

test('a damaged workbook shows an error', async () => {
  await chooseFile(await launchAppAsOwner('/menu/import'), 'Name,Price', 'menu.xlsx');

  expect(await screen.findByText(REJECTION_MESSAGES['workbook-unreadable'])).toBeVisible();
});

test('going back with pasted text requires confirmation', async () => {
  await launchAppAsOwner('/menu/import');
  await fillField('Pasted rows', 'Soup,6');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a file over 2 MB is rejected before it is read', async () => {
  const { fileService } = await launchAppAsOwner('/menu/import');
  fileService.pickFile.mockResolvedValueOnce({ size: 2 * 1024 * 1024 + 1 });

  await pressButton('Choose a file');

  expect(await screen.findByText(/over 2 MB/)).toBeVisible();
});

test('an exported menu imports without a change', async () => {
  const app = await launchAppAsOwner('/menu/tools', {
    menuItems: [buildMenuItem({ name: '=SUM(A1)', available: false })],
  });
  await pressButton('Export as CSV');
  await waitFor(() => expect(app.fileService.shareCsv).toHaveBeenCalled());

  await pressButton('Import a spreadsheet');
  await chooseFile(app, app.fileService.shareCsv.mock.calls[0][1]);

  expect(await screen.findByText('1 unchanged')).toBeVisible();
});

describe('an interrupted import', () => {
  const proxy = setUpNetworkProxy();

  test('continues after reconnecting, without duplicates', async () => {
    const app = await launchAppAsOwner('/menu/import', {}, { ports: proxy.ports });
    await chooseFile(app, buildSheet(501));
    proxy.dropResponseTo(COMMIT_REQUEST_TEXT);
    await pressButton('Import 501 items');
    await expectRecord('restaurants', app.account.uid, { revision: 1 });

    proxy.restoreNetwork();

    await screen.findByText(/501 items imported/);
    expect(await backend.listRecords('menuItems', app.account)).toHaveLength(501);
  });
});
