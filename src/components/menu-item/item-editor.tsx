import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { EditorScreen } from '@/src/components/form/editor-screen';
import { ImageField } from '@/src/components/form/image-field';
import { SelectField } from '@/src/components/form/select-field';
import { TextField } from '@/src/components/form/text-field';
import { SubmitButton, WriteButton } from '@/src/components/form/write-buttons';
import { Button, ButtonRow } from '@/src/components/ui/button';
import { Card } from '@/src/components/ui/card';
import { MAX_LENGTH } from '@/src/lib/limits';
import { listCategoryOptions } from '@/src/lib/menu/categories';
import { NEW_CATEGORY_ID } from '@/src/lib/menu/item-form';

import { AvailabilityFields } from './availability-fields';
import { DietaryFields } from './dietary-fields';
import { PriceFields } from './price-fields';
import { useItemEditor, type ItemEditorOptions } from './use-item-editor';

export function ItemEditor({
  isDeleted,
  ...options
}: ItemEditorOptions & { isDeleted: boolean }): ReactNode {
  const { dish, catalog } = options;
  const router = useRouter();
  const { editor, isDeleting, deleteDish } = useItemEditor(options);
  const { form } = editor;
  const { categories } = catalog.menu;
  const isNewCategory = useWatch({ control: form.control, name: 'categoryId' }) === NEW_CATEGORY_ID;

  const footer = (
    <ButtonRow>
      {!dish && (
        <SubmitButton
          label="Save and add another"
          isCompact
          variant="secondary"
          isLoading={editor.savingIntent === 'addAnother'}
          onPress={() => editor.submitForm('addAnother')}
        />
      )}
      <SubmitButton
        label="Save"
        isCompact={!dish}
        isLoading={editor.savingIntent === 'save'}
        onPress={() => editor.submitForm('save')}
      />
    </ButtonRow>
  );

  return (
    <EditorScreen
      title={dish ? 'Edit item' : 'New item'}
      editor={editor}
      isDeleted={isDeleted}
      footer={footer}
    >
      <ImageField name="image" label="Photo" purpose="menuItem" />
      {/* A new `key` remounts the fields after "Save and add another", which focuses Name again. */}
      <Card key={editor.newRecordId}>
        <TextField
          name="name"
          label="Name"
          autoCapitalize="words"
          autoFocus={!dish}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() =>
            form.setFocus(form.getValues('sizes').length > 0 ? 'sizes.0.label' : 'price')
          }
        />
        <PriceFields />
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
        <AvailabilityFields canHide={dish !== undefined} />
      </Card>
      <Card>
        <TextField
          name="description"
          label="Description"
          multiline
          counterLimit={MAX_LENGTH.itemDescription}
        />
        <DietaryFields />
      </Card>
      {dish && (
        <ButtonRow>
          <Button
            label="Duplicate"
            icon="copy-outline"
            variant="link"
            isStretched
            onPress={() =>
              router.replace({ pathname: '/menu/item', params: { duplicatedDishId: dish.id } })
            }
          />
          <WriteButton
            label="Delete item"
            variant="destructiveLink"
            isStretched
            isLoading={isDeleting}
            onPress={deleteDish}
          />
        </ButtonRow>
      )}
    </EditorScreen>
  );
}
