import { difference, groupBy, uniqBy } from 'es-toolkit/array';

import { getDishKey, groupImportedItems } from '@/src/lib/menu-import/imported-dishes';
import type { ImportedItem } from '@/src/lib/menu-import/parse-row';
import { createNameFields } from '@/src/lib/menu/dishes';
import { buildMenuSections } from '@/src/lib/menu/sections';
import { normalizeName } from '@/src/lib/text';
import type { Dish, Menu, MenuItem } from '@/src/types/menu';

export interface DishMatch {
  importedItems: ImportedItem[];
  /** The rows describe a new dish if this is empty, and are ambiguous if it has several dishes. */
  storedDishes: Dish[];
}

/** Version 1.0.0 stored sizes as separate items named "Latte (Large)", which this groups as the sheet does. */
function groupSeparateSizes(items: MenuItem[], importedItems: ImportedItem[]): MenuItem[] {
  const sizesByName = new Map(
    importedItems
      .filter(({ sizeLabel }) => sizeLabel)
      .map((size) => [normalizeName(size.name), size]),
  );
  const groupIdsByKey = new Map<string, string>();
  return items.map((item) => {
    const size = item.variant ? undefined : sizesByName.get(normalizeName(item.name));
    if (!size) return item;
    const key = getDishKey(item.categoryId, size.dishName);
    const id = groupIdsByKey.get(key) ?? item.id;
    groupIdsByKey.set(key, id);
    return { ...item, ...createNameFields({ id, name: size.dishName }, size.sizeLabel) };
  });
}

/** Reads a row named "Latte (Large)" as a size if a stored size has that name. */
function splitSizeNames(importedItems: ImportedItem[], items: MenuItem[]): ImportedItem[] {
  const variantsByName = new Map(items.map(({ name, variant }) => [normalizeName(name), variant]));
  return importedItems.map((importedItem) => {
    const variant = importedItem.sizeLabel
      ? null
      : variantsByName.get(normalizeName(importedItem.name));
    return variant
      ? { ...importedItem, dishName: variant.groupName, sizeLabel: variant.label }
      : importedItem;
  });
}

/** Matches each dish of the sheet by category and name or, failing that, by name alone. */
export function matchDishes(
  importedItems: ImportedItem[],
  { categories, items }: Menu,
): DishMatch[] {
  const sections = buildMenuSections({
    categories,
    items: groupSeparateSizes(items, importedItems),
  });
  const keyedDishes = sections.flatMap(({ category, dishes }) =>
    dishes.map((dish) => ({ dish, key: getDishKey(category.name, dish.name) })),
  );
  const dishesByKey = groupBy(keyedDishes, ({ key }) => key);
  const getNameKey = (match: DishMatch): string => getDishKey('', match.importedItems[0]?.dishName);

  const matches = groupImportedItems(splitSizeNames(importedItems, items)).map((dishItems) => ({
    importedItems: dishItems,
    storedDishes:
      dishesByKey[getDishKey(dishItems[0]?.categoryName, dishItems[0]?.dishName)]?.map(
        ({ dish }) => dish,
      ) ?? [],
  }));

  const unmatchedDishes = difference(
    keyedDishes.map(({ dish }) => dish),
    matches.flatMap(({ storedDishes }) => storedDishes),
  );
  const unmatchedDishesByName = groupBy(unmatchedDishes, ({ name }) => getDishKey('', name));
  // Only the first of several unmatched rows with one name gets the stored dish; the others are new.
  for (const match of uniqBy(
    matches.filter(({ storedDishes }) => storedDishes.length === 0),
    getNameKey,
  )) {
    match.storedDishes = unmatchedDishesByName[getNameKey(match)] ?? [];
  }
  return matches;
}
