import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { commonStyles, radius, spacing, type Tone } from '@/src/theme';

import { AppText } from './app-text';
import { IconSquare, type IconName } from './icon';
import { Touchable } from './touchable';

const MIN_TILE_WIDTH = 88;

interface CountTileProps {
  icon: IconName;
  label: string;
  /** Undefined while loading. */
  count: number | undefined;
  tone?: Tone;
  onPress?(): void;
}

export function CountTile({ icon, label, count, tone, onPress }: CountTileProps): ReactNode {
  // With a large system font, the tiles wrap instead of breaking their labels.
  const tileStyle = [styles.tile, { flexBasis: MIN_TILE_WIDTH * useWindowDimensions().fontScale }];
  const countText = count?.toLocaleString('en') ?? '–';
  const accessibilityLabel = `${label}: ${countText}`;
  const content = (
    <>
      <View style={commonStyles.wrappingRow}>
        <IconSquare name={icon} size={32} tone={tone} />
        <AppText variant="screenTitle">{countText}</AppText>
      </View>
      <AppText variant="detail">{label}</AppText>
    </>
  );

  if (!onPress) {
    return (
      <View accessible aria-label={accessibilityLabel} style={tileStyle}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[tileStyle, commonStyles.shadow]}
    >
      {content}
    </Touchable>
  );
}

export function CountTileRow({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: {
    ...commonStyles.outlined,
    flexGrow: 1,
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.card,
  },
});
