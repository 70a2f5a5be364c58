import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit/math';
import * as Haptics from 'expo-haptics';
import { FlatList } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';

import { launchAppAsOwner } from '@/test/support/app';
import { expectRecord } from '@/test/support/assertions';
import { buildCategory, buildMenuItem } from '@/test/support/builders';
import {
  fillField,
  findButton,
  listTexts,
  pressButton,
  pressControl,
} from '@/test/support/interactions';
import { backend } from '@/test/support/shared-backend';

async function launchMenu(itemOverrides) {
  const mains = buildCategory({ name: 'Mains', sortOrder: 0 });
  const desserts = buildCategory({ name: 'Desserts', sortOrder: 1 });
  const items = {
    kofta: buildMenuItem({ name: 'Kofta', categoryId: mains.id, sortOrder: 0, ...itemOverrides }),
    stew: buildMenuItem({ name: 'Stew', categoryId: mains.id, sortOrder: 1, available: false }),
    pie: buildMenuItem({ name: 'Pie', categoryId: mains.id, sortOrder: 2 }),
    brulee: buildMenuItem({ name: 'Crème Brûlée', categoryId: desserts.id }),
  };
  const { account } = await launchAppAsOwner('/menu', {
    menuCategories: [desserts, mains],
    menuItems: Object.values(items),
  });
  await screen.findByText('Kofta');
  return { account, desserts, ...items };
}

function expectNames(expected) {
  return waitFor(() => expect(listTexts(/^(Kofta|Stew|Pie|Crème Brûlée)$/)).toEqual(expected));
}

const getKoftaSwitch = () => screen.getByRole('switch', { name: 'Kofta available' });

test('items are listed by category, in their order', async () => {
  await launchMenu();

  await expectNames(['Kofta', 'Stew', 'Pie', 'Crème Brûlée']);
});

test('a change on another device appears without a reload', async () => {
  const { kofta } = await launchMenu();

  await backend.updateRecord('menuItems', kofta.id, { priceCents: 1400 });

  expect(await screen.findByText('$14.00')).toBeVisible();
});

test('a menu of 2,000 items renders only the first rows', async () => {
  await launchAppAsOwner('/menu', { menuItems: range(2000).map(() => buildMenuItem()) });

  expect((await screen.findAllByText('Lamb Kofta')).length).toBeLessThan(50);
});

test('the search ignores case, accents and word order', async () => {
  await launchMenu();

  await fillField('Search the menu', 'BRULEE creme');

  await expectNames(['Crème Brûlée']);
});

test.each([
  ['Desserts', ['Crème Brûlée']],
  ['Sold out', ['Stew']],
])('the chip %p filters the list', async (chipLabel, expected) => {
  await launchMenu();

  await pressControl('checkbox', chipLabel);

  await expectNames(expected);
});

describe('the availability switch', () => {
  test('changes before the write has finished', async () => {
    await launchMenu();

    fireEvent.press(getKoftaSwitch());

    expect(getKoftaSwitch()).not.toBeChecked();
  });

  test('gives haptic feedback', async () => {
    await launchMenu();

    fireEvent.press(getKoftaSwitch());

    expect(Haptics.selectionAsync).toHaveBeenCalledTimes(1);
  });

  test('writes rapid taps in order', async () => {
    const { kofta } = await launchMenu();
    const storedValues = [];
    const unsubscribe = backend.db
      .doc(`menuItems/${kofta.id}`)
      .onSnapshot((snapshot) => storedValues.push(snapshot.get('available')));
    await waitFor(() => expect(storedValues).toEqual([true]));

    range(4).forEach(() => fireEvent.press(getKoftaSwitch()));

    await waitFor(() => expect(storedValues).toEqual([true, false, true, false, true])).finally(
      unsubscribe,
    );
    expect(getKoftaSwitch()).toBeChecked();
  });

  test('rolls back and names the item when the write is denied', async () => {
    const { account } = await launchMenu();
    await backend.blockWrites(account);

    fireEvent.press(getKoftaSwitch());

    expect(await screen.findByText(/^Kofta was not changed.*not allowed/)).toBeOnTheScreen();
    await waitFor(() => expect(getKoftaSwitch()).toBeChecked());
  });

  test('sets availableAt to 04:00 on "Back tomorrow"', async () => {
    const { kofta } = await launchMenu();
    fireEvent.press(getKoftaSwitch());

    await pressButton('Back tomorrow');

    expect(await screen.findByText(/^Back \w{3} 04:00$/)).toBeVisible();
    await expectRecord('menuItems', kofta.id, {
      available: false,
      availableAt: expect.any(Number),
    });
  });

  test('cancels a planned restock', async () => {
    const { kofta } = await launchMenu({ available: false, availableAt: Date.now() });

    fireEvent.press(getKoftaSwitch());

    await expectRecord('menuItems', kofta.id, { available: true, availableAt: null });
  });
});

describe('reordering', () => {
  const moveStewUp = async () =>
    fireEvent(await findButton('Stew'), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveUp' },
    });

  test('the move-up action moves an item', async () => {
    await launchMenu();

    await moveStewUp();

    await expectNames(['Stew', 'Kofta', 'Pie', 'Crème Brûlée']);
  });

  test('only the items that moved are written', async () => {
    const { stew, pie } = await launchMenu();

    await moveStewUp();

    await expectRecord('menuItems', stew.id, { sortOrder: 0 });
    await expectRecord('menuItems', pie.id, { updatedAt: pie.updatedAt });
  });

  test('an item dropped under another header joins that category', async () => {
    const { kofta, desserts } = await launchMenu();

    fireEvent(screen.UNSAFE_getByType(ReorderableList), 'reorder', { from: 1, to: 5 });

    await expectRecord('menuItems', kofta.id, { categoryId: desserts.id });
  });
});

test('a search starts at the top of its results', async () => {
  await launchAppAsOwner('/menu', { menuItems: [buildMenuItem()] });
  await findButton('Lamb Kofta');
  const scrollToOffset = jest.spyOn(FlatList.prototype, 'scrollToOffset');

  await fillField('Search the menu', 'lamb');

  expect(scrollToOffset).toHaveBeenCalledWith({ offset: 0, animated: false });
});
