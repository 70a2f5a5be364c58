import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { AVAILABLE, SOLD_OUT } from '@/src/lib/menu/availability';
import { createNameFields } from '@/src/lib/menu/dishes';
import { sortRecordsBySortOrder } from '@/src/lib/menu/ordering';
import { launchAppAsOwner } from '@/test/support/app';
import { expectRecord, expectRecords } from '@/test/support/assertions';
import { buildMenuItem, buildSizes, buildSpecialPriceItem } from '@/test/support/builders';
import {
  fillField,
  fillFields,
  findButton,
  pressButton,
  pressControl,
} from '@/test/support/interactions';
import { backend } from '@/test/support/shared-backend';

async function launchWithStout(records) {
  const [half, pint] = buildSizes();
  const { account } = await launchAppAsOwner('/menu', { menuItems: [half, pint], ...records });
  return { account, half, pint };
}

async function openStout() {
  const stout = await launchWithStout();
  await pressButton(/^Stout/);
  return stout;
}

async function listSortedItems(account) {
  return sortRecordsBySortOrder(await backend.listRecords('menuItems', account));
}

test('"Add a size" turns an item into adjacent sizes and keeps its id', async () => {
  const pie = buildMenuItem({ name: 'Pie' });
  const { account } = await launchAppAsOwner('/menu', {
    menuItems: [pie, buildMenuItem({ name: 'Stew', sortOrder: 1 })],
  });
  await pressButton('Pie');

  await pressButton('Add a size');
  await fillFields({ 'Size 1': 'Small', 'Size 2': 'Large', 'Price of size 2': '16' });
  await pressButton('Save');

  await screen.findByText('Pie saved');
  expect(await listSortedItems(account)).toMatchObject([
    { id: pie.id, name: 'Pie (Small)', priceCents: 1250 },
    {
      name: 'Pie (Large)',
      priceCents: 1600,
      variant: { groupId: pie.id, groupName: 'Pie', label: 'Large' },
    },
    { name: 'Stew' },
  ]);
});

test('one tap on the single switch of a dish sells out every size', async () => {
  const { account } = await launchWithStout();

  await pressControl('switch', /available$/);

  await expectRecords('menuItems', account, [SOLD_OUT, SOLD_OUT]);
});

test('one size is sold out alone', async () => {
  const { account } = await openStout();

  await pressControl('switch', 'Pint available');
  await pressButton('Save');

  await findButton('Stout: 1 sold out');
  expect(await listSortedItems(account)).toMatchObject([AVAILABLE, SOLD_OUT]);
});

test('editing the price of a size takes three taps', async () => {
  const { pint } = await openStout();

  await fillField('Price of size 2', '6');
  await pressButton('Save');

  await expectRecord('menuItems', pint.id, { priceCents: 600 });
});

test('renaming a dish renames every size', async () => {
  const { account } = await openStout();

  await fillField('Name', 'Porter');
  await pressButton('Save');

  await screen.findByText('Porter saved');
  expect(await listSortedItems(account)).toMatchObject([
    { name: 'Porter (Half)' },
    { name: 'Porter (Pint)' },
  ]);
});

test('removing every size leaves one item without a variant', async () => {
  const { account, pint } = await openStout();

  await pressButton('Remove size 1');
  await pressButton('Remove size 1');
  await pressButton('Save');

  await expectRecords('menuItems', account, [
    { id: pint.id, name: 'Stout', variant: null, priceCents: 580 },
  ]);
});

test('deleting a dish deletes every size', async () => {
  const { account } = await openStout();

  await pressButton('Delete item');
  await pressButton('Delete');

  await expectRecords('menuItems', account, []);
});

test('a size that another device has added is a conflict, and no size is renamed', async () => {
  const { account, pint } = await openStout();
  await fillField('Name', 'Porter');
  const storedPint = await backend.getRecord('menuItems', pint.id);
  const pitcher = {
    ...storedPint,
    ...createNameFields({ id: pint.variant.groupId, name: 'Stout' }, 'Pitcher'),
    id: randomUUID(),
    sortOrder: 2,
  };
  await backend.addRecords(account, { menuItems: [pitcher] });

  await pressButton('Save');

  await screen.findByText(/A newer version was saved/);
  expect(await listSortedItems(account)).toMatchObject(
    Array(3).fill({ variant: { groupName: 'Stout' } }),
  );
});

test('a happy hour gives all pints one price', async () => {
  const stout = buildSizes();
  const cider = buildSizes('Cider', { Half: 320, Pint: 620 }, { sortOrder: 2 });
  const { account } = await launchAppAsOwner('/promotions/happy-hour', {
    menuItems: [...stout, ...cider],
  });
  await fillField('Title', 'Pints');

  await pressButton('Choose items');
  await fillField('Search items', 'pint');
  await pressControl('checkbox', 'All of Mains');
  await pressButton(/^Done/);
  await pressButton('One price');
  await fillField('Price of each item', '5');
  await pressButton('Publish');

  await expectRecords('happyHours', account, [
    { items: [buildSpecialPriceItem(stout[1], 500), buildSpecialPriceItem(cider[1], 500)] },
  ]);
});
