import { tzOffset } from '@date-fns/tz/tzOffset';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import type { Instant, LocalDateTime } from '@/src/types/time';

/** Hermes on iOS accepts only the names that the system lists, which may predate a rename. */
const FORMER_ZONE_NAMES: Record<string, string> = {
  'America/Nuuk': 'America/Godthab',
  'Asia/Ho_Chi_Minh': 'Asia/Saigon',
  'Asia/Kathmandu': 'Asia/Katmandu',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Asia/Yangon': 'Asia/Rangoon',
  'Europe/Kyiv': 'Europe/Kiev',
  'Pacific/Kanton': 'Pacific/Enderbury',
};

function getOffsetMs(instant: Instant, timeZone: string): number {
  const date = new Date(instant);
  const formerName = FORMER_ZONE_NAMES[timeZone];
  let offsetMinutes = tzOffset(timeZone, date);
  if (Number.isNaN(offsetMinutes) && formerName) offsetMinutes = tzOffset(formerName, date);
  if (Number.isNaN(offsetMinutes)) throw new RangeError(`Unsupported timeZone "${timeZone}".`);
  return offsetMinutes * millisecondsInMinute;
}

export function convertToLocal(moment: Instant | Date, timeZone: string): LocalDateTime {
  const instant = Number(moment);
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
