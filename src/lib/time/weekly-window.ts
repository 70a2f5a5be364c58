import { daysInWeek, minutesInDay } from 'date-fns/constants';

import type { LocalDateTime, LocalTime, WeeklySchedule } from '@/src/types/time';

import { createMinuteRange, getMinuteOfDay, getWeekday } from './calendar';

const MINUTES_IN_WEEK = daysInWeek * minutesInDay;

/** This half-open interval repeats each week, and can wrap from Saturday into Sunday. */
export interface WeeklyWindow {
  /** This counts minutes since Sunday 00:00. */
  startMinute: number;
  durationMinutes: number;
}

export function isOvernight(startTime: LocalTime, endTime: LocalTime): boolean {
  return endTime < startTime;
}

export function createWeeklyWindow(
  weekday: number,
  startTime: LocalTime,
  endTime: LocalTime,
): WeeklyWindow {
  const { startMinute, endMinute } = createMinuteRange(startTime, endTime);
  return {
    startMinute: weekday * minutesInDay + startMinute,
    durationMinutes: endMinute - startMinute,
  };
}

function getMinuteOfWeek({ date, time }: LocalDateTime): number {
  return getWeekday(date) * minutesInDay + getMinuteOfDay(time);
}

/** Counts forward from one minute of the week to the next occurrence of another. */
function countMinutesForward(fromMinute: number, toMinute: number): number {
  return (toMinute - fromMinute + MINUTES_IN_WEEK) % MINUTES_IN_WEEK;
}

export function containsMinute(window: WeeklyWindow, minuteOfWeek: number): boolean {
  return countMinutesForward(window.startMinute, minuteOfWeek) < window.durationMinutes;
}

export function areWindowsOverlapping(first: WeeklyWindow, second: WeeklyWindow): boolean {
  return containsMinute(first, second.startMinute) || containsMinute(second, first.startMinute);
}

export function listWeeklyWindows({
  weekdays,
  startTime,
  endTime,
}: WeeklySchedule): WeeklyWindow[] {
  return weekdays.map((weekday) => createWeeklyWindow(weekday, startTime, endTime));
}

export function isWithinSchedule(schedule: WeeklySchedule, localNow: LocalDateTime): boolean {
  return listWeeklyWindows(schedule).some((window) =>
    containsMinute(window, getMinuteOfWeek(localNow)),
  );
}
