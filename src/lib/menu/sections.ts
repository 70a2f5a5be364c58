import { groupBy } from 'es-toolkit/array';

import { normalizeSearchText } from '@/src/lib/text';
import type { Dish, Menu, MenuCategory } from '@/src/types/menu';

import { isSoldOut } from './availability';
import { groupDishes } from './dishes';
import { sortRecordsBySortOrder } from './ordering';

export interface MenuSection {
  category: Pick<MenuCategory, 'id' | 'name' | 'servingHours'>;
  dishes: Dish[];
}

export type MenuRow = MenuSection | Dish;

export interface MenuFilter {
  searchText: string;
  categoryId?: string;
  state?: 'soldOut' | 'hidden';
}

/** This groups items whose `categoryId` refers to a category that another device has deleted. */
const FALLBACK_CATEGORY = { id: 'no-category', name: 'No category', servingHours: null };

export function buildMenuSections(
  { categories, items }: Menu,
  createDishes = groupDishes,
): MenuSection[] {
  const categoryIds = new Set(categories.map(({ id }) => id));
  const itemsByCategory = groupBy(items, ({ categoryId }) =>
    categoryIds.has(categoryId) ? categoryId : FALLBACK_CATEGORY.id,
  );
  return [...sortRecordsBySortOrder(categories), FALLBACK_CATEGORY]
    .map((category) => ({ category, dishes: createDishes(itemsByCategory[category.id] ?? []) }))
    .filter((section) => section.dishes.length > 0);
}

// This caches the normalized item names by dish reference, because each keystroke checks every dish.
const searchNames = new WeakMap<Dish, string>();

function getSearchName(dish: Dish): string {
  const searchName =
    searchNames.get(dish) ?? normalizeSearchText(dish.items.map(({ name }) => name).join(' '));
  searchNames.set(dish, searchName);
  return searchName;
}

function hasState({ items }: Dish, state: MenuFilter['state']): boolean {
  if (state === 'soldOut') return items.some(isSoldOut);
  return state !== 'hidden' || items.some(({ isHidden }) => isHidden);
}

/** A dish matches `searchText` if each word is in its name or in the name of its category. */
export function filterMenuSections(
  sections: MenuSection[],
  { searchText, categoryId, state }: MenuFilter,
): MenuSection[] {
  const words = normalizeSearchText(searchText).split(' ').filter(Boolean);

  function filterDishes({ category, dishes }: MenuSection): MenuSection {
    const categoryName = normalizeSearchText(category.name);
    const dishWords = words.filter((word) => !categoryName.includes(word));
    return {
      category,
      dishes: dishes.filter(
        (dish) =>
          hasState(dish, state) && dishWords.every((word) => getSearchName(dish).includes(word)),
      ),
    };
  }

  return sections
    .filter(({ category }) => !categoryId || category.id === categoryId)
    .map(filterDishes)
    .filter((section) => section.dishes.length > 0);
}

export function buildMenuRows(sections: MenuSection[]): MenuRow[] {
  return sections.flatMap((section) => [section, ...section.dishes]);
}

export function isSectionRow(row: MenuRow): row is MenuSection {
  return 'category' in row;
}

export function getMenuRowKey(row: MenuRow): string {
  return isSectionRow(row) ? `section-${row.category.id}` : row.items[0].id;
}
