import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

export interface NetworkMonitor {
  /**
   * Calls `listener` at once, when the network changes, and when the app returns to the
   * foreground. Returns a function that unsubscribes.
   */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export const deviceNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    let lastState: NetworkState | undefined;

    function reportState(state: NetworkState): void {
      lastState = state;
      listener(state.isConnected !== false);
    }

    void getNetworkStateAsync().then(reportState);
    const subscriptions = [
      // Android emits an event for each capability change, such as a new signal strength.
      addNetworkStateListener((state) => {
        if (state.isConnected !== lastState?.isConnected || state.type !== lastState?.type) {
          reportState(state);
        }
      }),
      // Android emits no event when it stops blocking the network of an app in the background.
      AppState.addEventListener('change', (appState) => {
        if (appState === 'active') void getNetworkStateAsync().then(reportState);
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
