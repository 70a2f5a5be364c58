import {
  daysInWeek,
  millisecondsInDay,
  millisecondsInMinute,
  millisecondsInWeek,
} from 'date-fns/constants';

import { addLocalDays, getMinuteOfDay, shiftLocalRange } from '@/src/lib/time/calendar';
import {
  convertToInstant,
  convertToInstantRange,
  convertToLocalDateTime,
} from '@/src/lib/time/zoned-time';
import type { DatedPromotion, Offer, Promotion } from '@/src/types/promotion';
import type { Instant, InstantRange, LocalDateTime, LocalTime } from '@/src/types/time';

import { applyPublishedStatus } from './status';

/** Returns the local date and time of `instant`, or those with `time` if a DST gap moved them to `instant`. */
export function restoreLocalDateTime(
  instant: Instant,
  time: LocalTime | undefined,
  timeZone: string,
): LocalDateTime {
  const localDateTime = convertToLocalDateTime(instant, timeZone);
  if (time === undefined) return localDateTime;
  const candidates = [0, -1].map((dayOffset) => ({
    date: addLocalDays(localDateTime.date, dayOffset),
    time,
  }));
  return (
    candidates.find((candidate) => convertToInstant(candidate, timeZone) === instant) ??
    localDateTime
  );
}

/** Returns the first later week that ends after `now`, or null if it would start after `untilDate`. */
export function getNextOccurrence(
  { startsAt, endsAt, recurrence }: Pick<Offer, 'startsAt' | 'endsAt' | 'recurrence'>,
  now: Date,
  timeZone: string,
): InstantRange | null {
  if (!recurrence) return null;
  const { startTime, endTime, untilDate } = recurrence;
  const { date } = restoreLocalDateTime(startsAt, startTime, timeZone);
  const timeDifferenceMs =
    (getMinuteOfDay(endTime) - getMinuteOfDay(startTime)) * millisecondsInMinute;
  // `Math.round` removes the hour that a DST change adds to or takes from the duration.
  const dayCount = Math.round((endsAt - startsAt - timeDifferenceMs) / millisecondsInDay);
  const localRange = {
    start: { date, time: startTime },
    end: { date: addLocalDays(date, dayCount), time: endTime },
  };

  const elapsedWeekCount = Math.floor((now.getTime() - endsAt) / millisecondsInWeek);
  for (let weekCount = Math.max(1, elapsedWeekCount); ; weekCount += 1) {
    const nextLocalRange = shiftLocalRange(localRange, weekCount * daysInWeek);
    if (untilDate && nextLocalRange.start.date > untilDate) return null;
    const nextRange = convertToInstantRange(nextLocalRange, timeZone);
    if (nextRange.endsAt > now.getTime()) return nextRange;
  }
}

/** Returns the published record of the next week, which takes over `recurrence`, if there is one. */
export function createSuccessor(
  promotion: DatedPromotion,
  id: string,
  now: Date,
  timeZone: string,
): Promotion | undefined {
  const nextRange = getNextOccurrence(promotion, now, timeZone);
  return nextRange
    ? applyPublishedStatus({ ...promotion, ...nextRange, id, pushedAt: null }, now)
    : undefined;
}

export function isRepeating(promotion: Promotion): boolean {
  return promotion.kind !== 'happyHour' && promotion.recurrence !== null;
}
