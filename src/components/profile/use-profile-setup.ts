import { useMutation } from '@tanstack/react-query';
import { getCalendars, getLocales } from 'expo-localization';
import Joi from 'joi';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import { createOwner } from '@/src/api/owner';
import { createRestaurant, resolveTimeZone } from '@/src/api/restaurant';
import { useEditor, type Editor } from '@/src/hooks/forms/use-editor';
import { SHOULD_DIRTY } from '@/src/hooks/forms/use-validated-form';
import { useOwner } from '@/src/hooks/queries/account';
import { parseCoordinates } from '@/src/lib/restaurant/coordinates';
import {
  buildProfileFields,
  createEmptyProfileValues,
  createProfileSchema,
  type ProfileFormValues,
} from '@/src/lib/restaurant/profile-form';
import {
  findFirstInvalidPage,
  listPageFieldNames,
  SETUP_PAGES,
} from '@/src/lib/restaurant/profile-sections';
import { useApiClient } from '@/src/providers/account-provider';
import { useIsOffline } from '@/src/providers/state-provider';

/** `stepIndex` is a form value, so that the draft restores it. */
interface SetupFormValues extends ProfileFormValues {
  stepIndex: number;
}

interface ProfileSetup {
  editor: Editor<SetupFormValues>;
  stepIndex: number;
  isLastStep: boolean;
  showPreviousStep(): void;
  /** Does nothing but show the errors if the current step is invalid. */
  showNextStep(): Promise<void>;
}

export function useProfileSetup(): ProfileSetup {
  const client = useApiClient();
  const owner = useOwner();
  const isOffline = useIsOffline();

  // The photo upload in the last step needs the owner record, which only the server can create.
  const { mutate: startOwnerCreation } = useMutation({
    meta: { showsErrorInline: true },
    mutationFn: () => createOwner(client),
  });
  useEffect(() => {
    if (owner === null && !isOffline) startOwnerCreation();
  }, [owner, isOffline, startOwnerCreation]);

  const editor: Editor<SetupFormValues> = useEditor({
    draftKey: 'setup',
    record: undefined,
    createValues: () => ({
      ...createEmptyProfileValues(getLocales()[0].currencyCode),
      stepIndex: 0,
    }),
    createSchema: () =>
      createProfileSchema(false).append<SetupFormValues>({ stepIndex: Joi.number() }),
    onInvalid: (fieldNames) => showStep(findFirstInvalidPage(SETUP_PAGES, fieldNames)),
    async saveValues({ values }) {
      if (!owner) await createOwner(client);
      const coordinates = parseCoordinates(values.coordinates);
      const timeZone = coordinates
        ? await resolveTimeZone(client, coordinates)
        : getCalendars()[0].timeZone;
      await createRestaurant(client, {
        ...buildProfileFields(values),
        timeZone: timeZone ?? 'UTC',
      });
      // The route guard opens the Dashboard when `useOptionalRestaurant` returns the new record.
      editor.closeForm();
      return undefined;
    },
  });
  const stepIndex = useWatch({ control: editor.form.control, name: 'stepIndex' });

  function showStep(newStepIndex: number): void {
    editor.form.setValue('stepIndex', newStepIndex, SHOULD_DIRTY);
  }

  return {
    editor,
    stepIndex,
    isLastStep: stepIndex === SETUP_PAGES.length - 1,
    showPreviousStep: () => showStep(stepIndex - 1),
    async showNextStep() {
      const isValid = await editor.form.trigger(listPageFieldNames(SETUP_PAGES[stepIndex]), {
        shouldFocus: true,
      });
      if (isValid) showStep(stepIndex + 1);
    },
  };
}
