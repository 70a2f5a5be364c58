import { upperFirst } from 'es-toolkit/string';

import { formatPrice } from '@/src/lib/money/format-price';
import { formatNames } from '@/src/lib/text';
import {
  formatInstant,
  formatRelativeDate,
  formatTime,
  formatTimeRange,
  formatWeekdays,
} from '@/src/lib/time/format';
import { convertToLocal } from '@/src/lib/time/zoned-time';
import type { ClockSettings, DisplaySettings } from '@/src/types/display';
import type { MenuItem } from '@/src/types/menu';
import type { HappyHour, Offer, Promotion } from '@/src/types/promotion';
import type { InstantRange } from '@/src/types/time';

import { listLinkedItems } from './item-links';
import { isHappyHour, isOffer } from './kinds';

export interface SummaryContext {
  display: DisplaySettings;
  now: Date;
  itemsById: Map<string, MenuItem>;
}

function describeLinkedItems(promotion: Promotion, { itemsById }: SummaryContext): string {
  return (
    formatNames(listLinkedItems(promotion, itemsById).map(({ name }) => name)) || 'selected items'
  );
}

function describeOffer(offer: Offer, context: SummaryContext): string {
  if (offer.discountValue === null) return offer.discountText ?? '';
  const linkedItems = offer.scope === 'menu' ? undefined : describeLinkedItems(offer, context);
  return offer.discountType === 'percent'
    ? `${offer.discountValue}% off ${linkedItems ?? 'the whole menu'}`
    : `${formatPrice(offer.discountValue, context.display)} off ${linkedItems ?? 'the bill'}`;
}

function describeHappyHour(happyHour: HappyHour, context: SummaryContext): string {
  const [firstEntry] = happyHour.items;
  if (!firstEntry) return 'No items';
  const percent = firstEntry.discountPercent;
  const isUniform =
    percent !== null && happyHour.items.every((entry) => entry.discountPercent === percent);
  const discount = isUniform ? `${percent}% off` : 'Special prices on';
  return `${discount} ${describeLinkedItems(happyHour, context)}`;
}

/** What diners get, for example "20% off Hummus" and "Workshop at 12 Market Street". */
export function describeBenefit(promotion: Promotion, context: SummaryContext): string {
  if (isOffer(promotion)) return describeOffer(promotion, context);
  if (isHappyHour(promotion)) return describeHappyHour(promotion, context);
  const categoryName = promotion.category === 'other' ? 'Event' : upperFirst(promotion.category);
  return `${categoryName} at ${promotion.venue}`;
}

/** For example "Mon–Fri 15:00–17:00". */
export function describeWeeklyTimes(happyHour: HappyHour, clock: ClockSettings): string {
  const { weekdays, startTime, endTime } = happyHour;
  return `${formatWeekdays(weekdays)} ${formatTimeRange(startTime, endTime, clock)}`;
}

function describeRange(
  { startsAt, endsAt }: InstantRange,
  { display, now }: SummaryContext,
): string {
  const end = convertToLocal(endsAt, display.timeZone);
  const isSingleDay = convertToLocal(startsAt, display.timeZone).date === end.date;
  const endText = isSingleDay ? formatTime(end.time, display) : formatInstant(endsAt, now, display);
  return `${upperFirst(formatInstant(startsAt, now, display))} until ${endText}`;
}

export function describeSchedule(promotion: Promotion, context: SummaryContext): string {
  if (!isHappyHour(promotion)) return describeRange(promotion, context);
  const { validFrom, validUntil } = promotion;
  const today = convertToLocal(context.now, context.display.timeZone).date;
  const parts = [describeWeeklyTimes(promotion, context.display)];
  if (validFrom > today) parts.push(`from ${formatRelativeDate(validFrom, today)}`);
  if (validUntil) parts.push(`until ${formatRelativeDate(validUntil, today)}`);
  return parts.join(', ');
}

/** When a running promotion stops, for example "Ends today at 17:00". */
export function describeEnd(promotion: Promotion, { display, now }: SummaryContext): string {
  return isHappyHour(promotion)
    ? `Ends at ${formatTime(promotion.endTime, display)}`
    : `Ends ${formatInstant(promotion.endsAt, now, display)}`;
}
