import { forEachAsync } from 'es-toolkit/array';
import type { Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { appendFollowerCount } from '@/src/lib/restaurant/follower-trend';
import { convertToLocalDateTime } from '@/src/lib/time/zoned-time';
import type { Restaurant, RestaurantStats } from '@/src/types/restaurant';

import { assertActiveOwner } from './accounts/owner-guards';
import { queryByRestaurant, readRecord, readRecords } from './admin';

const MAX_CONCURRENT_RESTAURANTS = 50;

async function recordFollowerCount(
  db: Firestore,
  { id, timeZone }: Restaurant,
  now: Date,
): Promise<void> {
  const { count } = (await queryByRestaurant(db, 'followers', id).count().get()).data();
  const latestCount = { date: convertToLocalDateTime(now, timeZone).date, count };

  await db.runTransaction(async (transaction) => {
    await assertActiveOwner(db, id, transaction);
    const snapshot = await transaction.get(db.collection('restaurantStats').doc(id));
    const storedCounts = readRecord('restaurantStats', snapshot)?.followerCounts ?? [];
    const stats: RestaurantStats = {
      id,
      restaurantId: id,
      followerCounts: appendFollowerCount(storedCounts, latestCount),
    };
    transaction.set(snapshot.ref, stats);
  });
}

/** The `createdAt` of followers cannot give this history, because renewing a token resets it. */
export async function recordFollowerCounts(db: Firestore, now: Date): Promise<void> {
  const snapshot = await db.collection('restaurants').where('status', '==', 'published').get();
  await forEachAsync(
    readRecords('restaurants', snapshot),
    (restaurant) =>
      recordFollowerCount(db, restaurant, now).catch((error) =>
        logger.error(`Writing restaurantStats/${restaurant.id} failed.`, error),
      ),
    { concurrency: MAX_CONCURRENT_RESTAURANTS },
  );
}
