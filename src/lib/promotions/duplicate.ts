import { daysInWeek } from 'date-fns/constants';

import {
  addLocalDays,
  countDaysBetween,
  getLaterDate,
  shiftLocalRange,
} from '@/src/lib/time/calendar';
import {
  convertToInstantRange,
  convertToLocal,
  convertToLocalRange,
} from '@/src/lib/time/zoned-time';
import type { HappyHour, Promotion } from '@/src/types/promotion';
import type { InstantRange, LocalDate } from '@/src/types/time';

import { calculateEndsAt } from './happy-hour-schedule';
import { isHappyHour } from './kinds';

/** The fewest whole weeks, in days, that move the start past `endDate` and to `today` or later. */
function countShiftDays(startDate: LocalDate, endDate: LocalDate, today: LocalDate): number {
  const minimumDays = Math.max(
    countDaysBetween(startDate, endDate) + 1,
    countDaysBetween(startDate, today),
  );
  return Math.ceil(minimumDays / daysInWeek) * daysInWeek;
}

function shiftRange(range: InstantRange, today: LocalDate, timeZone: string): InstantRange {
  const localRange = convertToLocalRange(range, timeZone);
  const dayCount = countShiftDays(localRange.start.date, localRange.end.date, today);
  return convertToInstantRange(shiftLocalRange(localRange, dayCount), timeZone);
}

function shiftHappyHour(happyHour: HappyHour, today: LocalDate, timeZone: string): HappyHour {
  const { validFrom, validUntil } = happyHour;
  if (validUntil === null) {
    return { ...happyHour, validFrom: getLaterDate(validFrom, today) };
  }
  const dayCount = countShiftDays(validFrom, validUntil, today);
  const shifted = {
    ...happyHour,
    validFrom: addLocalDays(validFrom, dayCount),
    validUntil: addLocalDays(validUntil, dayCount),
  };
  return { ...shifted, endsAt: calculateEndsAt(shifted, timeZone) };
}

/** A draft copy whose dates move forward by whole weeks, keeping weekdays and local times. */
export function createDuplicate(
  promotion: Promotion,
  id: string,
  now: Date,
  timeZone: string,
): Promotion {
  const today = convertToLocal(now, timeZone).date;
  const shifted = isHappyHour(promotion)
    ? shiftHappyHour(promotion, today, timeZone)
    : { ...promotion, ...shiftRange(promotion, today, timeZone) };
  return { ...shifted, id, status: 'draft', pushedAt: null };
}
