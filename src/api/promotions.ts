import { limit, orderBy, where, type Unsubscribe } from 'firebase/firestore';

import { ConflictError, OverlapError, RecordDeletedError, UserError } from '@/src/lib/errors';
import { applyPromotionEdit, type PromotionEdit } from '@/src/lib/promotions/apply-edit';
import { findOverlappingHappyHour } from '@/src/lib/promotions/happy-hour-schedule';
import {
  hasValidItems,
  isItemPromotion,
  listLinkedItemIds,
  removeMissingItems,
} from '@/src/lib/promotions/item-links';
import {
  FINISHED_STATUSES,
  PROMOTION_COLLECTIONS,
  UNFINISHED_STATUSES,
} from '@/src/lib/promotions/kinds';
import { createSuccessor, isRepeating } from '@/src/lib/promotions/recurrence';
import { hasEnded, isPublishedAndUnfinished } from '@/src/lib/promotions/status';
import { assertSettingsUnchanged } from '@/src/lib/records/conflicts';
import type { HappyHour, Offer, Promotion, PromotionKind } from '@/src/types/promotion';
import type { Restaurant } from '@/src/types/restaurant';

import type { ApiClient } from './client';
import { subscribeToRecords, type Observer } from './listeners';
import { readMenuItems } from './menu/items';
import { commitRestaurantWrites } from './transactions/commit-writes';
import type { RecordTransaction } from './transactions/record-transaction';

const WITHDRAWN_STATUSES = { offer: 'archived', event: 'cancelled', happyHour: 'paused' } as const;

export function subscribeToUnfinishedPromotions(
  client: ApiClient,
  kind: PromotionKind,
  observer: Observer<Promotion[]>,
): Unsubscribe {
  return subscribeToRecords(
    client,
    PROMOTION_COLLECTIONS[kind],
    [where('status', 'in', UNFINISHED_STATUSES[kind])],
    observer,
  );
}

export function subscribeToFinishedPromotions(
  client: ApiClient,
  kind: PromotionKind,
  maxCount: number,
  observer: Observer<Promotion[]>,
): Unsubscribe {
  const constraints = [
    where('status', 'in', FINISHED_STATUSES[kind]),
    orderBy('endsAt', 'desc'),
    limit(maxCount),
  ];
  return subscribeToRecords(client, PROMOTION_COLLECTIONS[kind], constraints, observer);
}

export async function readUnfinishedPromotions(
  transaction: RecordTransaction,
  kinds: PromotionKind[],
): Promise<Promotion[]> {
  const promotionLists = await Promise.all(
    kinds.map((kind) =>
      transaction.query(
        PROMOTION_COLLECTIONS[kind],
        where('status', 'in', UNFINISHED_STATUSES[kind]),
      ),
    ),
  );
  return promotionLists.flat();
}

/** Returns `promotion` without deleted items, or throws if the stored items make it invalid. */
async function checkLinkedItems(
  transaction: RecordTransaction,
  promotion: Offer | HappyHour,
): Promise<Promotion> {
  const itemsById = await readMenuItems(transaction, listLinkedItemIds(promotion));
  if (hasValidItems(promotion, itemsById)) return removeMissingItems(promotion, itemsById);
  throw new UserError(
    'One of its items has just been repriced or deleted. Check it and try again.',
  );
}

async function assertNoOverlap(
  transaction: RecordTransaction,
  happyHour: HappyHour,
  now: Date,
): Promise<void> {
  const activeHappyHours = await transaction.query('happyHours', where('status', '==', 'active'));
  const overlappingHappyHour = findOverlappingHappyHour(
    happyHour,
    activeHappyHours.filter((activeHappyHour) => !hasEnded(activeHappyHour, now)),
  );
  if (overlappingHappyHour) throw new OverlapError(overlappingHappyHour);
}

/** `settings` are those with which the form converted its prices and times. */
export function savePromotion(
  client: ApiClient,
  edit: PromotionEdit,
  settings: Pick<Restaurant, 'currency' | 'timeZone'>,
): Promise<void> {
  const collectionName = PROMOTION_COLLECTIONS[edit.fields.kind];
  return commitRestaurantWrites(client, async (transaction, restaurant) => {
    const now = new Date();
    assertSettingsUnchanged(restaurant, settings);
    const storedPromotion = await transaction.get(collectionName, edit.id);
    let promotion = applyPromotionEdit(storedPromotion, edit, restaurant.id, now);

    if (isItemPromotion(promotion) && isPublishedAndUnfinished(promotion, now)) {
      promotion = await checkLinkedItems(transaction, promotion);
    }
    if (promotion.kind === 'happyHour' && promotion.status === 'active') {
      await assertNoOverlap(transaction, promotion, now);
    }

    if (storedPromotion) {
      transaction.updateChangedFields(collectionName, storedPromotion, promotion);
    } else transaction.set(collectionName, promotion);
    if (promotion.kind === 'happyHour') {
      transaction.update('restaurants', restaurant.id, {
        happyHourRevision: restaurant.happyHourRevision + 1,
      });
    }
  });
}

export function saveDuplicate(client: ApiClient, duplicate: Promotion): Promise<void> {
  return commitRestaurantWrites(client, async (transaction) =>
    transaction.set(PROMOTION_COLLECTIONS[duplicate.kind], duplicate),
  );
}

/**
 * Archives an offer, cancels an event or pauses a happy hour. A repeating record continues next
 * week under `successorId` if that is given, and otherwise stops repeating.
 */
export function withdrawPromotion(
  client: ApiClient,
  promotion: Promotion,
  successorId?: string,
): Promise<void> {
  const collectionName = PROMOTION_COLLECTIONS[promotion.kind];
  return commitRestaurantWrites(client, async (transaction, { timeZone }) => {
    const storedPromotion = await transaction.get(collectionName, promotion.id);
    if (!storedPromotion) throw new RecordDeletedError();
    // The owner chose `successorId` for `promotion`, so a `recurrence` that has since been added or
    // removed is a conflict.
    if (isRepeating(storedPromotion) !== isRepeating(promotion)) throw new ConflictError();
    transaction.updateChangedFields(collectionName, storedPromotion, {
      status: WITHDRAWN_STATUSES[promotion.kind],
    });
    if (storedPromotion.kind === 'happyHour' || !storedPromotion.recurrence) return;

    transaction.update(collectionName, promotion.id, { recurrence: null });
    const successor =
      successorId && createSuccessor(storedPromotion, successorId, new Date(), timeZone);
    if (successor) {
      transaction.set(
        collectionName,
        isItemPromotion(successor) ? await checkLinkedItems(transaction, successor) : successor,
      );
    }
  });
}

export function deletePromotion(client: ApiClient, { kind, id }: Promotion): Promise<void> {
  return commitRestaurantWrites(client, async (transaction) =>
    transaction.delete(PROMOTION_COLLECTIONS[kind], id),
  );
}
