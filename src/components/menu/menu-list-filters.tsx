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
  onChange(changes: Partial<MenuFilter>): void;
}

// `memo` keeps a keystroke or a switch from re-rendering up to 100 chips.
const FilterChips = memo(function FilterChips({
  categories,
  categoryId,
  isSoldOutOnly = false,
  onChange,
}: FilterChipsProps): ReactNode {
  return (
    <ChipScroller>
      <Chip
        label="All"
        isSelected={!categoryId && !isSoldOutOnly}
        onPress={() => onChange({ categoryId: undefined, isSoldOutOnly: false })}
      />
      <Chip
        label="Sold out"
        isSelected={isSoldOutOnly}
        onPress={() => onChange({ isSoldOutOnly: !isSoldOutOnly })}
      />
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
  searchText,
  ...chipProps
}: FilterChipsProps & MenuFilter): ReactNode {
  return (
    <>
      <View style={commonStyles.gutter}>
        <SearchField
          label="Search the menu"
          value={searchText}
          onChange={(text) => chipProps.onChange({ searchText: text })}
        />
      </View>
      <FilterChips {...chipProps} />
    </>
  );
}
