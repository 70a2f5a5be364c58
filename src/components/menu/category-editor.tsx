import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { EditorScreen } from '@/src/components/form/editor-screen';
import { TextField } from '@/src/components/form/text-field';
import { SubmitButton, WriteButton } from '@/src/components/form/write-buttons';
import { AppText } from '@/src/components/ui/app-text';
import { Card } from '@/src/components/ui/card';
import { Chip } from '@/src/components/ui/chip';
import { ChoiceDialog } from '@/src/components/ui/choice-dialog';
import { useCategoryEditor } from '@/src/hooks/menu/use-category-editor';
import { listCategoryItems } from '@/src/lib/menu/categories';
import { sortByOrder } from '@/src/lib/menu/ordering';
import { formatCount } from '@/src/lib/text';
import { commonStyles } from '@/src/theme';
import type { Menu, MenuCategory } from '@/src/types/menu';

interface DeleteCategoryButtonProps {
  categoryName: string;
  itemCount: number;
  otherCategories: MenuCategory[];
  isDeleting: boolean;
  onDelete(targetId: string | undefined): void;
}

function DeleteCategoryButton({
  categoryName,
  itemCount,
  otherCategories,
  isDeleting,
  onDelete,
}: DeleteCategoryButtonProps): ReactNode {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [chosenId, setChosenId] = useState<string>();
  const targets = itemCount > 0 ? otherCategories : [];
  const target = targets.find(({ id }) => id === chosenId) ?? targets[0];

  if (itemCount > 0 && !target) {
    return (
      <AppText variant="detail" style={commonStyles.centeredText}>
        To delete this category, first add another one for its items.
      </AppText>
    );
  }
  return (
    <>
      <WriteButton
        label="Delete category"
        variant="destructiveLink"
        isLoading={isDeleting}
        onPress={() => setIsDialogOpen(true)}
      />
      <ChoiceDialog
        title={`Delete ${categoryName}?`}
        message={target ? `Move its ${formatCount(itemCount, 'item')} to:` : 'It has no items.'}
        options={[
          { value: 'delete', label: target ? 'Move and delete' : 'Delete', variant: 'destructive' },
        ]}
        isVisible={isDialogOpen}
        onResolve={(value) => {
          setIsDialogOpen(false);
          if (value) onDelete(target?.id);
        }}
      >
        <View style={commonStyles.wrappingRow}>
          {targets.map(({ id, name }) => (
            <Chip
              key={id}
              role="radio"
              label={name}
              isSelected={id === target?.id}
              onPress={() => setChosenId(id)}
            />
          ))}
        </View>
      </ChoiceDialog>
    </>
  );
}

interface CategoryEditorProps {
  menu: Menu;
  category: MenuCategory | undefined;
  isDeleted: boolean;
}

export function CategoryEditor({ menu, category, isDeleted }: CategoryEditorProps): ReactNode {
  const { editor, isDeleting, deleteCategory } = useCategoryEditor(menu, category);
  return (
    <EditorScreen
      title={category ? 'Edit category' : 'New category'}
      editor={editor}
      isDeleted={isDeleted}
      footer={<SubmitButton label="Save" isLoading={editor.isSaving} onPress={editor.submitForm} />}
    >
      <Card icon="albums-outline" title="Category">
        <TextField name="name" label="Name" autoCapitalize="words" autoFocus={!category} />
      </Card>
      {category && (
        <DeleteCategoryButton
          categoryName={category.name}
          itemCount={listCategoryItems(menu.items, category.id).length}
          otherCategories={sortByOrder(menu.categories).filter(({ id }) => id !== category.id)}
          isDeleting={isDeleting}
          onDelete={deleteCategory}
        />
      )}
    </EditorScreen>
  );
}
