import { useMemo } from 'react';

import type { Catalog } from '@/src/hooks/queries/catalog';
import { useNow } from '@/src/hooks/use-now';
import type { PriceContext } from '@/src/lib/promotions/price-conflicts';
import { useDisplaySettings } from '@/src/providers/restaurant-provider';

export function usePriceContext({ menu, promotions }: Catalog): PriceContext {
  const moneySettings = useDisplaySettings();
  const now = useNow();
  return useMemo(
    () => ({ items: menu.items, promotions, moneySettings, now }),
    [menu, promotions, moneySettings, now],
  );
}
