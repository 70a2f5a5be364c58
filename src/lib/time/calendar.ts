import { addDays } from 'date-fns/addDays';
import { daysInYear, millisecondsInMinute, minutesInDay, minutesInHour } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import type {
  LocalDate,
  LocalDateTime,
  LocalRange,
  LocalTime,
  MinuteRange,
} from '@/src/types/time';

import { convertToInstant, convertToLocalDateTime } from './zoned-time';

/** These are in display order, and 0 is Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return formatISO(addDays(parseISO(date), dayCount), { representation: 'date' });
}

export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

export function getWeekday(date: LocalDate): number {
  return parseISO(date).getDay();
}

/** Returns the first date within a year from `firstDate` for which `isMatch` is true. */
export function findDate(
  firstDate: LocalDate,
  isMatch: (date: LocalDate) => boolean,
): LocalDate | undefined {
  for (let dayCount = 0; dayCount <= daysInYear; dayCount += 1) {
    const date = addLocalDays(firstDate, dayCount);
    if (isMatch(date)) return date;
  }
  return undefined;
}

/** Lists the dates from Monday to Sunday of the week that contains `date`. */
export function listWeekDates(date: LocalDate): LocalDate[] {
  const dayIndex = WEEKDAYS.indexOf(getWeekday(date));
  return WEEKDAYS.map((_weekday, index) => addLocalDays(date, index - dayIndex));
}

/** `minute` counts from the midnight that starts `date`, and can exceed one day. */
export function convertMinuteToDateTime(date: LocalDate, minute: number): LocalDateTime {
  return convertToLocalDateTime(Date.parse(date) + minute * millisecondsInMinute, 'UTC');
}

/** This is the inverse of `convertMinuteToDateTime`. */
export function countMinutesFromDate(date: LocalDate, dateTime: LocalDateTime): number {
  return countDaysBetween(date, dateTime.date) * minutesInDay + getMinuteOfDay(dateTime.time);
}

/** The range ends on the next day unless `endTime` is after `startTime`. */
export function createMinuteRange(startTime: LocalTime, endTime: LocalTime): MinuteRange {
  return {
    startMinute: getMinuteOfDay(startTime),
    endMinute: getMinuteOfDay(endTime) + (endTime > startTime ? 0 : minutesInDay),
  };
}

export function getMinuteOfDay(time: LocalTime): number {
  return Number(time.slice(0, 2)) * minutesInHour + Number(time.slice(3));
}

/** Returns the end that gives a range starting at `newStart` the duration of `start` to `end`. */
export function shiftRangeEnd({ start, end }: LocalRange, newStart: LocalDateTime): LocalDateTime {
  // UTC has no DST, so this is wall-clock arithmetic.
  const endMs = convertToInstant(end, 'UTC');
  const newStartMs = convertToInstant(newStart, 'UTC');
  const durationMs = endMs - convertToInstant(start, 'UTC');
  if (durationMs <= 0) return end;
  return convertToLocalDateTime(newStartMs + durationMs, 'UTC');
}

export function getLaterDate(first: LocalDate, second: LocalDate): LocalDate {
  return first > second ? first : second;
}

/** Converts a day that its month lacks, such as 2027-02-30, to the matching day of the next month. */
export function normalizeLocalDate(date: LocalDate): LocalDate {
  return addLocalDays(`${date.slice(0, 8)}01`, Number(date.slice(8)) - 1);
}

export function shiftLocalRange({ start, end }: LocalRange, dayCount: number): LocalRange {
  return {
    start: { ...start, date: addLocalDays(start.date, dayCount) },
    end: { ...end, date: addLocalDays(end.date, dayCount) },
  };
}
