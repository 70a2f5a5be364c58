import { MAX_LENGTH } from '@/src/lib/limits';
import { isOffer } from '@/src/lib/promotions/kinds';
import { getPromotionStatus } from '@/src/lib/promotions/status';
import {
  describeBenefit,
  describeEnd,
  describeSchedule,
  type SummaryContext,
} from '@/src/lib/promotions/summaries';
import { truncateText } from '@/src/lib/text';
import type { Promotion } from '@/src/types/promotion';
import type { PushMessage } from '@/src/types/push';

export function createDefaultMessage(promotion: Promotion, context: SummaryContext): PushMessage {
  const isActiveOffer =
    isOffer(promotion) && getPromotionStatus(promotion, context.now) === 'active';
  const timing = isActiveOffer
    ? describeEnd(promotion, context)
    : describeSchedule(promotion, context);
  const suffix = ` · ${timing}`;
  const benefit = describeBenefit(promotion, context);
  return {
    title: truncateText(promotion.title, MAX_LENGTH.pushTitle),
    body: truncateText(benefit, MAX_LENGTH.pushBody - suffix.length) + suffix,
  };
}
