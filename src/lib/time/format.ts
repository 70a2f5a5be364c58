import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { ClockSettings, DisplaySettings } from '@/src/types/display';
import type { Instant, LocalDate, LocalTime, WeeklySchedule } from '@/src/types/time';

import { countDaysBetween, WEEKDAYS } from './calendar';
import { convertToLocalDateTime } from './zoned-time';

const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];
const RELATIVE_DAY_NAMES = new Map([
  [-1, 'yesterday'],
  [0, 'today'],
  [1, 'tomorrow'],
]);

export function getWeekdayName(weekday: number): string {
  return WEEKDAY_NAMES[weekday] ?? '';
}

export function getShortWeekdayName(weekday: number): string {
  return getWeekdayName(weekday).slice(0, 3);
}

/** For example "Every day", "Mon–Fri" and "Tue, Sat". */
export function formatWeekdays(weekdays: number[]): string {
  const indexes = WEEKDAYS.flatMap((weekday, index) => (weekdays.includes(weekday) ? index : []));
  const names = WEEKDAYS.filter((weekday) => weekdays.includes(weekday)).map(getShortWeekdayName);
  if (names.length === WEEKDAYS.length) return 'Every day';
  const isConsecutive = Math.max(...indexes) - Math.min(...indexes) === names.length - 1;
  return isConsecutive && names.length > 2 ? `${names[0]}–${names.at(-1)}` : names.join(', ');
}

export function formatTime(time: LocalTime, { uses24HourClock }: ClockSettings): string {
  if (uses24HourClock) return time;
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}:${time.slice(3)}\u00a0${hour < 12 ? 'AM' : 'PM'}`;
}

export function formatTimeRange(
  start: LocalTime,
  end: LocalTime,
  clockSettings: ClockSettings,
): string {
  return `${formatTime(start, clockSettings)}–${formatTime(end, clockSettings)}`;
}

/** For example "Mon–Fri 15:00–17:00". */
export function describeWeeklyTimes(
  { weekdays, startTime, endTime }: WeeklySchedule,
  clockSettings: ClockSettings,
): string {
  return `${formatWeekdays(weekdays)} ${formatTimeRange(startTime, endTime, clockSettings)}`;
}

export function formatFullDate(date: LocalDate): string {
  return format(parseISO(date), 'EEE d MMM yyyy');
}

/** For example "Fri 15 Jan" and, in a year other than that of `today`, "Mon 3 Jan 2028". */
export function formatAbsoluteDate(date: LocalDate, today: LocalDate): string {
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  return isCurrentYear ? format(parseISO(date), 'EEE d MMM') : formatFullDate(date);
}

/** For example "today" and "Fri 15 Jan". */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  return RELATIVE_DAY_NAMES.get(countDaysBetween(today, date)) ?? formatAbsoluteDate(date, today);
}

/** For example "tomorrow at 18:00". */
export function formatInstant(
  instant: Instant,
  now: Date,
  displaySettings: DisplaySettings,
): string {
  const { date, time } = convertToLocalDateTime(instant, displaySettings.timeZone);
  const today = convertToLocalDateTime(now, displaySettings.timeZone).date;
  return `${formatRelativeDate(date, today)} at ${formatTime(time, displaySettings)}`;
}

/** For example "New York time" and "GMT−4". */
export function formatTimeZone(timeZone: string): string {
  // The sign in a name such as "Etc/GMT+4" is the opposite of its offset.
  const [, sign, hours] = /^Etc\/GMT([+-])(\d+)$/.exec(timeZone) ?? [];
  if (hours) return `GMT${sign === '+' ? '−' : '+'}${hours}`;
  return `${timeZone.split('/').at(-1)?.replaceAll('_', ' ')} time`;
}
