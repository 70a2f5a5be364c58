import { screen } from '@testing-library/react-native';

import { launchAppAsOwner } from '@/test/support/app';
import { expectRecords } from '@/test/support/assertions';
import { buildMenuItem, buildOffer } from '@/test/support/builders';
import {
  chooseItems,
  fillField,
  fillFields,
  findButton,
  listTexts,
  pickDateOrTime,
  pressButton,
  selectOption,
} from '@/test/support/interactions';
import { backend } from '@/test/support/shared-backend';
import { DAY_MS, MINUTE_MS } from '@/test/support/time';

async function startOffer(records) {
  const { account } = await launchAppAsOwner('/promotions', records);
  await pressButton('Create your first offer');
  await fillFields({ Title: 'Lunch deal', Discount: '20' });
  return account;
}

async function openOffer(overrides) {
  const { account } = await launchAppAsOwner('/promotions', { offers: [buildOffer(overrides)] });
  await pressButton('Lunch deal');
  return account;
}

test.each([
  ['Publish', 'active'],
  ['Save draft', 'draft'],
])('%p needs only a title and a value', async (buttonLabel, status) => {
  const account = await startOffer();

  await pressButton(buttonLabel);

  await expectRecords('offers', account, [
    { title: 'Lunch deal', discountType: 'percent', discountValue: 20, status },
  ]);
});

test('an offer is saved with every field', async () => {
  const item = buildMenuItem();
  const account = await startOffer({ menuItems: [item] });

  await selectOption('Discount type', 'In your own words');
  await fillFields({
    Discount: 'Two for one',
    Description: 'Bring a friend',
    Terms: 'Dine-in only',
  });
  await pressButton('Selected items');
  await chooseItems('Lamb Kofta');
  await pickDateOrTime('Start date', '2040-05-01');
  await pressButton('Photo: Library');
  await screen.findByLabelText('Photo preview');
  await pressButton('Publish');

  await expectRecords('offers', account, [
    {
      discountValue: null,
      discountText: 'Two for one',
      description: 'Bring a friend',
      terms: 'Dine-in only',
      itemIds: [item.id],
      imageUrl: expect.any(String),
      status: 'scheduled',
    },
  ]);
});

test('times are picked, stored and shown in the zone of the restaurant', async () => {
  const account = await startOffer({ restaurant: { timeZone: 'Asia/Kolkata' } });

  await pickDateOrTime('Start date', '2027-04-20');
  await pickDateOrTime('End date', '2027-05-01');
  await pickDateOrTime('End time', '23:00');
  await pressButton('Save draft');

  await expectRecords('offers', account, [{ endsAt: Date.parse('2027-05-01T17:30Z') }]);
  expect(await screen.findByText(/until .* at 23:00/)).toBeVisible();
});

test('a live offer cannot be saved after its last item is deselected', async () => {
  const item = buildMenuItem();
  const offer = buildOffer({ itemIds: [item.id] });
  await launchAppAsOwner(`/promotions/offer?id=${offer.id}`, {
    menuItems: [item],
    offers: [offer],
  });
  await chooseItems('Lamb Kofta');

  await pressButton('Save');

  expect(await screen.findByText('Choose at least one item')).toBeVisible();
});

test('the editor names an item that the amount makes free', async () => {
  const menuItems = [buildMenuItem(), buildMenuItem({ name: 'Tea', priceCents: 300 })];
  const offer = buildOffer({
    discountType: 'amount',
    discountValue: 500,
    itemIds: menuItems.map(({ id }) => id),
  });

  await launchAppAsOwner(`/promotions/offer?id=${offer.id}`, { menuItems, offers: [offer] });

  expect(await screen.findByText('This makes Tea free.')).toBeVisible();
});

test('the item picker filters by the search text', async () => {
  await startOffer({ menuItems: [buildMenuItem(), buildMenuItem({ name: 'Tea' })] });
  await pressButton('Selected items');
  await pressButton('Choose items');

  await fillField('Search items', 'tea');

  expect(listTexts(/^(Tea|Lamb Kofta)$/)).toEqual(['Tea']);
});

test('an offer that has already ended cannot be published', async () => {
  await openOffer({ status: 'draft', discountType: 'amount', endsAt: Date.now() - MINUTE_MS });

  await pressButton('Publish');

  expect(await screen.findByText(/already over/)).toBeVisible();
});

test('Publish is disabled with the unmet requirement for a draft restaurant', async () => {
  await startOffer({ restaurant: { status: 'draft', logoUrl: null } });

  expect(await findButton('Publish')).toBeDisabled();
  expect(screen.getByText(/Add a logo or cover photo to publish/)).toBeVisible();
});

test('an offer is archived', async () => {
  const account = await openOffer();

  await pressButton('Archive');

  await expectRecords('offers', account, [{ status: 'archived' }]);
});

test('an offer is deleted after confirmation', async () => {
  const account = await openOffer();

  await pressButton('Delete offer');
  await pressButton('Delete');

  await expectRecords('offers', account, []);
});

test('the duplicate of an expired offer is publishable without edits', async () => {
  await openOffer({
    status: 'expired',
    startsAt: Date.now() - 11 * DAY_MS,
    endsAt: Date.now() - 9 * DAY_MS,
  });

  await pressButton('Duplicate');
  await pressButton('Publish');
  await screen.findByText('Offer published');
  await screen.findByRole('heading', { name: 'Scheduled' });

  expect(listTexts(/^(Scheduled|Expired|Lunch deal)$/)).toEqual([
    'Scheduled',
    'Lunch deal',
    'Expired',
    'Lunch deal',
  ]);
});

test('an ended offer still stored as active is expired and cannot be promoted', async () => {
  await openOffer({ status: 'active', endsAt: Date.now() - MINUTE_MS });
  await findButton('Duplicate');

  expect(screen.getByText('Expired')).toBeVisible();
  expect(screen.queryByText('Promote')).not.toBeOnTheScreen();
});

test('"Try again" restarts a failed listener', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const offer = buildOffer({ status: 'draft' });
  await backend.seedAccount({ offers: [offer] });
  const { account } = await launchAppAsOwner(`/promotions/offer?id=${offer.id}`);
  await screen.findByText('This couldn’t be loaded');
  await backend.updateRecord('offers', offer.id, { restaurantId: account.uid });

  await pressButton('Try again');

  expect(await screen.findByDisplayValue('Lunch deal')).toBeVisible();
});

test('a link to the published offer of another restaurant opens no editor', async () => {
  const offer = buildOffer();
  await backend.seedAccount({ offers: [offer] });

  await launchAppAsOwner(`/promotions/offer?id=${offer.id}`);

  expect(await screen.findByText('This offer no longer exists')).toBeVisible();
});
