import Joi from 'joi';

import { REJECTION_MESSAGES } from '@/src/lib/error-messages';
import { KIND_NAMES } from '@/src/lib/promotions/kinds';
import { isPushable } from '@/src/lib/promotions/status';
import { convertToInstant, convertToLocalDateTime } from '@/src/lib/time/zoned-time';
import { createRule } from '@/src/lib/validation';
import type { Promotion } from '@/src/types/promotion';
import type { PushMessage, ScheduledPush } from '@/src/types/push';
import type { LocalDateTime } from '@/src/types/time';

import { pushMessageSchema } from './message-schema';
import { isValidSendTime } from './scheduling';

export interface PushFormValues extends PushMessage {
  /** This is null for a push that is sent at once. */
  sendTime: LocalDateTime | null;
}

/** A failed push opens without its `sendAt`, which has passed. */
export function createPushValues(
  push: PushMessage | ScheduledPush,
  timeZone: string,
): PushFormValues {
  const isPending = 'sendAt' in push && push.status === 'scheduled';
  return {
    title: push.title,
    body: push.body,
    sendTime: isPending ? convertToLocalDateTime(push.sendAt, timeZone) : null,
  };
}

export function createPushSchema(
  promotion: Promotion,
  now: Date,
  timeZone: string,
): Joi.ObjectSchema<PushFormValues> {
  function validateSendTime(sendTime: LocalDateTime): string | undefined {
    const sendAt = convertToInstant(sendTime, timeZone);
    if (!isValidSendTime(sendAt, now)) return REJECTION_MESSAGES['send-time-invalid'];
    if (isPushable(promotion, new Date(sendAt))) return undefined;
    return `Choose a time before the ${KIND_NAMES[promotion.kind]} ${promotion.kind === 'event' ? 'starts' : 'ends'}.`;
  }

  return pushMessageSchema.append<PushFormValues>({
    sendTime: Joi.object().allow(null).custom(createRule(validateSendTime)),
  });
}
