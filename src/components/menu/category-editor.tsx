import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { EditorScreen, SubmitButton, WriteButton } from '@/src/components/form/editor-screen';
import { TextField } from '@/src/components/form/text-field';
import { AppText } from '@/src/components/ui/app-text';
import { Card } from '@/src/components/ui/card';
import { Chip } from '@/src/components/ui/chip';
import { ConfirmationDialog } from '@/src/components/ui/confirmation-dialog';
import { useCategoryEditor } from '@/src/hooks/menu/use-category-editor';
import { listCategoryItems } from '@/src/lib/menu/categories';
import { formatCount } from '@/src/lib/text';
import { commonStyles } from '@/src/theme';
import type { Menu, MenuCategory } from '@/src/types/menu';

interface DeleteCategoryButtonProps {
  categoryName: string;
  itemCount: number;
  otherCategories: MenuCategory[];
  onDelete(targetId: string | undefined): void;
}

function DeleteCategoryButton({
  categoryName,
  itemCount,
  otherCategories,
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
        actionName="delete"
        onPress={() => setIsDialogOpen(true)}
      />
      <ConfirmationDialog
        title={`Delete ${categoryName}?`}
        message={target ? `Move its ${formatCount(itemCount, 'item')} to:` : 'It has no items.'}
        confirmLabel={target ? 'Move and delete' : 'Delete'}
        isDestructive
        isVisible={isDialogOpen}
        onAnswer={(isConfirmed) => {
          setIsDialogOpen(false);
          if (isConfirmed) onDelete(target?.id);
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
      </ConfirmationDialog>
    </>
  );
}

interface CategoryEditorProps {
  menu: Menu;
  category: MenuCategory | undefined;
  isDeleted: boolean;
}

export function CategoryEditor({ menu, category, isDeleted }: CategoryEditorProps): ReactNode {
  const { editor, otherCategories, saveCategory, removeCategory } = useCategoryEditor(
    menu,
    category,
  );
  return (
    <EditorScreen
      title={category ? 'Edit category' : 'New category'}
      editor={editor}
      isDeleted={isDeleted}
      footer={<SubmitButton label="Save" actionName="save" onPress={saveCategory} />}
    >
      <Card icon="albums-outline" title="Category">
        <TextField name="name" label="Name" autoCapitalize="words" autoFocus={!category} />
      </Card>
      {category && (
        <DeleteCategoryButton
          categoryName={category.name}
          itemCount={listCategoryItems(menu.items, category.id).length}
          otherCategories={otherCategories}
          onDelete={removeCategory}
        />
      )}
    </EditorScreen>
  );
}
