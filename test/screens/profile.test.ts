import { screen } from '@testing-library/react-native';

import { launchAppAsOwner } from '@/test/support/app';
import { expectRecord } from '@/test/support/assertions';
import { buildEvent, buildHappyHour, buildMenuItem } from '@/test/support/builders';
import {
  fillField,
  listTexts,
  pickDateOrTime,
  pressButton,
  pressControl,
  selectOption,
} from '@/test/support/interactions';
import { backend } from '@/test/support/shared-backend';

async function saveAndListPeriods({ uid }, weekday) {
  await pressButton('Save');
  await screen.findByText('Profile saved');
  const { openingHours } = await backend.getRecord('restaurants', uid);
  return openingHours.filter((period) => period.weekday === weekday);
}

async function moveToKolkata(records) {
  const { account } = await launchAppAsOwner('/profile/edit?section=location', records);
  await fillField('Search for your address', 'Kolkata');
  await pressButton('18 Park Street, Kolkata');
  await pressButton('Save');
  return account;
}

test('the Profile tab shows the opening state', async () => {
  await launchAppAsOwner('/profile', { restaurant: { openingHours: [] } });

  expect(await screen.findByText('Closed')).toBeVisible();
});

test('an edited name appears on the tab', async () => {
  await launchAppAsOwner('/profile');

  await pressButton('Details');
  await fillField('Restaurant name', 'Cedar House');
  await pressButton('Save');

  expect(await screen.findByText('Cedar House')).toBeVisible();
});

test('a day takes two periods, one of them past midnight', async () => {
  const { account } = await launchAppAsOwner('/profile/edit?section=hours');

  await pressButton('Monday');
  await pickDateOrTime('Monday opens', '11:30');
  await pickDateOrTime('Monday closes', '14:30');
  await pressButton('Add hours on Monday');
  await pickDateOrTime('Monday period 2 opens', '17:30');
  await pickDateOrTime('Monday period 2 closes', '02:00');

  expect(await saveAndListPeriods(account, 1)).toMatchObject([
    { open: '11:30', close: '14:30' },
    { open: '17:30', close: '02:00' },
  ]);
});

test.each([
  ['an open day', 5, { open: '09:00', closed: false }],
  ['no closed day', 0, { open: '11:00', closed: true }],
])('one tap copies the hours of Monday to %s', async (_description, weekday, expected) => {
  const { account } = await launchAppAsOwner('/profile/edit?section=hours');
  await pressButton('Sunday');
  await pressControl('switch', 'Open on Sundays');
  await pressButton('Monday');
  await pickDateOrTime('Monday opens', '09:00');

  await pressButton('Copy Monday to all open days');

  expect(await saveAndListPeriods(account, weekday)).toMatchObject([expected]);
});

test('a day can be open 24 hours', async () => {
  const { account } = await launchAppAsOwner('/profile/edit?section=hours');

  await pressButton('Friday');
  await pressButton('24 hours on Friday');

  expect(await saveAndListPeriods(account, 5)).toMatchObject([{ open: '00:00', close: '00:00' }]);
});

test('a time zone change requires confirmation', async () => {
  const { uid } = await moveToKolkata();

  expect(await screen.findByText(/Kolkata time instead of London time/)).toBeOnTheScreen();
  await expectRecord('restaurants', uid, { timeZone: 'Europe/London' });
});

test('a happy hour keeps its local end in a new time zone', async () => {
  const happyHour = buildHappyHour({
    validUntil: '2040-01-06',
    endsAt: Date.parse('2040-01-06T17:00Z'),
  });
  await moveToKolkata({ happyHours: [happyHour] });

  await pressButton('Save anyway');

  await expectRecord('happyHours', happyHour.id, { endsAt: Date.parse('2040-01-06T17:00+05:30') });
});

test.each([
  [
    'Save and move them',
    { venue: '18 Park Street, Kolkata', startsAt: Date.parse('2040-01-06T19:00+05:30') },
  ],
  [
    'Save and leave them',
    { venue: '12 Market Street, London', startsAt: Date.parse('2040-01-06T19:00Z') },
  ],
])('after a move, %p gives an event %j', async (buttonLabel, expected) => {
  const event = buildEvent({
    startsAt: Date.parse('2040-01-06T19:00Z'),
    endsAt: Date.parse('2040-01-06T22:00Z'),
  });
  await moveToKolkata({ events: [event] });

  await pressButton(buttonLabel);

  await screen.findByText('Profile saved');
  await expectRecord('events', event.id, expected);
});

test('the currency cannot change once another device has added a price', async () => {
  const { account } = await launchAppAsOwner('/profile/edit');
  await selectOption('Currency', 'JPY · Yen');
  await backend.addRecords(account, { menuItems: [buildMenuItem({ available: false })] });
  await screen.findByText('1 sold out', { includeHiddenElements: true });

  await pressButton('Save');

  expect(await screen.findByText('Your prices are in USD, so choose that')).toBeVisible();
});

test('selects the first section that has a validation error', async () => {
  await launchAppAsOwner('/profile/edit?section=location');
  await pressButton('Enter coordinates');
  await fillField('Map location', '');
  await pressControl('radio', 'Details');

  await pressButton('Save');

  expect(await screen.findByText(/paste coordinates to stay published/)).toBeVisible();
});

test('adding the first image publishes a draft restaurant', async () => {
  const { account } = await launchAppAsOwner('/', {
    restaurant: { status: 'draft', logoUrl: null },
  });

  await pressButton('Finish your profile');
  await pressButton('Cover photo: Camera');
  await screen.findByLabelText('Cover photo preview');
  await pressButton('Save');

  await expectRecord('restaurants', account.uid, { status: 'published' });
});

test('an overlap is reported under its own day', async () => {
  await launchAppAsOwner('/profile/edit?section=hours');

  await pressButton('Sunday');
  await pickDateOrTime('Sunday opens', '13:00');
  await pickDateOrTime('Sunday closes', '12:00');

  expect(listTexts(/^(Monday|Sunday)/)).toEqual([
    'Monday',
    'Sunday',
    'Sunday’s hours overlap Monday’s',
  ]);
});
