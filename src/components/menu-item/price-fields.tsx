import type { ReactNode } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FieldFrame } from '@/src/components/form/field-frame';
import { PriceField } from '@/src/components/form/number-fields';
import { TextField } from '@/src/components/form/text-field';
import { Button } from '@/src/components/ui/button';
import { IconButton } from '@/src/components/ui/icon-button';
import { TextLink } from '@/src/components/ui/text-link';
import { SHOULD_DIRTY } from '@/src/hooks/forms/use-validated-form';
import { MAX_COUNT } from '@/src/lib/limits';
import { listSizeValues, type ItemFormValues, type SizeValues } from '@/src/lib/menu/item-form';
import { commonStyles, spacing } from '@/src/theme';

const SIZE_PLACEHOLDERS = ['Small', 'Large'];
const EMPTY_SIZE: SizeValues = { itemId: null, label: '', price: '', available: true };

/** Renders one price field or, after "Add a size", a label and a price for each size. */
export function PriceFields(): ReactNode {
  const { control, getValues, setValue } = useFormContext<ItemFormValues>();
  const { fields, append, remove } = useFieldArray({ control, name: 'sizes' });

  function addFirstSizes(): void {
    append([...listSizeValues(getValues()), EMPTY_SIZE], { focusName: 'sizes.0.label' });
  }

  function removeSize(index: number): void {
    if (fields.length === 1) {
      const { itemId, price, available } = getValues('sizes.0');
      setValue('itemId', itemId, SHOULD_DIRTY);
      setValue('price', price, SHOULD_DIRTY);
      setValue('available', available, SHOULD_DIRTY);
    }
    remove(index);
  }

  if (fields.length === 0) {
    return (
      <PriceField
        name="price"
        label="Price"
        labelAccessory={<TextLink label="Add a size" onPress={addFirstSizes} />}
      />
    );
  }
  return (
    <FieldFrame label="Sizes and prices">
      {fields.map(({ id }, index) => (
        <View key={id} style={styles.sizeRow}>
          <View style={commonStyles.fill}>
            <TextField
              name={`sizes.${index}.label`}
              label={`Size ${index + 1}`}
              isLabelHidden
              placeholder={SIZE_PLACEHOLDERS[index] ?? 'Size'}
              autoCapitalize="words"
            />
          </View>
          <View style={commonStyles.fill}>
            <PriceField
              name={`sizes.${index}.price`}
              label={`Price of size ${index + 1}`}
              isLabelHidden
            />
          </View>
          <IconButton
            icon="close"
            label={`Remove size ${index + 1}`}
            onPress={() => removeSize(index)}
          />
        </View>
      ))}
      {fields.length < MAX_COUNT.sizes && (
        <Button label="Add a size" icon="add" variant="link" onPress={() => append(EMPTY_SIZE)} />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  sizeRow: {
    flexDirection: 'row',
    gap: spacing.xs,
    marginRight: -spacing.sm,
    paddingBottom: spacing.xs,
  },
});
