import { compact, dropWhile, partition, uniqBy } from 'es-toolkit/array';
import { inRange } from 'es-toolkit/math';
import { mapValues } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';

import { MAX_LENGTH } from '@/src/lib/limits';
import { normalizeName } from '@/src/lib/text';

import { parseFlag } from './cells/flag-cells';
import { extractCategoryName, unescapeFormula } from './cells/text-cells';
import {
  createLayout,
  detectRoles,
  isHeaderRow,
  type ColumnRole,
  type SheetLayout,
} from './columns';
import { countNonEmptyCells, type SheetRow } from './sheet';

export interface LayoutRow extends SheetRow {
  layout: SheetLayout;
}

export interface ItemRow extends LayoutRow {
  /** This is '' if the sheet gives the row no category. */
  categoryName: string;
  isCategoryCopied: boolean;
}

export interface SkippedRow {
  rowNumber: number;
  name: string;
  reason: string;
}

/** In a result, an option is undefined if it makes no difference for the sheet. */
export interface RowOptions {
  /** A row with a blank category gets the category of the row above. */
  copiesCategories?: boolean;
  /** A row with nothing but a name starts a category. */
  readsHeadings?: boolean;
}

/** A row that adds a size to the dish above it takes the cells with these roles from that dish. */
const DISH_ROLES: ColumnRole[] = ['name', 'category', 'description', 'dietaryTags', 'allergens'];

export function isBlankCell(cell = ''): boolean {
  return /^(|\p{Pd}+|n\/a|not stated)$/iu.test(cell);
}

/** Lists the cells of `row` that have `role` and are not blank. */
export function listCells({ cells, layout }: LayoutRow, role: ColumnRole): string[] {
  return (layout.indexesByRole[role] ?? []).flatMap((index) =>
    isBlankCell(cells[index]) ? [] : unescapeFormula(cells[index] ?? ''),
  );
}

function hasPrice(row: LayoutRow): boolean {
  return listCells(row, 'price').length + listCells(row, 'sizePrice').length > 0;
}

function isSizeRow(row: LayoutRow | undefined): boolean {
  return (
    row !== undefined &&
    listCells(row, 'name').length === 0 &&
    listCells(row, 'size').length > 0 &&
    hasPrice(row)
  );
}

function readCategory({ cells, layout }: LayoutRow): string {
  const index = layout.indexesByRole.category?.find(
    (columnIndex) => !isBlankCell(cells[columnIndex]),
  );
  if (index === undefined) return '';
  const cell = unescapeFormula(cells[index] ?? '');
  // A column headed "Categories" holds a comma-separated list, of which the first entry is used.
  return extractCategoryName(
    /^categories$/i.test(layout.headerCells[index] ?? '') ? cell.replace(/,.*/s, '') : cell,
  );
}

function hasOnlyName(row: LayoutRow): boolean {
  const [name = ''] = listCells(row, 'name');
  return (
    !row.layout.indexesByRole.category &&
    !row.hasUnbalancedQuote &&
    countNonEmptyCells(row) === 1 &&
    inRange(name.length, 1, MAX_LENGTH.categoryName + 1)
  );
}

/** A dish without a price looks like a heading, so the default requires a further sign of headings. */
function detectRowOptions(rows: LayoutRow[]): RowOptions {
  const nameOnlyRows = rows.slice(0, -1).filter(hasOnlyName);
  const isHeadingLike = (row: LayoutRow): boolean =>
    row === rows[0] || /^\P{Ll}+$|:$/u.test(listCells(row, 'name').join());
  const dishCategories = rows
    .filter((row) => !isSizeRow(row) && (hasPrice(row) || readCategory(row)))
    .map(readCategory);
  const categoryNames = compact(dishCategories);
  const hasBlankCategory = dropWhile(dishCategories, (name) => name === '').includes('');
  return {
    readsHeadings: nameOnlyRows.length > 0 ? nameOnlyRows.some(isHeadingLike) : undefined,
    // Merged cells export each category on its first row only, so that no name occurs twice.
    copiesCategories: hasBlankCategory
      ? uniqBy(categoryNames, normalizeName).length === categoryNames.length
      : undefined,
  };
}

/** Gives each row its layout, which a further header in the sheet replaces for the rows below it. */
function applyHeaders(rows: SheetRow[], firstLayout: SheetLayout): LayoutRow[] {
  let layout = firstLayout;
  return rows.flatMap((row) => {
    if (isEqual(row.cells, firstLayout.headerCells)) layout = firstLayout;
    else if (isHeaderRow(row.cells)) layout = createLayout(row.cells, detectRoles(row.cells, []));
    else return { ...row, layout };
    return [];
  });
}

/** Divides the rows of a sheet into those that describe an item and those that do not. */
export function classifyRows(
  sheetRows: SheetRow[],
  layout: SheetLayout,
  overrides: RowOptions,
): { itemRows: ItemRow[]; skippedRows: SkippedRow[]; rowOptions: RowOptions } {
  const skippedRows: SkippedRow[] = [];
  function skipRow(row: LayoutRow, reason: string): void {
    skippedRows.push({
      rowNumber: row.rowNumber,
      name: listCells(row, 'name')[0] ?? row.cells.find(Boolean) ?? '',
      reason,
    });
  }

  const [flaggedRows, rows] = partition(applyHeaders(sheetRows, layout), (row) =>
    listCells(row, 'skip').some(parseFlag),
  );
  for (const row of flaggedRows) skipRow(row, 'Archived, or a modifier');
  const rowOptions = mapValues(detectRowOptions(rows), (value, name) =>
    value === undefined ? undefined : (overrides[name] ?? value),
  );

  const itemRows: ItemRow[] = [];
  let dishRow: LayoutRow | undefined;
  let headingName = '';
  let previousCategory = '';
  for (const [index, ownRow] of rows.entries()) {
    const row = dishRow && isSizeRow(ownRow) ? inheritDishCells(ownRow, dishRow) : ownRow;
    const [name] = listCells(row, 'name');
    const ownCategory = readCategory(row);
    previousCategory = ownCategory || previousCategory;
    if (name) dishRow = row;

    if (!hasPrice(row) && !row.hasUnbalancedQuote && (!name || isSizeRow(rows[index + 1]))) {
      skipRow(row, name ? 'Its sizes are in the rows below' : 'No name and no price');
    } else if (rowOptions.readsHeadings && hasOnlyName(row) && index < rows.length - 1) {
      headingName = extractCategoryName(name ?? '');
      skipRow(row, 'Read as a category heading');
    } else {
      const isCategoryCopied = Boolean(
        rowOptions.copiesCategories && !ownCategory && previousCategory,
      );
      itemRows.push({
        ...row,
        categoryName: isCategoryCopied ? previousCategory : ownCategory || headingName,
        isCategoryCopied,
      });
    }
  }
  return { itemRows, skippedRows, rowOptions };
}

function inheritDishCells(sizeRow: LayoutRow, dishRow: LayoutRow): LayoutRow {
  const cells = sizeRow.cells.map(
    (cell, index) =>
      cell ||
      (DISH_ROLES.includes(sizeRow.layout.roles[index] ?? 'ignored')
        ? (dishRow.cells[index] ?? '')
        : ''),
  );
  return { ...sizeRow, cells };
}
