import { screen } from '@testing-library/react-native';
import { sortBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';

import { launchAppAsOwner } from '@/test/support/app';
import { expectRecords } from '@/test/support/assertions';
import { buildEvent, buildRecurrence } from '@/test/support/builders';
import { fillField, pickDateOrTime, pressButton, pressControl } from '@/test/support/interactions';
import { buildFollower, buildPushLog } from '@/test/support/push-builders';
import { backend } from '@/test/support/shared-backend';
import { DAY_MS } from '@/test/support/time';

const WEEKLY = {
  startsAt: Date.parse('2040-01-05T19:00Z'),
  endsAt: Date.parse('2040-01-05T22:00Z'),
  recurrence: buildRecurrence(),
};

async function cancelEvent(overrides, records) {
  const event = buildEvent(overrides);
  const { account } = await launchAppAsOwner(`/promotions/event?id=${event.id}`, {
    events: [event],
    ...records,
  });
  await pressButton('Cancel event');
  return account;
}

test('an event repeats weekly until a date', async () => {
  const { account } = await launchAppAsOwner('/promotions/event');

  await fillField('Title', 'Quiz');
  await pressControl('switch', 'Repeat weekly');
  await pressControl('switch', 'Set a last day');
  await pickDateOrTime('Last day', '2040-06-01');
  await pressButton('Publish');

  await expectRecords('events', account, [
    { recurrence: buildRecurrence({ untilDate: '2040-06-01' }) },
  ]);
});

test('an offer of over 7 days cannot repeat', async () => {
  await launchAppAsOwner('/promotions/offer');

  await pressControl('radio', '20%');
  await pickDateOrTime('End date', '2040-06-01');
  await pressControl('switch', 'Repeat weekly');
  await pressButton('Publish');

  expect(await screen.findByRole('alert', { name: /up to 7 days/ })).toBeVisible();
});

test('"This week only" cancels the event and creates the next one', async () => {
  const account = await cancelEvent(WEEKLY);

  await pressButton('This week only');

  await screen.findByText('Event cancelled for this week');
  expect(sortBy(await backend.listRecords('events', account), ['startsAt'])).toMatchObject([
    { status: 'cancelled', recurrence: null },
    { status: 'upcoming', recurrence: WEEKLY.recurrence, startsAt: WEEKLY.startsAt + 7 * DAY_MS },
  ]);
});

test('"Stop repeating" creates no further event', async () => {
  const account = await cancelEvent(WEEKLY);

  await pressButton('Stop repeating');

  await expectRecords('events', account, [{ status: 'cancelled', recurrence: null }]);
});

describe('cancelling an event that was pushed', () => {
  const PUSHED = { pushedAt: Date.now() - DAY_MS };

  test('can tell its followers first', async () => {
    const account = await cancelEvent(PUSHED, { followers: [buildFollower()] });

    await pressButton('Tell followers and cancel');

    await expectRecords('events', account, [{ status: 'cancelled' }]);
    await expectRecords('pushLogs', account, [{ title: 'Cancelled: Wine tasting', sentCount: 1 }]);
  });

  test('succeeds although the push is rejected', async () => {
    const account = await cancelEvent(PUSHED, {
      followers: [buildFollower()],
      pushLogs: range(3).map(() => buildPushLog()),
    });

    await pressButton('Tell followers and cancel');

    await screen.findByText(/^Event cancelled. The push was not sent. The limit is 3/);
    await expectRecords('events', account, [{ status: 'cancelled' }]);
  });
});
