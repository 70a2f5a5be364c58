import { compact } from 'es-toolkit/array';
import type { Unsubscribe } from 'firebase/firestore';

import type { ApiClient } from '@/src/api/client';
import { subscribeToRecords, type Observer } from '@/src/api/listeners';
import { commitWrites } from '@/src/api/transactions/commit-writes';
import type { RecordTransaction } from '@/src/api/transactions/record-transaction';
import { RecordDeletedError } from '@/src/lib/errors';
import { indexItemsById, type ItemsById } from '@/src/lib/promotions/item-links';
import type { MenuItem, MenuItemUpdate } from '@/src/types/menu';

/** Each `get` is a request of its own, so more items than this are read with one query. */
export const MAX_DIRECT_READ_COUNT = 25;

export function subscribeToMenuItems(
  client: ApiClient,
  observer: Observer<MenuItem[]>,
): Unsubscribe {
  return subscribeToRecords(client, 'menuItems', [], observer);
}

/** Returns those of `itemIds` that exist or, above `MAX_DIRECT_READ_COUNT` ids, the whole menu. */
export async function readMenuItems(
  transaction: RecordTransaction,
  itemIds: string[],
): Promise<ItemsById> {
  if (itemIds.length > MAX_DIRECT_READ_COUNT) {
    return indexItemsById(await transaction.query('menuItems'));
  }
  const items = await Promise.all(itemIds.map((itemId) => transaction.get('menuItems', itemId)));
  return indexItemsById(compact(items));
}

/** No rule depends on availability, so this skips `revision` and switches do not contend for it. */
export function updateAvailability(client: ApiClient, updates: MenuItemUpdate[]): Promise<void> {
  return commitWrites(client, async (transaction) => {
    const storedItems = await readMenuItems(
      transaction,
      updates.map(({ id }) => id),
    );
    for (const { id, changes } of updates) {
      const storedItem = storedItems.get(id);
      if (!storedItem) throw new RecordDeletedError();
      transaction.updateChangedFields('menuItems', storedItem, changes);
    }
  });
}
