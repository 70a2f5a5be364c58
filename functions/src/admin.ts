import type { Auth } from 'firebase-admin/auth';
import type {
  DocumentSnapshot,
  Firestore,
  Query,
  QueryDocumentSnapshot,
  QuerySnapshot,
} from 'firebase-admin/firestore';

import { decodeRecord } from '@/src/lib/records/decoders';
import type { CollectionName, RecordByCollection } from '@/src/types/records';

export interface AdminServices {
  db: Firestore;
  auth: Auth;
}

export function readRecord<TName extends CollectionName>(
  collectionName: TName,
  snapshot: DocumentSnapshot,
): RecordByCollection[TName] | undefined {
  const fields = snapshot.data();
  return fields && decodeRecord(collectionName, fields);
}

export function readRecords<TName extends CollectionName>(
  collectionName: TName,
  { docs }: QuerySnapshot,
): RecordByCollection[TName][] {
  return docs.map((snapshot) => decodeRecord(collectionName, snapshot.data()));
}

export function queryByRestaurant(
  db: Firestore,
  collectionName: string,
  restaurantId: string,
): Query {
  return db.collection(collectionName).where('restaurantId', '==', restaurantId);
}

export function streamDocuments(query: Query): AsyncIterable<QueryDocumentSnapshot> {
  // The SDK types its object stream as a byte stream.
  return query.stream() as unknown as AsyncIterable<QueryDocumentSnapshot>;
}

/** Rejects if any deletion fails. */
export async function deleteDocuments(query: Query): Promise<void> {
  // The default throttle of 500 writes a second would take minutes for a large account.
  const writer = query.firestore.bulkWriter({ throttling: false });
  const errors: unknown[] = [];
  try {
    for await (const { ref } of streamDocuments(query.select())) {
      writer.delete(ref).catch((error) => errors.push(error));
    }
  } finally {
    // `close` resolves even if a write has failed, so `errors` collects the failures.
    await writer.close();
  }
  if (errors.length > 0) throw new AggregateError(errors, `${errors.length} deletions failed.`);
}

export function isUserNotFoundError(error: unknown): boolean {
  return (error as { code?: unknown }).code === 'auth/user-not-found';
}
