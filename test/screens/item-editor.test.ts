import { fireEvent, screen } from '@testing-library/react-native';
import { Platform, TextInput } from 'react-native';

import { launchAppAsOwner } from '@/test/support/app';
import { expectRecord, expectRecords } from '@/test/support/assertions';
import { buildCategory, buildMenuItem } from '@/test/support/builders';
import {
  expectTextRemoval,
  fillField,
  fillFields,
  findButton,
  pressButton,
  pressControl,
  pressTab,
  selectOption,
} from '@/test/support/interactions';
import { backend } from '@/test/support/shared-backend';

async function openItem(records) {
  const item = buildMenuItem();
  const { account } = await launchAppAsOwner('/menu', { menuItems: [item], ...records });
  await pressButton('Lamb Kofta');
  return { account, item };
}

test('the first item is added with a new category', async () => {
  const { account } = await launchAppAsOwner('/menu');

  await pressButton('Add your first menu item');
  await fillFields({
    Name: 'Hummus',
    Price: '6,50',
    'New category': 'Mezze',
    Description: 'With bread',
  });
  await pressButton(/^Allergens and diets/);
  await pressControl('checkbox', 'Vegan');
  await pressButton('Save');

  expect(await screen.findByText('$6.50')).toBeVisible();
  const [category] = await backend.listRecords('menuCategories', account);
  await expectRecords('menuItems', account, [
    { name: 'Hummus', description: 'With bread', dietaryTags: ['vegan'], categoryId: category.id },
  ]);
});

test('a new category with the name of an existing one is not created again', async () => {
  const { account } = await launchAppAsOwner('/menu/item', {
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

test('a double tap on Save commits once', async () => {
  const { account } = await launchAppAsOwner('/menu/item', { menuCategories: [buildCategory()] });
  await fillFields({ Name: 'Hummus', Price: '6' });
  const saveButton = await findButton('Save');

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await screen.findByText('Hummus saved');

  await pressTab('Menu');
  await pressButton('Hummus');
  await fillField('Price', '7');
  await pressButton('Save');
  await expectRecords('menuItems', account, [{ priceCents: 700 }]);
  expect(await backend.getRecord('restaurants', account.uid)).toMatchObject({ revision: 2 });
});

test('a price in a currency without decimals is stored and shown as typed', async () => {
  const { account } = await launchAppAsOwner('/menu', { restaurant: { currency: 'CLP' } });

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

describe('saving an ambiguous price', () => {
  beforeEach(async () => {
    await openItem();
    await fillField('Price', '1.250');
    await pressButton('Save');
  });

  test('shows an inline error', async () => {
    expect(await screen.findByRole('alert', { name: 'Enter an amount like 12.50' })).toBeVisible();
  });

  test('keeps the typed text', async () => {
    await screen.findByRole('alert');

    expect(screen.getByLabelText('Price')).toHaveDisplayValue('1.250');
  });
});

test('an error disappears when its field is corrected', async () => {
  await openItem();
  await fillField('Name', ' ');
  await pressButton('Save');
  await screen.findByText('Enter a name');

  await fillField('Name', 'Kofta');

  await expectTextRemoval('Enter a name');
});

describe('a denied write', () => {
  beforeEach(async () => {
    const { account } = await openItem();
    await backend.blockWrites(account);
    await fillField('Price', '14');
    await pressButton('Save');
    await screen.findByText(/not allowed/);
  });

  test('keeps the form values', () => {
    expect(screen.getByLabelText('Price')).toHaveDisplayValue('14');
  });

  test('does not show the Offline banner', () => {
    expect(screen.queryByText('Offline')).not.toBeOnTheScreen();
  });
});

describe('leaving with unsaved changes', () => {
  beforeEach(async () => {
    await openItem();
    await fillField('Price', '14');
    await pressButton('Back');
  });

  test('"Keep editing" cancels navigation and keeps the field values', async () => {
    await pressButton('Keep editing');

    expect(await screen.findByLabelText('Price')).toHaveDisplayValue('14');
  });

  test('discards them after confirmation', async () => {
    await pressButton('Discard');

    expect(await screen.findByText('$12.50')).toBeVisible();
  });
});

describe('when another device', () => {
  test('deletes the item, a notice replaces Save', async () => {
    const { item } = await openItem();
    await fillField('Price', '14');

    await backend.deleteRecord('menuItems', item.id);

    expect(await screen.findByText(/deleted on another device/)).toBeVisible();
    expect(screen.queryByText('Save')).not.toBeOnTheScreen();
  });
});
