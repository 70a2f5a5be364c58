import { useState, type ReactNode } from 'react';

import { WriteButton } from '@/src/components/form/write-buttons';
import { createDeletionConfirmation } from '@/src/components/menu/deletion-confirmation';
import { MoveDialog } from '@/src/components/menu/move-dialog';
import type { Catalog } from '@/src/hooks/queries/catalog';
import { listCategoryItems } from '@/src/lib/menu/categories';
import { planDishMove } from '@/src/lib/menu/dish-changes';
import { groupDishes, listItemIds } from '@/src/lib/menu/dishes';
import { formatCount } from '@/src/lib/text';
import { useFeedback } from '@/src/providers/state-provider';
import type { MenuCategory, MenuChange } from '@/src/types/menu';

interface DeleteCategoryButtonProps {
  catalog: Catalog;
  category: MenuCategory;
  isDeleting: boolean;
  onDelete(itemChange: MenuChange): void;
}

export function DeleteCategoryButton({
  catalog,
  category,
  isDeleting,
  onDelete,
}: DeleteCategoryButtonProps): ReactNode {
  const { items, categories } = catalog.menu;
  const { requestConfirmation } = useFeedback();
  const [isMoveDialogOpen, setIsMoveDialogOpen] = useState(false);
  const dishes = groupDishes(listCategoryItems(items, category.id));
  const otherCategories = categories.filter(({ id }) => id !== category.id);

  async function deleteWithItems(): Promise<void> {
    const title = `Delete ${category.name}${dishes.length > 0 ? ` and its ${formatCount(dishes.length, 'item')}` : ''}?`;
    if (await requestConfirmation({ ...createDeletionConfirmation(dishes, catalog), title })) {
      onDelete({ deletedItemIds: listItemIds(dishes) });
    }
  }

  return (
    <>
      {dishes.length > 0 && otherCategories.length > 0 && (
        <WriteButton
          label="Delete category, keep its items"
          variant="destructiveLink"
          onPress={() => setIsMoveDialogOpen(true)}
        />
      )}
      <WriteButton
        label={dishes.length > 0 ? 'Delete category and its items' : 'Delete category'}
        variant="destructiveLink"
        isLoading={isDeleting}
        onPress={deleteWithItems}
      />
      <MoveDialog
        dishCount={dishes.length}
        categories={otherCategories}
        confirmLabel="Move and delete"
        isVisible={isMoveDialogOpen}
        onResolve={(targetId) => {
          setIsMoveDialogOpen(false);
          if (targetId) onDelete(planDishMove(dishes, targetId, items));
        }}
      />
    </>
  );
}
