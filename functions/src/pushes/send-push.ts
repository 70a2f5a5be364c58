import Joi from 'joi';

import { queryByRestaurant } from '@/functions/src/admin';
import { documentIdSchema } from '@/functions/src/callable';
import { createRefusal } from '@/functions/src/refusal';
import { PROMOTION_KINDS } from '@/src/lib/promotions/kinds';
import { pushMessageSchema } from '@/src/lib/pushes/message-schema';
import type { PushRequest, PushResult } from '@/src/types/push';

import { deliverPush } from './deliver-push';
import type { PushServices } from './push-sender';
import { reserveQuota } from './reserve-quota';

export const pushRequestSchema = pushMessageSchema.append({
  requestId: documentIdSchema,
  sourceType: Joi.valid(...PROMOTION_KINDS),
  sourceId: documentIdSchema,
});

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
