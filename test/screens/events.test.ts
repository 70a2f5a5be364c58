import { screen, waitFor } from '@testing-library/react-native';

import { launchAppAsOwner } from '@/test/support/app';
import { expectRecords } from '@/test/support/assertions';
import { buildEvent } from '@/test/support/builders';
import {
  fillFields,
  findButton,
  listTexts,
  pressButton,
  selectOption,
} from '@/test/support/interactions';
import { HOUR_MS } from '@/test/support/time';

test('an event is published at the address of the restaurant', async () => {
  const { account } = await launchAppAsOwner('/promotions/event');

  await fillFields({ Title: 'Bread class', Capacity: '12' });
  await selectOption('Category', 'Workshop');
  await pressButton('Publish');

  await expectRecords('events', account, [
    {
      title: 'Bread class',
      category: 'workshop',
      capacity: 12,
      venue: '12 Market Street, London',
      status: 'upcoming',
    },
  ]);
});

test('events are grouped by their current state', async () => {
  const events = [
    buildEvent({ status: 'cancelled' }),
    buildEvent({ status: 'draft' }),
    buildEvent({ status: 'upcoming', startsAt: 1000, endsAt: 2000 }),
    buildEvent({ status: 'upcoming', startsAt: 1000 }),
  ];

  await launchAppAsOwner('/promotions?kind=event', { events });

  await waitFor(() =>
    expect(listTexts(/^(Live|Upcoming|Draft|Ended|Cancelled)$/)).toEqual([
      'Live',
      'Draft',
      'Ended',
      'Cancelled',
    ]),
  );
});

test('a cancelled event cannot be edited or published again', async () => {
  const event = buildEvent({ status: 'cancelled' });

  await launchAppAsOwner(`/promotions/event?id=${event.id}`, { events: [event] });
  await findButton('Duplicate');

  expect(screen.queryByLabelText('Title')).not.toBeOnTheScreen();
  expect(listTexts(/^(Save|Publish)/)).toEqual([]);
});

test('the push toggle is hidden for an event that has started', async () => {
  const event = buildEvent({ status: 'draft', startsAt: Date.now() - HOUR_MS });

  await launchAppAsOwner(`/promotions/event?id=${event.id}`, { events: [event] });

  await findButton('Publish');
  expect(screen.queryByText('Send push to followers')).not.toBeOnTheScreen();
});
