import { escapeRegExp } from 'es-toolkit/string';

import { normalizeSearchText } from '@/src/lib/text';

export interface GeocodedAddress {
  text: string;
  street: string | null;
  streetNumber: string | null;
  postalCode: string | null;
}

/** Matches "12", "12a", "12-14" and "12/3". */
const HOUSE_NUMBER_PATTERN = /^\d+\p{L}?([-/]\d+\p{L}?)?$/u;

function splitWords(text: string | null): string[] {
  return text?.split(/[\s,]+/).filter(Boolean) ?? [];
}

/**
 * Returns the text of `address` with the house number in `query`, because reverse geocoding
 * returns the nearest known building, which can have another number or be in another street.
 */
export function applyHouseNumber(address: GeocodedAddress, query: string): string {
  const streetWords = splitWords(address.street).map(normalizeSearchText);
  const knownWords = [...streetWords, ...splitWords(address.postalCode).map(normalizeSearchText)];
  const houseNumber = splitWords(query).find(
    (word) => HOUSE_NUMBER_PATTERN.test(word) && !knownWords.includes(normalizeSearchText(word)),
  );
  if (!houseNumber) return address.text;

  // A word of `query` can abbreviate a word of the street, as "St" does "Street".
  const queryWords = splitWords(query.replaceAll('.', '')).map(normalizeSearchText);
  const isSameStreet = streetWords.every((word) =>
    queryWords.some((queryWord) => word.startsWith(queryWord)),
  );
  if (!isSameStreet || !address.streetNumber) return query;
  return address.text.replace(
    new RegExp(`\\b${escapeRegExp(address.streetNumber)}\\b`),
    houseNumber,
  );
}
