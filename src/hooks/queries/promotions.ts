import { subscribeToRecord } from '@/src/api/listeners';
import {
  subscribeToFinishedPromotions,
  subscribeToUnfinishedPromotions,
} from '@/src/api/promotions';
import { hasKind, PROMOTION_COLLECTIONS } from '@/src/lib/promotions/kinds';
import { useAccount } from '@/src/providers/account-provider';
import { useIsOffline } from '@/src/providers/state-provider';
import { openListCopy } from '@/src/storage/offline-copy';
import type { Promotion, PromotionByKind, PromotionKind } from '@/src/types/promotion';

import { useLiveQuery } from './use-live-query';
import { usePagedQuery, type PagedList } from './use-paged-query';

export function useUnfinishedPromotions(kind: PromotionKind): Promotion[] | undefined {
  const collectionName = PROMOTION_COLLECTIONS[kind];
  const name = `${collectionName}-unfinished`;
  return useLiveQuery<Promotion[]>({
    name,
    subscribe: (client, observer) => subscribeToUnfinishedPromotions(client, kind, observer),
    openOfflineCopy: (uid) => openListCopy(uid, collectionName, name),
  });
}

export function useFinishedPromotions(kind: PromotionKind, isEnabled = true): PagedList<Promotion> {
  const collectionName = PROMOTION_COLLECTIONS[kind];
  const name = `${collectionName}-finished`;
  return usePagedQuery<Promotion>({
    name,
    subscribe: (client, maxCount, observer) =>
      subscribeToFinishedPromotions(client, kind, maxCount, observer),
    openOfflineCopy: (uid) => openListCopy(uid, collectionName, name),
    isEnabled,
  });
}

/** Returns the first page of ended and cancelled events, latest end first. */
export function useFinishedEvents(): Promotion[] | undefined {
  return useFinishedPromotions('event').records;
}

/**
 * Returns undefined while loading, and null if the restaurant has no such record. The document has
 * its own listener, because a record also leaves a list when its status changes.
 */
export function usePromotion<TKind extends PromotionKind>(
  kind: TKind,
  id: string | undefined,
): PromotionByKind[TKind] | null | undefined {
  const { uid } = useAccount();
  const livePromotion = useLiveQuery<Promotion | null>({
    name: `${kind}/${id}`,
    subscribe: (client, observer) =>
      subscribeToRecord(client, PROMOTION_COLLECTIONS[kind], id ?? '', observer),
    isEnabled: Boolean(id),
  });
  const unfinishedPromotions = useUnfinishedPromotions(kind) ?? [];
  const finishedPromotions = useFinishedPromotions(kind, useIsOffline()).records ?? [];
  if (!id || livePromotion === null) return null;

  const promotion =
    livePromotion ??
    [...unfinishedPromotions, ...finishedPromotions].find((record) => record.id === id);
  if (!promotion) return undefined;
  return hasKind(promotion, kind) && promotion.restaurantId === uid ? promotion : null;
}
