import { saveCategory } from '@/src/api/menu/categories';
import { commitLargeMenuChange } from '@/src/api/menu/commit-menu-change';
import { useEditor, type Editor } from '@/src/hooks/forms/use-editor';
import { useExclusiveMutation } from '@/src/hooks/use-exclusive-mutation';
import {
  buildCategoryFields,
  createCategorySchema,
  createCategoryValues,
  type CategoryFormValues,
} from '@/src/lib/menu/category-form';
import { getNextSortOrder } from '@/src/lib/menu/ordering';
import { useApiClient } from '@/src/providers/account-provider';
import type { Menu, MenuCategory, MenuChange } from '@/src/types/menu';

interface CategoryEditorState {
  editor: Editor<CategoryFormValues>;
  isDeleting: boolean;
  /** Deletes the category together with `itemChange`, which moves or deletes its items. */
  deleteCategory(itemChange: MenuChange): void;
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
    createValues: createCategoryValues,
    createSchema: (newRecordId) =>
      createCategorySchema(
        menu.categories.filter(({ id }) => id !== (category?.id ?? newRecordId)),
      ),
    isRecordStored: (newRecordId) => menu.categories.some(({ id }) => id === newRecordId),
    async saveValues({ values, newRecordId, baseRecord, shouldOverwrite }) {
      await saveCategory(client, {
        category: {
          ...buildCategoryFields(values),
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
    mutationFn: (itemChange: MenuChange) =>
      commitLargeMenuChange(
        client,
        { ...itemChange, deletedCategoryIds: category && [category.id] },
        menu.items,
      ),
    onSuccess: () => editor.closeEditor({ message: 'Category deleted' }),
  });

  return { editor, isDeleting: deleteMutation.isPending, deleteCategory: deleteMutation.mutate };
}
