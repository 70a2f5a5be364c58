import type { Firestore } from 'firebase-admin/firestore';

import { encodeInstants } from '@/src/lib/instant-fields';

/** Writes with the Admin SDK, past the security rules. */
export async function writeRecords(
  db: Firestore,
  recordsByCollection: Record<string, { id: string }[]>,
): Promise<void> {
  const writer = db.bulkWriter({ throttling: false });
  const writes = Object.entries(recordsByCollection).flatMap(([collectionName, records]) =>
    records.map((record) =>
      writer.set(db.collection(collectionName).doc(record.id), encodeInstants(record)),
    ),
  );
  await Promise.all([...writes, writer.close()]);
}
