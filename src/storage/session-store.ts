import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { STORAGE_VERSION } from './account-storage';

export interface Account {
  uid: string;
  email: string;
  isEmailVerified: boolean;
}

export interface SessionState {
  /** This is undefined until the session is known, and null when signed out. */
  account: Account | null | undefined;
}

/**
 * Firebase Auth contacts its server before it reports a stored user, which takes up to a minute on
 * a stalled connection. This copy opens the Dashboard at once.
 */
export function createSessionStore(): StoreApi<SessionState> {
  return createStore<SessionState>()(
    persist((): SessionState => ({ account: undefined }), {
      name: 'session',
      storage: createJSONStorage(() => AsyncStorage),
      version: STORAGE_VERSION,
      // Format 1 lacks `isEmailVerified`; true hides the notice until Firebase Auth reports the value.
      migrate: (format1State) => {
        const { account } = format1State as SessionState;
        return { account: account && { ...account, isEmailVerified: true } };
      },
      // `storedState` is ignored if `onAuthStateChanged` has already set `account`.
      merge: (storedState, current) =>
        current.account === undefined && storedState ? (storedState as SessionState) : current,
    }),
  );
}
