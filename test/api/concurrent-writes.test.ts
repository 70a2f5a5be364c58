import { randomUUID } from 'node:crypto';

import { countBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { omit } from 'es-toolkit/object';

import { commitMenuChange } from '@/src/api/menu/commit-menu-change';
import { deletePromotion, savePromotion } from '@/src/api/promotions';
import { updateRestaurant } from '@/src/api/restaurant';
import { parseMenuCsv } from '@/src/lib/menu-import/parse-menu-csv';
import { planImport } from '@/src/lib/menu-import/plan/import-plan';
import { createPriceMenuChange } from '@/src/lib/menu/bulk-prices';
import { buildProfileFields, createProfileValues } from '@/src/lib/restaurant/profile-form';
import {
  buildCategory,
  buildHappyHour,
  buildHappyHourItem,
  buildMenuItem,
  buildOffer,
  buildPriceContext,
  buildRestaurant,
} from '@/test/support/builders';
import { connectClient, disconnectClients } from '@/test/support/client';
import { setUpNetworkProxy } from '@/test/support/network-proxy';
import { backend } from '@/test/support/shared-backend';

const proxy = setUpNetworkProxy();

afterEach(disconnectClients);

/**
 * Completes `runSecondWrite` between the reads and the commit of `runFirstWrite`, on another
 * client. Returns the error of `runFirstWrite`, if there is one.
 */
async function interleaveWrites(records, runFirstWrite, runSecondWrite) {
  const account = await backend.seedAccount(records);
  const [firstClient, secondClient] = [
    await connectClient(account, proxy.ports),
    await connectClient(account),
  ];

  const delayedCommit = proxy.delayNextCommit();
  const firstResult = runFirstWrite(firstClient).catch((error) => error);
  const forwardCommit = await delayedCommit;
  await runSecondWrite(secondClient);
  forwardCommit();
  return { account, error: await firstResult };
}

function publishPromotion(promotion) {
  const fields = omit(promotion, ['id', 'restaurantId', 'status', 'pushedAt']);
  return (client) =>
    savePromotion(client, { id: promotion.id, fields, shouldPublish: true }, { currency: 'USD' });
}

function changePrice(item, priceCents) {
  return (client) =>
    commitMenuChange(client, {
      itemUpdates: [{ id: item.id, changes: { priceCents }, baseItem: item }],
    });
}

function deleteItem({ id }) {
  return (client) => commitMenuChange(client, { deletedItemIds: [id] });
}

function addItem(client) {
  return commitMenuChange(client, {
    newItems: [buildMenuItem({ restaurantId: client.restaurantId })],
  });
}

function changeCurrencyToYen(client) {
  const baseRestaurant = buildRestaurant();
  const fields = {
    ...buildProfileFields(createProfileValues(baseRestaurant)),
    currency: 'JPY',
    timeZone: baseRestaurant.timeZone,
  };
  return updateRestaurant(client, { fields, baseRestaurant });
}

function buildAmountOffer(item) {
  return buildOffer({ discountType: 'amount', discountValue: 1000, itemIds: [item.id] });
}

describe('two happy hours', () => {
  function publishHappyHours(secondWeekdays) {
    const item = buildMenuItem();
    const items = [buildHappyHourItem(item)];
    return interleaveWrites(
      { menuItems: [item] },
      publishPromotion(buildHappyHour({ items, weekdays: [1] })),
      publishPromotion(buildHappyHour({ items, weekdays: secondWeekdays, title: 'Second' })),
    );
  }

  test('that overlap reject the later commit with OverlapError', async () => {
    expect((await publishHappyHours([1])).error).toMatchObject({
      overlappingHappyHour: { title: 'Second' },
    });
  });

  test('that do not overlap are both stored', async () => {
    const { account } = await publishHappyHours([2]);

    expect(await backend.listRecords('happyHours', account)).toHaveLength(2);
  });
});

test('a price cut is rejected after an amount offer on the item is published', async () => {
  const item = buildMenuItem();

  const { error } = await interleaveWrites(
    { menuItems: [item] },
    changePrice(item, 900),
    publishPromotion(buildAmountOffer(item)),
  );

  expect(error.message).toContain('too low for “Lunch deal”');
});

test.each([
  ['its price is cut', (item) => changePrice(item, 900)],
  ['it is deleted', deleteItem],
])(
  'publishing an amount offer on an item is rejected after %s',
  async (_description, createWrite) => {
    const item = buildMenuItem();

    const { error } = await interleaveWrites(
      { menuItems: [item] },
      publishPromotion(buildAmountOffer(item)),
      createWrite(item),
    );

    expect(error.message).toContain('repriced or deleted');
  },
);

test('a deletion unlinks an offer that is published before its commit', async () => {
  const item = buildMenuItem();
  const offer = buildOffer({ itemIds: [item.id] });

  await interleaveWrites({ menuItems: [item] }, deleteItem(item), publishPromotion(offer));

  expect(await backend.getRecord('offers', offer.id)).toMatchObject({
    status: 'draft',
    scope: 'items',
    itemIds: [],
  });
});

test('adding the first item is rejected after a currency change', async () => {
  expect((await interleaveWrites({}, addItem, changeCurrencyToYen)).error.message).toContain(
    'currency',
  );
});

test('a currency change is rejected after the first item is added', async () => {
  expect((await interleaveWrites({}, changeCurrencyToYen, addItem)).error).toMatchObject({
    fieldName: 'currency',
  });
});

test.each([
  ['a new category', []],
  ['an existing category', [buildCategory({ name: 'Mains' })]],
])(
  'the same import into %s on two clients stores each item once',
  async (_description, categories) => {
    function importSheet(client) {
      const importTarget = {
        restaurantId: client.restaurantId,
        importId: randomUUID(),
        menu: { categories, items: [] },
      };
      const parsedMenu = parseMenuCsv('Category,Name,Price\nMains,Soup,6', 'USD', 'en-US');
      return commitMenuChange(
        client,
        planImport(parsedMenu, importTarget, buildPriceContext([])).change,
      );
    }

    const { account } = await interleaveWrites(
      { menuCategories: categories },
      importSheet,
      importSheet,
    );

    expect(await backend.listRecords('menuItems', account)).toHaveLength(1);
  },
);

test('a delayed price save does not overwrite a later one', async () => {
  const item = buildMenuItem();

  await interleaveWrites({ menuItems: [item] }, changePrice(item, 1400), changePrice(item, 1500));

  expect(await backend.getRecord('menuItems', item.id)).toMatchObject({ priceCents: 1500 });
});

test('a bulk change that conflicts in its last item changes no item', async () => {
  const menuItems = range(600).map(() => buildMenuItem());
  const change = createPriceMenuChange(menuItems.map((item) => ({ item, newPriceCents: 2000 })));

  const { account } = await interleaveWrites(
    { menuItems },
    (client) => commitMenuChange(client, change),
    changePrice(menuItems.at(-1), 1500),
  );

  const storedItems = await backend.listRecords('menuItems', account);
  expect(countBy(storedItems, ({ priceCents }) => priceCents)).toEqual({ 1250: 599, 1500: 1 });
});

test('deleting a missing record succeeds', async () => {
  const client = await connectClient(await backend.seedAccount());

  await expect(deletePromotion(client, buildOffer())).resolves.toBeUndefined();
});

test('deleting an item leaves a finished offer unchanged', async () => {
  const item = buildMenuItem();
  const offer = buildOffer({ status: 'archived', itemIds: [item.id] });
  const account = await backend.seedAccount({ menuItems: [item], offers: [offer] });

  await deleteItem(item)(await connectClient(account));

  expect(await backend.getRecord('offers', offer.id)).toMatchObject({ itemIds: [item.id] });
});
