import { deburr } from 'es-toolkit/string';

/** The form in which two names count as the same: letter case and spacing are ignored. */
export function normalizeName(name: string): string {
  return name.normalize('NFC').trim().replace(/\s+/g, ' ').toLowerCase();
}

/** Like `normalizeName`, and accents are ignored too. */
export function normalizeSearchText(text: string): string {
  return deburr(normalizeName(text));
}

/** For example "1 item" and "2,000 items". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en')} ${count === 1 ? singular : plural}`;
}

/** `maxLength` is in UTF-16 code units. A surrogate pair is never split. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${text.slice(0, maxLength - 1).replace(/[\uD800-\uDBFF]$/, '')}…`;
}

/** Converts full-width and Arabic numerals to ASCII, and drops invisible direction marks. */
export function normalizeDigits(text: string): string {
  return text
    .replace(/[\p{No}]/gu, '?') // NFKC would turn a superscript or a fraction into more digits.
    .normalize('NFKC')
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replaceAll('٫', '.')
    .replaceAll('٬', ' ')
    .replace(/\p{Cf}/gu, '')
    .trim();
}
