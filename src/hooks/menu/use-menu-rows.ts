import { useCallback, useDeferredValue, useEffect, useMemo, useRef } from 'react';

import { menuItemList } from '@/src/api/lists';
import { updateMenuItems } from '@/src/api/menu-items';
import { useOptimisticUpdates } from '@/src/hooks/sync/use-optimistic-updates';
import { planItemMove } from '@/src/lib/menu/move-item';
import {
  buildMenuRows,
  buildMenuSections,
  filterMenuSections,
  getMenuRowKey,
  type MenuFilter,
  type MenuRow,
} from '@/src/lib/menu/sections';
import { applyUpdates } from '@/src/lib/record-updates';
import type { Menu } from '@/src/types/menu';

interface MenuRows {
  rows: MenuRow[];
  /** Moves an item by `offset` rows. Its identity is stable, so memoized rows can hold it. */
  moveItem(itemId: string, offset: number): void;
}

export function useMenuRows({ categories, items }: Menu, filter: MenuFilter): MenuRows {
  const { pendingUpdates, saveUpdates } = useOptimisticUpdates(menuItemList, updateMenuItems);
  // The search field repaints before the list does.
  const deferredFilter = useDeferredValue(filter);
  const sections = useMemo(
    () => buildMenuSections({ categories, items: applyUpdates(items, pendingUpdates) }),
    [categories, items, pendingUpdates],
  );
  const rows = useMemo(
    () => buildMenuRows(filterMenuSections(sections, deferredFilter)),
    [sections, deferredFilter],
  );

  const latestRows = useRef(rows);
  useEffect(() => {
    latestRows.current = rows;
  }, [rows]);

  const moveItem = useCallback(
    (itemId: string, offset: number) => {
      const fromIndex = latestRows.current.findIndex((row) => getMenuRowKey(row) === itemId);
      const updates = planItemMove(latestRows.current, fromIndex, fromIndex + offset);
      if (updates.length > 0) void saveUpdates(updates);
    },
    [saveUpdates],
  );

  return { rows, moveItem };
}
