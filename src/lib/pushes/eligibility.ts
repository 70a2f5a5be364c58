import { millisecondsInDay } from 'date-fns/constants';

import { MAX_COUNT } from '@/src/lib/limits';
import { isPushable } from '@/src/lib/promotions/status';
import type { RejectionReason } from '@/src/types/callables';
import type { Promotion } from '@/src/types/promotion';
import type { PushStatus } from '@/src/types/push';
import type { Restaurant } from '@/src/types/restaurant';
import type { Instant } from '@/src/types/time';

export const PUSH_QUOTA_WINDOW_MS = millisecondsInDay;

export type PushQuota = Pick<PushStatus, 'remainingCount' | 'nextSlotAt'>;

/** `sentInstants` are the pushes inside the quota window, newest first. */
export function calculatePushQuota(sentInstants: Instant[]): PushQuota {
  const limitingInstant = sentInstants[MAX_COUNT.pushesPerDay - 1];
  return {
    remainingCount: Math.max(0, MAX_COUNT.pushesPerDay - sentInstants.length),
    nextSlotAt: limitingInstant === undefined ? null : limitingInstant + PUSH_QUOTA_WINDOW_MS,
  };
}

/** The composer calls this to disable Send, and `checkPushEligibility` to reject the request. */
export function getPushRejectionReason(
  restaurant: Restaurant | undefined,
  promotion: Promotion | undefined,
  status: PushStatus,
  now: Date,
): RejectionReason | undefined {
  if (!promotion) return 'promotion-not-found';
  if (restaurant?.status !== 'published') return 'restaurant-not-published';
  if (!isPushable(promotion, now)) return 'promotion-not-pushable';
  if (!status.isGatewayConfigured) return 'gateway-not-configured';
  if (status.remainingCount === 0) return 'push-limit-reached';
  if (status.followerCount === 0) return 'no-followers';
  return undefined;
}
