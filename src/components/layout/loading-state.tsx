import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/src/components/ui/button';
import { EmptyState } from '@/src/components/ui/empty-state';
import { SkeletonList } from '@/src/components/ui/skeleton-list';
import { useHasElapsed } from '@/src/hooks/use-has-elapsed';
import { useServices } from '@/src/providers/services-provider';
import { useIsOffline, useStores } from '@/src/providers/state-provider';

import { Screen, type ScreenProps } from './screen';

function LoadingAttempt(): ReactNode {
  const { hasListenerFailed, restartListeners } = useStore(useStores().connectionStore);
  const hasTimedOut = useHasElapsed(useServices().timeouts.loadingMs);
  if (!hasListenerFailed && !hasTimedOut) return <SkeletonList />;

  return (
    <EmptyState icon="cloud-offline-outline" title="This couldn’t be loaded">
      <Button label="Try again" variant="secondary" onPress={restartListeners} />
    </EmptyState>
  );
}

/** Renders a skeleton while data loads, or the reason why it cannot load. */
export function LoadingState(): ReactNode {
  const isOffline = useIsOffline();
  const restartCount = useStore(useStores().connectionStore, (state) => state.listenerRestartCount);
  // A new `key` remounts `LoadingAttempt`, which restarts its timer.
  if (!isOffline) return <LoadingAttempt key={restartCount} />;

  return (
    <EmptyState
      icon="cloud-offline-outline"
      title="Waiting for a connection"
      message="This will load as soon as you are back online."
    />
  );
}

export function LoadingScreen(screenProps: ScreenProps): ReactNode {
  return (
    <Screen {...screenProps}>
      <LoadingState />
    </Screen>
  );
}
