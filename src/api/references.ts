import {
  collection,
  doc,
  query,
  where,
  type DocumentReference,
  type Firestore,
  type Query,
  type QueryConstraint,
} from 'firebase/firestore';

import type { CollectionName } from '@/src/types/records';

export function getReference(
  firestore: Firestore,
  collectionName: CollectionName,
  id: string,
): DocumentReference {
  // `id` can come from a deep link, and must not add segments to the path.
  return doc(firestore, collectionName, encodeURIComponent(id));
}

export function queryByRestaurant(
  firestore: Firestore,
  collectionName: CollectionName,
  restaurantId: string,
  ...constraints: QueryConstraint[]
): Query {
  return query(
    collection(firestore, collectionName),
    where('restaurantId', '==', restaurantId),
    ...constraints,
  );
}

/** The SDK generates the id locally, and the collection name does not affect it. */
export function createRecordId(firestore: Firestore): string {
  return doc(collection(firestore, 'ids')).id;
}
