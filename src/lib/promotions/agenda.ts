import { sortBy } from 'es-toolkit/array';

import { convertToLocalDateTime } from '@/src/lib/time/zoned-time';
import type { HappyHour, Promotion, PromotionKind, PromotionStatus } from '@/src/types/promotion';
import type { Instant } from '@/src/types/time';

import { findNextStart, isHappyHourRunning, startsOnDate } from './happy-hour-schedule';
import { FINISHED_STATUSES, isHappyHour, isOffer, UNFINISHED_STATUSES } from './kinds';
import { getPromotionStatus, isPublishedAndUnfinished } from './status';

export interface StatusGroup {
  status: PromotionStatus;
  promotions: Promotion[];
}

export function isRunning(promotion: Promotion, now: Date, timeZone: string): boolean {
  if (isHappyHour(promotion)) return isHappyHourRunning(promotion, now, timeZone);
  return ['active', 'live'].includes(getPromotionStatus(promotion, now));
}

/** Lists the published promotions that are not running at `now`, ordered by their next start. */
export function listUpcomingPromotions(
  promotions: Promotion[],
  now: Date,
  timeZone: string,
): { promotion: Promotion; startsAt: Instant }[] {
  const upcomingRows = promotions
    .filter(
      (promotion) =>
        isPublishedAndUnfinished(promotion, now) && !isRunning(promotion, now, timeZone),
    )
    .flatMap((promotion) => {
      const startsAt = isHappyHour(promotion)
        ? findNextStart(promotion, now, timeZone)
        : promotion.startsAt;
      return startsAt === undefined ? [] : { promotion, startsAt };
    });
  return sortBy(upcomingRows, ['startsAt']);
}

/** Includes a window that started yesterday and is still running. */
function isHappyHourToday(happyHour: HappyHour, now: Date, timeZone: string): boolean {
  const today = convertToLocalDateTime(now, timeZone).date;
  const startsToday = isPublishedAndUnfinished(happyHour, now) && startsOnDate(happyHour, today);
  return startsToday || isHappyHourRunning(happyHour, now, timeZone);
}

/** Counts active offers, upcoming events and today's happy hours. */
export function countCurrentPromotions(
  promotions: Promotion[],
  now: Date,
  timeZone: string,
): Record<PromotionKind, number> {
  const countPromotionsWithStatus = (records: Promotion[], status: PromotionStatus): number =>
    records.filter((record) => getPromotionStatus(record, now) === status).length;
  const happyHours = promotions.filter(isHappyHour);
  return {
    offer: countPromotionsWithStatus(promotions.filter(isOffer), 'active'),
    event: countPromotionsWithStatus(promotions, 'upcoming'),
    happyHour: happyHours.filter((happyHour) => isHappyHourToday(happyHour, now, timeZone)).length,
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
