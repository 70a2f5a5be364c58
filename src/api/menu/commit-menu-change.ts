import { uniq, uniqBy } from 'es-toolkit/array';
import { noop } from 'es-toolkit/function';
import { where } from 'firebase/firestore';

import type { ApiClient } from '@/src/api/client';
import { commitRestaurantWrites } from '@/src/api/transactions/commit-writes';
import type { RecordTransaction } from '@/src/api/transactions/record-transaction';
import { ConflictError } from '@/src/lib/errors';
import {
  applyMenuChange,
  assertUniqueCategoryNames,
  assertUniqueItemNames,
  listChangedItemIds,
  listRenamedItems,
} from '@/src/lib/menu/menu-change';
import { splitMenuChange } from '@/src/lib/menu/split-menu-change';
import type { ItemsById } from '@/src/lib/promotions/item-links';
import { assertSettingsUnchanged } from '@/src/lib/records/conflicts';
import type { ProgressListener } from '@/src/services/media-store';
import type { MenuChange, MenuItem, NewMenuItem } from '@/src/types/menu';
import type { Restaurant } from '@/src/types/restaurant';

import { MAX_DIRECT_READ_COUNT, readMenuItems } from './items';
import { reconcilePromotions } from './reconcile-promotions';

async function assertUniqueNames(
  transaction: RecordTransaction,
  change: MenuChange,
  changedItems: NewMenuItem[],
  storedItems: ItemsById,
): Promise<void> {
  const { newCategories = [], deletedItemIds = [] } = change;
  if (newCategories.length > 0) {
    assertUniqueCategoryNames(newCategories, await transaction.query('menuCategories'));
  }

  const renamedItems = listRenamedItems(changedItems, storedItems);
  if (renamedItems.length === 0) return;
  const hasReadWholeMenu = listChangedItemIds(change).length > MAX_DIRECT_READ_COUNT;
  const categoryIds = uniq(renamedItems.map(({ categoryId }) => categoryId));
  const categoryItems = hasReadWholeMenu
    ? [...storedItems.values()]
    : await transaction.query('menuItems', where('categoryId', 'in', categoryIds));
  const remainingItems = categoryItems.filter(({ id }) => !deletedItemIds.includes(id));
  assertUniqueItemNames(
    renamedItems,
    uniqBy([...changedItems, ...remainingItems], ({ id }) => id),
  );
}

async function assertNoAddedSize(
  transaction: RecordTransaction,
  change: MenuChange,
): Promise<void> {
  if (!change.replacedGroupId) return;
  const storedSizes = await transaction.query(
    'menuItems',
    where('variant.groupId', '==', change.replacedGroupId),
  );
  const itemIds = listChangedItemIds(change);
  if (storedSizes.some(({ id }) => !itemIds.includes(id))) throw new ConflictError();
}

/** Applies all of `change` or none of it, and keeps the rules that span several records. */
export function commitMenuChange(client: ApiClient, change: MenuChange): Promise<void> {
  const {
    newCategories = [],
    deletedCategoryIds = [],
    newItems = [],
    deletedItemIds = [],
  } = change;
  const itemIds = listChangedItemIds(change);
  const { requestMs, longRequestMs } = client.timeouts;

  async function stageWrites(
    transaction: RecordTransaction,
    restaurant: Restaurant,
  ): Promise<void> {
    for (const { currency } of newItems) assertSettingsUnchanged(restaurant, { currency });
    const [storedItems] = await Promise.all([
      readMenuItems(transaction, itemIds),
      assertNoAddedSize(transaction, change),
    ]);
    const changedItems = applyMenuChange(change, storedItems);

    for (const item of changedItems) {
      const storedItem = storedItems.get(item.id);
      if (storedItem) transaction.updateChangedFields('menuItems', storedItem, item);
      else transaction.set('menuItems', item);
    }
    for (const itemId of deletedItemIds) transaction.delete('menuItems', itemId);
    for (const category of newCategories) transaction.set('menuCategories', category);
    for (const categoryId of deletedCategoryIds) transaction.delete('menuCategories', categoryId);

    await Promise.all([
      assertUniqueNames(transaction, change, changedItems, storedItems),
      reconcilePromotions(transaction, { changedItems, deletedItemIds, storedItems }),
    ]);
  }

  return commitRestaurantWrites(
    client,
    stageWrites,
    itemIds.length > MAX_DIRECT_READ_COUNT ? longRequestMs : requestMs,
  );
}

/** Commits a change of any size. If it needs several commits, a failure keeps the earlier ones. */
export async function commitLargeMenuChange(
  client: ApiClient,
  change: MenuChange,
  storedItems: MenuItem[],
  onProgress: ProgressListener = noop,
): Promise<void> {
  const partialChanges = splitMenuChange(change, storedItems);
  for (const [index, partialChange] of partialChanges.entries()) {
    onProgress(index / partialChanges.length);
    await commitMenuChange(client, partialChange);
  }
}
