import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { ChipsField } from '@/src/components/form/chips-field';
import { ToggleField } from '@/src/components/form/choice-fields';
import { EditorScreen } from '@/src/components/form/editor-screen';
import { ImageField } from '@/src/components/form/image-field';
import { PriceField } from '@/src/components/form/number-fields';
import { SelectField } from '@/src/components/form/select-field';
import { TextField } from '@/src/components/form/text-field';
import { SubmitButton, WriteButton } from '@/src/components/form/write-buttons';
import { Card } from '@/src/components/ui/card';
import type { Catalog } from '@/src/hooks/queries/catalog';
import { MAX_LENGTH } from '@/src/lib/limits';
import { listCategoryOptions } from '@/src/lib/menu/categories';
import { DIETARY_TAGS } from '@/src/lib/menu/dietary-tags';
import { NEW_CATEGORY_ID } from '@/src/lib/menu/item-form';
import type { MenuItem } from '@/src/types/menu';

import { useItemEditor } from './use-item-editor';

interface ItemEditorProps {
  catalog: Catalog;
  item: MenuItem | undefined;
  initialCategoryId: string | undefined;
  isDeleted: boolean;
}

export function ItemEditor({
  catalog,
  item,
  initialCategoryId,
  isDeleted,
}: ItemEditorProps): ReactNode {
  const { editor, isDeleting, deleteItem } = useItemEditor(catalog, item, initialCategoryId);
  const { categories } = catalog.menu;
  const isNewCategory =
    useWatch({ control: editor.form.control, name: 'categoryId' }) === NEW_CATEGORY_ID;

  return (
    <EditorScreen
      title={item ? 'Edit item' : 'New item'}
      editor={editor}
      isDeleted={isDeleted}
      footer={<SubmitButton label="Save" isLoading={editor.isSaving} onPress={editor.submitForm} />}
    >
      <Card icon="restaurant-outline" title="Dish">
        <TextField name="name" label="Name" autoCapitalize="words" />
        <PriceField name="price" label="Price" />
        {(categories.length > 0 || !isNewCategory) && (
          <SelectField
            name="categoryId"
            label="Category"
            options={[
              ...listCategoryOptions(categories),
              { value: NEW_CATEGORY_ID, label: 'New category…' },
            ]}
          />
        )}
        {isNewCategory && (
          <TextField
            name="newCategoryName"
            label="New category"
            placeholder="Starters, Mains, Drinks…"
            autoCapitalize="words"
          />
        )}
        <ToggleField name="available" label="Available" />
      </Card>
      <Card icon="document-text-outline" title="Details" detail="Optional">
        <ImageField name="image" label="Photo" purpose="menuItem" />
        <TextField
          name="description"
          label="Description"
          multiline
          counterLimit={MAX_LENGTH.itemDescription}
        />
        <ChipsField name="dietaryTags" label="Dietary tags" options={DIETARY_TAGS} />
      </Card>
      {item && (
        <WriteButton
          label="Delete item"
          variant="destructiveLink"
          isLoading={isDeleting}
          onPress={deleteItem}
        />
      )}
    </EditorScreen>
  );
}
