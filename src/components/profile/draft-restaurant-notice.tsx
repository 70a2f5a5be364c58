import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/src/components/ui/button';
import { Notice } from '@/src/components/ui/notice';
import { listMissingRequirements } from '@/src/lib/restaurant/publishing';
import { useRestaurant } from '@/src/providers/restaurant-provider';

export function DraftRestaurantNotice(): ReactNode {
  const router = useRouter();
  const restaurant = useRestaurant();
  if (restaurant.status === 'published') return null;

  const requirements = listMissingRequirements(restaurant);
  const section = restaurant.lat === null ? 'location' : 'photos';
  return (
    <Notice
      tone="warning"
      message={`Diners can’t see your restaurant yet. Add ${requirements.join(' and ')} to publish it and your promotions.`}
    >
      <Button
        label="Finish your profile"
        variant="secondary"
        isCompact
        isStretched
        onPress={() => router.navigate({ pathname: '/profile/edit', params: { section } })}
      />
    </Notice>
  );
}
