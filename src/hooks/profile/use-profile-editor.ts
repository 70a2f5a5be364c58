import { useState } from 'react';

import { resolveTimeZone, updateRestaurant } from '@/src/api/restaurant';
import { useEditor, type Editor } from '@/src/hooks/forms/use-editor';
import { useCatalog, type Catalog } from '@/src/hooks/use-catalog';
import { pickChangedFields } from '@/src/lib/changed-fields';
import { isOffer } from '@/src/lib/promotions/kinds';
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
  /** Set while any stored amount is in the restaurant's currency. */
  lockedCurrency: string | undefined;
  sectionIndex: number;
  setSectionIndex(sectionIndex: number): void;
  saveProfile(): void;
}

function hasStoredAmounts({ menu, promotions }: Catalog): boolean {
  return (
    menu.items.length > 0 ||
    promotions.filter(isOffer).some(({ discountType }) => discountType === 'amount')
  );
}

export function useProfileEditor(initialSectionIndex: number): ProfileEditor {
  const firebase = useFirebase();
  const restaurant = useRestaurant();
  const { requestConfirmation } = useFeedback();
  const [sectionIndex, setSectionIndex] = useState(initialSectionIndex);
  const catalog = useCatalog();
  const lockedCurrency = !catalog || hasStoredAmounts(catalog) ? restaurant.currency : undefined;
  const savedValues = createProfileValues(restaurant);
  const editor = useEditor({
    draftKey: 'profile',
    savedValues,
    createSchema: () => createProfileSchema(restaurant.status === 'published', lockedCurrency),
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

  return { editor, lockedCurrency, sectionIndex, setSectionIndex, saveProfile };
}
