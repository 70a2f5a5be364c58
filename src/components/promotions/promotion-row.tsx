import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow } from '@/src/components/ui/list-row';
import { getEditorRoute } from '@/src/hooks/promotions/routes';
import { getPromotionStatus } from '@/src/lib/promotions/status';
import {
  describeBenefit,
  describeSchedule,
  type SummaryContext,
} from '@/src/lib/promotions/summaries';
import { truncateText } from '@/src/lib/text';
import type { Promotion } from '@/src/types/promotion';

import { KIND_ICONS, STATUS_TONES } from './appearance';

const MAX_BENEFIT_LENGTH = 60;

interface PromotionRowProps {
  promotion: Promotion;
  context: SummaryContext;
  /** Replaces the full schedule. */
  timing?: string;
  isReadOnly?: boolean;
}

export function PromotionRow({
  promotion,
  context,
  timing = describeSchedule(promotion, context),
  isReadOnly,
}: PromotionRowProps): ReactNode {
  const router = useRouter();
  const { kind } = promotion;
  return (
    <ListRow
      icon={KIND_ICONS[kind]}
      tone={STATUS_TONES[getPromotionStatus(promotion, context.now)]}
      title={promotion.title}
      detail={`${truncateText(describeBenefit(promotion, context), MAX_BENEFIT_LENGTH)}\n${timing}`}
      onPress={isReadOnly ? undefined : () => router.navigate(getEditorRoute(kind, promotion.id))}
    />
  );
}
