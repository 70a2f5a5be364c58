import { uniqBy } from 'es-toolkit/array';

import { applyUpdates } from '@/src/lib/records/updates';
import type { MenuItem, MenuItemUpdate } from '@/src/types/menu';

import { getNextSortOrder, moveElement, planReorder } from './ordering';
import { isSectionRow, type MenuRow } from './sections';

/** Plans a drag in the flat list. A dish dropped under another header moves to that category. */
export function planItemMove(
  rows: MenuRow[],
  fromIndex: number,
  toIndex: number,
): MenuItemUpdate[] {
  const dish = rows[fromIndex];
  // `targetIndex` is at least 1, because `rows[0]` is always a section header.
  const targetIndex = Math.min(Math.max(toIndex, 1), rows.length - 1);
  const rowsAbove = moveElement(rows, fromIndex, targetIndex).slice(0, targetIndex);
  const section = rowsAbove.filter(isSectionRow).at(-1);
  if (!dish || isSectionRow(dish) || !section) return [];

  const indexInSection = targetIndex - rowsAbove.indexOf(section) - 1;
  const { dishes, category } = section;
  const itemLists: MenuItem[][] = dishes.map(({ items }) => items);
  if (dishes.includes(dish)) {
    return planReorder(moveElement(itemLists, dishes.indexOf(dish), indexInSection).flat());
  }

  const firstSortOrder = getNextSortOrder(itemLists.flat());
  const appendedItems = dish.items.map((item, index) => ({
    ...item,
    sortOrder: firstSortOrder + index,
  }));
  const orderUpdates = planReorder(
    moveElement([...itemLists, appendedItems], dishes.length, indexInSection).flat(),
  );
  const moves = applyUpdates(appendedItems, orderUpdates).map(({ id, sortOrder }) => ({
    id,
    changes: { categoryId: category.id, sortOrder },
  }));
  return uniqBy<MenuItemUpdate, string>([...moves, ...orderUpdates], ({ id }) => id);
}
