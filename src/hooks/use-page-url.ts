import { getDefaultPageBaseUrl, getPageUrl } from '@/src/lib/diner/links';
import { useRestaurant } from '@/src/providers/restaurant-provider';
import { useServices } from '@/src/providers/services-provider';

/** Returns the link to the public page, or to the promotion `promotionId` on it. */
export function usePageUrl(promotionId?: string): string {
  const { functionsUrl, pageBaseUrl } = useServices();
  return getPageUrl(
    pageBaseUrl || getDefaultPageBaseUrl(functionsUrl),
    useRestaurant().id,
    promotionId,
  );
}
