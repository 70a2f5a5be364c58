import { fireEvent, screen } from '@testing-library/react-native';

import { launchAppAsOwner } from '@/test/support/app';
import { expectRecord } from '@/test/support/assertions';
import {
  buildCategory,
  buildHappyHour,
  buildMenuItem,
  buildSpecialPriceItem,
} from '@/test/support/builders';
import { fillField, findButton, pressButton, selectOption } from '@/test/support/interactions';
import { backend } from '@/test/support/shared-backend';

async function launchBulkPrices() {
  const drinks = buildCategory({ name: 'Drinks', sortOrder: 1 });
  const kofta = buildMenuItem({ priceCents: 1250 });
  const tea = buildMenuItem({ name: 'Tea', priceCents: 300, categoryId: drinks.id });
  const happyHour = buildHappyHour({ title: 'Tea time', items: [buildSpecialPriceItem(tea, 250)] });
  await launchAppAsOwner('/menu/prices', {
    menuCategories: [drinks],
    menuItems: [kofta, tea],
    happyHours: [happyHour],
  });
  return { kofta, tea };
}

test('the preview shows rounded prices before and after', async () => {
  await launchBulkPrices();

  await fillField('Percent', '10');
  await selectOption('Rounding', 'Nearest $0.50');

  expect(await screen.findByLabelText('$14.00 instead of $12.50')).toBeVisible();
});

test('one category is raised by an amount', async () => {
  const { kofta, tea } = await launchBulkPrices();

  await selectOption('Items', 'Drinks');
  await pressButton('By amount');
  await fillField('Amount', '0.25');
  await pressButton('Change 1 price');

  await expectRecord('menuItems', tea.id, { priceCents: 325 });
  await expectRecord('menuItems', kofta.id, { priceCents: 1250 });
});

test('Undo restores the prices', async () => {
  const { kofta } = await launchBulkPrices();
  await fillField('Percent', '10');
  await pressButton('Change 2 prices');
  await expectRecord('menuItems', kofta.id, { priceCents: 1375 });

  await pressButton('Undo');

  await expectRecord('menuItems', kofta.id, { priceCents: 1250 });
});

test('the second tap of a double tap on Undo does not apply the change again', async () => {
  const tap = { nativeEvent: { pageX: 100, pageY: 800, timestamp: 0 } };
  await launchBulkPrices();
  await fillField('Percent', '10');
  await pressButton('Change 2 prices');
  const undoButton = await findButton('Undo');
  const tappedAt = Date.now();
  fireEvent.press(undoButton, tap);
  const changeButton = await findButton('Change 2 prices');

  const clockSpy = jest.spyOn(Date, 'now').mockReturnValue(tappedAt + 200);
  fireEvent.press(changeButton, tap);
  clockSpy.mockRestore();

  await fillField('Percent', '20');
  expect(await screen.findByLabelText('$15.00 instead of $12.50')).toBeVisible();
});

test('after Undo, the preview starts from the stored prices', async () => {
  const { kofta } = await launchBulkPrices();
  await fillField('Percent', '10');
  await pressButton('Change 2 prices');
  await pressButton('Undo');
  await screen.findByText('2 prices restored');

  await backend.updateRecord('menuItems', kofta.id, { priceCents: 1375 });

  expect(await screen.findByLabelText('$15.13 instead of $13.75')).toBeVisible();
});

test('a conflict with a promotion is named and left out', async () => {
  await launchBulkPrices();

  await pressButton('Lower');
  await fillField('Percent', '20');

  expect(await screen.findByText(/Not changed.*“Tea time”/)).toBeVisible();
  expect(await findButton('Change 1 price')).toBeEnabled();
});

test('an invalid percent gets an error', async () => {
  await launchBulkPrices();

  await fillField('Percent', 'ten');

  expect(await screen.findByText('Enter a percent up to 100')).toBeVisible();
  expect(await findButton('Change prices')).toBeDisabled();
});
