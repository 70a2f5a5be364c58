export interface ListenerRegistry {
  /**
   * Calls `startListener` unless a listener with `key` is running. Returns a function that
   * releases the listener, which stops when its last user has released it.
   */
  retainListener(key: string, startListener: () => () => void): () => void;
}

export function createListenerRegistry(): ListenerRegistry {
  const listeners = new Map<string, { userCount: number; stopListener(): void }>();

  return {
    retainListener(key, startListener) {
      const listener = listeners.get(key) ?? { userCount: 0, stopListener: startListener() };
      listeners.set(key, listener);
      listener.userCount += 1;

      return () => {
        listener.userCount -= 1;
        if (listener.userCount > 0) return;
        listeners.delete(key);
        listener.stopListener();
      };
    },
  };
}
