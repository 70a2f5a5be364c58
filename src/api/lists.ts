import {
  limit,
  orderBy,
  where,
  type Firestore,
  type QueryConstraint,
  type Unsubscribe,
} from 'firebase/firestore';

import {
  FINISHED_STATUSES,
  PROMOTION_COLLECTIONS,
  UNFINISHED_STATUSES,
} from '@/src/lib/promotions/kinds';
import type { Promotion, PromotionKind } from '@/src/types/promotion';
import type { CollectionName, RecordByCollection } from '@/src/types/records';

import { subscribeToDocument, subscribeToQuery, type ListObserver } from './listeners';
import { getReference, queryByRestaurant } from './references';

/** A live list of one account's records. */
export interface ListDefinition<TRecord> {
  /** Part of the storage key of the list's offline copy. */
  name: string;
  subscribe(
    firestore: Firestore,
    uid: string,
    observer: ListObserver<TRecord>,
    maxCount?: number,
  ): Unsubscribe;
}

function defineOwnDocument<TName extends CollectionName>(
  collectionName: TName,
): ListDefinition<RecordByCollection[TName]> {
  return {
    name: collectionName,
    subscribe: (firestore, uid, observer) =>
      subscribeToDocument(getReference(firestore, collectionName, uid), observer),
  };
}

function defineQuery<TName extends CollectionName>(
  collectionName: TName,
  variant = 'all',
  constraints: QueryConstraint[] = [],
): ListDefinition<RecordByCollection[TName]> {
  return {
    name: `${collectionName}-${variant}`,
    subscribe(firestore, uid, observer, maxCount) {
      const allConstraints = maxCount ? [...constraints, limit(maxCount)] : constraints;
      return subscribeToQuery(
        queryByRestaurant(firestore, collectionName, uid, ...allConstraints),
        observer,
      );
    },
  };
}

function definePromotionLists(
  kind: PromotionKind,
): Record<'unfinished' | 'finished', ListDefinition<Promotion>> {
  const collectionName = PROMOTION_COLLECTIONS[kind];
  return {
    unfinished: defineQuery(collectionName, 'unfinished', [
      where('status', 'in', UNFINISHED_STATUSES[kind]),
    ]),
    finished: defineQuery(collectionName, 'finished', [
      where('status', 'in', FINISHED_STATUSES[kind]),
      orderBy('endsAt', 'desc'),
    ]),
  };
}

export const ownerList = defineOwnDocument('owners');
export const restaurantList = defineOwnDocument('restaurants');
export const categoryList = defineQuery('menuCategories');
export const menuItemList = defineQuery('menuItems');
export const lastPushList = defineQuery('pushLogs', 'last', [orderBy('sentAt', 'desc'), limit(1)]);
export const pushHistoryList = defineQuery('pushLogs', 'history', [orderBy('sentAt', 'desc')]);
export const promotionLists = {
  offer: definePromotionLists('offer'),
  event: definePromotionLists('event'),
  happyHour: definePromotionLists('happyHour'),
};
