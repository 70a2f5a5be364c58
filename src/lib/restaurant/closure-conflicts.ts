import { compact } from 'es-toolkit/array';

import { getNextOccurrence } from '@/src/lib/promotions/recurrence';
import { isPublishedAndUnfinished } from '@/src/lib/promotions/status';
import { formatInstant } from '@/src/lib/time/format';
import { convertToInstant } from '@/src/lib/time/zoned-time';
import type { DisplaySettings } from '@/src/types/display';
import type { Promotion } from '@/src/types/promotion';
import type { ScheduledPush } from '@/src/types/push';
import type { RestaurantCalendar, SpecialHours } from '@/src/types/restaurant';
import type { Instant, InstantRange } from '@/src/types/time';

import { findSpecialHours, getBusinessDate, isRestaurantOpen } from './opening-state';

interface ClosureContext {
  calendar: RestaurantCalendar;
  promotions: Promotion[];
  scheduledPushes: ScheduledPush[];
  displaySettings: DisplaySettings;
  now: Date;
}

/** Returns one line for each event and scheduled push at whose time `entry` closes the restaurant. */
export function describeClosureConflicts(
  entry: SpecialHours,
  { calendar, promotions, scheduledPushes, displaySettings, now }: ClosureContext,
): string[] {
  const { timeZone } = calendar;
  const entryStartsAt = Math.max(
    now.getTime(),
    convertToInstant({ date: entry.startDate, time: '00:00' }, timeZone),
  );

  function isClosedAt(instant: Instant): boolean {
    const businessDate = getBusinessDate(calendar, new Date(instant));
    return (
      findSpecialHours([entry], businessDate) !== undefined &&
      !isRestaurantOpen({ ...calendar, specialHours: [entry] }, new Date(instant))
    );
  }

  function isAffected({ startsAt, endsAt }: InstantRange): boolean {
    const spansClosure =
      entry.periods.length === 0 &&
      startsAt < entryStartsAt &&
      getBusinessDate(calendar, new Date(endsAt - 1)) >= entry.startDate;
    return spansClosure || isClosedAt(startsAt) || isClosedAt(endsAt - 1);
  }

  const eventLines = promotions.flatMap((event) => {
    if (event.kind !== 'event' || !isPublishedAndUnfinished(event, now)) return [];
    const range = compact([
      event,
      getNextOccurrence(event, new Date(entryStartsAt), timeZone),
    ]).find(isAffected);
    if (!range) return [];
    return `Event “${event.title}”, ${range.startsAt > now.getTime() ? formatInstant(range.startsAt, now, displaySettings) : 'running now'}`;
  });
  const pushLines = scheduledPushes
    .filter(({ status, sendAt }) => status === 'scheduled' && isClosedAt(sendAt))
    .map(({ title, sendAt }) => `Push “${title}”, ${formatInstant(sendAt, now, displaySettings)}`);
  return [...eventLines, ...pushLines];
}
