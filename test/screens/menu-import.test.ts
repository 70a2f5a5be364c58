import { screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit/math';

import { REJECTION_MESSAGES } from '@/src/lib/error-messages';
import { launchAppAsOwner } from '@/test/support/app';
import { expectRecord, expectRecords } from '@/test/support/assertions';
import { buildMenuItem } from '@/test/support/builders';
import { chooseFile, pasteRows, previewFile } from '@/test/support/import-steps';
import { fillField, pressButton, pressControl } from '@/test/support/interactions';
import { COMMIT_REQUEST_TEXT, setUpNetworkProxy } from '@/test/support/network-proxy';
import { backend } from '@/test/support/shared-backend';
import { buildWorkbook } from '@/test/support/workbook';

const buildSheet = (rowCount) =>
  ['Name,Price', ...range(rowCount).map((index) => `Dish ${index},5`)].join('\n');

test('importing 120 items from the empty Menu tab takes three taps', async () => {
  const app = await launchAppAsOwner('/menu');

  await pressButton('Import a spreadsheet');
  await chooseFile(app, buildSheet(120));
  await pressButton('Import 120 items');

  expect(await screen.findByText('120 items imported')).toBeVisible();
  expect(await backend.listRecords('menuItems', app.account)).toHaveLength(120);
});

test('a changed item keeps its id and its photo', async () => {
  const item = buildMenuItem({ imageUrl: 'https://images.example.com/1' });
  await previewFile('Category,Name,Price\nMains,Lamb Kofta,14', { menuItems: [item] });

  await pressButton('Import 1 item');

  await expectRecord('menuItems', item.id, { priceCents: 1400, imageUrl: item.imageUrl });
});

test('importing pasted text skips its invalid rows', async () => {
  const account = await pasteRows('Name\tPrice\nSoup\t6,50\nTea\tfree');

  await pressButton('Import 1 item');

  await expectRecords('menuItems', account, [{ name: 'Soup', priceCents: 650 }]);
});

test.each(['latin1', 'utf16le'])('a file in %s shows the encoding error', async (encoding) => {
  await chooseFile(
    await launchAppAsOwner('/menu/import'),
    Buffer.from('Name,Price\nCrème,5', encoding),
  );

  expect(await screen.findByText(/save it as “CSV UTF-8”/)).toBeVisible();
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
