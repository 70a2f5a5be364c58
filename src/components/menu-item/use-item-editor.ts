import { commitMenuChange } from '@/src/api/menu/commit-menu-change';
import { useEditor, type Editor } from '@/src/hooks/forms/use-editor';
import type { Catalog } from '@/src/hooks/queries/catalog';
import { useExclusiveMutation } from '@/src/hooks/use-exclusive-mutation';
import { usePriceContext } from '@/src/hooks/use-price-context';
import {
  createEmptyItemValues,
  createItemSchema,
  createItemValues,
  type ItemFormValues,
} from '@/src/lib/menu/item-form';
import { sortRecordsBySortOrder } from '@/src/lib/menu/ordering';
import { planItemSave } from '@/src/lib/menu/plan-item-save';
import { describeUnlinking } from '@/src/lib/promotions/item-links';
import { useApiClient } from '@/src/providers/account-provider';
import { useDisplaySettings } from '@/src/providers/restaurant-provider';
import { useFeedback } from '@/src/providers/state-provider';
import type { MenuItem } from '@/src/types/menu';

interface ItemEditorState {
  editor: Editor<ItemFormValues>;
  isDeleting: boolean;
  deleteItem(): Promise<void>;
}

/** `item` is undefined for a new item, which starts in `initialCategoryId` or the first category. */
export function useItemEditor(
  catalog: Catalog,
  item: MenuItem | undefined,
  initialCategoryId?: string,
): ItemEditorState {
  const { menu, promotions } = catalog;
  const client = useApiClient();
  const { requestConfirmation } = useFeedback();
  const moneySettings = useDisplaySettings();
  const priceContext = usePriceContext(catalog);

  const editor = useEditor({
    draftKey: `menuItem/${item?.id ?? 'new'}`,
    record: item,
    createValues: (record) =>
      record
        ? createItemValues(record, moneySettings)
        : createEmptyItemValues(
            initialCategoryId ?? sortRecordsBySortOrder(menu.categories)[0]?.id,
          ),
    createSchema: (newRecordId) =>
      createItemSchema(item?.id ?? newRecordId, menu.categories, priceContext),
    isRecordStored: (newRecordId) => menu.items.some(({ id }) => id === newRecordId),
    async saveValues({ values, newRecordId, baseRecord, shouldOverwrite }) {
      const ids = {
        restaurantId: client.restaurantId,
        itemId: item?.id ?? newRecordId,
        newCategoryId: newRecordId,
      };
      await commitMenuChange(client, {
        ...planItemSave({ ...ids, values, baseItem: baseRecord, menu, moneySettings }),
        shouldOverwrite,
      });
      return { message: `${values.name} saved` };
    },
  });

  const deleteMutation = useExclusiveMutation({
    mutationKey: editor.mutationKey,
    mutationFn: ({ id }: MenuItem) => commitMenuChange(client, { deletedItemIds: [id] }),
    onSuccess: (_result, { name }) => editor.closeEditor({ message: `${name} deleted` }),
  });

  async function deleteItem(): Promise<void> {
    if (!item) return;
    const isConfirmed = await requestConfirmation({
      title: `Delete ${item.name}?`,
      message: [
        ...describeUnlinking(promotions, menu.items, [item.id], new Date()),
        'This can’t be undone.',
      ].join('\n'),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deleteMutation.mutate(item);
  }

  return { editor, isDeleting: deleteMutation.isPending, deleteItem };
}
