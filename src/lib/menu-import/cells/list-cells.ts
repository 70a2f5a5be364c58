import { compact, uniq } from 'es-toolkit/array';

import { normalizeAllergens } from '@/src/lib/menu/allergens';
import { normalizeName, normalizeSearchText } from '@/src/lib/text';
import type { Allergen } from '@/src/types/menu';

import { parseFlag } from './flag-cells';

const TAG_ALIASES = {
  vegetarian: 'v, veg, veggie, vegetarisch, vegetariano, vegetarien',
  vegan: 'vg, ve, vgn, vegano',
  'gluten-free': 'gf, glutenfree, glutenfrei, sin gluten, sans gluten',
  'dairy-free': 'df, dairyfree',
  spicy: 'scharf, picante',
};

/** "Nuts" and "shellfish" can mean either of two allergens, so each is listed under both. */
const ALLERGEN_ALIASES: Record<Allergen, string> = {
  celery: 'celery, sellerie, apio, celeri',
  crustaceans: 'crustaceans, crustacean, shellfish, krebstiere, crustaceos, crustaces',
  eggs: 'eggs, egg, ei, eier, huevo, huevos, oeuf, oeufs',
  fish: 'fish, fisch, pescado, poisson',
  gluten: 'gluten, cereals containing gluten, barley, rye, oats',
  lupin: 'lupin, lupine, lupinen, altramuces',
  milk: 'milk, dairy, lactose, milch, leche, lacteos, lait',
  molluscs: 'molluscs, mollusks, shellfish, weichtiere, moluscos, mollusques',
  mustard: 'mustard, senf, mostaza, moutarde',
  peanuts: 'peanuts, peanut, nuts, erdnusse, cacahuetes, arachides',
  sesame: 'sesame, sesame seeds, sesam, sesamo',
  soy: 'soy, soya, soybeans, soja',
  sulphites: 'sulphites, sulfites, sulphur dioxide, sulfite, sulfitos',
  'tree-nuts':
    'tree nuts, tree nut, nuts, almonds, walnuts, hazelnuts, cashews, pistachios, pecans, schalenfruchte, frutos secos, fruits a coque',
  wheat: 'wheat, weizen, trigo, ble',
};

/** Inverts a table of aliases into the values that each alias means. */
function indexAliases<TValue extends string>(
  aliasesByValue: Record<TValue, string>,
): Map<string, TValue[]> {
  const valuesByAlias = new Map<string, TValue[]>();
  for (const [value, aliases] of Object.entries<string>(aliasesByValue)) {
    for (const alias of aliases.split(', ')) {
      valuesByAlias.set(alias, [...(valuesByAlias.get(alias) ?? []), value as TValue]);
    }
  }
  return valuesByAlias;
}

const TAGS_BY_ALIAS = indexAliases(TAG_ALIASES);
const ALLERGENS_BY_ALIAS = indexAliases(ALLERGEN_ALIASES);

function splitList(cell: string): string[] {
  return cell
    .split(/[,;|/&+()\n]| and /i)
    .map((entry) => normalizeName(entry.replaceAll('-', ' ')))
    .filter(Boolean);
}

function statesNone(cell: string): boolean {
  return /^(none|no|no allergens|keine|ninguno|aucun)$/i.test(cell);
}

/** Reads a list such as "V/GF". An entry that is not an alias becomes a tag of its own. */
export function parseDietaryTags(cell: string): string[] {
  if (statesNone(cell) || parseFlag(cell) !== undefined) return [];
  return uniq(
    splitList(cell).flatMap(
      (entry): string[] =>
        TAGS_BY_ALIAS.get(normalizeSearchText(entry)) ?? [entry.replaceAll(' ', '-')],
    ),
  );
}

/** Returns undefined unless every entry is known, because a partial list would mislead diners. */
export function parseAllergens(cell: string): Allergen[] | undefined {
  if (statesNone(cell)) return [];
  const allergenLists = splitList(cell.replace(/^contains:?|\.$/gi, '')).map((entry) =>
    ALLERGENS_BY_ALIAS.get(normalizeSearchText(entry)),
  );
  if (allergenLists.length === 0 || allergenLists.includes(undefined)) return undefined;
  return normalizeAllergens(compact(allergenLists).flat());
}
