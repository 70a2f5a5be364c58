import { screen } from '@testing-library/react-native';

import { launchApp, launchAppAsOwner } from '@/test/support/app';
import { expectRecord } from '@/test/support/assertions';
import { buildMenuItem } from '@/test/support/builders';
import { fillField, pressButton } from '@/test/support/interactions';
import { backend } from '@/test/support/shared-backend';

const CONFLICT_MESSAGE = /A newer version was saved while you were editing/;

async function openItem() {
  const item = buildMenuItem();
  await launchAppAsOwner(`/menu/item?id=${item.id}`, { menuItems: [item] });
  await screen.findByLabelText('Price');
  return item;
}

async function causeConflict() {
  const item = await openItem();
  await fillField('Price', '14');
  await backend.updateRecord('menuItems', item.id, { name: 'Beef Kofta' });
  await pressButton('Save');
  await screen.findByText(CONFLICT_MESSAGE);
  return item;
}

test('an untouched form follows the stored record', async () => {
  const item = await openItem();

  await backend.updateRecord('menuItems', item.id, { name: 'Beef Kofta' });

  expect(await screen.findByDisplayValue('Beef Kofta')).toBeVisible();
});

test('a conflicting save writes nothing', async () => {
  const item = await causeConflict();

  await expectRecord('menuItems', item.id, { name: 'Beef Kofta', priceCents: 1250 });
});

test('"Load the newer one" replaces the form values', async () => {
  await causeConflict();

  await pressButton('Load the newer one');

  await screen.findByDisplayValue('Beef Kofta');
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('12.50');
});

test('"Save mine" stores the whole form', async () => {
  const item = await causeConflict();

  await pressButton('Save mine');

  await expectRecord('menuItems', item.id, { name: 'Lamb Kofta', priceCents: 1400 });
});

test('a save keeps a sold-out switch from another device', async () => {
  const item = await openItem();
  await fillField('Price', '14');
  await backend.updateRecord('menuItems', item.id, { available: false });

  await pressButton('Save');

  await expectRecord('menuItems', item.id, { available: false, priceCents: 1400 });
});

test('a restored draft conflicts with a change made before the restart', async () => {
  const item = await openItem();
  await fillField('Price', '14');
  await backend.updateRecord('menuItems', item.id, { name: 'Beef Kofta' });
  await launchApp({ route: `/menu/item?id=${item.id}` });

  await pressButton('Save');

  expect(await screen.findByText(CONFLICT_MESSAGE)).toBeVisible();
});

test('the profile editor detects changed opening hours', async () => {
  const { account } = await launchAppAsOwner('/profile/edit');
  await fillField('Restaurant name', 'Cedar House');
  await backend.updateRecord('restaurants', account.uid, { openingHours: [] });

  await pressButton('Save');

  expect(await screen.findByText(CONFLICT_MESSAGE)).toBeVisible();
});
