import type { Firestore, Query, QuerySnapshot } from 'firebase-admin/firestore';

import { queryByRestaurant } from '@/functions/src/admin';
import { decodeInstants } from '@/src/lib/instant-fields';
import {
  calculatePushQuota,
  PUSH_QUOTA_WINDOW_MS,
  type PushQuota,
} from '@/src/lib/pushes/eligibility';
import type { PushLog, PushStatus } from '@/src/types/push';

import type { PushServices } from './push-sender';

export function queryQuotaLogs(db: Firestore, restaurantId: string, now: Date): Query {
  const windowStart = new Date(now.getTime() - PUSH_QUOTA_WINDOW_MS);
  return queryByRestaurant(db, 'pushLogs', restaurantId)
    .where('sentAt', '>', windowStart)
    .orderBy('sentAt', 'desc');
}

export function readQuota(quotaLogs: QuerySnapshot): PushQuota {
  return calculatePushQuota(
    quotaLogs.docs.map((log) => decodeInstants<PushLog>(log.data()).sentAt),
  );
}

export async function getPushStatus(
  { db, pushSender }: PushServices,
  restaurantId: string,
  now: Date,
): Promise<PushStatus> {
  const [followers, quotaLogs] = await Promise.all([
    queryByRestaurant(db, 'followers', restaurantId).count().get(),
    queryQuotaLogs(db, restaurantId, now).get(),
  ]);
  return {
    isGatewayConfigured: pushSender !== null,
    followerCount: followers.data().count,
    ...readQuota(quotaLogs),
  };
}
