import type { Firestore } from 'firebase-admin/firestore';
import Joi from 'joi';

import { assertActiveOwner } from '@/functions/src/accounts/active-owner';
import { queryByRestaurant, readRecord } from '@/functions/src/admin';
import { documentIdSchema } from '@/functions/src/callable';
import { createRefusal } from '@/functions/src/refusal';
import { encodeInstants } from '@/src/lib/instant-fields';
import { PROMOTION_COLLECTIONS, PROMOTION_KINDS } from '@/src/lib/promotions/kinds';
import { findPushRefusal } from '@/src/lib/pushes/eligibility';
import { pushMessageSchema } from '@/src/lib/pushes/message-schema';
import type { Promotion } from '@/src/types/promotion';
import type { PushLog, PushRequest, PushResult } from '@/src/types/push';
import type { Restaurant } from '@/src/types/restaurant';

import { deliverPush } from './deliver-push';
import type { PushServices } from './push-sender';
import { queryQuotaLogs, readQuota } from './push-status';

export const pushRequestSchema = pushMessageSchema.append({
  requestId: documentIdSchema,
  sourceType: Joi.valid(...PROMOTION_KINDS),
  sourceId: documentIdSchema,
});

/** Takes a quota slot by storing `log`. If its id is already stored, returns that log instead. */
async function reserveQuota(db: Firestore, log: PushLog, now: Date): Promise<PushLog | undefined> {
  const { restaurantId, sourceType, sourceId } = log;
  const logReference = db.collection('pushLogs').doc(log.id);
  const promotionReference = db.collection(PROMOTION_COLLECTIONS[sourceType]).doc(sourceId);
  // Read outside the transaction, which would otherwise lock the followers.
  const firstFollower = await queryByRestaurant(db, 'followers', restaurantId).limit(1).get();

  return db.runTransaction(async (transaction) => {
    await assertActiveOwner(db, transaction, restaurantId);
    const [storedLog, restaurant, storedPromotion, quotaLogs] = await Promise.all([
      transaction.get(logReference),
      transaction.get(db.collection('restaurants').doc(restaurantId)),
      transaction.get(promotionReference),
      transaction.get(queryQuotaLogs(db, restaurantId, now)),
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

    transaction.create(logReference, encodeInstants(log));
    transaction.update(promotionReference, { pushedAt: now });
    return undefined;
  });
}

export async function sendPush(
  { db, pushSender }: PushServices,
  restaurantId: string,
  { requestId, ...push }: PushRequest,
  now: Date,
): Promise<PushResult> {
  if (!pushSender) throw createRefusal('gateway-not-configured');
  const id = `${restaurantId}_${requestId}`;
  const log = { ...push, id, restaurantId, sentCount: 0, failedCount: 0, sentAt: now.getTime() };
  const earlierLog = await reserveQuota(db, log, now);
  if (earlierLog) return { sent: earlierLog.sentCount, failed: earlierLog.failedCount };

  const result = await deliverPush(
    pushSender,
    queryByRestaurant(db, 'followers', restaurantId),
    push,
  );
  await db
    .collection('pushLogs')
    .doc(id)
    .update({ sentCount: result.sent, failedCount: result.failed });
  return result;
}
