import { isEqual } from 'es-toolkit/predicate';

import { UserError } from '@/src/lib/errors';
import { normalizeName } from '@/src/lib/text';
import type { MoneySettings } from '@/src/types/display';

import { hasRequiredColumns } from './columns';
import { isTrueWord, parseRow, readCell, type ImportedItem } from './parse-row';
import { readSheet, type Sheet, type SheetRow } from './sheet';

export interface RowError {
  rowNumber: number;
  /** Empty if the row has none. */
  name: string;
  message: string;
}

/** Each non-empty row below the header is in exactly one of the three. */
export interface ParsedMenu {
  items: ImportedItem[];
  rowErrors: RowError[];
  /** Modifier rows, archived rows and repeats of the header. */
  skippedRowCount: number;
}

export function getItemKey(categoryName: string | undefined, name: string | undefined): string {
  return `${normalizeName(categoryName ?? '')}\n${normalizeName(name ?? '')}`;
}

function isSkipped(sheet: Sheet, row: SheetRow): boolean {
  return (
    isTrueWord(readCell(sheet, row, 'modifier')) ||
    isTrueWord(readCell(sheet, row, 'archived')) ||
    isEqual(row.cells, sheet.headerCells)
  );
}

/** A variation becomes "Item (Variation)", except Square's default "Regular" on its own. */
function createNameReader(sheet: Sheet, rows: SheetRow[]): (row: SheetRow) => string {
  const getRowKey = (row: SheetRow): string =>
    getItemKey(readCell(sheet, row, 'category'), readCell(sheet, row, 'name'));
  const hasNamedVariation = (row: SheetRow): boolean =>
    !['', 'regular'].includes(normalizeName(readCell(sheet, row, 'variation') ?? ''));
  const keysWithVariations = new Set(rows.filter(hasNamedVariation).map(getRowKey));

  return (row) => {
    const name = readCell(sheet, row, 'name') ?? '';
    const variation = readCell(sheet, row, 'variation');
    const isVariation = name && variation && keysWithVariations.has(getRowKey(row));
    return (isVariation ? `${name} (${variation})` : name).replace(/\s+/g, ' ');
  };
}

/** `sheet.columns` must have the required columns. */
export function parseSheet(sheet: Sheet, money: MoneySettings): ParsedMenu {
  const rows = sheet.rows.filter((row) => !isSkipped(sheet, row));
  const readName = createNameReader(sheet, rows);
  const itemsByKey = new Map<string, ImportedItem>();
  const rowErrors: RowError[] = [];

  for (const row of rows) {
    const name = readName(row);
    try {
      const item = parseRow(sheet, row, name, money);
      const key = getItemKey(item.categoryName, name);
      const earlierItem = itemsByKey.get(key);
      if (earlierItem) {
        throw new UserError(
          `Row ${earlierItem.rowNumber} has the same name. Rename one to import both.`,
        );
      }
      itemsByKey.set(key, item);
    } catch (error) {
      if (!(error instanceof UserError)) throw error;
      rowErrors.push({ rowNumber: row.rowNumber, name, message: error.message });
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
    if (!hasRequiredColumns(sheet.columns)) {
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
