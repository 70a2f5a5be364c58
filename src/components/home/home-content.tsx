import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DraftRestaurantNotice } from '@/src/components/profile/draft-restaurant-notice';
import { KIND_ICONS } from '@/src/components/promotions/appearance';
import { PushLogRow } from '@/src/components/pushes/push-log-row';
import { ScheduledPushRow } from '@/src/components/pushes/scheduled-push-row';
import { CountTile, CountTileRow } from '@/src/components/ui/count-tile';
import { ListRow } from '@/src/components/ui/list-row';
import { RowGroup } from '@/src/components/ui/row-group';
import { SectionHeading } from '@/src/components/ui/section-heading';
import type { Catalog } from '@/src/hooks/queries/catalog';
import { useLastPush, useScheduledPushes } from '@/src/hooks/queries/pushes';
import { useSummaryContext } from '@/src/hooks/use-summary-context';
import { countCurrentPromotions } from '@/src/lib/promotions/agenda';
import { PROMOTION_KINDS } from '@/src/lib/promotions/kinds';
import { listNotablePushes } from '@/src/lib/pushes/scheduling';
import { useRestaurant } from '@/src/providers/restaurant-provider';
import { commonStyles, spacing } from '@/src/theme';

import { Agenda } from './agenda';
import { EmailVerificationNotice } from './email-verification-notice';
import { HEADER_OVERLAP } from './home-header';
import { HomePrompts } from './home-prompts';
import { Shortcuts } from './shortcuts';

const COUNT_LABELS = {
  offer: 'Active offers',
  event: 'Upcoming events',
  happyHour: 'Happy hours today',
};
const MAX_UPCOMING_COUNT = 2;

export function HomeContent({ catalog }: { catalog: Catalog }): ReactNode {
  const router = useRouter();
  const summaryContext = useSummaryContext(catalog.promotions);
  const counts = countCurrentPromotions(catalog.promotions, summaryContext.now, useRestaurant());
  const lastPush = useLastPush();

  return (
    <View style={styles.content}>
      <CountTileRow>
        {PROMOTION_KINDS.map((kind) => (
          <CountTile
            key={kind}
            icon={KIND_ICONS[kind]}
            label={COUNT_LABELS[kind]}
            count={counts[kind]}
            onPress={() => router.navigate({ pathname: '/promotions', params: { kind } })}
          />
        ))}
      </CountTileRow>
      <DraftRestaurantNotice />
      <HomePrompts catalog={catalog} />
      <EmailVerificationNotice />
      <SectionHeading title="Create" />
      <Shortcuts />
      <Agenda
        promotions={catalog.promotions}
        summaryContext={summaryContext}
        maxUpcomingCount={MAX_UPCOMING_COUNT}
      />

      <SectionHeading title="Last push" />
      <RowGroup>
        {listNotablePushes(useScheduledPushes() ?? [], summaryContext.now).map((push) => (
          <ScheduledPushRow key={push.id} push={push} now={summaryContext.now} />
        ))}
        {lastPush ? (
          <PushLogRow log={lastPush} now={summaryContext.now} />
        ) : (
          <ListRow
            icon="notifications-outline"
            title="No pushes sent yet"
            detail="Publish a promotion, then push it to your followers."
          />
        )}
        {lastPush && (
          <ListRow
            icon="time-outline"
            title="Push history"
            onPress={() => router.navigate('/pushes')}
          />
        )}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    ...commonStyles.gutter,
    gap: spacing.md,
    marginTop: -HEADER_OVERLAP,
    paddingBottom: spacing.xxl,
  },
});
