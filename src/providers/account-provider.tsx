import { createContext, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useStore, type StoreApi } from 'zustand';

import { createDraftStore, type DraftState } from '@/src/storage/draft-store';
import type { Account } from '@/src/storage/session-store';

import { useRequiredContext } from './required-context';

interface AccountScope extends Account {
  draftStore: StoreApi<DraftState>;
}

const AccountContext = createContext<AccountScope | null>(null);

/** Must be keyed by `account.uid`. */
export function AccountProvider({
  account,
  children,
}: PropsWithChildren<{ account: Account }>): ReactNode {
  const [draftStore] = useState(() => createDraftStore(account.uid));
  const scope = useMemo(() => ({ ...account, draftStore }), [account, draftStore]);
  const areDraftsLoaded = useStore(scope.draftStore, (state) => state.isLoaded);
  return <AccountContext value={scope}>{areDraftsLoaded && children}</AccountContext>;
}

export function useAccount(): AccountScope {
  return useRequiredContext(AccountContext, 'AccountContext');
}
