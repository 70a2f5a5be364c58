/**
 * Matches text that a spreadsheet would run as a formula; the export prefixes it with an
 * apostrophe. Leading apostrophes match too, so that `unescapeFormula` restores any text.
 */
export const FORMULA_PATTERN = /^'*[=+\-@]/;

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
