import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow } from '@/src/components/ui/list-row';
import { getPromotionStatus } from '@/src/lib/promotions/status';
import {
  describeBenefit,
  describeSchedule,
  type SummaryContext,
} from '@/src/lib/promotions/summaries';
import { truncateText } from '@/src/lib/text';
import type { Promotion } from '@/src/types/promotion';

import { KIND_ICONS, STATUS_TONES } from './appearance';
import { getEditorRoute } from './routes';

const MAX_BENEFIT_LENGTH = 60;

interface PromotionRowProps {
  promotion: Promotion;
  summaryContext: SummaryContext;
  /** This replaces the result of `describeSchedule`. */
  scheduleLabel?: string;
  isReadOnly?: boolean;
}

export function PromotionRow({
  promotion,
  summaryContext,
  scheduleLabel = describeSchedule(promotion, summaryContext),
  isReadOnly,
}: PromotionRowProps): ReactNode {
  const router = useRouter();
  const { kind } = promotion;
  return (
    <ListRow
      icon={KIND_ICONS[kind]}
      tone={STATUS_TONES[getPromotionStatus(promotion, summaryContext.now)]}
      title={promotion.title}
      detail={`${truncateText(describeBenefit(promotion, summaryContext), MAX_BENEFIT_LENGTH)}\n${scheduleLabel}`}
      onPress={isReadOnly ? undefined : () => router.navigate(getEditorRoute(kind, promotion.id))}
    />
  );
}
