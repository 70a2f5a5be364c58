import { cloneDeep } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import type Joi from 'joi';
import { useEffect, useEffectEvent, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useStore } from 'zustand';

import { createRecordId } from '@/src/api/references';
import { getRestorableValues, type FormDraft } from '@/src/lib/drafts';
import { useAccount } from '@/src/providers/account-provider';

import { useValidatedForm } from './use-validated-form';

export interface DraftFormOptions<TValues, TRecord> {
  draftKey: string;
  /** This is the live record, or undefined for a new one. */
  record: TRecord | undefined;
  createValues(record: TRecord | undefined): TValues;
  createSchema(newRecordId: string): Joi.ObjectSchema<TValues>;
  /** A draft is not restored if this finds that its save succeeded before the app was terminated. */
  isRecordStored?(newRecordId: string): boolean;
}

export interface DraftForm<TValues extends FieldValues> {
  form: UseFormReturn<TValues>;
  /** A new record is saved under this id, which survives retries and restarts. */
  newRecordId: string;
  isDraftRestored: boolean;
  isClosed: boolean;
  getDraft(): FormDraft | undefined;
  setSubmitted(isSubmitted: boolean): void;
  /** Starts again under a new id, from the live record or the empty form, with `edits` on top. */
  restartForm(edits?: TValues): void;
  /** Removes the draft, and leaves the values as they are during the exit animation. */
  closeForm(): void;
}

/** The form follows `record` until it is dirty. From then on it is stored as a draft. */
export function useDraftForm<TValues extends FieldValues, TRecord>({
  draftKey,
  record,
  createValues,
  createSchema,
  isRecordStored,
}: DraftFormOptions<TValues, TRecord>): DraftForm<TValues> {
  const { draftStore, apiClient } = useAccount();
  const { saveDraft, removeDraft } = draftStore.getState();
  const [restoredDraft, setRestoredDraft] = useState(() => {
    const draft = draftStore.getState().drafts[draftKey];
    return draft && !isRecordStored?.(draft.recordId) ? draft : undefined;
  });
  const [newRecordId, setNewRecordId] = useState(
    () => restoredDraft?.recordId ?? createRecordId(apiClient.firestore),
  );
  const [isClosed, setIsClosed] = useState(false);
  const hasDraft = useStore(draftStore, ({ drafts }) => drafts[draftKey]?.recordId === newRecordId);

  const [savedValues, setSavedValues] = useState(() =>
    createValues((restoredDraft?.baseRecord as TRecord | undefined) ?? record),
  );
  const liveValues = createValues(record);
  if (!hasDraft && !isClosed && !isEqual(liveValues, savedValues)) setSavedValues(liveValues);
  const form = useValidatedForm(() => createSchema(newRecordId), { values: savedValues });

  function getDraft(): FormDraft | undefined {
    const draft = draftStore.getState().drafts[draftKey];
    return draft?.recordId === newRecordId ? draft : undefined;
  }

  function createDraft(recordId: string): FormDraft {
    return {
      values: cloneDeep(form.getValues()),
      baseRecord: record,
      recordId,
      isSubmitted: false,
      createdAt: Date.now(),
    };
  }

  function storeDraft(isDirty: boolean, isSubmitted: boolean): void {
    if (isDirty || isSubmitted) {
      const newDraft = createDraft(newRecordId);
      saveDraft(draftKey, { ...newDraft, ...getDraft(), values: newDraft.values, isSubmitted });
    } else if (getDraft()) {
      removeDraft(draftKey);
    }
  }

  const restoreDraft = useEffectEvent(() => {
    if (!restoredDraft) removeDraft(draftKey);
    else {
      const values = { ...savedValues, ...getRestorableValues(restoredDraft, new Date()) };
      form.reset(values, { keepDefaultValues: true, keepFieldsRef: true });
    }
  });
  const handleChange = useEffectEvent((isDirty = false) => {
    if (!isClosed) storeDraft(isDirty, getDraft()?.isSubmitted ?? false);
  });
  useEffect(() => {
    restoreDraft();
    return form.subscribe({
      formState: { values: true, isDirty: true },
      callback: ({ isDirty }) => handleChange(isDirty),
    });
  }, [form]);

  return {
    form,
    newRecordId,
    isDraftRestored: hasDraft && restoredDraft !== undefined,
    isClosed,
    getDraft,
    setSubmitted(isSubmitted) {
      if (isSubmitted || getDraft()) storeDraft(form.formState.isDirty, isSubmitted);
    },
    restartForm(edits) {
      const recordId = createRecordId(apiClient.firestore);
      storeDraft(false, false);
      form.reset(liveValues, { keepFieldsRef: true });
      if (edits) {
        form.reset(edits, { keepDefaultValues: true, keepFieldsRef: true });
        saveDraft(draftKey, createDraft(recordId));
      }
      setRestoredDraft(undefined);
      setIsClosed(false);
      setNewRecordId(recordId);
    },
    closeForm() {
      storeDraft(false, false);
      setIsClosed(true);
    },
  };
}
