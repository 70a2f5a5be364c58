import type { PromotionKind } from '@/src/types/promotion';

export const KIND_NAMES: Record<PromotionKind, string> = {
  offer: 'offer',
  event: 'event',
  happyHour: 'happy hour',
};
