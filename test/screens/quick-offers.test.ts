import { screen } from '@testing-library/react-native';

import { launchAppAsOwner } from '@/test/support/app';
import { expectRecords } from '@/test/support/assertions';
import { buildOffer } from '@/test/support/builders';
import { fillField, pressButton, pressControl } from '@/test/support/interactions';
import { buildFollower } from '@/test/support/push-builders';
import { backend } from '@/test/support/shared-backend';
import { findZoneAtHour, HOUR_MS } from '@/test/support/time';

function launchAtAfternoon(route) {
  return launchAppAsOwner(route, {
    restaurant: { timeZone: findZoneAtHour(14) },
    followers: [buildFollower()],
  });
}

test('a two-hour offer with a sent push takes six taps from Home', async () => {
  const { account } = await launchAtAfternoon('/');

  await pressButton('Create offer');
  await pressControl('radio', '20%');
  await pressControl('radio', '2 hours');
  await pressControl('switch', 'Send push to followers');
  await pressButton('Publish');
  await pressButton('Send');

  await screen.findByText('Sent to 1 follower');
  const [offer] = await backend.listRecords('offers', account);
  expect(offer).toMatchObject({
    title: '20% off for 2 hours',
    discountValue: 20,
    endsAt: offer.startsAt + 2 * HOUR_MS,
  });
});

describe('with "25%" and "Until closing" selected', () => {
  beforeEach(async () => {
    await launchAtAfternoon('/promotions/offer');
    await pressControl('radio', '25%');
    await pressControl('radio', 'Until closing');
  });

  test('the publish bar states what goes live and until when', async () => {
    expect(await screen.findByText('25% off the whole menu · Now until 23:00')).toBeVisible();
  });

  test('the title follows a typed discount', async () => {
    await fillField('Discount', '15');

    expect(await screen.findByDisplayValue('15% off until closing')).toBeVisible();
  });

  test('an edited title stays', async () => {
    await fillField('Title', 'Rainy day');

    await pressControl('radio', '50%');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Rainy day');
  });
});

describe('an offer with only a title', () => {
  async function submitTitle(buttonLabel) {
    const { account } = await launchAppAsOwner('/promotions/offer');
    await fillField('Title', 'Idea');
    await pressButton(buttonLabel);
    return account;
  }

  test('is saved as a draft', async () => {
    await expectRecords('offers', await submitTitle('Save draft'), [
      { status: 'draft', discountValue: null },
    ]);
  });

  test('cannot be published', async () => {
    await submitTitle('Publish');

    expect(await screen.findByRole('alert', { name: 'Enter the discount' })).toBeVisible();
  });
});

test('Duplicate says where it moved the dates', async () => {
  const offer = buildOffer({
    status: 'scheduled',
    startsAt: Date.parse('2040-01-03T12:00Z'),
    endsAt: Date.parse('2040-01-03T15:00Z'),
  });
  await launchAppAsOwner(`/promotions/offer?id=${offer.id}`, { offers: [offer] });

  await pressButton('Duplicate');

  expect(
    await screen.findByText('Copied to a draft that starts Tue 10 Jan 2040'),
  ).toBeOnTheScreen();
});
