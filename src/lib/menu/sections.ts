import { groupBy } from 'es-toolkit/array';

import { normalizeSearchText } from '@/src/lib/text';
import type { Menu, MenuCategory, MenuItem } from '@/src/types/menu';

import { sortRecordsBySortOrder } from './ordering';

export interface MenuSection {
  category: Pick<MenuCategory, 'id' | 'name'>;
  items: MenuItem[];
}

export type MenuRow = MenuSection | MenuItem;

export interface MenuFilter {
  searchText: string;
  categoryId?: string;
  isSoldOutOnly?: boolean;
}

/** This groups items whose `categoryId` refers to a category that another device has deleted. */
const FALLBACK_CATEGORY = { id: 'no-category', name: 'No category' };

export function buildMenuSections({ categories, items }: Menu): MenuSection[] {
  const categoryIds = new Set(categories.map(({ id }) => id));
  const itemsByCategory = groupBy(items, ({ categoryId }) =>
    categoryIds.has(categoryId) ? categoryId : FALLBACK_CATEGORY.id,
  );
  return [...sortRecordsBySortOrder(categories), FALLBACK_CATEGORY]
    .map((category) => ({
      category,
      items: sortRecordsBySortOrder(itemsByCategory[category.id] ?? []),
    }))
    .filter((section) => section.items.length > 0);
}

// This caches `normalizeSearchText(item.name)` by item reference, because each keystroke checks
// every item.
const searchNames = new WeakMap<MenuItem, string>();

function getSearchName(item: MenuItem): string {
  const cachedName = searchNames.get(item);
  if (cachedName !== undefined) return cachedName;
  const searchName = normalizeSearchText(item.name);
  searchNames.set(item, searchName);
  return searchName;
}

/** An item matches the search if its name contains every word, ignoring case and accents. */
export function filterMenuSections(sections: MenuSection[], filter: MenuFilter): MenuSection[] {
  const words = normalizeSearchText(filter.searchText).split(' ').filter(Boolean);
  const isMatch = (item: MenuItem): boolean =>
    !(filter.isSoldOutOnly && item.available) &&
    words.every((word) => getSearchName(item).includes(word));

  return sections
    .filter(({ category }) => !filter.categoryId || category.id === filter.categoryId)
    .map(({ category, items }) => ({ category, items: items.filter(isMatch) }))
    .filter((section) => section.items.length > 0);
}

export function buildMenuRows(sections: MenuSection[]): MenuRow[] {
  return sections.flatMap((section) => [section, ...section.items]);
}

export function isSectionRow(row: MenuRow): row is MenuSection {
  return 'category' in row;
}

export function getMenuRowKey(row: MenuRow): string {
  return isSectionRow(row) ? `section-${row.category.id}` : row.id;
}
