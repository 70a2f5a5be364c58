import { uniqBy } from 'es-toolkit/array';
import { upperFirst } from 'es-toolkit/string';

import { normalizeSearchText } from '@/src/lib/text';

export const COMMON_CUISINES = [
  'Café',
  'Pub',
  'Bar',
  'Pizza',
  'Burgers',
  'Italian',
  'Indian',
  'Chinese',
  'Mexican',
];

const OTHER_CUISINES =
  `African, American, Bakery, Barbecue, British, Brunch, Caribbean, Desserts, European,
  Fish and chips, French, German, Greek, Japanese, Korean, Latin American, Lebanese, Mediterranean,
  Middle Eastern, Seafood, Spanish, Steakhouse, Sushi, Thai, Turkish, Vegan, Vegetarian, Vietnamese, Wine bar`.split(
    /,\s+/,
  );

/** Lists the known cuisines that match `searchText`, and then that text itself unless it is one of them. */
export function searchCuisines(searchText: string): string[] {
  const query = normalizeSearchText(searchText);
  const matches = [...COMMON_CUISINES, ...OTHER_CUISINES].filter((cuisine) =>
    normalizeSearchText(cuisine).includes(query),
  );
  return uniqBy(
    [...matches.slice(0, COMMON_CUISINES.length), upperFirst(searchText.trim())],
    normalizeSearchText,
  );
}
