import { useState } from 'react';

import { commitMenuChange } from '@/src/api/menu/commit-menu-change';
import { createDeletionConfirmation } from '@/src/components/menu/deletion-confirmation';
import { useEditor, type Editor } from '@/src/hooks/forms/use-editor';
import type { Catalog } from '@/src/hooks/queries/catalog';
import { useExclusiveMutation } from '@/src/hooks/use-exclusive-mutation';
import { usePriceContext } from '@/src/hooks/use-price-context';
import { findDish, listItemIds } from '@/src/lib/menu/dishes';
import {
  createDuplicateValues,
  createEmptyItemValues,
  createItemValues,
  type ItemFormValues,
} from '@/src/lib/menu/item-form';
import { createItemSchema } from '@/src/lib/menu/item-schema';
import { sortRecordsBySortOrder } from '@/src/lib/menu/ordering';
import { planItemSave } from '@/src/lib/menu/plan-item-save';
import { describeUnlinking } from '@/src/lib/promotions/item-links';
import { useApiClient } from '@/src/providers/account-provider';
import { useDisplaySettings } from '@/src/providers/restaurant-provider';
import { useFeedback } from '@/src/providers/state-provider';
import type { Dish, MenuChange } from '@/src/types/menu';

export type ItemIntent = 'save' | 'addAnother';

export interface ItemEditorOptions {
  catalog: Catalog;
  /** This is undefined for a new dish. */
  dish: Dish | undefined;
  /** A new dish starts in this category, or else in the first one. */
  initialCategoryId: string | undefined;
  /** A new dish starts with the values of the dish that has this id. */
  duplicatedDishId: string | undefined;
}

interface ItemEditorState {
  editor: Editor<ItemFormValues, ItemIntent>;
  isDeleting: boolean;
  deleteDish(): Promise<void>;
}

export function useItemEditor({
  catalog,
  dish,
  initialCategoryId,
  duplicatedDishId,
}: ItemEditorOptions): ItemEditorState {
  const { menu, promotions } = catalog;
  const client = useApiClient();
  const { showToast, requestConfirmation } = useFeedback();
  const displaySettings = useDisplaySettings();
  const priceContext = usePriceContext(catalog);
  const [newDishValues, setNewDishValues] = useState(() => {
    const duplicatedDish = findDish(menu.items, duplicatedDishId);
    if (duplicatedDish) return createDuplicateValues(duplicatedDish, displaySettings);
    return createEmptyItemValues(
      initialCategoryId ?? sortRecordsBySortOrder(menu.categories)[0]?.id,
    );
  });

  async function confirmSizeRemoval({ deletedItemIds = [] }: MenuChange): Promise<boolean> {
    const consequences = describeUnlinking(promotions, menu.items, deletedItemIds, new Date());
    if (consequences.length === 0) return true;
    return requestConfirmation({
      title: 'Remove a size that is on promotion?',
      message: consequences.join('\n'),
      confirmLabel: 'Remove and save',
      isDestructive: true,
    });
  }

  const editor: Editor<ItemFormValues, ItemIntent> = useEditor({
    draftKey: `menuItem/${dish?.id ?? (duplicatedDishId ? `copy-${duplicatedDishId}` : 'new')}`,
    record: dish,
    createValues: (record) => (record ? createItemValues(record, displaySettings) : newDishValues),
    createSchema: (newRecordId) =>
      createItemSchema(dish?.id ?? newRecordId, menu.categories, priceContext),
    isRecordStored: (newRecordId) => findDish(menu.items, newRecordId) !== undefined,
    async saveValues({ intent, baseRecord, ...submission }) {
      const change = planItemSave({
        ...submission,
        baseDish: baseRecord,
        restaurantId: client.restaurantId,
        menu,
        displaySettings,
        now: new Date(),
      });
      if (!(await confirmSizeRemoval(change))) return undefined;
      await commitMenuChange(client, change);

      const message = `${submission.values.name} saved`;
      if (intent !== 'addAnother') return { message };
      showToast(message);
      editor.restartForm();
      setNewDishValues(createEmptyItemValues(change.newItems?.[0]?.categoryId));
      return undefined;
    },
  });

  const deleteMutation = useExclusiveMutation({
    mutationKey: editor.mutationKey,
    mutationFn: (deletedDish: Dish) =>
      commitMenuChange(client, {
        deletedItemIds: listItemIds([deletedDish]),
        replacedGroupId: deletedDish.id,
      }),
    onSuccess: (_result, { name }) => editor.closeEditor({ message: `${name} deleted` }),
  });

  async function deleteDish(): Promise<void> {
    if (dish && (await requestConfirmation(createDeletionConfirmation([dish], catalog)))) {
      deleteMutation.mutate(dish);
    }
  }

  return { editor, isDeleting: deleteMutation.isPending, deleteDish };
}
