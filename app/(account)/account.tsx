import type { ReactNode } from 'react';

import { Screen } from '@/src/components/layout/screen';
import { ScrollContent } from '@/src/components/layout/scroll-content';
import { AccountRows } from '@/src/components/profile/account-rows';

/** Reached from the setup, where there is no Profile tab yet. */
export default function AccountRoute(): ReactNode {
  return (
    <Screen title="Account">
      <ScrollContent>
        <AccountRows />
      </ScrollContent>
    </Screen>
  );
}
