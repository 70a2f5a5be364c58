import { data as ISO_4217_CURRENCIES } from 'currency-codes';
import { sortBy } from 'es-toolkit/array';

import type { Option } from '@/src/types/display';

/** Matches metals, funds and accounting units, in which no menu is priced. */
const NON_TENDER_CODE = /^(X(?!AF|CD|CG|OF|PF)..|BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW)$/;

/** currency-codes 2.2 predates XCG. */
const CURRENCIES = sortBy(
  [...ISO_4217_CURRENCIES, { code: 'XCG', currency: 'Caribbean Guilder', digits: 2 }],
  ['code'],
);
const EXPONENTS = new Map(CURRENCIES.map(({ code, digits }) => [code, digits]));

/** These currencies have a minor unit in ISO 4217, but no coins of it in circulation. */
const UNUSED_MINOR_UNIT_CODES = new Set(
  'AFN ALL AMD COP CRC CZK GYD HUF IDR IQD IRR KHR KPW LAK LBP MGA MMK MNT NOK PKR RSD SEK SOS SYP TWD TZS UZS YER'.split(
    ' ',
  ),
);

export const CURRENCY_OPTIONS: Option[] = CURRENCIES.filter(
  ({ code }) => !NON_TENDER_CODE.test(code),
).map(({ code, currency }) => ({ value: code, label: `${code} · ${currency}` }));

/** ISO 4217 reserves this code for amounts without a currency. */
export const UNKNOWN_CURRENCY = 'XXX';

export function isKnownCurrency(currency: string): boolean {
  return EXPONENTS.has(currency);
}

/** Returns the number of decimals in the minor unit. `Intl` is not used, because it varies by device. */
export function getCurrencyExponent(currency: string): number {
  const exponent = EXPONENTS.get(currency);
  if (exponent === undefined) throw new RangeError(`Unknown ISO 4217 currency "${currency}".`);
  return exponent;
}

export function countFractionDigits(priceCents: number, currency: string): number {
  const exponent = getCurrencyExponent(currency);
  return UNUSED_MINOR_UNIT_CODES.has(currency) && priceCents % 10 ** exponent === 0 ? 0 : exponent;
}
