import { takeRightWhile, without } from 'es-toolkit/array';

import { isCurrencySymbol } from '@/src/lib/money/currency-symbols';
import { parsePrice } from '@/src/lib/money/parse-price';
import type { MoneySettings } from '@/src/types/display';

const NUMBER_WORD_PATTERN = /^[\p{Sc}\p{Nd}.,'/\-–]*\p{Nd}[\p{Sc}.,/\-–]*$/u;
const MAX_LINE_LENGTH = 500;

/** Returns true for lines such as "Al pastor - 11.50", which have no columns. */
export function isNoteText(text: string): boolean {
  return !/[\t;|]|,[\p{L}",]/u.test(text);
}

/** Splits a line into the name and the price at its end. The price is '' if there is none. */
export function splitNoteLine(
  line: string,
  moneySettings: MoneySettings,
): [name: string, price: string] {
  if (line.length > MAX_LINE_LENGTH) return [line, ''];
  const words = line
    .replace(/^\s*([-–*•]|\d+[.)])\s+/, '')
    .replace(/\.{2,}|…+|[,:]\s|(?<=[\p{L})])[,:](?=[\p{Nd}\p{Sc}])/gu, '$& ~ ')
    .split(/\s+/)
    .filter(Boolean);
  const isPriceWord = (word: string): boolean =>
    word === '/' ||
    NUMBER_WORD_PATTERN.test(word) ||
    isCurrencySymbol(word, moneySettings) ||
    parsePrice(word, moneySettings.currency, moneySettings.locale) !== null;

  let priceWords = takeRightWhile(words.slice(1), isPriceWord);
  // In "Chicken 65 $12", the currency symbol shows where the price starts.
  const symbolIndex = priceWords.findIndex((word) => /^\p{Sc}\p{Nd}/u.test(word));
  if (symbolIndex > 0 && !priceWords.includes('/')) priceWords = priceWords.slice(symbolIndex);
  const numberCount = priceWords.filter((word) => /\p{Nd}/u.test(word)).length;
  if (numberCount === 0) priceWords = [];

  const name = words
    .slice(0, words.length - priceWords.length)
    .filter((word) => word !== '~')
    .join(' ');
  // Two numbers are joined by a slash, so that `parsePrice` cannot read "65 120" as 65,120.
  return [
    name.replace(/[\s.,:…=\-–—]+$/, ''),
    without(priceWords, '/').join(numberCount > 1 ? ' / ' : ' '),
  ];
}
