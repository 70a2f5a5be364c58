import { useEffect } from 'react';
import { AppState } from 'react-native';

import { fetchAccount } from '@/src/api/auth';
import { callFunction } from '@/src/api/callables';
import { ownerList } from '@/src/api/lists';
import { useAccount } from '@/src/providers/account-provider';
import { useFirebase } from '@/src/providers/services-provider';
import { useStores } from '@/src/providers/state-provider';

import { useList } from './use-list';

/** Picks up a verification or a change of the address, both of which are completed in a browser. */
export function useEmailSync(): void {
  const { auth, functions } = useFirebase();
  const { sessionStore } = useStores();
  const { email, isEmailVerified } = useAccount();
  const owner = useList(ownerList)?.[0];
  const isOwnerEmailStale = owner !== undefined && owner.email !== email;

  useEffect(() => {
    if (isEmailVerified) return undefined;
    const subscription = AppState.addEventListener('change', async (appState) => {
      if (appState !== 'active') return;
      const account = await fetchAccount(auth).catch(console.warn);
      if (account && account.uid === auth.currentUser?.uid) sessionStore.setState({ account });
    });
    return () => subscription.remove();
  }, [auth, isEmailVerified, sessionStore]);

  useEffect(() => {
    if (isOwnerEmailStale) callFunction(functions, 'updateOwnerEmail', null).catch(console.warn);
  }, [functions, isOwnerEmailStale]);
}
