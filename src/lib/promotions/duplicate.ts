import { daysInWeek } from 'date-fns/constants';

import { addLocalDays, countDaysBetween, getLaterDate } from '@/src/lib/time/calendar';
import { convertToInstant, convertToLocal } from '@/src/lib/time/zoned-time';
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

function shiftRange(
  { startsAt, endsAt }: InstantRange,
  today: LocalDate,
  timeZone: string,
): InstantRange {
  const start = convertToLocal(startsAt, timeZone);
  const end = convertToLocal(endsAt, timeZone);
  const dayCount = countShiftDays(start.date, end.date, today);
  const newStartsAt = convertToInstant(
    { ...start, date: addLocalDays(start.date, dayCount) },
    timeZone,
  );
  const newEndsAt = convertToInstant({ ...end, date: addLocalDays(end.date, dayCount) }, timeZone);
  // A DST gap can move the start of a short range past its end.
  const isOrdered = newEndsAt > newStartsAt;
  return { startsAt: newStartsAt, endsAt: isOrdered ? newEndsAt : newStartsAt + endsAt - startsAt };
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
