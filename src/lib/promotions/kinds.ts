import type {
  HappyHour,
  Offer,
  Promotion,
  PromotionByKind,
  PromotionKind,
  PromotionStatus,
} from '@/src/types/promotion';

export const PROMOTION_KINDS: PromotionKind[] = ['offer', 'event', 'happyHour'];

export const KIND_NAMES: Record<PromotionKind, string> = {
  offer: 'offer',
  event: 'event',
  happyHour: 'happy hour',
};

export const PROMOTION_COLLECTIONS = {
  offer: 'offers',
  event: 'events',
  happyHour: 'happyHours',
} as const;

/** Records with these statuses are always loaded, and their groups are displayed in this order. */
export const UNFINISHED_STATUSES: Record<PromotionKind, PromotionStatus[]> = {
  offer: ['active', 'scheduled', 'draft'],
  event: ['live', 'upcoming', 'draft'],
  happyHour: ['active', 'paused', 'draft'],
};

/** Records with these statuses are paged, and their groups are displayed in this order. */
export const FINISHED_STATUSES: Record<PromotionKind, PromotionStatus[]> = {
  offer: ['expired', 'archived'],
  event: ['ended', 'cancelled'],
  happyHour: ['ended'],
};

export function isOffer(promotion: Promotion): promotion is Offer {
  return promotion.kind === 'offer';
}

export function isHappyHour(promotion: Promotion): promotion is HappyHour {
  return promotion.kind === 'happyHour';
}

export function parsePromotionKind(text: string | undefined): PromotionKind | undefined {
  return PROMOTION_KINDS.find((kind) => kind === text);
}

export function hasKind<TKind extends PromotionKind>(
  promotion: Promotion,
  kind: TKind,
): promotion is PromotionByKind[TKind] {
  return promotion.kind === kind;
}

export function getPromotionImageUrl(promotion: Promotion): string | null {
  return promotion.kind === 'happyHour' ? null : promotion.imageUrl;
}
