import { groupBy } from 'es-toolkit/array';

import type { MenuChange, MenuItem, NewMenuItem } from '@/src/types/menu';

import { getDishId } from './dishes';

/** With their index entries, this many new or deleted items stay below the 10 MiB limit of a commit. */
const ITEMS_PER_COMMIT = 500;

/** Splits `items` into chunks without separating the sizes of a dish. */
function chunkByDish(items: NewMenuItem[]): NewMenuItem[][] {
  const chunks: NewMenuItem[][] = [];
  for (const dishItems of Object.values(groupBy(items, getDishId))) {
    const lastChunk = chunks.at(-1);
    if (lastChunk && lastChunk.length + dishItems.length <= ITEMS_PER_COMMIT) {
      lastChunk.push(...dishItems);
    } else chunks.push(dishItems);
  }
  return chunks;
}

/** Returns changes that each fit in one commit, in an order that keeps the menu valid after each. */
export function splitMenuChange(change: MenuChange, storedItems: MenuItem[]): MenuChange[] {
  const { newItems = [], deletedItemIds = [], ...otherWrites } = change;
  if (newItems.length + deletedItemIds.length <= ITEMS_PER_COMMIT) return [change];

  const deletedIds = new Set(deletedItemIds);
  const [firstNewItems, ...otherNewItems] = chunkByDish(newItems);
  return [
    ...chunkByDish(storedItems.filter(({ id }) => deletedIds.has(id))).map((items) => ({
      deletedItemIds: items.map(({ id }) => id),
    })),
    { ...otherWrites, newItems: firstNewItems },
    ...otherNewItems.map((items) => ({ newItems: items })),
  ];
}
