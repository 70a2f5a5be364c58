import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Badge } from '@/src/components/ui/badge';
import { DraggableTouchable } from '@/src/components/ui/draggable-list';
import { Thumbnail } from '@/src/components/ui/thumbnail';
import { Toggle } from '@/src/components/ui/toggle';
import { Touchable } from '@/src/components/ui/touchable';
import { Typography } from '@/src/components/ui/typography';
import { formatSoldOutLabel, isSoldOut } from '@/src/lib/menu/availability';
import { getMenuRowKey } from '@/src/lib/menu/sections';
import { colors } from '@/src/lib/palette';
import { useDisplaySettings } from '@/src/providers/restaurant-provider';
import { commonStyles, spacing } from '@/src/theme';
import type { Dish } from '@/src/types/menu';

import { DishPrices } from './dish-prices';
import { useAvailability } from './use-availability';

/** A narrower window has no room for a name between the photo and the sold-out badge. */
const MIN_WIDTH_FOR_PHOTO_AND_BADGE = 360;

interface DishRowProps {
  dish: Dish;
  isOffline: boolean;
  /** This is undefined while the list is filtered or the app is offline. */
  onMove: ((rowKey: string, offset: number) => void) | undefined;
}

export const DishRow = memo(function DishRow({ dish, isOffline, onMove }: DishRowProps): ReactNode {
  const displaySettings = useDisplaySettings();
  const { items, setAvailable, chooseRestock } = useAvailability(dish);
  const isAvailable = items.some(({ available }) => available);
  const soldOutItems = items.filter(isSoldOut);
  const restockAt = soldOutItems[0]?.availableAt ?? null;
  const soldOutLabel =
    isAvailable && restockAt === null
      ? `${soldOutItems.length} sold out`
      : formatSoldOutLabel(restockAt, displaySettings);
  const { width, fontScale } = useWindowDimensions();
  const hasRoomForPhoto =
    soldOutItems.length === 0 || width >= MIN_WIDTH_FOR_PHOTO_AND_BADGE * fontScale;
  const imageUrl = hasRoomForPhoto ? dish.items[0].imageUrl : null;

  return (
    <View style={styles.row}>
      <DraggableTouchable
        accessibilityHint="Opens the item"
        onPress={() => router.navigate({ pathname: '/menu/item', params: { id: dish.id } })}
        onMove={onMove && ((offset) => onMove(getMenuRowKey(dish), offset))}
        style={styles.details}
      >
        {imageUrl !== null && (
          <View style={!isAvailable && commonStyles.disabled}>
            <Thumbnail uri={imageUrl} />
          </View>
        )}
        <View style={[styles.text, imageUrl === null && items.length === 1 && styles.singleLine]}>
          <Typography variant="rowTitle" numberOfLines={2} style={commonStyles.shrink}>
            {dish.name}
          </Typography>
          <DishPrices items={items} />
        </View>
        {soldOutItems.length === 0 && !isAvailable && (
          <View>
            <Badge label="Hidden" tone="neutral" />
          </View>
        )}
      </DraggableTouchable>
      {soldOutItems.length > 0 && (
        <Touchable
          aria-label={`${dish.name}: ${soldOutLabel}`}
          accessibilityHint="Sets when it is back"
          disabled={isOffline}
          onPress={chooseRestock}
          style={styles.badgeButton}
        >
          <Badge label={soldOutLabel} tone="warning" icon="chevron-down" />
        </Touchable>
      )}
      <Toggle
        label={`${dish.name} available`}
        isLabelHidden
        value={isAvailable}
        isDisabled={isOffline}
        onChange={setAvailable}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    ...commonStyles.divided,
    flexDirection: 'row',
    gap: spacing.xs,
    backgroundColor: colors.surface,
  },
  details: { ...commonStyles.row, flex: 1, minHeight: 48, paddingVertical: spacing.sm },
  text: commonStyles.fill,
  singleLine: { ...commonStyles.wrappingRow, justifyContent: 'space-between' },
  badgeButton: { justifyContent: 'center', maxWidth: 92 },
});
