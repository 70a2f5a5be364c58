import { minutesInDay, minutesInHour } from 'date-fns/constants';

import { listDayPeriods, listOpenPeriods } from '@/src/lib/restaurant/opening-hours';
import { WEEKDAYS } from '@/src/lib/time/calendar';
import { createWeeklyWindow } from '@/src/lib/time/weekly-window';
import type { HappyHour } from '@/src/types/promotion';
import type { OpeningPeriod } from '@/src/types/restaurant';
import type { LocalTime } from '@/src/types/time';

const AXIS_INTERVAL_COUNT = 3;

interface TimeRange {
  startTime: LocalTime;
  endTime: LocalTime;
}

/** `offset` and `length` are fractions of the axis. */
export interface TimelineBar extends TimeRange {
  offset: number;
  length: number;
}

export interface WeekTimelineLayout {
  /** These times are evenly spaced, and include both ends of the axis. */
  axisTimes: LocalTime[];
  days: { weekday: number; openingBars: TimelineBar[]; happyHourBars: TimelineBar[] }[];
}

/**
 * Returns hours since midnight of the starting day, so the end of an overnight range is above 24.
 */
function getHourBounds({ startTime, endTime }: TimeRange): [number, number] {
  const { startMinute, durationMinutes } = createWeeklyWindow(0, startTime, endTime);
  return [startMinute / minutesInHour, (startMinute + durationMinutes) / minutesInHour];
}

function convertPeriod({ open, close }: OpeningPeriod): TimeRange {
  return { startTime: open, endTime: close };
}

/** Lays out one row per weekday. An overnight range stays in the row of its starting day. */
export function buildWeekTimeline(
  hours: OpeningPeriod[],
  happyHours: HappyHour[],
): WeekTimelineLayout {
  const hoursInDay = minutesInDay / minutesInHour;
  const openPeriods = listOpenPeriods(hours);
  const usedBounds = [...openPeriods.map(convertPeriod), ...happyHours].flatMap(getHourBounds);
  const bounds = usedBounds.length > 0 ? usedBounds : [0, hoursInDay];
  const firstHour = Math.floor(Math.min(...bounds));
  const intervalHours = Math.ceil((Math.max(...bounds) - firstHour) / AXIS_INTERVAL_COUNT);
  const axisHours = intervalHours * AXIS_INTERVAL_COUNT;

  function createBar({ startTime, endTime }: TimeRange): TimelineBar {
    const [startHour, endHour] = getHourBounds({ startTime, endTime });
    const offset = (startHour - firstHour) / axisHours;
    return { startTime, endTime, offset, length: (endHour - startHour) / axisHours };
  }

  return {
    axisTimes: Array.from({ length: AXIS_INTERVAL_COUNT + 1 }, (_, index) => {
      const hour = (firstHour + index * intervalHours) % hoursInDay;
      return `${String(hour).padStart(2, '0')}:00`;
    }),
    days: WEEKDAYS.map((weekday) => ({
      weekday,
      openingBars: listDayPeriods(openPeriods, weekday).map(convertPeriod).map(createBar),
      happyHourBars: happyHours.filter(({ weekdays }) => weekdays.includes(weekday)).map(createBar),
    })),
  };
}
