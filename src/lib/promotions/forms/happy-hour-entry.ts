import { countBy, maxBy, partition } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';

import { MAX_HAPPY_HOUR_PERCENT } from '@/src/lib/limits';
import { formatPrice, formatPriceInput } from '@/src/lib/money/format-price';
import { parseValidPrice, validatePrice } from '@/src/lib/money/price-input';
import { calculateHappyHourItemPrice } from '@/src/lib/promotions/pricing';
import { parseInteger, validateInteger } from '@/src/lib/validation';
import type { MoneySettings } from '@/src/types/display';
import type { MenuItem } from '@/src/types/menu';
import type { HappyHourItem } from '@/src/types/promotion';

/** An entry whose `mode` is `shared` uses the form's `SharedDiscount` instead of `value`. */
export interface HappyHourEntry {
  itemId: string;
  mode: 'shared' | 'percent' | 'price';
  value: string;
}

export interface SharedDiscount {
  sharedMode: 'percent' | 'price';
  sharedPercent: string;
  sharedPrice: string;
}

export const DEFAULT_SHARED_DISCOUNT: SharedDiscount = {
  sharedMode: 'percent',
  sharedPercent: '20',
  sharedPrice: '',
};

export function createSharedEntry(itemId: string): HappyHourEntry {
  return { itemId, mode: 'shared', value: '' };
}

/** Replaces the mode `shared` with the mode and the value of `sharedDiscount`. */
export function resolveEntry(
  entry: HappyHourEntry,
  { sharedMode, sharedPercent, sharedPrice }: SharedDiscount,
): HappyHourEntry {
  if (entry.mode !== 'shared') return entry;
  return {
    ...entry,
    mode: sharedMode,
    value: sharedMode === 'percent' ? sharedPercent : sharedPrice,
  };
}

/** Returns the first of the entries whose discount is the most frequent. */
function findMostFrequentEntry(entries: HappyHourEntry[]): HappyHourEntry | undefined {
  const counts = countBy(entries, ({ mode, value }) => mode + value);
  return maxBy(entries, ({ mode, value }) => counts[mode + value] ?? 0);
}

/** Converts stored items to form values, in which their most frequent discount is the shared one. */
export function createEntryValues(
  items: HappyHourItem[],
  moneySettings: MoneySettings,
): SharedDiscount & { entries: HappyHourEntry[] } {
  const ownEntries = items.map(({ itemId, discountPercent, specialPriceCents }): HappyHourEntry =>
    specialPriceCents === null
      ? { itemId, mode: 'percent', value: String(discountPercent) }
      : { itemId, mode: 'price', value: formatPriceInput(specialPriceCents, moneySettings) },
  );
  const [percentEntries, priceEntries] = partition(ownEntries, ({ mode }) => mode === 'percent');
  const sharedDiscount: SharedDiscount = {
    sharedMode: findMostFrequentEntry(ownEntries)?.mode === 'price' ? 'price' : 'percent',
    sharedPercent:
      findMostFrequentEntry(percentEntries)?.value ?? DEFAULT_SHARED_DISCOUNT.sharedPercent,
    sharedPrice: findMostFrequentEntry(priceEntries)?.value ?? '',
  };
  const entries = ownEntries.map((entry) => {
    const sharedEntry = createSharedEntry(entry.itemId);
    return isEqual(entry, resolveEntry(sharedEntry, sharedDiscount)) ? sharedEntry : entry;
  });
  return { ...sharedDiscount, entries };
}

/** A `shared` entry is valid here, because the form reports its error at the shared field. */
export function validateEntry(
  { mode, value }: HappyHourEntry,
  item: MenuItem,
  moneySettings: MoneySettings,
): string | undefined {
  if (mode === 'shared') return undefined;
  if (mode === 'percent') return validateInteger(value, MAX_HAPPY_HOUR_PERCENT);
  return validatePrice(value, moneySettings, (priceCents) =>
    priceCents > 0 && priceCents < item.priceCents
      ? undefined
      : `Must be above zero and less than ${formatPrice(item.priceCents, moneySettings)}, the price of ${item.name}`,
  );
}

/** `entry` must be a result of `resolveEntry`. */
export function buildHappyHourItem(
  { itemId, mode, value }: HappyHourEntry,
  moneySettings: MoneySettings,
): HappyHourItem {
  return mode === 'price'
    ? { itemId, discountPercent: null, specialPriceCents: parseValidPrice(value, moneySettings) }
    : { itemId, discountPercent: parseInteger(value), specialPriceCents: null };
}

/** Returns the happy price of a result of `resolveEntry`, or null while its input is invalid. */
export function previewHappyPrice(
  entry: HappyHourEntry,
  item: MenuItem,
  moneySettings: MoneySettings,
): number | null {
  if (validateEntry(entry, item, moneySettings)) return null;
  return calculateHappyHourItemPrice(item.priceCents, buildHappyHourItem(entry, moneySettings));
}
