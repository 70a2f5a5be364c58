import type { MenuItem } from '@/src/types/menu';
import type { HappyHourItem, Offer, Promotion } from '@/src/types/promotion';

import { isHappyHour, isOffer } from './kinds';

export interface EffectivePrice {
  priceCents: number;
  /** This is null if the normal price applies. */
  promotion: Promotion | null;
}

/** Rounds half up to the minor unit. */
export function calculateHappyPrice(priceCents: number, discountPercent: number): number {
  return Math.round((priceCents * (100 - discountPercent)) / 100);
}

export function calculateHappyHourItemPrice(priceCents: number, entry: HappyHourItem): number {
  return entry.specialPriceCents ?? calculateHappyPrice(priceCents, entry.discountPercent ?? 0);
}

function calculateOfferPrice({ id, priceCents }: MenuItem, offer: Offer): number {
  const isLinked = offer.itemIds.includes(id);
  const discountValue = offer.discountValue ?? 0;
  if (offer.discountType === 'percent' && (isLinked || offer.scope === 'menu')) {
    return calculateHappyPrice(priceCents, discountValue);
  }
  // An amount with the scope `menu` comes off the bill, and changes no item's price.
  if (offer.discountType === 'amount' && isLinked) return Math.max(0, priceCents - discountValue);
  return priceCents;
}

function calculatePromotionPrice(item: MenuItem, promotion: Promotion): number {
  if (isOffer(promotion)) return calculateOfferPrice(item, promotion);
  const entry = isHappyHour(promotion) && promotion.items.find(({ itemId }) => itemId === item.id);
  return entry ? calculateHappyHourItemPrice(item.priceCents, entry) : item.priceCents;
}

/**
 * Returns the lowest price under any one of `runningPromotions`, because promotions do not stack.
 */
export function calculateEffectivePrice(
  item: MenuItem,
  runningPromotions: Promotion[],
): EffectivePrice {
  let lowest: EffectivePrice = { priceCents: item.priceCents, promotion: null };
  for (const promotion of runningPromotions) {
    const priceCents = calculatePromotionPrice(item, promotion);
    if (priceCents < lowest.priceCents) lowest = { priceCents, promotion };
  }
  return lowest;
}
