import { pickChangedFields } from '@/src/lib/changed-fields';
import { UserError } from '@/src/lib/errors';
import { MAX_COUNT } from '@/src/lib/limits';
import { formatCount } from '@/src/lib/text';
import type { MoneySettings } from '@/src/types/display';
import type { ItemSave, Menu, MenuCategory } from '@/src/types/menu';

import { listCategoryItems } from './categories';
import { buildItemFields, findExistingCategoryId, type ItemFormValues } from './item-form';
import { getNextSortOrder } from './ordering';

export const ITEM_LIMIT_MESSAGE = `A menu can have up to ${formatCount(MAX_COUNT.menuItems, 'item')}`;

interface ItemSaveInput {
  restaurantId: string;
  itemId: string;
  /** Used only if `values` names a category that does not exist. */
  newCategoryId: string;
  values: ItemFormValues;
  /** The values that the editor opened with. Undefined for a new item. */
  originalValues: ItemFormValues | undefined;
  menu: Menu;
  money: MoneySettings;
}

function resolveCategory({ values, menu, restaurantId, newCategoryId }: ItemSaveInput): {
  categoryId: string;
  newCategory?: MenuCategory;
} {
  const existingId = findExistingCategoryId(values, menu.categories);
  if (existingId) return { categoryId: existingId };
  const name = values.newCategoryName;
  const sortOrder = getNextSortOrder(menu.categories);
  return {
    categoryId: newCategoryId,
    newCategory: { id: newCategoryId, restaurantId, name, sortOrder },
  };
}

export function planItemSave(input: ItemSaveInput): ItemSave {
  const { restaurantId, itemId, values, originalValues, menu, money } = input;
  const otherItems = menu.items.filter(({ id }) => id !== itemId);
  if (!originalValues && otherItems.length >= MAX_COUNT.menuItems) {
    throw new UserError(ITEM_LIMIT_MESSAGE);
  }

  const { categoryId, newCategory } = resolveCategory(input);
  const fields = buildItemFields({ ...values, categoryId }, money);
  const sortOrder = getNextSortOrder(listCategoryItems(otherItems, categoryId));
  if (!originalValues) {
    const { currency } = money;
    const newItem = { ...fields, id: itemId, restaurantId, currency, availableAt: null, sortOrder };
    return { newCategory, newItem };
  }

  const changes = pickChangedFields(buildItemFields(originalValues, money), fields);
  return {
    newCategory,
    update: { id: itemId, changes: changes.categoryId ? { ...changes, sortOrder } : changes },
  };
}
