import { throttle } from 'es-toolkit/function';
import type { Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import Joi from 'joi';

import { queryByRestaurant } from '@/functions/src/admin';
import { documentIdSchema } from '@/functions/src/callable';
import { createRejectionError } from '@/functions/src/rejection-error';
import { PROMOTION_KINDS } from '@/src/lib/promotions/kinds';
import { pushMessageSchema } from '@/src/lib/pushes/message-schema';
import { getPushLogId } from '@/src/lib/pushes/push-log';
import type { DeliveryCounts, PushLog, PushRequest, PushResult } from '@/src/types/push';

import { deliverPush } from './deliver-push';
import { finishPush } from './finish-push';
import type { PushSender, PushServices } from './push-sender';
import { reserveQuota } from './reserve-quota';

export const pushRequestSchema = pushMessageSchema.append({
  requestId: documentIdSchema,
  sourceType: Joi.valid(...PROMOTION_KINDS),
  sourceId: documentIdSchema,
});

/** Firestore sustains about one write a second to a document. */
const PROGRESS_INTERVAL_MS = 1000;

/** Delivers the push of `log`, and stores its counts as they grow. */
async function runDelivery(db: Firestore, pushSender: PushSender, log: PushLog): Promise<PushLog> {
  let progressWrite: Promise<unknown> = Promise.resolve();
  const storeProgress = throttle(
    (counts: DeliveryCounts) => {
      progressWrite = progressWrite
        .then(() => db.collection('pushLogs').doc(log.id).update(counts))
        .catch(logger.warn);
    },
    PROGRESS_INTERVAL_MS,
    { edges: ['trailing'] },
  );

  const followers = queryByRestaurant(db, 'followers', log.restaurantId);
  const finalLog = await deliverPush(pushSender, followers, log, storeProgress);
  storeProgress.cancel();
  await progressWrite;
  await finishPush(db, finalLog);
  return finalLog;
}

export async function sendPush(
  { db, pushSender }: PushServices,
  restaurantId: string,
  { requestId, ...push }: PushRequest,
  now: Date,
): Promise<PushResult> {
  if (!pushSender) throw createRejectionError('gateway-not-configured');
  const log: PushLog = {
    ...push,
    id: getPushLogId(restaurantId, requestId),
    restaurantId,
    status: 'sending',
    sentCount: 0,
    failedCount: 0,
    unconfirmedCount: 0,
    sentAt: now.getTime(),
  };
  const reservation = await reserveQuota(db, log, now);
  const { sentCount, failedCount } =
    reservation.status === 'duplicate'
      ? reservation.existingLog
      : await runDelivery(db, pushSender, log);
  return { sent: sentCount, failed: failedCount };
}
