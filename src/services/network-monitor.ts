import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

export interface NetworkMonitor {
  /** Reports the current state and each change. Returns a function that unsubscribes. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export const deviceNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const reportState = ({ isConnected }: NetworkState): void => listener(isConnected !== false);
    const readState = (): void => void getNetworkStateAsync().then(reportState);
    readState();
    const subscriptions = [
      addNetworkStateListener(reportState),
      // Android sends no event when it stops blocking the network of an app in the background.
      AppState.addEventListener('change', readState),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
