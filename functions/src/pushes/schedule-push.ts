import { isEqual } from 'es-toolkit/predicate';
import type { Firestore } from 'firebase-admin/firestore';
import Joi from 'joi';

import { queryByRestaurant, readRecords } from '@/functions/src/admin';
import { createRejectionError } from '@/functions/src/rejection-error';
import { MAX_COUNT } from '@/src/lib/limits';
import { pushMessageSchema } from '@/src/lib/pushes/message-schema';
import { getPushLogId } from '@/src/lib/pushes/push-log';
import {
  exceedsPushLimit,
  isValidSendTime,
  pickScheduledFields,
} from '@/src/lib/pushes/scheduling';
import { encodeRecord } from '@/src/lib/records/encoding';
import type { ScheduledPush, ScheduleRequest } from '@/src/types/push';

import { checkPushEligibility, runWithPushContext } from './push-context';
import type { PushServices } from './push-sender';
import { pushRequestSchema } from './send-push';

const sendAtSchema = Joi.number().strict().integer();

export const scheduleRequestSchema = pushRequestSchema.append({
  sendAt: sendAtSchema,
  baseFields: pushMessageSchema.append({ sendAt: sendAtSchema }).allow(null),
});

async function assertWithinLimits(db: Firestore, push: ScheduledPush): Promise<void> {
  const [quotaInstants, snapshot] = await Promise.all([
    checkPushEligibility(db, push, new Date(push.sendAt)),
    queryByRestaurant(db, 'scheduledPushes', push.restaurantId)
      .where('status', '==', 'scheduled')
      .get(),
  ]);
  const scheduledInstants = readRecords('scheduledPushes', snapshot)
    .filter(({ id }) => id !== push.id)
    .map(({ sendAt }) => sendAt);
  if (scheduledInstants.length >= MAX_COUNT.scheduledPushes) {
    throw createRejectionError('schedule-full');
  }
  if (exceedsPushLimit(push.sendAt, [...quotaInstants, ...scheduledInstants])) {
    throw createRejectionError('push-limit-reached');
  }
}

/** Creates or edits the scheduled push of `requestId`. Repeating a request changes nothing. */
export async function schedulePush(
  { db, pushSender }: PushServices,
  restaurantId: string,
  { baseFields, ...request }: ScheduleRequest,
  now: Date,
): Promise<void> {
  if (!pushSender) throw createRejectionError('gateway-not-configured');
  if (!isValidSendTime(request.sendAt, now)) throw createRejectionError('send-time-invalid');
  const id = getPushLogId(restaurantId, request.requestId);
  const push: ScheduledPush = {
    ...request,
    id,
    restaurantId,
    status: 'scheduled',
    failureReason: null,
  };

  await runWithPushContext(db, restaurantId, id, async ({ batch, existingLog, scheduledPush }) => {
    if (existingLog) throw createRejectionError('push-already-sent');
    const storedFields = scheduledPush ? pickScheduledFields(scheduledPush) : null;
    if (!isEqual(storedFields, baseFields) && !isEqual(storedFields, pickScheduledFields(push))) {
      throw createRejectionError('push-changed');
    }
    await assertWithinLimits(db, push);
    await batch.set(db.collection('scheduledPushes').doc(id), encodeRecord(push)).commit();
  });
}

export function cancelScheduledPush(
  db: Firestore,
  restaurantId: string,
  requestId: string,
): Promise<void> {
  const id = getPushLogId(restaurantId, requestId);
  return runWithPushContext(db, restaurantId, id, async ({ batch, existingLog }) => {
    if (existingLog) throw createRejectionError('push-already-sent');
    await batch.delete(db.collection('scheduledPushes').doc(id)).commit();
  });
}
