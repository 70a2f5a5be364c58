import { pick } from 'es-toolkit/object';
import { GrpcStatus, type Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { readRecords } from '@/functions/src/admin';
import { PROMOTION_COLLECTIONS } from '@/src/lib/promotions/kinds';
import { PUSH_INTERRUPTED_AFTER_MS } from '@/src/lib/pushes/push-log';
import type { PushLog } from '@/src/types/push';

/** Stores the final state of `log`, and sets `pushedAt` on its promotion unless it was rejected. */
export async function finishPush(db: Firestore, log: PushLog): Promise<void> {
  const outcome = pick(log, ['status', 'sentCount', 'failedCount', 'unconfirmedCount']);
  logger.info('Push finished.', { restaurantId: log.restaurantId, pushLogId: log.id, ...outcome });

  const updates = [db.collection('pushLogs').doc(log.id).update(outcome)];
  if (log.status !== 'rejected') {
    const promotionReference = db
      .collection(PROMOTION_COLLECTIONS[log.sourceType])
      .doc(log.sourceId);
    updates.push(promotionReference.update({ pushedAt: new Date(log.sentAt) }));
  }
  for (const result of await Promise.allSettled(updates)) {
    // NOT_FOUND means that the owner has deleted the promotion or the account during the delivery.
    if (result.status === 'rejected' && result.reason.code !== GrpcStatus.NOT_FOUND) {
      throw result.reason;
    }
  }
}

export async function finishInterruptedPushes(db: Firestore, now: Date): Promise<void> {
  const snapshot = await db
    .collection('pushLogs')
    .where('status', '==', 'sending')
    .where('sentAt', '<=', new Date(now.getTime() - PUSH_INTERRUPTED_AFTER_MS))
    .get();
  await Promise.all(
    readRecords('pushLogs', snapshot).map((log) =>
      finishPush(db, { ...log, status: 'interrupted' }),
    ),
  );
}
