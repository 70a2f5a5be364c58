import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { promotionLists } from '@/src/api/lists';
import { subscribeToPromotion } from '@/src/api/promotions';
import { useList } from '@/src/hooks/sync/use-list';
import { useAccount } from '@/src/providers/account-provider';
import { useFirebase } from '@/src/providers/services-provider';
import { useStores } from '@/src/providers/state-provider';
import type { Promotion, PromotionByKind, PromotionKind } from '@/src/types/promotion';

interface PromotionState<TKind extends PromotionKind> {
  /** Undefined while loading, without an `id`, and if the record does not exist. */
  promotion: PromotionByKind[TKind] | undefined;
  isLoading: boolean;
}

/** Listens to one record: its absence from a list could mean only that its status has changed. */
export function usePromotion<TKind extends PromotionKind>(
  kind: TKind,
  id: string | undefined,
): PromotionState<TKind> {
  const { firestore } = useFirebase();
  const { uid } = useAccount();
  const { listenerRestartCount, reportListenerError } = useStore(useStores().connectionStore);
  const unfinished = useList(promotionLists[kind].unfinished) ?? [];
  const finished = useList(promotionLists[kind].finished) ?? [];
  const [serverRecords, setServerRecords] = useState<Promotion[]>();

  useEffect(() => {
    if (!id) return undefined;
    return subscribeToPromotion(firestore, kind, id, {
      onRecords: setServerRecords,
      onError: reportListenerError,
    });
  }, [firestore, kind, id, listenerRestartCount, reportListenerError]);

  const promotion = (serverRecords ?? [...unfinished, ...finished]).find(
    (record) => record.id === id && record.restaurantId === uid,
  );
  return {
    promotion: promotion as PromotionByKind[TKind] | undefined,
    isLoading: Boolean(id) && !promotion && !serverRecords,
  };
}
