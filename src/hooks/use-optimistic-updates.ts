import {
  notifyManager,
  QueryObserver,
  useMutation,
  useQueryClient,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { difference } from 'es-toolkit/array';
import { useCallback, useState } from 'react';

import type { ApiClient } from '@/src/api/client';
import { getLiveQueryKey } from '@/src/hooks/queries/use-live-query';
import { areUpdatesApplied, type RecordUpdate } from '@/src/lib/records/updates';
import { useAccount } from '@/src/providers/account-provider';

/**
 * `waitForListener` reaches this timeout only if the listener is stalled or another device
 * overwrites the update.
 */
const LISTENER_TIMEOUT_MS = 3000;

interface OptimisticUpdates<TUpdate> {
  /** These updates are not in the list yet, and are ordered from oldest to newest. */
  pendingUpdates: TUpdate[];
  /** Rejects if the write fails; the caller shows the error. */
  saveUpdates(updates: TUpdate[]): Promise<void>;
}

/**
 * Resolves when the query has `updates`, because a transaction can resolve before its snapshot
 * arrives.
 */
function waitForListener(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updates: RecordUpdate[],
): Promise<void> {
  return new Promise((resolve) => {
    const observer = new QueryObserver<{ id: string }[]>(queryClient, { queryKey, enabled: false });
    const timer = setTimeout(stopWaiting, LISTENER_TIMEOUT_MS);

    function stopWaiting(): void {
      clearTimeout(timer);
      observer.destroy();
      resolve();
    }
    function checkRecords(): void {
      if (areUpdatesApplied(observer.getCurrentResult().data ?? [], updates)) stopWaiting();
    }
    observer.subscribe(checkRecords);
    checkRecords();
  });
}

/** Writes with the same `scopeId` run in sequence, so the last one determines the stored value. */
export function useOptimisticUpdates<TUpdate extends RecordUpdate>(
  queryName: string,
  writeUpdates: (client: ApiClient, updates: TUpdate[]) => Promise<void>,
  scopeId = queryName,
): OptimisticUpdates<TUpdate> {
  const { uid, apiClient } = useAccount();
  const queryClient = useQueryClient();
  const [pendingUpdates, setPendingUpdates] = useState<TUpdate[]>([]);

  const { mutateAsync } = useMutation({
    scope: { id: scopeId },
    meta: { showsErrorInline: true },
    mutationFn: async (updates: TUpdate[]) => {
      await writeUpdates(apiClient, updates);
      await waitForListener(queryClient, getLiveQueryKey(uid, queryName), updates);
    },
  });

  const saveUpdates = useCallback(
    async (updates: TUpdate[]) => {
      setPendingUpdates((current) => [...current, ...updates]);
      try {
        await mutateAsync(updates);
      } finally {
        // `notifyManager.schedule` removes the updates in the same render that shows the new list.
        notifyManager.schedule(() => setPendingUpdates((current) => difference(current, updates)));
      }
    },
    [mutateAsync],
  );

  return { pendingUpdates, saveUpdates };
}
