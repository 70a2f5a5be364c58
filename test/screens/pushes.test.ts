import { screen } from '@testing-library/react-native';

import { INVALID_TOKEN_PREFIX, REJECTED_TOKEN } from '@/dev/settings';
import { launchAppAsOwner } from '@/test/support/app';
import { expectRecords } from '@/test/support/assertions';
import { buildMenuItem, buildOffer } from '@/test/support/builders';
import {
  fillField,
  fillFields,
  findButton,
  pressButton,
  pressControl,
} from '@/test/support/interactions';
import { buildFollower, buildPushLog } from '@/test/support/push-builders';
import { backend } from '@/test/support/shared-backend';
import { findZoneAtHour } from '@/test/support/time';

async function openComposer({ offer = buildOffer(), localHour = 14, ...records } = {}) {
  const { account } = await launchAppAsOwner(`/pushes/new?kind=offer&id=${offer.id}`, {
    restaurant: { timeZone: findZoneAtHour(localHour) },
    offers: [offer],
    followers: [
      buildFollower(),
      buildFollower(),
      buildFollower({ pushToken: `${INVALID_TOKEN_PREFIX}1` }),
    ],
    ...records,
  });
  return account;
}

test('publishing with the push toggle opens the prefilled composer', async () => {
  await launchAppAsOwner('/promotions/offer');
  await fillFields({ Title: 'Lunch deal', Discount: '20' });

  await pressControl('switch', 'Send push to followers');
  await pressButton('Publish');

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue(
    /^20% off the whole menu at Cedar Grill until/,
  );
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Lunch deal');
});

test('the composer shows the followers and the remaining pushes', async () => {
  await openComposer({ pushLogs: [buildPushLog()] });

  expect(await screen.findByLabelText('Followers: 3')).toBeVisible();
  expect(screen.getByLabelText('Pushes left: 2')).toBeVisible();
});

test('the preview and the counters follow what is typed', async () => {
  await openComposer();

  await fillFields({ Title: 'Hello', Message: 'Come in' });

  expect(screen.getByLabelText('Notification preview: Hello. Come in')).toBeVisible();
  expect(screen.getByText('5/50')).toBeVisible();
  expect(screen.getByText('7/150')).toBeVisible();
});

test('the result screen shows the sent and failed counts', async () => {
  await openComposer();

  await pressButton('Send');

  expect(await screen.findByLabelText('Sent: 2')).toBeVisible();
  expect(screen.getByLabelText('Failed: 1')).toBeVisible();
});

test('a title over 50 characters shows an inline error', async () => {
  await openComposer();

  await fillField('Title', 't'.repeat(51));
  await pressButton('Send');

  expect(await screen.findByText('Use 50 characters or fewer')).toBeVisible();
});

test.each([
  [/Nobody follows your restaurant yet/, { followers: [] }],
  [
    /All of its items are sold out/,
    {
      offer: buildOffer({ itemIds: ['sold-out'] }),
      menuItems: [buildMenuItem({ id: 'sold-out', available: false })],
    },
  ],
  [/next one tomorrow at 1\d:\d\d/, { pushLogs: [buildPushLog(), buildPushLog(), buildPushLog()] }],
  [/Only active, scheduled or upcoming/, { offer: buildOffer({ status: 'draft' }) }],
])('Send is disabled with the reason %p', async (expected, records) => {
  await openComposer(records);

  expect(await screen.findByText(expected)).toBeVisible();
  expect(await findButton('Send')).toBeDisabled();
});

test('a second push about one promotion within a day is sent only after confirmation', async () => {
  const account = await openComposer({
    offer: buildOffer({ pushedAt: Date.now() }),
    localHour: 23,
  });

  await pressButton('Send');
  await screen.findByText(/already went out/);
  await expectRecords('pushLogs', account, []);

  await pressButton('Send anyway');
  await expectRecords('pushLogs', account, [{ sentCount: 2 }]);
});

test('a push with sentCount 0 shows "Push not delivered"', async () => {
  await openComposer({ followers: [buildFollower({ pushToken: `${INVALID_TOKEN_PREFIX}1` })] });

  await pressButton('Send');

  expect(await screen.findByText('Push not delivered')).toBeVisible();
});

test('the default text follows the offer', async () => {
  const offer = buildOffer({ discountValue: 50 });
  await openComposer({ offer });
  await screen.findByDisplayValue(/^50% off/);

  await backend.updateRecord('offers', offer.id, { discountValue: 5 });

  expect(await screen.findByDisplayValue(/^5% off/)).toBeVisible();
});

test('the result screen follows the progress of the log', async () => {
  const account = await openComposer();
  await pressButton('Send');
  await screen.findByText('Sent to 2 followers');
  const [{ id }] = await backend.listRecords('pushLogs', account);

  await backend.updateRecord('pushLogs', id, { status: 'sending', sentCount: 1, failedCount: 0 });

  expect(await screen.findByText('1 of 3 followers')).toBeVisible();
});

test('a rejected push can be sent again with its text', async () => {
  const follower = buildFollower({ pushToken: REJECTED_TOKEN });
  const account = await openComposer({ followers: [follower] });
  await fillField('Message', 'Come in');
  await pressButton('Send');
  await screen.findByText('Push not sent');
  await backend.updateRecord('followers', follower.id, { pushToken: 'token' });

  await pressButton('Try again');
  await pressButton('Send');

  await screen.findByText('Sent to 1 follower');
  await expectRecords('pushLogs', account, [{ body: 'Come in' }, { body: 'Come in' }]);
});

test('a push at night is sent only after confirmation', async () => {
  const account = await openComposer({ localHour: 23 });

  await pressButton('Send');
  await screen.findByText(/could wake your followers/);
  await expectRecords('pushLogs', account, []);

  await pressButton('Send anyway');
  await expectRecords('pushLogs', account, [{ sentCount: 2 }]);
});
