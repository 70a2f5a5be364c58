import { screen } from '@testing-library/react-native';
import { startOfMinute } from 'date-fns/startOfMinute';
import { range } from 'es-toolkit/math';

import { launchAppAsOwner } from '@/test/support/app';
import { expectRecords } from '@/test/support/assertions';
import { buildOffer } from '@/test/support/builders';
import {
  fillField,
  findButton,
  listTexts,
  pickDateOrTime,
  pressButton,
} from '@/test/support/interactions';
import { setUpNetworkProxy } from '@/test/support/network-proxy';
import { buildFollower, buildPushLog, buildScheduledPush } from '@/test/support/push-builders';
import { DAY_MS, findZoneAtHour, getLocalDate, HOUR_MS } from '@/test/support/time';

const offer = buildOffer({
  status: 'scheduled',
  startsAt: startOfMinute(Date.now()).getTime() + 2 * DAY_MS,
  endsAt: Date.now() + 3 * DAY_MS,
});
const COMPOSER_ROUTE = `/pushes/new?kind=offer&id=${offer.id}`;
const EDITOR_ROUTE = `/promotions/offer?id=${offer.id}`;

async function launchWithOffer(route, { localHour = 14, ...records } = {}, options) {
  const restaurant = { timeZone: findZoneAtHour(localHour) };
  const { account } = await launchAppAsOwner(
    route,
    { restaurant, offers: [offer], followers: [buildFollower()], ...records },
    options,
  );
  return account;
}

function launchWithScheduledPush(route, overrides) {
  return launchWithOffer(route, {
    scheduledPushes: [
      buildScheduledPush({ sourceId: offer.id, sendAt: offer.startsAt, ...overrides }),
    ],
  });
}

test('"Send later" suggests the start of the promotion', async () => {
  const account = await launchWithOffer(COMPOSER_ROUTE);

  await pressButton('Send later');
  await pressButton('Schedule');

  await screen.findByText(/^Push scheduled for/);
  await expectRecords('scheduledPushes', account, [{ sourceId: offer.id, sendAt: offer.startsAt }]);
});

test('a time after the end of the promotion shows an inline error', async () => {
  await launchWithOffer(COMPOSER_ROUTE);

  await pressButton('Send later');
  await pickDateOrTime('Send date', getLocalDate('UTC', 10));
  await pressButton('Schedule');

  expect(
    await screen.findByRole('alert', { name: 'Choose a time before the offer ends.' }),
  ).toBeVisible();
});

test('a push can be scheduled while the limit blocks Send', async () => {
  const account = await launchWithOffer(COMPOSER_ROUTE, {
    pushLogs: range(3).map(() => buildPushLog()),
  });

  await pressButton('Send later');
  await pressButton('Schedule');

  await expectRecords('scheduledPushes', account, [{ status: 'scheduled' }]);
});

test('the night warning offers the morning', async () => {
  await launchWithOffer(COMPOSER_ROUTE, { localHour: 2 });

  await pressButton('Send');
  await pressButton('Send today at 09:00');

  expect(await screen.findByText('Push scheduled for today at 09:00')).toBeOnTheScreen();
});

test('a scheduled push can be edited', async () => {
  const account = await launchWithScheduledPush('/pushes');

  await pressButton('Reminder');
  await pressButton('Edit push');
  await fillField('Message', 'New text');
  await pressButton('Schedule');

  await expectRecords('scheduledPushes', account, [{ body: 'New text', sendAt: offer.startsAt }]);
});

test('a scheduled push can be cancelled', async () => {
  const account = await launchWithScheduledPush('/pushes');

  await pressButton('Reminder');
  await pressButton('Cancel push');

  await expectRecords('scheduledPushes', account, []);
});

test('deleting a promotion cancels its scheduled push', async () => {
  const account = await launchWithScheduledPush(EDITOR_ROUTE);
  await findButton('Reminder');

  await pressButton('Delete offer');
  await pressButton('Delete');

  await expectRecords('scheduledPushes', account, []);
});

test.each(['/', '/pushes'])('%s says why a scheduled push was not sent', async (route) => {
  await launchWithScheduledPush(route, {
    status: 'failed',
    failureReason: 'push-limit-reached',
    sendAt: Date.now() - HOUR_MS,
  });

  expect(await screen.findByText(/^Not sent today at .*The limit is 3 pushes/)).toBeVisible();
});

test('a promotion lists only its own pushes', async () => {
  await launchWithOffer(EDITOR_ROUTE, {
    pushLogs: [
      buildPushLog({ title: 'Own', sourceId: offer.id }),
      buildPushLog({ title: 'Other' }),
    ],
  });

  await screen.findByText('Its pushes');

  expect(listTexts(/^(Own|Other)$/)).toEqual(['Own']);
});

test('a row of the history opens its promotion', async () => {
  await launchWithOffer('/pushes', {
    pushLogs: [buildPushLog({ title: 'Sent push', sourceId: offer.id })],
  });

  await pressButton('Sent push');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Lunch deal');
});

describe('after a lost response', () => {
  const proxy = setUpNetworkProxy();

  test('the composer closes once the push is known to be scheduled', async () => {
    const account = await launchWithOffer(COMPOSER_ROUTE, {}, { ports: proxy.ports });
    await pressButton('Send later');
    proxy.dropResponseTo('/schedulePush');

    await pressButton('Schedule');
    await expectRecords('scheduledPushes', account, [{ status: 'scheduled' }]);
    proxy.restoreNetwork();

    expect(await screen.findByText(/^Push scheduled for/)).toBeOnTheScreen();
  });
});
