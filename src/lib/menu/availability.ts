import { indexItemsById, type ItemsById } from '@/src/lib/promotions/item-links';
import { addLocalDays, getWeekday } from '@/src/lib/time/calendar';
import { formatTime, getShortWeekdayName } from '@/src/lib/time/format';
import { convertToInstant, convertToLocalDateTime } from '@/src/lib/time/zoned-time';
import type { DisplaySettings } from '@/src/types/display';
import type { Availability, MenuItem } from '@/src/types/menu';
import type { Instant } from '@/src/types/time';

export const AVAILABILITY_FIELD_NAMES: (keyof Availability)[] = [
  'available',
  'availableAt',
  'isHidden',
];
export const AVAILABLE: Availability = { available: true, availableAt: null, isHidden: false };
export const SOLD_OUT: Availability = { available: false, availableAt: null, isHidden: false };
export const HIDDEN: Availability = { available: false, availableAt: null, isHidden: true };

/** At 04:00, nearly every restaurant has closed and not yet opened again. */
const RESTOCK_TIME = '04:00';

export function getNextRestockInstant(now: Date, timeZone: string): Instant {
  const { date, time } = convertToLocalDateTime(now, timeZone);
  const restockDate = time < RESTOCK_TIME ? date : addLocalDays(date, 1);
  return convertToInstant({ date: restockDate, time: RESTOCK_TIME }, timeZone);
}

export function isSoldOut({ available, isHidden }: Availability): boolean {
  return !available && !isHidden;
}

export function isAvailableAt({ available, availableAt }: MenuItem, now: Date): boolean {
  return available || (availableAt !== null && availableAt <= now.getTime());
}

/** For example "Sold out" and "Back Sat 04:00". */
export function formatSoldOutLabel(
  availableAt: Instant | null,
  displaySettings: DisplaySettings,
): string {
  if (availableAt === null) return 'Sold out';
  const { date, time } = convertToLocalDateTime(availableAt, displaySettings.timeZone);
  return `Back ${getShortWeekdayName(getWeekday(date))} ${formatTime(time, displaySettings)}`;
}

export function indexAvailableItems(items: MenuItem[], now: Date): ItemsById {
  return indexItemsById(items.filter((item) => isAvailableAt(item, now)));
}
