import { difference, union } from 'es-toolkit/array';
import { useMemo, useState, type ReactNode } from 'react';
import { FlatList, Modal, StyleSheet, View } from 'react-native';

import { BottomActionBar } from '@/src/components/layout/bottom-action-bar';
import { Screen } from '@/src/components/layout/screen';
import { Button } from '@/src/components/ui/button';
import { EmptyState } from '@/src/components/ui/empty-state';
import { Icon } from '@/src/components/ui/icon';
import { LIST_PROPS } from '@/src/components/ui/list-props';
import { Notice } from '@/src/components/ui/notice';
import { PriceText } from '@/src/components/ui/price-text';
import { SearchField } from '@/src/components/ui/search-field';
import { Touchable } from '@/src/components/ui/touchable';
import { Typography } from '@/src/components/ui/typography';
import { MAX_COUNT } from '@/src/lib/limits';
import {
  buildMenuRows,
  buildMenuSections,
  filterMenuSections,
  getMenuRowKey,
  isSectionRow,
  type MenuRow,
} from '@/src/lib/menu/sections';
import { formatCount } from '@/src/lib/text';
import { colors, commonStyles, sizes, spacing } from '@/src/theme';
import type { Menu } from '@/src/types/menu';

interface ItemSelectionProps {
  selectedIds: string[];
  onChange(selectedIds: string[]): void;
}

/** A category's row selects or clears all of its visible items. */
function PickerRow({
  row,
  selectedIds,
  onChange,
}: ItemSelectionProps & { row: MenuRow }): ReactNode {
  const isSection = isSectionRow(row);
  const itemIds = isSection ? row.items.map(({ id }) => id) : [row.id];
  const isSelected = difference(itemIds, selectedIds).length === 0;
  return (
    <Touchable
      role="checkbox"
      aria-label={isSection ? `All of ${row.category.name}` : row.name}
      aria-checked={isSelected}
      onPress={() =>
        onChange(isSelected ? difference(selectedIds, itemIds) : union(selectedIds, itemIds))
      }
      style={[styles.row, isSection && styles.sectionRow]}
    >
      <Typography variant={isSection ? 'heading' : 'input'} style={commonStyles.fill}>
        {isSection ? row.category.name : row.name}
      </Typography>
      {isSection ? (
        <Typography variant="label">All</Typography>
      ) : (
        <PriceText priceCents={row.priceCents} />
      )}
      <Icon
        name={isSelected ? 'checkbox' : 'square-outline'}
        size={26}
        color={isSelected ? colors.primary : colors.outline}
      />
    </Touchable>
  );
}

function ItemList({
  menu,
  onClose,
  ...selection
}: ItemSelectionProps & { menu: Menu; onClose(): void }): ReactNode {
  const [searchText, setSearchText] = useState('');
  const sections = useMemo(() => buildMenuSections(menu), [menu]);
  const selectedCount = selection.selectedIds.length;

  return (
    <Screen title="Choose items" onBack={onClose}>
      <View style={commonStyles.gutter}>
        <SearchField label="Search items" value={searchText} onChange={setSearchText} />
      </View>
      <FlatList
        {...LIST_PROPS}
        data={buildMenuRows(filterMenuSections(sections, { searchText }))}
        keyExtractor={getMenuRowKey}
        renderItem={({ item: row }) => <PickerRow row={row} {...selection} />}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title={searchText ? 'No items match' : 'Add items to your menu first'}
          />
        }
      />
      <BottomActionBar>
        {selectedCount > MAX_COUNT.promotionItems && (
          <Notice
            tone="error"
            message={`A promotion can have up to ${MAX_COUNT.promotionItems} items.`}
          />
        )}
        <Button label={`Done · ${formatCount(selectedCount, 'item')}`} onPress={onClose} />
      </BottomActionBar>
    </Screen>
  );
}

export function ItemPicker({ menu, ...selection }: ItemSelectionProps & { menu: Menu }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const closePicker = (): void => setIsOpen(false);
  return (
    <>
      <Button
        label={selection.selectedIds.length > 0 ? 'Change items' : 'Choose items'}
        variant="secondary"
        isCompact
        onPress={() => setIsOpen(true)}
      />
      <Modal
        visible={isOpen}
        animationType="slide"
        statusBarTranslucent
        navigationBarTranslucent
        onRequestClose={closePicker}
      >
        <ItemList menu={menu} onClose={closePicker} {...selection} />
      </Modal>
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
