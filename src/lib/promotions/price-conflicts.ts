import { formatPrice } from '@/src/lib/money/format-price';
import type { MoneySettings } from '@/src/types/display';
import type { MenuItem } from '@/src/types/menu';
import type { HappyHour, Offer, Promotion } from '@/src/types/promotion';

import { isHappyHour, isOffer } from './kinds';
import { isPublishedAndUnfinished } from './status';

export interface PriceContext {
  items: MenuItem[];
  promotions: Promotion[];
  moneySettings: MoneySettings;
  now: Date;
}

interface PriceConflict {
  promotion: Offer | HappyHour;
  /** The item's price must be above this. */
  limitCents: number;
}

/**
 * Finds the entries of `newPrices` that would invalidate a special price or an amount discount of
 * a published promotion. Both `newPrices` and the result are keyed by item id.
 */
export function findPriceConflicts(
  newPrices: Map<string, number>,
  { items, promotions, now }: Omit<PriceContext, 'moneySettings'>,
): Map<string, PriceConflict> {
  const conflicts = new Map<string, PriceConflict>();
  const currentPrices = new Map(items.map((item) => [item.id, item.priceCents]));
  const getPrice = (itemId: string): number =>
    newPrices.get(itemId) ?? currentPrices.get(itemId) ?? 0;
  const isReduced = (itemId: string): boolean =>
    getPrice(itemId) < (currentPrices.get(itemId) ?? 0);
  const publishedPromotions = promotions.filter((promotion) =>
    isPublishedAndUnfinished(promotion, now),
  );

  for (const promotion of publishedPromotions.filter(isHappyHour)) {
    for (const { itemId, specialPriceCents: limitCents } of promotion.items) {
      if (limitCents !== null && limitCents >= getPrice(itemId) && isReduced(itemId)) {
        conflicts.set(itemId, { promotion, limitCents });
      }
    }
  }

  for (const promotion of publishedPromotions.filter(isOffer)) {
    const { itemIds, discountType, discountValue: limitCents } = promotion;
    if (discountType !== 'amount' || limitCents === null) continue;
    if (itemIds.some((itemId) => limitCents < getPrice(itemId))) continue;
    for (const itemId of itemIds.filter(isReduced)) {
      conflicts.set(itemId, { promotion, limitCents });
    }
  }
  return conflicts;
}

/** Returns an error message for each result of `findPriceConflicts`, by item id. */
export function validateNewPrices(
  newPrices: Map<string, number>,
  priceContext: PriceContext,
): Map<string, string> {
  const messages = new Map<string, string>();
  for (const [itemId, { promotion, limitCents }] of findPriceConflicts(newPrices, priceContext)) {
    const limitName =
      promotion.kind === 'offer' ? 'the discount in the offer' : 'its price in the happy hour';
    messages.set(
      itemId,
      `Must stay above ${formatPrice(limitCents, priceContext.moneySettings)}, ${limitName} “${promotion.title}”`,
    );
  }
  return messages;
}
