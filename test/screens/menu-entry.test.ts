import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { launchAppAsOwner } from '@/test/support/app';
import { expectRecords } from '@/test/support/assertions';
import { buildCategory, buildSizes } from '@/test/support/builders';
import {
  fillField,
  fillFields,
  listTexts,
  pressButton,
  pressControl,
} from '@/test/support/interactions';
import { backend } from '@/test/support/shared-backend';

function openNewItem() {
  return launchAppAsOwner('/menu/item', { menuCategories: [buildCategory()] });
}

test('a new item focuses Name', async () => {
  await openNewItem();

  expect(await screen.findByLabelText('Name')).toHaveProp('autoFocus', true);
});

test('Next in Name focuses Price', async () => {
  await openNewItem();
  const nameInput = await screen.findByLabelText('Name');

  fireEvent(nameInput, 'submitEditing');

  await waitFor(() =>
    expect(TextInput.prototype.focus.mock.contexts.at(-1)?.props['aria-label']).toBe('Price'),
  );
});

test('"Save and add another" starts an empty item in the same category', async () => {
  const { account } = await launchAppAsOwner('/menu/item');
  await fillFields({ Name: 'Hummus', Price: '6', 'New category': 'Mezze' });

  await pressButton('Save and add another');
  await waitFor(() => expect(screen.getByLabelText('Name')).toHaveDisplayValue(''));
  await fillFields({ Name: 'Falafel', Price: '7' });
  await pressButton('Save');

  const [category] = await backend.listRecords('menuCategories', account);
  await expectRecords('menuItems', account, Array(2).fill({ categoryId: category.id }));
});

test('Duplicate saves a copy and leaves the original unchanged', async () => {
  const sizes = buildSizes();
  await launchAppAsOwner('/menu', { menuItems: sizes });
  await pressButton(/^Stout/);

  await pressButton('Duplicate');
  await screen.findByDisplayValue('Stout copy');
  await fillField('Name', 'Porter');
  await pressButton('Save');

  await screen.findByRole('switch', { name: 'Porter available' });
  expect(listTexts(/^(Stout|Porter)$/)).toEqual(['Stout', 'Porter']);
});

describe('allergens', () => {
  async function saveWithChips(...chipNames) {
    const { account } = await openNewItem();
    await fillFields({ Name: 'Pie', Price: '6' });
    await pressButton(/^Allergens and diets/);
    for (const name of chipNames) await pressControl('checkbox', name);
    await pressButton('Save');
    return account;
  }

  test.each([
    [[], null],
    [['None'], []],
    [
      ['Wheat', 'Milk'],
      ['gluten', 'milk', 'wheat'],
    ],
  ])('with the chips %j are stored as %j', async (chipNames, expected) => {
    await expectRecords('menuItems', await saveWithChips(...chipNames), [{ allergens: expected }]);
  });

  test('that contradict a dietary tag show an inline error', async () => {
    await saveWithChips('Milk', 'Vegan');

    expect(
      await screen.findByRole('alert', { name: 'An item with milk can’t be vegan' }),
    ).toBeVisible();
  });
});
