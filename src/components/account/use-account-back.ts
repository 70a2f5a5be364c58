import { useRouter } from 'expo-router';

import { useOptionalRestaurant } from '@/src/hooks/queries/account';

/** Returns a back action that also works after a deep link, when `router.canGoBack()` is false. */
export function useAccountBack(): () => void {
  const router = useRouter();
  const hasRestaurant = Boolean(useOptionalRestaurant());
  return () =>
    router.canGoBack() ? router.back() : router.replace(hasRestaurant ? '/' : '/setup');
}
