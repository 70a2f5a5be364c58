import { mapValues } from 'es-toolkit/object';
import { strToU8, zipSync } from 'fflate';
import { encode } from 'html-entities';

const RELATIONSHIPS_URL = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

function formatRow(values, rowIndex) {
  const cells = values.map((value, columnIndex) => {
    const reference = `${String.fromCharCode(65 + columnIndex)}${rowIndex + 1}`;
    return typeof value === 'number'
      ? `<c r="${reference}"><v>${value}</v></c>`
      : `<c r="${reference}" t="inlineStr"><is><t>${encode(value)}</t></is></c>`;
  });
  return `<row r="${rowIndex + 1}">${cells.join('')}</row>`;
}

/** Builds an .xlsx file. Each value of `rowsBySheetName` is an array of rows, which may be sparse. */
export function buildWorkbook(rowsBySheetName) {
  const names = Object.keys(rowsBySheetName);
  const sheetElements = names.map(
    (name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="rId${index}"/>`,
  );
  const relationships = names.map(
    (_name, index) =>
      `<Relationship Id="rId${index}" Type="${RELATIONSHIPS_URL}/worksheet" Target="worksheets/sheet${index}.xml"/>`,
  );
  const sheetFiles = Object.values(rowsBySheetName).map((rows, index) => [
    `xl/worksheets/sheet${index}.xml`,
    `<worksheet><sheetData>${rows.map(formatRow).join('')}</sheetData></worksheet>`,
  ]);
  const files = {
    'xl/workbook.xml': `<workbook xmlns:r="${RELATIONSHIPS_URL}"><sheets>${sheetElements.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${relationships.join('')}</Relationships>`,
    ...Object.fromEntries(sheetFiles),
  };
  return Buffer.from(zipSync(mapValues(files, (xml) => new Uint8Array(strToU8(xml)))));
}
