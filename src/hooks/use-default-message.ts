import { indexAvailableItems } from '@/src/lib/menu/availability';
import { createDefaultMessage } from '@/src/lib/pushes/default-message';
import { useRestaurant } from '@/src/providers/restaurant-provider';
import type { Promotion } from '@/src/types/promotion';
import type { PushMessage } from '@/src/types/push';

import { useMenuItems } from './queries/menu';
import { useSummaryContext } from './use-summary-context';

/** Returns the text for pushing or sharing `promotion`, which names only available items. */
export function useDefaultMessage(promotion: Promotion): PushMessage {
  const summaryContext = useSummaryContext([promotion]);
  const itemsById = indexAvailableItems(useMenuItems() ?? [], summaryContext.now);
  return createDefaultMessage(promotion, useRestaurant(), { ...summaryContext, itemsById });
}
