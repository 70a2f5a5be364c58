import {
  onSnapshot,
  type DocumentReference,
  type Query,
  type Unsubscribe,
} from 'firebase/firestore';

import { decodeInstants } from '@/src/lib/instant-fields';

// Snapshots from Firestore's cache are not delivered: offline they are empty or partial, and would
// replace the persisted list. Metadata changes reveal when the server has confirmed one.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

export interface ListObserver<TRecord> {
  onRecords(records: TRecord[]): void;
  onError(error: Error): void;
}

/** Unchanged records keep their identity, so that memoized rows do not re-render. */
export function subscribeToQuery<TRecord>(
  query: Query,
  { onRecords, onError }: ListObserver<TRecord>,
): Unsubscribe {
  const records: TRecord[] = [];
  return onSnapshot(
    query,
    LISTEN_OPTIONS,
    (snapshot) => {
      for (const { type, doc, oldIndex, newIndex } of snapshot.docChanges()) {
        if (type !== 'added') records.splice(oldIndex, 1);
        if (type !== 'removed') records.splice(newIndex, 0, decodeInstants(doc.data()));
      }
      if (!snapshot.metadata.fromCache) onRecords([...records]);
    },
    onError,
  );
}

/** Delivers a list of one record, or an empty list if the document does not exist. */
export function subscribeToDocument<TRecord>(
  reference: DocumentReference,
  { onRecords, onError }: ListObserver<TRecord>,
): Unsubscribe {
  return onSnapshot(
    reference,
    LISTEN_OPTIONS,
    (snapshot) => {
      if (snapshot.metadata.fromCache) return;
      onRecords(snapshot.exists() ? [decodeInstants(snapshot.data())] : []);
    },
    onError,
  );
}
