import { throttle } from 'es-toolkit/function';
import { pick } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import type { Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import Joi from 'joi';

import { queryByRestaurant } from '@/functions/src/admin';
import { documentIdSchema } from '@/functions/src/callable';
import { createRejectionError } from '@/functions/src/rejection-error';
import { PROMOTION_KINDS } from '@/src/lib/promotions/kinds';
import { pushMessageSchema } from '@/src/lib/pushes/message-schema';
import { getPushLogId } from '@/src/lib/pushes/push-log';
import { encodeRecord } from '@/src/lib/records/encoding';
import type {
  DeliveryCounts,
  PushLog,
  PushRequest,
  PushResult,
  ScheduledPush,
} from '@/src/types/push';

import { deliverPush } from './deliver-push';
import { finishPush } from './finish-push';
import { checkPushEligibility, runWithPushContext } from './push-context';
import type { PushSender, PushServices } from './push-sender';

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

/** Takes a quota slot by storing `log`, unless a log with its id exists, which is then returned. */
function reserveQuota(
  db: Firestore,
  log: PushLog,
  duePush: ScheduledPush | undefined,
): Promise<PushLog | undefined> {
  return runWithPushContext(
    db,
    log.restaurantId,
    log.id,
    async ({ batch, existingLog, scheduledPush }) => {
      if (existingLog) return existingLog;
      if (duePush && !isEqual(duePush, scheduledPush)) throw createRejectionError('push-changed');
      await checkPushEligibility(db, log, new Date(log.sentAt));

      if (scheduledPush) batch.delete(db.collection('scheduledPushes').doc(log.id));
      await batch.create(db.collection('pushLogs').doc(log.id), encodeRecord(log)).commit();
      return undefined;
    },
  );
}

/** If `duePush` is given, nothing is sent once the owner has edited or cancelled that record. */
export async function sendPush(
  { db, pushSender }: PushServices,
  restaurantId: string,
  request: PushRequest,
  now: Date,
  duePush?: ScheduledPush,
): Promise<PushResult> {
  if (!pushSender) throw createRejectionError('gateway-not-configured');
  const log: PushLog = {
    ...pick(request, ['sourceType', 'sourceId', 'title', 'body']),
    id: getPushLogId(restaurantId, request.requestId),
    restaurantId,
    status: 'sending',
    sentCount: 0,
    failedCount: 0,
    unconfirmedCount: 0,
    sentAt: now.getTime(),
  };
  const existingLog = await reserveQuota(db, log, duePush);
  const { sentCount, failedCount } = existingLog ?? (await runDelivery(db, pushSender, log));
  return { sent: sentCount, failed: failedCount };
}
