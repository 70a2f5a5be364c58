import { partition, sortBy } from 'es-toolkit/array';

import { getBusinessDate, isClosureDate } from '@/src/lib/restaurant/opening-state';
import { convertToLocalDateTime } from '@/src/lib/time/zoned-time';
import type { HappyHour, Promotion, PromotionKind, PromotionStatus } from '@/src/types/promotion';
import type { RestaurantCalendar } from '@/src/types/restaurant';
import type { Instant } from '@/src/types/time';

import {
  findNextStart,
  getWindowDate,
  isHappyHourRunning,
  isHeldOnDate,
} from './happy-hour-schedule';
import { FINISHED_STATUSES, isHappyHour, isOffer, UNFINISHED_STATUSES } from './kinds';
import { getPromotionStatus, isPublishedAndUnfinished } from './status';

export interface StatusGroup {
  status: PromotionStatus;
  promotions: Promotion[];
}

export interface UpcomingPromotion {
  promotion: Promotion;
  startsAt: Instant;
}

export interface Agenda {
  runningPromotions: Promotion[];
  laterToday: UpcomingPromotion[];
  afterToday: UpcomingPromotion[];
}

/** A happy hour does not run on the date of a closure. */
export function isRunning(promotion: Promotion, now: Date, calendar: RestaurantCalendar): boolean {
  if (!isHappyHour(promotion)) {
    return ['active', 'live'].includes(getPromotionStatus(promotion, now));
  }
  const { timeZone, specialHours } = calendar;
  return (
    isHappyHourRunning(promotion, now, timeZone) &&
    !isClosureDate(specialHours, getWindowDate(promotion, now, timeZone))
  );
}

/** Lists the published promotions that are not running at `now`, ordered by their next start. */
export function listUpcomingPromotions(
  promotions: Promotion[],
  now: Date,
  calendar: RestaurantCalendar,
): UpcomingPromotion[] {
  const upcomingRows = promotions
    .filter(
      (promotion) =>
        isPublishedAndUnfinished(promotion, now) && !isRunning(promotion, now, calendar),
    )
    .flatMap((promotion) => {
      const startsAt = isHappyHour(promotion)
        ? findNextStart(promotion, now, calendar)
        : promotion.startsAt;
      return startsAt === undefined ? [] : { promotion, startsAt };
    });
  return sortBy(upcomingRows, ['startsAt']);
}

/** The running promotions are ordered by their end, with happy hours first. */
export function buildAgenda(
  promotions: Promotion[],
  now: Date,
  calendar: RestaurantCalendar,
): Agenda {
  const today = getBusinessDate(calendar, now);
  const [laterToday, afterToday] = partition(
    listUpcomingPromotions(promotions, now, calendar),
    ({ startsAt }) => getBusinessDate(calendar, new Date(startsAt)) === today,
  );
  const runningPromotions = sortBy(
    promotions.filter((promotion) => isRunning(promotion, now, calendar)),
    [(promotion) => (isHappyHour(promotion) ? 0 : promotion.endsAt)],
  );
  return { runningPromotions, laterToday, afterToday };
}

/** Includes a window that started yesterday and is still running. */
function isHappyHourToday(happyHour: HappyHour, now: Date, calendar: RestaurantCalendar): boolean {
  const today = convertToLocalDateTime(now, calendar.timeZone).date;
  const startsToday =
    isPublishedAndUnfinished(happyHour, now) && isHeldOnDate(happyHour, today, calendar);
  return startsToday || isRunning(happyHour, now, calendar);
}

/** Counts active offers, upcoming events and today's happy hours. */
export function countCurrentPromotions(
  promotions: Promotion[],
  now: Date,
  calendar: RestaurantCalendar,
): Record<PromotionKind, number> {
  const countPromotionsWithStatus = (records: Promotion[], status: PromotionStatus): number =>
    records.filter((record) => getPromotionStatus(record, now) === status).length;
  const happyHours = promotions.filter(isHappyHour);
  return {
    offer: countPromotionsWithStatus(promotions.filter(isOffer), 'active'),
    event: countPromotionsWithStatus(promotions, 'upcoming'),
    happyHour: happyHours.filter((happyHour) => isHappyHourToday(happyHour, now, calendar)).length,
  };
}

/**
 * An unfinished group is ordered by ascending start, and a finished group by descending `endsAt`.
 */
export function groupPromotionsByStatus(
  kind: PromotionKind,
  promotions: Promotion[],
  now: Date,
): StatusGroup[] {
  const byStart = sortBy(promotions, [
    (promotion) => (isHappyHour(promotion) ? promotion.startTime : promotion.startsAt),
  ]);
  const byLatestEnd = sortBy(promotions, [(promotion) => -(promotion.endsAt ?? 0)]);
  const createGroup = (status: PromotionStatus, sortedPromotions: Promotion[]): StatusGroup => ({
    status,
    promotions: sortedPromotions.filter(
      (promotion) => getPromotionStatus(promotion, now) === status,
    ),
  });
  return [
    ...UNFINISHED_STATUSES[kind].map((status) => createGroup(status, byStart)),
    ...FINISHED_STATUSES[kind].map((status) => createGroup(status, byLatestEnd)),
  ].filter((group) => group.promotions.length > 0);
}
