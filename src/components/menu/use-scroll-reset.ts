import { useEffect, useRef, type RefObject } from 'react';
import type { FlatList } from 'react-native';

import type { MenuFilter } from '@/src/lib/menu/sections';

/** Returns a ref for a list, which scrolls to its top each time `filter` changes. */
export function useScrollReset<TRow>({
  searchText,
  categoryId,
  state,
}: MenuFilter): RefObject<FlatList<TRow> | null> {
  const listRef = useRef<FlatList<TRow>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchText, categoryId, state]);
  return listRef;
}
