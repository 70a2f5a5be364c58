import { screen } from '@testing-library/react-native';

import { launchApp, launchAppAsOwner } from '@/test/support/app';
import { expectRecords } from '@/test/support/assertions';
import { buildCategory, buildMenuItem } from '@/test/support/builders';
import { fillField, fillFields, pressButton } from '@/test/support/interactions';

async function editPrice() {
  const item = buildMenuItem();
  const route = `/menu/item?id=${item.id}`;
  await launchAppAsOwner(route, { menuItems: [item] });
  await fillField('Price', '14');
  return { restartApp: () => launchApp({ route }) };
}

async function expectNoDraft() {
  await screen.findByLabelText('Price');
  expect(screen.queryByText('Start over')).not.toBeOnTheScreen();
}

test('a draft is restored after each of two restarts', async () => {
  const { restartApp } = await editPrice();
  await restartApp();
  await screen.findByText('Start over');

  await restartApp();

  expect(await screen.findByDisplayValue('14')).toBeVisible();
});

test('"Start over" shows the stored values', async () => {
  const { restartApp } = await editPrice();
  await restartApp();

  await pressButton('Start over');

  expect(screen.getByLabelText('Price')).toHaveDisplayValue('12.50');
});

test('"Start over" removes the draft', async () => {
  const { restartApp } = await editPrice();
  await restartApp();
  await pressButton('Start over');

  await restartApp();

  await expectNoDraft();
});

test('saving removes the draft', async () => {
  const { restartApp } = await editPrice();
  await pressButton('Save');
  await screen.findByText('Lamb Kofta saved');

  await restartApp();

  await expectNoDraft();
});

test('a new item keeps the category that it started in', async () => {
  const mains = buildCategory({ sortOrder: 1 });
  const { account } = await launchAppAsOwner(`/menu/item?categoryId=${mains.id}`, {
    menuCategories: [buildCategory({ name: 'Starters' }), mains],
  });
  await fillFields({ Name: 'Stew', Price: '9' });
  await launchApp({ route: '/menu/item' });

  await pressButton('Save');

  await expectRecords('menuItems', account, [{ name: 'Stew', categoryId: mains.id }]);
});

test('the setup is restored at its step', async () => {
  await launchAppAsOwner('/', { restaurant: null });
  await fillFields({ 'Restaurant name': 'Cedar Grill', Phone: '020 7946 0000' });
  await pressButton('Next');
  await fillField('Address', '1 High Street');

  await launchApp();

  expect(await screen.findByDisplayValue('1 High Street')).toBeVisible();
});
