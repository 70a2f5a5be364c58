import {
  notifyManager,
  QueryObserver,
  useMutation,
  useQueryClient,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { difference } from 'es-toolkit/array';
import type { Firestore } from 'firebase/firestore';
import { useCallback, useState } from 'react';

import type { ListDefinition } from '@/src/api/lists';
import { areUpdatesApplied, type RecordUpdate } from '@/src/lib/record-updates';
import { useAccount } from '@/src/providers/account-provider';
import { useFirebase } from '@/src/providers/services-provider';

import { getListQueryKey } from './use-list';

/** Reached only if another device overwrites the update first, or the listener is stalled. */
const LISTENER_TIMEOUT_MS = 3000;

interface OptimisticUpdates<TUpdate> {
  /** The updates to show on top of the list, oldest first. A failed one is removed. */
  pendingUpdates: TUpdate[];
  /** Resolves to whether the updates were saved. */
  saveUpdates(updates: TUpdate[]): Promise<boolean>;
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
  list: ListDefinition<unknown>,
  writeUpdates: (firestore: Firestore, updates: TUpdate[]) => Promise<void>,
  scopeId = list.name,
): OptimisticUpdates<TUpdate> {
  const { firestore } = useFirebase();
  const { uid } = useAccount();
  const queryClient = useQueryClient();
  const [pendingUpdates, setPendingUpdates] = useState<TUpdate[]>([]);

  const { mutateAsync } = useMutation({
    scope: { id: scopeId },
    mutationFn: async (updates: TUpdate[]) => {
      await writeUpdates(firestore, updates);
      await waitForListener(queryClient, getListQueryKey(uid, list), updates);
    },
  });

  const saveUpdates = useCallback(
    async (updates: TUpdate[]) => {
      setPendingUpdates((current) => [...current, ...updates]);
      try {
        await mutateAsync(updates);
        return true;
      } catch {
        return false; // The query client has shown the error.
      } finally {
        // Scheduled with react-query's notifications, so that it renders together with the new list.
        notifyManager.schedule(() => setPendingUpdates((current) => difference(current, updates)));
      }
    },
    [mutateAsync],
  );

  return { pendingUpdates, saveUpdates };
}
