import AsyncStorage from '@react-native-async-storage/async-storage';
import { mapValues, omit, pick } from 'es-toolkit/object';
import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { migrateFormat1Draft, type Format1Draft, type FormDraft } from '@/src/lib/drafts';
import type { PhotoRequest } from '@/src/types/image';

import { getAccountKey, STORAGE_VERSION } from './account-storage';

export interface DraftState {
  isLoaded: boolean;
  drafts: Record<string, FormDraft>;
  /** This is still set at start-up if the system terminated the app behind the photo picker. */
  photoRequest: PhotoRequest | null;
  /** The e-mail address whose verification notice the owner has dismissed. */
  dismissedEmail: string | null;
  saveDraft(draftKey: string, draft: FormDraft): void;
  removeDraft(draftKey: string): void;
}

export function createDraftStore(uid: string): StoreApi<DraftState> {
  const store: StoreApi<DraftState> = createStore<DraftState>()(
    persist(
      (set, get) => ({
        isLoaded: false,
        drafts: {},
        photoRequest: null,
        dismissedEmail: null,
        saveDraft: (draftKey, draft) => set({ drafts: { ...get().drafts, [draftKey]: draft } }),
        removeDraft: (draftKey) => {
          if (draftKey in get().drafts) set({ drafts: omit(get().drafts, [draftKey]) });
        },
      }),
      {
        name: getAccountKey(uid, 'drafts'),
        storage: createJSONStorage(() => AsyncStorage),
        version: STORAGE_VERSION,
        migrate: (format1State) => ({
          drafts: mapValues(
            (format1State as { drafts: Record<string, Format1Draft> }).drafts,
            migrateFormat1Draft,
          ),
          photoRequest: null,
          dismissedEmail: null,
        }),
        partialize: (state) => pick(state, ['drafts', 'photoRequest', 'dismissedEmail']),
        onRehydrateStorage: () => () => store.setState({ isLoaded: true }),
      },
    ),
  );
  return store;
}
