import { useCallback, useDeferredValue, useEffect, useMemo, useRef } from 'react';

import { commitMenuChange } from '@/src/api/menu/commit-menu-change';
import { MENU_ITEMS_QUERY_NAME } from '@/src/hooks/queries/menu';
import { useOptimisticUpdates } from '@/src/hooks/use-optimistic-updates';
import { getErrorMessage } from '@/src/lib/error-messages';
import { planItemMove } from '@/src/lib/menu/move-item';
import {
  buildMenuRows,
  buildMenuSections,
  filterMenuSections,
  getMenuRowKey,
  type MenuFilter,
  type MenuRow,
} from '@/src/lib/menu/sections';
import { applyUpdates } from '@/src/lib/records/updates';
import { useFeedback } from '@/src/providers/state-provider';
import type { Menu, MenuItemUpdate } from '@/src/types/menu';

interface MenuRows {
  rows: MenuRow[];
  /**
   * Moves an item by `offset` rows. The function is stable, so that memoized rows do not re-render.
   */
  moveItem(rowKey: string, offset: number): void;
}

export function useMenuRows({ categories, items }: Menu, filter: MenuFilter): MenuRows {
  const { showToast } = useFeedback();
  const { pendingUpdates, saveUpdates } = useOptimisticUpdates<MenuItemUpdate>(
    MENU_ITEMS_QUERY_NAME,
    (client, itemUpdates) => commitMenuChange(client, { itemUpdates }),
  );
  // `useDeferredValue` lets the search field render a keystroke before the list is filtered.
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
    (rowKey: string, offset: number) => {
      const fromIndex = latestRows.current.findIndex((row) => getMenuRowKey(row) === rowKey);
      const updates = planItemMove(latestRows.current, fromIndex, fromIndex + offset);
      if (updates.length > 0) {
        saveUpdates(updates).catch((error) => showToast(getErrorMessage(error)));
      }
    },
    [saveUpdates, showToast],
  );

  return { rows, moveItem };
}
