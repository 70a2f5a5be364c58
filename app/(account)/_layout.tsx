import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { DeletionProgressScreen } from '@/src/components/account/deletion-progress-screen';
import { useSignOut } from '@/src/components/account/use-sign-out';
import { LoadingScreen } from '@/src/components/layout/loading-state';
import { STACK_OPTIONS } from '@/src/components/layout/stack-options';
import { Button } from '@/src/components/ui/button';
import { useOptionalRestaurant, useOwner } from '@/src/hooks/queries/account';
import { useAccountSync } from '@/src/hooks/sync/use-account-sync';
import { useLastDefined } from '@/src/hooks/use-last-defined';
import { AccountProvider } from '@/src/providers/account-provider';
import { useIsOffline, useSessionAccount } from '@/src/providers/state-provider';

function AccountStack(): ReactNode {
  useAccountSync();
  const signOut = useSignOut();
  const isOffline = useIsOffline();
  const owner = useLastDefined(useOwner() ?? undefined);
  const restaurant = useOptionalRestaurant();
  // `restaurant` becomes null again only when the account is deleted, which must not open the setup.
  const hasRestaurant = useLastDefined(restaurant ?? undefined) !== undefined;

  if (owner?.isBeingDeleted) return <DeletionProgressScreen />;
  if (restaurant === undefined) {
    return (
      <LoadingScreen
        title="Platebell"
        isTopLevel
        actions={isOffline && <Button variant="link" label="Sign out" onPress={signOut} />}
      />
    );
  }
  return (
    <Stack screenOptions={STACK_OPTIONS}>
      <Stack.Protected guard={hasRestaurant}>
        <Stack.Screen name="(restaurant)" />
      </Stack.Protected>
      <Stack.Protected guard={!hasRestaurant}>
        <Stack.Screen name="setup" />
      </Stack.Protected>
    </Stack>
  );
}

export default function AccountLayout(): ReactNode {
  const account = useSessionAccount();
  if (!account) return null;
  return (
    <AccountProvider key={account.uid} account={account}>
      <AccountStack />
    </AccountProvider>
  );
}
