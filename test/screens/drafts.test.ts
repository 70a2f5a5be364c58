import { screen } from '@testing-library/react-native';

import { launchApp, launchAsOwner } from '@/test/support/app';
import { expectRecord } from '@/test/support/assertions';
import { buildMenuItem } from '@/test/support/builders';
import { fillField, pressButton } from '@/test/support/interactions';
import { backend } from '@/test/support/shared-backend';

async function editPrice() {
  const item = buildMenuItem();
  const route = `/menu/item?id=${item.id}`;
  await launchAsOwner(route, { menuItems: [item] });
  await fillField('Price', '14');
  return { item, restartApp: () => launchApp({ route }) };
}

async function expectNoDraft() {
  await screen.findByLabelText('Price');
  expect(screen.queryByText('Restore')).not.toBeOnTheScreen();
}

test('a draft is offered after the app was killed, also a second time', async () => {
  const { restartApp } = await editPrice();
  await restartApp();
  await screen.findByText('Restore');

  await restartApp();
  await pressButton('Restore');

  expect(screen.getByLabelText('Price')).toHaveDisplayValue('14');
});

test('a restored draft keeps what another device changed meanwhile', async () => {
  const { item, restartApp } = await editPrice();
  await backend.updateRecord('menuItems', item.id, { name: 'Beef Kofta' });

  await restartApp();
  await pressButton('Restore');
  await pressButton('Save');

  await expectRecord('menuItems', item.id, { name: 'Beef Kofta', priceCents: 1400 });
});

test('a discarded draft is not offered again', async () => {
  const { restartApp } = await editPrice();
  await restartApp();

  await pressButton('Discard them');
  await restartApp();

  await expectNoDraft();
});

test('a saved form leaves no draft', async () => {
  const { restartApp } = await editPrice();

  await pressButton('Save');
  await screen.findByText('Lamb Kofta saved');
  await restartApp();

  await expectNoDraft();
});

test('an unfinished setup is offered after the app was killed', async () => {
  await launchAsOwner('/', { restaurant: null });
  await fillField('Restaurant name', 'Cedar Grill');

  await launchApp();
  await pressButton('Restore');

  expect(screen.getByLabelText('Restaurant name')).toHaveDisplayValue('Cedar Grill');
});
