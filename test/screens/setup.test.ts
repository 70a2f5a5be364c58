import { screen } from '@testing-library/react-native';

import { launchAppAsOwner } from '@/test/support/app';
import { expectRecord } from '@/test/support/assertions';
import {
  fillField,
  fillFields,
  pressButton,
  pressControl,
  selectOption,
} from '@/test/support/interactions';

const deniedPlaceSearch = {
  locateDevice: async () => ({ status: 'denied' }),
  searchPlaces: () => Promise.reject(new Error('Not authorized to use location services')),
};

async function openLocationStep(services) {
  const { account } = await launchAppAsOwner('/', { restaurant: null }, services);
  await fillFields({ 'Restaurant name': ' Cedar Grill ', Phone: '+44 (20) 7946-0000' });
  await selectOption('Currency', 'INR · Indian Rupee');
  await pressControl('checkbox', 'Indian');
  await pressButton('Next');
  return account;
}

async function saveProfileWithLogo() {
  await pressButton('Next');
  await pressButton('Logo: Library');
  await screen.findByLabelText('Logo preview');
  await pressButton('Save');
}

test('the setup publishes the restaurant in the time zone of its address', async () => {
  const { uid } = await openLocationStep();
  await fillField('Search for your address', 'kolkata');
  await pressButton('18 Park Street, Kolkata');

  await saveProfileWithLogo();

  await expectRecord('restaurants', uid, {
    name: 'Cedar Grill',
    cuisineTags: ['Indian'],
    currency: 'INR',
    address: '18 Park Street, Kolkata',
    lat: 22.5535,
    placeId: 'kolkata',
    timeZone: 'Asia/Kolkata',
    status: 'published',
  });
  await expectRecord('owners', uid, { restaurantId: uid });
});

test.each([
  ['viet', 'Vietnamese'],
  ['georgian', 'Georgian'],
])('typing the cuisine %p offers %p', async (searchText, expected) => {
  await launchAppAsOwner('/', { restaurant: null });

  await fillField('Search or type another', searchText);
  await pressControl('checkbox', expected);

  expect(screen.getByRole('checkbox', { name: expected })).toBeChecked();
});

test('an invalid step shows its errors and does not advance', async () => {
  await launchAppAsOwner('/', { restaurant: null });

  await fillFields({ 'Restaurant name': 'C', Phone: 'call us' });
  await pressButton('Next');

  expect(await screen.findByText('Use at least 2 characters')).toBeVisible();
  expect(screen.getByText('Enter a phone number diners can call')).toBeVisible();
});

test('Back keeps the values of both steps', async () => {
  await openLocationStep();
  await fillField('Address', '1 High Street');

  await pressButton('Back');
  expect(await screen.findByLabelText('Restaurant name')).toHaveDisplayValue('Cedar Grill');

  await pressButton('Next');
  expect(await screen.findByLabelText('Address')).toHaveDisplayValue('1 High Street');
});

test('the current location fills in the address', async () => {
  await openLocationStep();

  await pressButton('Use my current location');

  expect(await screen.findByDisplayValue('12 Market Street, London')).toBeVisible();
});

test('typed coordinates show their time zone', async () => {
  await openLocationStep();

  await pressButton('Enter coordinates');
  await fillField('Map location', '40.7, 74.0');

  expect(await screen.findByText(/will use Bishkek time/)).toBeVisible();
});

test('an approximate location shows the reason', async () => {
  await openLocationStep({
    placeSearch: { locateDevice: async () => ({ status: 'approximate' }) },
  });

  await pressButton('Use my current location');

  expect(await screen.findByText(/Turn on precise location/)).toBeVisible();
});

describe('with the location permission denied', () => {
  test('"Use my current location" shows the manual entry hint', async () => {
    await openLocationStep({ placeSearch: deniedPlaceSearch });

    await pressButton('Use my current location');

    expect(await screen.findByText(/Location access is off. Type your address/)).toBeVisible();
  });

  test('an address without coordinates saves a draft restaurant', async () => {
    const { uid } = await openLocationStep({ placeSearch: deniedPlaceSearch });
    await fillField('Address', '1 High Street');

    await saveProfileWithLogo();

    expect(await screen.findByText(/Add a map location to publish/)).toBeVisible();
    await expectRecord('restaurants', uid, {
      status: 'draft',
      lat: null,
      timeZone: process.env.TZ,
    });
  });

  test('pasted coordinates publish the restaurant', async () => {
    const { uid } = await openLocationStep({ placeSearch: deniedPlaceSearch });
    await fillFields({
      'Search for your address': 'Dam 1',
      Address: 'Dam 1',
      'Map location': '52.373, 4.893',
    });

    await saveProfileWithLogo();

    await expectRecord('restaurants', uid, { status: 'published', timeZone: 'Europe/Amsterdam' });
  });
});
