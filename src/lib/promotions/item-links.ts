import { intersection } from 'es-toolkit/array';

import type { MenuItem } from '@/src/types/menu';
import type { HappyHour, Offer, Promotion } from '@/src/types/promotion';

import { KIND_NAMES, UNFINISHED_STATUSES } from './kinds';
import { getPromotionStatus, isPublishedAndUnfinished } from './status';

export type ItemsById = Map<string, MenuItem>;

export function indexItemsById(items: MenuItem[]): ItemsById {
  return new Map(items.map((item) => [item.id, item]));
}

export function isItemPromotion(promotion: Promotion): promotion is Offer | HappyHour {
  return (
    promotion.kind === 'happyHour' || (promotion.kind === 'offer' && promotion.scope === 'items')
  );
}

export function listLinkedItemIds(promotion: Promotion): string[] {
  if (promotion.kind === 'event') return [];
  return promotion.kind === 'offer'
    ? promotion.itemIds
    : promotion.items.map(({ itemId }) => itemId);
}

export function listLinkedItems(promotion: Promotion, itemsById: ItemsById): MenuItem[] {
  return listLinkedItemIds(promotion).flatMap((itemId) => itemsById.get(itemId) ?? []);
}

/** Returns false if `promotion` applies to selected items and `itemsById` has none of them. */
export function hasItemsToBuy(promotion: Promotion, itemsById: ItemsById): boolean {
  return !isItemPromotion(promotion) || listLinkedItems(promotion, itemsById).length > 0;
}

/** Lists the promotions that link any of `itemIds`, except those that have finished. */
export function listLinkedPromotions(
  promotions: Promotion[],
  itemIds: string[],
  now: Date,
): (Offer | HappyHour)[] {
  return promotions
    .filter(isItemPromotion)
    .filter((promotion) =>
      UNFINISHED_STATUSES[promotion.kind].includes(getPromotionStatus(promotion, now)),
    )
    .filter((promotion) => intersection(listLinkedItemIds(promotion), itemIds).length > 0);
}

/** Checks the rules of a published promotion that depend on the prices in `itemsById`. */
export function hasValidItems(promotion: Offer | HappyHour, itemsById: ItemsById): boolean {
  const linkedItems = listLinkedItems(promotion, itemsById);
  if (linkedItems.length === 0) return false;
  if (promotion.kind === 'happyHour') {
    return promotion.items.every(
      ({ itemId, specialPriceCents }) =>
        specialPriceCents === null ||
        specialPriceCents < (itemsById.get(itemId)?.priceCents ?? Infinity),
    );
  }
  const { discountType, discountValue } = promotion;
  return (
    discountType !== 'amount' ||
    linkedItems.some(({ priceCents }) => priceCents > (discountValue ?? 0))
  );
}

export function removeMissingItems(
  promotion: Offer | HappyHour,
  itemsById: ItemsById,
): Offer | HappyHour {
  return promotion.kind === 'offer'
    ? { ...promotion, itemIds: promotion.itemIds.filter((itemId) => itemsById.has(itemId)) }
    : { ...promotion, items: promotion.items.filter(({ itemId }) => itemsById.has(itemId)) };
}

/** Keeps only `remainingItems` linked, and withdraws a published promotion that this invalidates. */
export function unlinkDeletedItems(
  promotion: Offer | HappyHour,
  remainingItems: ItemsById,
  now: Date,
): Offer | HappyHour {
  const unlinkedPromotion = removeMissingItems(promotion, remainingItems);
  if (
    !isPublishedAndUnfinished(promotion, now) ||
    hasValidItems(unlinkedPromotion, remainingItems)
  ) {
    return unlinkedPromotion;
  }
  return unlinkedPromotion.kind === 'offer'
    ? { ...unlinkedPromotion, status: 'draft' }
    : { ...unlinkedPromotion, status: 'paused' };
}

/** Returns one sentence for each promotion that deleting `itemIds` from `items` changes. */
export function describeUnlinking(
  promotions: Promotion[],
  items: MenuItem[],
  itemIds: string[],
  now: Date,
): string[] {
  const remainingItems = indexItemsById(items);
  for (const itemId of itemIds) remainingItems.delete(itemId);

  return listLinkedPromotions(promotions, itemIds, now).map((promotion) => {
    const name = `The ${KIND_NAMES[promotion.kind]} “${promotion.title}”`;
    const hasOtherItems = hasItemsToBuy(promotion, remainingItems);
    if (unlinkDeletedItems(promotion, remainingItems, now).status === promotion.status) {
      return hasOtherItems
        ? `${name} will go on with its other items.`
        : `${name} will be left without items.`;
    }
    const reason = hasOtherItems ? 'would make its other items free' : 'has no other items';
    return `${name} ${reason} and will ${promotion.kind === 'offer' ? 'become a draft' : 'be paused'}.`;
  });
}
