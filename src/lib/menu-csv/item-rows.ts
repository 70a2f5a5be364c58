import { uniqBy } from 'es-toolkit/array';
import { mapValues } from 'es-toolkit/object';

import { normalizeName } from '@/src/lib/text';

import { isHeaderRow, matchColumns, type ColumnName } from './columns';
import { unescapeFormula } from './formula-escape';
import type { Sheet, SheetLayout, SheetRow } from './sheet';

/** A row that should describe an item. */
export interface ItemRow extends SheetRow {
  layout: SheetLayout;
  /** Cell texts by column. Undefined for a column that the sheet lacks. */
  values: Partial<Record<ColumnName, string>>;
}

const TRUTHY_VALUES = ['yes', 'y', 'true', '1', 'available', 'in stock'];

export function isTruthyValue(cell = ''): boolean {
  return TRUTHY_VALUES.includes(normalizeName(cell));
}

export function getItemKey(categoryName = '', name = ''): string {
  return `${normalizeName(categoryName)}\n${normalizeName(name)}`;
}

/** A sheet can have a header for each section; each one applies to the rows below it. */
function applyHeaders({ layout: firstLayout, rows }: Sheet): ItemRow[] {
  let layout = firstLayout;
  return rows.flatMap((row) => {
    if (isHeaderRow(row.cells)) {
      layout = { ...layout, headerCells: row.cells, columns: matchColumns(row.cells) };
      return [];
    }
    const values = mapValues(layout.columns, (index) =>
      index === undefined ? undefined : unescapeFormula(row.cells[index] ?? ''),
    );
    return { ...row, layout, values };
  });
}

/** Merged cells export a category on its first row only, so that none appears twice. */
function fillMergedCategories(rows: ItemRow[]): ItemRow[] {
  const categoryNames = rows.flatMap(({ values }) => values.category || []);
  if (uniqBy(categoryNames, normalizeName).length < categoryNames.length) return rows;
  let category: string | undefined;
  return rows.map((row) => {
    category = row.values.category || category;
    return { ...row, values: { ...row.values, category } };
  });
}

/** A variation becomes "Item (Variation)", except Square's default "Regular" on its own. */
function appendVariations(rows: ItemRow[]): ItemRow[] {
  const getRowKey = ({ values }: ItemRow): string => getItemKey(values.category, values.name);
  const hasNamedVariation = ({ values }: ItemRow): boolean =>
    !['', 'regular'].includes(normalizeName(values.variation ?? ''));
  const keysWithVariations = new Set(rows.filter(hasNamedVariation).map(getRowKey));

  return rows.map((row) => {
    const { name, variation } = row.values;
    if (!name || !variation || !keysWithVariations.has(getRowKey(row))) return row;
    return { ...row, values: { ...row.values, name: `${name} (${variation})` } };
  });
}

/** Leaves out further headers, modifiers and archived rows. */
export function listItemRows(sheet: Sheet): ItemRow[] {
  const rows = applyHeaders(sheet).filter(
    ({ values }) => !isTruthyValue(values.modifier) && !isTruthyValue(values.archived),
  );
  return appendVariations(fillMergedCategories(rows));
}
