import type { MoneySettings } from '@/src/types/display';

import { formatExamplePrice } from './format-price';
import { parsePrice } from './parse-price';

/** Validates a price field's text. `findAmountProblem` adds a rule on the parsed amount. */
export function findPriceProblem(
  text: string,
  money: MoneySettings,
  findAmountProblem?: (priceCents: number) => string | undefined,
): string | undefined {
  const priceCents = parsePrice(text, money.currency, money.locale);
  if (priceCents === null) return `Enter an amount like ${formatExamplePrice(money)}`;
  return findAmountProblem?.(priceCents);
}

/** For text that `findPriceProblem` has accepted. */
export function parseValidPrice(text: string, money: MoneySettings): number {
  const priceCents = parsePrice(text, money.currency, money.locale);
  if (priceCents === null) throw new RangeError(`text is not a valid ${money.currency} price.`);
  return priceCents;
}
