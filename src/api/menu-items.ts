import { chunk } from 'es-toolkit/array';
import { getDocsFromServer, where, type Firestore } from 'firebase/firestore';

import type { ImportPlan } from '@/src/lib/menu-csv/import-plan';
import { listLinkedPromotions, unlinkItem } from '@/src/lib/promotions/item-links';
import { getPromotionKind, PROMOTION_COLLECTIONS } from '@/src/lib/promotions/kinds';
import type { ItemSave, MenuItem, MenuItemUpdate } from '@/src/types/menu';

import { fetchHappyHours } from './happy-hours';
import { queryByRestaurant } from './references';
import { LONG_REQUEST_TIMEOUT_MS, REQUEST_TIMEOUT_MS } from './request';
import { commitWrites, type RecordTransaction } from './transaction';

/** Small enough to upload within the request timeout on a slow mobile connection. */
const WRITES_PER_BATCH = 200;

export function stageItemUpdate(
  transaction: RecordTransaction,
  { id, changes }: MenuItemUpdate,
): void {
  // A manual change of availability cancels an automatic restock.
  transaction.update(
    'menuItems',
    id,
    'available' in changes ? { availableAt: null, ...changes } : changes,
  );
}

export function getWriteTimeoutMs(writeCount: number): number {
  return writeCount > WRITES_PER_BATCH ? LONG_REQUEST_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
}

/** Applies all of `updates` or none. */
export function updateMenuItems(firestore: Firestore, updates: MenuItemUpdate[]): Promise<void> {
  return commitWrites(
    firestore,
    (transaction) => updates.forEach((update) => stageItemUpdate(transaction, update)),
    getWriteTimeoutMs(updates.length),
  );
}

export function saveMenuItem(firestore: Firestore, save: ItemSave): Promise<void> {
  return commitWrites(firestore, (transaction) => {
    if (save.newCategory) transaction.set('menuCategories', save.newCategory);
    if ('newItem' in save) transaction.set('menuItems', save.newItem);
    else stageItemUpdate(transaction, save.update);
  });
}

/** Also unlinks the item from every offer and happy hour, in the same transaction. */
export function deleteMenuItem(
  firestore: Firestore,
  { id, restaurantId }: MenuItem,
): Promise<void> {
  return commitWrites(firestore, async (transaction) => {
    const [linkedOffers, happyHours] = await Promise.all([
      getDocsFromServer(
        queryByRestaurant(
          firestore,
          'offers',
          restaurantId,
          where('itemIds', 'array-contains', id),
        ),
      ),
      fetchHappyHours(firestore, restaurantId),
    ]);
    // Read again inside the transaction, so that a concurrent edit makes it retry.
    const linkedPromotions = await Promise.all([
      ...linkedOffers.docs.map((offer) => transaction.get('offers', offer.id)),
      ...listLinkedPromotions(happyHours, id).map((happyHour) =>
        transaction.get('happyHours', happyHour.id),
      ),
    ]);

    for (const promotion of linkedPromotions) {
      if (!promotion) continue;
      const collectionName = PROMOTION_COLLECTIONS[getPromotionKind(promotion)];
      transaction.update(collectionName, promotion.id, unlinkItem(promotion, id, new Date()));
    }
    transaction.delete('menuItems', id);
  });
}

/** Commits in batches. After an interruption, planning again yields what is still missing. */
export async function importMenu(
  firestore: Firestore,
  plan: ImportPlan,
  onProgress: (savedCount: number) => void,
): Promise<void> {
  const batches = chunk([...plan.newItems, ...plan.changedItems], WRITES_PER_BATCH);
  let savedCount = 0;
  for (const batch of batches) {
    const newCategories = savedCount === 0 ? plan.newCategories : [];
    await commitWrites(firestore, (transaction) => {
      for (const category of newCategories) transaction.set('menuCategories', category);
      for (const write of batch) {
        if ('changes' in write) stageItemUpdate(transaction, write);
        else transaction.set('menuItems', write);
      }
    });
    savedCount += batch.length;
    onProgress(savedCount);
  }
}
