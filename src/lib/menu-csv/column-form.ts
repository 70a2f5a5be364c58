import { maxBy } from 'es-toolkit/array';
import { mapValues } from 'es-toolkit/object';
import Joi from 'joi';

import { truncateText } from '@/src/lib/text';
import type { Option } from '@/src/types/display';

import type { ColumnName } from './columns';
import type { Sheet } from './sheet';

/** A cell index as text by column name. Empty for a column that the sheet lacks. */
export type ColumnFormValues = Record<string, string>;

export const ASSIGNABLE_COLUMNS: Option<ColumnName>[] = [
  { value: 'name', label: 'Name' },
  { value: 'price', label: 'Price' },
  { value: 'category', label: 'Category' },
  { value: 'description', label: 'Description' },
];

const MAX_LABEL_LENGTH = 40;

export const columnFormSchema = Joi.object<ColumnFormValues>({
  name: Joi.string().messages({ 'string.empty': 'Choose the column with the names' }),
  price: Joi.string().invalid(Joi.ref('name')).messages({
    'string.empty': 'Choose the column with the prices',
    'any.invalid': 'Choose the column with the prices',
  }),
}).unknown();

export function createColumnValues({ layout: { columns } }: Sheet): ColumnFormValues {
  return Object.fromEntries(
    ASSIGNABLE_COLUMNS.map(({ value }) => [value, String(columns[value] ?? '')]),
  );
}

/** Labels each column with its header and its first value. */
export function listColumnOptions({ layout: { headerCells = [] }, rows }: Sheet): Option[] {
  const rowWithMostCells = maxBy(rows, ({ cells }) => cells.length);
  const columnOptions = (rowWithMostCells?.cells ?? []).map((_, index) => {
    const title = headerCells[index] || `Column ${index + 1}`;
    const sample = rows.find(({ cells }) => cells[index])?.cells[index] ?? 'empty';
    return { value: String(index), label: truncateText(`${title}: ${sample}`, MAX_LABEL_LENGTH) };
  });
  return [{ value: '', label: 'None' }, ...columnOptions];
}

export function assignColumns(sheet: Sheet, values: ColumnFormValues): Sheet {
  const assignedColumns = mapValues(values, (index) => (index === '' ? undefined : Number(index)));
  const columns = { ...sheet.layout.columns, ...assignedColumns };
  return { ...sheet, layout: { ...sheet.layout, columns } };
}
