import { groupBy, partition, sortBy } from 'es-toolkit/array';

import { MAX_COUNT, MAX_LENGTH } from '@/src/lib/limits';
import { formatItemName } from '@/src/lib/menu/dishes';
import { formatPrice } from '@/src/lib/money/format-price';
import { normalizeName } from '@/src/lib/text';
import type { MoneySettings } from '@/src/types/display';

import { extractCategoryName } from './cells/text-cells';
import type { ImportedItem } from './parse-row';

export interface RowError {
  rowNumber: number;
  /** This is '' if the row has no name. */
  name: string;
  message: string;
  /** This is true if another row describes the same item, so that omitting this row loses nothing. */
  isDuplicate?: boolean;
}

const DEFAULT_SIZE_LABEL = 'Regular';
/** Tills give a dish without sizes one variation with such a label. */
const PLACEHOLDER_LABEL_PATTERN = /^(|regular|default title)$/i;

export function getDishKey(categoryName = '', dishName = ''): string {
  return `${normalizeName(extractCategoryName(categoryName))}\n${normalizeName(dishName)}`;
}

/** Returns the items of each dish, in the order of the sheet. */
export function groupImportedItems(items: ImportedItem[]): ImportedItem[][] {
  return Object.values(
    groupBy(items, ({ categoryName, dishName }) => getDishKey(categoryName, dishName)),
  );
}

/** Gives every size of a dish a label, or none of them if the dish has only a placeholder. */
function normalizeSizeLabels(dishItems: ImportedItem[]): ImportedItem[] {
  const hasSizes = dishItems.some(({ sizeLabel }) => !PLACEHOLDER_LABEL_PATTERN.test(sizeLabel));
  return dishItems.map((item) => {
    const sizeLabel = hasSizes ? item.sizeLabel || DEFAULT_SIZE_LABEL : '';
    return { ...item, sizeLabel, name: formatItemName(item.dishName, sizeLabel) };
  });
}

function createDuplicateError(
  item: ImportedItem,
  keptItem: ImportedItem,
  moneySettings: MoneySettings,
): RowError {
  const { rowNumber, name, priceCents } = item;
  const keptText = `Row ${keptItem.rowNumber} has this item at ${formatPrice(keptItem.priceCents, moneySettings)}`;
  if (priceCents === keptItem.priceCents || priceCents === 0) {
    return { rowNumber, name, message: `${keptText}.`, isDuplicate: true };
  }
  return {
    rowNumber,
    name,
    message: `${keptText}; this one is ${formatPrice(priceCents, moneySettings)}. Rename one to import both.`,
  };
}

function validateItemName(
  { name, sizeLabel }: ImportedItem,
  sizeIndex: number,
): string | undefined {
  if (name.length > MAX_LENGTH.itemName) {
    return `The name has ${name.length} characters; the limit is ${MAX_LENGTH.itemName}.`;
  }
  if (sizeLabel.length > MAX_LENGTH.sizeLabel) {
    return `The size has ${sizeLabel.length} characters; the limit is ${MAX_LENGTH.sizeLabel}.`;
  }
  return sizeIndex < MAX_COUNT.sizes ? undefined : SIZE_LIMIT_MESSAGE;
}

export const SIZE_LIMIT_MESSAGE = `An item can have up to ${MAX_COUNT.sizes} sizes.`;

/** Names the sizes of each dish, and keeps one row of each size: the first with a price above 0. */
export function resolveDishes(
  parsedItems: ImportedItem[],
  moneySettings: MoneySettings,
): { items: ImportedItem[]; rowErrors: RowError[] } {
  const items: ImportedItem[] = [];
  const rowErrors: RowError[] = [];

  for (const dishItems of groupImportedItems(parsedItems)) {
    const itemsBySize = groupBy(
      normalizeSizeLabels(dishItems),
      ({ sizeLabel }) => `size ${normalizeName(sizeLabel)}`,
    );
    for (const [sizeIndex, sizeItems] of Object.values(itemsBySize).entries()) {
      const [keptItem, ...duplicateItems] = partition(
        sizeItems,
        ({ priceCents }) => priceCents > 0,
      ).flat();
      if (!keptItem) continue;
      const message = validateItemName(keptItem, sizeIndex);
      if (message) rowErrors.push({ rowNumber: keptItem.rowNumber, name: keptItem.name, message });
      else items.push(keptItem);
      for (const item of duplicateItems) {
        rowErrors.push(createDuplicateError(item, keptItem, moneySettings));
      }
    }
  }
  return { items: sortBy(items, ['rowNumber']), rowErrors };
}
