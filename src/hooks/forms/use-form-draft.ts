import { useState } from 'react';

import { createRecordId } from '@/src/api/references';
import { getRestorableValues, type FormDraft } from '@/src/lib/drafts';
import { useAccount } from '@/src/providers/account-provider';
import { useFirebase } from '@/src/providers/services-provider';

interface FormDraftControls {
  recordId: string;
  /** True until the owner restores or discards the draft that was stored when the form opened. */
  hasOfferedDraft: boolean;
  storeChanges(changedValues: FormDraft['changedValues']): void;
  /** Adopts the offered draft and returns its values. */
  takeOfferedDraft(): FormDraft['changedValues'];
  discardDraft(): void;
}

export function useFormDraft(draftKey: string): FormDraftControls {
  const { firestore } = useFirebase();
  const { drafts, saveDraft, removeDraft } = useAccount().draftStore.getState();
  const [offeredDraft, setOfferedDraft] = useState(drafts[draftKey]);
  const [{ recordId, createdAt }, setIdentity] = useState(() => ({
    recordId: createRecordId(firestore),
    createdAt: Date.now(),
  }));

  return {
    recordId,
    hasOfferedDraft: offeredDraft !== undefined,
    storeChanges(changedValues) {
      if (Object.keys(changedValues).length > 0) {
        saveDraft(draftKey, { changedValues, recordId, createdAt });
      } else if (offeredDraft) saveDraft(draftKey, offeredDraft);
      else removeDraft(draftKey);
    },
    takeOfferedDraft() {
      if (!offeredDraft) return {};
      setIdentity(offeredDraft);
      setOfferedDraft(undefined);
      return getRestorableValues(offeredDraft, new Date());
    },
    discardDraft() {
      setOfferedDraft(undefined);
      removeDraft(draftKey);
    },
  };
}
