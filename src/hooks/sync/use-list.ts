import { skipToken, useQuery, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { ListDefinition } from '@/src/api/lists';
import { useAccount } from '@/src/providers/account-provider';
import { useFirebase } from '@/src/providers/services-provider';
import { useStores } from '@/src/providers/state-provider';
import { getAccountKey } from '@/src/storage/account-storage';
import { createListWriter, loadList } from '@/src/storage/list-persister';

export function getListQueryKey(uid: string, list: ListDefinition<unknown>): QueryKey {
  return [uid, list.name];
}

/** Feeds the query cache from the list's offline copy, then from its listener. */
export function useListSubscription<TRecord>(
  list: ListDefinition<TRecord>,
  maxCount?: number,
): void {
  const { firestore } = useFirebase();
  const { uid } = useAccount();
  const { connectionStore } = useStores();
  const restartCount = useStore(connectionStore, (state) => state.listenerRestartCount);
  const queryClient = useQueryClient();

  useEffect(() => {
    const queryKey = getListQueryKey(uid, list);
    const storageKey = getAccountKey(uid, list.name);
    const writeList = createListWriter(storageKey);

    // A storage failure costs only the offline copy.
    if (!queryClient.getQueryData(queryKey)) {
      loadList<TRecord>(storageKey)
        .then((stored) => queryClient.setQueryData<TRecord[]>(queryKey, (live) => live ?? stored))
        .catch(console.warn);
    }

    function onRecords(records: TRecord[]): void {
      queryClient.setQueryData(queryKey, records);
      writeList(records).catch(console.warn);
    }
    const onError = connectionStore.getState().reportListenerError;
    return list.subscribe(firestore, uid, { onRecords, onError }, maxCount);
  }, [list, maxCount, restartCount, firestore, uid, queryClient, connectionStore]);
}

/** Reads a list that a `useListSubscription` feeds. Undefined until it has loaded. */
export function useList<TRecord>(list: ListDefinition<TRecord>): TRecord[] | undefined {
  const { uid } = useAccount();
  return useQuery<TRecord[]>({ queryKey: getListQueryKey(uid, list), queryFn: skipToken }).data;
}
