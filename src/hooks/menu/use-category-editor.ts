import { createCategory, deleteCategory, updateCategories } from '@/src/api/categories';
import { useEditor, type Editor } from '@/src/hooks/forms/use-editor';
import { createCategorySchema, planCategoryMerge } from '@/src/lib/menu/categories';
import { getNextSortOrder, sortByOrder } from '@/src/lib/menu/ordering';
import { useRestaurant } from '@/src/providers/restaurant-provider';
import { useFirebase } from '@/src/providers/services-provider';
import type { Menu, MenuCategory } from '@/src/types/menu';

interface CategoryEditor {
  editor: Editor<{ name: string }>;
  otherCategories: MenuCategory[];
  saveCategory(): void;
  /** `targetId` receives the category's items. */
  removeCategory(targetId: string | undefined): void;
}

/** `category` is undefined for a new one. */
export function useCategoryEditor(menu: Menu, category: MenuCategory | undefined): CategoryEditor {
  const { firestore } = useFirebase();
  const restaurantId = useRestaurant().id;
  const editor: Editor<{ name: string }> = useEditor({
    draftKey: `category/${category?.id ?? 'new'}`,
    savedValues: { name: category?.name ?? '' },
    createSchema: () => createCategorySchema(otherCategories),
  });
  const id = category?.id ?? editor.newRecordId;
  const otherCategories = sortByOrder(menu.categories).filter((other) => other.id !== id);

  function saveCategory(): void {
    editor.submitForm('save', async ({ name }) => {
      const sortOrder = getNextSortOrder(otherCategories);
      if (category) await updateCategories(firestore, [{ id, changes: { name } }]);
      else await createCategory(firestore, { id, restaurantId, name, sortOrder });
      editor.closeEditor(`${name} saved`);
    });
  }

  function removeCategory(targetId: string | undefined): void {
    editor.runAction('delete', async () => {
      await deleteCategory(
        firestore,
        id,
        targetId ? planCategoryMerge(menu.items, id, targetId) : [],
      );
      editor.closeEditor('Category deleted');
    });
  }

  return { editor, otherCategories, saveCategory, removeCategory };
}
