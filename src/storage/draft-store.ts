import AsyncStorage from '@react-native-async-storage/async-storage';
import { omit } from 'es-toolkit/object';
import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { FormDraft } from '@/src/lib/drafts';

import { getAccountKey } from './account-storage';

export interface DraftState {
  isLoaded: boolean;
  drafts: Record<string, FormDraft>;
  saveDraft(draftKey: string, draft: FormDraft): void;
  removeDraft(draftKey: string): void;
}

export function createDraftStore(uid: string): StoreApi<DraftState> {
  const store: StoreApi<DraftState> = createStore<DraftState>()(
    persist(
      (set, get) => ({
        isLoaded: false,
        drafts: {},
        saveDraft: (draftKey, draft) => set({ drafts: { ...get().drafts, [draftKey]: draft } }),
        removeDraft: (draftKey) => {
          if (draftKey in get().drafts) set({ drafts: omit(get().drafts, [draftKey]) });
        },
      }),
      {
        name: getAccountKey(uid, 'drafts'),
        storage: createJSONStorage(() => AsyncStorage),
        partialize: ({ drafts }) => ({ drafts }),
        onRehydrateStorage: () => () => store.setState({ isLoaded: true }),
      },
    ),
  );
  return store;
}
