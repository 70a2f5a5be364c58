import type { IconName } from '@/src/components/ui/icon';
import type { Tone } from '@/src/theme';
import type { PromotionKind, PromotionStatus } from '@/src/types/promotion';

export const KIND_ICONS: Record<PromotionKind, IconName> = {
  offer: 'pricetag-outline',
  event: 'calendar-outline',
  happyHour: 'wine-outline',
};

export const STATUS_TONES: Record<PromotionStatus, Tone> = {
  active: 'success',
  live: 'success',
  scheduled: 'info',
  upcoming: 'info',
  paused: 'warning',
  draft: 'brand',
  expired: 'neutral',
  ended: 'neutral',
  archived: 'neutral',
  cancelled: 'neutral',
};
