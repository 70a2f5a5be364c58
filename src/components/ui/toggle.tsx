import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { colors } from '@/src/lib/palette';
import { commonStyles, sizes } from '@/src/theme';

import { Touchable } from './touchable';
import { Typography } from './typography';

interface ToggleProps {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
  isLabelHidden?: boolean;
  isDisabled?: boolean;
}

/**
 * `Touchable` handles the taps, because the native `Switch` is smaller than `sizes.touchTarget`.
 */
export function Toggle({
  label,
  value,
  onChange,
  isLabelHidden,
  isDisabled,
}: ToggleProps): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.touchTarget}
    >
      {!isLabelHidden && (
        <Typography variant="rowTitle" style={commonStyles.fill}>
          {label}
        </Typography>
      )}
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={value}
          color={colors.primary}
          thumbColor={colors.surface}
          trackColor={{ true: colors.primary, false: colors.track }}
          ios_backgroundColor={colors.track}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    ...commonStyles.row,
    justifyContent: 'flex-end',
    minHeight: sizes.touchTarget,
    minWidth: sizes.row,
  },
  indicator: { pointerEvents: 'none' },
});
