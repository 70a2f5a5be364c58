import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit/math';

import { killApp, launchApp, launchAsOwner } from '@/test/support/app';
import { expectRecords } from '@/test/support/assertions';
import { buildMenuItem, buildOffer, DAY_MS } from '@/test/support/builders';
import { createTestTimeouts } from '@/test/support/client';
import {
  expectTextRemoval,
  fillField,
  fillFields,
  findButton,
  pressButton,
  pressTab,
} from '@/test/support/interactions';
import { setUpNetworkProxy } from '@/test/support/network-proxy';
import { backend } from '@/test/support/shared-backend';

const ANDROID_VALUE_LIMIT_BYTES = 2_000_000;

/** A request on a stalled connection fails only at its timeout. */
const SHORT_TIMEOUTS = { requestMs: 300, probeMs: 300 };

const proxy = setUpNetworkProxy();

async function loadAndKillApp(records) {
  const { account } = await launchAsOwner('/', records, { ports: proxy.ports });
  await screen.findByLabelText(/Active offers/);
  await killApp();
  return account;
}

describe.each(['reset', 'stalled'])('with connections %s', (fault) => {
  let timeouts;
  beforeEach(() => {
    timeouts = createTestTimeouts();
  });

  function injectFault() {
    Object.assign(timeouts, SHORT_TIMEOUTS);
    proxy.injectNetworkFault(fault);
  }

  function removeFault() {
    Object.assign(timeouts, createTestTimeouts());
    proxy.restoreNetwork();
  }

  async function launchOffline(route) {
    injectFault();
    await launchApp({ route, ports: proxy.ports, timeouts });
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

    removeFault();

    await expectTextRemoval('Offline');
    expect(await screen.findByText('$14.00')).toBeVisible();
  });

  async function failPublishing() {
    const { account } = await launchAsOwner(
      '/promotions/offer',
      {},
      { ports: proxy.ports, timeouts },
    );
    await fillFields({ Title: 'Lunch deal', Discount: '20' });
    injectFault();
    await pressButton('Publish');
    await screen.findByText('No connection');
    removeFault();
    await expectTextRemoval('Offline');
    return account;
  }

  test('a failed save is not committed after reconnecting', async () => {
    const account = await failPublishing();

    expect(await backend.listRecords('offers', account)).toEqual([]);
  });

  test('a failed save can be retried with the same form', async () => {
    const account = await failPublishing();

    await pressButton('Publish');

    await expectRecords('offers', account, [{ title: 'Lunch deal' }]);
  });

  test('signing in says that there is no connection', async () => {
    injectFault();
    await launchApp({ ports: proxy.ports, timeouts });

    await fillFields({ 'E-mail': 'owner@example.com', Password: 'password' });
    await pressButton('Sign in');

    expect(await screen.findByText('No connection')).toBeOnTheScreen();
  });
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

  proxy.injectNetworkFault('reset');
  await launchApp({ route: '/menu', ports: proxy.ports });

  expect(await screen.findByText('2000')).toBeVisible();
});

test('a first start without a connection waits, and does not open the setup', async () => {
  await loadAndKillApp();
  await AsyncStorage.multiRemove(
    (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('account/')),
  );

  proxy.injectNetworkFault('reset');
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
