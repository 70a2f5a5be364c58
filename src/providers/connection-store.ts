import { createStore, type StoreApi } from 'zustand';

export interface ConnectionState {
  isDeviceOffline: boolean;
  /** A `ConnectionError` sets this, and a successful `probeServer` clears it. */
  isServerUnreachable: boolean;
  /** This is true while the app waits for a connection to read the outcome of a write. */
  hasUnconfirmedWrite: boolean;
  /** A failed Firestore listener delivers nothing more until it is restarted. */
  hasListenerFailed: boolean;
  listenerRestartCount: number;
  reportListenerError(error: Error): void;
  restartListeners(): void;
  /** Sets `isServerUnreachable` and `hasUnconfirmedWrite`, and resolves when a probe succeeds. */
  waitForReconnection(): Promise<void>;
}

export function createConnectionStore(): StoreApi<ConnectionState> {
  return createStore<ConnectionState>((set, get, store) => ({
    isDeviceOffline: false,
    isServerUnreachable: false,
    hasUnconfirmedWrite: false,
    hasListenerFailed: false,
    listenerRestartCount: 0,
    reportListenerError: (error) => {
      console.warn(error);
      set({ hasListenerFailed: true });
    },
    restartListeners: () =>
      set({ hasListenerFailed: false, listenerRestartCount: get().listenerRestartCount + 1 }),
    waitForReconnection: () =>
      new Promise((resolve) => {
        set({ isServerUnreachable: true, hasUnconfirmedWrite: true });
        const unsubscribe = store.subscribe(({ isServerUnreachable }) => {
          if (isServerUnreachable) return;
          unsubscribe();
          set({ hasUnconfirmedWrite: false });
          resolve();
        });
      }),
  }));
}
