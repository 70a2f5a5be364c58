import { data as ISO_4217_CURRENCIES } from 'currency-codes';

import type { Option } from '@/src/types/display';

/** Metals, funds and accounting units, in which no menu is priced. */
const NON_TENDER_CODE = /^(X(?!AF|CD|OF|PF)..|BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW)$/;

const EXPONENTS = new Map(ISO_4217_CURRENCIES.map(({ code, digits }) => [code, digits]));

export const CURRENCY_OPTIONS: Option[] = ISO_4217_CURRENCIES.filter(
  ({ code }) => !NON_TENDER_CODE.test(code),
).map(({ code, currency }) => ({ value: code, label: `${code} · ${currency}` }));

/** The number of decimals in the minor unit. `Intl` is not used: it varies between devices. */
export function getCurrencyExponent(currency: string): number {
  const exponent = EXPONENTS.get(currency);
  if (exponent === undefined) throw new RangeError(`Unknown ISO 4217 currency "${currency}".`);
  return exponent;
}
