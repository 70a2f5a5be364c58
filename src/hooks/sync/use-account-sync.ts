import { useEffect } from 'react';

import { useOwner } from '@/src/hooks/queries/account';
import { useCatalog } from '@/src/hooks/queries/catalog';
import { useLastDefined } from '@/src/hooks/use-last-defined';
import { useApiClient } from '@/src/providers/account-provider';
import { useFeedback } from '@/src/providers/state-provider';

import { useConnectionMonitor } from './use-connection-monitor';
import { useEmailSync } from './use-email-sync';

export const ACCOUNT_DELETED_MESSAGE = 'Your account and data have been deleted';

/** Firebase Auth reports a deleted user only when the ID token expires, up to an hour later. */
function useSignOutOnDeletion(): void {
  const { auth } = useApiClient();
  const { showToast } = useFeedback();
  const owner = useOwner();
  const hasOwnerExisted = useLastDefined(owner ?? undefined) !== undefined;
  const isDeleted = hasOwnerExisted && owner === null;

  useEffect(() => {
    if (!isDeleted) return;
    showToast(ACCOUNT_DELETED_MESSAGE);
    void auth.signOut();
  }, [isDeleted, auth, showToast]);
}

export function useAccountSync(): void {
  // This keeps the catalog's listeners open between screens, so that no navigation reads it again.
  useCatalog();
  useConnectionMonitor();
  useEmailSync();
  useSignOutOnDeletion();
}
