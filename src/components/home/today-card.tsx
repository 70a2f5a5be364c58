import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getEditorRoute } from '@/src/components/promotions/routes';
import { Icon } from '@/src/components/ui/icon';
import { TextLink } from '@/src/components/ui/text-link';
import { TimelineAxisLabels, TimelineTrack } from '@/src/components/ui/timeline';
import { Touchable } from '@/src/components/ui/touchable';
import { Typography } from '@/src/components/ui/typography';
import { colors, tones } from '@/src/lib/palette';
import type { Agenda } from '@/src/lib/promotions/agenda';
import { PROMOTION_KINDS } from '@/src/lib/promotions/kinds';
import { describeEnd, type SummaryContext } from '@/src/lib/promotions/summaries';
import { buildDayTimeline } from '@/src/lib/promotions/timeline';
import { describePeriods } from '@/src/lib/restaurant/opening-hours';
import { getBusinessDate, listPeriodsOnDate } from '@/src/lib/restaurant/opening-state';
import { formatTime } from '@/src/lib/time/format';
import { convertToLocalDateTime } from '@/src/lib/time/zoned-time';
import { useRestaurant } from '@/src/providers/restaurant-provider';
import { commonStyles, radius, sizes, spacing, type Tone } from '@/src/theme';
import type { Promotion, PromotionKind } from '@/src/types/promotion';

const MAX_ROW_COUNT = 3;
const COUNT_LABELS = {
  offer: 'Active offers',
  event: 'Upcoming events',
  happyHour: 'Happy hours today',
};

interface TodayRowProps {
  promotion: Promotion;
  timeText: string;
  tone: Tone;
}

function TodayRow({ promotion, timeText, tone }: TodayRowProps): ReactNode {
  const router = useRouter();
  return (
    <Touchable
      aria-label={promotion.title}
      accessibilityHint={timeText}
      onPress={() => router.navigate(getEditorRoute(promotion.kind, promotion.id))}
      style={styles.row}
    >
      <Icon name="ellipse" size={8} color={tones[tone].color} />
      <Typography variant="price" numberOfLines={1} style={commonStyles.fill}>
        {promotion.title}
      </Typography>
      <Typography variant="detail" color={tones[tone].color}>
        {timeText}
      </Typography>
    </Touchable>
  );
}

function PromotionCounts({ counts }: { counts: Record<PromotionKind, number> }): ReactNode {
  const router = useRouter();
  return (
    <View style={styles.counts}>
      {PROMOTION_KINDS.map((kind) => (
        <Touchable
          key={kind}
          aria-label={`${COUNT_LABELS[kind]}: ${counts[kind]}`}
          onPress={() => router.navigate({ pathname: '/promotions', params: { kind } })}
          style={styles.count}
        >
          <Typography variant="heading">{counts[kind]}</Typography>
          <Typography variant="detail">{COUNT_LABELS[kind]}</Typography>
        </Touchable>
      ))}
    </View>
  );
}

interface TodayCardProps {
  agenda: Agenda;
  counts: Record<PromotionKind, number>;
  summaryContext: SummaryContext;
}

export function TodayCard({ agenda, counts, summaryContext }: TodayCardProps): ReactNode {
  const restaurant = useRestaurant();
  const [isExpanded, setIsExpanded] = useState(false);
  const { now, displaySettings } = summaryContext;
  const rows: TodayRowProps[] = [
    ...agenda.runningPromotions.map((promotion): TodayRowProps => ({
      promotion,
      tone: 'success',
      timeText: `On ${describeEnd(promotion, summaryContext)}`,
    })),
    ...agenda.laterToday.map(({ promotion, startsAt }): TodayRowProps => ({
      promotion,
      tone: 'info',
      timeText: `Starts at ${formatTime(convertToLocalDateTime(startsAt, restaurant.timeZone).time, displaySettings)}`,
    })),
  ];
  const timeline = buildDayTimeline(
    restaurant,
    rows.map(({ promotion }) => promotion),
    now,
  );
  const hiddenCount = isExpanded ? 0 : Math.max(0, rows.length - MAX_ROW_COUNT);

  return (
    <View style={styles.card}>
      <View style={commonStyles.wrappingRow}>
        <Typography variant="cardTitle" role="heading">
          Today
        </Typography>
        <Typography variant="detail" style={commonStyles.fill}>
          {describePeriods(
            listPeriodsOnDate(restaurant, getBusinessDate(restaurant, now)),
            displaySettings,
          )}
        </Typography>
        {hiddenCount > 0 && (
          <TextLink label={`${hiddenCount} more`} onPress={() => setIsExpanded(true)} />
        )}
      </View>
      {timeline.openingBars.length + timeline.promotionBars.length > 0 && (
        <View style={styles.timeline}>
          <TimelineTrack {...timeline} />
          <TimelineAxisLabels times={timeline.axisTimes} />
        </View>
      )}
      {rows.slice(0, rows.length - hiddenCount).map((row) => (
        <TodayRow key={row.promotion.id} {...row} />
      ))}
      <PromotionCounts counts={counts} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...commonStyles.shadow,
    padding: spacing.card,
    paddingBottom: spacing.md,
    borderRadius: radius.group,
    backgroundColor: colors.surface,
  },
  timeline: { gap: spacing.xs, paddingTop: spacing.sm },
  row: { ...commonStyles.row, gap: spacing.sm, minHeight: sizes.touchTarget },
  counts: {
    flexDirection: 'row',
    gap: spacing.sm,
    marginTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
  },
  count: { flexGrow: 1, flexShrink: 1, paddingTop: spacing.sm },
});
