import { forEachAsync, groupBy } from 'es-toolkit/array';
import { GrpcStatus, type Firestore, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import {
  indexItemsById,
  isItemPromotion,
  listLinkedItemIds,
  unlinkDeletedItems,
} from '@/src/lib/promotions/item-links';
import { createSuccessor } from '@/src/lib/promotions/recurrence';
import { getPromotionStatus } from '@/src/lib/promotions/status';
import { decodeRecord } from '@/src/lib/records/decoders';
import { encodeRecord } from '@/src/lib/records/encoding';
import type { DatedPromotion, Promotion } from '@/src/types/promotion';

import { readRecord } from './admin';

const MAX_CONCURRENT_RESTAURANTS = 20;
/** A draft, archived or cancelled record does not repeat. */
const REPEATING_STATUSES = {
  offers: ['scheduled', 'active', 'expired'],
  events: ['upcoming', 'live', 'ended'],
};

interface EndedWeek {
  snapshot: QueryDocumentSnapshot;
  promotion: DatedPromotion;
}

async function listEndedWeeks(
  db: Firestore,
  collectionName: 'offers' | 'events',
  now: Date,
): Promise<EndedWeek[]> {
  const { docs } = await db
    .collection(collectionName)
    .where('recurrence.frequency', '==', 'weekly')
    .where('status', 'in', REPEATING_STATUSES[collectionName])
    .where('endsAt', '<=', now)
    .get();
  return docs.map((snapshot) => ({
    snapshot,
    promotion: decodeRecord(collectionName, snapshot.data()),
  }));
}

/** The app does not check a deletion or a price cut against an ended offer, so this checks its successor. */
async function reconcileWithMenu(
  db: Firestore,
  successor: Promotion,
  now: Date,
): Promise<Promotion> {
  if (!isItemPromotion(successor)) return successor;
  const snapshots = await db.getAll(
    ...listLinkedItemIds(successor).map((itemId) => db.collection('menuItems').doc(itemId)),
  );
  // The Admin SDK bypasses the rules, so `itemIds` could otherwise reveal another restaurant's prices.
  const ownItems = snapshots
    .flatMap((snapshot) => readRecord('menuItems', snapshot) ?? [])
    .filter(({ restaurantId }) => restaurantId === successor.restaurantId);
  return unlinkDeletedItems(successor, indexItemsById(ownItems), now);
}

/** The preconditions make this commit fail after a write by the owner or by an overlapping run. */
async function createSuccessors(
  db: Firestore,
  restaurantId: string,
  endedWeeks: EndedWeek[],
  now: Date,
): Promise<void> {
  const restaurantSnapshot = await db.collection('restaurants').doc(restaurantId).get();
  const restaurant = readRecord('restaurants', restaurantSnapshot);
  // `startAccountDeletion` unpublishes the restaurant, and no record may be added after that.
  if (restaurant?.status !== 'published') return;

  const batch = db
    .batch()
    .update(
      restaurantSnapshot.ref,
      { revision: restaurant.revision + 1 },
      { lastUpdateTime: restaurantSnapshot.updateTime },
    );
  for (const { snapshot, promotion } of endedWeeks) {
    const successorReference = snapshot.ref.parent.doc();
    const successor = createSuccessor(promotion, successorReference.id, now, restaurant.timeZone);
    batch.update(
      snapshot.ref,
      { recurrence: null, status: getPromotionStatus(promotion, now) },
      { lastUpdateTime: snapshot.updateTime },
    );
    if (successor) {
      batch.create(successorReference, encodeRecord(await reconcileWithMenu(db, successor, now)));
    }
  }
  await batch.commit();
}

/** Creates the next week of each repeating offer and event that has ended. The next run retries a failure. */
export async function repeatEndedPromotions(db: Firestore, now: Date): Promise<void> {
  const endedWeeks = await Promise.all([
    listEndedWeeks(db, 'offers', now),
    listEndedWeeks(db, 'events', now),
  ]);
  const weeksByRestaurant = groupBy(endedWeeks.flat(), ({ promotion }) => promotion.restaurantId);
  await forEachAsync(
    Object.entries(weeksByRestaurant),
    ([restaurantId, weeks]) =>
      createSuccessors(db, restaurantId, weeks, now).catch((error) => {
        if (error.code !== GrpcStatus.FAILED_PRECONDITION) {
          logger.error(`Repeating the promotions of restaurants/${restaurantId} failed.`, error);
        }
      }),
    { concurrency: MAX_CONCURRENT_RESTAURANTS },
  );
}
