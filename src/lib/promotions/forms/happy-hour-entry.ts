import { countBy, maxBy } from 'es-toolkit/array';

import { MAX_HAPPY_HOUR_PERCENT } from '@/src/lib/limits';
import { formatPrice, formatPriceInput } from '@/src/lib/money/format-price';
import { findPriceProblem, parseValidPrice } from '@/src/lib/money/price-input';
import { calculateHappyHourItemPrice } from '@/src/lib/promotions/pricing';
import { findWholeNumberProblem, parseWholeNumber } from '@/src/lib/validation';
import type { MoneySettings } from '@/src/types/display';
import type { MenuItem } from '@/src/types/menu';
import type { HappyHourItem } from '@/src/types/promotion';

/** One item of the happy-hour form. In `shared` mode it takes the form's percent, not `value`. */
export interface HappyHourEntry {
  itemId: string;
  mode: 'shared' | 'percent' | 'price';
  value: string;
}

export function findPercentProblem(text: string): string | undefined {
  return findWholeNumberProblem(text, MAX_HAPPY_HOUR_PERCENT);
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
  money: MoneySettings,
): HappyHourEntry {
  if (specialPriceCents !== null) {
    return { itemId, mode: 'price', value: formatPriceInput(specialPriceCents, money) };
  }
  const value = String(discountPercent);
  return value === sharedPercent ? createSharedEntry(itemId) : { itemId, mode: 'percent', value };
}

export function createSharedEntry(itemId: string): HappyHourEntry {
  return { itemId, mode: 'shared', value: '' };
}

export function findEntryProblem(
  { mode, value }: HappyHourEntry,
  item: MenuItem,
  money: MoneySettings,
): string | undefined {
  if (mode === 'shared') return undefined;
  if (mode === 'percent') return findPercentProblem(value);
  return findPriceProblem(value, money, (priceCents) =>
    priceCents > 0 && priceCents < item.priceCents
      ? undefined
      : `Must be above zero and less than ${formatPrice(item.priceCents, money)}`,
  );
}

export function buildHappyHourItem(
  { itemId, mode, value }: HappyHourEntry,
  sharedPercent: string,
  money: MoneySettings,
): HappyHourItem {
  if (mode === 'price') {
    return { itemId, discountPercent: null, specialPriceCents: parseValidPrice(value, money) };
  }
  const discountPercent = parseWholeNumber(mode === 'shared' ? sharedPercent : value);
  return { itemId, discountPercent, specialPriceCents: null };
}

/** The happy price for what is typed so far, or null while that is invalid. */
export function previewHappyPrice(
  entry: HappyHourEntry,
  sharedPercent: string,
  item: MenuItem,
  money: MoneySettings,
): number | null {
  const problem =
    entry.mode === 'shared'
      ? findPercentProblem(sharedPercent)
      : findEntryProblem(entry, item, money);
  if (problem) return null;
  return calculateHappyHourItemPrice(
    item.priceCents,
    buildHappyHourItem(entry, sharedPercent, money),
  );
}
