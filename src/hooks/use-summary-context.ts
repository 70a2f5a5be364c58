import { useItemsById } from '@/src/hooks/queries/menu';
import { useNow } from '@/src/hooks/use-now';
import { listTransitionInstants } from '@/src/lib/promotions/status';
import type { SummaryContext } from '@/src/lib/promotions/summaries';
import { useDisplaySettings, useRestaurant } from '@/src/providers/restaurant-provider';
import type { Promotion } from '@/src/types/promotion';

/** The returned `now` also updates when any of `promotions` starts or ends. */
export function useSummaryContext(promotions: Promotion[]): SummaryContext {
  const displaySettings = useDisplaySettings();
  const now = useNow(listTransitionInstants(promotions));
  return {
    displaySettings,
    now,
    itemsById: useItemsById(),
    restaurantAddress: useRestaurant().address,
  };
}
