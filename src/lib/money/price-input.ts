import type { MoneySettings } from '@/src/types/display';

import { formatExamplePrice } from './format-price';
import { parsePrice } from './parse-price';

/** Validates a price field's text. `validateAmount` adds a rule on the parsed amount. */
export function validatePrice(
  text: string,
  moneySettings: MoneySettings,
  validateAmount?: (priceCents: number) => string | undefined,
): string | undefined {
  const priceCents = parsePrice(text, moneySettings.currency, moneySettings.locale);
  if (priceCents === null) return `Enter an amount like ${formatExamplePrice(moneySettings)}`;
  return validateAmount?.(priceCents);
}

/** For text that `validatePrice` has accepted. */
export function parseValidPrice(text: string, moneySettings: MoneySettings): number {
  const priceCents = parsePrice(text, moneySettings.currency, moneySettings.locale);
  if (priceCents === null) {
    throw new RangeError(`text is not a valid ${moneySettings.currency} price.`);
  }
  return priceCents;
}
