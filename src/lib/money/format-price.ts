import { memoize } from 'es-toolkit/function';

import type { MoneySettings } from '@/src/types/display';

import { getCurrencyExponent } from './currency';

export function getMoneyCacheKey({ currency, locale }: MoneySettings): string {
  return `${currency} ${locale}`;
}

// Constructing a NumberFormat takes milliseconds on a phone.
const getPriceFormat = memoize(
  ({ currency, locale }: MoneySettings) => {
    const exponent = getCurrencyExponent(currency);
    return new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: exponent,
      maximumFractionDigits: exponent,
    });
  },
  { getCacheKey: getMoneyCacheKey },
);

/** Read from formatted samples, because Hermes on iOS has no `formatToParts`. */
export const getSeparators = memoize((locale: string) => ({
  decimal: (1.5).toLocaleString(locale).includes(',') ? ',' : '.',
  group: /[.,]/.exec((1_000_000).toLocaleString(locale))?.[0] ?? ' ',
}));

export function formatPrice(priceCents: number, money: MoneySettings): string {
  return getPriceFormat(money).format(priceCents / 10 ** getCurrencyExponent(money.currency));
}

/** The price as a text field holds it: no symbol and no grouping. */
export function formatPriceInput(priceCents: number, { currency, locale }: MoneySettings): string {
  const exponent = getCurrencyExponent(currency);
  const decimalText = (priceCents / 10 ** exponent).toFixed(exponent);
  return decimalText.replace('.', getSeparators(locale).decimal);
}

export function extractSymbol(formattedPrice: string): string {
  return formattedPrice.replace(/\p{Nd}([.,٫]\p{Nd}+)?|[\s\p{Cf}]/gu, '');
}

export function getCurrencySymbol(money: MoneySettings): string {
  return extractSymbol(formatPrice(0, money));
}

/** A sample for error messages, such as "12.50". */
export function formatExamplePrice(money: MoneySettings): string {
  return formatPriceInput(1250, money);
}
