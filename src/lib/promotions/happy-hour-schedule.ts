import { daysInWeek } from 'date-fns/constants';

import { addLocalDays, getLaterDate, getWeekday } from '@/src/lib/time/calendar';
import {
  areWindowsOverlapping,
  isOvernight,
  listWeeklyWindows,
  type WeeklyWindow,
} from '@/src/lib/time/weekly-window';
import { convertToInstant, convertToLocalDateTime } from '@/src/lib/time/zoned-time';
import type { HappyHour } from '@/src/types/promotion';
import type { Instant, LocalDate } from '@/src/types/time';

export type HappyHourSchedule = Pick<
  HappyHour,
  'weekdays' | 'startTime' | 'endTime' | 'validFrom' | 'validUntil'
>;

/** An overnight window belongs to the date on which it starts. */
export function startsOnDate(schedule: HappyHourSchedule, date: LocalDate): boolean {
  const { weekdays, validFrom, validUntil } = schedule;
  const isValid = date >= validFrom && (validUntil === null || date <= validUntil);
  return isValid && weekdays.includes(getWeekday(date));
}

/** Lists the dates on which a window starts, from `firstDate` to 7 days later, inclusive. */
function listStartDates(schedule: HappyHourSchedule, firstDate: LocalDate): LocalDate[] {
  const dates = Array.from({ length: daysInWeek + 1 }, (_, index) =>
    addLocalDays(firstDate, index),
  );
  return dates.filter((date) => startsOnDate(schedule, date));
}

export function hasAnyWindow(schedule: HappyHourSchedule): boolean {
  return listStartDates(schedule, schedule.validFrom).length > 0;
}

/** Compares wall clocks, so a window keeps its local times across a DST change. */
export function isHappyHourRunning(happyHour: HappyHour, now: Date, timeZone: string): boolean {
  if (happyHour.status !== 'active') return false;
  const { startTime, endTime } = happyHour;
  const { date, time } = convertToLocalDateTime(now, timeZone);
  if (!isOvernight(startTime, endTime)) {
    return time >= startTime && time < endTime && startsOnDate(happyHour, date);
  }
  if (time >= startTime) return startsOnDate(happyHour, date);
  return time < endTime && startsOnDate(happyHour, addLocalDays(date, -1));
}

export function findNextStart(
  schedule: HappyHourSchedule,
  now: Date,
  timeZone: string,
): Instant | undefined {
  const today = convertToLocalDateTime(now, timeZone).date;
  return listStartDates(schedule, getLaterDate(schedule.validFrom, today))
    .map((date) => convertToInstant({ date, time: schedule.startTime }, timeZone))
    .find((instant) => instant > now.getTime());
}

/** Returns the end of the last window, or null if `validUntil` is null. */
export function calculateEndsAt(schedule: HappyHourSchedule, timeZone: string): Instant | null {
  const { startTime, endTime, validUntil } = schedule;
  if (validUntil === null) return null;
  const lastStartDate =
    listStartDates(schedule, addLocalDays(validUntil, -daysInWeek)).at(-1) ?? validUntil;
  const endDate = addLocalDays(lastStartDate, isOvernight(startTime, endTime) ? 1 : 0);
  return convertToInstant({ date: endDate, time: endTime }, timeZone, 'last');
}

/** Only active records conflict. Items and validity dates are ignored. */
export function findOverlappingHappyHour(
  candidate: HappyHour,
  existingHappyHours: HappyHour[],
): HappyHour | undefined {
  if (candidate.status !== 'active') return undefined;
  const candidateWindows = listWeeklyWindows(candidate);
  const overlapsCandidate = (window: WeeklyWindow): boolean =>
    candidateWindows.some((candidateWindow) => areWindowsOverlapping(window, candidateWindow));

  return existingHappyHours.find(
    (existing) =>
      existing.id !== candidate.id &&
      existing.status === 'active' &&
      listWeeklyWindows(existing).some(overlapsCandidate),
  );
}
