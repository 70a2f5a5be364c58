import { randomUUID } from 'node:crypto';

import { AVAILABLE } from '@/src/lib/menu/availability';
import { createNameFields } from '@/src/lib/menu/dishes';

import {
  buildFollower,
  buildPushLog,
  buildScheduledPush,
  DEFAULT_RESTAURANT_ID,
} from './push-builders';
import { DAY_MS, HOUR_MS } from './time';

export const DEFAULT_CATEGORY_ID = 'category-1';

export function buildOwner({ id = DEFAULT_RESTAURANT_ID, ...overrides } = {}) {
  const email = `${id}@example.com`;
  return { id, authUid: id, email, createdAt: Date.now(), restaurantId: id, ...overrides };
}

export function buildRestaurant({ id = DEFAULT_RESTAURANT_ID, ...overrides } = {}) {
  return {
    id,
    ownerId: id,
    name: 'Cedar Grill',
    description: '',
    websiteUrl: null,
    isPagePublic: false,
    cuisineTags: ['Lebanese'],
    phone: '+44 20 7946 0000',
    address: '12 Market Street, London',
    lat: 51.5136,
    lng: -0.1365,
    placeId: null,
    logoUrl: 'https://images.example.com/logo.png',
    coverUrl: null,
    openingHours: [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({
      weekday,
      open: '11:00',
      close: '23:00',
      closed: false,
    })),
    specialHours: [],
    status: 'published',
    timeZone: 'Europe/London',
    currency: 'USD',
    revision: 0,
    happyHourRevision: 0,
    updatedAt: Date.now(),
    ...overrides,
  };
}

export function buildCategory(overrides = {}) {
  return {
    id: randomUUID(),
    restaurantId: DEFAULT_RESTAURANT_ID,
    name: 'Mains',
    servingHours: null,
    sortOrder: 0,
    ...overrides,
  };
}

export function buildMenuItem(overrides = {}) {
  return {
    id: randomUUID(),
    restaurantId: DEFAULT_RESTAURANT_ID,
    categoryId: DEFAULT_CATEGORY_ID,
    name: 'Lamb Kofta',
    description: '',
    priceCents: 1250,
    currency: 'USD',
    imageUrl: null,
    variant: null,
    dietaryTags: [],
    allergens: null,
    ...AVAILABLE,
    sortOrder: 0,
    updatedAt: Date.now(),
    ...overrides,
  };
}

/** Builds the items of a dish, one for each entry of `pricesByLabel`. */
export function buildSizes(
  name = 'Stout',
  pricesByLabel = { Half: 300, Pint: 580 },
  { sortOrder = 0, ...overrides } = {},
) {
  const dish = { id: randomUUID(), name };
  return Object.entries(pricesByLabel).map(([label, priceCents], index) =>
    buildMenuItem({
      ...createNameFields(dish, label),
      priceCents,
      sortOrder: sortOrder + index,
      ...overrides,
    }),
  );
}

export function buildOffer(overrides = {}) {
  return {
    kind: 'offer',
    id: randomUUID(),
    restaurantId: DEFAULT_RESTAURANT_ID,
    title: 'Lunch deal',
    description: '',
    imageUrl: null,
    discountType: 'percent',
    discountValue: 20,
    discountText: null,
    scope: overrides.itemIds?.length ? 'items' : 'menu',
    itemIds: [],
    startsAt: Date.now() - HOUR_MS,
    endsAt: Date.now() + DAY_MS,
    recurrence: null,
    terms: '',
    status: 'active',
    pushedAt: null,
    ...overrides,
  };
}

export function buildEvent(overrides = {}) {
  return {
    kind: 'event',
    id: randomUUID(),
    restaurantId: DEFAULT_RESTAURANT_ID,
    title: 'Wine tasting',
    category: 'gathering',
    description: '',
    imageUrl: null,
    startsAt: Date.now() + DAY_MS,
    endsAt: Date.now() + DAY_MS + 2 * HOUR_MS,
    recurrence: null,
    venue: '12 Market Street, London',
    capacity: null,
    status: 'upcoming',
    pushedAt: null,
    ...overrides,
  };
}

export function buildHappyHour(overrides = {}) {
  return {
    kind: 'happyHour',
    id: randomUUID(),
    restaurantId: DEFAULT_RESTAURANT_ID,
    title: 'Afternoon mezze',
    weekdays: [1, 2, 3, 4, 5],
    startTime: '15:00',
    endTime: '17:00',
    validFrom: '2020-01-01',
    validUntil: null,
    items: [buildHappyHourItem({ id: 'item-1' })],
    status: 'active',
    endsAt: null,
    pushedAt: null,
    ...overrides,
  };
}

export function buildHappyHourItem({ id }, overrides = {}) {
  return { itemId: id, discountPercent: 20, specialPriceCents: null, ...overrides };
}

export function buildSpecialPriceItem(item, specialPriceCents) {
  return buildHappyHourItem(item, { discountPercent: null, specialPriceCents });
}

export function buildRecordsOfEveryKind() {
  const category = buildCategory();
  return {
    menuCategories: [category],
    menuItems: [buildMenuItem({ categoryId: category.id })],
    offers: [buildOffer()],
    events: [buildEvent()],
    happyHours: [buildHappyHour()],
    followers: [buildFollower()],
    pushLogs: [buildPushLog()],
    scheduledPushes: [buildScheduledPush()],
    restaurantStats: [{ id: randomUUID(), followerCounts: [] }],
  };
}

export function buildPriceContext(items, promotions = []) {
  return {
    items,
    promotions,
    moneySettings: { currency: 'USD', locale: 'en-US' },
    now: new Date(),
  };
}

export function buildRecurrence(overrides = {}) {
  return {
    frequency: 'weekly',
    startTime: '19:00',
    endTime: '22:00',
    untilDate: null,
    ...overrides,
  };
}

/** Each of `periodTexts` has the form "12:00-15:00". Without any, the entry is a closure. */
export function buildSpecialHours(startDate, endDate = startDate, ...periodTexts) {
  const periods = periodTexts.map((text) => ({ open: text.slice(0, 5), close: text.slice(6) }));
  return { startDate, endDate, periods, note: '' };
}

export const DISPLAY_SETTINGS = {
  currency: 'USD',
  locale: 'en-US',
  timeZone: 'Europe/London',
  uses24HourClock: true,
};

export function buildFormContext(items = []) {
  return {
    displaySettings: DISPLAY_SETTINGS,
    itemsById: new Map(items.map((item) => [item.id, item])),
    restaurantAddress: '12 Market Street, London',
  };
}
