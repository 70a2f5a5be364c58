import { useMemo } from 'react';

import type { Menu } from '@/src/types/menu';
import type { Promotion } from '@/src/types/promotion';

import { useMenu } from './menu';
import { useUnfinishedPromotions } from './promotions';

export interface Catalog {
  menu: Menu;
  /** These are the offers, events and happy hours whose stored status is unfinished. */
  promotions: Promotion[];
}

/** Returns undefined until all five lists have loaded. */
export function useCatalog(): Catalog | undefined {
  const menu = useMenu();
  const offers = useUnfinishedPromotions('offer');
  const events = useUnfinishedPromotions('event');
  const happyHours = useUnfinishedPromotions('happyHour');
  return useMemo(() => {
    if (!menu || !offers || !events || !happyHours) return undefined;
    return { menu, promotions: [...offers, ...events, ...happyHours] };
  }, [menu, offers, events, happyHours]);
}
