import { MAX_PRICE_CENTS } from '@/src/lib/limits';
import { normalizeDigits } from '@/src/lib/text';
import type { MoneySettings } from '@/src/types/display';

import { getCurrencyExponent } from './currency';
import { isCurrencySymbol } from './currency-symbols';
import { getSeparators } from './format-price';

const MAX_PRICE_TEXT_LENGTH = 60;
/** A leading point is a decimal point in "$.99", and part of the symbol in "Rs.50" and "S/.25". */
const NUMBER_PATTERN = /(?:\d|(?<![\p{L}/₹])[.,](?=\d))(?:[\d.,' ]*\d)?/u;
/** After any other letters, as in "KWD.750", the point could also be a decimal point. */
const ABBREVIATED_SYMBOL_PATTERN = /^(bs|fr|gs|kr|rp|rs)\./i;
/**
 * Matches groups of three digits, or Indian groups of two before the last three, with one kind of
 * separator.
 */
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,' ])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3}$/;

/** Returns the number in `text`, or null if the rest of `text` is not a symbol of the currency. */
function extractNumber(text: string, moneySettings: MoneySettings): string | null {
  const normalizedText = normalizeDigits(text)
    .replaceAll('’', "'")
    .replace(/(?<=\d)([.,][-–]*|\/[-=])(?=\D*$)/, ''); // "12,-", "12." and "120/-" are integers.
  const hasAmbiguousPoint =
    /\p{L}\.\d/u.test(normalizedText) && !ABBREVIATED_SYMBOL_PATTERN.test(normalizedText);
  if (hasAmbiguousPoint) return null;
  const numberText = NUMBER_PATTERN.exec(normalizedText)?.[0];
  if (numberText === undefined) return null;
  const currencySymbol = normalizedText.replace(numberText, '').trim();
  return currencySymbol === '' || isCurrencySymbol(currencySymbol, moneySettings)
    ? numberText
    : null;
}

/** Decides the role of the last point or comma in `numberText`. */
function classifySeparator(
  numberText: string,
  { currency, locale }: MoneySettings,
): 'decimal' | 'group' | 'ambiguous' {
  if (!GROUPED_INTEGER.test(numberText)) return 'decimal';
  const separators = numberText.match(/[.,]/g) ?? [];
  const exponent = getCurrencyExponent(currency);
  if (separators.length !== 1 || exponent === 0) return 'group';

  // "1.250" can be 1250 or 1.25, so it is accepted only if `locale` and `currency` imply the same
  // reading.
  const roleByCurrency = exponent < 3 ? 'group' : 'decimal';
  return separators[0] === getSeparators(locale)[roleByCurrency] ? roleByCurrency : 'ambiguous';
}

/** Returns the price in minor units, or null if `text` is invalid or ambiguous. */
export function parsePrice(text: string, currency: string, locale: string): number | null {
  if (text.length > MAX_PRICE_TEXT_LENGTH) return null;
  const numberText = extractNumber(text, { currency, locale });
  if (numberText === null) return null;
  const separatorRole = classifySeparator(numberText, { currency, locale });
  if (separatorRole === 'ambiguous') return null;

  const decimalMatch = separatorRole === 'decimal' ? /^(.*)([.,])(\d+)$/.exec(numberText) : null;
  const [, integerText = numberText, decimalSeparator, fraction = ''] = decimalMatch ?? [];
  if (!/^\d*$/.test(integerText) && !GROUPED_INTEGER.test(integerText)) return null;
  if (decimalSeparator && integerText.includes(decimalSeparator)) return null;

  const exponent = getCurrencyExponent(currency);
  if (/[1-9]/.test(fraction.slice(exponent))) return null;
  const minorDigits = fraction.slice(0, exponent).padEnd(exponent, '0');
  const priceCents = Number(integerText.replace(/\D/g, '') + minorDigits);
  return priceCents <= MAX_PRICE_CENTS ? priceCents : null;
}
