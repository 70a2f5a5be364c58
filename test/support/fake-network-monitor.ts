export function createFakeNetworkMonitor(isInitiallyConnected = true) {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isInitiallyConnected);
      return () => listeners.delete(listener);
    },
    reportConnection(isConnected) {
      for (const listener of listeners) listener(isConnected);
    },
  };
}
