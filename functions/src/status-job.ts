import { GrpcStatus, type BulkWriter, type Firestore, type Query } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { getPromotionStatus } from '@/src/lib/promotions/status';
import { decodeRecord } from '@/src/lib/records/decoders';

import { finishInterruptedDeletions } from './accounts/delete-account';
import { streamDocuments, type AdminServices } from './admin';
import { finishInterruptedPushes } from './pushes/finish-push';
import { repeatEndedPromotions } from './repeat-promotions';

/** A record with `status` is due once the instant in `dueField` has passed. */
const STATUS_TRANSITIONS = [
  { collectionName: 'offers', status: 'scheduled', dueField: 'startsAt' },
  { collectionName: 'offers', status: 'active', dueField: 'endsAt' },
  { collectionName: 'events', status: 'upcoming', dueField: 'startsAt' },
  { collectionName: 'events', status: 'live', dueField: 'endsAt' },
  { collectionName: 'happyHours', status: 'active', dueField: 'endsAt' },
  { collectionName: 'happyHours', status: 'paused', dueField: 'endsAt' },
] as const;

function logUpdateFailure(error: FirebaseFirestore.BulkWriterError): void {
  // FAILED_PRECONDITION means that the owner edited the record after it was read; the next run
  // retries it.
  if (error.code === GrpcStatus.FAILED_PRECONDITION) return;
  logger.error(`Updating ${error.documentRef.path} failed.`, error);
}

async function queueUpdates(
  writer: BulkWriter,
  query: Query,
  getChanges: (fields: Record<string, unknown>) => object,
): Promise<void> {
  for await (const snapshot of streamDocuments(query)) {
    const precondition = { lastUpdateTime: snapshot.updateTime };
    writer.update(snapshot.ref, getChanges(snapshot.data()), precondition).catch(logUpdateFailure);
  }
}

/**
 * Stores `getPromotionStatus` for each due promotion, and restocks items whose `availableAt` has
 * passed.
 */
export async function updateDueRecords(db: Firestore, now: Date): Promise<void> {
  const writer = db.bulkWriter();
  const statusScans = STATUS_TRANSITIONS.map(({ collectionName, status, dueField }) =>
    queueUpdates(
      writer,
      db.collection(collectionName).where('status', '==', status).where(dueField, '<=', now),
      (fields) => ({ status: getPromotionStatus(decodeRecord(collectionName, fields), now) }),
    ),
  );
  const restockScan = queueUpdates(
    writer,
    db.collection('menuItems').where('availableAt', '<=', now),
    () => ({
      available: true,
      availableAt: null,
      updatedAt: now,
    }),
  );

  for (const result of await Promise.allSettled([...statusScans, restockScan])) {
    if (result.status === 'rejected') logger.error('Querying due records failed.', result.reason);
  }
  await writer.close();
}

export async function runStatusJob(admin: AdminServices, now: Date): Promise<void> {
  await repeatEndedPromotions(admin.db, now).catch(logger.error);
  await updateDueRecords(admin.db, now);
  await finishInterruptedPushes(admin.db, now);
  await finishInterruptedDeletions(admin, now);
}
