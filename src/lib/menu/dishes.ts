import { hasSameElements } from '@/src/lib/records/updates';
import type { Dish, MenuItem, NewMenuItem } from '@/src/types/menu';

import { sortRecordsBySortOrder } from './ordering';

/** Returns `dishName` alone if `sizeLabel` is empty. */
export function formatItemName(dishName: string, sizeLabel: string): string {
  return sizeLabel === '' ? dishName : `${dishName} (${sizeLabel})`;
}

/** Returns the `name` and the `variant` of one size of a dish. */
export function createNameFields(
  dish: Pick<Dish, 'id' | 'name'>,
  sizeLabel: string,
): Pick<MenuItem, 'name' | 'variant'> {
  return {
    name: formatItemName(dish.name, sizeLabel),
    variant: sizeLabel === '' ? null : { groupId: dish.id, groupName: dish.name, label: sizeLabel },
  };
}

export function getDishId({ id, variant }: NewMenuItem): string {
  return variant?.groupId ?? id;
}

export function getDishName({ name, variant }: NewMenuItem): string {
  return variant?.groupName ?? name;
}

export function listItemIds(dishes: Dish[]): string[] {
  return dishes.flatMap(({ items }) => items.map(({ id }) => id));
}

// A dish whose items are unchanged keeps its object identity, so that its row does not re-render.
const dishesByFirstItem = new WeakMap<MenuItem, Dish>();

function reuseUnchangedDish(dish: Dish): Dish {
  const cachedDish = dishesByFirstItem.get(dish.items[0]);
  if (cachedDish && hasSameElements(cachedDish.items, dish.items)) return cachedDish;
  dishesByFirstItem.set(dish.items[0], dish);
  return dish;
}

/** Returns the dishes of `items` in menu order. */
export function groupDishes(items: MenuItem[]): Dish[] {
  const dishesById = new Map<string, Dish>();
  for (const item of sortRecordsBySortOrder(items)) {
    const id = getDishId(item);
    const dish = dishesById.get(id);
    if (dish) dish.items.push(item);
    else dishesById.set(id, { id, name: getDishName(item), items: [item] });
  }
  return [...dishesById.values()].map(reuseUnchangedDish);
}

/** Returns each of `items` as a dish of its own, so that a single size can be selected. */
export function separateSizes(items: MenuItem[]): Dish[] {
  return sortRecordsBySortOrder(items).map((item) => ({
    id: item.id,
    name: item.name,
    items: [item],
  }));
}

export function findDish(items: MenuItem[], dishId: string | undefined): Dish | undefined {
  return groupDishes(items.filter((item) => getDishId(item) === dishId))[0];
}
