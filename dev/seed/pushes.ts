import { subDays } from 'date-fns/subDays';

import { INVALID_TOKEN_PREFIX } from '@/dev/settings';
import { getPushLogId } from '@/src/lib/pushes/push-log';
import { addLocalDays } from '@/src/lib/time/calendar';
import { convertToInstant, convertToLocalDateTime } from '@/src/lib/time/zoned-time';
import type { PushLog, ScheduledPush } from '@/src/types/push';
import type { Restaurant } from '@/src/types/restaurant';

const FOLLOWER_COUNT = 248;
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
  return { followers, pushLogs: [pushLog], scheduledPushes: [scheduledPush] };
}
