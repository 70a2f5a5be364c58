import { uniq } from 'es-toolkit/array';

import { readUnfinishedPromotions } from '@/src/api/promotions';
import type { RecordTransaction } from '@/src/api/transactions/record-transaction';
import { UserError } from '@/src/lib/errors';
import {
  listLinkedItemIds,
  listLinkedPromotions,
  unlinkDeletedItems,
  type ItemsById,
} from '@/src/lib/promotions/item-links';
import { PROMOTION_COLLECTIONS } from '@/src/lib/promotions/kinds';
import { findPriceConflicts } from '@/src/lib/promotions/price-conflicts';
import type { NewMenuItem } from '@/src/types/menu';

import { readMenuItems } from './items';

interface ItemChanges {
  changedItems: NewMenuItem[];
  deletedItemIds: string[];
  storedItems: ItemsById;
}

/** Unlinks deleted items from promotions, and throws if a price cut would invalidate a promotion. */
export async function reconcilePromotions(
  transaction: RecordTransaction,
  { changedItems, deletedItemIds, storedItems }: ItemChanges,
): Promise<void> {
  const reducedItems = changedItems.filter(
    ({ id, priceCents }) => priceCents < (storedItems.get(id)?.priceCents ?? 0),
  );
  const affectedIds = [...reducedItems.map(({ id }) => id), ...deletedItemIds];
  if (affectedIds.length === 0) return;

  const now = new Date();
  const promotions = listLinkedPromotions(
    await readUnfinishedPromotions(transaction, ['offer', 'happyHour']),
    affectedIds,
    now,
  );
  const linkedItems = await readMenuItems(transaction, uniq(promotions.flatMap(listLinkedItemIds)));
  for (const itemId of deletedItemIds) linkedItems.delete(itemId);

  const newPrices = new Map(changedItems.map(({ id, priceCents }) => [id, priceCents]));
  const conflicts = findPriceConflicts(newPrices, {
    items: [...linkedItems.values()],
    promotions,
    now,
  });
  for (const { id, name } of reducedItems) {
    const conflict = conflicts.get(id);
    if (conflict) {
      throw new UserError(
        `That price of ${name} is too low for “${conflict.promotion.title}”, so nothing was saved.`,
      );
    }
  }

  for (const promotion of listLinkedPromotions(promotions, deletedItemIds, now)) {
    transaction.updateChangedFields(
      PROMOTION_COLLECTIONS[promotion.kind],
      promotion,
      unlinkDeletedItems(promotion, linkedItems, now),
    );
  }
}
