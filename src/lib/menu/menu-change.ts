import { countBy, uniqBy } from 'es-toolkit/array';
import { omit } from 'es-toolkit/object';

import { ConflictError, RecordDeletedError, UserError } from '@/src/lib/errors';
import type { ItemsById } from '@/src/lib/promotions/item-links';
import { assertNoConflict } from '@/src/lib/records/conflicts';
import { normalizeName } from '@/src/lib/text';
import type { MenuCategory, MenuChange, NewMenuItem } from '@/src/types/menu';

import { findCategoryByName } from './categories';
import { getDishId, getDishName } from './dishes';

export function listChangedItemIds({
  newItems = [],
  itemUpdates = [],
  deletedItemIds = [],
}: MenuChange): string[] {
  return [...[...newItems, ...itemUpdates].map(({ id }) => id), ...deletedItemIds];
}

/** Returns the items that `change` creates or updates, or throws if it conflicts with `storedItems`. */
export function applyMenuChange(
  { newItems = [], itemUpdates = [], shouldOverwrite }: MenuChange,
  storedItems: ItemsById,
): NewMenuItem[] {
  for (const newItem of newItems) {
    // An earlier attempt whose response was lost has created `storedItem`.
    const storedItem = storedItems.get(newItem.id);
    if (storedItem && !shouldOverwrite) {
      assertNoConflict(storedItem, undefined, omit(newItem, ['sortOrder']));
    }
  }

  const updatedItems = itemUpdates.map(({ id, changes, baseItem }) => {
    const storedItem = storedItems.get(id);
    if (!storedItem) throw baseItem ? new ConflictError() : new RecordDeletedError();
    if (baseItem && !shouldOverwrite) assertNoConflict(storedItem, baseItem, changes);
    return { ...storedItem, ...changes };
  });
  return [...newItems, ...updatedItems];
}

function getNameKey({ categoryId }: NewMenuItem, name: string): string {
  return `${categoryId}/${normalizeName(name)}`;
}

/** Lists those of `changedItems` that are new, renamed or in another category. */
export function listRenamedItems(
  changedItems: NewMenuItem[],
  storedItems: ItemsById,
): NewMenuItem[] {
  return changedItems.filter((item) => {
    const storedItem = storedItems.get(item.id);
    return (
      !storedItem || storedItem.categoryId !== item.categoryId || storedItem.name !== item.name
    );
  });
}

/** An import finds an item by its category and name, so the pair has to be unique in `allItems`. */
export function assertUniqueItemNames(renamedItems: NewMenuItem[], allItems: NewMenuItem[]): void {
  const itemCounts = countBy(allItems, (item) => getNameKey(item, item.name));
  const dishCounts = countBy(uniqBy(allItems, getDishId), (item) =>
    getNameKey(item, getDishName(item)),
  );
  const duplicateItem = renamedItems.find(
    (item) =>
      itemCounts[getNameKey(item, item.name)] !== 1 ||
      dishCounts[getNameKey(item, getDishName(item))] !== 1,
  );
  if (duplicateItem) {
    throw new UserError(
      `That category would have “${getDishName(duplicateItem)}” twice, so nothing was changed.`,
    );
  }
}

export function assertUniqueCategoryNames(
  changedCategories: MenuCategory[],
  storedCategories: MenuCategory[],
): void {
  for (const { id, name } of changedCategories) {
    const duplicateCategory = findCategoryByName(
      storedCategories.filter((category) => category.id !== id),
      name,
    );
    if (duplicateCategory) {
      throw new UserError(`“${name}” has just been added on another device. Try again.`);
    }
  }
}
