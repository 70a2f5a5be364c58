import { useEffect } from 'react';

import { probeServer, reconnectStream, subscribeToStreamDisconnect } from '@/src/api/connection';
import { useApiClient } from '@/src/providers/account-provider';
import { useServices } from '@/src/providers/services-provider';
import { useStores } from '@/src/providers/state-provider';

const MAX_BACKOFF_FACTOR = 16;

/**
 * Sets `isServerUnreachable` when `probeServer` fails, and probes with backoff until it succeeds.
 */
export function useConnectionMonitor(): void {
  const { networkMonitor } = useServices();
  const { connectionStore } = useStores();
  const client = useApiClient();

  useEffect(() => {
    let isStopped = false;
    let isProbing = false;
    let backoffFactor = 1;
    let probeTimer: ReturnType<typeof setTimeout> | undefined;

    function scheduleCheck(): void {
      clearTimeout(probeTimer);
      probeTimer = setTimeout(checkServer, client.timeouts.probeDelayMs * backoffFactor);
    }

    async function checkServer(): Promise<void> {
      if (isProbing || connectionStore.getState().isDeviceOffline) return;
      isProbing = true;
      const isReachable = await probeServer(client);
      if (isStopped) return;

      if (isReachable && connectionStore.getState().isServerUnreachable) {
        await reconnectStream(client.firestore);
      }
      connectionStore.setState({ isServerUnreachable: !isReachable });
      isProbing = false;
      backoffFactor = isReachable ? 1 : Math.min(backoffFactor * 2, MAX_BACKOFF_FACTOR);
      if (!isReachable) scheduleCheck();
    }

    const unsubscribers = [
      networkMonitor.subscribe((isConnected) => {
        connectionStore.setState({ isDeviceOffline: !isConnected });
        backoffFactor = 1;
        void checkServer();
      }),
      subscribeToStreamDisconnect(client, checkServer),
      connectionStore.subscribe((state, previousState) => {
        if (state.isServerUnreachable && !previousState.isServerUnreachable) scheduleCheck();
      }),
    ];
    return () => {
      isStopped = true;
      clearTimeout(probeTimer);
      for (const unsubscribe of unsubscribers) unsubscribe();
    };
  }, [client, networkMonitor, connectionStore]);
}
