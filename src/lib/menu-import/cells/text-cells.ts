import { decode, encode } from 'html-entities';
/**
 * Matches text that a spreadsheet would run as a formula, which the export prefixes with an
 * apostrophe. Leading apostrophes match too, so that `unescapeFormula` restores any text.
 */
export const FORMULA_PATTERN = /^'*[=+\-@]/;

const INLINE_TAG_PATTERN = /<\/?(a|b|em|font|i|span|strong|u)(\s[^<>]*)?>/gi;
const BLOCK_TAG_PATTERN = /<\/?(br|div|h[1-6]|li|ol|p|ul)(\s[^<>]*)?\/?>/gi;

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}

/** Returns `cell` unchanged if it has no HTML tag or entity. */
export function convertHtmlToText(cell: string): string {
  const textWithoutTags = cell.replace(INLINE_TAG_PATTERN, '').replace(BLOCK_TAG_PATTERN, ' ');
  const text = decode(textWithoutTags, { scope: 'strict' });
  return textWithoutTags === cell ? text : text.replace(/\s+/g, ' ').trim();
}

/** Encodes `text` only if `convertHtmlToText` would otherwise change it. */
export function escapeHtmlLikeText(text: string): string {
  return convertHtmlToText(text) === text ? text : encode(text);
}

/** For example, both "Drinks (ABCDEFGH2345ABCDEFGH2345)" and "Bar > Drinks" become "Drinks". */
export function extractCategoryName(cell: string): string {
  const lastPathSegment = cell.split(' > ').at(-1) ?? '';
  return lastPathSegment
    .replace(/\([A-Z0-9]{24}\)|:$/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}
