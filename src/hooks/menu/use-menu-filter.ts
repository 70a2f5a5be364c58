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
  const [chosenFilter, setChosenFilter] = useState<MenuFilter>({
    searchText: '',
    isSoldOutOnly: false,
  });
  const changeFilter = useCallback(
    (changes: Partial<MenuFilter>) => setChosenFilter((current) => ({ ...current, ...changes })),
    [],
  );

  useFocusEffect(
    useCallback(() => {
      if (!soldOut) return;
      setChosenFilter({ searchText: '', isSoldOutOnly: true });
      router.setParams({ soldOut: '' });
    }, [soldOut, router]),
  );

  // The chosen category may have been deleted.
  const hasCategory = categories.some(({ id }) => id === chosenFilter.categoryId);
  const filter = useMemo(
    () => (hasCategory ? chosenFilter : { ...chosenFilter, categoryId: undefined }),
    [hasCategory, chosenFilter],
  );
  return { filter, changeFilter };
}
