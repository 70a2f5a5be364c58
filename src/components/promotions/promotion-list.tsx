import { uniqBy } from 'es-toolkit/array';
import { upperFirst } from 'es-toolkit/string';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { LoadingState } from '@/src/components/layout/loading-state';
import { Button } from '@/src/components/ui/button';
import { EmptyState } from '@/src/components/ui/empty-state';
import { LIST_PROPS } from '@/src/components/ui/list-props';
import { RowGroup } from '@/src/components/ui/row-group';
import { SectionHeading } from '@/src/components/ui/section-heading';
import { useFinishedPromotions, useUnfinishedPromotions } from '@/src/hooks/queries/promotions';
import { useSummaryContext } from '@/src/hooks/use-summary-context';
import { groupPromotionsByStatus } from '@/src/lib/promotions/agenda';
import { isHappyHour, KIND_NAMES } from '@/src/lib/promotions/kinds';
import { isPublishedAndUnfinished } from '@/src/lib/promotions/status';
import { spacing } from '@/src/theme';
import type { PromotionKind } from '@/src/types/promotion';

import { KIND_ICONS } from './appearance';
import { PromotionRow } from './promotion-row';
import { getEditorRoute } from './routes';
import { WeekTimeline } from './week-timeline';

const EMPTY_MESSAGES: Record<PromotionKind, string> = {
  offer: 'Pick a discount and how long it runs. That is all it takes.',
  event: 'Announce a tasting, a workshop or a party.',
  happyHour: 'Fill your quiet hours with lower prices on chosen dishes.',
};

function EmptyPromotions({ kind }: { kind: PromotionKind }): ReactNode {
  const router = useRouter();
  return (
    <EmptyState
      icon={KIND_ICONS[kind]}
      title={`No ${KIND_NAMES[kind]}s yet`}
      message={EMPTY_MESSAGES[kind]}
    >
      <Button
        label={`Create your first ${KIND_NAMES[kind]}`}
        onPress={() => router.navigate(getEditorRoute(kind))}
      />
    </EmptyState>
  );
}

export function PromotionList({ kind }: { kind: PromotionKind }): ReactNode {
  const unfinishedPromotions = useUnfinishedPromotions(kind);
  const { records: finishedPromotions, loadNextPage } = useFinishedPromotions(kind);
  // `uniqBy` is needed because the offline copies of both lists can hold a record whose status has
  // changed.
  const promotions = uniqBy(
    [...(unfinishedPromotions ?? []), ...(finishedPromotions ?? [])],
    ({ id }) => id,
  );
  const summaryContext = useSummaryContext(promotions);
  if (!unfinishedPromotions || (promotions.length === 0 && !finishedPromotions)) {
    return <LoadingState />;
  }

  const groups = groupPromotionsByStatus(kind, promotions, summaryContext.now);
  const happyHours = promotions.filter(isHappyHour);
  return (
    <SectionList
      {...LIST_PROPS}
      sections={groups.map((group) => ({ key: group.status, data: group.promotions }))}
      // A section's header and footer count as rows, so 15 rows fill one screen.
      initialNumToRender={15}
      stickySectionHeadersEnabled={false}
      renderSectionHeader={({ section }) => (
        <SectionHeading title={upperFirst(section.key)} isInList />
      )}
      renderItem={({ item: promotion }) => (
        <View style={styles.row}>
          <RowGroup>
            <PromotionRow promotion={promotion} summaryContext={summaryContext} />
          </RowGroup>
        </View>
      )}
      ListHeaderComponent={
        happyHours.length > 0 ? (
          <WeekTimeline
            now={summaryContext.now}
            happyHours={happyHours.filter((happyHour) =>
              isPublishedAndUnfinished(happyHour, summaryContext.now),
            )}
          />
        ) : null
      }
      ListEmptyComponent={<EmptyPromotions kind={kind} />}
      ListFooterComponent={
        loadNextPage && <Button label="Show older" variant="link" onPress={loadNextPage} />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs },
});
