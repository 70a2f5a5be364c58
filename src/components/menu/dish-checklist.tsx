import { difference, union } from 'es-toolkit/array';
import { useMemo, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Badge } from '@/src/components/ui/badge';
import { EmptyState } from '@/src/components/ui/empty-state';
import { Icon } from '@/src/components/ui/icon';
import { LIST_PROPS } from '@/src/components/ui/list-props';
import { PriceText } from '@/src/components/ui/price-text';
import { Touchable } from '@/src/components/ui/touchable';
import { Typography } from '@/src/components/ui/typography';
import { isSoldOut } from '@/src/lib/menu/availability';
import {
  buildMenuRows,
  buildMenuSections,
  filterMenuSections,
  getMenuRowKey,
  isSectionRow,
  type MenuFilter,
  type MenuRow,
} from '@/src/lib/menu/sections';
import { colors } from '@/src/lib/palette';
import { formatCount } from '@/src/lib/text';
import { commonStyles, sizes, spacing } from '@/src/theme';
import type { Dish, Menu, MenuItem } from '@/src/types/menu';

import { MenuListFilters } from './menu-list-filters';
import { useScrollReset } from './use-scroll-reset';

export interface SelectionProps {
  selectedIds: string[];
  onChange(selectedIds: string[]): void;
}

/** A category's row selects or clears all of its dishes that match the filter. */
function ChecklistRow({
  row,
  selectedIds,
  onChange,
}: SelectionProps & { row: MenuRow }): ReactNode {
  const isSection = isSectionRow(row);
  const dishIds = isSection ? row.dishes.map(({ id }) => id) : [row.id];
  const isSelected = difference(dishIds, selectedIds).length === 0;

  return (
    <Touchable
      role="checkbox"
      aria-label={isSection ? `All of ${row.category.name}` : row.name}
      aria-checked={isSelected}
      onPress={() =>
        onChange(isSelected ? difference(selectedIds, dishIds) : union(selectedIds, dishIds))
      }
      style={[styles.row, isSection && styles.sectionRow]}
    >
      <Typography variant={isSection ? 'heading' : 'input'} style={commonStyles.fill}>
        {isSection ? row.category.name : row.name}
      </Typography>
      {isSection ? <Typography variant="label">Select all</Typography> : <DishState dish={row} />}
      <Icon
        name={isSelected ? 'checkbox' : 'square-outline'}
        size={26}
        color={isSelected ? colors.primary : colors.outline}
      />
    </Touchable>
  );
}

function DishState({ dish: { items } }: { dish: Dish }): ReactNode {
  if (items.every(({ isHidden }) => isHidden)) {
    return (
      <View>
        <Badge label="Hidden" tone="neutral" />
      </View>
    );
  }
  if (items.every(isSoldOut)) {
    return (
      <View>
        <Badge label="Sold out" tone="warning" />
      </View>
    );
  }
  if (items.length > 1) {
    return <Typography variant="detail">{formatCount(items.length, 'size')}</Typography>;
  }
  return <PriceText priceCents={items[0].priceCents} />;
}

interface DishChecklistProps extends SelectionProps {
  menu: Menu;
  /** `groupDishes` gives one row for each dish, and `separateSizes` one for each item. */
  createDishes(items: MenuItem[]): Dish[];
}

export function DishChecklist({
  menu,
  createDishes,
  ...selectionProps
}: DishChecklistProps): ReactNode {
  const [filter, setFilter] = useState<MenuFilter>({ searchText: '' });
  const listRef = useScrollReset<MenuRow>(filter);
  const sections = useMemo(() => buildMenuSections(menu, createDishes), [menu, createDishes]);

  return (
    <>
      <MenuListFilters
        {...filter}
        searchLabel="Search items"
        categories={menu.categories}
        hasSoldOutChip={menu.items.some(isSoldOut) || filter.state === 'soldOut'}
        hasHiddenChip={menu.items.some(({ isHidden }) => isHidden)}
        onChange={(changes) => setFilter({ ...filter, ...changes })}
      />
      <FlatList
        {...LIST_PROPS}
        ref={listRef}
        data={buildMenuRows(filterMenuSections(sections, filter))}
        keyExtractor={getMenuRowKey}
        renderItem={({ item: row }) => <ChecklistRow row={row} {...selectionProps} />}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title={menu.items.length > 0 ? 'No items match' : 'Add items to your menu first'}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    ...commonStyles.row,
    ...commonStyles.divided,
    minHeight: sizes.button,
    paddingVertical: spacing.sm,
  },
  sectionRow: { marginTop: spacing.md },
});
