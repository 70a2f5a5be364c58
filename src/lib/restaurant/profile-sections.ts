import { intersection } from 'es-toolkit/array';

import type { ProfileFormValues } from './profile-form';

export type ProfileSectionId = 'details' | 'about' | 'location' | 'photos' | 'hours';

/** A page is one tab of the profile editor, or one step of the setup. */
export interface ProfilePage {
  title: string;
  sectionIds: ProfileSectionId[];
}

const FIELD_NAMES_BY_SECTION: Record<ProfileSectionId, (keyof ProfileFormValues)[]> = {
  details: ['name', 'cuisineTags', 'phone', 'currency'],
  about: ['description', 'website'],
  location: ['address', 'coordinates', 'placeId'],
  photos: ['logo', 'cover'],
  hours: ['openingHours'],
};

const LOCATION_PAGE: ProfilePage = { title: 'Location', sectionIds: ['location'] };

export const SETUP_PAGES: ProfilePage[] = [
  { title: 'Details', sectionIds: ['details'] },
  LOCATION_PAGE,
  { title: 'Photos & hours', sectionIds: ['photos', 'hours'] },
];

export const EDITOR_PAGES: ProfilePage[] = [
  { title: 'Details', sectionIds: ['details', 'about'] },
  LOCATION_PAGE,
  { title: 'Photos', sectionIds: ['photos'] },
  { title: 'Hours', sectionIds: ['hours'] },
];

export function listPageFieldNames(page: ProfilePage | undefined): (keyof ProfileFormValues)[] {
  return page?.sectionIds.flatMap((sectionId) => FIELD_NAMES_BY_SECTION[sectionId]) ?? [];
}

/** Returns the index of the first of `pages` that has any of `invalidFieldNames`. */
export function findFirstInvalidPage(pages: ProfilePage[], invalidFieldNames: string[]): number {
  return pages.findIndex(
    (page) => intersection<string>(listPageFieldNames(page), invalidFieldNames).length > 0,
  );
}
