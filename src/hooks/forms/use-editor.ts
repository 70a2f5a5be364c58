import { useQueryClient, type MutationKey } from '@tanstack/react-query';
import * as Haptics from 'expo-haptics';
import { useNavigation, useRouter, type Href } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { FieldValues, Path } from 'react-hook-form';

import { useExclusiveMutation } from '@/src/hooks/use-exclusive-mutation';
import { useFocusCheck } from '@/src/hooks/use-focus-check';
import { getErrorMessage } from '@/src/lib/error-messages';
import { ConflictError, FieldError } from '@/src/lib/errors';
import { isPendingUpload } from '@/src/lib/images';
import { useFeedback } from '@/src/providers/state-provider';

import { useDraftForm, type DraftForm, type DraftFormOptions } from './use-draft-form';

export const PHOTO_PICK_MUTATION_KEY = ['pickPhoto'];

export const DISCARD_CONFIRMATION = {
  title: 'Discard your changes?',
  message: 'They have not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};
const UNCONFIRMED_SAVE_CONFIRMATION = {
  title: 'Leave before this is confirmed?',
  message: 'It may have gone through. If it has not, what you typed is lost when you leave.',
  confirmLabel: 'Leave',
  cancelLabel: 'Stay',
};

export interface Submission<TValues, TRecord, TIntent = undefined> {
  values: TValues;
  /** This identifies the button that submitted the form, if there are several. */
  intent: TIntent | undefined;
  newRecordId: string;
  /** This is the record that the form started from. */
  baseRecord: TRecord | undefined;
  /** This is true if the owner has answered a `ConflictError` by keeping the form's version. */
  shouldOverwrite: boolean;
}

export interface EditorExit {
  message: string;
  /** The default is to go back. */
  nextRoute?: Href;
}

interface EditorOptions<TValues, TRecord, TIntent> extends DraftFormOptions<TValues, TRecord> {
  /** The editor stays open if this resolves to undefined. */
  saveValues(submission: Submission<TValues, TRecord, TIntent>): Promise<EditorExit | undefined>;
  onInvalid?(fieldNames: string[]): void;
}

export interface Editor<
  TValues extends FieldValues,
  TIntent = undefined,
> extends DraftForm<TValues> {
  /** The editor's other mutations use this key, so that only one write runs at a time. */
  mutationKey: MutationKey;
  isSaving: boolean;
  savingIntent: TIntent | undefined;
  hasConflict: boolean;
  submitForm(intent?: TIntent): void;
  overwriteStoredVersion(): void;
  loadStoredVersion(): void;
  closeEditor(exit: EditorExit): void;
}

/** Adds saving, conflict handling and a confirmation before leaving to `useDraftForm`. */
export function useEditor<TValues extends FieldValues, TRecord, TIntent = undefined>({
  saveValues,
  onInvalid,
  ...formOptions
}: EditorOptions<TValues, TRecord, TIntent>): Editor<TValues, TIntent> {
  const router = useRouter();
  const navigation = useNavigation();
  const isFocused = useFocusCheck();
  const queryClient = useQueryClient();
  const { showToast, requestConfirmation } = useFeedback();
  const draftForm = useDraftForm(formOptions);
  const { form, newRecordId, getDraft, closeForm } = draftForm;
  const mutationKey = ['editor', newRecordId];

  function closeEditor({ message, nextRoute }: EditorExit): void {
    closeForm();
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    showToast(message);
    if (!isFocused()) return;
    if (nextRoute) router.replace(nextRoute);
    else router.back();
  }

  const saveMutation = useExclusiveMutation({
    mutationKey,
    meta: { showsErrorInline: true },
    mutationFn: saveValues,
    onMutate: () => draftForm.setSubmitted(true),
    onSuccess: (exit) => exit && closeEditor(exit),
    onError(error) {
      if (error instanceof FieldError) {
        form.setError(
          error.fieldName as Path<TValues>,
          { message: error.message },
          { shouldFocus: true },
        );
        onInvalid?.([error.fieldName]);
      } else if (!(error instanceof ConflictError && isFocused())) {
        showToast(getErrorMessage(error));
      }
    },
    onSettled: () => draftForm.setSubmitted(false),
  });

  function submitValues(intent: TIntent | undefined, shouldOverwrite: boolean): void {
    const isPickingPhoto = queryClient.isMutating({ mutationKey: PHOTO_PICK_MUTATION_KEY }) > 0;
    if (isPickingPhoto || Object.values(form.getValues()).some(isPendingUpload)) {
      showToast('Your photo has to finish uploading first.');
    }
    if (isPickingPhoto || draftForm.isClosed) return;

    const baseRecord = (getDraft()?.baseRecord as TRecord | undefined) ?? formOptions.record;
    void form.handleSubmit(
      (values) => saveMutation.mutate({ values, intent, newRecordId, baseRecord, shouldOverwrite }),
      (errors) => onInvalid?.(Object.keys(errors)),
    )();
  }

  usePreventRemove(form.formState.isDirty, async ({ data }) => {
    const draft = getDraft();
    const confirmation = draft?.isSubmitted ? UNCONFIRMED_SAVE_CONFIRMATION : DISCARD_CONFIRMATION;
    if (draft && !(await requestConfirmation(confirmation))) return;
    closeForm();
    navigation.dispatch(data.action);
  });

  return {
    ...draftForm,
    mutationKey,
    isSaving: saveMutation.isPending,
    savingIntent: saveMutation.isPending ? saveMutation.variables.intent : undefined,
    hasConflict: saveMutation.error instanceof ConflictError,
    submitForm: (intent) => submitValues(intent, false),
    overwriteStoredVersion: () => submitValues(saveMutation.variables?.intent, true),
    loadStoredVersion() {
      saveMutation.reset();
      draftForm.restartForm();
      if (!formOptions.record) router.setParams({ id: newRecordId });
    },
    closeEditor,
  };
}
