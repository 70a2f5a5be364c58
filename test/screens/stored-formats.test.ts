import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { omit } from 'es-toolkit/object';

import { writeRecords } from '@/dev/seed/write-records';
import { killApp, launchApp, launchAppAsOwner } from '@/test/support/app';
import { expectRecord } from '@/test/support/assertions';
import { buildHappyHour, buildMenuItem } from '@/test/support/builders';
import { buildFormat1Records, buildFormat1Storage } from '@/test/support/format-1';
import { fillField, pressButton } from '@/test/support/interactions';
import { setUpNetworkProxy } from '@/test/support/network-proxy';
import { backend } from '@/test/support/shared-backend';

async function seedFormat1Account() {
  const account = await backend.seedAccount();
  const records = buildFormat1Records(account.uid);
  await writeRecords(backend.db, records);
  return { account, records };
}

async function launchWithFormat1Drafts(getRoute, createDrafts) {
  const { account } = await seedFormat1Account();
  await AsyncStorage.multiSet(buildFormat1Storage(account, createDrafts(account.uid)));
  await launchApp({ route: getRoute(account.uid), account });
  return account;
}

describe('format 1', () => {
  test.each([
    ['restaurants', '/profile/edit', 'Restaurant name', 'name'],
    ['menuCategories', '/menu/category', 'Name', 'name'],
    ['menuItems', '/menu/item', 'Name', 'name'],
    ['offers', '/promotions/offer', 'Title', 'title'],
    ['events', '/promotions/event', 'Title', 'title'],
    ['happyHours', '/promotions/happy-hour', 'Title', 'title'],
  ])(
    'editing a record in %s keeps its other fields',
    async (collectionName, path, label, fieldName) => {
      const { account, records } = await seedFormat1Account();
      const [record] = records[collectionName];
      await launchApp({ route: `${path}?id=${record.id}`, account });

      await fillField(label, 'Renamed');
      await pressButton('Save');

      await expectRecord(collectionName, record.id, {
        ...omit(record, ['updatedAt']),
        [fieldName]: 'Renamed',
      });
    },
  );

  test('a draft offer without items cannot be published until its scope is selected', async () => {
    const { account } = await seedFormat1Account();
    await launchApp({ route: `/promotions/offer?id=${account.uid}-emptied-offer`, account });

    await pressButton('Publish');

    expect(await screen.findByText('Choose what the offer applies to')).toBeVisible();
  });

  test('a form draft is restored and saved', async () => {
    const { uid } = await launchWithFormat1Drafts(
      (ownerUid) => `/menu/item?id=${ownerUid}-item`,
      (ownerUid) => ({ [`menuItem/${ownerUid}-item`]: { price: '14' } }),
    );

    await screen.findByDisplayValue('14');
    await pressButton('Save');

    await expectRecord('menuItems', `${uid}-item`, { name: 'Nut Roast', priceCents: 1400 });
  });

  test('an offer form draft keeps its items', async () => {
    const { uid } = await launchWithFormat1Drafts(
      () => '/promotions/offer',
      (ownerUid) => ({
        'offer/new': { title: 'Half price', percent: '50', itemIds: [`${ownerUid}-item`] },
      }),
    );

    await screen.findByDisplayValue('Half price');
    await pressButton('Publish');

    await expectRecord('offers', `${uid}-draft`, {
      title: 'Half price',
      scope: 'items',
      itemIds: [`${uid}-item`],
    });
  });

  describe('offline', () => {
    const proxy = setUpNetworkProxy();

    test.each([
      ['/', /10 sent, 2 failed/],
      ['/menu', 'Nut Roast'],
      ['/promotions', /20% off Nut Roast/],
    ])('%s shows %p from the stored lists', async (route, expected) => {
      const { account } = await launchAppAsOwner('/');
      await killApp();
      await AsyncStorage.multiSet(buildFormat1Storage(account));
      proxy.injectNetworkFault('reset');

      await launchApp({ route, ports: proxy.ports });

      expect(await screen.findByText(expected)).toBeVisible();
    });
  });
});

test.each([
  ['/', 'Cedar Grill'],
  ['/preview', 'Lamb Kofta'],
  ['/promotions?kind=happyHour', 'Afternoon mezze'],
])('%s renders with malformed records', async (route, expected) => {
  await launchAppAsOwner(route, {
    restaurant: {
      timeZone: 'Mars/Olympus',
      currency: 'ZZZ',
      openingHours: [null, { weekday: 1 }],
      cuisineTags: [{}],
    },
    menuItems: [buildMenuItem({ dietaryTags: [null, {}] })],
    happyHours: [buildHappyHour({ items: [null], validFrom: '2040-02-31' })],
  });

  expect(await screen.findByText(expected)).toBeVisible();
});
