import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';
import { useIsFocused } from 'expo-router';

import { subscribeToRecord } from '@/src/api/listeners';
import {
  fetchPushStatus,
  subscribeToPromotionLogs,
  subscribeToPushLogs,
  subscribeToScheduledPushes,
} from '@/src/api/pushes';
import { getPushLogId } from '@/src/lib/pushes/push-log';
import { listPendingPushes } from '@/src/lib/pushes/scheduling';
import { useApiClient } from '@/src/providers/account-provider';
import { useIsOffline } from '@/src/providers/state-provider';
import { openListCopy } from '@/src/storage/offline-copy';
import type { PushLog, PushStatus, ScheduledPush } from '@/src/types/push';

import { useLiveQuery } from './use-live-query';
import { usePagedQuery, type PagedList } from './use-paged-query';

const STATUS_RETRY_INTERVAL_MS = 5000;
const FOLLOWER_COUNT_INTERVAL_MS = 5 * millisecondsInMinute;

export function useLastPush(): PushLog | undefined {
  const name = 'pushLogs-last';
  return useLiveQuery<PushLog[]>({
    name,
    subscribe: (client, observer) => subscribeToPushLogs(client, 1, observer),
    openOfflineCopy: (uid) => openListCopy(uid, 'pushLogs', name),
  })?.[0];
}

export function usePushHistory(): PagedList<PushLog> {
  const name = 'pushLogs-history';
  return usePagedQuery({
    name,
    subscribe: subscribeToPushLogs,
    openOfflineCopy: (uid) => openListCopy(uid, 'pushLogs', name),
  });
}

/** Returns undefined while loading, and null until the server has accepted `requestId`. */
export function usePushLog(requestId: string): PushLog | null | undefined {
  return useLiveQuery<PushLog | null>({
    name: `pushLogs/${requestId}`,
    subscribe: (client, observer) =>
      subscribeToRecord(client, 'pushLogs', getPushLogId(client.restaurantId, requestId), observer),
  });
}

/** Returns null after a failure, which neither marks the app as offline nor is shown to the owner. */
export function useFollowerCount(): number | null | undefined {
  const client = useApiClient();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: [client.restaurantId, 'followerCount'],
    queryFn: () =>
      fetchPushStatus(client).then(
        ({ followerCount }) => followerCount,
        () => null,
      ),
    enabled: !useIsOffline() && isFocused,
    staleTime: FOLLOWER_COUNT_INTERVAL_MS,
    refetchInterval: FOLLOWER_COUNT_INTERVAL_MS,
  }).data;
}

/** Fetches again after a failure, and at `nextSlotAt`. */
export function usePushStatus(): UseQueryResult<PushStatus> {
  const client = useApiClient();
  return useQuery({
    queryKey: ['pushStatus'],
    queryFn: () => fetchPushStatus(client),
    enabled: !useIsOffline(),
    refetchInterval: ({ state }) => {
      if (state.error) return STATUS_RETRY_INTERVAL_MS;
      const nextSlotAt = state.data?.nextSlotAt;
      return nextSlotAt ? Math.max(millisecondsInSecond, nextSlotAt - state.dataUpdatedAt) : false;
    },
  });
}

export function usePromotionLogs(promotionId: string): PushLog[] | undefined {
  return useLiveQuery<PushLog[]>({
    name: `pushLogs-promotion/${promotionId}`,
    subscribe: (client, observer) => subscribeToPromotionLogs(client, promotionId, observer),
  });
}

export function useScheduledPushes(): ScheduledPush[] | undefined {
  const name = 'scheduledPushes';
  return useLiveQuery({
    name,
    subscribe: subscribeToScheduledPushes,
    openOfflineCopy: (uid) => openListCopy(uid, name, name),
  });
}

export function usePendingPushes(promotionId: string | undefined): ScheduledPush[] {
  return listPendingPushes(useScheduledPushes() ?? []).filter(
    ({ sourceId }) => sourceId === promotionId,
  );
}
