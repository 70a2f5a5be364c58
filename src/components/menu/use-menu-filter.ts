import { useFocusEffect, useLocalSearchParams, useRouter } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';

import type { MenuFilter } from '@/src/lib/menu/sections';
import type { MenuCategory } from '@/src/types/menu';

interface MenuFilterState {
  filter: MenuFilter;
  changeFilter(changes: Partial<MenuFilter>): void;
}

/** The route parameter `soldOut` replaces the filter with "Sold out". */
export function useMenuFilter(categories: MenuCategory[] = []): MenuFilterState {
  const router = useRouter();
  const { soldOut } = useLocalSearchParams<{ soldOut?: string }>();
  const [selectedFilter, setSelectedFilter] = useState<MenuFilter>({ searchText: '' });
  const changeFilter = useCallback(
    (changes: Partial<MenuFilter>) => setSelectedFilter((current) => ({ ...current, ...changes })),
    [],
  );

  useFocusEffect(
    useCallback(() => {
      if (!soldOut) return;
      setSelectedFilter({ searchText: '', state: 'soldOut' });
      router.setParams({ soldOut: '' });
    }, [soldOut, router]),
  );

  // `selectedFilter.categoryId` is ignored after another device has deleted that category.
  const hasCategory = categories.some(({ id }) => id === selectedFilter.categoryId);
  const filter = useMemo(
    () => (hasCategory ? selectedFilter : { ...selectedFilter, categoryId: undefined }),
    [hasCategory, selectedFilter],
  );
  return { filter, changeFilter };
}
