import { retry } from 'es-toolkit/function';
import { FieldValue, GrpcStatus, type Firestore } from 'firebase-admin/firestore';

import { assertActiveOwner } from '@/functions/src/accounts/owner-guards';
import { queryByRestaurant, readRecord } from '@/functions/src/admin';
import { createRejectionError } from '@/functions/src/rejection-error';
import { getErrorCode } from '@/src/lib/errors';
import { PROMOTION_COLLECTIONS } from '@/src/lib/promotions/kinds';
import { calculatePushQuota, getPushRejectionReason } from '@/src/lib/pushes/eligibility';
import type { PushLog, PushSource, ScheduledPush } from '@/src/types/push';
import type { Instant } from '@/src/types/time';

import { listQuotaInstants } from './push-status';

const CONFLICT_CODES = [
  GrpcStatus.ABORTED,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
].map(String);
const CONFLICT_RETRY_COUNT = 10;

export interface PushContext {
  /** The commit of this batch fails if another push of the restaurant has changed since the reads. */
  batch: FirebaseFirestore.WriteBatch;
  existingLog: PushLog | undefined;
  scheduledPush: ScheduledPush | undefined;
}

/**
 * Runs `operation` for the push `pushId`, and again after a conflict. This uses a precondition and
 * not a transaction, because concurrent server transactions can lock each other out until all fail.
 */
export function runWithPushContext<TResult>(
  db: Firestore,
  restaurantId: string,
  pushId: string,
  operation: (pushContext: PushContext) => Promise<TResult>,
): Promise<TResult> {
  async function runAttempt(): Promise<TResult> {
    // `owner` is read first, so that any later increment of `pushRevision` fails the precondition.
    const owner = await db.collection('owners').doc(restaurantId).get();
    const [log, scheduledPush] = await Promise.all([
      db.collection('pushLogs').doc(pushId).get(),
      db.collection('scheduledPushes').doc(pushId).get(),
      assertActiveOwner(db, restaurantId),
    ]);
    return operation({
      batch: db
        .batch()
        .update(
          owner.ref,
          { pushRevision: FieldValue.increment(1) },
          { lastUpdateTime: owner.updateTime },
        ),
      existingLog: readRecord('pushLogs', log),
      scheduledPush: readRecord('scheduledPushes', scheduledPush),
    });
  }

  return retry(runAttempt, {
    retries: CONFLICT_RETRY_COUNT,
    shouldRetry: (error) => CONFLICT_CODES.includes(getErrorCode(error)),
  });
}

/** Throws unless a push could go out at `sendTime`, and returns the result of `listQuotaInstants`. */
export async function checkPushEligibility(
  db: Firestore,
  { restaurantId, sourceType, sourceId }: PushSource,
  sendTime: Date,
): Promise<Instant[]> {
  const [restaurant, storedPromotion, quotaInstants, firstFollower] = await Promise.all([
    db.collection('restaurants').doc(restaurantId).get(),
    db.collection(PROMOTION_COLLECTIONS[sourceType]).doc(sourceId).get(),
    listQuotaInstants(db, restaurantId, sendTime),
    queryByRestaurant(db, 'followers', restaurantId).limit(1).get(),
  ]);
  const promotion = readRecord(PROMOTION_COLLECTIONS[sourceType], storedPromotion);
  const rejectionReason = getPushRejectionReason(
    readRecord('restaurants', restaurant),
    promotion?.restaurantId === restaurantId ? promotion : undefined,
    {
      isGatewayConfigured: true,
      followerCount: firstFollower.size,
      ...calculatePushQuota(quotaInstants),
    },
    sendTime,
  );
  if (rejectionReason) throw createRejectionError(rejectionReason);
  return quotaInstants;
}
