import { reorderCategories } from '@/src/api/menu/categories';
import { CATEGORIES_QUERY_NAME } from '@/src/hooks/queries/menu';
import { useOptimisticUpdates } from '@/src/hooks/use-optimistic-updates';
import { getErrorMessage } from '@/src/lib/error-messages';
import { moveElement, planReorder, sortRecordsBySortOrder } from '@/src/lib/menu/ordering';
import { applyUpdates } from '@/src/lib/records/updates';
import { useFeedback } from '@/src/providers/state-provider';
import type { MenuCategory } from '@/src/types/menu';

interface CategoryOrder {
  orderedCategories: MenuCategory[];
  moveCategory(categoryId: string, offset: number): void;
}

export function useCategoryOrder(categories: MenuCategory[]): CategoryOrder {
  const { showToast } = useFeedback();
  const { pendingUpdates, saveUpdates } = useOptimisticUpdates(
    CATEGORIES_QUERY_NAME,
    reorderCategories,
  );
  const orderedCategories = sortRecordsBySortOrder(applyUpdates(categories, pendingUpdates));

  function moveCategory(categoryId: string, offset: number): void {
    const fromIndex = orderedCategories.findIndex(({ id }) => id === categoryId);
    const updates = planReorder(moveElement(orderedCategories, fromIndex, fromIndex + offset));
    if (updates.length > 0) {
      saveUpdates(updates).catch((error) => showToast(getErrorMessage(error)));
    }
  }

  return { orderedCategories, moveCategory };
}
