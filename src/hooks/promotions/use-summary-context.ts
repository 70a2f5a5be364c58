import { useItemsById } from '@/src/hooks/queries/menu';
import { useNow } from '@/src/hooks/use-now';
import { listTransitionInstants } from '@/src/lib/promotions/status';
import type { SummaryContext } from '@/src/lib/promotions/summaries';
import { useDisplaySettings } from '@/src/providers/restaurant-provider';
import type { Promotion } from '@/src/types/promotion';

/** Its `now` updates the moment that any of `promotions` starts or ends. */
export function useSummaryContext(promotions: Promotion[]): SummaryContext {
  const display = useDisplaySettings();
  const now = useNow(listTransitionInstants(promotions));
  return { display, now, itemsById: useItemsById() };
}
