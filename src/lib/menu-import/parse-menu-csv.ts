import { sortBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';

import { UserError } from '@/src/lib/errors';
import { parsePrice } from '@/src/lib/money/parse-price';
import type { MoneySettings } from '@/src/types/display';

import {
  createLayout,
  detectRoles,
  getColumnTitle,
  hasRequiredRoles,
  type ColumnRole,
} from './columns';
import { resolveDishes, type RowError } from './imported-dishes';
import { classifyRows, listCells, type RowOptions, type SkippedRow } from './item-rows';
import { parseRow, type ImportedItem } from './parse-row';
import { readSheet, type Sheet } from './sheet';

/** These are the owner's corrections of what `parseMenuCsv` detects. */
export interface ParseOptions extends RowOptions {
  roles?: ColumnRole[];
}

export interface SheetColumn {
  title: string;
  /** This is the first value of the column, or '' if it is empty. */
  sample: string;
  role: ColumnRole;
}

/** Every row below the header, except a repeated header, is in `items`, `rowErrors` or `skippedRows`. */
export interface ParsedMenu {
  items: ImportedItem[];
  rowErrors: RowError[];
  skippedRows: SkippedRow[];
  /** This is empty if the text as a whole is rejected, and `rowErrors` then has the cause. */
  columns: SheetColumn[];
  rowOptions: RowOptions;
}

const YEAR_PATTERN = /^20\d\d$/;

/** A row above the header is a title, unless it has a price. */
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

function listColumns(
  { headerCells, rows }: Sheet,
  roles = detectRoles(headerCells, rows),
): SheetColumn[] {
  const columnCount = headerCells.length || Math.max(...rows.map(({ cells }) => cells.length));
  return range(columnCount).map((index) => ({
    title: getColumnTitle(headerCells, index),
    sample: rows.find(({ cells }) => cells[index])?.cells[index] ?? '',
    role: roles[index] ?? 'ignored',
  }));
}

function createSheetError(message: string, columns: SheetColumn[]): ParsedMenu {
  return {
    items: [],
    rowErrors: [{ rowNumber: 1, name: '', message }],
    skippedRows: [],
    columns,
    rowOptions: {},
  };
}

function parseSheet(sheet: Sheet, moneySettings: MoneySettings, options: ParseOptions): ParsedMenu {
  const columns = listColumns(sheet, options.roles);
  const layout = createLayout(
    sheet.headerCells,
    columns.map(({ role }) => role),
  );
  if (!hasRequiredRoles(layout.roles)) {
    return createSheetError('Choose the columns with the names and the prices.', columns);
  }

  const { itemRows, skippedRows, rowOptions } = classifyRows(sheet.rows, layout, options);
  const parseErrors = reportItemsAboveHeader(sheet, moneySettings);
  const parsedItems = itemRows.flatMap((row) => {
    try {
      return parseRow(row, sheet.delimiter, moneySettings);
    } catch (error) {
      if (!(error instanceof UserError)) throw error;
      parseErrors.push({
        rowNumber: row.rowNumber,
        name: listCells(row, 'name')[0] ?? '',
        message: error.message,
      });
      return [];
    }
  });

  const { items, rowErrors } = resolveDishes(parsedItems, moneySettings);
  return {
    items,
    rowErrors: sortBy([...parseErrors, ...rowErrors], ['rowNumber']),
    skippedRows,
    columns,
    rowOptions,
  };
}

/** Reads CSV, TSV or note text into one item for each size, in the order of the sheet. */
export function parseMenuCsv(
  text: string,
  currency: string,
  locale: string,
  options: ParseOptions = {},
): ParsedMenu {
  try {
    return parseSheet(readSheet(text, { currency, locale }), { currency, locale }, options);
  } catch (error) {
    if (!(error instanceof UserError)) throw error;
    return createSheetError(error.message, []);
  }
}
