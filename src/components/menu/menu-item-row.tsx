import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/src/components/ui/badge';
import { DraggableTouchable } from '@/src/components/ui/draggable-list';
import { PriceText } from '@/src/components/ui/price-text';
import { Thumbnail } from '@/src/components/ui/thumbnail';
import { Toggle } from '@/src/components/ui/toggle';
import { Typography } from '@/src/components/ui/typography';
import { colors, commonStyles, spacing } from '@/src/theme';
import type { MenuItem } from '@/src/types/menu';

import { useAvailability } from './use-availability';

interface MenuItemRowProps {
  item: MenuItem;
  isOffline: boolean;
  /** This is undefined while the list is filtered or the app is offline. */
  onMove: ((itemId: string, offset: number) => void) | undefined;
}

export const MenuItemRow = memo(function MenuItemRow({
  item,
  isOffline,
  onMove,
}: MenuItemRowProps): ReactNode {
  const { available, soldOutLabel, setAvailable } = useAvailability(item);
  return (
    <View style={styles.row}>
      <DraggableTouchable
        accessibilityHint="Opens the item"
        onPress={() => router.navigate({ pathname: '/menu/item', params: { id: item.id } })}
        onMove={onMove && ((offset) => onMove(item.id, offset))}
        style={styles.details}
      >
        <View style={!available && commonStyles.disabled}>
          <Thumbnail uri={item.imageUrl} />
        </View>
        <View style={commonStyles.fill}>
          <Typography variant="rowTitle" numberOfLines={2}>
            {item.name}
          </Typography>
          <View style={commonStyles.wrappingRow}>
            <PriceText priceCents={item.priceCents} />
            {!available && <Badge label={soldOutLabel} tone="warning" />}
          </View>
        </View>
      </DraggableTouchable>
      <Toggle
        label={`${item.name} available`}
        isLabelHidden
        value={available}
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
    gap: spacing.sm,
    backgroundColor: colors.surface,
  },
  details: { ...commonStyles.row, flex: 1, paddingVertical: spacing.sm },
});
