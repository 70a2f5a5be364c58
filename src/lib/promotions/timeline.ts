import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { clamp } from 'es-toolkit/math';

import { getBusinessDate, listOpeningRanges } from '@/src/lib/restaurant/opening-state';
import {
  convertMinuteToDateTime,
  countMinutesFromDate,
  createMinuteRange,
  listWeekDates,
} from '@/src/lib/time/calendar';
import { convertToLocalDateTime } from '@/src/lib/time/zoned-time';
import type { HappyHour, Promotion } from '@/src/types/promotion';
import type { RestaurantCalendar } from '@/src/types/restaurant';
import type { Instant, LocalDate, LocalTime, MinuteRange } from '@/src/types/time';

import { isHeldOnDate } from './happy-hour-schedule';

const AXIS_INTERVAL_COUNT = 3;

/** `offset` and `length` are fractions of the axis. */
export interface TimelineBar {
  offset: number;
  length: number;
}

export interface TimelineRow {
  openingBars: TimelineBar[];
  promotionBars: TimelineBar[];
}

interface TimelineAxis extends MinuteRange {
  /** These times are evenly spaced, and include both ends of the axis. */
  times: LocalTime[];
}

export interface WeekTimelineLayout {
  axisTimes: LocalTime[];
  days: (TimelineRow & { date: LocalDate; happyHours: HappyHour[] })[];
}

export interface DayTimelineLayout extends TimelineRow {
  axisTimes: LocalTime[];
  nowOffset: number;
}

/** Returns an axis of whole hours that covers `ranges`, or one day if there are none. */
function createAxis(date: LocalDate, ranges: MinuteRange[]): TimelineAxis {
  const bounds =
    ranges.length > 0
      ? ranges.flatMap((range) => [range.startMinute, range.endMinute])
      : [0, minutesInDay];
  const startMinute = Math.floor(Math.min(...bounds) / minutesInHour) * minutesInHour;
  const intervalMinutes =
    Math.ceil((Math.max(...bounds) - startMinute) / AXIS_INTERVAL_COUNT / minutesInHour) *
    minutesInHour;
  return {
    startMinute,
    endMinute: startMinute + intervalMinutes * AXIS_INTERVAL_COUNT,
    times: Array.from(
      { length: AXIS_INTERVAL_COUNT + 1 },
      (_, index) => convertMinuteToDateTime(date, startMinute + index * intervalMinutes).time,
    ),
  };
}

function getAxisOffset({ startMinute, endMinute }: TimelineAxis, minute: number): number {
  return clamp((minute - startMinute) / (endMinute - startMinute), 0, 1);
}

function createBars(axis: TimelineAxis, ranges: MinuteRange[]): TimelineBar[] {
  return ranges.map(({ startMinute, endMinute }) => {
    const offset = getAxisOffset(axis, startMinute);
    return { offset, length: getAxisOffset(axis, endMinute) - offset };
  });
}

function getHappyHourRange({ startTime, endTime }: HappyHour): MinuteRange {
  return createMinuteRange(startTime, endTime);
}

/** Lays out the week that contains `today`. An overnight range stays in the row of its starting date. */
export function buildWeekTimeline(
  calendar: RestaurantCalendar,
  activeHappyHours: HappyHour[],
  today: LocalDate,
): WeekTimelineLayout {
  const days = listWeekDates(today).map((date) => ({
    date,
    happyHours: activeHappyHours.filter((happyHour) => isHeldOnDate(happyHour, date, calendar)),
  }));
  const axis = createAxis(
    today,
    days.flatMap(({ date, happyHours }) => [
      ...listOpeningRanges(calendar, date),
      ...happyHours.map(getHappyHourRange),
    ]),
  );
  return {
    axisTimes: axis.times,
    days: days.map((day) => ({
      ...day,
      openingBars: createBars(axis, listOpeningRanges(calendar, day.date)),
      promotionBars: createBars(axis, day.happyHours.map(getHappyHourRange)),
    })),
  };
}

/** Lays out the business date of `now`. A promotion of over 24 hours has no bar, because it would cover the others. */
export function buildDayTimeline(
  calendar: RestaurantCalendar,
  todayPromotions: Promotion[],
  now: Date,
): DayTimelineLayout {
  const date = getBusinessDate(calendar, now);
  const getMinute = (instant: Instant | Date): number =>
    countMinutesFromDate(date, convertToLocalDateTime(instant, calendar.timeZone));
  const openingRanges = listOpeningRanges(calendar, date);
  const promotionRanges = todayPromotions
    .flatMap((promotion) => {
      if (promotion.kind !== 'happyHour') {
        return {
          startMinute: getMinute(promotion.startsAt),
          endMinute: getMinute(promotion.endsAt),
        };
      }
      return isHeldOnDate(promotion, date, calendar) ? getHappyHourRange(promotion) : [];
    })
    .filter(({ startMinute, endMinute }) => endMinute - startMinute <= minutesInDay);

  const nowMinute = getMinute(now);
  const axis = createAxis(date, [
    ...openingRanges,
    ...promotionRanges,
    { startMinute: nowMinute, endMinute: nowMinute + 1 },
  ]);
  return {
    axisTimes: axis.times,
    openingBars: createBars(axis, openingRanges),
    promotionBars: createBars(axis, promotionRanges),
    nowOffset: getAxisOffset(axis, nowMinute),
  };
}
