import Joi from 'joi';

import { MAX_COUNT, MAX_LENGTH } from '@/src/lib/limits';
import { normalizeName } from '@/src/lib/text';
import { createRule, createTextSchema } from '@/src/lib/validation';
import type { Option } from '@/src/types/display';
import type { MenuCategory, MenuItem, MenuItemUpdate } from '@/src/types/menu';

import { getNextSortOrder, sortRecordsBySortOrder } from './ordering';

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

/** `otherCategories` excludes the one that is being added or renamed. */
export function createCategorySchema(
  otherCategories: MenuCategory[],
): Joi.ObjectSchema<{ name: string }> {
  function validateName(name: string): string | undefined {
    if (findCategoryByName(otherCategories, name)) return 'You already have this category';
    return otherCategories.length >= MAX_COUNT.categories ? CATEGORY_LIMIT_MESSAGE : undefined;
  }
  return Joi.object({ name: categoryNameSchema.custom(createRule(validateName)) });
}

/** Appends the items of one category to another, in their current order. */
export function planCategoryMerge(
  items: MenuItem[],
  sourceId: string,
  targetId: string,
): MenuItemUpdate[] {
  const firstSortOrder = getNextSortOrder(listCategoryItems(items, targetId));
  return sortRecordsBySortOrder(listCategoryItems(items, sourceId)).map(({ id }, index) => ({
    id,
    changes: { categoryId: targetId, sortOrder: firstSortOrder + index },
  }));
}

export function listCategoryOptions(categories: MenuCategory[]): Option[] {
  return sortRecordsBySortOrder(categories).map(({ id, name }) => ({ value: id, label: name }));
}
