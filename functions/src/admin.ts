import type { Auth } from 'firebase-admin/auth';
import type {
  DocumentSnapshot,
  Firestore,
  Query,
  QueryDocumentSnapshot,
} from 'firebase-admin/firestore';

import { decodeInstants } from '@/src/lib/instant-fields';

export interface AdminServices {
  db: Firestore;
  auth: Auth;
}

export function readRecord<TRecord>(snapshot: DocumentSnapshot): TRecord | undefined {
  const fields = snapshot.data();
  return fields && decodeInstants<TRecord>(fields);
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
    await writer.close(); // Resolves even if a write failed.
  }
  if (errors.length > 0) throw new AggregateError(errors, `${errors.length} deletions failed.`);
}

export function isUserNotFoundError(error: unknown): boolean {
  return (error as { code?: unknown }).code === 'auth/user-not-found';
}
