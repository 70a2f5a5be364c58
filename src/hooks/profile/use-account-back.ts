import { useRouter } from 'expo-router';

import { useOptionalRestaurant } from '@/src/hooks/queries/account';

/** Returns the back action of an account screen, which a deep link opens with nothing beneath. */
export function useAccountBack(): () => void {
  const router = useRouter();
  const hasRestaurant = Boolean(useOptionalRestaurant());
  return () =>
    router.canGoBack() ? router.back() : router.replace(hasRestaurant ? '/' : '/setup');
}
