import { screen } from '@testing-library/react-native';

import { launchAppAsOwner } from '@/test/support/app';
import {
  buildEvent,
  buildHappyHour,
  buildMenuItem,
  buildOffer,
  buildSpecialHours,
  buildSpecialPriceItem,
} from '@/test/support/builders';
import { listTexts, pickDateOrTime } from '@/test/support/interactions';
import { DAY_MS } from '@/test/support/time';

beforeEach(async () => {
  const stew = buildMenuItem({ name: 'Stew', available: false });
  const kofta = buildMenuItem({ name: 'Kofta', priceCents: 1000 });
  await launchAppAsOwner('/preview', {
    restaurant: { specialHours: [buildSpecialHours('2040-01-03')] },
    menuItems: [
      kofta,
      stew,
      buildMenuItem({
        name: 'Pie',
        sortOrder: 1,
        available: false,
        availableAt: Date.now() + DAY_MS,
      }),
    ],
    offers: [
      buildOffer({ discountValue: 10, terms: 'Dine-in only' }),
      buildOffer({ title: 'Stew deal', itemIds: [stew.id] }),
      buildOffer({ title: 'Duo', discountValue: 5, itemIds: [stew.id, kofta.id] }),
      buildOffer({ title: 'Secret deal', status: 'draft', discountValue: 90 }),
    ],
    events: [
      buildEvent({ description: 'Six wines' }),
      buildEvent({ title: 'Quiz', status: 'cancelled' }),
    ],
    happyHours: [
      buildHappyHour({ validFrom: '2040-01-01', items: [buildSpecialPriceItem(kofta, 600)] }),
    ],
  });
  await screen.findByText('Kofta');
});

async function previewMondayAfternoon() {
  await pickDateOrTime('Preview date', '2040-01-02');
  await pickDateOrTime('Preview time', '16:00');
}

test('drafts and sold-out items are hidden', () => {
  expect(listTexts(/^(Secret deal|Wine tasting|Kofta|Stew|Pie)$/)).toEqual([
    'Wine tasting',
    'Kofta',
  ]);
});

test('a promotion whose items are all sold out is hidden', () => {
  expect(screen.queryByText('Stew deal')).not.toBeOnTheScreen();
});

test('a promotion names only its available items', () => {
  expect(screen.getByText(/^5% off Kofta(?! and)/)).toBeVisible();
});

test.each(['Dine-in only', 'Six wines', 'Cancelled'])(
  'the promotions show %p',
  async (expected) => {
    expect(await screen.findByText(expected)).toBeVisible();
  },
);

test('the prices of running offers apply', () => {
  expect(screen.getByLabelText('$9.00 instead of $10.00')).toBeVisible();
});

test('a chosen time shows the prices that apply then', async () => {
  await previewMondayAfternoon();

  expect(screen.getByLabelText('$6.00 instead of $10.00')).toBeVisible();
});

test('a chosen time shows whether the restaurant is open then', async () => {
  await previewMondayAfternoon();

  expect(screen.getByText('Open until 23:00')).toBeVisible();
});

test('a closure suspends the happy hour of its date', async () => {
  await pickDateOrTime('Preview date', '2040-01-03');
  await pickDateOrTime('Preview time', '16:00');

  expect(screen.getByLabelText('$10.00')).toBeVisible();
});

test('a past date is not previewed', async () => {
  await pickDateOrTime('Preview date', '2020-01-01');

  expect(screen.getByText('What diners see now')).toBeVisible();
});

test('a chosen time includes items restocked by then', async () => {
  await previewMondayAfternoon();

  expect(listTexts(/^(Kofta|Stew|Pie)$/)).toEqual(['Kofta', 'Pie']);
});
