import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit/math';

import { killApp, launchApp, launchAsOwner } from '@/test/support/app';
import { expectRecords } from '@/test/support/assertions';
import { buildMenuItem, buildOffer, DAY_MS } from '@/test/support/builders';
import {
  fillField,
  fillFields,
  findButton,
  pressButton,
  pressTab,
  expectTextRemoval,
} from '@/test/support/interactions';
import { startNetworkProxy } from '@/test/support/network-proxy';
import { backend } from '@/test/support/shared-backend';

const ANDROID_VALUE_LIMIT_BYTES = 2_000_000;

let proxy;

beforeEach(async () => {
  proxy = await startNetworkProxy();
});

afterEach(() => proxy.closeServers());

async function loadAndKillApp(records) {
  const { account } = await launchAsOwner('/', records, { ports: proxy.ports });
  await screen.findByLabelText(/Active offers/);
  await killApp();
  return account;
}

describe.each(['reset', 'stalled'])('with connections %s', (fault) => {
  async function launchOffline(route) {
    proxy.cutNetwork(fault);
    await launchApp({ route, ports: proxy.ports });
    await screen.findByText('Offline');
  }

  test('a cold start shows the last loaded lists under the banner', async () => {
    await loadAndKillApp({ menuItems: [buildMenuItem()], offers: [buildOffer()] });

    await launchOffline('/');
    expect(screen.getByLabelText('Active offers: 1')).toBeVisible();

    await pressTab('Menu');
    expect(await screen.findByText('Lamb Kofta')).toBeVisible();
  });

  test('the banner clears and the lists catch up when the connection returns', async () => {
    const item = buildMenuItem();
    await loadAndKillApp({ menuItems: [item] });
    await launchOffline('/menu');
    await backend.updateRecord('menuItems', item.id, { priceCents: 1400 });

    proxy.restoreNetwork();

    await expectTextRemoval('Offline');
    expect(await screen.findByText('$14.00')).toBeVisible();
  });

  test('a failed save shows a toast, keeps the form and can be retried', async () => {
    const { account } = await launchAsOwner('/promotions/offer', {}, { ports: proxy.ports });
    await fillFields({ Title: 'Lunch deal', Discount: '20' });
    proxy.cutNetwork(fault);

    await pressButton('Publish');
    await screen.findByText('No connection');
    await expectRecords('offers', account, []);

    proxy.restoreNetwork();
    await pressButton('Publish');
    await expectRecords('offers', account, [{ title: 'Lunch deal' }]);
  });

  test('signing in says that there is no connection', async () => {
    proxy.cutNetwork(fault);
    await launchApp({ ports: proxy.ports });

    await fillFields({ 'E-mail': 'owner@example.com', Password: 'password' });
    await pressButton('Sign in');

    expect(await screen.findByText('No connection')).toBeOnTheScreen();
  });
});

test('retrying a save whose reply was lost makes no duplicate', async () => {
  const { account } = await launchAsOwner('/menu/item', {}, { ports: proxy.ports });
  await fillFields({ Name: 'Hummus', Price: '6', 'New category': 'Mezze' });
  proxy.cutNetwork('replies-dropped');
  await pressButton('Save');
  await screen.findByText('No connection');
  await expectRecords('menuItems', account, [{ priceCents: 600 }]);

  proxy.restoreNetwork();
  await fillField('Price', '7');
  await pressButton('Save');

  await expectRecords('menuItems', account, [{ priceCents: 700 }]);
  await expectRecords('menuCategories', account, [{ name: 'Mezze' }]);
});

test('retrying a price rise whose reply was lost does not apply it twice', async () => {
  const { account } = await launchAsOwner(
    '/menu/prices',
    { menuItems: [buildMenuItem({ priceCents: 1000 })] },
    { ports: proxy.ports },
  );
  await fillField('Percent', '10');
  proxy.cutNetwork('replies-dropped');
  await pressButton('Change 1 price');
  await screen.findByText('No connection');
  await backend.addRecords(account, {
    menuItems: [buildMenuItem({ name: 'Tea', priceCents: 1000 })],
  });

  proxy.restoreNetwork();
  await pressButton('Change 2 prices');
  await screen.findByText('2 prices changed');

  await expectRecords('menuItems', account, [{ priceCents: 1100 }, { priceCents: 1100 }]);
});

test('a menu of 2,000 items with full descriptions opens offline a week later', async () => {
  const description = 'ก'.repeat(300);
  const getRealNow = Date.now;
  Date.now = () => getRealNow() - 7 * DAY_MS;
  await loadAndKillApp({
    menuItems: range(2000).map((index) => buildMenuItem({ name: `Dish ${index}`, description })),
  }).finally(() => (Date.now = getRealNow));
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await AsyncStorage.multiRemove(
    storedEntries
      .filter(([, value]) => Buffer.byteLength(value) > ANDROID_VALUE_LIMIT_BYTES)
      .map(([key]) => key),
  );

  proxy.cutNetwork('reset');
  await launchApp({ route: '/menu', ports: proxy.ports });

  expect(await screen.findByText('2000')).toBeVisible();
});

test('a first start without a connection waits, and does not open the setup', async () => {
  await loadAndKillApp();
  await AsyncStorage.multiRemove(
    (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('account/')),
  );

  proxy.cutNetwork('reset');
  await launchApp({ ports: proxy.ports });

  expect(await screen.findByText('Waiting for a connection')).toBeVisible();
});

describe('when the phone reports no connection', () => {
  async function launchAndDisconnect(route) {
    const { networkMonitor } = await launchAsOwner(route, {
      menuItems: [buildMenuItem()],
      offers: [buildOffer()],
    });
    await screen.findByText(/^(Lamb Kofta|Lunch deal)$/);
    networkMonitor.reportConnection(false);
    await screen.findByText('Offline');
  }

  test('the availability switch is disabled', async () => {
    await launchAndDisconnect('/menu');

    expect(screen.getByRole('switch', { name: 'Lamb Kofta available' })).toBeDisabled();
  });

  test.each([
    ['/menu', 'Lamb Kofta', ['Save', 'Delete item']],
    ['/promotions', 'Lunch deal', ['Save', 'Promote', 'Duplicate', 'Archive', 'Delete offer']],
  ])(
    'an editor opened from %s stays editable and cannot write',
    async (route, recordName, buttonLabels) => {
      await launchAndDisconnect(route);

      await pressButton(recordName);
      for (const label of buttonLabels) expect(await findButton(label)).toBeDisabled();

      await fillField('Description', 'Typed offline');
      expect(screen.getByLabelText('Description')).toHaveDisplayValue('Typed offline');
    },
  );
});
