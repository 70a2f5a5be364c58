import { screen, waitFor } from '@testing-library/react-native';

import { launchAppAsOwner } from '@/test/support/app';
import { buildEvent, buildHappyHour, buildMenuItem, buildOffer } from '@/test/support/builders';
import {
  chooseItems,
  fillField,
  fillFields,
  findButton,
  listTexts,
  pickDateOrTime,
  pressButton,
  pressControl,
} from '@/test/support/interactions';
import { buildFollower, buildPushLog } from '@/test/support/push-builders';
import { backend } from '@/test/support/shared-backend';

test('4. an offer that ends before it starts is not saved', async () => {
  const { account } = await launchAppAsOwner('/promotions/offer');

  await fillFields({ Title: 'Lunch deal', Discount: '20' });
  await pickDateOrTime('Start date', '2040-05-10');
  await pickDateOrTime('End date', '2040-05-09');
  await pressButton('Publish');

  expect(
    await screen.findByRole('alert', { name: 'The end must be after the start' }),
  ).toBeVisible();
  expect(await backend.listRecords('offers', account)).toEqual([]);
});

test('5. an active offer moves under Expired when its end passes', async () => {
  const offer = buildOffer({ title: 'Lunch deal', status: 'active' });
  await launchAppAsOwner('/promotions', { offers: [offer] });
  await screen.findByText('Active');

  await backend.updateRecord('offers', offer.id, { endsAt: Date.now() + 1500 });

  await waitFor(() =>
    expect(listTexts(/^(Active|Expired|Lunch deal)$/)).toEqual(['Expired', 'Lunch deal']),
  );
});

test('6. an overlapping happy hour is blocked, and the error names the first', async () => {
  const existing = buildHappyHour({
    title: 'Afternoon mezze',
    weekdays: [1, 2, 3, 4, 5],
    startTime: '15:00',
    endTime: '17:00',
  });
  const { account } = await launchAppAsOwner('/promotions/happy-hour', {
    menuItems: [buildMenuItem()],
    happyHours: [existing],
  });

  await fillField('Title', 'Midweek special');
  for (const dayName of ['Monday', 'Tuesday', 'Thursday', 'Friday']) {
    await pressControl('checkbox', dayName);
  }
  await pickDateOrTime('Start time', '16:00');
  await pickDateOrTime('End time', '18:00');
  await chooseItems('Lamb Kofta');
  await pressButton('Publish');

  expect(await screen.findByText('Overlaps “Afternoon mezze” (Mon–Fri 15:00–17:00)')).toBeVisible();
  expect(await backend.listRecords('happyHours', account)).toHaveLength(1);
});

test('7. the preview shows 799 for 20% off 999', async () => {
  await launchAppAsOwner('/promotions/happy-hour', {
    menuItems: [buildMenuItem({ priceCents: 999 })],
  });

  await fillField('Discount on all items', '20');
  await chooseItems('Lamb Kofta');

  expect(await screen.findByLabelText('$7.99 instead of $9.99')).toBeVisible();
});

test('8. after three pushes in 24 hours, Send is disabled and none remain', async () => {
  const pushLogs = [buildPushLog(), buildPushLog(), buildPushLog()];
  await launchAppAsOwner('/promotions', {
    offers: [buildOffer()],
    followers: [buildFollower()],
    pushLogs,
  });

  await pressButton('Lunch deal');
  await pressButton('Promote');

  expect(await screen.findByLabelText('Pushes left: 0')).toBeVisible();
  expect(await findButton('Send')).toBeDisabled();
});

test('10. a cancelled event cannot be promoted', async () => {
  const event = buildEvent({ status: 'upcoming' });
  await launchAppAsOwner(`/promotions/event?id=${event.id}`, { events: [event] });
  await findButton('Promote');

  await pressButton('Cancel event');
  await pressButton('Yes, cancel it');

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  expect(screen.queryByText('Promote')).not.toBeOnTheScreen();
  expect(await backend.getRecord('events', event.id)).toMatchObject({ status: 'cancelled' });
});
