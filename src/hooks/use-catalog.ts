import { useMemo } from 'react';

import { categoryList, menuItemList, promotionLists } from '@/src/api/lists';
import type { Menu, MenuItem } from '@/src/types/menu';
import type { Promotion } from '@/src/types/promotion';

import { useList } from './sync/use-list';

export interface Catalog {
  menu: Menu;
  /** Of all three kinds, without those stored as finished. */
  promotions: Promotion[];
}

export function useItemsById(): Map<string, MenuItem> {
  const items = useList(menuItemList);
  return useMemo(() => new Map(items?.map((item) => [item.id, item])), [items]);
}

/** Undefined until both lists have loaded. */
export function useMenu(): Menu | undefined {
  const categories = useList(categoryList);
  const items = useList(menuItemList);
  return useMemo(() => categories && items && { categories, items }, [categories, items]);
}

/** Undefined until all of its lists have loaded. */
export function useCatalog(): Catalog | undefined {
  const menu = useMenu();
  const offers = useList(promotionLists.offer.unfinished);
  const events = useList(promotionLists.event.unfinished);
  const happyHours = useList(promotionLists.happyHour.unfinished);
  return useMemo(() => {
    if (!menu || !offers || !events || !happyHours) return undefined;
    return { menu, promotions: [...offers, ...events, ...happyHours] };
  }, [menu, offers, events, happyHours]);
}
