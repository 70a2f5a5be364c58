import { fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit/math';

import { launchAsOwner } from '@/test/support/app';
import { expectRecord, expectRecords } from '@/test/support/assertions';
import { buildCategory, buildMenuItem } from '@/test/support/builders';
import {
  fillField,
  fillFields,
  findButton,
  pressButton,
  pressControl,
  selectOption,
  expectTextRemoval,
} from '@/test/support/interactions';
import { backend } from '@/test/support/shared-backend';

import { Platform, TextInput } from 'react-native';
async function openItem(records) {
  const item = buildMenuItem();
  const { account } = await launchAsOwner('/menu', { menuItems: [item], ...records });
  await pressButton('Lamb Kofta');
  return { account, item };
}

test('the first item is added with a new category', async () => {
  const { account } = await launchAsOwner('/menu');

  await pressButton('Add your first menu item');
  await fillFields({
    Name: 'Hummus',
    Price: '6,50',
    'New category': 'Mezze',
    Description: 'With bread',
  });
  await pressControl('checkbox', 'Vegan');
  await pressButton('Save');

  expect(await screen.findByText('$6.50')).toBeVisible();
  const [category] = await backend.listRecords('menuCategories', account);
  await expectRecords('menuItems', account, [
    { name: 'Hummus', description: 'With bread', dietaryTags: ['vegan'], categoryId: category.id },
  ]);
});

test('a new category with the name of an existing one is not created again', async () => {
  const { account } = await launchAsOwner('/menu/item', {
    menuCategories: [buildCategory({ name: 'Mezze' })],
  });

  await selectOption('Category', 'New category…');
  await fillFields({ Name: 'Hummus', Price: '6', 'New category': 'MEZZE' });
  await pressButton('Save');
  await screen.findByText('Hummus saved');

  await expectRecords('menuCategories', account, [{ name: 'Mezze' }]);
});

test('an item moves to another category', async () => {
  const category = buildCategory({ name: 'Grill', sortOrder: 1 });
  const { item } = await openItem({ menuCategories: [category] });

  await selectOption('Category', 'Grill');
  await pressButton('Save');

  await expectRecord('menuItems', item.id, { categoryId: category.id });
});

test('a double tap on Save makes one item', async () => {
  const { account } = await launchAsOwner('/menu/item', { menuCategories: [buildCategory()] });
  await fillFields({ Name: 'Hummus', Price: '6' });
  const saveButton = await findButton('Save');

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await screen.findByText('Hummus saved');

  expect(await backend.listRecords('menuItems', account)).toHaveLength(1);
});

test('a price in a currency without decimals is stored and shown as typed', async () => {
  const { account } = await launchAsOwner('/menu', { restaurant: { currency: 'CLP' } });

  await pressButton('Add item');
  await fillFields({ Name: 'Empanada', Price: '8500', 'New category': 'Mains' });
  await pressButton('Save');

  expect(await screen.findByText('CLP 8,500')).toBeVisible();
  await expectRecords('menuItems', account, [{ priceCents: 8500, currency: 'CLP' }]);
});

test('the price field selects its content on focus', async () => {
  await openItem();

  const priceInput = await screen.findByLabelText('Price');
  const setSelection = (TextInput.prototype.setSelection = jest.fn());

  fireEvent(priceInput, 'focus');

  expect(priceInput).toHaveProp('selectTextOnFocus', true);
  expect(setSelection.mock.calls).toEqual(Platform.select({ ios: [[0, 5]], android: [] }));
});

test('an ambiguous price gets an inline error, is kept as typed and is not saved', async () => {
  const { item } = await openItem();

  await fillField('Price', '1.250');
  await pressButton('Save');

  expect(await screen.findByText('Enter an amount like 12.50')).toBeVisible();
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('1.250');
  await expectRecord('menuItems', item.id, { updatedAt: item.updatedAt });
});

test('an error disappears when its field is corrected', async () => {
  await openItem();
  await fillField('Name', ' ');
  await pressButton('Save');
  await screen.findByText('Enter a name');

  await fillField('Name', 'Kofta');

  await expectTextRemoval('Enter a name');
});

test('a name that its category already has is refused', async () => {
  await launchAsOwner('/menu/item', { menuItems: [buildMenuItem()] });

  await fillFields({ Name: 'lamb kofta', Price: '6' });
  await pressButton('Save');

  expect(await screen.findByText(/already has an item with this name/)).toBeVisible();
});

test('a full menu refuses another item', async () => {
  await launchAsOwner('/menu/item', { menuItems: range(2000).map(() => buildMenuItem()) });

  await fillFields({ Name: 'Hummus', Price: '6' });
  await pressButton('Save');

  expect(await screen.findByText('A menu can have up to 2,000 items')).toBeOnTheScreen();
});

test('a refused write shows a toast and keeps the form', async () => {
  const { account } = await openItem();
  await backend.blockWrites(account);

  await fillField('Price', '14');
  await pressButton('Save');

  expect(await screen.findByText(/not allowed/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('14');
  expect(screen.queryByText('Offline')).not.toBeOnTheScreen();
});

describe('leaving with unsaved changes', () => {
  beforeEach(async () => {
    await openItem();
    await fillField('Price', '14');
    await pressButton('Back');
  });

  test('can be called off', async () => {
    await pressButton('Keep editing');

    expect(await screen.findByLabelText('Price')).toHaveDisplayValue('14');
  });

  test('discards them after confirmation', async () => {
    await pressButton('Discard');

    expect(await screen.findByText('$12.50')).toBeVisible();
  });
});

describe('when another device', () => {
  test('deletes the item, the editor says so and cannot save', async () => {
    const { item } = await openItem();
    await fillField('Price', '14');

    await backend.deleteRecord('menuItems', item.id);

    expect(await screen.findByText(/deleted on another device/)).toBeVisible();
    expect(screen.queryByText('Save')).not.toBeOnTheScreen();
  });
});
