import type { ProfileFormValues } from './profile-form';

interface ProfileSection {
  id: string;
  title: string;
  fieldNames: (keyof ProfileFormValues)[];
}

/** The setup shows these as steps, and the profile editor as tabs. */
export const PROFILE_SECTIONS: ProfileSection[] = [
  { id: 'details', title: 'Details', fieldNames: ['name', 'cuisineTags', 'phone', 'currency'] },
  { id: 'location', title: 'Location', fieldNames: ['address', 'coordinates', 'placeId'] },
  { id: 'photos', title: 'Photos & hours', fieldNames: ['logo', 'cover', 'openingHours'] },
];

/** Returns the index of the first of `PROFILE_SECTIONS` that has any of `invalidFieldNames`. */
export function findFirstInvalidSection(invalidFieldNames: string[]): number {
  return PROFILE_SECTIONS.findIndex(({ fieldNames }) =>
    fieldNames.some((name) => invalidFieldNames.includes(name)),
  );
}
