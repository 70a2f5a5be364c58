import { saveCategory } from '@/src/api/menu/categories';
import { commitMenuChange } from '@/src/api/menu/commit-menu-change';
import { useEditor, type Editor } from '@/src/hooks/forms/use-editor';
import { useExclusiveMutation } from '@/src/hooks/use-exclusive-mutation';
import { createCategorySchema, planCategoryMerge } from '@/src/lib/menu/categories';
import { getNextSortOrder } from '@/src/lib/menu/ordering';
import { useApiClient } from '@/src/providers/account-provider';
import type { Menu, MenuCategory, MenuChange } from '@/src/types/menu';

interface CategoryEditorState {
  editor: Editor<{ name: string }>;
  isDeleting: boolean;
  /** The category `targetId` receives the items of the deleted one. */
  deleteCategory(targetId: string | undefined): void;
}

/** `category` is undefined for a new category. */
export function useCategoryEditor(
  menu: Menu,
  category: MenuCategory | undefined,
): CategoryEditorState {
  const client = useApiClient();

  const editor = useEditor({
    draftKey: `category/${category?.id ?? 'new'}`,
    record: category,
    createValues: (record) => ({ name: record?.name ?? '' }),
    createSchema: (newRecordId) =>
      createCategorySchema(
        menu.categories.filter(({ id }) => id !== (category?.id ?? newRecordId)),
      ),
    isRecordStored: (newRecordId) => menu.categories.some(({ id }) => id === newRecordId),
    async saveValues({ values, newRecordId, baseRecord, shouldOverwrite }) {
      await saveCategory(client, {
        category: {
          ...values,
          id: category?.id ?? newRecordId,
          restaurantId: client.restaurantId,
          sortOrder: getNextSortOrder(menu.categories),
        },
        baseCategory: baseRecord,
        shouldOverwrite,
      });
      return { message: `${values.name} saved` };
    },
  });

  const deleteMutation = useExclusiveMutation({
    mutationKey: editor.mutationKey,
    mutationFn: (change: MenuChange) => commitMenuChange(client, change),
    onSuccess: () => editor.closeEditor({ message: 'Category deleted' }),
  });

  function deleteCategory(targetId: string | undefined): void {
    if (!category) return;
    const itemUpdates = targetId ? planCategoryMerge(menu.items, category.id, targetId) : [];
    deleteMutation.mutate({ deletedCategoryIds: [category.id], itemUpdates });
  }

  return { editor, isDeleting: deleteMutation.isPending, deleteCategory };
}
