import { listCategoryItems } from '@/src/lib/menu/categories';
import { getNextSortOrder } from '@/src/lib/menu/ordering';
import { normalizeName } from '@/src/lib/text';
import type { Menu, MenuCategory, NewMenuItem } from '@/src/types/menu';

import type { ImportedItem } from './parse-row';

export interface ImportTarget {
  restaurantId: string;
  menu: Menu;
  /** New ids derive from it, so a retry overwrites what a timed-out attempt stored. */
  importId: string;
}

const DEFAULT_CATEGORY_NAME = 'Dishes';

/** Appends `rows` to the menu in their order, creating the categories that they need. */
export function buildNewRecords(
  rows: ImportedItem[],
  { restaurantId, menu, importId }: ImportTarget,
  currency: string,
): { newCategories: MenuCategory[]; newItems: NewMenuItem[] } {
  const categoryIdsByName = new Map(
    menu.categories.map(({ id, name }) => [normalizeName(name), id]),
  );
  const nextSortOrders = new Map<string, number>();
  const newCategories: MenuCategory[] = [];

  function resolveCategoryId({
    categoryName: name = DEFAULT_CATEGORY_NAME,
    rowNumber,
  }: ImportedItem): string {
    const existingId = categoryIdsByName.get(normalizeName(name));
    if (existingId) return existingId;
    const id = `${importId}-category-${rowNumber}`;
    const sortOrder = getNextSortOrder(menu.categories) + newCategories.length;
    newCategories.push({ id, restaurantId, name, sortOrder });
    categoryIdsByName.set(normalizeName(name), id);
    return id;
  }

  function allocateSortOrder(categoryId: string): number {
    const sortOrder =
      nextSortOrders.get(categoryId) ?? getNextSortOrder(listCategoryItems(menu.items, categoryId));
    nextSortOrders.set(categoryId, sortOrder + 1);
    return sortOrder;
  }

  const newItems = rows.map((row): NewMenuItem => {
    const categoryId = resolveCategoryId(row);
    return {
      id: `${importId}-${row.rowNumber}`,
      restaurantId,
      categoryId,
      name: row.name,
      description: row.description ?? '',
      priceCents: row.priceCents,
      currency,
      imageUrl: null,
      dietaryTags: row.dietaryTags ?? [],
      available: row.available ?? true,
      availableAt: null,
      sortOrder: allocateSortOrder(categoryId),
    };
  });
  return { newCategories, newItems };
}
