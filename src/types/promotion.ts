import type { Instant, LocalDate, LocalTime } from './time';

/** Only the latest week of a repeating offer or event has a recurrence. */
export interface Recurrence {
  frequency: 'weekly';
  /** The local times are stored, so that a DST gap shifts one week and not the following ones. */
  startTime: LocalTime;
  endTime: LocalTime;
  /** No week starts after this date. */
  untilDate: LocalDate | null;
}

export type DiscountType = 'percent' | 'amount' | 'text';
export type OfferStatus = 'draft' | 'scheduled' | 'active' | 'expired' | 'archived';

export type OfferScope = 'menu' | 'items';

export interface Offer {
  /** The decoders add `kind` to each promotion; it is not stored. */
  kind: 'offer';
  id: string;
  restaurantId: string;
  title: string;
  description: string;
  imageUrl: string | null;
  discountType: DiscountType;
  /** This is a percent or an amount in minor units. It is null for `text`, and can be in a draft. */
  discountValue: number | null;
  /** This is null unless `discountType` is `text`. */
  discountText: string | null;
  /** This is null only in a draft whose owner has not chosen yet. */
  scope: OfferScope | null;
  /** This is empty unless `scope` is `items`. */
  itemIds: string[];
  startsAt: Instant;
  endsAt: Instant;
  recurrence: Recurrence | null;
  terms: string;
  status: OfferStatus;
  pushedAt: Instant | null;
}

export type EventCategory = 'sale' | 'opening' | 'workshop' | 'gathering' | 'other';
export type EventStatus = 'draft' | 'upcoming' | 'live' | 'ended' | 'cancelled';

export interface RestaurantEvent {
  kind: 'event';
  id: string;
  restaurantId: string;
  title: string;
  category: EventCategory;
  description: string;
  imageUrl: string | null;
  startsAt: Instant;
  endsAt: Instant;
  recurrence: Recurrence | null;
  venue: string;
  capacity: number | null;
  status: EventStatus;
  pushedAt: Instant | null;
}

export type HappyHourStatus = 'draft' | 'active' | 'paused' | 'ended';

/** Exactly one of `discountPercent` and `specialPriceCents` is set. */
export interface HappyHourItem {
  itemId: string;
  discountPercent: number | null;
  specialPriceCents: number | null;
}

export interface HappyHour {
  kind: 'happyHour';
  id: string;
  restaurantId: string;
  title: string;
  /** 0 is Sunday. */
  weekdays: number[];
  startTime: LocalTime;
  endTime: LocalTime;
  validFrom: LocalDate;
  validUntil: LocalDate | null;
  items: HappyHourItem[];
  status: HappyHourStatus;
  /** The status job queries this end of the last window, which is null if `validUntil` is null. */
  endsAt: Instant | null;
  pushedAt: Instant | null;
}

export interface PromotionByKind {
  offer: Offer;
  event: RestaurantEvent;
  happyHour: HappyHour;
}

export type PromotionKind = keyof PromotionByKind;
export type Promotion = PromotionByKind[PromotionKind];
export type DatedPromotion = Offer | RestaurantEvent;
export type PromotionStatus = Promotion['status'];

type ManagedFieldName = 'id' | 'restaurantId' | 'status' | 'pushedAt';

/** These are the fields that an editor sets. */
export type PromotionFields<TKind extends PromotionKind = PromotionKind> = {
  offer: Omit<Offer, ManagedFieldName>;
  event: Omit<RestaurantEvent, ManagedFieldName>;
  happyHour: Omit<HappyHour, ManagedFieldName>;
}[TKind];
