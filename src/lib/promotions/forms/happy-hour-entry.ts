import { countBy, maxBy } from 'es-toolkit/array';

import { MAX_HAPPY_HOUR_PERCENT } from '@/src/lib/limits';
import { formatPrice, formatPriceInput } from '@/src/lib/money/format-price';
import { validatePrice, parseValidPrice } from '@/src/lib/money/price-input';
import { calculateHappyHourItemPrice } from '@/src/lib/promotions/pricing';
import { validateInteger, parseInteger } from '@/src/lib/validation';
import type { MoneySettings } from '@/src/types/display';
import type { MenuItem } from '@/src/types/menu';
import type { HappyHourItem } from '@/src/types/promotion';

/** An entry whose `mode` is `shared` uses the form's `sharedPercent` instead of `value`. */
export interface HappyHourEntry {
  itemId: string;
  mode: 'shared' | 'percent' | 'price';
  value: string;
}

export function validatePercent(text: string): string | undefined {
  return validateInteger(text, MAX_HAPPY_HOUR_PERCENT);
}

/** Returns the most frequent percent, or the first of several, or '' if no item has a percent. */
export function findSharedPercent(items: HappyHourItem[]): string {
  const percents = items.flatMap(({ discountPercent }) => discountPercent ?? []);
  const counts = countBy(percents, String);
  return maxBy(percents, (percent) => counts[percent] ?? 0)?.toString() ?? '';
}

export function createEntry(
  { itemId, discountPercent, specialPriceCents }: HappyHourItem,
  sharedPercent: string,
  moneySettings: MoneySettings,
): HappyHourEntry {
  if (specialPriceCents !== null) {
    return { itemId, mode: 'price', value: formatPriceInput(specialPriceCents, moneySettings) };
  }
  const value = String(discountPercent);
  return value === sharedPercent ? createSharedEntry(itemId) : { itemId, mode: 'percent', value };
}

export function createSharedEntry(itemId: string): HappyHourEntry {
  return { itemId, mode: 'shared', value: '' };
}

export function validateEntry(
  { mode, value }: HappyHourEntry,
  item: MenuItem,
  moneySettings: MoneySettings,
): string | undefined {
  if (mode === 'shared') return undefined;
  if (mode === 'percent') return validatePercent(value);
  return validatePrice(value, moneySettings, (priceCents) =>
    priceCents > 0 && priceCents < item.priceCents
      ? undefined
      : `Must be above zero and less than ${formatPrice(item.priceCents, moneySettings)}`,
  );
}

export function buildHappyHourItem(
  { itemId, mode, value }: HappyHourEntry,
  sharedPercent: string,
  moneySettings: MoneySettings,
): HappyHourItem {
  if (mode === 'price') {
    return {
      itemId,
      discountPercent: null,
      specialPriceCents: parseValidPrice(value, moneySettings),
    };
  }
  const discountPercent = parseInteger(mode === 'shared' ? sharedPercent : value);
  return { itemId, discountPercent, specialPriceCents: null };
}

/** Returns the happy price of `entry`, or null while its input is invalid. */
export function previewHappyPrice(
  entry: HappyHourEntry,
  sharedPercent: string,
  item: MenuItem,
  moneySettings: MoneySettings,
): number | null {
  const errorMessage =
    entry.mode === 'shared'
      ? validatePercent(sharedPercent)
      : validateEntry(entry, item, moneySettings);
  if (errorMessage) return null;
  return calculateHappyHourItemPrice(
    item.priceCents,
    buildHappyHourItem(entry, sharedPercent, moneySettings),
  );
}
