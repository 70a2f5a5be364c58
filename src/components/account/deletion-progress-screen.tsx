import type { ReactNode } from 'react';

import { Screen } from '@/src/components/layout/screen';
import { Button } from '@/src/components/ui/button';
import { EmptyState } from '@/src/components/ui/empty-state';
import { useApiClient } from '@/src/providers/account-provider';

export function DeletionProgressScreen(): ReactNode {
  const { auth } = useApiClient();

  return (
    <Screen title="Platebell" isTopLevel>
      <EmptyState
        icon="trash-outline"
        tone="error"
        title="Your account is being deleted"
        message="This finishes by itself within a few minutes, even if you close the app."
      >
        <Button label="Sign out" variant="secondary" onPress={() => auth.signOut()} />
      </EmptyState>
    </Screen>
  );
}
