import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Chip, ChipScroller } from '@/src/components/ui/chip';
import { SearchField } from '@/src/components/ui/search-field';
import { sortRecordsBySortOrder } from '@/src/lib/menu/ordering';
import type { MenuFilter } from '@/src/lib/menu/sections';
import { commonStyles } from '@/src/theme';
import type { MenuCategory } from '@/src/types/menu';

interface FilterChipsProps extends Omit<MenuFilter, 'searchText'> {
  categories: MenuCategory[];
  hasSoldOutChip?: boolean;
  hasHiddenChip?: boolean;
  onChange(changes: Partial<MenuFilter>): void;
}

// `memo` keeps a keystroke or a switch from re-rendering up to 100 chips.
const FilterChips = memo(function FilterChips({
  categories,
  categoryId,
  state,
  hasSoldOutChip,
  hasHiddenChip,
  onChange,
}: FilterChipsProps): ReactNode {
  const toggleState = (chipState: MenuFilter['state']): void =>
    onChange({ state: chipState === state ? undefined : chipState });

  return (
    <ChipScroller>
      <Chip
        label="All"
        isSelected={!categoryId && !state}
        onPress={() => onChange({ categoryId: undefined, state: undefined })}
      />
      {hasSoldOutChip && (
        <Chip
          label="Sold out"
          isSelected={state === 'soldOut'}
          onPress={() => toggleState('soldOut')}
        />
      )}
      {(hasHiddenChip || state === 'hidden') && (
        <Chip
          label="Hidden"
          isSelected={state === 'hidden'}
          onPress={() => toggleState('hidden')}
        />
      )}
      {sortRecordsBySortOrder(categories).map(({ id, name }) => (
        <Chip
          key={id}
          label={name}
          isSelected={id === categoryId}
          onPress={() => onChange({ categoryId: id === categoryId ? undefined : id })}
        />
      ))}
    </ChipScroller>
  );
});

export function MenuListFilters({
  searchLabel,
  searchText,
  ...chipProps
}: FilterChipsProps & MenuFilter & { searchLabel: string }): ReactNode {
  return (
    <>
      <View style={commonStyles.gutter}>
        <SearchField
          label={searchLabel}
          value={searchText}
          onChange={(text) => chipProps.onChange({ searchText: text })}
        />
      </View>
      <FilterChips {...chipProps} />
    </>
  );
}
