import { screen } from '@testing-library/react-native';

import { isSoldOut } from '@/src/lib/menu/availability';
import { launchAppAsOwner } from '@/test/support/app';
import { expectRecord, expectRecords } from '@/test/support/assertions';
import { buildCategory, buildMenuItem, buildOffer, buildSizes } from '@/test/support/builders';
import { pressButton, pressControl } from '@/test/support/interactions';
import { COMMIT_REQUEST_TEXT, setUpNetworkProxy } from '@/test/support/network-proxy';
import { backend } from '@/test/support/shared-backend';

/** Opens a menu with Kofta and Stout in Mains and with `specialName` in Specials, and selects `names`. */
async function selectDishes(names, { specialName = 'Pie', ports } = {}) {
  const specials = buildCategory({ name: 'Specials', sortOrder: 1 });
  const kofta = buildMenuItem({ name: 'Kofta' });
  const { account } = await launchAppAsOwner(
    '/menu/select',
    {
      menuCategories: [specials],
      menuItems: [
        kofta,
        ...buildSizes('Stout', undefined, { sortOrder: 1 }),
        buildMenuItem({ name: specialName, categoryId: specials.id }),
      ],
      offers: [buildOffer({ itemIds: [kofta.id] })],
    },
    { ports },
  );
  for (const name of names) await pressControl('checkbox', name);
  return { account, specials };
}

async function listItemNames(account, isIncluded = () => true) {
  return (await backend.listRecords('menuItems', account))
    .filter(isIncluded)
    .map(({ name }) => name)
    .sort();
}

test('a whole category is marked sold out', async () => {
  const { account } = await selectDishes(['All of Mains']);

  await pressButton('Sold out');

  await screen.findByText('2 items sold out');
  expect(await listItemNames(account, isSoldOut)).toEqual([
    'Kofta',
    'Stout (Half)',
    'Stout (Pint)',
  ]);
});

test('the selected dishes are hidden', async () => {
  const { account } = await selectDishes(['Kofta', 'Pie']);

  await pressButton('Hide');

  await screen.findByText('2 items hidden');
  expect(await listItemNames(account, ({ isHidden }) => isHidden)).toEqual(['Kofta', 'Pie']);
});

describe('Move', () => {
  async function moveToSpecials() {
    await pressButton('Move');
    await pressControl('radio', 'Specials');
    await pressButton('Move there');
  }

  test('takes every size of a dish', async () => {
    const { account, specials } = await selectDishes(['Stout']);

    await moveToSpecials();

    await screen.findByText('1 item moved');
    expect(await listItemNames(account, ({ categoryId }) => categoryId === specials.id)).toEqual([
      'Pie',
      'Stout (Half)',
      'Stout (Pint)',
    ]);
  });

  test('is rejected if the category has a dish of the same name', async () => {
    const { account, specials } = await selectDishes(['All of Mains'], { specialName: 'KOFTA' });

    await moveToSpecials();

    await screen.findByText(/would have “Kofta” twice/);
    expect(await listItemNames(account, ({ categoryId }) => categoryId === specials.id)).toEqual([
      'KOFTA',
    ]);
  });
});

describe('Delete', () => {
  async function deleteSelection() {
    await pressButton('Delete selected items');
    await pressButton('Delete 2 items');
  }

  test('removes the selected dishes after one confirmation', async () => {
    const { account } = await selectDishes(['Stout', 'Pie']);

    await deleteSelection();

    await expectRecords('menuItems', account, [{ name: 'Kofta' }]);
  });

  test('turns an emptied offer into a draft', async () => {
    const { account } = await selectDishes(['All of Mains']);

    await deleteSelection();

    await expectRecords('offers', account, [{ status: 'draft', itemIds: [] }]);
  });
});

describe('after a lost response', () => {
  const proxy = setUpNetworkProxy();

  test('the outcome is reported once it is known', async () => {
    const { account } = await selectDishes(['All of Mains'], { ports: proxy.ports });
    proxy.dropResponseTo(COMMIT_REQUEST_TEXT);

    await pressButton('Hide');
    await expectRecord('restaurants', account.uid, { revision: 1 });
    proxy.restoreNetwork();

    expect(await screen.findByText('2 items hidden')).toBeOnTheScreen();
  });
});
