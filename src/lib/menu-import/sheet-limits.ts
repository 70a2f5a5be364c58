import { UserError } from '@/src/lib/errors';
import { MAX_COUNT, MAX_IMPORT_BYTES, MAX_LENGTH, MEGABYTE } from '@/src/lib/limits';
import { formatCount } from '@/src/lib/text';

import type { SheetRow } from './sheet';

export function assertImportSize(byteCount: number): void {
  if (byteCount <= MAX_IMPORT_BYTES) return;
  throw new UserError(
    `This is over ${MAX_IMPORT_BYTES / MEGABYTE} MB. Delete the columns you don’t need, or import it in parts.`,
  );
}

/** Runs before parsing, so that the parser never allocates an unbounded number of rows. */
export function assertImportableText(text: string): void {
  assertImportSize(text.length);
  // Decoding yields U+FFFD for bytes that are not UTF-8, and U+0000 for UTF-16 and binary files.
  if (text.includes('\uFFFD') || text.includes('\0')) {
    throw new UserError(
      'This file is not UTF-8 text. In your spreadsheet program, save it as “CSV UTF-8” or as an Excel workbook (.xlsx).',
    );
  }
  if (text.split(/\r\n?|\n/, MAX_COUNT.importRows + 2).length > MAX_COUNT.importRows + 1) {
    throw new UserError(
      `This has over ${formatCount(MAX_COUNT.importRows, 'row')}. Delete the rows you don’t need.`,
    );
  }
}

export function assertRowSize({ rowNumber, cells, hasUnbalancedQuote }: SheetRow): void {
  if (cells.length > MAX_COUNT.importColumns) {
    throw new UserError(`Row ${rowNumber} has over ${MAX_COUNT.importColumns} columns.`);
  }
  if (cells.every((cell) => cell.length <= MAX_LENGTH.importCell)) return;
  const cause = hasUnbalancedQuote ? ', because a quotation mark (") is not closed' : '';
  throw new UserError(
    `A cell in row ${rowNumber} has over ${formatCount(MAX_LENGTH.importCell, 'character')}${cause}.`,
  );
}
