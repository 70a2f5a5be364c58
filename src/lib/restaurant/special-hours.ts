import { compact, differenceWith, sortBy, uniq } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';

import { ConflictError, FieldError, UserError } from '@/src/lib/errors';
import { MAX_COUNT } from '@/src/lib/limits';
import { addLocalDays, createMinuteRange } from '@/src/lib/time/calendar';
import { formatAbsoluteDate } from '@/src/lib/time/format';
import type { ClockSettings } from '@/src/types/display';
import type { RestaurantCalendar, SpecialHours, TimePeriod } from '@/src/types/restaurant';
import type { LocalDate, LocalTime } from '@/src/types/time';

import { describePeriods } from './opening-hours';
import { findSpecialHours, getBusinessDate } from './opening-state';

/** Swapping the two lists reverses the change. */
export interface SpecialHoursChange {
  removedEntries: SpecialHours[];
  addedEntries: SpecialHours[];
}

/** For example "Sat 25 Dec" and "Fri 24 Dec to Sun 26 Dec". */
export function formatSpecialDates({ startDate, endDate }: SpecialHours, today: LocalDate): string {
  return uniq([startDate, endDate])
    .map((date) => formatAbsoluteDate(date, today))
    .join(' to ');
}

/** For example "Closed · Christmas". */
export function describeSpecialHours(
  { periods, note }: SpecialHours,
  clockSettings: ClockSettings,
): string {
  return compact([describePeriods(periods, clockSettings), note]).join(' · ');
}

export function listCurrentSpecialHours(calendar: RestaurantCalendar, now: Date): SpecialHours[] {
  const businessDate = getBusinessDate({ ...calendar, specialHours: [] }, now);
  return calendar.specialHours.filter(({ endDate }) => endDate >= businessDate);
}

/** Returns the list to store, without expired entries, or throws if `change` conflicts with `storedEntries`. */
export function applySpecialHoursChange(
  storedEntries: SpecialHours[],
  { removedEntries, addedEntries }: SpecialHoursChange,
  today: LocalDate,
): SpecialHours[] {
  const missingEntries = differenceWith(addedEntries, storedEntries, isEqual);
  const isStale = differenceWith(removedEntries, storedEntries, isEqual).length > 0;
  const keptEntries = differenceWith(storedEntries, [...removedEntries, ...addedEntries], isEqual);
  const findOverlappingEntry = (entries: SpecialHours[]): SpecialHours | undefined =>
    keptEntries.find((kept) =>
      entries.some(
        ({ startDate, endDate }) => startDate <= kept.endDate && endDate >= kept.startDate,
      ),
    );
  // A stale change whose result is already stored is a repeated request, and so is no conflict.
  if (isStale && (missingEntries.length > 0 || findOverlappingEntry(removedEntries))) {
    throw new ConflictError();
  }

  const overlappingEntry = findOverlappingEntry(addedEntries);
  if (overlappingEntry) {
    throw new FieldError(
      'endDate',
      `You already have special hours for ${formatSpecialDates(overlappingEntry, today)}`,
    );
  }

  // An entry that ended yesterday is kept, because it decides whether last night's period is running.
  const entries = [...keptEntries, ...addedEntries].filter(
    ({ endDate }) => endDate >= addLocalDays(today, -1),
  );
  if (entries.length > MAX_COUNT.specialHours) {
    throw new UserError(`You can have up to ${MAX_COUNT.specialHours} closures and special hours.`);
  }
  return sortBy(entries, ['startDate']);
}

/** Gives `date` its own entry with `periods`, and keeps the other dates of an entry that contains it. */
export function planDateChange(
  specialHours: SpecialHours[],
  date: LocalDate,
  periods: TimePeriod[],
): SpecialHoursChange {
  const dateEntry = { startDate: date, endDate: date, periods, note: '' };
  const oldEntry = findSpecialHours(specialHours, date);
  if (!oldEntry) return { removedEntries: [], addedEntries: [dateEntry] };

  const entries = [
    { ...oldEntry, endDate: addLocalDays(date, -1) },
    dateEntry,
    { ...oldEntry, startDate: addLocalDays(date, 1) },
  ];
  return {
    removedEntries: [oldEntry],
    addedEntries: entries.filter(({ startDate, endDate }) => startDate <= endDate),
  };
}

/** Ends the ordered `periods` of one day at `closingTime`, or throws if that is not earlier than their end. */
export function truncatePeriods(periods: TimePeriod[], closingTime: LocalTime): TimePeriod[] {
  const closingMinute = createMinuteRange(periods[0]?.open ?? closingTime, closingTime).endMinute;
  const truncatedPeriods = periods.flatMap((period) => {
    const { startMinute, endMinute } = createMinuteRange(period.open, period.close);
    if (startMinute >= closingMinute) return [];
    return endMinute > closingMinute ? { ...period, close: closingTime } : period;
  });
  if (isEqual(truncatedPeriods, periods)) {
    throw new UserError('Choose a time within today’s opening hours.');
  }
  return truncatedPeriods;
}
