import { retry } from 'es-toolkit/function';
import { FieldValue, GrpcStatus, type Firestore } from 'firebase-admin/firestore';

import { assertActiveOwner } from '@/functions/src/accounts/owner-guards';
import { queryByRestaurant, readRecord } from '@/functions/src/admin';
import { createRejectionError } from '@/functions/src/rejection-error';
import { getErrorCode } from '@/src/lib/errors';
import { PROMOTION_COLLECTIONS } from '@/src/lib/promotions/kinds';
import { calculatePushQuota, getPushRejectionReason } from '@/src/lib/pushes/eligibility';
import { encodeRecord } from '@/src/lib/records/encoding';
import type { PushLog } from '@/src/types/push';

import { listQuotaInstants } from './push-status';

type Reservation = { status: 'reserved' } | { status: 'duplicate'; existingLog: PushLog };

const CONFLICT_CODES = [
  GrpcStatus.ABORTED,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
].map(String);
const CONFLICT_RETRY_COUNT = 10;

async function attemptReservation(db: Firestore, log: PushLog, now: Date): Promise<Reservation> {
  const { restaurantId, sourceType, sourceId } = log;
  // `owner` is read before the quota: a later reservation increments `pushRevision`, which fails
  // the `lastUpdateTime` precondition below.
  const owner = await db.collection('owners').doc(restaurantId).get();
  const [restaurant, storedLog, storedPromotion, quotaInstants, firstFollower] = await Promise.all([
    db.collection('restaurants').doc(restaurantId).get(),
    db.collection('pushLogs').doc(log.id).get(),
    db.collection(PROMOTION_COLLECTIONS[sourceType]).doc(sourceId).get(),
    listQuotaInstants(db, restaurantId, now),
    queryByRestaurant(db, 'followers', restaurantId).limit(1).get(),
    assertActiveOwner(db, restaurantId),
  ]);
  const existingLog = readRecord('pushLogs', storedLog);
  if (existingLog) return { status: 'duplicate', existingLog };

  const promotion = readRecord(PROMOTION_COLLECTIONS[sourceType], storedPromotion);
  const rejectionReason = getPushRejectionReason(
    readRecord('restaurants', restaurant),
    promotion?.restaurantId === restaurantId ? promotion : undefined,
    {
      isGatewayConfigured: true,
      followerCount: firstFollower.size,
      ...calculatePushQuota(quotaInstants),
    },
    now,
  );
  if (rejectionReason) throw createRejectionError(rejectionReason);

  await db
    .batch()
    .update(
      owner.ref,
      { pushRevision: FieldValue.increment(1) },
      { lastUpdateTime: owner.updateTime },
    )
    .create(storedLog.ref, encodeRecord(log))
    .commit();
  return { status: 'reserved' };
}

/**
 * Takes a quota slot by storing `log`. This uses a precondition instead of a transaction, because
 * concurrent server transactions can lock each other out until all of them fail.
 */
export function reserveQuota(db: Firestore, log: PushLog, now: Date): Promise<Reservation> {
  return retry(() => attemptReservation(db, log, now), {
    retries: CONFLICT_RETRY_COUNT,
    shouldRetry: (error) => CONFLICT_CODES.includes(getErrorCode(error)),
  });
}
