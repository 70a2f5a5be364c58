import type { Firestore, Query } from 'firebase-admin/firestore';
import { LRUCache } from 'lru-cache';

import { queryByRestaurant, readRecord, readRecords } from '@/functions/src/admin';
import type { DinerRecords } from '@/src/lib/diner/diner-page';
import type { CollectionName } from '@/src/types/records';

/** The time counts from the start of a load, so that a change shows within 5 seconds. */
const CACHE_TTL_MS = 4000;
const MAX_CACHED_RESTAURANTS = 100;

/** The Admin SDK bypasses the rules, so these are the queries of docs/consumer-contract.md. */
async function loadDinerRecords(
  db: Firestore,
  restaurantId: string,
  now: Date,
): Promise<DinerRecords | undefined> {
  const restaurant = readRecord(
    'restaurants',
    await db.collection('restaurants').doc(restaurantId).get(),
  );
  if (restaurant?.status !== 'published' || !restaurant.isPagePublic) return undefined;

  const queryCollection = (collectionName: CollectionName): Query =>
    queryByRestaurant(db, collectionName, restaurantId);
  const [categories, items, offers, events, happyHours] = await Promise.all([
    queryCollection('menuCategories').get(),
    queryCollection('menuItems').where('available', '==', true).get(),
    queryCollection('offers').where('status', 'in', ['scheduled', 'active']).get(),
    queryCollection('events')
      .where('status', 'in', ['upcoming', 'live', 'cancelled'])
      .where('endsAt', '>', now)
      .orderBy('endsAt', 'desc')
      .get(),
    queryCollection('happyHours').where('status', '==', 'active').get(),
  ]);
  return {
    restaurant,
    menu: {
      categories: readRecords('menuCategories', categories),
      items: readRecords('menuItems', items),
    },
    promotions: [
      ...readRecords('offers', offers),
      ...readRecords('events', events),
      ...readRecords('happyHours', happyHours),
    ],
  };
}

/** The cache holds promises, so that concurrent requests share one load. */
export function createCachedLoader(
  db: Firestore,
): (restaurantId: string) => Promise<DinerRecords | undefined> {
  const cache = new LRUCache({
    max: MAX_CACHED_RESTAURANTS,
    ttl: CACHE_TTL_MS,
    memoMethod: (restaurantId: string) => loadDinerRecords(db, restaurantId, new Date()),
  });
  return (restaurantId) => cache.memo(restaurantId);
}
