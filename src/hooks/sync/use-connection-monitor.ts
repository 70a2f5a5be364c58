import { debounce } from 'es-toolkit/function';
import { useEffect } from 'react';

import { probeServer, reconnectStream, subscribeToStreamLoss } from '@/src/api/connection';
import { useAccount } from '@/src/providers/account-provider';
import { useServices } from '@/src/providers/services-provider';
import { useStores } from '@/src/providers/state-provider';

const PROBE_INTERVAL_MS = 2000;

/** Detects a lost connection, and probes until the server answers again. */
export function useConnectionMonitor(): void {
  const { firebase, networkMonitor } = useServices();
  const { firestore } = firebase;
  const { connectionStore } = useStores();
  const { uid } = useAccount();

  useEffect(() => {
    let isStopped = false;
    let isProbing = false;
    const scheduleCheck = debounce(checkServer, PROBE_INTERVAL_MS);

    async function checkServer(): Promise<void> {
      if (isProbing) return;
      isProbing = true;
      const isReachable = await probeServer(firestore, uid);
      if (isStopped) return;

      const wasUnreachable = connectionStore.getState().isServerUnreachable;
      connectionStore.setState({ isServerUnreachable: !isReachable });
      isProbing = false;
      if (!isReachable) scheduleCheck();
      else if (wasUnreachable) await reconnectStream(firestore);
    }

    const unsubscribers = [
      networkMonitor.subscribe((isConnected) => {
        connectionStore.setState({ isDeviceOffline: !isConnected });
        void checkServer();
      }),
      subscribeToStreamLoss(firestore, uid, checkServer),
      connectionStore.subscribe((state, previousState) => {
        if (state.isServerUnreachable && !previousState.isServerUnreachable) scheduleCheck();
      }),
    ];
    return () => {
      isStopped = true;
      scheduleCheck.cancel();
      for (const unsubscribe of unsubscribers) unsubscribe();
      connectionStore.setState(connectionStore.getInitialState());
    };
  }, [firestore, networkMonitor, connectionStore, uid]);
}
