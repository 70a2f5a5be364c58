import { daysInWeek } from 'date-fns/constants';

import {
  addLocalDays,
  countDaysBetween,
  getLaterDate,
  shiftLocalRange,
} from '@/src/lib/time/calendar';
import { formatRelativeDate } from '@/src/lib/time/format';
import {
  convertToInstantRange,
  convertToLocalDateTime,
  convertToLocalRange,
} from '@/src/lib/time/zoned-time';
import type { HappyHour, Promotion } from '@/src/types/promotion';
import type { InstantRange, LocalDate } from '@/src/types/time';

import { calculateEndsAt } from './happy-hour-schedule';
import { isHappyHour } from './kinds';

/**
 * Returns the smallest multiple of 7 that moves `startDate` past `endDate` and to `today` or later.
 */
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
  const shiftedPromotion = {
    ...happyHour,
    validFrom: addLocalDays(validFrom, dayCount),
    validUntil: addLocalDays(validUntil, dayCount),
  };
  return { ...shiftedPromotion, endsAt: calculateEndsAt(shiftedPromotion, timeZone) };
}

/**
 * Returns a draft copy whose dates are later by whole weeks, which keeps its weekdays and local
 * times.
 */
export function createDuplicate(
  promotion: Promotion,
  id: string,
  now: Date,
  timeZone: string,
): Promotion {
  const today = convertToLocalDateTime(now, timeZone).date;
  const shiftedPromotion = isHappyHour(promotion)
    ? shiftHappyHour(promotion, today, timeZone)
    : { ...promotion, ...shiftRange(promotion, today, timeZone), recurrence: null };
  return { ...shiftedPromotion, id, status: 'draft', pushedAt: null };
}

/** For example "Copied to a draft that starts Fri 15 Jan". */
export function describeDuplicate(duplicate: Promotion, now: Date, timeZone: string): string {
  const startDate = isHappyHour(duplicate)
    ? duplicate.validFrom
    : convertToLocalDateTime(duplicate.startsAt, timeZone).date;
  return `Copied to a draft that starts ${formatRelativeDate(startDate, convertToLocalDateTime(now, timeZone).date)}`;
}
