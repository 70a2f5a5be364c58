import { formatInstant, formatTime } from '@/src/lib/time/format';
import { convertToLocalDateTime } from '@/src/lib/time/zoned-time';
import type { DisplaySettings } from '@/src/types/display';
import type { Promotion } from '@/src/types/promotion';

import { PUSH_QUOTA_WINDOW_MS } from './eligibility';

const QUIET_HOURS = { start: '22:00', end: '08:00' };

/** Lists the warnings that the owner has to confirm before a push is sent at `now`. */
export function listPushWarnings(
  { pushedAt }: Promotion,
  now: Date,
  displaySettings: DisplaySettings,
): string[] {
  const warnings = [];
  if (pushedAt !== null && now.getTime() - pushedAt < PUSH_QUOTA_WINDOW_MS) {
    warnings.push(
      `A push about this already went out ${formatInstant(pushedAt, now, displaySettings)}.`,
    );
  }
  const { time } = convertToLocalDateTime(now, displaySettings.timeZone);
  if (time >= QUIET_HOURS.start || time < QUIET_HOURS.end) {
    warnings.push(
      `It is ${formatTime(time, displaySettings)} at your restaurant. A push could wake your followers.`,
    );
  }
  return warnings;
}
