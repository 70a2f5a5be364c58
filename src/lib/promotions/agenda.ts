import { sortBy } from 'es-toolkit/array';

import { convertToLocal } from '@/src/lib/time/zoned-time';
import type { HappyHour, Promotion, PromotionKind, PromotionStatus } from '@/src/types/promotion';
import type { Instant } from '@/src/types/time';

import { findNextStart, isHappyHourRunning, startsOnDate } from './happy-hour-schedule';
import { FINISHED_STATUSES, isHappyHour, isOffer, UNFINISHED_STATUSES } from './kinds';
import { getPromotionStatus, isAdvertised } from './status';

export interface StatusGroup {
  status: PromotionStatus;
  promotions: Promotion[];
}

export function isRunning(promotion: Promotion, now: Date, timeZone: string): boolean {
  if (isHappyHour(promotion)) return isHappyHourRunning(promotion, now, timeZone);
  return ['active', 'live'].includes(getPromotionStatus(promotion, now));
}

/** Published promotions that are not running and start after `now`, soonest first. */
export function listUpcoming(
  promotions: Promotion[],
  now: Date,
  timeZone: string,
): { promotion: Promotion; startsAt: Instant }[] {
  const upcoming = promotions
    .filter((promotion) => isAdvertised(promotion, now) && !isRunning(promotion, now, timeZone))
    .flatMap((promotion) => {
      const startsAt = isHappyHour(promotion)
        ? findNextStart(promotion, now, timeZone)
        : promotion.startsAt;
      return startsAt === undefined ? [] : { promotion, startsAt };
    });
  return sortBy(upcoming, ['startsAt']);
}

/** Includes a window that started yesterday and is still running. */
function runsToday(happyHour: HappyHour, now: Date, timeZone: string): boolean {
  const today = convertToLocal(now, timeZone).date;
  const startsToday = isAdvertised(happyHour, now) && startsOnDate(happyHour, today);
  return startsToday || isHappyHourRunning(happyHour, now, timeZone);
}

/** Counts active offers, upcoming events and today's happy hours. */
export function countCurrentPromotions(
  promotions: Promotion[],
  now: Date,
  timeZone: string,
): Record<PromotionKind, number> {
  const countWithStatus = (records: Promotion[], status: PromotionStatus): number =>
    records.filter((record) => getPromotionStatus(record, now) === status).length;
  const happyHours = promotions.filter(isHappyHour);
  return {
    offer: countWithStatus(promotions.filter(isOffer), 'active'),
    event: countWithStatus(promotions, 'upcoming'),
    happyHour: happyHours.filter((happyHour) => runsToday(happyHour, now, timeZone)).length,
  };
}

/** Unfinished groups list the earliest start first; finished groups the latest end first. */
export function groupByStatus(
  kind: PromotionKind,
  promotions: Promotion[],
  now: Date,
): StatusGroup[] {
  const byStart = sortBy(promotions, [
    (promotion) => (isHappyHour(promotion) ? promotion.startTime : promotion.startsAt),
  ]);
  const byLatestEnd = sortBy(promotions, [(promotion) => -(promotion.endsAt ?? 0)]);
  const createGroup = (status: PromotionStatus, sorted: Promotion[]): StatusGroup => ({
    status,
    promotions: sorted.filter((promotion) => getPromotionStatus(promotion, now) === status),
  });
  return [
    ...UNFINISHED_STATUSES[kind].map((status) => createGroup(status, byStart)),
    ...FINISHED_STATUSES[kind].map((status) => createGroup(status, byLatestEnd)),
  ].filter((group) => group.promotions.length > 0);
}
