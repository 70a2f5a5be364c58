import { useState } from 'react';

import { resolveTimeZone, updateRestaurant } from '@/src/api/restaurant';
import {
  useEditor,
  type Editor,
  type EditorExit,
  type Submission,
} from '@/src/hooks/forms/use-editor';
import { useCatalog } from '@/src/hooks/queries/catalog';
import { listRelocatedPromotions, type RestaurantLocation } from '@/src/lib/promotions/relocation';
import { parseCoordinates } from '@/src/lib/restaurant/coordinates';
import { hasStoredAmounts } from '@/src/lib/restaurant/currency-lock';
import {
  buildProfileFields,
  createProfileSchema,
  createProfileValues,
  type ProfileFormValues,
} from '@/src/lib/restaurant/profile-form';
import { EDITOR_PAGES, findFirstInvalidPage } from '@/src/lib/restaurant/profile-sections';
import { formatNames } from '@/src/lib/text';
import { formatTimeZone } from '@/src/lib/time/format';
import { useApiClient } from '@/src/providers/account-provider';
import { useRestaurant } from '@/src/providers/restaurant-provider';
import { useFeedback } from '@/src/providers/state-provider';
import type { Restaurant } from '@/src/types/restaurant';

interface ProfileEditorState {
  editor: Editor<ProfileFormValues>;
  /** This is the restaurant's currency while any amount is stored in it. */
  lockedCurrency: string | undefined;
  pageIndex: number;
  setPageIndex(pageIndex: number): void;
}

export function useProfileEditor(initialPageIndex: number): ProfileEditorState {
  const client = useApiClient();
  const restaurant = useRestaurant();
  const catalog = useCatalog();
  const { requestChoice } = useFeedback();
  const [pageIndex, setPageIndex] = useState(initialPageIndex);
  const lockedCurrency =
    !catalog || hasStoredAmounts(catalog.menu.items, catalog.promotions)
      ? restaurant.currency
      : undefined;

  /** Resolves to undefined if the owner cancels the save. */
  async function requestRelocationChoice(
    newLocation: RestaurantLocation,
  ): Promise<'relocate' | 'keep' | undefined> {
    const titles = listRelocatedPromotions(catalog?.promotions ?? [], restaurant, newLocation).map(
      ({ title }) => `“${title}”`,
    );
    const hasNewTimeZone = newLocation.timeZone !== restaurant.timeZone;
    const zoneText = hasNewTimeZone
      ? `The new address uses ${formatTimeZone(newLocation.timeZone)} instead of ${formatTimeZone(restaurant.timeZone)}. `
      : '';

    if (titles.length > 0) {
      return requestChoice({
        title: 'Move your promotions too?',
        message: `${zoneText}${formatNames(titles)} can move to the new address at the same local times.`,
        options: [
          { value: 'relocate', label: 'Save and move them' },
          { value: 'keep', label: 'Save and leave them', variant: 'secondary' },
        ],
      });
    }
    if (!hasNewTimeZone) return 'keep';
    return requestChoice({
      title: 'Your time zone will change',
      message: `${zoneText}Opening hours and happy hours keep their clock times.`,
      options: [{ value: 'keep', label: 'Save anyway' }],
    });
  }

  async function saveValues({
    values,
    baseRecord,
    shouldOverwrite,
  }: Submission<ProfileFormValues, Restaurant>): Promise<EditorExit | undefined> {
    const hasCoordinatesChanged =
      values.coordinates !== createProfileValues(restaurant).coordinates;
    const newCoordinates = hasCoordinatesChanged ? parseCoordinates(values.coordinates) : null;
    const timeZone = newCoordinates
      ? await resolveTimeZone(client, newCoordinates)
      : restaurant.timeZone;
    const fields = { ...buildProfileFields(values), timeZone };
    const relocation = await requestRelocationChoice(fields);
    if (!relocation) return undefined;

    await updateRestaurant(client, {
      fields,
      baseRestaurant: baseRecord,
      shouldOverwrite,
      shouldRelocatePromotions: relocation === 'relocate',
    });
    return { message: 'Profile saved' };
  }

  const editor = useEditor({
    draftKey: 'profile',
    record: restaurant,
    createValues: (record = restaurant) => createProfileValues(record),
    createSchema: () => createProfileSchema(restaurant.status === 'published', lockedCurrency),
    saveValues,
    onInvalid: (fieldNames) => setPageIndex(findFirstInvalidPage(EDITOR_PAGES, fieldNames)),
  });

  return { editor, lockedCurrency, pageIndex, setPageIndex };
}
