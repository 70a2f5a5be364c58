import { memoize } from 'es-toolkit/function';

import type { MoneySettings } from '@/src/types/display';

import { countFractionDigits, getCurrencyExponent } from './currency';

export function getMoneyCacheKey({ currency, locale }: MoneySettings): string {
  return `${currency} ${locale}`;
}

// The formats are memoized, because constructing an `Intl.NumberFormat` takes milliseconds on a
// phone.
const getPriceFormat = memoize(
  ({ currency, locale, digitCount }: MoneySettings & { digitCount: number }) =>
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: digitCount,
      maximumFractionDigits: digitCount,
    }),
  { getCacheKey: (settings) => `${getMoneyCacheKey(settings)} ${settings.digitCount}` },
);

/** Reads the separators from formatted numbers, because Hermes on iOS has no `formatToParts`. */
export const getSeparators = memoize((locale: string) => ({
  decimal: (1.5).toLocaleString(locale).includes(',') ? ',' : '.',
  group: /[.,]/.exec((1_000_000).toLocaleString(locale))?.[0] ?? ' ',
}));

export function formatPrice(priceCents: number, { currency, locale }: MoneySettings): string {
  const digitCount = countFractionDigits(priceCents, currency);
  return getPriceFormat({ currency, locale, digitCount }).format(
    priceCents / 10 ** getCurrencyExponent(currency),
  );
}

/** Formats a price for a text input, without a currency symbol or grouping. */
export function formatPriceInput(priceCents: number, { currency, locale }: MoneySettings): string {
  const exponent = getCurrencyExponent(currency);
  const decimalText = (priceCents / 10 ** exponent).toFixed(
    countFractionDigits(priceCents, currency),
  );
  return decimalText.replace('.', getSeparators(locale).decimal);
}

export function getCurrencySymbol(moneySettings: MoneySettings): string {
  return formatPrice(0, moneySettings).replace(/\p{Nd}([.,٫]\p{Nd}+)?|[\s\p{Cf}]/gu, '');
}

export function isSymbolBeforeAmount(moneySettings: MoneySettings): boolean {
  return !/^\p{Cf}*\p{Nd}/u.test(formatPrice(0, moneySettings));
}

/** Returns a sample price for error messages, such as "12.50". */
export function formatExamplePrice(moneySettings: MoneySettings): string {
  const hasFraction = countFractionDigits(0, moneySettings.currency) > 0;
  return formatPriceInput(
    hasFraction ? 1250 : 1250 * 10 ** getCurrencyExponent(moneySettings.currency),
    moneySettings,
  );
}
