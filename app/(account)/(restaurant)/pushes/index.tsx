import type { ReactNode } from 'react';
import { FlatList } from 'react-native';

import { LoadingScreen } from '@/src/components/layout/loading-state';
import { Screen } from '@/src/components/layout/screen';
import { PushLogRow } from '@/src/components/pushes/push-log-row';
import { Button } from '@/src/components/ui/button';
import { EmptyState } from '@/src/components/ui/empty-state';
import { LIST_PROPS } from '@/src/components/ui/list-props';
import { RowGroup } from '@/src/components/ui/row-group';
import { usePushHistory } from '@/src/hooks/queries/pushes';
import { useNow } from '@/src/hooks/use-now';
import { commonStyles } from '@/src/theme';

export default function PushHistoryRoute(): ReactNode {
  const now = useNow();
  const { records: logs, loadNextPage } = usePushHistory();
  if (!logs) return <LoadingScreen title="Push history" />;
  return (
    <Screen title="Push history">
      <FlatList
        {...LIST_PROPS}
        contentContainerStyle={[LIST_PROPS.contentContainerStyle, commonStyles.stack]}
        data={logs}
        renderItem={({ item: log }) => (
          <RowGroup>
            <PushLogRow log={log} now={now} />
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
