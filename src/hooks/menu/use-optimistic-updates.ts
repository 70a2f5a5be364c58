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

/** Reached only if another device overwrites the update first, or the listener is stalled. */
const LISTENER_TIMEOUT_MS = 3000;

interface OptimisticUpdates<TUpdate> {
  /** The updates to show on top of the list, oldest first. A failed one is removed. */
  pendingUpdates: TUpdate[];
  /** Rejects if the write fails; the caller shows the error. */
  saveUpdates(updates: TUpdate[]): Promise<void>;
}

/** A transaction can resolve before the listener delivers it; until then the list is stale. */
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

/** Writes with the same `scopeId` run one after another, so the last one wins. */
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
        // Scheduled with react-query's notifications, so that it renders together with the new list.
        notifyManager.schedule(() => setPendingUpdates((current) => difference(current, updates)));
      }
    },
    [mutateAsync],
  );

  return { pendingUpdates, saveUpdates };
}
