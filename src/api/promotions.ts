import type { Firestore, Unsubscribe } from 'firebase/firestore';

import { pickChangedFields } from '@/src/lib/changed-fields';
import { getPromotionKind, isHappyHour, PROMOTION_COLLECTIONS } from '@/src/lib/promotions/kinds';
import { mergePromotionEdit, type PromotionEdit } from '@/src/lib/promotions/merge-edit';
import type { ClockSettings } from '@/src/types/display';
import type { Promotion, PromotionKind } from '@/src/types/promotion';

import { guardAgainstOverlap } from './happy-hours';
import { subscribeToDocument, type ListObserver } from './listeners';
import { getReference } from './references';
import { commitWrites } from './transaction';

const WITHDRAWN_STATUSES = { offer: 'archived', event: 'cancelled', happyHour: 'paused' } as const;

export function subscribeToPromotion(
  firestore: Firestore,
  kind: PromotionKind,
  id: string,
  observer: ListObserver<Promotion>,
): Unsubscribe {
  return subscribeToDocument(getReference(firestore, PROMOTION_COLLECTIONS[kind], id), observer);
}

export function savePromotion(
  firestore: Firestore,
  edit: PromotionEdit,
  clock: ClockSettings,
): Promise<void> {
  const collectionName = PROMOTION_COLLECTIONS[edit.kind];
  return commitWrites(firestore, async (transaction) => {
    const stored = await transaction.get(collectionName, edit.id);
    const promotion = mergePromotionEdit(stored, edit, new Date());
    if (isHappyHour(promotion)) await guardAgainstOverlap(firestore, transaction, promotion, clock);

    if (stored) transaction.update(collectionName, edit.id, pickChangedFields(stored, promotion));
    else transaction.set(collectionName, promotion);
  });
}

export function saveDuplicate(firestore: Firestore, duplicate: Promotion): Promise<void> {
  const collectionName = PROMOTION_COLLECTIONS[getPromotionKind(duplicate)];
  return commitWrites(firestore, (transaction) => transaction.set(collectionName, duplicate));
}

/** Archives an offer, cancels an event or pauses a happy hour. */
export function withdrawPromotion(
  firestore: Firestore,
  kind: PromotionKind,
  id: string,
): Promise<void> {
  return commitWrites(firestore, (transaction) =>
    transaction.update(PROMOTION_COLLECTIONS[kind], id, { status: WITHDRAWN_STATUSES[kind] }),
  );
}

export function deletePromotion(
  firestore: Firestore,
  kind: PromotionKind,
  id: string,
): Promise<void> {
  return commitWrites(firestore, (transaction) =>
    transaction.delete(PROMOTION_COLLECTIONS[kind], id),
  );
}
