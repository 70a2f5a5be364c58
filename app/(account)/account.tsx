import type { ReactNode } from 'react';

import { Screen } from '@/src/components/layout/screen';
import { ScrollContent } from '@/src/components/layout/scroll-content';
import { AccountRows } from '@/src/components/profile/account-rows';
import { useAccountBack } from '@/src/hooks/profile/use-account-back';

/** Reached from the setup, where there is no Profile tab yet. */
export default function AccountRoute(): ReactNode {
  const goBack = useAccountBack();
  return (
    <Screen title="Account" onBack={goBack}>
      <ScrollContent>
        <AccountRows />
      </ScrollContent>
    </Screen>
  );
}
