import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DraftRestaurantNotice } from '@/src/components/profile/draft-restaurant-notice';
import { PromotionRow } from '@/src/components/promotions/promotion-row';
import { ScheduledPushRow } from '@/src/components/pushes/scheduled-push-row';
import { RowGroup } from '@/src/components/ui/row-group';
import { SectionHeading } from '@/src/components/ui/section-heading';
import type { Catalog } from '@/src/hooks/queries/catalog';
import { useScheduledPushes } from '@/src/hooks/queries/pushes';
import { useSummaryContext } from '@/src/hooks/use-summary-context';
import { buildAgenda, countCurrentPromotions } from '@/src/lib/promotions/agenda';
import { listPendingPushes, listRecentFailures } from '@/src/lib/pushes/scheduling';
import { useRestaurant } from '@/src/providers/restaurant-provider';
import { commonStyles, spacing } from '@/src/theme';

import { EmailVerificationNotice } from './email-verification-notice';
import { HEADER_OVERLAP } from './home-header';
import { SetupChecklist } from './setup-checklist';
import { Shortcuts } from './shortcuts';
import { StatusTiles } from './status-tiles';
import { TodayCard } from './today-card';

const MAX_UPCOMING_COUNT = 3;

export function HomeContent({ catalog }: { catalog: Catalog }): ReactNode {
  const restaurant = useRestaurant();
  const summaryContext = useSummaryContext(catalog.promotions);
  const { now } = summaryContext;
  const agenda = buildAgenda(catalog.promotions, now, restaurant);
  const scheduledPushes = useScheduledPushes() ?? [];
  const failedPushes = listRecentFailures(scheduledPushes, now);
  const [nextPush] = listPendingPushes(scheduledPushes);

  return (
    <View style={styles.content}>
      <TodayCard
        agenda={agenda}
        counts={countCurrentPromotions(catalog.promotions, now, restaurant)}
        summaryContext={summaryContext}
      />
      <DraftRestaurantNotice />
      {failedPushes.length > 0 && (
        <RowGroup>
          {failedPushes.map((push) => (
            <ScheduledPushRow key={push.id} push={push} now={now} />
          ))}
        </RowGroup>
      )}
      <StatusTiles items={catalog.menu.items} now={now} />
      <Shortcuts />
      <SetupChecklist catalog={catalog} />
      <EmailVerificationNotice />
      {(agenda.afterToday.length > 0 || nextPush) && (
        <>
          <SectionHeading title="Coming up" />
          <RowGroup>
            {agenda.afterToday.slice(0, MAX_UPCOMING_COUNT).map(({ promotion }) => (
              <PromotionRow
                key={promotion.id}
                promotion={promotion}
                summaryContext={summaryContext}
              />
            ))}
            {nextPush && <ScheduledPushRow push={nextPush} now={now} />}
          </RowGroup>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    ...commonStyles.gutter,
    gap: 10,
    marginTop: -HEADER_OVERLAP,
    paddingBottom: spacing.xxl,
  },
});
