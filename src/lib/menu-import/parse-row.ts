import { compact, uniq } from 'es-toolkit/array';

import { UserError } from '@/src/lib/errors';
import { formatItemName } from '@/src/lib/menu/dishes';
import { formatExamplePrice } from '@/src/lib/money/format-price';
import { parsePrice } from '@/src/lib/money/parse-price';
import type { MoneySettings } from '@/src/types/display';

import { extractSizeLabel, getColumnTitle, type ColumnRole } from './columns';
import { isBlankCell, listCells, type ItemRow } from './item-rows';
import { parseDetails, quoteCell, type ItemDetails } from './parse-details';

/** A row with several price columns gives one of these for each size. */
export interface ImportedItem extends ItemDetails {
  rowNumber: number;
  /** This is `formatItemName(dishName, sizeLabel)`. */
  name: string;
  dishName: string;
  sizeLabel: string;
  priceCents: number;
  isCategoryCopied: boolean;
}

const TEXT_ROLES: (ColumnRole | undefined)[] = ['name', 'category', 'description', 'dietaryTags'];

/** Returns true for `Tea,3,80` and `Ramen,1,200,`, where an unquoted comma may have split a price. */
function hasSplitPrice({ layout: { roles, headerCells }, cells }: ItemRow): boolean {
  const hasExtraCell = headerCells.length > 0 && cells.length > headerCells.length;
  return roles.some(
    (role, index) =>
      (role === 'price' || role === 'sizePrice') &&
      /^\D*\d+,\d{1,3}(\.\d+)?$/.test(`${cells[index]},${cells[index + 1]}`) &&
      (hasExtraCell || TEXT_ROLES.includes(roles[index + 1])),
  );
}

function assertRowWellFormed(row: ItemRow, delimiter: string): void {
  if (row.hasUnbalancedQuote) {
    const lineCount = row.cells.join('').split('\n').length;
    const unreadLinesMessage =
      lineCount > 1 ? ` ${lineCount} lines from here could not be read.` : '';
    throw new UserError(`A quotation mark (") is out of place or not closed.${unreadLinesMessage}`);
  }
  const hasExtraText = row.cells.slice(row.layout.headerCells.length || Infinity).some(Boolean);
  if (hasExtraText || (delimiter === ',' && hasSplitPrice(row))) {
    throw new UserError(
      'The cells don’t line up with the header. Put quotation marks around any text or price that contains the separator.',
    );
  }
}

function parsePriceCell(cell: string, moneySettings: MoneySettings): number {
  const priceCents = parsePrice(cell, moneySettings.currency, moneySettings.locale);
  if (priceCents !== null) return priceCents;
  throw new UserError(
    `${quoteCell(cell)} is not one clear price in ${moneySettings.currency}. Write it like ${formatExamplePrice(moneySettings)}.`,
  );
}

/** Throws a `UserError` if the name or a price of `row` is missing or unreadable. */
export function parseRow(
  row: ItemRow,
  delimiter: string,
  moneySettings: MoneySettings,
): ImportedItem[] {
  const { rowNumber, cells, layout, isCategoryCopied } = row;
  assertRowWellFormed(row, delimiter);
  const dishName = listCells(row, 'name')[0]?.replace(/\s+/g, ' ');
  if (!dishName) throw new UserError('The name is missing.');

  const details = parseDetails(row);
  const items = layout.roles.flatMap((role, index) => {
    if ((role !== 'price' && role !== 'sizePrice') || isBlankCell(cells[index])) return [];
    const columnLabel =
      role === 'sizePrice' ? extractSizeLabel(getColumnTitle(layout.headerCells, index)) : '';
    const sizeLabel = uniq(compact([...listCells(row, 'size'), columnLabel]))
      .join(' / ')
      .replace(/\s+/g, ' ');
    const priceCents = parsePriceCell(cells[index] ?? '', moneySettings);
    return {
      ...details,
      rowNumber,
      name: formatItemName(dishName, sizeLabel),
      dishName,
      sizeLabel,
      priceCents,
      isCategoryCopied,
    };
  });
  if (items.length === 0) throw new UserError('The price is missing.');
  return items;
}
