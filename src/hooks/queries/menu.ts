import { useMemo } from 'react';

import { subscribeToCategories } from '@/src/api/menu/categories';
import { subscribeToMenuItems } from '@/src/api/menu/items';
import { indexItemsById, type ItemsById } from '@/src/lib/promotions/item-links';
import { openListCopy } from '@/src/storage/offline-copy';
import type { Menu, MenuCategory, MenuItem } from '@/src/types/menu';

import { useLiveQuery } from './use-live-query';

export const MENU_ITEMS_QUERY_NAME = 'menuItems-all';
export const CATEGORIES_QUERY_NAME = 'menuCategories-all';

export function useMenuItems(): MenuItem[] | undefined {
  return useLiveQuery({
    name: MENU_ITEMS_QUERY_NAME,
    subscribe: subscribeToMenuItems,
    openOfflineCopy: (uid) => openListCopy(uid, 'menuItems', MENU_ITEMS_QUERY_NAME),
  });
}

export function useCategories(): MenuCategory[] | undefined {
  return useLiveQuery({
    name: CATEGORIES_QUERY_NAME,
    subscribe: subscribeToCategories,
    openOfflineCopy: (uid) => openListCopy(uid, 'menuCategories', CATEGORIES_QUERY_NAME),
  });
}

export function useItemsById(): ItemsById {
  const items = useMenuItems();
  return useMemo(() => indexItemsById(items ?? []), [items]);
}

/** Returns undefined until both lists have loaded. */
export function useMenu(): Menu | undefined {
  const categories = useCategories();
  const items = useMenuItems();
  return useMemo(() => categories && items && { categories, items }, [categories, items]);
}
