import type { ReactNode } from 'react';

import { AccountRows } from '@/src/components/account/account-rows';
import { useAccountBack } from '@/src/components/account/use-account-back';
import { Screen } from '@/src/components/layout/screen';
import { ScrollContent } from '@/src/components/layout/scroll-content';

/** The setup links to this route, because the Profile tab does not exist yet. */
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
