import type { HappyHour, Offer, Promotion } from '@/src/types/promotion';

import { isHappyHour, isOffer } from './kinds';
import { isAdvertised } from './status';

type UnlinkChanges = Pick<Offer, 'itemIds' | 'status'> | Pick<HappyHour, 'items' | 'status'>;

export function listLinkedItemIds(promotion: Promotion): string[] {
  if (isOffer(promotion)) return promotion.itemIds;
  return isHappyHour(promotion) ? promotion.items.map(({ itemId }) => itemId) : [];
}

export function listLinkedPromotions(
  promotions: Promotion[],
  itemId: string,
): (Offer | HappyHour)[] {
  return promotions
    .filter((promotion) => isOffer(promotion) || isHappyHour(promotion))
    .filter((promotion) => listLinkedItemIds(promotion).includes(itemId));
}

/**
 * The changes that remove `itemId` from `promotion`. One that diners can see is withdrawn when it
 * loses its last item, because an offer without items would discount the whole menu.
 */
export function unlinkItem(promotion: Offer | HappyHour, itemId: string, now: Date): UnlinkChanges {
  const itemIds = listLinkedItemIds(promotion).filter((linkedId) => linkedId !== itemId);
  const isWithdrawn = itemIds.length === 0 && isAdvertised(promotion, now);
  if (isOffer(promotion)) return { itemIds, status: isWithdrawn ? 'draft' : promotion.status };
  return {
    items: promotion.items.filter((entry) => entry.itemId !== itemId),
    status: isWithdrawn ? 'paused' : promotion.status,
  };
}

/** One sentence for each promotion that deleting `itemId` changes. */
export function describeUnlinking(promotions: Promotion[], itemId: string, now: Date): string[] {
  return listLinkedPromotions(promotions, itemId).map((promotion) => {
    const name = `${isOffer(promotion) ? 'offer' : 'happy hour'} “${promotion.title}”`;
    if (listLinkedItemIds(promotion).length > 1) return `It will be removed from the ${name}.`;
    if (!isAdvertised(promotion, now)) return `The ${name} will be left without items.`;
    const outcome = isOffer(promotion) ? 'become a draft' : 'be paused';
    return `The ${name} has no other items and will ${outcome}.`;
  });
}
