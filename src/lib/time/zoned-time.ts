import { tzOffset } from '@date-fns/tz/tzOffset';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import type { Instant, InstantRange, LocalDateTime, LocalRange } from '@/src/types/time';

function getOffsetMs(instant: Instant, timeZone: string): number {
  const offsetMinutes = tzOffset(timeZone, new Date(instant));
  if (Number.isNaN(offsetMinutes)) throw new RangeError(`Unsupported timeZone "${timeZone}".`);
  return offsetMinutes * millisecondsInMinute;
}

export function convertToLocalDateTime(
  dateOrInstant: Instant | Date,
  timeZone: string,
): LocalDateTime {
  const instant = Number(dateOrInstant);
  const isoText = new Date(instant + getOffsetMs(instant, timeZone)).toISOString();
  return { date: isoText.slice(0, 10), time: isoText.slice(11, 16) };
}

/**
 * `occurrence` selects between the two instants of a time that a DST change repeats.
 * A time that a DST change skips moves forward by the length of the gap.
 */
export function convertToInstant(
  { date, time }: LocalDateTime,
  timeZone: string,
  occurrence: 'first' | 'last' = 'first',
): Instant {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  const withEarlierOffset = wallClockMs - getOffsetMs(wallClockMs - millisecondsInDay, timeZone);
  const withLaterOffset = wallClockMs - getOffsetMs(wallClockMs + millisecondsInDay, timeZone);
  const matches = [withEarlierOffset, withLaterOffset].filter(
    (instant) => instant + getOffsetMs(instant, timeZone) === wallClockMs,
  );
  return matches.at(occurrence === 'first' ? 0 : -1) ?? withEarlierOffset;
}

export function isKnownTimeZone(timeZone: string): boolean {
  return !Number.isNaN(tzOffset(timeZone, new Date(0)));
}

export function convertToLocalRange(
  { startsAt, endsAt }: InstantRange,
  timeZone: string,
): LocalRange {
  return {
    start: convertToLocalDateTime(startsAt, timeZone),
    end: convertToLocalDateTime(endsAt, timeZone),
  };
}

export function convertToInstantRange({ start, end }: LocalRange, timeZone: string): InstantRange {
  const startsAt = convertToInstant(start, timeZone);
  const endsAt = convertToInstant(end, timeZone);
  if (endsAt > startsAt) return { startsAt, endsAt };
  // A DST gap has moved `startsAt` to or past `endsAt`, so the range keeps its wall-clock duration.
  return {
    startsAt,
    endsAt: startsAt + convertToInstant(end, 'UTC') - convertToInstant(start, 'UTC'),
  };
}

/** Returns true if the clock of this device shows the same time at `now` as one in `timeZone`. */
export function matchesDeviceClock(timeZone: string, now: Date): boolean {
  return tzOffset(timeZone, now) === -now.getTimezoneOffset();
}
