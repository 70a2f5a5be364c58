import { MAX_PRICE_CENTS } from '@/src/lib/limits';
import { getCurrencyExponent } from '@/src/lib/money/currency';
import { formatPrice } from '@/src/lib/money/format-price';
import { findPriceProblem, parseValidPrice } from '@/src/lib/money/price-input';
import { validateNewPrices, type PriceContext } from '@/src/lib/promotions/price-conflicts';
import { normalizeDigits } from '@/src/lib/text';
import type { MoneySettings, Option } from '@/src/types/display';
import type { Menu, MenuChange, MenuItem } from '@/src/types/menu';

import { buildMenuSections, filterMenuSections } from './sections';

export interface PriceAdjustment {
  /** Empty for the whole menu. */
  categoryId: string;
  direction: 'raise' | 'lower';
  unit: 'percent' | 'amount';
  value: string;
  /** The multiple that new prices are rounded to, in minor units, as text. */
  roundingStep: string;
}

export interface PriceChange {
  item: MenuItem;
  newPriceCents: number;
  /** Why the item keeps its price. */
  problem?: string;
}

const MAX_PERCENT = 100;
const BASIS_POINTS_PER_UNIT = 10_000;

export function listRoundingOptions(money: MoneySettings): Option[] {
  const steps = getCurrencyExponent(money.currency) === 2 ? [5, 10, 50, 100] : [10, 50, 100, 1000];
  return [
    { value: '1', label: 'No rounding' },
    ...steps.map((step) => ({ value: String(step), label: `Nearest ${formatPrice(step, money)}` })),
  ];
}

function parsePercent(text: string): number {
  const match = /^(\d+(?:[.,]\d{1,2})?) ?%?$/.exec(normalizeDigits(text));
  return Number(match?.[1]?.replace(',', '.'));
}

export function findAdjustmentProblem(
  { unit, value }: PriceAdjustment,
  money: MoneySettings,
): string | undefined {
  if (unit === 'amount') return findPriceProblem(value, money);
  return parsePercent(value) <= MAX_PERCENT ? undefined : `Enter a percent up to ${MAX_PERCENT}`;
}

function createPriceAdjuster(
  adjustment: PriceAdjustment,
  money: MoneySettings,
): (priceCents: number) => number {
  const { direction, unit, value } = adjustment;
  const sign = direction === 'raise' ? 1 : -1;
  const step = Number(adjustment.roundingStep);
  const amountCents = unit === 'amount' ? parseValidPrice(value, money) : 0;
  // Whole basis points keep a half exact, so that it rounds up.
  const basisPoints = unit === 'percent' ? Math.round(parsePercent(value) * 100) : 0;

  return (priceCents) => {
    const differenceCents = amountCents + (priceCents * basisPoints) / BASIS_POINTS_PER_UNIT;
    return Math.round((priceCents + sign * differenceCents) / step) * step;
  };
}

function findRangeProblem(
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

function markConflicts(changes: PriceChange[], context: PriceContext): PriceChange[] {
  const validChanges = changes.filter(({ problem }) => !problem);
  const newPrices = new Map(
    validChanges.map(({ item, newPriceCents }) => [item.id, newPriceCents]),
  );
  const conflicts = validateNewPrices(newPrices, context);
  return changes.map((change) => ({
    ...change,
    problem: change.problem ?? conflicts.get(change.item.id),
  }));
}

/** Lists the items that a valid `adjustment` covers, in menu order. */
export function planPriceChanges(
  menu: Menu,
  adjustment: PriceAdjustment,
  context: PriceContext,
): PriceChange[] {
  const adjustPrice = createPriceAdjuster(adjustment, context.money);
  const sections = filterMenuSections(buildMenuSections(menu), {
    searchText: '',
    categoryId: adjustment.categoryId,
  });
  const items = sections.flatMap((section) => section.items);
  const changes = items.map((item) => {
    const newPriceCents = adjustPrice(item.priceCents);
    return {
      item,
      newPriceCents,
      problem: findRangeProblem(item.priceCents, newPriceCents, adjustment),
    };
  });
  return markConflicts(changes, context);
}

/** Reverses `appliedChanges`, except for items that have been deleted or repriced since. */
export function planPriceUndo(appliedChanges: PriceChange[], context: PriceContext): PriceChange[] {
  const itemsById = new Map(context.items.map((item) => [item.id, item]));
  const changes = appliedChanges.flatMap((applied) => {
    const item = itemsById.get(applied.item.id);
    // The old price is accepted too, because the listener may not have delivered the new one yet.
    if (!item || ![applied.item.priceCents, applied.newPriceCents].includes(item.priceCents)) {
      return [];
    }
    return {
      item: { ...item, priceCents: applied.newPriceCents },
      newPriceCents: applied.item.priceCents,
    };
  });
  return markConflicts(changes, context).filter(({ problem }) => !problem);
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
