import { screen, waitFor } from '@testing-library/react-native';

import { launchAppAsOwner } from '@/test/support/app';
import { buildEvent, buildHappyHour, buildMenuItem, buildOffer } from '@/test/support/builders';
import { expectTextRemoval, findButton, listTexts, pressButton } from '@/test/support/interactions';
import { buildPushLog } from '@/test/support/push-builders';
import { backend } from '@/test/support/shared-backend';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const buildPushLogs = () => [
  buildPushLog({ title: 'Older', sentAt: 1000 }),
  buildPushLog({ title: 'Newer', failedCount: 2 }),
];

test('counts use the status derived from startsAt and endsAt', async () => {
  await launchAppAsOwner('/', {
    offers: [
      buildOffer(),
      buildOffer({ status: 'scheduled' }),
      buildOffer({ endsAt: 1000 }),
      buildOffer({ status: 'draft' }),
    ],
    events: [buildEvent(), buildEvent({ startsAt: 1000 })],
    happyHours: [
      buildHappyHour({ weekdays: EVERY_DAY }),
      buildHappyHour({ weekdays: EVERY_DAY, status: 'paused' }),
      buildHappyHour({ weekdays: EVERY_DAY, validFrom: '2040-01-01' }),
    ],
  });

  expect(await screen.findByLabelText('Active offers: 2')).toBeVisible();
  expect(screen.getByLabelText('Upcoming events: 1')).toBeVisible();
  expect(screen.getByLabelText('Happy hours today: 1')).toBeVisible();
});

test('a tile opens its segment', async () => {
  await launchAppAsOwner('/');

  await pressButton('Upcoming events: 0');

  expect(await screen.findByText('No events yet')).toBeVisible();
});

test('running and upcoming promotions are in separate sections', async () => {
  await launchAppAsOwner('/', { offers: [buildOffer()], events: [buildEvent()] });
  await screen.findByText('Coming up');

  expect(listTexts(/^(Today|Coming up|Lunch deal|Wine tasting)$/)).toEqual([
    'Today',
    'Lunch deal',
    'Coming up',
    'Wine tasting',
  ]);
});

test('the sold-out row opens the menu with only those items', async () => {
  await launchAppAsOwner('/', {
    menuItems: [buildMenuItem({ name: 'Tea' }), buildMenuItem({ name: 'Stew', available: false })],
  });

  await pressButton('1 sold out');
  await screen.findByLabelText('Search the menu');

  await waitFor(() => expect(listTexts(/^(Tea|Stew)$/)).toEqual(['Stew']));
});

test.each([
  ['Create offer', 'New offer'],
  ['Create event', 'New event'],
  ['Create happy hour', 'New happy hour'],
  ['Create menu item', 'New item'],
  ['Add your first menu item', 'New item'],
])('the shortcut %p opens its editor', async (shortcutLabel, expected) => {
  await launchAppAsOwner('/');

  await pressButton(shortcutLabel);

  expect(await screen.findByText(expected)).toBeVisible();
});

test('the last push is shown with its counts', async () => {
  await launchAppAsOwner('/', { pushLogs: buildPushLogs() });

  expect(await screen.findByText(/10 sent, 2 failed/)).toBeVisible();
  expect(listTexts(/^(Older|Newer)$/)).toEqual(['Newer']);
});

test('the push history lists the newest push first', async () => {
  await launchAppAsOwner('/', { pushLogs: buildPushLogs() });

  await pressButton('Last push');

  await waitFor(() => expect(listTexts(/^(Older|Newer)$/)).toEqual(['Newer', 'Older']));
});

test('the checklist disappears once every step is done', async () => {
  const { account } = await launchAppAsOwner('/', {
    menuItems: [buildMenuItem()],
    offers: [buildOffer()],
  });
  await findButton('Get your QR code');

  await backend.updateRecord('restaurants', account.uid, { isPagePublic: true });

  await expectTextRemoval('Get started');
});
