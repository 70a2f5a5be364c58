import { MAX_COUNT, MAX_LENGTH } from '@/src/lib/limits';
import { normalizeName } from '@/src/lib/text';
import { createTextSchema } from '@/src/lib/validation';
import type { Option } from '@/src/types/display';
import type { MenuCategory, MenuItem } from '@/src/types/menu';

import { sortRecordsBySortOrder } from './ordering';

export const CATEGORY_LIMIT_MESSAGE = `A menu can have up to ${MAX_COUNT.categories} categories`;

export const categoryNameSchema = createTextSchema(
  MAX_LENGTH.categoryName,
  'Enter a category name',
);

export function findCategoryByName(
  categories: MenuCategory[],
  name: string,
): MenuCategory | undefined {
  return categories.find((category) => normalizeName(category.name) === normalizeName(name));
}

export function listCategoryItems(items: MenuItem[], categoryId: string): MenuItem[] {
  return items.filter((item) => item.categoryId === categoryId);
}

export function listCategoryOptions(categories: MenuCategory[]): Option[] {
  return sortRecordsBySortOrder(categories).map(({ id, name }) => ({ value: id, label: name }));
}
