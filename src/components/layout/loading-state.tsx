import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/src/components/ui/button';
import { EmptyState } from '@/src/components/ui/empty-state';
import { SkeletonList } from '@/src/components/ui/skeleton-list';
import { useIsOffline, useStores } from '@/src/providers/state-provider';

import { Screen, type ScreenProps } from './screen';

/** Stands in for data that has not loaded: a skeleton, or the reason why it cannot load. */
export function LoadingState(): ReactNode {
  const isOffline = useIsOffline();
  const { hasListenerFailed, restartListeners } = useStore(useStores().connectionStore);
  if (isOffline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="Waiting for a connection"
        message="This will load as soon as you are back online."
      />
    );
  }
  if (!hasListenerFailed) return <SkeletonList />;
  return (
    <EmptyState icon="cloud-offline-outline" title="This couldn’t be loaded">
      <Button label="Try again" variant="secondary" onPress={restartListeners} />
    </EmptyState>
  );
}

export function LoadingScreen(screenProps: ScreenProps): ReactNode {
  return (
    <Screen {...screenProps}>
      <LoadingState />
    </Screen>
  );
}
