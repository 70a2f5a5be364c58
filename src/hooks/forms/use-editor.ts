import * as Haptics from 'expo-haptics';
import { useNavigation, useRouter, type Href } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import type Joi from 'joi';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useFocusRef } from '@/src/hooks/use-focus-ref';
import { useFeedback } from '@/src/providers/state-provider';

import { useChangedValues } from './use-changed-values';
import { useFormDraft } from './use-form-draft';
import { useValidatedForm, type ValidatedForm } from './use-validated-form';

interface EditorOptions<TValues> {
  draftKey: string;
  /** The stored record as form values, or the defaults of a new one. */
  savedValues: TValues;
  createSchema(): Joi.ObjectSchema<TValues>;
}

export interface Editor<TValues extends FieldValues> extends ValidatedForm<TValues> {
  /** The id for a new record. It survives retries and restarts. */
  newRecordId: string;
  hasChanges: boolean;
  isFinished: boolean;
  hasOfferedDraft: boolean;
  restoreDraft(): void;
  discardDraft(): void;
  /** Drops the draft and the unsaved-changes question, and ignores any further submission. */
  markFinished(): void;
  /** Calls `markFinished`, shows `message`, and goes back or, if given, to `nextRoute`. */
  closeEditor(message: string, nextRoute?: Href): void;
}

export const DISCARD_CONFIRMATION = {
  title: 'Discard your changes?',
  message: 'They have not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/** A validated form that keeps a draft and asks before unsaved changes are left behind. */
export function useEditor<TValues extends FieldValues>({
  draftKey,
  savedValues,
  createSchema,
}: EditorOptions<TValues>): Editor<TValues> {
  const router = useRouter();
  const navigation = useNavigation();
  const isFocused = useFocusRef();
  const { showToast, requestConfirmation } = useFeedback();
  const validatedForm = useValidatedForm(savedValues, createSchema);
  const changedValues = useChangedValues(validatedForm.form, savedValues);
  const hasChanges = Object.keys(changedValues).length > 0;
  const draft = useFormDraft(draftKey);
  const [isFinished, setIsFinished] = useState(false);
  // Navigation and a second tap can both come before the render that updates `isFinished`.
  const isFinishedRef = useRef(false);

  const storeChanges = useEffectEvent(draft.storeChanges);
  useEffect(() => {
    if (!isFinishedRef.current) storeChanges(changedValues);
  }, [changedValues, draft.hasOfferedDraft]);

  function markFinished(): void {
    isFinishedRef.current = true;
    setIsFinished(true);
    draft.discardDraft();
  }

  usePreventRemove(hasChanges, async ({ data }) => {
    if (!isFinishedRef.current && !(await requestConfirmation(DISCARD_CONFIRMATION))) return;
    markFinished();
    navigation.dispatch(data.action);
  });

  return {
    ...validatedForm,
    newRecordId: draft.recordId,
    hasChanges,
    isFinished,
    hasOfferedDraft: draft.hasOfferedDraft,
    restoreDraft: () =>
      validatedForm.form.reset(
        { ...savedValues, ...draft.takeOfferedDraft() },
        { keepFieldsRef: true },
      ),
    discardDraft: draft.discardDraft,
    markFinished,
    submitForm(...submitArguments) {
      if (!isFinishedRef.current) validatedForm.submitForm(...submitArguments);
    },
    closeEditor(message, nextRoute) {
      markFinished();
      void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
      showToast(message);
      if (!isFocused.current) return;
      if (nextRoute) router.replace(nextRoute);
      else router.back();
    },
  };
}
