import { difference, intersection } from 'es-toolkit/array';
import { upperFirst } from 'es-toolkit/string';

import type { Allergen } from '@/src/types/menu';

export const ALLERGENS: Allergen[] = [
  'celery',
  'crustaceans',
  'eggs',
  'fish',
  'gluten',
  'lupin',
  'milk',
  'molluscs',
  'mustard',
  'peanuts',
  'sesame',
  'soy',
  'sulphites',
  'tree-nuts',
  'wheat',
];

const SEAFOOD_ALLERGENS: Allergen[] = ['crustaceans', 'fish', 'molluscs'];
const EXCLUDED_ALLERGENS_BY_TAG = new Map<string, Allergen[]>([
  ['vegetarian', SEAFOOD_ALLERGENS],
  ['vegan', [...SEAFOOD_ALLERGENS, 'eggs', 'milk']],
  ['gluten-free', ['gluten']],
  ['dairy-free', ['milk']],
]);

function getAllergenName(allergen: Allergen): string {
  return allergen.replace('-', ' ');
}

/** Sorts `allergens`, removes duplicates, and adds `gluten` if `wheat` is among them. */
export function normalizeAllergens(allergens: Allergen[]): Allergen[] {
  return ALLERGENS.filter(
    (allergen) =>
      allergens.includes(allergen) || (allergen === 'gluten' && allergens.includes('wheat')),
  );
}

/** Deselecting the last allergen returns null, because "None" has to be an explicit statement. */
export function toggleAllergen(
  allergens: Allergen[] | null,
  allergen: Allergen,
): Allergen[] | null {
  if (!allergens?.includes(allergen)) return normalizeAllergens([...(allergens ?? []), allergen]);
  const remainingAllergens = difference<Allergen>(
    allergens,
    allergen === 'gluten' ? ['gluten', 'wheat'] : [allergen],
  );
  return remainingAllergens.length > 0 ? remainingAllergens : null;
}

/** For example "Not stated", "None" and "Gluten, tree nuts". */
export function formatAllergens(allergens: Allergen[] | null): string {
  if (allergens === null) return 'Not stated';
  return upperFirst(allergens.map(getAllergenName).join(', ')) || 'None';
}

/** Returns an error message if one of `dietaryTags` contradicts `allergens`. */
export function validateDietaryTags(
  dietaryTags: string[],
  allergens: Allergen[] | null,
): string | undefined {
  if (allergens === null) return undefined;
  for (const tag of dietaryTags) {
    const [allergen] = intersection(EXCLUDED_ALLERGENS_BY_TAG.get(tag) ?? [], allergens);
    if (allergen) return `An item with ${getAllergenName(allergen)} can’t be ${tag}`;
  }
  const hasNuts = allergens.includes('peanuts') || allergens.includes('tree-nuts');
  return dietaryTags.includes('contains-nuts') && !hasNuts
    ? 'It contains nuts, so its allergens need peanuts or tree nuts'
    : undefined;
}
