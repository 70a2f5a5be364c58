import { screen } from '@testing-library/react-native';

import { launchApp, launchAppAsOwner } from '@/test/support/app';
import { expectRecord, expectRecords } from '@/test/support/assertions';
import { buildMenuItem, buildOffer } from '@/test/support/builders';
import { fillField, fillFields, pressButton } from '@/test/support/interactions';
import { COMMIT_REQUEST_TEXT, setUpNetworkProxy } from '@/test/support/network-proxy';
import { buildFollower } from '@/test/support/push-builders';
import { backend } from '@/test/support/shared-backend';
import { findZoneAtHour } from '@/test/support/time';

const proxy = setUpNetworkProxy();

/** Presses a button, lets the server apply its request, and then resets the connection. */
async function pressWithLostResponse(
  buttonLabel,
  waitForServer,
  requestText = COMMIT_REQUEST_TEXT,
) {
  proxy.dropResponseTo(requestText);
  await pressButton(buttonLabel);
  await waitForServer();
  proxy.injectNetworkFault('reset');
  await screen.findByText('No connection. That may have gone through.');
}

describe('after Publish loses its response', () => {
  let account;

  beforeEach(async () => {
    ({ account } = await launchAppAsOwner('/promotions/offer', {}, { ports: proxy.ports }));
    await fillFields({ Title: 'Lunch deal', Discount: '90' });
    await pressWithLostResponse('Publish', () =>
      expectRecords('offers', account, [{ discountValue: 90 }]),
    );
  });

  test('Back does not claim that nothing was saved', async () => {
    await pressButton('Back');

    expect(await screen.findByText('Leave before this is confirmed?')).toBeOnTheScreen();
  });

  test('reconnecting reports the success', async () => {
    proxy.restoreNetwork();

    expect(await screen.findByText('Offer published')).toBeOnTheScreen();
  });

  test('a correction from another device can be loaded', async () => {
    const [{ id }] = await backend.listRecords('offers', account);
    await backend.updateRecord('offers', id, { discountValue: 9 });
    proxy.restoreNetwork();

    await pressButton('Load the newer one');

    expect(await screen.findByDisplayValue('9')).toBeVisible();
  });

  test('the next new offer after a restart starts empty', async () => {
    await launchApp({ route: '/promotions' });
    await screen.findByText('Lunch deal');

    await pressButton('Add offer');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
  });
});

test('a commit that never reached the server is reported as not saved', async () => {
  const item = buildMenuItem();
  await launchAppAsOwner(`/menu/item?id=${item.id}`, { menuItems: [item] }, { ports: proxy.ports });
  await fillField('Price', '14');
  await Promise.all([proxy.delayNextCommit(), pressButton('Save')]);

  proxy.restoreNetwork();

  expect(await screen.findByText('That did not go through. Try again.')).toBeOnTheScreen();
});

test('Change prices shows the applied prices after reconnecting', async () => {
  const item = buildMenuItem({ priceCents: 1000 });
  await launchAppAsOwner('/menu/prices', { menuItems: [item] }, { ports: proxy.ports });
  await fillField('Percent', '10');
  await pressWithLostResponse('Change 1 price', () =>
    expectRecord('menuItems', item.id, { priceCents: 1100 }),
  );

  proxy.restoreNetwork();

  await screen.findByText('1 price changed');
  expect(screen.getByLabelText('$11.00 instead of $10.00')).toBeVisible();
});

test('an interrupted account deletion shows its progress after reconnecting', async () => {
  const { account } = await launchAppAsOwner('/delete-account', {}, { ports: proxy.ports });
  await fillField('Type DELETE to confirm', 'DELETE');
  await pressWithLostResponse(
    'Delete everything',
    () => expectRecord('owners', account.uid, { isBeingDeleted: true }),
    '/startAccountDeletion',
  );

  proxy.restoreNetwork();

  expect(await screen.findByText('Your account is being deleted')).toBeVisible();
});

describe('after Send loses its response', () => {
  let route;

  beforeEach(async () => {
    const offer = buildOffer();
    route = `/pushes/new?kind=offer&id=${offer.id}`;
    const records = {
      restaurant: { timeZone: findZoneAtHour(14) },
      offers: [offer],
      followers: [buildFollower()],
    };
    const { account } = await launchAppAsOwner(route, records, { ports: proxy.ports });
    await pressWithLostResponse(
      'Send',
      () => expectRecords('pushLogs', account, [{ status: 'sent' }]),
      '/sendPush',
    );
  });

  test.each([
    ['reconnecting', () => proxy.restoreNetwork()],
    ['a restart', () => launchApp({ route })],
  ])('the composer shows the result after %s', async (_description, resumeApp) => {
    await resumeApp();

    expect(await screen.findByText('Sent to 1 follower')).toBeVisible();
  });
});
