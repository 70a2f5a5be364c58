import { useEffect } from 'react';

import { probeServer, reconnectStream, subscribeToStreamLoss } from '@/src/api/connection';
import { useAccount } from '@/src/providers/account-provider';
import { useServices } from '@/src/providers/services-provider';
import { useStores } from '@/src/providers/state-provider';

const FIRST_PROBE_DELAY_MS = 1000;
const MAX_PROBE_DELAY_MS = 16_000;

/** Detects a lost connection, and probes until the server answers again. */
export function useConnectionMonitor(): void {
  const { firebase, networkMonitor } = useServices();
  const { firestore } = firebase;
  const { connectionStore } = useStores();
  const { uid } = useAccount();

  useEffect(() => {
    let isStopped = false;
    let isProbing = false;
    let probeDelayMs = FIRST_PROBE_DELAY_MS;
    let probeTimer: ReturnType<typeof setTimeout> | undefined;

    function scheduleCheck(): void {
      clearTimeout(probeTimer);
      probeTimer = setTimeout(checkServer, probeDelayMs);
    }

    async function checkServer(): Promise<void> {
      if (isProbing || connectionStore.getState().isDeviceOffline) return;
      isProbing = true;
      const isReachable = await probeServer(firestore, uid);
      if (isStopped) return;

      const wasUnreachable = connectionStore.getState().isServerUnreachable;
      connectionStore.setState({ isServerUnreachable: !isReachable });
      isProbing = false;
      probeDelayMs = isReachable
        ? FIRST_PROBE_DELAY_MS
        : Math.min(probeDelayMs * 2, MAX_PROBE_DELAY_MS);
      if (!isReachable) scheduleCheck();
      else if (wasUnreachable) await reconnectStream(firestore);
    }

    const unsubscribers = [
      networkMonitor.subscribe((isConnected) => {
        connectionStore.setState({ isDeviceOffline: !isConnected });
        probeDelayMs = FIRST_PROBE_DELAY_MS;
        void checkServer();
      }),
      subscribeToStreamLoss(firestore, uid, checkServer),
      connectionStore.subscribe((state, previousState) => {
        if (state.isServerUnreachable && !previousState.isServerUnreachable) scheduleCheck();
      }),
    ];
    return () => {
      isStopped = true;
      clearTimeout(probeTimer);
      for (const unsubscribe of unsubscribers) unsubscribe();
      connectionStore.setState(connectionStore.getInitialState());
    };
  }, [firestore, networkMonitor, connectionStore, uid]);
}
