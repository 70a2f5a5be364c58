import AsyncStorage from '@react-native-async-storage/async-storage';
import { omit, pick } from 'es-toolkit/object';
import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { FormDraft } from '@/src/lib/drafts';
import type { PhotoRequest } from '@/src/types/image';

import { getAccountKey } from './account-storage';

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
        partialize: (state) => pick(state, ['drafts', 'photoRequest', 'dismissedEmail']),
        onRehydrateStorage: () => () => store.setState({ isLoaded: true }),
      },
    ),
  );
  return store;
}
