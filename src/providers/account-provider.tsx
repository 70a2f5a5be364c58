import { createContext, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useStore, type StoreApi } from 'zustand';

import type { ApiClient } from '@/src/api/client';
import { UNKNOWN_OUTCOME_MESSAGE } from '@/src/lib/error-messages';
import { createDraftStore, type DraftState } from '@/src/storage/draft-store';
import type { Account } from '@/src/storage/session-store';

import { createListenerRegistry, type ListenerRegistry } from './listener-registry';
import { useRequiredContext } from './required-context';
import { useAuthClient } from './services-provider';
import { useFeedback, useStores } from './state-provider';

interface AccountScope extends Account {
  draftStore: StoreApi<DraftState>;
  apiClient: ApiClient;
  listenerRegistry: ListenerRegistry;
}

const AccountContext = createContext<AccountScope | null>(null);

/** The parent has to pass `account.uid` as `key`, because `resources` is created only once. */
export function AccountProvider({
  account,
  children,
}: PropsWithChildren<{ account: Account }>): ReactNode {
  const authClient = useAuthClient();
  const { connectionStore } = useStores();
  const { showToast } = useFeedback();
  const [resources] = useState(() => ({
    draftStore: createDraftStore(account.uid),
    listenerRegistry: createListenerRegistry(),
    apiClient: {
      ...authClient,
      restaurantId: account.uid,
      waitForReconnection(): Promise<void> {
        showToast(UNKNOWN_OUTCOME_MESSAGE);
        return connectionStore.getState().waitForReconnection();
      },
    },
  }));
  const scope = useMemo(() => ({ ...account, ...resources }), [account, resources]);
  const areDraftsLoaded = useStore(scope.draftStore, (state) => state.isLoaded);
  return <AccountContext value={scope}>{areDraftsLoaded && children}</AccountContext>;
}

export function useAccount(): AccountScope {
  return useRequiredContext(AccountContext, 'AccountContext');
}

export function useApiClient(): ApiClient {
  return useAccount().apiClient;
}
