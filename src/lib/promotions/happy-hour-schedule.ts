import { daysInWeek } from 'date-fns/constants';

import { isClosureDate } from '@/src/lib/restaurant/opening-state';
import {
  addLocalDays,
  countMinutesFromDate,
  createMinuteRange,
  findDate,
  getLaterDate,
  getWeekday,
} from '@/src/lib/time/calendar';
import {
  areWindowsOverlapping,
  isOvernight,
  listWeeklyWindows,
  type WeeklyWindow,
} from '@/src/lib/time/weekly-window';
import { convertToInstant, convertToLocalDateTime } from '@/src/lib/time/zoned-time';
import type { HappyHour } from '@/src/types/promotion';
import type { RestaurantCalendar } from '@/src/types/restaurant';
import type { Instant, LocalDate } from '@/src/types/time';

export type HappyHourSchedule = Pick<
  HappyHour,
  'weekdays' | 'startTime' | 'endTime' | 'validFrom' | 'validUntil'
>;

/** An overnight window belongs to the date on which it starts. */
function startsOnDate(schedule: HappyHourSchedule, date: LocalDate): boolean {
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

/** Returns the date on which a window that is running at `now` would have started. */
export function getWindowDate(
  { startTime }: HappyHourSchedule,
  now: Date,
  timeZone: string,
): LocalDate {
  const { date, time } = convertToLocalDateTime(now, timeZone);
  return time >= startTime ? date : addLocalDays(date, -1);
}

/** Compares wall clocks, so a window keeps its local times across a DST change. */
export function isHappyHourRunning(happyHour: HappyHour, now: Date, timeZone: string): boolean {
  const windowDate = getWindowDate(happyHour, now, timeZone);
  const minute = countMinutesFromDate(windowDate, convertToLocalDateTime(now, timeZone));
  const { endMinute } = createMinuteRange(happyHour.startTime, happyHour.endTime);
  return happyHour.status === 'active' && startsOnDate(happyHour, windowDate) && minute < endMinute;
}

/** Extends `startsOnDate` to exclude the dates of a closure. */
export function isHeldOnDate(
  schedule: HappyHourSchedule,
  date: LocalDate,
  { specialHours }: RestaurantCalendar,
): boolean {
  return startsOnDate(schedule, date) && !isClosureDate(specialHours, date);
}

export function findNextStart(
  schedule: HappyHourSchedule,
  now: Date,
  calendar: RestaurantCalendar,
): Instant | undefined {
  const getStartsAt = (date: LocalDate): Instant =>
    convertToInstant({ date, time: schedule.startTime }, calendar.timeZone);
  const firstDate = getLaterDate(
    schedule.validFrom,
    convertToLocalDateTime(now, calendar.timeZone).date,
  );
  const startDate = findDate(
    firstDate,
    (date) => isHeldOnDate(schedule, date, calendar) && getStartsAt(date) > now.getTime(),
  );
  return startDate === undefined ? undefined : getStartsAt(startDate);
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
