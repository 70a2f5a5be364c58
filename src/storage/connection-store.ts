import { createStore, type StoreApi } from 'zustand';

export interface ConnectionState {
  isDeviceOffline: boolean;
  /** Set when a request ends in a `ConnectionError`, and cleared when a probe gets an answer. */
  isServerUnreachable: boolean;
  /** A failed Firestore listener delivers nothing more until it is restarted. */
  hasListenerFailed: boolean;
  listenerRestartCount: number;
  reportListenerError(error: Error): void;
  restartListeners(): void;
}

export function createConnectionStore(): StoreApi<ConnectionState> {
  return createStore<ConnectionState>((set, get) => ({
    isDeviceOffline: false,
    isServerUnreachable: false,
    hasListenerFailed: false,
    listenerRestartCount: 0,
    reportListenerError: (error) => {
      console.warn(error);
      set({ hasListenerFailed: true });
    },
    restartListeners: () =>
      set({ hasListenerFailed: false, listenerRestartCount: get().listenerRestartCount + 1 }),
  }));
}
