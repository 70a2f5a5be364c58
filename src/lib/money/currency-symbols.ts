import getSymbolFromCurrency from 'currency-symbol-map';
import { memoize } from 'es-toolkit/function';

import type { MoneySettings } from '@/src/types/display';

import { getCurrencySymbol, getMoneyCacheKey } from './format-price';

/** These symbols are in common use, but currency-symbol-map has only one symbol per currency. */
const CURRENCY_SYMBOL_ALIASES: Record<string, string> = {
  BOB: 'Bs',
  CHF: 'Fr',
  CNY: '元',
  CUP: '$',
  EGP: 'E£',
  INR: 'Rs',
  JPY: '円',
  KGS: 'сом',
  KRW: '원',
  LBP: 'L£',
  PYG: '₲',
  RWF: 'RF',
  THB: 'บาท',
  XOF: 'FCFA',
  XPF: 'CFPF',
};

function normalizeCurrencySymbol(currencySymbol: string): string {
  return currencySymbol.normalize('NFKC').replace(/[.\s]/g, '').toLowerCase();
}

const listCurrencySymbols = memoize(
  (moneySettings: MoneySettings) => {
    const { currency } = moneySettings;
    const tableSymbol = getSymbolFromCurrency(currency) ?? currency;
    // A `tableSymbol` such as "NT$" is also written without its letters.
    const currencySign = /\p{Sc}/u.exec(tableSymbol)?.[0] ?? tableSymbol;
    return [
      currency,
      getCurrencySymbol(moneySettings),
      tableSymbol,
      currencySign,
      currency.slice(0, 2) + currencySign,
      currencySign + currency,
      CURRENCY_SYMBOL_ALIASES[currency] ?? currency,
    ].map(normalizeCurrencySymbol);
  },
  { getCacheKey: getMoneyCacheKey },
);

export function isCurrencySymbol(text: string, moneySettings: MoneySettings): boolean {
  return listCurrencySymbols(moneySettings).includes(normalizeCurrencySymbol(text));
}
