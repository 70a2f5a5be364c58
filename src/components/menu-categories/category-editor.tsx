import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { ToggleField } from '@/src/components/form/choice-fields';
import { EditorScreen } from '@/src/components/form/editor-screen';
import { TextField } from '@/src/components/form/text-field';
import { TimeWindowField } from '@/src/components/form/time-window-field';
import { WeekdaysField } from '@/src/components/form/weekdays-field';
import { SubmitButton } from '@/src/components/form/write-buttons';
import { Card } from '@/src/components/ui/card';
import type { Catalog } from '@/src/hooks/queries/catalog';
import type { MenuCategory } from '@/src/types/menu';

import { DeleteCategoryButton } from './delete-category-button';
import { useCategoryEditor } from './use-category-editor';

interface CategoryEditorProps {
  catalog: Catalog;
  category: MenuCategory | undefined;
  isDeleted: boolean;
}

export function CategoryEditor({ catalog, category, isDeleted }: CategoryEditorProps): ReactNode {
  const { editor, isDeleting, deleteCategory } = useCategoryEditor(catalog.menu, category);
  const hasServingHours = useWatch({ control: editor.form.control, name: 'hasServingHours' });

  return (
    <EditorScreen
      title={category ? 'Edit category' : 'New category'}
      editor={editor}
      isDeleted={isDeleted}
      footer={<SubmitButton label="Save" isLoading={editor.isSaving} onPress={editor.submitForm} />}
    >
      <Card>
        <TextField name="name" label="Name" autoCapitalize="words" autoFocus={!category} />
        <ToggleField name="hasServingHours" label="Served only at certain times" />
        {hasServingHours && <WeekdaysField />}
        {hasServingHours && <TimeWindowField />}
      </Card>
      {category && (
        <DeleteCategoryButton
          catalog={catalog}
          category={category}
          isDeleting={isDeleting}
          onDelete={deleteCategory}
        />
      )}
    </EditorScreen>
  );
}
