import { onSnapshot, type QueryConstraint, type Unsubscribe } from 'firebase/firestore';

import { decodeRecord } from '@/src/lib/records/decoders';
import type { CollectionName, RecordByCollection } from '@/src/types/records';

import type { ApiClient } from './client';
import { getReference, queryByRestaurant } from './references';

// Snapshots with `fromCache` are not delivered, because offline they are empty or partial and
// would replace the offline copy. `includeMetadataChanges` reports when `fromCache` becomes false.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

export interface Observer<TData> {
  onData(data: TData): void;
  onError(error: Error): void;
}

/** An unchanged record keeps its object identity, so that its memoized row does not re-render. */
export function subscribeToRecords<TName extends CollectionName>(
  { firestore, restaurantId }: ApiClient,
  collectionName: TName,
  constraints: QueryConstraint[],
  { onData, onError }: Observer<RecordByCollection[TName][]>,
): Unsubscribe {
  const records: RecordByCollection[TName][] = [];
  return onSnapshot(
    queryByRestaurant(firestore, collectionName, restaurantId, ...constraints),
    LISTEN_OPTIONS,
    (snapshot) => {
      for (const { type, doc, oldIndex, newIndex } of snapshot.docChanges()) {
        if (type !== 'added') records.splice(oldIndex, 1);
        if (type !== 'removed') {
          records.splice(newIndex, 0, decodeRecord(collectionName, doc.data()));
        }
      }
      if (!snapshot.metadata.fromCache) onData([...records]);
    },
    onError,
  );
}

/** Delivers null if the document does not exist. */
export function subscribeToRecord<TName extends CollectionName>(
  { firestore }: ApiClient,
  collectionName: TName,
  id: string,
  { onData, onError }: Observer<RecordByCollection[TName] | null>,
): Unsubscribe {
  return onSnapshot(
    getReference(firestore, collectionName, id),
    LISTEN_OPTIONS,
    (snapshot) => {
      if (snapshot.metadata.fromCache) return;
      onData(snapshot.exists() ? decodeRecord(collectionName, snapshot.data()) : null);
    },
    onError,
  );
}
