import { updateCategories } from '@/src/api/categories';
import { categoryList } from '@/src/api/lists';
import { useOptimisticUpdates } from '@/src/hooks/sync/use-optimistic-updates';
import { moveElement, planReorder, sortByOrder } from '@/src/lib/menu/ordering';
import { applyUpdates } from '@/src/lib/record-updates';
import type { MenuCategory } from '@/src/types/menu';

interface CategoryOrder {
  orderedCategories: MenuCategory[];
  moveCategory(categoryId: string, offset: number): void;
}

export function useCategoryOrder(categories: MenuCategory[]): CategoryOrder {
  const { pendingUpdates, saveUpdates } = useOptimisticUpdates(categoryList, updateCategories);
  const orderedCategories = sortByOrder(applyUpdates(categories, pendingUpdates));

  function moveCategory(categoryId: string, offset: number): void {
    const fromIndex = orderedCategories.findIndex(({ id }) => id === categoryId);
    const updates = planReorder(moveElement(orderedCategories, fromIndex, fromIndex + offset));
    if (updates.length > 0) void saveUpdates(updates);
  }

  return { orderedCategories, moveCategory };
}
