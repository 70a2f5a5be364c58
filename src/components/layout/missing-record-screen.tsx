import type { ReactNode } from 'react';

import { EmptyState } from '@/src/components/ui/empty-state';

import { Screen } from './screen';

export function MissingRecordScreen({ recordName }: { recordName: string }): ReactNode {
  return (
    <Screen title="Not found">
      <EmptyState
        icon="trash-outline"
        title={`This ${recordName} no longer exists`}
        message="It may have been deleted on another device."
      />
    </Screen>
  );
}
