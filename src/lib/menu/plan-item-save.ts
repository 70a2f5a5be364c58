import { UserError } from '@/src/lib/errors';
import { MAX_COUNT } from '@/src/lib/limits';
import { formatCount } from '@/src/lib/text';
import type { MoneySettings } from '@/src/types/display';
import type { Menu, MenuCategory, MenuChange, MenuItem } from '@/src/types/menu';

import { listCategoryItems } from './categories';
import { buildItemFields, findExistingCategoryId, type ItemFormValues } from './item-form';
import { getNextSortOrder } from './ordering';

export const ITEM_LIMIT_MESSAGE = `A menu can have up to ${formatCount(MAX_COUNT.menuItems, 'item')}`;

interface ItemSaveInput {
  restaurantId: string;
  itemId: string;
  /** This is used only if `values` names a category that does not exist. */
  newCategoryId: string;
  values: ItemFormValues;
  /** This is the item that the form started from, or undefined for a new item. */
  baseItem: MenuItem | undefined;
  menu: Menu;
  moneySettings: MoneySettings;
}

function resolveCategory({ values, menu, restaurantId, newCategoryId }: ItemSaveInput): {
  categoryId: string;
  newCategories: MenuCategory[];
} {
  const existingId = findExistingCategoryId(values, menu.categories);
  if (existingId) return { categoryId: existingId, newCategories: [] };
  const name = values.newCategoryName;
  const sortOrder = getNextSortOrder(menu.categories);
  return {
    categoryId: newCategoryId,
    newCategories: [{ id: newCategoryId, restaurantId, name, sortOrder }],
  };
}

export function planItemSave(input: ItemSaveInput): MenuChange {
  const { restaurantId, itemId, values, baseItem, menu, moneySettings } = input;
  const otherItems = menu.items.filter(({ id }) => id !== itemId);
  if (!baseItem && otherItems.length >= MAX_COUNT.menuItems)
    throw new UserError(ITEM_LIMIT_MESSAGE);

  const { categoryId, newCategories } = resolveCategory(input);
  const { available, ...fields } = buildItemFields({ ...values, categoryId }, moneySettings);
  const sortOrder = getNextSortOrder(listCategoryItems(otherItems, categoryId));
  if (!baseItem) {
    const { currency } = moneySettings;
    return {
      newCategories,
      newItems: [
        { ...fields, id: itemId, restaurantId, currency, available, availableAt: null, sortOrder },
      ],
    };
  }

  const changes = {
    ...fields,
    ...(available !== baseItem.available && { available, availableAt: null }),
    ...(categoryId !== baseItem.categoryId && { sortOrder }),
  };
  return { newCategories, itemUpdates: [{ id: itemId, changes, baseItem }] };
}
