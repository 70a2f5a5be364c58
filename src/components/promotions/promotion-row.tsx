import { compact } from 'es-toolkit/array';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/src/components/ui/badge';
import { ListRow } from '@/src/components/ui/list-row';
import { usePendingPushes } from '@/src/hooks/queries/pushes';
import { getPromotionImageUrl } from '@/src/lib/promotions/kinds';
import { isRepeating } from '@/src/lib/promotions/recurrence';
import { getPromotionStatus } from '@/src/lib/promotions/status';
import {
  describeBenefit,
  describeSchedule,
  getPromotionHighlight,
  type SummaryContext,
} from '@/src/lib/promotions/summaries';
import { truncateText } from '@/src/lib/text';
import { commonStyles, spacing } from '@/src/theme';
import type { Promotion } from '@/src/types/promotion';

import { STATUS_TONES } from './appearance';
import { PromotionTile } from './promotion-tile';
import { getEditorRoute } from './routes';

const MAX_BENEFIT_LENGTH = 60;

interface PromotionRowProps {
  promotion: Promotion;
  summaryContext: SummaryContext;
  isReadOnly?: boolean;
}

export function PromotionRow({
  promotion,
  summaryContext,
  isReadOnly,
}: PromotionRowProps): ReactNode {
  const router = useRouter();
  const { now, displaySettings } = summaryContext;
  const hasPendingPush = usePendingPushes(promotion.id).length > 0;
  const badgeLabels = compact([
    isRepeating(promotion) && 'Weekly',
    promotion.pushedAt !== null && 'Pushed',
    hasPendingPush && 'Push scheduled',
  ]);

  return (
    <ListRow
      icon={
        <PromotionTile
          imageUrl={getPromotionImageUrl(promotion)}
          highlight={getPromotionHighlight(promotion, displaySettings)}
          tone={STATUS_TONES[getPromotionStatus(promotion, now)]}
        />
      }
      title={promotion.title}
      detail={`${truncateText(describeBenefit(promotion, summaryContext), MAX_BENEFIT_LENGTH)}\n${describeSchedule(promotion, summaryContext)}`}
      onPress={
        isReadOnly ? undefined : () => router.navigate(getEditorRoute(promotion.kind, promotion.id))
      }
    >
      {badgeLabels.length > 0 && (
        <View style={styles.badges}>
          {badgeLabels.map((label) => (
            <Badge key={label} label={label} tone="brand" />
          ))}
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  badges: {
    ...commonStyles.wrappingRow,
    columnGap: spacing.xs,
    rowGap: spacing.xs,
    paddingTop: spacing.xs,
  },
});
