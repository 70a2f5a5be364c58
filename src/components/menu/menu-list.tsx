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
import { describeWeeklyTimes } from '@/src/lib/time/format';
import { useDisplaySettings } from '@/src/providers/restaurant-provider';
import { useIsOffline } from '@/src/providers/state-provider';
import type { Menu } from '@/src/types/menu';

import { DishRow } from './dish-row';
import { useMenuRows } from './use-menu-rows';
import { useScrollReset } from './use-scroll-reset';

function NoMatches({ searchText, state }: MenuFilter): ReactNode {
  if (searchText !== '') {
    return (
      <EmptyState
        icon="search"
        title="No items match"
        message="Check the spelling, or clear the filters."
      />
    );
  }
  if (state) {
    return (
      <EmptyState
        icon="checkmark-circle-outline"
        tone="success"
        title={state === 'soldOut' ? 'Nothing is sold out' : 'Nothing is hidden'}
      />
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
  const displaySettings = useDisplaySettings();
  const isOffline = useIsOffline();
  const listRef = useScrollReset<MenuRow>(filter);
  // An index in the filtered `rows` does not determine a `sortOrder` among the items that are filtered out.
  const canReorder = !isOffline && filter.searchText === '' && !filter.state;

  const renderRow = useCallback(
    ({ item: row }: { item: MenuRow }): ReactElement => {
      if (!isSectionRow(row)) {
        return (
          <DishRow dish={row} isOffline={isOffline} onMove={canReorder ? moveItem : undefined} />
        );
      }
      const { name, servingHours } = row.category;
      return (
        <SectionHeading
          title={name}
          count={row.dishes.length}
          detail={servingHours ? describeWeeklyTimes(servingHours, displaySettings) : undefined}
          isInList
        />
      );
    },
    [isOffline, canReorder, moveItem, displaySettings],
  );

  return (
    <DraggableList
      ref={listRef}
      data={rows}
      keyExtractor={getMenuRowKey}
      renderItem={renderRow}
      onMove={moveItem}
      ListEmptyComponent={<NoMatches {...filter} />}
    />
  );
}
