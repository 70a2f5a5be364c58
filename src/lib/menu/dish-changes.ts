import type { Availability, Dish, MenuChange, MenuItem } from '@/src/types/menu';

import { listCategoryItems } from './categories';
import { getNextSortOrder } from './ordering';

/** Appends `dishes` to the category `targetId`, except those that are already in it. */
export function planDishMove(dishes: Dish[], targetId: string, items: MenuItem[]): MenuChange {
  const firstSortOrder = getNextSortOrder(listCategoryItems(items, targetId));
  return {
    itemUpdates: dishes
      .flatMap((dish) => dish.items)
      .filter(({ categoryId }) => categoryId !== targetId)
      .map(({ id }, index) => ({
        id,
        changes: { categoryId: targetId, sortOrder: firstSortOrder + index },
      })),
  };
}

export function planAvailabilityChange(items: MenuItem[], availability: Availability): MenuChange {
  return { itemUpdates: items.map(({ id }) => ({ id, changes: availability })) };
}
