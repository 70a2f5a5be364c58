import { maxBy } from 'es-toolkit/array';
import Papa from 'papaparse';

import { UserError } from '@/src/lib/errors';
import { MAX_IMPORT_BYTES, MEGABYTE } from '@/src/lib/limits';

import { isHeaderRow, matchColumns, type ColumnIndexes } from './columns';

export interface SheetRow {
  /** As a spreadsheet program numbers it. */
  rowNumber: number;
  cells: string[];
  hasUnbalancedQuote: boolean;
}

export interface SheetLayout {
  delimiter: string;
  /** Undefined if the sheet starts with its first item. */
  headerCells: string[] | undefined;
  columns: ColumnIndexes;
}

/** Empty rows are left out. */
export interface Sheet {
  layout: SheetLayout;
  rowsAboveHeader: SheetRow[];
  rows: SheetRow[];
}

// The comma comes last, because the others' files can hold decimal commas in every row.
const DELIMITERS = ['\t', ';', '|', ','];
const HEADER_SEARCH_ROW_COUNT = 50;

export function assertImportSize(byteCount: number): void {
  if (byteCount <= MAX_IMPORT_BYTES) return;
  throw new UserError(
    `This is over ${MAX_IMPORT_BYTES / MEGABYTE} MB. Delete the columns you don’t need, or import it in parts.`,
  );
}

function assertUtf8Text(text: string): void {
  // Decoding yields U+FFFD for bytes that are not UTF-8, and U+0000 for UTF-16 and binary files.
  if (!text.includes('\uFFFD') && !text.includes('\0')) return;
  throw new UserError(
    'This file is not UTF-8 text. In your spreadsheet program, save it as “CSV UTF-8” and try again.',
  );
}

function countNonEmptyCells({ cells }: SheetRow): number {
  return cells.filter((cell) => cell !== '').length;
}

/** A `maxRowCount` of 0 reads every row. */
function splitRows(text: string, delimiter: string, maxRowCount = 0): SheetRow[] {
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    preview: maxRowCount,
  });
  const malformedIndexes = new Set(errors.map(({ row }) => row));
  return data
    .map((cells, index) => ({
      rowNumber: index + 1,
      cells: cells.map((cell) => cell.trim()),
      hasUnbalancedQuote: malformedIndexes.has(index),
    }))
    .filter((row) => countNonEmptyCells(row) > 0);
}

function findRecognizedHeader(rows: SheetRow[]): SheetRow | undefined {
  return rows.slice(0, HEADER_SEARCH_ROW_COUNT).find(({ cells }) => isHeaderRow(cells));
}

/** The first row of several cells, unless it has a digit and so could be an item with a price. */
function findUnrecognizedHeader(rows: SheetRow[]): SheetRow | undefined {
  const firstMultiCellRow = rows.find((row) => countNonEmptyCells(row) > 1);
  return firstMultiCellRow?.cells.some((cell) => /\d/.test(cell)) ? undefined : firstMultiCellRow;
}

/** Papa's own detection expects rows of equal length, which a title above the header defeats. */
function chooseDelimiter(text: string): string {
  const samples = DELIMITERS.map((delimiter) => ({
    delimiter,
    rows: splitRows(text, delimiter, HEADER_SEARCH_ROW_COUNT),
  }));
  const bestSample =
    samples.find(({ rows }) => findRecognizedHeader(rows)) ??
    maxBy(samples, ({ rows }) => rows.filter((row) => countNonEmptyCells(row) > 1).length);
  return bestSample?.delimiter ?? ',';
}

/** Splits CSV or TSV text into a header and rows. Throws a `UserError` if it is no such text. */
export function readSheet(text: string): Sheet {
  assertImportSize(text.length);
  assertUtf8Text(text);
  const normalizedText = text.replace(/\r\n?/g, '\n');
  const delimiter = chooseDelimiter(normalizedText);
  const allRows = splitRows(normalizedText, delimiter);
  const header = findRecognizedHeader(allRows) ?? findUnrecognizedHeader(allRows);
  const headerRowNumber = header?.rowNumber ?? 0;
  const rows = allRows.filter(({ rowNumber }) => rowNumber > headerRowNumber);

  if (rows.length === 0) throw new UserError('There are no items in this sheet.');
  if (!allRows.some((row) => countNonEmptyCells(row) > 1)) {
    throw new UserError(
      'This sheet has only one column. Put names and prices in separate columns.',
    );
  }
  return {
    layout: { delimiter, headerCells: header?.cells, columns: matchColumns(header?.cells ?? []) },
    rowsAboveHeader: allRows.filter(({ rowNumber }) => rowNumber < headerRowNumber),
    rows,
  };
}
