import type { ReactNode } from 'react';

import { updatePageVisibility } from '@/src/api/restaurant';
import { FieldFrame } from '@/src/components/form/field-frame';
import { Toggle } from '@/src/components/ui/toggle';
import { useExclusiveMutation } from '@/src/hooks/use-exclusive-mutation';
import { useApiClient } from '@/src/providers/account-provider';
import { useRestaurant } from '@/src/providers/restaurant-provider';
import { useIsOffline } from '@/src/providers/state-provider';

export function PageToggle(): ReactNode {
  const client = useApiClient();
  const isOffline = useIsOffline();
  const { isPagePublic, status } = useRestaurant();
  const { mutate, isPending, variables } = useExclusiveMutation({
    mutationKey: ['pageVisibility'],
    mutationFn: (isPublic: boolean) => updatePageVisibility(client, isPublic),
  });

  return (
    <FieldFrame
      hint={
        isPagePublic
          ? 'Anyone with the link sees your menu, hours and promotions, always up to date.'
          : 'Turn it on for a link and a QR code. Diners see your menu, hours and promotions without an app.'
      }
    >
      <Toggle
        label="Public page"
        value={isPending ? variables : isPagePublic}
        isDisabled={isOffline || isPending || status !== 'published'}
        onChange={mutate}
      />
    </FieldFrame>
  );
}
