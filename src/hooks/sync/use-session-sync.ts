import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { subscribeToAccount } from '@/src/api/auth';
import { useAuthClient } from '@/src/providers/services-provider';
import { useSessionAccount, useStores } from '@/src/providers/state-provider';
import { removeOtherAccounts } from '@/src/storage/account-storage';

/**
 * Copies the Auth state to `sessionStore`, and returns true once `account` is no longer undefined.
 */
export function useSessionSync(): boolean {
  const { auth } = useAuthClient();
  const { sessionStore, connectionStore, feedbackStore } = useStores();
  const queryClient = useQueryClient();
  const account = useSessionAccount();
  const isSessionKnown = account !== undefined;
  const uid = account?.uid;

  useEffect(
    () => subscribeToAccount(auth, (newAccount) => sessionStore.setState({ account: newAccount })),
    [auth, sessionStore],
  );

  // This effect also runs at start-up, in case the app was terminated before `removeOtherAccounts`
  // finished.
  useEffect(() => {
    if (!isSessionKnown) return;
    void removeOtherAccounts(uid);
    connectionStore.setState({ isServerUnreachable: false, hasListenerFailed: false });
    const { resolveChoice, hideToast } = feedbackStore.getState();
    resolveChoice?.(undefined);
    if (uid) hideToast();
    else queryClient.removeQueries();
  }, [isSessionKnown, uid, queryClient, connectionStore, feedbackStore]);

  return isSessionKnown;
}
