import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DraggableList, DraggableTouchable } from '@/src/components/ui/draggable-list';
import { EmptyState } from '@/src/components/ui/empty-state';
import { Icon, IconSquare } from '@/src/components/ui/icon';
import { Typography } from '@/src/components/ui/typography';
import { listCategoryItems } from '@/src/lib/menu/categories';
import { groupDishes } from '@/src/lib/menu/dishes';
import { colors } from '@/src/lib/palette';
import { formatCount } from '@/src/lib/text';
import { describeWeeklyTimes } from '@/src/lib/time/format';
import { useClockSettings } from '@/src/providers/restaurant-provider';
import { useIsOffline } from '@/src/providers/state-provider';
import { commonStyles, spacing } from '@/src/theme';
import type { Menu } from '@/src/types/menu';

import { useCategoryOrder } from './use-category-order';

export function CategoryList({ menu }: { menu: Menu }): ReactNode {
  const router = useRouter();
  const clockSettings = useClockSettings();
  const isOffline = useIsOffline();
  const { orderedCategories, moveCategory } = useCategoryOrder(menu.categories);
  if (orderedCategories.length === 0) {
    return (
      <EmptyState icon="albums-outline" title="No categories yet" message="Tap + to add one." />
    );
  }

  return (
    <DraggableList
      data={orderedCategories}
      keyExtractor={({ id }) => id}
      onMove={moveCategory}
      ListHeaderComponent={
        <Typography variant="detail">Hold a category and drag it to change the order.</Typography>
      }
      renderItem={({ item: { id, name, servingHours } }) => (
        <DraggableTouchable
          onPress={() => router.navigate({ pathname: '/menu/category', params: { id } })}
          onMove={isOffline ? undefined : (offset) => moveCategory(id, offset)}
          style={styles.row}
        >
          <IconSquare name="reorder-two-outline" />
          <View style={commonStyles.fill}>
            <Typography variant="rowTitle">{name}</Typography>
            <Typography variant="detail">
              {formatCount(groupDishes(listCategoryItems(menu.items, id)).length, 'item')}
              {servingHours && ` · ${describeWeeklyTimes(servingHours, clockSettings)}`}
            </Typography>
          </View>
          <Icon name="chevron-forward" size={16} />
        </DraggableTouchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    ...commonStyles.row,
    ...commonStyles.divided,
    paddingVertical: spacing.md,
    backgroundColor: colors.surface,
  },
});
