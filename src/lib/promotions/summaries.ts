import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { compact, uniqBy } from 'es-toolkit/array';
import { upperFirst } from 'es-toolkit/string';

import { formatPrice } from '@/src/lib/money/format-price';
import { formatNames, truncateText } from '@/src/lib/text';
import {
  describeWeeklyTimes,
  formatInstant,
  formatRelativeDate,
  formatTime,
} from '@/src/lib/time/format';
import { convertToLocalDateTime, convertToLocalRange } from '@/src/lib/time/zoned-time';
import type { DisplaySettings } from '@/src/types/display';
import type { MenuItem } from '@/src/types/menu';
import type { HappyHour, HappyHourItem, Offer, Promotion } from '@/src/types/promotion';
import type { InstantRange } from '@/src/types/time';

import { listLinkedItems } from './item-links';
import { isHappyHour, isOffer } from './kinds';
import { isRepeating } from './recurrence';

const MAX_PUBLISHED_BENEFIT_LENGTH = 32;

export interface SummaryContext {
  displaySettings: DisplaySettings;
  now: Date;
  itemsById: Map<string, MenuItem>;
  restaurantAddress: string;
}

/** A row without a photo leads with this, such as "20%" above "off", or "14" above "Jan". */
export interface PromotionHighlight {
  headline: string;
  caption: string;
}

function describeLinkedItems(promotion: Promotion, { itemsById }: SummaryContext): string {
  return (
    formatNames(listLinkedItems(promotion, itemsById).map(({ name }) => name)) || 'selected items'
  );
}

function describeOffer(offer: Offer, summaryContext: SummaryContext): string {
  if (offer.discountValue === null) return offer.discountText ?? 'No discount yet';
  const linkedItems =
    offer.scope === 'menu' ? undefined : describeLinkedItems(offer, summaryContext);
  return offer.discountType === 'percent'
    ? `${offer.discountValue}% off ${linkedItems ?? 'the whole menu'}`
    : `${formatPrice(offer.discountValue, summaryContext.displaySettings)} off ${linkedItems ?? 'the bill'}`;
}

/** Returns undefined unless every item of `happyHour` has the same discount. */
function findSharedDiscount({ items }: HappyHour): HappyHourItem | undefined {
  return uniqBy(
    items,
    ({ discountPercent, specialPriceCents }) => `${discountPercent}/${specialPriceCents}`,
  ).length === 1
    ? items[0]
    : undefined;
}

function describeHappyHour(happyHour: HappyHour, summaryContext: SummaryContext): string {
  if (happyHour.items.length === 0) return 'No items';
  const percent = findSharedDiscount(happyHour)?.discountPercent;
  const discount = percent ? `${percent}% off` : 'Special prices on';
  return `${discount} ${describeLinkedItems(happyHour, summaryContext)}`;
}

/** For example "20% off Hummus" and "Workshop at the town hall". */
export function describeBenefit(promotion: Promotion, summaryContext: SummaryContext): string {
  if (isOffer(promotion)) return describeOffer(promotion, summaryContext);
  if (isHappyHour(promotion)) return describeHappyHour(promotion, summaryContext);
  const categoryName = promotion.category === 'other' ? 'Event' : upperFirst(promotion.category);
  return promotion.venue === summaryContext.restaurantAddress
    ? categoryName
    : `${categoryName} at ${promotion.venue}`;
}

export function getPromotionHighlight(
  promotion: Promotion,
  displaySettings: DisplaySettings,
): PromotionHighlight {
  if (promotion.kind === 'happyHour') {
    const discount = findSharedDiscount(promotion);
    if (discount?.discountPercent) {
      return { headline: `${discount.discountPercent}%`, caption: 'off' };
    }
    if (discount?.specialPriceCents) {
      return {
        headline: formatPrice(discount.specialPriceCents, displaySettings),
        caption: 'each',
      };
    }
    return { headline: String(promotion.items.length), caption: 'deals' };
  }
  if (promotion.kind === 'offer' && promotion.discountValue !== null) {
    const isPercent = promotion.discountType === 'percent';
    return {
      headline: isPercent
        ? `${promotion.discountValue}%`
        : formatPrice(promotion.discountValue, displaySettings),
      caption: 'off',
    };
  }
  const startDate = parseISO(
    convertToLocalDateTime(promotion.startsAt, displaySettings.timeZone).date,
  );
  return { headline: format(startDate, 'd'), caption: format(startDate, 'MMM') };
}

function describeRange(
  { startsAt, endsAt }: InstantRange,
  { displaySettings, now }: SummaryContext,
): string {
  const isInProgress = startsAt <= now.getTime() && now.getTime() < endsAt;
  const { start, end } = convertToLocalRange(
    { startsAt: isInProgress ? now.getTime() : startsAt, endsAt },
    displaySettings.timeZone,
  );
  const startText = isInProgress
    ? 'Now'
    : upperFirst(formatInstant(startsAt, now, displaySettings));
  const endText =
    start.date === end.date
      ? formatTime(end.time, displaySettings)
      : formatInstant(endsAt, now, displaySettings);
  return `${startText} until ${endText}`;
}

export function describeSchedule(promotion: Promotion, summaryContext: SummaryContext): string {
  if (!isHappyHour(promotion)) return describeRange(promotion, summaryContext);
  const { validFrom, validUntil } = promotion;
  const today = convertToLocalDateTime(
    summaryContext.now,
    summaryContext.displaySettings.timeZone,
  ).date;
  const parts = [describeWeeklyTimes(promotion, summaryContext.displaySettings)];
  if (validFrom > today) parts.push(`from ${formatRelativeDate(validFrom, today)}`);
  if (validUntil) parts.push(`until ${formatRelativeDate(validUntil, today)}`);
  return parts.join(', ');
}

/** For example "until 17:00" and "until Tue 12 Jan". */
export function describeEnd(
  promotion: Promotion,
  { displaySettings, now }: SummaryContext,
): string {
  if (isHappyHour(promotion)) return `until ${formatTime(promotion.endTime, displaySettings)}`;
  const { start, end } = convertToLocalRange(
    { startsAt: now.getTime(), endsAt: promotion.endsAt },
    displaySettings.timeZone,
  );
  return `until ${start.date === end.date ? formatTime(end.time, displaySettings) : formatRelativeDate(end.date, start.date)}`;
}

/** For example "20% off the whole menu · Now until 17:00". */
export function describePublication(promotion: Promotion, summaryContext: SummaryContext): string {
  const subject =
    promotion.kind === 'event'
      ? ''
      : truncateText(describeBenefit(promotion, summaryContext), MAX_PUBLISHED_BENEFIT_LENGTH);
  return compact([
    subject,
    describeSchedule(promotion, summaryContext),
    isRepeating(promotion) && 'Weekly',
  ]).join(' · ');
}
