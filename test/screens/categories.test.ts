import { fireEvent, screen } from '@testing-library/react-native';

import { launchAppAsOwner } from '@/test/support/app';
import { expectRecord, expectRecords } from '@/test/support/assertions';
import { buildCategory, buildMenuItem } from '@/test/support/builders';
import {
  fillField,
  findButton,
  listTexts,
  pickDateOrTime,
  pressButton,
  pressControl,
} from '@/test/support/interactions';
import { backend } from '@/test/support/shared-backend';

async function launchCategories() {
  const [mezze, grill, drinks] = ['Mezze', 'Grill', 'Drinks'].map((name, sortOrder) =>
    buildCategory({ name, sortOrder }),
  );
  const { account } = await launchAppAsOwner('/menu/categories', {
    menuCategories: [mezze, grill, drinks],
    menuItems: [buildMenuItem({ categoryId: mezze.id })],
  });
  return { account, mezze, drinks };
}

async function saveName(name) {
  await fillField('Name', name);
  await pressButton('Save');
}

test('a new category is appended to the list', async () => {
  await launchCategories();

  await pressButton('Add category');
  await saveName('Desserts');
  await findButton('Desserts');

  expect(listTexts(/^(Mezze|Drinks|Desserts)$/)).toEqual(['Mezze', 'Drinks', 'Desserts']);
});

test('a category is renamed', async () => {
  const { mezze } = await launchCategories();

  await pressButton('Mezze');
  await saveName('Starters');

  await expectRecord('menuCategories', mezze.id, { name: 'Starters' });
});

test('a duplicate name shows an inline error', async () => {
  await launchCategories();

  await pressButton('Mezze');
  await saveName('grill');

  expect(await screen.findByText('You already have this category')).toBeVisible();
});

test('the move-down action reorders categories', async () => {
  const { mezze } = await launchCategories();

  fireEvent(await findButton('Mezze'), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveDown' },
  });

  await expectRecord('menuCategories', mezze.id, { sortOrder: 1 });
});

test('deleting a category moves its items to the chosen one', async () => {
  const { account, drinks } = await launchCategories();

  await pressButton('Mezze');
  await pressButton('Delete category, keep its items');
  await pressControl('radio', 'Drinks');
  await pressButton('Move and delete');

  await expectRecords('menuItems', account, [{ categoryId: drinks.id }]);
  expect(await backend.listRecords('menuCategories', account)).toHaveLength(2);
});

test('deleting a category can delete its items', async () => {
  const { account } = await launchCategories();

  await pressButton('Mezze');
  await pressButton('Delete category and its items');
  await pressButton('Delete');

  await expectRecords('menuItems', account, []);
  expect(await backend.listRecords('menuCategories', account)).toHaveLength(2);
});

describe('serving hours', () => {
  async function openServingHours() {
    const { mezze } = await launchCategories();
    await pressButton('Mezze');
    await pressControl('switch', 'Served only at certain times');
    return mezze;
  }

  test('are saved as a weekly window', async () => {
    const mezze = await openServingHours();

    await pressButton('Weekend');
    await pickDateOrTime('End time', '16:00');
    await pressButton('Save');

    await expectRecord('menuCategories', mezze.id, {
      servingHours: { weekdays: [0, 6], startTime: '12:00', endTime: '16:00' },
    });
  });

  test('with equal start and end times show an inline error', async () => {
    await openServingHours();

    await pickDateOrTime('End time', '12:00');
    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(/start/i);
  });
});
