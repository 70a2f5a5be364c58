import { useCallback, type ReactElement, type ReactNode } from 'react';

import { DraggableList } from '@/src/components/ui/draggable-list';
import { EmptyState } from '@/src/components/ui/empty-state';
import { SectionHeading } from '@/src/components/ui/section-heading';
import {
  getMenuRowKey,
  isSectionRow,
  type MenuFilter,
  type MenuRow,
} from '@/src/lib/menu/sections';
import { useIsOffline } from '@/src/providers/state-provider';
import type { Menu } from '@/src/types/menu';

import { MenuItemRow } from './menu-item-row';
import { useMenuRows } from './use-menu-rows';

function NoMatches({ searchText, isSoldOutOnly }: MenuFilter): ReactNode {
  if (searchText !== '') {
    return (
      <EmptyState
        icon="search"
        title="No items match"
        message="Check the spelling, or clear the filters."
      />
    );
  }
  if (isSoldOutOnly) {
    return (
      <EmptyState icon="checkmark-circle-outline" tone="success" title="Nothing is sold out" />
    );
  }
  return (
    <EmptyState
      icon="restaurant-outline"
      title="This category is empty"
      message="Tap + to add an item to it."
    />
  );
}

export function MenuList({ menu, filter }: { menu: Menu; filter: MenuFilter }): ReactNode {
  const { rows, moveItem } = useMenuRows(menu, filter);
  const isOffline = useIsOffline();
  // An index in the filtered `rows` does not determine a `sortOrder` among the items that are
  // filtered out.
  const canReorder = !isOffline && filter.searchText === '' && !filter.isSoldOutOnly;

  const renderRow = useCallback(
    ({ item: row }: { item: MenuRow }): ReactElement =>
      isSectionRow(row) ? (
        <SectionHeading title={row.category.name} count={row.items.length} isInList />
      ) : (
        <MenuItemRow item={row} isOffline={isOffline} onMove={canReorder ? moveItem : undefined} />
      ),
    [isOffline, canReorder, moveItem],
  );

  return (
    <DraggableList
      // A new `key` remounts the list, which resets its scroll offset.
      key={`${filter.categoryId} ${filter.isSoldOutOnly}`}
      data={rows}
      keyExtractor={getMenuRowKey}
      renderItem={renderRow}
      onMove={moveItem}
      ListEmptyComponent={<NoMatches {...filter} />}
    />
  );
}
