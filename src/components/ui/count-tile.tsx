import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { commonStyles, radius, spacing, type Tone } from '@/src/theme';

import { IconSquare, type IconName } from './icon';
import { Touchable } from './touchable';
import { Typography } from './typography';

const MIN_TILE_WIDTH = 88;

interface CountTileProps {
  icon: IconName;
  label: string;
  /** This is undefined while loading. */
  count: number | undefined;
  tone?: Tone;
  onPress?(): void;
}

export function CountTile({ icon, label, count, tone, onPress }: CountTileProps): ReactNode {
  // `flexBasis` grows with `fontScale`, so that the tiles wrap before their labels break.
  const tileStyle = [styles.tile, { flexBasis: MIN_TILE_WIDTH * useWindowDimensions().fontScale }];
  const countText = count?.toLocaleString('en') ?? '–';
  const accessibilityLabel = `${label}: ${countText}`;
  const content = (
    <>
      <View style={commonStyles.wrappingRow}>
        <IconSquare name={icon} size={32} tone={tone} />
        <Typography variant="screenTitle">{countText}</Typography>
      </View>
      <Typography variant="detail">{label}</Typography>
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
