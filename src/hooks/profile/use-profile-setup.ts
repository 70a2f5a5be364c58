import { useQuery } from '@tanstack/react-query';
import { getCalendars, getLocales } from 'expo-localization';
import { useState } from 'react';

import { callFunction } from '@/src/api/callables';
import { ownerList } from '@/src/api/lists';
import { createRestaurant, resolveTimeZone } from '@/src/api/restaurant';
import { useEditor, type Editor } from '@/src/hooks/forms/use-editor';
import { useList } from '@/src/hooks/sync/use-list';
import {
  buildProfileFields,
  createEmptyProfileValues,
  createProfileSchema,
  type ProfileFormValues,
} from '@/src/lib/restaurant/profile-form';
import { findFirstInvalidSection, PROFILE_SECTIONS } from '@/src/lib/restaurant/profile-sections';
import { useAccount } from '@/src/providers/account-provider';
import { useFirebase } from '@/src/providers/services-provider';
import { useIsOffline } from '@/src/providers/state-provider';

interface ProfileSetup {
  editor: Editor<ProfileFormValues>;
  stepIndex: number;
  isLastStep: boolean;
  showPreviousStep(): void;
  /** Validates the step, then shows the next one or saves the restaurant. */
  completeStep(): Promise<void>;
}

/** Uploads and writes need the owner record, which only the server can create. */
function useOwnerCreation(): () => Promise<unknown> {
  const { functions } = useFirebase();
  const isOffline = useIsOffline();
  const hasOwner = useList(ownerList)?.length === 1;
  const createOwner = async (): Promise<unknown> =>
    hasOwner || callFunction(functions, 'createOwner', null);
  useQuery({ queryKey: ['createOwner'], queryFn: createOwner, enabled: !isOffline, gcTime: 0 });
  return createOwner;
}

export function useProfileSetup(): ProfileSetup {
  const firebase = useFirebase();
  const { uid } = useAccount();
  const createOwner = useOwnerCreation();
  const [stepIndex, setStepIndex] = useState(0);
  const [emptyValues] = useState(() => createEmptyProfileValues(getLocales()[0].currencyCode));
  const editor = useEditor({
    draftKey: 'setup',
    savedValues: emptyValues,
    createSchema: () => createProfileSchema(false),
  });
  const isLastStep = stepIndex === PROFILE_SECTIONS.length - 1;

  async function saveRestaurant(values: ProfileFormValues): Promise<void> {
    const fields = buildProfileFields(values);
    const [resolvedTimeZone] = await Promise.all([
      resolveTimeZone(firebase, fields),
      createOwner(),
    ]);
    const timeZone = resolvedTimeZone ?? getCalendars()[0].timeZone ?? 'UTC';
    await createRestaurant(firebase.firestore, uid, { ...fields, timeZone });
    // The route guard opens the Dashboard when the restaurant's listener delivers it.
    editor.markFinished();
  }

  async function completeStep(): Promise<void> {
    if (isLastStep) {
      editor.submitForm('save', saveRestaurant, (errors) =>
        setStepIndex(findFirstInvalidSection(errors)),
      );
      return;
    }
    const isValid = await editor.form.trigger(PROFILE_SECTIONS[stepIndex]?.fieldNames, {
      shouldFocus: true,
    });
    if (isValid) setStepIndex(stepIndex + 1);
  }

  return {
    editor,
    stepIndex,
    isLastStep,
    showPreviousStep: () => setStepIndex(stepIndex - 1),
    completeStep,
  };
}
