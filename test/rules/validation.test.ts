import { omit, pick } from 'es-toolkit/object';

import { MAX_COUNT, MAX_LENGTH, MAX_OFFER_PERCENT, MAX_PRICE_CENTS } from '@/src/lib/limits';
import { ALLERGENS } from '@/src/lib/menu/allergens';
import { HIDDEN } from '@/src/lib/menu/availability';
import { encodeRecord } from '@/src/lib/records/encoding';
import {
  buildCategory,
  buildEvent,
  buildHappyHour,
  buildHappyHourItem,
  buildMenuItem,
  buildOffer,
  buildRecurrence,
  buildRestaurant,
  buildSpecialHours,
} from '@/test/support/builders';
import { buildFormat1Records } from '@/test/support/format-1';
import { isAllowed, OWNER, setRecordAs } from '@/test/support/rules-environment';

const RECORDS = {
  restaurants: buildRestaurant(),
  menuCategories: buildCategory(),
  menuItems: buildMenuItem(),
  offers: buildOffer({ itemIds: ['item-1'] }),
  events: buildEvent(),
  happyHours: buildHappyHour({ status: 'draft' }),
};

function canSave(collectionName, overrides) {
  const record = RECORDS[collectionName];
  return isAllowed(setRecordAs(OWNER, collectionName, { ...record, ...overrides }, record.id));
}

describe.each(Object.entries(RECORDS))('a record in %s', (collectionName, record) => {
  test('is accepted as the app writes it', async () => {
    expect(await canSave(collectionName, {})).toBe(true);
  });

  test.each([{ role: 'admin' }, { plan: 'premium' }, { id: 'another-id' }])(
    'is denied with %j',
    async (overrides) => {
      expect(await canSave(collectionName, overrides)).toBe(false);
    },
  );

  const [format1Record] = buildFormat1Records(OWNER)[collectionName];

  test('is accepted with only the fields of format 1', async () => {
    expect(
      await isAllowed(setRecordAs(OWNER, collectionName, pick(record, Object.keys(format1Record)))),
    ).toBe(true);
  });

  test.each(Object.keys(format1Record))('is denied without %s', async (key) => {
    expect(
      await isAllowed(setRecordAs(OWNER, collectionName, omit(record, [key]), record.id)),
    ).toBe(false);
  });

  test.each(Object.keys(encodeRecord(record)))('is denied with a map as %s', async (key) => {
    expect(await canSave(collectionName, { [key]: { unexpected: true } })).toBe(false);
  });
});

test.each([
  ['restaurants', 'name', MAX_LENGTH.restaurantName],
  ['restaurants', 'description', MAX_LENGTH.restaurantDescription],
  ['restaurants', 'phone', MAX_LENGTH.phone],
  ['restaurants', 'address', MAX_LENGTH.address],
  ['menuCategories', 'name', MAX_LENGTH.categoryName],
  ['menuItems', 'name', MAX_LENGTH.itemName],
  ['menuItems', 'description', MAX_LENGTH.itemDescription],
  ['offers', 'title', MAX_LENGTH.promotionTitle],
  ['offers', 'description', MAX_LENGTH.promotionDescription],
  ['offers', 'terms', MAX_LENGTH.terms],
  ['events', 'title', MAX_LENGTH.promotionTitle],
  ['events', 'venue', MAX_LENGTH.address],
  ['happyHours', 'title', MAX_LENGTH.promotionTitle],
])(
  '%s.%s takes the %d characters that the form does, in any script',
  async (collectionName, key, maxLength) => {
    expect(await canSave(collectionName, { [key]: 'ก'.repeat(maxLength) })).toBe(true);
    expect(await canSave(collectionName, { [key]: '🍕'.repeat(maxLength / 2) })).toBe(true);
    expect(await canSave(collectionName, { [key]: 'a'.repeat(maxLength + 1) })).toBe(false);
  },
);

test.each([
  ['restaurants', 'cuisineTags', MAX_COUNT.tags, 'Thai'],
  [
    'restaurants',
    'openingHours',
    7 * MAX_COUNT.periodsPerWeekday,
    RECORDS.restaurants.openingHours[0],
  ],
  ['restaurants', 'specialHours', MAX_COUNT.specialHours, buildSpecialHours('2027-12-25')],
  ['menuItems', 'dietaryTags', MAX_COUNT.tags, 'vegan'],
  ['offers', 'itemIds', MAX_COUNT.promotionItems, 'item-1'],
  ['happyHours', 'items', MAX_COUNT.promotionItems, buildHappyHourItem({ id: 'item-1' })],
])(
  '%s.%s takes the %d entries that the form does',
  async (collectionName, key, maxCount, entry) => {
    expect(await canSave(collectionName, { [key]: Array(maxCount).fill(entry) })).toBe(true);
    expect(await canSave(collectionName, { [key]: Array(maxCount + 1).fill(entry) })).toBe(false);
  },
);

