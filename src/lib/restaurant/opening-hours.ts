import { sortBy } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';

import { WEEKDAYS } from '@/src/lib/time/calendar';
import { formatTimeRange, formatWeekdays, getWeekdayName } from '@/src/lib/time/format';
import {
  containsMinute,
  createWeeklyWindow,
  type WeeklyWindow,
} from '@/src/lib/time/weekly-window';
import type { ClockSettings } from '@/src/types/display';
import type { OpeningPeriod, TimePeriod } from '@/src/types/restaurant';

export const DEFAULT_PERIOD: TimePeriod = { open: '11:00', close: '22:00' };
export const ALL_DAY_PERIOD: TimePeriod = { open: '00:00', close: '00:00' };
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

export function createOpeningPeriods(periods: TimePeriod[], weekday: number): OpeningPeriod[] {
  return periods.map(({ open, close }) => ({ weekday, open, close, closed: false }));
}

export function createDefaultHours(): OpeningPeriod[] {
  return copyPeriodsToWeekdays([], createOpeningPeriods([DEFAULT_PERIOD], 0), WEEKDAYS);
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

/** `periods` all start on the same day. */
export function hasOverlappingPeriods(periods: TimePeriod[]): boolean {
  return validateDayHours(createOpeningPeriods(periods, 0), 0) !== undefined;
}

/** Returns the first of `SUGGESTED_PERIODS` that overlaps none of `periods`, or `DEFAULT_PERIOD`. */
export function createNextPeriod(periods: TimePeriod[]): TimePeriod {
  return (
    SUGGESTED_PERIODS.find((period) => !hasOverlappingPeriods([...periods, period])) ??
    DEFAULT_PERIOD
  );
}

/** Returns an error message if another period starts during a period of `weekday`. */
export function validateDayHours(hours: OpeningPeriod[], weekday: number): string | undefined {
  const dayName = getWeekdayName(weekday);
  const openPeriods = listOpenPeriods(hours);
  for (const period of listDayPeriods(openPeriods, weekday)) {
    const overlappingPeriod = openPeriods.find(
      (other) =>
        other !== period && containsMinute(getWindow(period), getWindow(other).startMinute),
    );
    if (overlappingPeriod?.weekday === weekday) return `Two periods on ${dayName} overlap`;
    if (overlappingPeriod) {
      return `${dayName}’s hours overlap ${getWeekdayName(overlappingPeriod.weekday)}’s`;
    }
  }
  return undefined;
}

export function validateHours(hours: OpeningPeriod[]): string | undefined {
  return WEEKDAYS.map((weekday) => validateDayHours(hours, weekday)).find(Boolean);
}

/** For example "Closed", "Open 24 hours" and "12:00–15:00, 18:00–22:00". */
export function describePeriods(periods: TimePeriod[], clockSettings: ClockSettings): string {
  if (periods.some(isAllDayPeriod)) return 'Open 24 hours';
  return (
    sortBy(periods, ['open'])
      .map(({ open, close }) => formatTimeRange(open, close, clockSettings))
      .join(', ') || 'Closed'
  );
}

export function isAllDayPeriod({ open, close }: TimePeriod): boolean {
  return isEqual({ open, close }, ALL_DAY_PERIOD);
}

/** For example "Open Tue–Sun". */
export function describeOpenDays(hours: OpeningPeriod[]): string {
  const openDays = formatWeekdays(listOpenPeriods(hours).map(({ weekday }) => weekday));
  return openDays === '' ? 'Closed every day' : `Open ${openDays.replace('Every', 'every')}`;
}
