import { retry } from 'es-toolkit/function';
import { GrpcStatus, type Firestore } from 'firebase-admin/firestore';

import { assertActiveOwner } from '@/functions/src/accounts/owner-guards';
import { queryByRestaurant, readRecord } from '@/functions/src/admin';
import { createRefusal } from '@/functions/src/refusal';
import { getErrorCode } from '@/src/lib/errors';
import { encodeInstants } from '@/src/lib/instant-fields';
import { PROMOTION_COLLECTIONS } from '@/src/lib/promotions/kinds';
import { findPushRefusal } from '@/src/lib/pushes/eligibility';
import type { Promotion } from '@/src/types/promotion';
import type { PushLog } from '@/src/types/push';
import type { Restaurant } from '@/src/types/restaurant';

import { queryQuotaLogs, readQuota } from './push-status';

const CONFLICT_CODES = [
  GrpcStatus.ABORTED,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
].map(String);
const CONFLICT_RETRY_COUNT = 10;

async function attemptReservation(
  db: Firestore,
  log: PushLog,
  now: Date,
): Promise<PushLog | undefined> {
  const { restaurantId, sourceType, sourceId } = log;
  // Read first: a reservation that the other reads miss then fails this one's precondition.
  const restaurant = await db.collection('restaurants').doc(restaurantId).get();
  const [storedLog, storedPromotion, quotaLogs, firstFollower] = await Promise.all([
    db.collection('pushLogs').doc(log.id).get(),
    db.collection(PROMOTION_COLLECTIONS[sourceType]).doc(sourceId).get(),
    queryQuotaLogs(db, restaurantId, now).get(),
    queryByRestaurant(db, 'followers', restaurantId).limit(1).get(),
    assertActiveOwner(db, restaurantId),
  ]);
  if (storedLog.exists) return readRecord<PushLog>(storedLog);

  const promotion = readRecord<Promotion>(storedPromotion);
  const refusalReason = findPushRefusal(
    readRecord<Restaurant>(restaurant),
    promotion?.restaurantId === restaurantId ? promotion : undefined,
    { isGatewayConfigured: true, followerCount: firstFollower.size, ...readQuota(quotaLogs) },
    now,
  );
  if (refusalReason) throw createRefusal(refusalReason);

  // Firestore keeps a document's update time if a write changes nothing, so this has to differ.
  const updatedAt = new Date(Math.max(now.getTime(), restaurant.get('updatedAt').toMillis() + 1));
  await db
    .batch()
    .update(restaurant.ref, { updatedAt }, { lastUpdateTime: restaurant.updateTime })
    .update(storedPromotion.ref, { pushedAt: now }, { lastUpdateTime: storedPromotion.updateTime })
    .create(storedLog.ref, encodeInstants(log))
    .commit();
  return undefined;
}

/**
 * Takes a quota slot by storing `log`. If its id is already stored, returns that log instead.
 * Uses preconditions, because concurrent transactions can lock each other out until all fail.
 */
export function reserveQuota(db: Firestore, log: PushLog, now: Date): Promise<PushLog | undefined> {
  return retry(() => attemptReservation(db, log, now), {
    retries: CONFLICT_RETRY_COUNT,
    shouldRetry: (error) => CONFLICT_CODES.includes(getErrorCode(error)),
  });
}