test.each([
  ['restaurants', 'cuisineTags'],
  ['menuItems', 'dietaryTags'],
])('%s.%s is limited in its total length', async (collectionName, key) => {
  const tags = Array(MAX_COUNT.tags).fill('a'.repeat(MAX_LENGTH.tag));

  expect(await canSave(collectionName, { [key]: tags })).toBe(true);
  expect(await canSave(collectionName, { [key]: [`${tags.join('')}a`] })).toBe(false);
});

const TEXT_DISCOUNT = { discountType: 'text', discountValue: null };
const VARIANT = { groupId: 'stout', groupName: 'Stout', label: 'Pint' };
const SUNDAY_LUNCH = { weekdays: [0], startTime: '12:00', endTime: '16:00' };
const LAST_DAY = { validUntil: '2030-01-01', endsAt: 1000 };

test.each([
  ['restaurants', { name: 'Ab' }, { name: 'A' }],
  ['offers', { scope: 'menu', itemIds: [] }, { scope: 'items', itemIds: [] }],
  ['offers', { scope: null, itemIds: [], status: 'draft' }, { scope: null, itemIds: [] }],
  ['offers', { scope: 'items' }, { scope: 'menu' }],
  [
    'restaurants',
    { websiteUrl: 'http://example.com' },
    { websiteUrl: 'javascript:alert(1)//https://a' },
  ],
  ['restaurants', { isPagePublic: true }, { isPagePublic: 'yes' }],
  ['restaurants', { lat: -90 }, { lat: 90.1 }],
  ['restaurants', { lng: 180 }, { lng: -180.1 }],
  ['restaurants', { currency: 'EUR' }, { currency: 'euro' }],
  ['restaurants', { happyHourRevision: 1 }, { happyHourRevision: 2 }],
  ['menuCategories', { sortOrder: 0 }, { sortOrder: -1 }],
  [
    'menuCategories',
    { servingHours: SUNDAY_LUNCH },
    { servingHours: { ...SUNDAY_LUNCH, weekdays: [] } },
  ],
  [
    'menuCategories',
    { servingHours: SUNDAY_LUNCH },
    { servingHours: { ...SUNDAY_LUNCH, endTime: '12:00' } },
  ],
  ['menuItems', { variant: VARIANT }, { variant: { ...VARIANT, label: '' } }],
  ['menuItems', { variant: VARIANT }, { variant: { ...VARIANT, plan: 'premium' } }],
  ['menuItems', { allergens: ALLERGENS }, { allergens: ['kiwi'] }],
  ['menuItems', { allergens: ['gluten', 'wheat'] }, { allergens: ['wheat'] }],
  ['menuItems', HIDDEN, { ...HIDDEN, available: true }],
  ['menuItems', HIDDEN, { ...HIDDEN, availableAt: 1000 }],
  ['menuItems', { priceCents: 0 }, { priceCents: -1 }],
  ['menuItems', { priceCents: MAX_PRICE_CENTS }, { priceCents: MAX_PRICE_CENTS + 1 }],
  ['menuItems', { priceCents: 12 }, { priceCents: 12.5 }],
  ['menuItems', { currency: 'USD' }, { currency: 'EUR' }],
  ['menuItems', { available: false, availableAt: 1000 }, { available: true, availableAt: 1000 }],
  [
    'menuItems',
    { available: false, availableAt: null },
    { available: false, availableAt: 'tomorrow' },
  ],
  ['offers', { discountValue: MAX_OFFER_PERCENT }, { discountValue: MAX_OFFER_PERCENT + 1 }],
  [
    'offers',
    { discountType: 'amount', discountValue: 1 },
    { discountType: 'amount', discountValue: 0 },
  ],
  ['offers', { ...TEXT_DISCOUNT, discountText: 'Two for one' }, TEXT_DISCOUNT],
  ['offers', { startsAt: 1, endsAt: 2 }, { startsAt: 2, endsAt: 2 }],
  ['offers', { status: 'archived' }, { status: 'featured' }],
  ['events', { capacity: MAX_COUNT.eventCapacity }, { capacity: 0 }],
  ['offers', { discountValue: null, status: 'draft' }, { discountValue: null }],
  [
    'offers',
    { recurrence: buildRecurrence() },
    { recurrence: buildRecurrence({ frequency: 'daily' }) },
  ],
  [
    'events',
    { recurrence: buildRecurrence({ untilDate: '2030-01-01' }) },
    { recurrence: buildRecurrence({ startTime: '7pm' }) },
  ],
  ['events', { category: 'sale' }, { category: 'party' }],
  ['happyHours', { weekdays: [0, 6] }, { weekdays: [7] }],
  ['happyHours', { endTime: '00:00' }, { endTime: '24:00' }],
  ['happyHours', { endTime: '14:59' }, { endTime: '15:00' }],
  ['happyHours', LAST_DAY, { ...LAST_DAY, validUntil: '2019-12-31' }],
  ['happyHours', LAST_DAY, { ...LAST_DAY, endsAt: null }],
])('%s accepts %j and denies %j', async (collectionName, validFields, invalidFields) => {
  expect(await canSave(collectionName, invalidFields)).toBe(false);
  expect(await canSave(collectionName, validFields)).toBe(true);
});
