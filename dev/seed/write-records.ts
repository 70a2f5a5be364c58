import { chunk } from 'es-toolkit/array';
import type { Firestore } from 'firebase-admin/firestore';

import { encodeRecord } from '@/src/lib/records/encoding';

// Large batches are faster than a BulkWriter, because the emulator runs every listener's query
// after each commit.
const WRITES_PER_COMMIT = 500;

/** Writes with the Admin SDK, which bypasses the security rules. */
export async function writeRecords(
  db: Firestore,
  recordsByCollection: Record<string, { id: string }[]>,
): Promise<void> {
  for (const [collectionName, records] of Object.entries(recordsByCollection)) {
    for (const batchRecords of chunk(records, WRITES_PER_COMMIT)) {
      const batch = db.batch();
      for (const record of batchRecords) {
        batch.set(db.collection(collectionName).doc(record.id), encodeRecord(record));
      }
      await batch.commit();
    }
  }
}
