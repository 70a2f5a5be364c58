import { useEffect } from 'react';
import { AppState } from 'react-native';

import { fetchAccount } from '@/src/api/auth';
import { updateOwnerEmail } from '@/src/api/owner';
import { useOwner } from '@/src/hooks/queries/account';
import { useAccount, useApiClient } from '@/src/providers/account-provider';
import { useStores } from '@/src/providers/state-provider';

/** Picks up a verification or a change of the address, both of which are completed in a browser. */
export function useEmailSync(): void {
  const client = useApiClient();
  const { sessionStore } = useStores();
  const { email, isEmailVerified } = useAccount();
  const owner = useOwner();
  const isOwnerEmailStale = owner ? owner.email !== email : false;

  useEffect(() => {
    if (isEmailVerified) return undefined;
    const subscription = AppState.addEventListener('change', async (appState) => {
      if (appState !== 'active') return;
      const account = await fetchAccount(client).catch(console.warn);
      if (account && account.uid === client.auth.currentUser?.uid) {
        sessionStore.setState({ account });
      }
    });
    return () => subscription.remove();
  }, [client, isEmailVerified, sessionStore]);

  useEffect(() => {
    if (isOwnerEmailStale) updateOwnerEmail(client).catch(console.warn);
  }, [client, isOwnerEmailStale]);
}
