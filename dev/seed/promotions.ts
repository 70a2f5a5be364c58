import { subDays } from 'date-fns/subDays';
import { kebabCase } from 'es-toolkit/string';

import { calculateEndsAt } from '@/src/lib/promotions/happy-hour-schedule';
import { addLocalDays } from '@/src/lib/time/calendar';
import { convertToInstant, convertToLocalDateTime } from '@/src/lib/time/zoned-time';
import type { HappyHour, HappyHourItem, Offer, RestaurantEvent } from '@/src/types/promotion';
import type { Restaurant } from '@/src/types/restaurant';
import type { InstantRange, LocalTime } from '@/src/types/time';

// The demo has each kind of promotion in each status. A record's `id` is its title in kebab case.

/** `dayOffset` is the number of days after today. */
type RelativeTime = [dayOffset: number, time: LocalTime];

function createRangeFactory(
  { timeZone }: Restaurant,
  now: Date,
): (start: RelativeTime, end: RelativeTime) => InstantRange {
  const today = convertToLocalDateTime(now, timeZone).date;
  const getInstant = ([dayOffset, time]: RelativeTime): number =>
    convertToInstant({ date: addLocalDays(today, dayOffset), time }, timeZone);
  return (start, end) => ({ startsAt: getInstant(start), endsAt: getInstant(end) });
}

export function buildDemoOffers(restaurant: Restaurant, now: Date): Offer[] {
  const getRange = createRangeFactory(restaurant, now);
  const buildOffer = (
    title: string,
    startDay: number,
    endDay: number,
    fields: Partial<Offer>,
  ): Offer => ({
    kind: 'offer',
    id: kebabCase(title),
    restaurantId: restaurant.id,
    title,
    description: '',
    imageUrl: null,
    discountType: 'percent',
    discountValue: 20,
    discountText: null,
    scope: fields.itemIds ? 'items' : 'menu',
    itemIds: [],
    ...getRange([startDay, '12:00'], [endDay, '22:00']),
    recurrence: null,
    terms: 'Dine-in only.',
    status: 'active',
    pushedAt: null,
    ...fields,
  });
  return [
    buildOffer('Mezze week', -2, 4, {
      itemIds: ['hummus', 'falafel', 'tabbouleh', 'muhammara'],
      pushedAt: subDays(now, 2).getTime(),
    }),
    buildOffer('Grill night', 3, 3, {
      status: 'scheduled',
      discountType: 'amount',
      discountValue: 300,
      recurrence: { frequency: 'weekly', startTime: '12:00', endTime: '22:00', untilDate: null },
      itemIds: ['lamb-kofta', 'shish-taouk'],
    }),
    buildOffer('Birthday baklava', 7, 37, {
      status: 'draft',
      discountType: 'text',
      discountValue: null,
      discountText: 'Free baklava on your birthday',
    }),
    buildOffer('Neighbours’ discount', -20, -13, { status: 'expired', discountValue: 10 }),
    buildOffer('Opening month', -90, -60, { status: 'archived', discountValue: 25 }),
  ];
}

export function buildDemoEvents(restaurant: Restaurant, now: Date): RestaurantEvent[] {
  const getRange = createRangeFactory(restaurant, now);
  const buildEvent = (
    title: string,
    day: number,
    fields: Partial<RestaurantEvent>,
  ): RestaurantEvent => ({
    kind: 'event',
    id: kebabCase(title),
    restaurantId: restaurant.id,
    title,
    category: 'gathering',
    description: '',
    imageUrl: null,
    ...getRange([day, '19:00'], [day, '22:00']),
    recurrence: null,
    venue: restaurant.address,
    capacity: null,
    status: 'upcoming',
    pushedAt: null,
    ...fields,
  });
  return [
    buildEvent('Spice market', 0, {
      status: 'live',
      category: 'sale',
      ...getRange([-1, '12:00'], [1, '18:00']),
    }),
    buildEvent('Flatbread workshop', 5, {
      category: 'workshop',
      capacity: 12,
      imageUrl: restaurant.coverUrl,
      description: 'Knead, bake and eat with our baker.',
    }),
    buildEvent('Live oud night', 6, {
      recurrence: { frequency: 'weekly', startTime: '19:00', endTime: '22:00', untilDate: null },
    }),
    buildEvent('Terrace opening', 40, { status: 'draft', category: 'opening' }),
    buildEvent('Wine tasting', -9, { status: 'ended', capacity: 24 }),
    buildEvent('Backgammon evening', -3, { status: 'cancelled' }),
  ];
}

function buildPercentItem(itemId: string): HappyHourItem {
  return { itemId, discountPercent: 30, specialPriceCents: null };
}

export function buildDemoHappyHours(
  { id: restaurantId, timeZone }: Restaurant,
  now: Date,
): HappyHour[] {
  const today = convertToLocalDateTime(now, timeZone).date;
  function buildHappyHour(title: string, fields: Partial<HappyHour>): HappyHour {
    const happyHour: HappyHour = {
      kind: 'happyHour',
      id: kebabCase(title),
      restaurantId,
      title,
      weekdays: [1, 2, 3, 4, 5],
      startTime: '16:00',
      endTime: '18:00',
      validFrom: addLocalDays(today, -60),
      validUntil: null,
      items: ['house-rose-glass', 'pale-lager-pint', 'mint-lemonade'].map(buildPercentItem),
      status: 'active',
      endsAt: null,
      pushedAt: null,
      ...fields,
    };
    return { ...happyHour, endsAt: calculateEndsAt(happyHour, timeZone) };
  }
  const lateItems = [
    { itemId: 'falafel', discountPercent: null, specialPriceCents: 500 },
    buildPercentItem('hummus'),
  ];
  return [
    buildHappyHour('After-work drinks', {}),
    buildHappyHour('Late bites', {
      weekdays: [5, 6],
      startTime: '23:00',
      endTime: '01:00',
      items: lateItems,
    }),
    buildHappyHour('Sunday sweets', {
      status: 'paused',
      weekdays: [0],
      items: ['baklava', 'knafeh'].map(buildPercentItem),
    }),
    buildHappyHour('Saturday spritz', { status: 'draft', weekdays: [6] }),
    buildHappyHour('Early lunch', {
      status: 'ended',
      startTime: '12:00',
      endTime: '13:00',
      validUntil: addLocalDays(today, -14),
    }),
  ];
}
