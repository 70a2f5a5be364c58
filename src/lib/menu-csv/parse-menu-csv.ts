import { isEqual } from 'es-toolkit/predicate';

import { UserError } from '@/src/lib/errors';
import { formatPrice } from '@/src/lib/money/format-price';
import { parsePrice } from '@/src/lib/money/parse-price';
import type { MoneySettings } from '@/src/types/display';

import { hasRequiredColumns } from './columns';
import { getItemKey, listItemRows } from './item-rows';
import { parseRow, type ImportedItem } from './parse-row';
import { readSheet, type Sheet } from './sheet';

export interface RowError {
  rowNumber: number;
  /** Empty if the row has none. */
  name: string;
  message: string;
  /** True if an earlier row says the same, so that nothing is lost by leaving this one out. */
  isDuplicate?: boolean;
}

/** Each non-empty row, except titles and the first header, is in exactly one of the three. */
export interface ParsedMenu {
  items: ImportedItem[];
  rowErrors: RowError[];
  /** Modifier rows, archived rows and further headers. */
  skippedRowCount: number;
}

const YEAR_PATTERN = /^20\d\d$/;

/** A row above the header is a title, unless it holds a price. */
function reportItemsAboveHeader(
  { rowsAboveHeader }: Sheet,
  { currency, locale }: MoneySettings,
): RowError[] {
  const isPrice = (cell: string): boolean =>
    !YEAR_PATTERN.test(cell) && parsePrice(cell, currency, locale) !== null;
  return rowsAboveHeader
    .filter(({ cells }) => cells.some(isPrice))
    .map(({ rowNumber, cells }) => ({
      rowNumber,
      name: cells.find(Boolean) ?? '',
      message: 'This row is above the header. Move it below.',
    }));
}

function reportDuplicate(
  item: ImportedItem,
  existingItem: ImportedItem,
  moneySettings: MoneySettings,
): RowError {
  const { rowNumber, name } = item;
  if (isEqual(item, { ...existingItem, rowNumber, name })) {
    return {
      rowNumber,
      name,
      message: `The same as row ${existingItem.rowNumber}.`,
      isDuplicate: true,
    };
  }
  const message =
    `Row ${existingItem.rowNumber} has the same name at ${formatPrice(existingItem.priceCents, moneySettings)}; ` +
    `this one is ${formatPrice(item.priceCents, moneySettings)}. Rename one to import both.`;
  return { rowNumber, name, message };
}

/** `sheet.layout` must have the required columns. */
export function parseSheet(sheet: Sheet, moneySettings: MoneySettings): ParsedMenu {
  const rows = listItemRows(sheet);
  const itemsByKey = new Map<string, ImportedItem>();
  const rowErrors = reportItemsAboveHeader(sheet, moneySettings);

  for (const row of rows) {
    try {
      const item = parseRow(row, moneySettings);
      const key = getItemKey(item.categoryName, item.name);
      const existingItem = itemsByKey.get(key);
      if (existingItem) rowErrors.push(reportDuplicate(item, existingItem, moneySettings));
      else itemsByKey.set(key, item);
    } catch (error) {
      if (!(error instanceof UserError)) throw error;
      rowErrors.push({
        rowNumber: row.rowNumber,
        name: row.values.name ?? '',
        message: error.message,
      });
    }
  }
  return {
    items: [...itemsByKey.values()],
    rowErrors,
    skippedRowCount: sheet.rows.length - rows.length,
  };
}

/** Reads CSV or TSV text by its header. A problem with the whole text is an error of row 1. */
export function parseMenuCsv(text: string, currency: string, locale: string): ParsedMenu {
  try {
    const sheet = readSheet(text);
    if (!hasRequiredColumns(sheet.layout.columns)) {
      throw new UserError('The header needs one “Name” column and one “Price” column.');
    }
    return parseSheet(sheet, { currency, locale });
  } catch (error) {
    if (!(error instanceof UserError)) throw error;
    return {
      items: [],
      rowErrors: [{ rowNumber: 1, name: '', message: error.message }],
      skippedRowCount: 0,
    };
  }
}
