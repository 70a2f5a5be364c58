import type { Firestore } from 'firebase-admin/firestore';

import { queryByRestaurant, readRecords } from '@/functions/src/admin';
import { calculatePushQuota, PUSH_QUOTA_WINDOW_MS } from '@/src/lib/pushes/eligibility';
import type { PushStatus } from '@/src/types/push';
import type { Instant } from '@/src/types/time';

import type { PushServices } from './push-sender';

/** Lists the instants of the pushes that count toward the limit at `now`, newest first. */
export async function listQuotaInstants(
  db: Firestore,
  restaurantId: string,
  now: Date,
): Promise<Instant[]> {
  const snapshot = await queryByRestaurant(db, 'pushLogs', restaurantId)
    .where('sentAt', '>', new Date(now.getTime() - PUSH_QUOTA_WINDOW_MS))
    .orderBy('sentAt', 'desc')
    .get();
  return readRecords('pushLogs', snapshot)
    .filter(({ status }) => status !== 'rejected')
    .map(({ sentAt }) => sentAt);
}

export async function getPushStatus(
  { db, pushSender }: PushServices,
  restaurantId: string,
  now: Date,
): Promise<PushStatus> {
  const [followers, quotaInstants] = await Promise.all([
    queryByRestaurant(db, 'followers', restaurantId).count().get(),
    listQuotaInstants(db, restaurantId, now),
  ]);
  return {
    isGatewayConfigured: pushSender !== null,
    followerCount: followers.data().count,
    ...calculatePushQuota(quotaInstants),
  };
}
