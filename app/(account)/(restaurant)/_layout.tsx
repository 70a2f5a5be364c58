import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { STACK_OPTIONS } from '@/src/components/layout/stack-options';
import { useOptionalRestaurant } from '@/src/hooks/queries/account';
import { useLastDefined } from '@/src/hooks/use-last-defined';
import { RestaurantProvider } from '@/src/providers/restaurant-provider';

// `anchor` puts `(tabs)` below a deep-linked screen in the stack, so that `router.back` has a
// target.
export const unstable_settings = { anchor: '(tabs)' };

export default function RestaurantLayout(): ReactNode {
  const restaurant = useLastDefined(useOptionalRestaurant() ?? undefined);
  if (!restaurant) return null;
  return (
    <RestaurantProvider restaurant={restaurant}>
      <Stack screenOptions={STACK_OPTIONS} />
    </RestaurantProvider>
  );
}
