import { sortBy } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { SectionList, StyleSheet } from 'react-native';

import { LoadingScreen } from '@/src/components/layout/loading-state';
import { Screen } from '@/src/components/layout/screen';
import { PushLogRow } from '@/src/components/pushes/push-log-row';
import { ScheduledPushRow } from '@/src/components/pushes/scheduled-push-row';
import { Button } from '@/src/components/ui/button';
import { EmptyState } from '@/src/components/ui/empty-state';
import { LIST_PROPS } from '@/src/components/ui/list-props';
import { RowGroup } from '@/src/components/ui/row-group';
import { SectionHeading } from '@/src/components/ui/section-heading';
import { usePushHistory, useScheduledPushes } from '@/src/hooks/queries/pushes';
import { useNow } from '@/src/hooks/use-now';
import { listPendingPushes } from '@/src/lib/pushes/scheduling';
import { spacing } from '@/src/theme';

export default function PushHistoryRoute(): ReactNode {
  const now = useNow();
  const { records: logs, loadNextPage } = usePushHistory();
  const scheduledPushes = useScheduledPushes() ?? [];
  if (!logs) return <LoadingScreen title="Pushes" />;

  const pastPushes = [...logs, ...scheduledPushes.filter(({ status }) => status === 'failed')];
  const sections = [
    { key: 'Scheduled', data: listPendingPushes(scheduledPushes) },
    {
      key: 'History',
      data: sortBy(pastPushes, [(push) => -('sentAt' in push ? push.sentAt : push.sendAt)]),
    },
  ];

  return (
    <Screen title="Pushes">
      <SectionList
        {...LIST_PROPS}
        contentContainerStyle={[LIST_PROPS.contentContainerStyle, styles.list]}
        sections={sections.filter(({ data }) => data.length > 0)}
        stickySectionHeadersEnabled={false}
        renderSectionHeader={({ section }) => <SectionHeading title={section.key} />}
        renderItem={({ item: push }) => (
          <RowGroup>
            {'sentAt' in push ? (
              <PushLogRow log={push} now={now} />
            ) : (
              <ScheduledPushRow push={push} now={now} />
            )}
          </RowGroup>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="notifications-outline"
            title="No pushes sent yet"
            message="Open a published promotion and tap Promote."
          />
        }
        ListFooterComponent={
          loadNextPage && <Button label="Show older" variant="link" onPress={loadNextPage} />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
