import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/src/components/ui/button';
import { EmptyState } from '@/src/components/ui/empty-state';
import { SkeletonList } from '@/src/components/ui/skeleton-list';
import { useDelayedValue } from '@/src/hooks/use-delayed-value';
import { useIsOffline, useStores } from '@/src/providers/state-provider';

import { Screen, type ScreenProps } from './screen';

const LOADING_TIMEOUT_MS = 20_000;

/** Stands in for data that has not loaded: a skeleton, or the reason why it cannot load. */
export function LoadingState(): ReactNode {
  const isOffline = useIsOffline();
  const { hasListenerFailed, listenerRestartCount, restartListeners } = useStore(
    useStores().connectionStore,
  );
  // Catches up with listenerRestartCount once that attempt has taken too long.
  const timedOutRestartCount = useDelayedValue(listenerRestartCount, LOADING_TIMEOUT_MS, -1);
  if (isOffline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="Waiting for a connection"
        message="This will load as soon as you are back online."
      />
    );
  }
  if (!hasListenerFailed && timedOutRestartCount !== listenerRestartCount) return <SkeletonList />;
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
