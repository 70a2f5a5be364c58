import { deburr } from 'es-toolkit/string';

import { splitGraphemes } from 'unicode-segmenter/grapheme';
/** Matches the optional marks of the Latin, Greek, Cyrillic, Hebrew and Arabic scripts. */
const OPTIONAL_MARK_PATTERN = /[\u0300-\u036f]|[\u0591-\u05bd]|\u0640|[\u064b-\u065f]|\u0670/g;

/** Two names are the same if they differ only in letter case, spacing and the kind of apostrophe. */
export function normalizeName(name: string): string {
  return name
    .normalize('NFC')
    .trim()
    .replace(/\s+/g, ' ')
    .replace(/[‘’ʼ´`]/g, "'")
    .toLowerCase();
}

/** Extends `normalizeName` to ignore accents, apostrophes and character width. */
export function normalizeSearchText(text: string): string {
  const unaccentedText = normalizeName(text).normalize('NFKD').replace(OPTIONAL_MARK_PATTERN, '');
  // `deburr` gets only Latin letters such as ß and ø, because it would remove Thai and Indic vowels.
  return unaccentedText
    .replace(/[\u00df-\u017f]/g, deburr)
    .replaceAll('ς', 'σ')
    .replaceAll("'", '')
    .normalize('NFC');
}

/** For example "1 item" and "2,000 items". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en')} ${count === 1 ? singular : plural}`;
}

/** `maxLength` is in UTF-16 code units. A grapheme, such as a flag emoji, is never split. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  let prefix = '';
  for (const grapheme of splitGraphemes(text)) {
    if (prefix.length + grapheme.length >= maxLength) break;
    prefix += grapheme;
  }
  return `${prefix}…`;
}

/** For example "Soup", "Soup and Pie" and "Soup, Pie and 3 more". */
export function formatNames(names: string[]): string {
  if (names.length <= 2) return names.join(' and ');
  return `${names[0]}, ${names[1]} and ${names.length === 3 ? names[2] : `${names.length - 2} more`}`;
}

/** Unicode encodes the digits of each script in order, so a digit's value is its offset from zero. */
function convertDigitToAscii(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (/\p{Nd}/u.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1;
  return String(offset % 10);
}

/** Converts the digits of any script to ASCII, and drops invisible direction marks. */
export function normalizeDigits(text: string): string {
  return (
    text
      // Superscripts and fractions are replaced first, because NFKC would convert them to digits.
      .replace(/[\p{No}]/gu, '?')
      .normalize('NFKC')
      .replace(/(?![0-9])\p{Nd}/gu, convertDigitToAscii)
      .replaceAll('٫', '.')
      .replaceAll('٬', ' ')
      .replace(/\p{Cf}/gu, '')
      .trim()
  );
}
