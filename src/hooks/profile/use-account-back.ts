import { useRouter } from 'expo-router';

import { restaurantList } from '@/src/api/lists';
import { useList } from '@/src/hooks/sync/use-list';

/** Returns the back action of an account screen, which a deep link opens with nothing beneath. */
export function useAccountBack(): () => void {
  const router = useRouter();
  const hasRestaurant = useList(restaurantList)?.length === 1;
  return () =>
    router.canGoBack() ? router.back() : router.replace(hasRestaurant ? '/' : '/setup');
}
