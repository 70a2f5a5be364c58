import { formatInstant, formatTime } from '@/src/lib/time/format';
import { convertToLocalDateTime } from '@/src/lib/time/zoned-time';
import type { DisplaySettings } from '@/src/types/display';
import type { Promotion } from '@/src/types/promotion';
import type { PushLog, ScheduledPush } from '@/src/types/push';

import { PUSH_QUOTA_WINDOW_MS } from './eligibility';
import { exceedsPushLimit, isQuietTime } from './scheduling';

export interface OtherPushes {
  /** These are the latest logs of the restaurant, newest first. */
  logs: PushLog[];
  pendingPushes: ScheduledPush[];
}

/** Lists the warnings that the owner has to confirm before a push is sent at `now`. */
export function listPushWarnings(
  { id, pushedAt }: Promotion,
  { logs, pendingPushes }: OtherPushes,
  now: Date,
  displaySettings: DisplaySettings,
): string[] {
  const warnings = [];
  const countedLogs = logs.filter(({ status }) => status !== 'rejected');
  // The server sets `pushedAt` only after the delivery, so a log can be more recent.
  const lastPushedAt = countedLogs.find(({ sourceId }) => sourceId === id)?.sentAt ?? pushedAt;
  if (lastPushedAt !== null && now.getTime() - lastPushedAt < PUSH_QUOTA_WINDOW_MS) {
    warnings.push(
      `A push about this already went out ${formatInstant(lastPushedAt, now, displaySettings)}.`,
    );
  }

  const sentInstants = [now.getTime(), ...countedLogs.map(({ sentAt }) => sentAt)];
  const blockedPush = pendingPushes.find(({ sendAt }, index) =>
    exceedsPushLimit(sendAt, [
      ...sentInstants,
      ...pendingPushes.slice(0, index).map((push) => push.sendAt),
    ]),
  );
  if (blockedPush) {
    warnings.push(
      `Your push for ${formatInstant(blockedPush.sendAt, now, displaySettings)} would then be over the limit, and would not go out.`,
    );
  }

  const { time } = convertToLocalDateTime(now, displaySettings.timeZone);
  if (isQuietTime(time)) {
    warnings.push(
      `It is ${formatTime(time, displaySettings)} at your restaurant. A push could wake your followers.`,
    );
  }
  return warnings;
}
