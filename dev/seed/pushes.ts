import { subDays } from 'date-fns/subDays';

import { INVALID_TOKEN_PREFIX } from '@/dev/settings';
import { getPushLogId } from '@/src/lib/pushes/push-log';
import { addLocalDays } from '@/src/lib/time/calendar';
import { convertToInstant, convertToLocalDateTime } from '@/src/lib/time/zoned-time';
import type { PushLog, ScheduledPush } from '@/src/types/push';
import type { Restaurant, RestaurantStats } from '@/src/types/restaurant';

const FOLLOWER_COUNT = 248;
const PAST_FOLLOWER_COUNTS = [
  196, 196, 197, 199, 202, 203, 203, 202, 204, 205, 209, 214, 216, 216, 217, 217, 219, 222, 226,
  227, 227, 226, 228, 231, 236, 238, 239, 240, 241, 245,
];
const INVALID_TOKEN_COUNT = 3;

export function buildDemoPushRecords(
  { id: restaurantId, timeZone }: Restaurant,
  now: Date,
): Record<string, { id: string }[]> {
  const today = convertToLocalDateTime(now, timeZone).date;
  const followers = Array.from({ length: FOLLOWER_COUNT }, (_, index) => ({
    id: `${restaurantId}_diner-${index}`,
    restaurantId,
    pushToken: `${index < INVALID_TOKEN_COUNT ? INVALID_TOKEN_PREFIX : ''}token-${index}`,
    createdAt: now.getTime(),
  }));
  const pushLog: PushLog = {
    id: getPushLogId(restaurantId, 'mezze-week'),
    restaurantId,
    sourceType: 'offer',
    sourceId: 'mezze-week',
    title: 'Mezze week is here',
    body: '20% off our favourite small plates, all week.',
    status: 'sent',
    sentCount: 239,
    failedCount: 2,
    unconfirmedCount: 0,
    sentAt: subDays(now, 2).getTime(),
  };
  const scheduledPush: ScheduledPush = {
    id: getPushLogId(restaurantId, 'grill-night'),
    requestId: 'grill-night',
    restaurantId,
    sourceType: 'offer',
    sourceId: 'grill-night',
    title: 'Tonight is grill night',
    body: '£3 off our kofta and shish taouk until 22:00.',
    sendAt: convertToInstant({ date: addLocalDays(today, 3), time: '16:00' }, timeZone),
    status: 'scheduled',
    failureReason: null,
  };
  const stats: RestaurantStats = {
    id: restaurantId,
    restaurantId,
    followerCounts: PAST_FOLLOWER_COUNTS.map((count, index) => ({
      date: addLocalDays(today, index - PAST_FOLLOWER_COUNTS.length),
      count,
    })),
  };
  return {
    followers,
    restaurantStats: [stats],
    pushLogs: [pushLog],
    scheduledPushes: [scheduledPush],
  };
}
