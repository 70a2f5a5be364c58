import { screen } from '@testing-library/react-native';

import { launchApp, launchAppAsOwner } from '@/test/support/app';
import { expectRecord, expectRecords } from '@/test/support/assertions';
import {
  buildHappyHour,
  buildMenuItem,
  buildOffer,
  buildSpecialPriceItem,
} from '@/test/support/builders';
import { fillField, pressButton } from '@/test/support/interactions';
import { backend } from '@/test/support/shared-backend';

async function openLinkedItem() {
  const [item, otherItem] = [buildMenuItem(), buildMenuItem({ name: 'Hummus' })];
  const happyHour = buildHappyHour({
    title: 'Early bird',
    items: [buildSpecialPriceItem(item, 900)],
  });
  const soleItemOffer = buildOffer({ title: 'Half price', discountValue: 50, itemIds: [item.id] });
  const twoItemOffer = buildOffer({ title: 'Duo', itemIds: [item.id, otherItem.id] });
  const { account } = await launchAppAsOwner(`/menu/item?id=${item.id}`, {
    menuItems: [item, otherItem],
    happyHours: [happyHour],
    offers: [soleItemOffer, twoItemOffer],
  });
  return { account, otherItem, happyHour, soleItemOffer, twoItemOffer };
}

async function deleteLinkedItem() {
  const records = await openLinkedItem();
  await pressButton('Delete item');
  await pressButton('Delete');
  await screen.findByText('Lamb Kofta deleted');
  return records;
}

test('the delete dialog names the promotions affected', async () => {
  await openLinkedItem();

  await pressButton('Delete item');

  const message = await screen.findByText(/can’t be undone/);
  expect(message).toHaveTextContent(/“Early bird” has no other items and will be paused/);
  expect(message).toHaveTextContent(/“Half price” has no other items and will become a draft/);
  expect(message).toHaveTextContent(/“Duo” will go on with its other items/);
});

test('an offer with other items stays active without the deleted item', async () => {
  const { account, otherItem, twoItemOffer } = await deleteLinkedItem();

  await expectRecords('menuItems', account, [{ id: otherItem.id }]);
  await expectRecord('offers', twoItemOffer.id, { status: 'active', itemIds: [otherItem.id] });
});

test('an offer that loses its only item becomes a draft', async () => {
  const { soleItemOffer } = await deleteLinkedItem();

  await expectRecord('offers', soleItemOffer.id, { status: 'draft', itemIds: [] });
});

test('an emptied offer cannot be published', async () => {
  const { soleItemOffer } = await deleteLinkedItem();
  await launchApp({ route: `/promotions/offer?id=${soleItemOffer.id}` });

  await pressButton('Publish');

  expect(await screen.findByText('Choose at least one item')).toBeVisible();
});

test('a happy hour that loses its only item is paused', async () => {
  const { happyHour } = await deleteLinkedItem();

  await expectRecord('happyHours', happyHour.id, { status: 'paused', items: [] });
});

test('an emptied happy hour opens, and does not link a new item of the same name', async () => {
  const { account, happyHour } = await deleteLinkedItem();
  await backend.addRecords(account, { menuItems: [buildMenuItem()] });

  await launchApp({ route: `/promotions/happy-hour?id=${happyHour.id}` });
  await pressButton('Resume');

  expect(await screen.findByText('Choose at least one item')).toBeVisible();
});

test('a price at or below a special price is blocked, and the error names the promotion', async () => {
  await openLinkedItem();

  await fillField('Price', '9');
  await pressButton('Save');

  expect(
    await screen.findByText('Must stay above $9.00, its price in the happy hour “Early bird”'),
  ).toBeVisible();
});
