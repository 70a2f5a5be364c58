import { maxBy } from 'es-toolkit/array';
import Papa from 'papaparse';

import { UserError } from '@/src/lib/errors';
import { MAX_COUNT } from '@/src/lib/limits';
import type { MoneySettings } from '@/src/types/display';

import { isHeaderRow } from './columns';
import { isNoteText, splitNoteLine } from './notes';
import { assertImportableText, assertRowSize } from './sheet-limits';

export interface SheetRow {
  /** This counts from 1 and includes empty rows, as a spreadsheet program does. */
  rowNumber: number;
  cells: string[];
  hasUnbalancedQuote: boolean;
}

/** A sheet contains no empty rows. */
export interface Sheet {
  /** This is '' for text from a notes app. */
  delimiter: string;
  /** This is empty if the sheet starts with its first item. */
  headerCells: string[];
  rowsAboveHeader: SheetRow[];
  rows: SheetRow[];
}

// The comma has the lowest priority, because a file with another delimiter can contain decimal commas.
const DELIMITERS = ['\t', ';', '|', ','];
const HEADER_SEARCH_ROW_COUNT = 50;

export function countNonEmptyCells({ cells }: SheetRow): number {
  return cells.filter((cell) => cell !== '').length;
}

/** A `maxRowCount` of 0 reads every row. */
function splitRows(text: string, delimiter: string, maxRowCount = 0): SheetRow[] {
  // Papa recognizes a quoted cell only if no space separates it from the delimiter.
  const quotedCellPattern = new RegExp(
    `(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*") *(?=[${delimiter}]|$)`,
    'gm',
  );
  const { data, errors } = Papa.parse<string[]>(text.replace(quotedCellPattern, '$1$2'), {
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

export function findRecognizedHeader<TRow extends Pick<SheetRow, 'cells'>>(
  rows: TRow[],
): TRow | undefined {
  return rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .find(({ cells }) => cells.length <= MAX_COUNT.importColumns && isHeaderRow(cells));
}

/** Returns the first row with several cells, unless it has a digit and so could be an item. */
function findUnrecognizedHeader(rows: SheetRow[]): SheetRow | undefined {
  const firstMultiCellRow = rows.find((row) => countNonEmptyCells(row) > 1);
  return firstMultiCellRow?.cells.some((cell) => /\d/.test(cell)) ? undefined : firstMultiCellRow;
}

/** Papa's own detection requires rows of equal length, so it fails on a title above the header. */
function chooseDelimiter(text: string): string {
  const samples = DELIMITERS.map((delimiter) => ({
    delimiter,
    rows: splitRows(text, delimiter, HEADER_SEARCH_ROW_COUNT),
  }));
  const sampleWithHeader = samples.find(({ rows }) => findRecognizedHeader(rows));
  if (sampleWithHeader) return sampleWithHeader.delimiter;
  if (isNoteText(text)) return '';
  return (
    maxBy(samples, ({ rows }) => rows.filter((row) => countNonEmptyCells(row) > 1).length)
      ?.delimiter ?? ','
  );
}

function readNotes(text: string, moneySettings: MoneySettings): Sheet {
  const rows = text
    .split('\n')
    .map((line, index) => ({
      rowNumber: index + 1,
      cells: splitNoteLine(line, moneySettings),
      hasUnbalancedQuote: false,
    }))
    .filter((row) => countNonEmptyCells(row) > 0);
  return { delimiter: '', headerCells: ['Name', 'Price'], rowsAboveHeader: [], rows };
}

function readTable(text: string, delimiter: string): Sheet {
  const allRows = splitRows(text, delimiter);
  allRows.forEach(assertRowSize);
  const header = findRecognizedHeader(allRows) ?? findUnrecognizedHeader(allRows);
  const headerRowNumber = header?.rowNumber ?? 0;
  return {
    delimiter,
    headerCells: header?.cells ?? [],
    rowsAboveHeader: allRows.filter(({ rowNumber }) => rowNumber < headerRowNumber),
    rows: allRows.filter(({ rowNumber }) => rowNumber > headerRowNumber),
  };
}

/** Splits CSV, TSV or note text into a header and rows, or throws a `UserError` with the cause. */
export function readSheet(text: string, moneySettings: MoneySettings): Sheet {
  assertImportableText(text);
  const normalizedText = text.replace(/\r\n?/g, '\n');
  const delimiter = chooseDelimiter(normalizedText);
  const sheet =
    delimiter === ''
      ? readNotes(normalizedText, moneySettings)
      : readTable(normalizedText, delimiter);
  if (sheet.rows.length === 0) throw new UserError('There are no items in this sheet.');
  return sheet;
}
