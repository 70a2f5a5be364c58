import { useState } from 'react';

import { deleteMenuItem, saveMenuItem } from '@/src/api/menu-items';
import { useEditor, type Editor } from '@/src/hooks/forms/use-editor';
import type { Catalog } from '@/src/hooks/use-catalog';
import {
  createEmptyItemValues,
  createItemSchema,
  createItemValues,
  type ItemFormValues,
} from '@/src/lib/menu/item-form';
import { sortByOrder } from '@/src/lib/menu/ordering';
import { planItemSave } from '@/src/lib/menu/plan-item-save';
import { describeUnlinking } from '@/src/lib/promotions/item-links';
import { useDisplaySettings, useRestaurant } from '@/src/providers/restaurant-provider';
import { useFirebase } from '@/src/providers/services-provider';
import { useFeedback } from '@/src/providers/state-provider';
import type { MenuItem } from '@/src/types/menu';

import { usePriceContext } from './use-price-context';

interface ItemEditor {
  editor: Editor<ItemFormValues>;
  saveItem(): void;
  deleteItem(): Promise<void>;
}

/** `item` is undefined for a new one, which starts in `initialCategoryId` or the first category. */
export function useItemEditor(
  catalog: Catalog,
  item: MenuItem | undefined,
  initialCategoryId?: string,
): ItemEditor {
  const { menu, promotions } = catalog;
  const { firestore } = useFirebase();
  const { requestConfirmation } = useFeedback();
  const restaurantId = useRestaurant().id;
  const money = useDisplaySettings();
  const priceContext = usePriceContext(catalog);
  const [emptyValues] = useState(() =>
    createEmptyItemValues(initialCategoryId ?? sortByOrder(menu.categories)[0]?.id),
  );
  const originalValues = item && createItemValues(item, money);

  const editor: Editor<ItemFormValues> = useEditor({
    draftKey: `menuItem/${item?.id ?? 'new'}`,
    savedValues: originalValues ?? emptyValues,
    createSchema: () => createItemSchema(itemId, menu.categories, priceContext),
  });
  const itemId = item?.id ?? editor.newRecordId;

  function saveItem(): void {
    editor.submitForm('save', async (values) => {
      const ids = { restaurantId, itemId, newCategoryId: editor.newRecordId };
      await saveMenuItem(firestore, planItemSave({ ...ids, values, originalValues, menu, money }));
      editor.closeEditor(`${values.name} saved`);
    });
  }

  async function deleteItem(): Promise<void> {
    if (!item) return;
    const isConfirmed = await requestConfirmation({
      title: `Delete ${item.name}?`,
      message: [
        ...describeUnlinking(promotions, item.id, new Date()),
        'This can’t be undone.',
      ].join('\n'),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    editor.runAction('delete', async () => {
      await deleteMenuItem(firestore, item);
      editor.closeEditor(`${item.name} deleted`);
    });
  }

  return { editor, saveItem, deleteItem };
}
