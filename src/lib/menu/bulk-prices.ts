import { MAX_PRICE_CENTS } from '@/src/lib/limits';
import { getCurrencyExponent } from '@/src/lib/money/currency';
import { formatPrice } from '@/src/lib/money/format-price';
import { validatePrice, parseValidPrice } from '@/src/lib/money/price-input';
import { validateNewPrices, type PriceContext } from '@/src/lib/promotions/price-conflicts';
import { normalizeDigits } from '@/src/lib/text';
import type { MoneySettings, Option } from '@/src/types/display';
import type { Menu, MenuChange, MenuItem } from '@/src/types/menu';

import { buildMenuSections, filterMenuSections } from './sections';

export interface PriceAdjustment {
  /** This is '' for the whole menu. */
  categoryId: string;
  direction: 'raise' | 'lower';
  unit: 'percent' | 'amount';
  value: string;
  /** New prices are rounded to a multiple of this many minor units. */
  roundingStep: string;
}

export interface PriceChange {
  item: MenuItem;
  newPriceCents: number;
  /** If this is set, `newPriceCents` is invalid and is not written. */
  errorMessage?: string;
}

const MAX_PERCENT = 100;
const BASIS_POINTS_PER_UNIT = 10_000;

export function listRoundingOptions(moneySettings: MoneySettings): Option[] {
  const steps =
    getCurrencyExponent(moneySettings.currency) === 2 ? [5, 10, 50, 100] : [10, 50, 100, 1000];
  return [
    { value: '1', label: 'No rounding' },
    ...steps.map((step) => ({
      value: String(step),
      label: `Nearest ${formatPrice(step, moneySettings)}`,
    })),
  ];
}

function parsePercent(text: string): number {
  const match = /^(\d+(?:[.,]\d{1,2})?) ?%?$/.exec(normalizeDigits(text));
  return Number(match?.[1]?.replace(',', '.'));
}

export function validateAdjustment(
  { unit, value }: PriceAdjustment,
  moneySettings: MoneySettings,
): string | undefined {
  if (unit === 'amount') return validatePrice(value, moneySettings);
  return parsePercent(value) <= MAX_PERCENT ? undefined : `Enter a percent up to ${MAX_PERCENT}`;
}

function createPriceAdjuster(
  adjustment: PriceAdjustment,
  moneySettings: MoneySettings,
): (priceCents: number) => number {
  const { direction, unit, value } = adjustment;
  const sign = direction === 'raise' ? 1 : -1;
  const step = Number(adjustment.roundingStep);
  const amountCents = unit === 'amount' ? parseValidPrice(value, moneySettings) : 0;
  // Integer basis points avoid a floating-point error at .5, so that `Math.round` rounds half up.
  const basisPoints = unit === 'percent' ? Math.round(parsePercent(value) * 100) : 0;

  return (priceCents) => {
    const differenceCents = amountCents + (priceCents * basisPoints) / BASIS_POINTS_PER_UNIT;
    return Math.round((priceCents + sign * differenceCents) / step) * step;
  };
}

function validateRange(
  oldPriceCents: number,
  newPriceCents: number,
  { direction }: PriceAdjustment,
): string | undefined {
  if (newPriceCents === oldPriceCents) return 'It rounds to the same price';
  if (newPriceCents <= 0) return 'The price would drop to zero or below';
  if (newPriceCents > MAX_PRICE_CENTS) return 'The price would be too high';
  const actualDirection = newPriceCents > oldPriceCents ? 'raise' : 'lower';
  return actualDirection === direction ? undefined : `Rounding would ${actualDirection} the price`;
}

function markConflicts(changes: PriceChange[], priceContext: PriceContext): PriceChange[] {
  const validChanges = changes.filter(({ errorMessage }) => !errorMessage);
  const newPrices = new Map(
    validChanges.map(({ item, newPriceCents }) => [item.id, newPriceCents]),
  );
  const conflicts = validateNewPrices(newPrices, priceContext);
  return changes.map((change) => ({
    ...change,
    errorMessage: change.errorMessage ?? conflicts.get(change.item.id),
  }));
}

/** Lists the items that a valid `adjustment` covers, in menu order. */
export function planPriceChanges(
  menu: Menu,
  adjustment: PriceAdjustment,
  priceContext: PriceContext,
): PriceChange[] {
  const adjustPrice = createPriceAdjuster(adjustment, priceContext.moneySettings);
  const sections = filterMenuSections(buildMenuSections(menu), {
    searchText: '',
    categoryId: adjustment.categoryId,
  });
  const items = sections.flatMap(({ dishes }) => dishes.flatMap((dish) => dish.items));
  const changes = items.map((item) => {
    const newPriceCents = adjustPrice(item.priceCents);
    return {
      item,
      newPriceCents,
      errorMessage: validateRange(item.priceCents, newPriceCents, adjustment),
    };
  });
  return markConflicts(changes, priceContext);
}

/** Reverses `appliedChanges`, except for items that have been deleted or repriced since. */
export function planPriceUndo(
  appliedChanges: PriceChange[],
  priceContext: PriceContext,
): PriceChange[] {
  const itemsById = new Map(priceContext.items.map((item) => [item.id, item]));
  const changes = appliedChanges.flatMap((appliedChange) => {
    const item = itemsById.get(appliedChange.item.id);
    // `item` can still have its old price, because the listener may not have delivered
    // `newPriceCents` yet.
    if (
      !item ||
      ![appliedChange.item.priceCents, appliedChange.newPriceCents].includes(item.priceCents)
    ) {
      return [];
    }
    return {
      item: { ...item, priceCents: appliedChange.newPriceCents },
      newPriceCents: appliedChange.item.priceCents,
    };
  });
  return markConflicts(changes, priceContext).filter(({ errorMessage }) => !errorMessage);
}

export function createPriceMenuChange(changes: PriceChange[]): MenuChange {
  return {
    itemUpdates: changes.map(({ item, newPriceCents }) => ({
      id: item.id,
      changes: { priceCents: newPriceCents },
      baseItem: item,
    })),
  };
}
