import { difference, groupBy, without } from 'es-toolkit/array';

import { getDishId } from '@/src/lib/menu/dishes';
import { ensureAscendingOrder, sortRecordsBySortOrder } from '@/src/lib/menu/ordering';
import { indexItemsById } from '@/src/lib/promotions/item-links';
import { areFieldsEqual, pickChangedFields } from '@/src/lib/records/conflicts';
import { applyUpdates } from '@/src/lib/records/updates';
import type { Menu, MenuCategory, MenuChange, MenuItem, NewMenuItem } from '@/src/types/menu';

import type { PlannedItem } from './import-plan';

export type ImportChange = Required<Pick<MenuChange, 'newCategories' | 'newItems' | 'itemUpdates'>>;

/** Appends new and moved dishes to their categories, and puts a new size after those of its dish. */
function assignSortOrders(plannedItems: PlannedItem[], storedItems: MenuItem[]): NewMenuItem[] {
  const plannedItemsById = new Map(plannedItems.map(({ item }) => [item.id, item]));
  const arrivingItems = plannedItems
    .filter(({ item, storedItem }) => item.categoryId !== storedItem?.categoryId)
    .map(({ item }) => item);
  const remainingItems = difference(
    sortRecordsBySortOrder(storedItems).map((item) => plannedItemsById.get(item.id) ?? item),
    arrivingItems,
  );
  const changedCategoryIds = new Set(arrivingItems.map(({ categoryId }) => categoryId));

  return Object.entries(
    groupBy([...remainingItems, ...arrivingItems], ({ categoryId }) => categoryId),
  ).flatMap(([categoryId, items]) =>
    changedCategoryIds.has(categoryId)
      ? ensureAscendingOrder(Object.values(groupBy(items, getDishId)).flat())
      : items,
  );
}

export function buildImportChange(
  plannedItems: PlannedItem[],
  menu: Menu,
  candidateCategories: MenuCategory[],
): ImportChange {
  const storedItemsById = indexItemsById(menu.items);
  const items = assignSortOrders(plannedItems, menu.items);
  const usedCategoryIds = new Set(items.map(({ categoryId }) => categoryId));

  return {
    newCategories: candidateCategories.filter(({ id }) => usedCategoryIds.has(id)),
    newItems: items.filter(({ id }) => !storedItemsById.has(id)),
    itemUpdates: items.flatMap((item) => {
      const baseItem = storedItemsById.get(item.id);
      const changes =
        baseItem && baseItem !== item ? pickChangedFields<NewMenuItem>(baseItem, item) : {};
      return Object.keys(changes).length > 0 ? { id: item.id, changes, baseItem } : [];
    }),
  };
}

/** Reverses a committed import, except for the items that `menu` shows to have been edited since. */
export function planImportUndo(
  { newCategories, newItems, itemUpdates }: ImportChange,
  menu: Menu,
): { change: MenuChange; skippedCount: number } {
  const itemsById = indexItemsById(menu.items);
  // `itemsById` can still have the values from before the import, if its snapshot has not arrived.
  const isUnedited = (id: string, fields: object, oldFields?: object): boolean => {
    const item = itemsById.get(id);
    if (!item) return oldFields === undefined;
    return [fields, oldFields].some(
      (values) => values && areFieldsEqual(item, values, without(Object.keys(fields), 'sortOrder')),
    );
  };

  const deletedItemIds = newItems.filter((item) => isUnedited(item.id, item)).map(({ id }) => id);
  const reversals = itemUpdates.flatMap(({ id, changes, baseItem }) => {
    if (!baseItem || !isUnedited(id, changes, baseItem)) return [];
    const importedItem = { ...baseItem, ...changes };
    return { id, changes: pickChangedFields(importedItem, baseItem), baseItem: importedItem };
  });

  const deletedIds = new Set(deletedItemIds);
  const usedCategoryIds = new Set(
    applyUpdates(menu.items, reversals).flatMap(({ id, categoryId }) =>
      deletedIds.has(id) ? [] : categoryId,
    ),
  );
  return {
    change: {
      deletedItemIds,
      itemUpdates: reversals,
      deletedCategoryIds: newCategories
        .map(({ id }) => id)
        .filter((id) => !usedCategoryIds.has(id)),
    },
    skippedCount: newItems.length + itemUpdates.length - deletedItemIds.length - reversals.length,
  };
}
