import {
  keepPreviousData,
  skipToken,
  useQuery,
  useQueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import type { ApiClient } from '@/src/api/client';
import type { Observer } from '@/src/api/listeners';
import { useAccount } from '@/src/providers/account-provider';
import { useStores } from '@/src/providers/state-provider';
import type { OfflineCopy } from '@/src/storage/offline-copy';

export interface LiveQueryOptions<TData> {
  /** All callers with the same `name` share one listener and one entry of the query cache. */
  name: string;
  subscribe(client: ApiClient, observer: Observer<TData>): () => void;
  openOfflineCopy?(uid: string): OfflineCopy<TData>;
  isEnabled?: boolean;
  /** This keeps the data of the previous `name` until that of the new one has loaded. */
  keepsPreviousData?: boolean;
}

export function getLiveQueryKey(uid: string, name: string): QueryKey {
  return [uid, name];
}

/** Returns the offline copy and then each snapshot of a listener, or undefined before either. */
export function useLiveQuery<TData>({
  name,
  subscribe,
  openOfflineCopy,
  isEnabled = true,
  keepsPreviousData,
}: LiveQueryOptions<TData>): TData | undefined {
  const { uid, apiClient, listenerRegistry } = useAccount();
  const { connectionStore } = useStores();
  const restartCount = useStore(connectionStore, (state) => state.listenerRestartCount);
  const queryClient = useQueryClient();
  const queryKey = getLiveQueryKey(uid, name);

  const startListener = useEffectEvent(() => {
    // A failure of `offlineCopy` is only logged, because the listener supplies the same data.
    const offlineCopy = openOfflineCopy?.(uid);
    offlineCopy
      ?.load()
      .then((storedData) => {
        if (queryClient.getQueryData(queryKey) === undefined) {
          queryClient.setQueryData(queryKey, storedData);
        }
      })
      .catch(console.warn);

    return subscribe(apiClient, {
      onData(data) {
        queryClient.setQueryData(queryKey, data);
        offlineCopy?.save(data).catch(console.warn);
      },
      onError: connectionStore.getState().reportListenerError,
    });
  });

  useEffect(() => {
    if (!isEnabled) return undefined;
    return listenerRegistry.retainListener(`${name}#${restartCount}`, () => startListener());
  }, [listenerRegistry, name, restartCount, isEnabled]);

  return useQuery<TData>({
    queryKey,
    queryFn: skipToken,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  }).data;
}
