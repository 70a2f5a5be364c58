import { UserError } from '@/src/lib/errors';
import { MAX_COUNT, MAX_LENGTH } from '@/src/lib/limits';
import { parseDietaryTags } from '@/src/lib/menu/dietary-tags';
import { formatExamplePrice, getSeparators } from '@/src/lib/money/format-price';
import { parsePrice } from '@/src/lib/money/parse-price';
import { normalizeName, truncateText } from '@/src/lib/text';
import type { MoneySettings } from '@/src/types/display';

import { isTruthyValue, type ItemRow } from './item-rows';

/** A field is undefined if the sheet says nothing about it; an import then leaves it as it is. */
export interface ImportedItem {
  rowNumber: number;
  name: string;
  priceCents: number;
  categoryName?: string;
  description?: string;
  dietaryTags?: string[];
  available?: boolean;
}

const FALSY_VALUES = ['no', 'n', 'false', '0', 'unavailable', 'sold out', 'out of stock'];
const MAX_QUOTED_LENGTH = 40;

function quoteCell(cell: string): string {
  return `“${truncateText(cell, MAX_QUOTED_LENGTH)}”`;
}

/** True for `Tea,3,80`, where an unquoted decimal comma may have split the price into two cells. */
function hasSplitPrice({ layout, cells }: ItemRow, locale: string): boolean {
  const { price = 0, category, description, dietaryTags } = layout.columns;
  if (layout.delimiter !== ',' || !/^\D*\d+,\d{1,2}$/.test(`${cells[price]},${cells[price + 1]}`)) {
    return false;
  }
  const isTextColumnNext = [category, description, dietaryTags].includes(price + 1);
  return isTextColumnNext || getSeparators(locale).decimal === ',';
}

function assertRowWellFormed(row: ItemRow, locale: string): void {
  if (row.hasUnbalancedQuote) {
    const lineCount = row.cells.join('').split('\n').length;
    const unreadLinesMessage =
      lineCount > 1 ? ` ${lineCount} lines from here could not be read.` : '';
    throw new UserError(`A quotation mark (") is out of place or not closed.${unreadLinesMessage}`);
  }
  const hasExtraCells = row.cells.slice(row.layout.headerCells?.length ?? Infinity).some(Boolean);
  if (hasExtraCells || hasSplitPrice(row, locale)) {
    throw new UserError(
      'The cells don’t line up with the header. Put quotation marks around any text or price that contains the separator.',
    );
  }
}

function assertLength(label: string, text: string | undefined, maxLength: number): void {
  if (text === undefined || text.length <= maxLength) return;
  throw new UserError(`The ${label} has ${text.length} characters; the limit is ${maxLength}.`);
}

function parsePriceCell(cell: string | undefined, moneySettings: MoneySettings): number {
  if (!cell) throw new UserError('The price is missing.');
  const priceCents = parsePrice(cell, moneySettings.currency, moneySettings.locale);
  if (priceCents !== null) return priceCents;
  throw new UserError(
    `${quoteCell(cell)} is not one clear price in ${moneySettings.currency}. Write it like ${formatExamplePrice(moneySettings)}.`,
  );
}

function parseAvailableCell(cell: string | undefined): boolean | undefined {
  if (!cell) return undefined;
  if (isTruthyValue(cell)) return true;
  if (FALSY_VALUES.includes(normalizeName(cell))) return false;
  throw new UserError(`Availability must be Yes or No, not ${quoteCell(cell)}.`);
}

function parseTagsCell(cell: string | undefined): string[] | undefined {
  if (cell === undefined) return undefined;
  const tags = parseDietaryTags(cell);
  if (tags.length > MAX_COUNT.tags) {
    throw new UserError(`An item can have up to ${MAX_COUNT.tags} dietary tags.`);
  }
  for (const tag of tags) assertLength('dietary tag', tag, MAX_LENGTH.tag);
  return tags;
}

/** Throws a `UserError` that names the row's first problem. */
export function parseRow(row: ItemRow, moneySettings: MoneySettings): ImportedItem {
  const { name, price, category, description, dietaryTags, available } = row.values;
  assertRowWellFormed(row, moneySettings.locale);
  if (!name) throw new UserError('The name is missing.');
  assertLength('name', name, MAX_LENGTH.itemName);
  assertLength('category', category, MAX_LENGTH.categoryName);
  assertLength('description', description, MAX_LENGTH.itemDescription);
  return {
    rowNumber: row.rowNumber,
    name: name.replace(/\s+/g, ' '),
    priceCents: parsePriceCell(price, moneySettings),
    categoryName: category || undefined,
    description,
    dietaryTags: parseTagsCell(dietaryTags),
    available: parseAvailableCell(available),
  };
}
