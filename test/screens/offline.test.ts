import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { killApp, launchApp, launchAppAsOwner } from '@/test/support/app';
import { expectRecords } from '@/test/support/assertions';
import { buildMenuItem, buildOffer } from '@/test/support/builders';
import { createTestTimeouts } from '@/test/support/client';
import {
  expectText,
  expectTextRemoval,
  fillField,
  fillFields,
  findButton,
  pressButton,
  pressTab,
} from '@/test/support/interactions';
import { setUpNetworkProxy } from '@/test/support/network-proxy';
import { backend } from '@/test/support/shared-backend';
import { DAY_MS } from '@/test/support/time';

/** A request on a stalled connection fails only at its timeout. */
const SHORT_TIMEOUTS = { requestMs: 300, probeMs: 300 };

const proxy = setUpNetworkProxy();

async function loadAndKillApp(records) {
  const { account } = await launchAppAsOwner('/', records, { ports: proxy.ports });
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

  // `killApp` would otherwise wait 30 seconds for a stalled request of Firebase Auth.
  afterEach(removeFault);

  async function launchAppOffline(route) {
    injectFault();
    await launchApp({ route, ports: proxy.ports, timeouts });
    await screen.findByText('Offline');
  }

  test('a cold start shows the last loaded lists under the banner', async () => {
    await loadAndKillApp({ menuItems: [buildMenuItem()], offers: [buildOffer()] });

    await launchAppOffline('/');
    expect(screen.getByLabelText('Active offers: 1')).toBeVisible();

    await pressTab('Menu');
    expect(await screen.findByText('Lamb Kofta')).toBeVisible();
  });

  test('the lists resume updating after reconnecting', async () => {
    const item = buildMenuItem();
    await loadAndKillApp({ menuItems: [item] });
    await launchAppOffline('/menu');
    await backend.updateRecord('menuItems', item.id, { priceCents: 1400 });

    removeFault();

    await expectTextRemoval('Offline');
    expect(await screen.findByText('$14.00')).toBeVisible();
  });

  async function failPublishing() {
    const { account } = await launchAppAsOwner(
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

  test('signing in shows "No connection"', async () => {
    injectFault();
    await launchApp({ route: '/sign-in', ports: proxy.ports, timeouts });

    await fillFields({ 'E-mail': 'owner@example.com', Password: 'password' });
    await pressButton('Sign in');

    expect(await screen.findByText('No connection')).toBeOnTheScreen();
  });
});

test('the offline copy is still shown after a week', async () => {
  await loadAndKillApp({ menuItems: [buildMenuItem()] });
  const getRealNow = Date.now;
  const clockSpy = jest.spyOn(Date, 'now').mockImplementation(() => getRealNow() + 7 * DAY_MS);
  proxy.injectNetworkFault('reset');

  await launchApp({ route: '/menu', ports: proxy.ports });

  await expectText('Lamb Kofta').finally(() => clockSpy.mockRestore());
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
  async function launchAppAndDisconnect(route) {
    const { networkMonitor } = await launchAppAsOwner(route, {
      menuItems: [buildMenuItem()],
      offers: [buildOffer()],
    });
    await screen.findByText(/^(Lamb Kofta|Lunch deal)$/);
    networkMonitor.reportConnection(false);
    await screen.findByText('Offline');
  }

  test('the availability switch is disabled', async () => {
    await launchAppAndDisconnect('/menu');

    expect(screen.getByRole('switch', { name: 'Lamb Kofta available' })).toBeDisabled();
  });

  test.each([
    ['/menu', 'Lamb Kofta', ['Save', 'Delete item']],
    ['/promotions', 'Lunch deal', ['Promote', 'Duplicate', 'Archive', 'Delete offer']],
  ])(
    'an editor opened from %s disables its write buttons',
    async (route, recordName, buttonLabels) => {
      await launchAppAndDisconnect(route);

      await pressButton(recordName);
      for (const label of buttonLabels) expect(await findButton(label)).toBeDisabled();
    },
  );

  test('an editor accepts input', async () => {
    await launchAppAndDisconnect('/menu');
    await pressButton('Lamb Kofta');

    await fillField('Description', 'Typed offline');

    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Typed offline');
  });
});
