import { formatPrice } from '@/src/lib/money/format-price';
import type { MoneySettings } from '@/src/types/display';
import type { MenuItem } from '@/src/types/menu';
import type { Promotion } from '@/src/types/promotion';

import { isHappyHour, isOffer } from './kinds';
import { isAdvertised } from './status';

export interface PriceContext {
  items: MenuItem[];
  promotions: Promotion[];
  money: MoneySettings;
  now: Date;
}

/**
 * Finds the entries of `newPrices` (by item id) that would invalidate a special price or an amount
 * discount of a promotion that diners can see. Returns a message for each, by item id.
 */
export function findPriceConflicts(
  newPrices: Map<string, number>,
  { items, promotions, money, now }: PriceContext,
): Map<string, string> {
  const conflicts = new Map<string, string>();
  const currentPrices = new Map(items.map((item) => [item.id, item.priceCents]));
  const getPrice = (itemId: string): number =>
    newPrices.get(itemId) ?? currentPrices.get(itemId) ?? 0;
  // Only a reduction can invalidate a promotion.
  const isReduced = (itemId: string): boolean =>
    getPrice(itemId) < (currentPrices.get(itemId) ?? 0);
  const advertised = promotions.filter((promotion) => isAdvertised(promotion, now));

  for (const { title, items: entries } of advertised.filter(isHappyHour)) {
    for (const { itemId, specialPriceCents } of entries) {
      if (specialPriceCents === null || specialPriceCents < getPrice(itemId)) continue;
      const limit = formatPrice(specialPriceCents, money);
      const message = `Must stay above ${limit}, its price in the happy hour “${title}”`;
      if (isReduced(itemId)) conflicts.set(itemId, message);
    }
  }

  for (const { title, itemIds, discountType, discountValue } of advertised.filter(isOffer)) {
    if (discountType !== 'amount' || discountValue === null) continue;
    if (itemIds.some((itemId) => discountValue < getPrice(itemId))) continue;
    const limit = formatPrice(discountValue, money);
    for (const itemId of itemIds.filter(isReduced)) {
      conflicts.set(itemId, `Must stay above ${limit}, the discount in the offer “${title}”`);
    }
  }
  return conflicts;
}
