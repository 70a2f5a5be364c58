import type { ProfileFormValues } from './profile-form';

interface ProfileSection {
  id: string;
  title: string;
  fieldNames: (keyof ProfileFormValues)[];
}

/** The steps of the setup, and the sections of the profile editor. */
export const PROFILE_SECTIONS: ProfileSection[] = [
  { id: 'details', title: 'Details', fieldNames: ['name', 'cuisineTags', 'phone', 'currency'] },
  { id: 'location', title: 'Location', fieldNames: ['address', 'coordinates', 'placeId'] },
  { id: 'photos', title: 'Photos & hours', fieldNames: ['logo', 'cover', 'openingHours'] },
];

/** Returns an index of `PROFILE_SECTIONS`. `errors` is keyed by field name. */
export function findFirstInvalidSection(errors: object): number {
  return PROFILE_SECTIONS.findIndex(({ fieldNames }) => fieldNames.some((name) => name in errors));
}
