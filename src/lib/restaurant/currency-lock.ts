import { isOffer } from '@/src/lib/promotions/kinds';
import type { MenuItem } from '@/src/types/menu';
import type { Promotion } from '@/src/types/promotion';

/** Amounts are stored in the minor unit of the currency, so it is locked while any exist. */
export function hasStoredAmounts(items: MenuItem[], promotions: Promotion[]): boolean {
  return (
    items.length > 0 ||
    promotions.filter(isOffer).some(({ discountType }) => discountType === 'amount')
  );
}

export function describeLockedCurrency(currency: string): string {
  return `Your prices are in ${currency}, so choose that`;
}
