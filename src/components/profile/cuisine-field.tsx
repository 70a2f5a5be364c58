import { union, xor } from 'es-toolkit/array';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { FieldFrame } from '@/src/components/form/field-frame';
import { Chip } from '@/src/components/ui/chip';
import { SearchField } from '@/src/components/ui/search-field';
import { MAX_LENGTH } from '@/src/lib/limits';
import { COMMON_CUISINES, searchCuisines } from '@/src/lib/restaurant/cuisines';
import type { ProfileFormValues } from '@/src/lib/restaurant/profile-form';
import { truncateText } from '@/src/lib/text';
import { commonStyles } from '@/src/theme';

export function CuisineField(): ReactNode {
  const {
    field: { ref, value: selectedCuisines, onChange },
    fieldState,
  } = useController<ProfileFormValues, 'cuisineTags'>({ name: 'cuisineTags' });
  const [searchText, setSearchText] = useState('');
  const cuisines =
    searchText.trim() === ''
      ? union(COMMON_CUISINES, selectedCuisines)
      : searchCuisines(searchText);

  function toggleCuisine(cuisine: string): void {
    onChange(xor(selectedCuisines, [cuisine]));
    setSearchText('');
  }

  // The chips are above the search field, so that the keyboard does not cover them.
  return (
    <FieldFrame label="Cuisine" error={fieldState.error?.message} focusRef={ref}>
      <View style={commonStyles.wrappingRow}>
        {cuisines.map((cuisine) => (
          <Chip
            key={cuisine}
            label={cuisine}
            isSelected={selectedCuisines.includes(cuisine)}
            onPress={() => toggleCuisine(cuisine)}
          />
        ))}
      </View>
      <SearchField
        label="Search or type another"
        value={searchText}
        onChange={(text) => setSearchText(truncateText(text, MAX_LENGTH.tag))}
      />
    </FieldFrame>
  );
}
