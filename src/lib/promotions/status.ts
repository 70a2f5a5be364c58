import type {
  EventStatus,
  HappyHour,
  HappyHourStatus,
  Offer,
  OfferStatus,
  Promotion,
  PromotionStatus,
  RestaurantEvent,
} from '@/src/types/promotion';
import type { Instant } from '@/src/types/time';

import { isHappyHour, isOffer } from './kinds';

const PUSHABLE_STATUSES: PromotionStatus[] = ['active', 'scheduled', 'upcoming'];

function hasPassed(instant: Instant | null, now: Date): boolean {
  return instant !== null && instant <= now.getTime();
}

function getOfferStatus(offer: Offer, now: Date): OfferStatus {
  if (offer.status === 'draft' || offer.status === 'archived') return offer.status;
  if (hasPassed(offer.endsAt, now)) return 'expired';
  return hasPassed(offer.startsAt, now) ? 'active' : 'scheduled';
}

function getEventStatus(event: RestaurantEvent, now: Date): EventStatus {
  if (event.status === 'draft' || event.status === 'cancelled') return event.status;
  if (hasPassed(event.endsAt, now)) return 'ended';
  return hasPassed(event.startsAt, now) ? 'live' : 'upcoming';
}

function getHappyHourStatus(happyHour: HappyHour, now: Date): HappyHourStatus {
  if (happyHour.status === 'draft') return 'draft';
  return hasPassed(happyHour.endsAt, now) ? 'ended' : happyHour.status;
}

/**
 * Derives the status at `now`, because the stored `status` lags until the next run of the status
 * job.
 */
export function getPromotionStatus(promotion: Promotion, now: Date): PromotionStatus {
  if (isOffer(promotion)) return getOfferStatus(promotion, now);
  if (isHappyHour(promotion)) return getHappyHourStatus(promotion, now);
  return getEventStatus(promotion, now);
}

/** Returns `promotion` with the status that publishing it at `now` gives. */
export function applyPublishedStatus(promotion: Promotion, now: Date): Promotion {
  switch (promotion.kind) {
    case 'offer':
      return { ...promotion, status: getOfferStatus({ ...promotion, status: 'active' }, now) };
    case 'event':
      return { ...promotion, status: getEventStatus({ ...promotion, status: 'upcoming' }, now) };
    case 'happyHour':
      return { ...promotion, status: getHappyHourStatus({ ...promotion, status: 'active' }, now) };
  }
}

export function applyCurrentStatus<TPromotion extends Promotion>(
  promotion: TPromotion,
  now: Date,
): TPromotion {
  return { ...promotion, status: getPromotionStatus(promotion, now) };
}

export function hasEnded(promotion: Pick<Promotion, 'endsAt'>, now: Date): boolean {
  return hasPassed(promotion.endsAt, now);
}

export function isPushable(promotion: Promotion, now: Date): boolean {
  return PUSHABLE_STATUSES.includes(getPromotionStatus(promotion, now));
}

export function isPublishedAndUnfinished(promotion: Promotion, now: Date): boolean {
  return isPushable(promotion, now) || getPromotionStatus(promotion, now) === 'live';
}

/** Lists the instants at which the status of any of `promotions` can change. */
export function listTransitionInstants(promotions: Promotion[]): Instant[] {
  return promotions.flatMap((promotion) =>
    isHappyHour(promotion) ? (promotion.endsAt ?? []) : [promotion.startsAt, promotion.endsAt],
  );
}
