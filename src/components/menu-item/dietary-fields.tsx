import { compact, union, xor } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { FieldFrame } from '@/src/components/form/field-frame';
import { Chip } from '@/src/components/ui/chip';
import { Disclosure } from '@/src/components/ui/disclosure';
import { ALLERGENS, formatAllergens, toggleAllergen } from '@/src/lib/menu/allergens';
import { DIETARY_TAGS, getDietaryTagLabel } from '@/src/lib/menu/dietary-tags';
import type { ItemFormValues } from '@/src/lib/menu/item-form';
import { commonStyles } from '@/src/theme';

function AllergensField(): ReactNode {
  const { value: allergens, onChange } = useController<ItemFormValues, 'allergens'>({
    name: 'allergens',
  }).field;

  return (
    <FieldFrame
      label="Allergens"
      hint={allergens === null ? 'Diners are told to ask your staff.' : undefined}
    >
      <View style={commonStyles.wrappingRow}>
        <Chip label="Not stated" isSelected={allergens === null} onPress={() => onChange(null)} />
        <Chip label="None" isSelected={allergens?.length === 0} onPress={() => onChange([])} />
        {ALLERGENS.map((allergen) => (
          <Chip
            key={allergen}
            label={formatAllergens([allergen])}
            isSelected={allergens?.includes(allergen) ?? false}
            onPress={() => onChange(toggleAllergen(allergens, allergen))}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

export function DietaryFields(): ReactNode {
  const allergens = useWatch<ItemFormValues, 'allergens'>({ name: 'allergens' });
  const {
    field: { ref, value: dietaryTags, onChange },
    fieldState,
  } = useController<ItemFormValues, 'dietaryTags'>({ name: 'dietaryTags' });
  const allergenSummary =
    allergens?.length === 0 ? 'No allergens' : allergens && formatAllergens(allergens);
  const summary = compact([allergenSummary, ...dietaryTags.map(getDietaryTagLabel)]).join(' · ');

  return (
    <FieldFrame focusRef={ref}>
      <Disclosure
        title="Allergens and diets"
        summary={summary || 'Not stated'}
        hasError={fieldState.invalid}
      >
        <AllergensField />
        <FieldFrame label="Dietary tags" error={fieldState.error?.message}>
          <View style={commonStyles.wrappingRow}>
            {union(DIETARY_TAGS, dietaryTags).map((tag) => (
              <Chip
                key={tag}
                label={getDietaryTagLabel(tag)}
                isSelected={dietaryTags.includes(tag)}
                onPress={() => onChange(xor(dietaryTags, [tag]))}
              />
            ))}
          </View>
        </FieldFrame>
      </Disclosure>
    </FieldFrame>
  );
}
