import Papa from 'papaparse';

import { UserError } from '@/src/lib/errors';
import type { Worksheet } from '@/src/types/menu';

import { findRecognizedHeader } from './sheet';

export interface SheetText {
  /** This is '' unless the text comes from a workbook. */
  name: string;
  text: string;
}

/** Converts the worksheets that have a name and a price column to TSV, or else all that are not empty. */
export function convertWorksheets(worksheets: Worksheet[]): SheetText[] {
  const menuSheets = worksheets.filter(({ rows }) =>
    findRecognizedHeader(rows.map((cells) => ({ cells }))),
  );
  const candidateSheets =
    menuSheets.length > 0 ? menuSheets : worksheets.filter(({ rows }) => rows.length > 0);
  if (candidateSheets.length === 0) throw new UserError('This workbook is empty.');
  return candidateSheets.map(({ name, rows }) => ({
    name,
    text: Papa.unparse(rows, { delimiter: '\t' }),
  }));
}
