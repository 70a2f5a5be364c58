import { sumBy } from 'es-toolkit/math';
import { strFromU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import { HttpsError } from 'firebase-functions/https';
import Joi from 'joi';
import readExcelFile from 'read-excel-file/node';

import { MAX_COUNT, MAX_IMPORT_BYTES, MAX_UNCOMPRESSED_WORKBOOK_BYTES } from '@/src/lib/limits';
import type { Worksheet } from '@/src/types/menu';

import { createRejectionError } from './rejection-error';

export const workbookRequestSchema = Joi.object({
  base64: Joi.string().max(Math.ceil(MAX_IMPORT_BYTES / 3) * 4),
});

/** `unzipSync` never writes more than the declared size of a file, so the sum bounds the memory. */
function unzipXmlFiles(bytes: Uint8Array): Unzipped {
  let byteCount = 0;
  return unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      byteCount += originalSize;
      if (byteCount > MAX_UNCOMPRESSED_WORKBOOK_BYTES) {
        throw createRejectionError('workbook-too-large');
      }
      return true;
    },
  });
}

/** Converts the column name "A" to 1 and "AA" to 27. */
function getColumnNumber(columnName: string): number {
  return [...columnName].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);
}

/** Reads the cell and row references, such as r="C12" and r="12", to find the size of the grid. */
function countGridCells(xmlBytes: Uint8Array): number {
  let [rowCount, columnCount] = [0, 1];
  for (const [, columnName = '', rowNumber] of strFromU8(xmlBytes).matchAll(
    /\sr\s*=\s*["']([A-Za-z]*)(\d+)["']/g,
  )) {
    rowCount = Math.max(rowCount, Number(rowNumber));
    columnCount = Math.max(columnCount, getColumnNumber(columnName));
  }
  return rowCount * columnCount;
}

function formatCell(value: unknown): string {
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  if (typeof value !== 'number') return String(value ?? '');
  // Twelve digits remove floating-point noise. A fourth decimal keeps `parsePrice` from reading
  // the point of 1.255 as a thousands separator.
  return String(Number(value.toPrecision(12))).replace(/\.\d{3}$/, '$&0');
}

/** This runs on the server because read-excel-file needs `Worker` for large sheets, which Hermes lacks. */
export async function readWorkbook(bytes: Uint8Array): Promise<Worksheet[]> {
  try {
    const xmlFiles = unzipXmlFiles(bytes);
    // `readExcelFile` allocates every cell up to a sheet's last row and column, even the empty ones.
    if (sumBy(Object.values(xmlFiles), countGridCells) > MAX_COUNT.workbookCells) {
      throw createRejectionError('workbook-too-large');
    }
    const sheets = await readExcelFile(Buffer.from(zipSync(xmlFiles, { level: 0 })));
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map((row) => row.map(formatCell)),
    }));
  } catch (error) {
    throw error instanceof HttpsError ? error : createRejectionError('workbook-unreadable');
  }
}
