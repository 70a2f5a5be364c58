import { daysInWeek, minutesInDay } from 'date-fns/constants';
import { sortBy } from 'es-toolkit/array';
import { inRange } from 'es-toolkit/math';
import { mapValues } from 'es-toolkit/object';

import {
  addLocalDays,
  convertMinuteToDateTime,
  countDaysBetween,
  createMinuteRange,
  findDate,
  getMinuteOfDay,
  getWeekday,
} from '@/src/lib/time/calendar';
import { formatRelativeDate, formatTime, getWeekdayName } from '@/src/lib/time/format';
import { convertToLocalDateTime } from '@/src/lib/time/zoned-time';
import type { ClockSettings } from '@/src/types/display';
import type { RestaurantCalendar, SpecialHours, TimePeriod } from '@/src/types/restaurant';
import type { LocalDate, LocalDateTime, MinuteRange } from '@/src/types/time';

import { ALL_DAY_PERIOD, isAllDayPeriod, listDayPeriods, listOpenPeriods } from './opening-hours';

export interface OpeningState {
  isOpen: boolean;
  text: string;
}

export function findSpecialHours(
  specialHours: SpecialHours[],
  date: LocalDate,
): SpecialHours | undefined {
  return specialHours.find(({ startDate, endDate }) => date >= startDate && date <= endDate);
}

export function isClosureDate(specialHours: SpecialHours[], date: LocalDate): boolean {
  return findSpecialHours(specialHours, date)?.periods.length === 0;
}

/** Lists the periods that start on `date`, in order. */
export function listPeriodsOnDate(
  { openingHours, specialHours }: RestaurantCalendar,
  date: LocalDate,
): TimePeriod[] {
  const periods =
    findSpecialHours(specialHours, date)?.periods ??
    listDayPeriods(listOpenPeriods(openingHours), getWeekday(date));
  return sortBy(periods, ['open']).map(({ open, close }) => ({ open, close }));
}

/** Lists the periods that start `dayOffset` days after `date`, in minutes from the start of `date`. */
export function listOpeningRanges(
  calendar: RestaurantCalendar,
  date: LocalDate,
  dayOffset = 0,
): MinuteRange[] {
  return listPeriodsOnDate(calendar, addLocalDays(date, dayOffset)).map(({ open, close }) =>
    mapValues(createMinuteRange(open, close), (minute) => minute + dayOffset * minutesInDay),
  );
}

/** Returns the first minute from `minute` of `date` at which no period is running, looking two days ahead. */
function findClosingMinute(calendar: RestaurantCalendar, date: LocalDate, minute: number): number {
  let closingMinute = minute;
  for (const { startMinute, endMinute } of [-1, 0, 1, 2].flatMap((dayOffset) =>
    listOpeningRanges(calendar, date, dayOffset),
  )) {
    if (startMinute <= closingMinute) closingMinute = Math.max(closingMinute, endMinute);
  }
  return closingMinute;
}

export function isRestaurantOpen(restaurant: RestaurantCalendar, now: Date): boolean {
  const { date, time } = convertToLocalDateTime(now, restaurant.timeZone);
  return findClosingMinute(restaurant, date, getMinuteOfDay(time)) > getMinuteOfDay(time);
}

/** Returns the previous date while a period of that date is still running, and otherwise today. */
export function getBusinessDate(calendar: RestaurantCalendar, now: Date): LocalDate {
  const { date, time } = convertToLocalDateTime(now, calendar.timeZone);
  const isPreviousDateOpen = listOpeningRanges(calendar, date, -1).some(
    ({ endMinute }) => endMinute > getMinuteOfDay(time),
  );
  return isPreviousDateOpen ? addLocalDays(date, -1) : date;
}

/** Returns undefined if the restaurant stays closed for the rest of `date`, or open for over 24 hours. */
export function findNextClosing(
  calendar: RestaurantCalendar,
  { date, time }: LocalDateTime,
): LocalDateTime | undefined {
  const minute = getMinuteOfDay(time);
  const range = [-1, 0]
    .flatMap((dayOffset) => listOpeningRanges(calendar, date, dayOffset))
    .find(({ endMinute }) => endMinute > minute);
  if (!range) return undefined;
  const closingMinute = findClosingMinute(calendar, date, range.startMinute);
  return closingMinute - minute > minutesInDay
    ? undefined
    : convertMinuteToDateTime(date, closingMinute);
}

function describeNextOpening(
  calendar: RestaurantCalendar,
  localNow: LocalDateTime,
  clockSettings: ClockSettings,
): string {
  const findLaterPeriod = (date: LocalDate): TimePeriod | undefined =>
    listPeriodsOnDate(calendar, date).find(
      ({ open }) => date > localNow.date || open > localNow.time,
    );
  const date = findDate(
    localNow.date,
    (candidateDate) => findLaterPeriod(candidateDate) !== undefined,
  );
  const period = date && findLaterPeriod(date);
  if (!period) return 'Closed';

  const dayOffset = countDaysBetween(localNow.date, date);
  const dayName = inRange(dayOffset, 2, daysInWeek)
    ? getWeekdayName(getWeekday(date))
    : formatRelativeDate(date, localNow.date);
  return `Closed · opens ${dayName} at ${formatTime(period.open, clockSettings)}`;
}

/** For example "Open until 22:00" and "Closed · opens tomorrow at 11:00". Adjoining periods count as one. */
export function describeOpeningState(
  calendar: RestaurantCalendar,
  now: Date,
  clockSettings: ClockSettings,
): OpeningState {
  const localNow = convertToLocalDateTime(now, calendar.timeZone);
  if (!isRestaurantOpen(calendar, now)) {
    return { isOpen: false, text: describeNextOpening(calendar, localNow, clockSettings) };
  }

  const closing = findNextClosing(calendar, localNow);
  const isAllDay =
    !closing ||
    (closing.time === ALL_DAY_PERIOD.close &&
      listPeriodsOnDate(calendar, localNow.date).some(isAllDayPeriod));
  return {
    isOpen: true,
    text: isAllDay ? 'Open 24 hours' : `Open until ${formatTime(closing.time, clockSettings)}`,
  };
}
