import type { MenuItemUpdate } from '@/src/types/menu';

import { getNextSortOrder, moveElement, planReorder } from './ordering';
import { isSectionRow, type MenuRow } from './sections';

/** Plans a drag in the flat list. An item dropped under another header joins that category. */
export function planItemMove(
  rows: MenuRow[],
  fromIndex: number,
  toIndex: number,
): MenuItemUpdate[] {
  const item = rows[fromIndex];
  // `targetIndex` is at least 1, because `rows[0]` is always a section header.
  const targetIndex = Math.min(Math.max(toIndex, 1), rows.length - 1);
  const rowsAbove = moveElement(rows, fromIndex, targetIndex).slice(0, targetIndex);
  const section = rowsAbove.filter(isSectionRow).at(-1);
  if (!item || isSectionRow(item) || !section) return [];

  const indexInSection = targetIndex - rowsAbove.indexOf(section) - 1;
  const { items, category } = section;
  if (items.includes(item)) {
    return planReorder(moveElement(items, items.indexOf(item), indexInSection));
  }

  const appendedItem = { ...item, sortOrder: getNextSortOrder(items) };
  const updates = planReorder(moveElement([...items, appendedItem], items.length, indexInSection));
  const { sortOrder } = updates.find(({ id }) => id === item.id)?.changes ?? appendedItem;
  return [
    { id: item.id, changes: { categoryId: category.id, sortOrder } },
    ...updates.filter(({ id }) => id !== item.id),
  ];
}
