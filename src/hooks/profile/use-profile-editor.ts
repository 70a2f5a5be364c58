import { useState } from 'react';

import { resolveTimeZone, updateRestaurant } from '@/src/api/restaurant';
import { useEditor, type Editor } from '@/src/hooks/forms/use-editor';
import { pickChangedFields } from '@/src/lib/changed-fields';
import {
  buildProfileFields,
  createProfileSchema,
  createProfileValues,
  type ProfileFormValues,
} from '@/src/lib/restaurant/profile-form';
import { findFirstInvalidSection } from '@/src/lib/restaurant/profile-sections';
import { formatTimeZone } from '@/src/lib/time/format';
import { useRestaurant } from '@/src/providers/restaurant-provider';
import { useFirebase } from '@/src/providers/services-provider';
import { useFeedback } from '@/src/providers/state-provider';

interface ProfileEditor {
  editor: Editor<ProfileFormValues>;
  sectionIndex: number;
  setSectionIndex(sectionIndex: number): void;
  saveProfile(): void;
}

export function useProfileEditor(initialSectionIndex: number): ProfileEditor {
  const firebase = useFirebase();
  const restaurant = useRestaurant();
  const { requestConfirmation } = useFeedback();
  const [sectionIndex, setSectionIndex] = useState(initialSectionIndex);
  const savedValues = createProfileValues(restaurant);
  const editor = useEditor({
    draftKey: 'profile',
    savedValues,
    createSchema: () => createProfileSchema(restaurant.status === 'published'),
  });

  function confirmTimeZone(timeZone: string): Promise<boolean> {
    return requestConfirmation({
      title: 'Your time zone will change',
      message:
        `The new address uses ${formatTimeZone(timeZone)} instead of ${formatTimeZone(restaurant.timeZone)}. ` +
        'Opening hours and happy hours keep their clock times. Check the times of your offers and events.',
      confirmLabel: 'Save anyway',
    });
  }

  async function saveValues(values: ProfileFormValues): Promise<void> {
    const fields = buildProfileFields(values);
    const hasMoved = values.coordinates !== savedValues.coordinates;
    const timeZone = (hasMoved && (await resolveTimeZone(firebase, fields))) || restaurant.timeZone;
    if (timeZone !== restaurant.timeZone && !(await confirmTimeZone(timeZone))) return;

    const savedFields = { ...buildProfileFields(savedValues), timeZone: restaurant.timeZone };
    await updateRestaurant(
      firebase.firestore,
      restaurant.id,
      pickChangedFields(savedFields, { ...fields, timeZone }),
    );
    editor.closeEditor('Profile saved');
  }

  function saveProfile(): void {
    editor.submitForm('save', saveValues, (errors) =>
      setSectionIndex(findFirstInvalidSection(errors)),
    );
  }

  return { editor, sectionIndex, setSectionIndex, saveProfile };
}
