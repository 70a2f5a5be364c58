// The security rules check only the size of a list, so the decoders check its entries with these.

import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

import { MAX_COUNT } from '@/src/lib/limits';
import { formatItemName } from '@/src/lib/menu/dishes';
import { WEEKDAYS } from '@/src/lib/time/calendar';
import type { MenuItem } from '@/src/types/menu';
import type { HappyHourItem } from '@/src/types/promotion';
import type { OpeningPeriod, SpecialHours, TimePeriod } from '@/src/types/restaurant';

function isLocalTime(value: unknown): boolean {
  return typeof value === 'string' && /^([01]\d|2[0-3]):[0-5]\d$/.test(value);
}

function isLocalDate(value: unknown): boolean {
  return typeof value === 'string' && /^\d{4}-\d\d-\d\d$/.test(value) && isValid(parseISO(value));
}

function isTimePeriod(period: TimePeriod | null): boolean {
  return isLocalTime(period?.open) && isLocalTime(period?.close);
}

export function isOpeningPeriod(period: OpeningPeriod | null): boolean {
  return period !== null && WEEKDAYS.includes(period.weekday) && isTimePeriod(period);
}

export function isSpecialHours(entry: SpecialHours | null): boolean {
  return (
    typeof entry?.note === 'string' &&
    isLocalDate(entry.startDate) &&
    isLocalDate(entry.endDate) &&
    Array.isArray(entry.periods) &&
    entry.periods.length <= MAX_COUNT.periodsPerWeekday &&
    entry.periods.every(isTimePeriod)
  );
}

export function isHappyHourItem(entry: HappyHourItem | null): boolean {
  if (typeof entry?.itemId !== 'string') return false;
  const { discountPercent, specialPriceCents } = entry;
  return discountPercent === null
    ? Number.isInteger(specialPriceCents)
    : Number.isInteger(discountPercent) && specialPriceCents === null;
}

/** Version 1.0.0 can rename a size without changing its `variant`, which makes it a dish of its own. */
export function hasValidVariant({ name, variant }: MenuItem): boolean {
  return variant !== null && name === formatItemName(variant.groupName, variant.label);
}
