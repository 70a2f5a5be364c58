import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { EditorScreen } from '@/src/components/form/editor-screen';
import { TextField } from '@/src/components/form/text-field';
import { SubmitButton, WriteButton } from '@/src/components/form/write-buttons';
import { Card } from '@/src/components/ui/card';
import { Chip } from '@/src/components/ui/chip';
import { ChoiceDialog } from '@/src/components/ui/choice-dialog';
import { Typography } from '@/src/components/ui/typography';
import { listCategoryItems } from '@/src/lib/menu/categories';
import { sortRecordsBySortOrder } from '@/src/lib/menu/ordering';
import { formatCount } from '@/src/lib/text';
import { commonStyles } from '@/src/theme';
import type { Menu, MenuCategory } from '@/src/types/menu';

import { useCategoryEditor } from './use-category-editor';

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
  const [selectedId, setSelectedId] = useState<string>();
  const targets = itemCount > 0 ? otherCategories : [];
  const target = targets.find(({ id }) => id === selectedId) ?? targets[0];

  if (itemCount > 0 && !target) {
    return (
      <Typography variant="detail" style={commonStyles.centeredText}>
        To delete this category, first add another one for its items.
      </Typography>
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
              onPress={() => setSelectedId(id)}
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
          otherCategories={sortRecordsBySortOrder(menu.categories).filter(
            ({ id }) => id !== category.id,
          )}
          isDeleting={isDeleting}
          onDelete={deleteCategory}
        />
      )}
    </EditorScreen>
  );
}
