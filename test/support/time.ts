import { addLocalDays } from '@/src/lib/time/calendar';
import { convertToLocalDateTime } from '@/src/lib/time/zoned-time';

export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Returns a fixed-offset zone in which the current hour is `localHour`. */
export function findZoneAtHour(localHour) {
  const hoursEast = ((localHour - new Date().getUTCHours() + 36) % 24) - 12;
  // The sign in an `Etc/GMT` name is the opposite of the zone's offset.
  return `Etc/GMT${hoursEast > 0 ? '-' : '+'}${Math.abs(hoursEast)}`;
}

export function getLocalDate(timeZone, dayOffset = 0) {
  return addLocalDays(convertToLocalDateTime(new Date(), timeZone).date, dayOffset);
}
