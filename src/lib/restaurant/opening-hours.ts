import { minutesInDay } from 'date-fns/constants';
import { minBy, sortBy } from 'es-toolkit/array';

import { MAX_COUNT } from '@/src/lib/limits';
import { getMinuteOfDay, WEEKDAYS } from '@/src/lib/time/calendar';
import { formatTime, formatWeekdays, getWeekdayName } from '@/src/lib/time/format';
import {
  areWindowsOverlapping,
  containsMinute,
  countMinutesForward,
  createWeeklyWindow,
  getMinuteOfWeek,
  type WeeklyWindow,
} from '@/src/lib/time/weekly-window';
import { convertToLocalDateTime } from '@/src/lib/time/zoned-time';
import type { DisplaySettings } from '@/src/types/display';
import type { OpeningPeriod } from '@/src/types/restaurant';

const DEFAULT_PERIOD = { open: '11:00', close: '22:00', closed: false };
const SUGGESTED_PERIODS = [
  { open: '18:00', close: '22:00' },
  { open: '12:00', close: '15:00' },
  { open: '07:00', close: '10:00' },
  { open: '23:00', close: '01:00' },
];

function getWindow({ weekday, open, close }: OpeningPeriod): WeeklyWindow {
  return createWeeklyWindow(weekday, open, close);
}

export function listOpenPeriods(hours: OpeningPeriod[]): OpeningPeriod[] {
  return hours.filter((period) => !period.closed);
}

export function listDayPeriods(hours: OpeningPeriod[], weekday: number): OpeningPeriod[] {
  return hours.filter((period) => period.weekday === weekday);
}

export function createDefaultHours(): OpeningPeriod[] {
  return copyPeriodsToWeekdays([], [{ ...DEFAULT_PERIOD, weekday: 0 }], WEEKDAYS);
}

/** Replaces the periods of each of `weekdays` with `periods`. */
export function copyPeriodsToWeekdays(
  hours: OpeningPeriod[],
  periods: OpeningPeriod[],
  weekdays: number[],
): OpeningPeriod[] {
  const otherPeriods = hours.filter((period) => !weekdays.includes(period.weekday));
  const copies = weekdays.flatMap((weekday) => periods.map((period) => ({ ...period, weekday })));
  return sortBy([...otherPeriods, ...copies], ['weekday']);
}

/** Gives every open day the periods of `sourceWeekday`. Closed days stay closed. */
export function copyPeriodsToOpenDays(
  hours: OpeningPeriod[],
  sourceWeekday: number,
): OpeningPeriod[] {
  const openWeekdays = new Set(listOpenPeriods(hours).map(({ weekday }) => weekday));
  return copyPeriodsToWeekdays(hours, listDayPeriods(hours, sourceWeekday), [...openWeekdays]);
}

/** Returns true if `hours` cover the start of `window` and each closing time inside it. */
export function isOpenThroughout(hours: OpeningPeriod[], window: WeeklyWindow): boolean {
  const openWindows = listOpenPeriods(hours).map(getWindow);
  const closingMinutes = openWindows
    .map(({ startMinute, durationMinutes }) => startMinute + durationMinutes)
    .filter((minute) => containsMinute(window, minute));
  return [window.startMinute, ...closingMinutes].every((minute) =>
    openWindows.some((openWindow) => containsMinute(openWindow, minute)),
  );
}

/**
 * Returns the first of `SUGGESTED_PERIODS` that overlaps none of `dayPeriods`, or `DEFAULT_PERIOD`.
 */
export function createNextPeriod(weekday: number, dayPeriods: OpeningPeriod[]): OpeningPeriod {
  const suggestions = SUGGESTED_PERIODS.map((times) => ({ ...times, weekday, closed: false }));
  return (
    suggestions.find((period) => !validateHours([...dayPeriods, period])) ?? {
      ...DEFAULT_PERIOD,
      weekday,
    }
  );
}

export function validateHours(hours: OpeningPeriod[]): string | undefined {
  const openPeriods = listOpenPeriods(hours);
  for (const period of openPeriods) {
    const dayName = getWeekdayName(period.weekday);
    if (period.open === period.close) return `${dayName} opens and closes at the same time`;
    if (listDayPeriods(hours, period.weekday).length > MAX_COUNT.periodsPerWeekday) {
      return `${dayName} can have up to ${MAX_COUNT.periodsPerWeekday} periods`;
    }
    const overlappingPeriod = openPeriods.find(
      (other) => other !== period && areWindowsOverlapping(getWindow(period), getWindow(other)),
    );
    if (overlappingPeriod?.weekday === period.weekday) return `Two periods on ${dayName} overlap`;
    if (overlappingPeriod)
      return `${dayName}’s hours overlap ${getWeekdayName(overlappingPeriod.weekday)}’s`;
  }
  return undefined;
}

function findCurrentPeriod(
  hours: OpeningPeriod[],
  now: Date,
  timeZone: string,
): OpeningPeriod | undefined {
  const minuteOfWeek = getMinuteOfWeek(convertToLocalDateTime(now, timeZone));
  return listOpenPeriods(hours).find((period) => containsMinute(getWindow(period), minuteOfWeek));
}

/** For example "Open until 22:00" and "Closed · opens tomorrow at 11:00". */
export function describeOpeningState(
  hours: OpeningPeriod[],
  now: Date,
  displaySettings: DisplaySettings,
): { isOpen: boolean; text: string } {
  const currentPeriod = findCurrentPeriod(hours, now, displaySettings.timeZone);
  if (currentPeriod) {
    return { isOpen: true, text: `Open until ${formatTime(currentPeriod.close, displaySettings)}` };
  }

  const localNow = convertToLocalDateTime(now, displaySettings.timeZone);
  const countMinutesUntil = (period: OpeningPeriod): number =>
    countMinutesForward(getMinuteOfWeek(localNow), getWindow(period).startMinute);
  const nextPeriod = minBy(listOpenPeriods(hours), countMinutesUntil);
  if (!nextPeriod) return { isOpen: false, text: 'Closed' };

  const minutesFromMidnight = getMinuteOfDay(localNow.time) + countMinutesUntil(nextPeriod);
  const dayOffset = Math.floor(minutesFromMidnight / minutesInDay);
  const dayName = ['today', 'tomorrow'][dayOffset] ?? getWeekdayName(nextPeriod.weekday);
  const openingTime = formatTime(nextPeriod.open, displaySettings);
  return { isOpen: false, text: `Closed · opens ${dayName} at ${openingTime}` };
}

/** For example "Open Tue–Sun". */
export function describeOpenDays(hours: OpeningPeriod[]): string {
  const openDays = formatWeekdays(listOpenPeriods(hours).map(({ weekday }) => weekday));
  return openDays === '' ? 'Closed every day' : `Open ${openDays.replace('Every', 'every')}`;
}
