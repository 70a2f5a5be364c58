import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SegmentedButtons } from 'react-native-paper';

import { colors } from '@/src/lib/palette';
import { fonts, radius } from '@/src/theme';
import type { Option } from '@/src/types/display';

interface SegmentedControlProps<TValue extends string> {
  options: Option<TValue>[];
  value: TValue;
  onChange(value: TValue): void;
}

export function SegmentedControl<TValue extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<TValue>): ReactNode {
  const buttons = options.map((option) => ({
    ...option,
    accessibilityLabel: option.label,
    uncheckedColor: colors.onSurfaceVariant,
    style: styles.segment,
    labelStyle: styles.label,
    labelMaxFontSizeMultiplier: 1.2,
  }));
  return (
    <SegmentedButtons
      value={value}
      onValueChange={onChange}
      buttons={buttons}
      style={styles.track}
    />
  );
}

const styles = StyleSheet.create({
  track: { backgroundColor: colors.primaryContainer, borderRadius: radius.capsule, padding: 3 },
  // Paper sets the radius of each inner corner to 0, so `borderRadius` alone would not override it.
  segment: {
    overflow: 'hidden',
    borderWidth: 0,
    borderRadius: radius.capsule,
    borderTopLeftRadius: radius.capsule,
    borderTopRightRadius: radius.capsule,
    borderBottomLeftRadius: radius.capsule,
    borderBottomRightRadius: radius.capsule,
  },
  // With Paper's padding, this makes a segment 44 points high and fits "Happy Hours" at 320 wide.
  label: { fontFamily: fonts.semiBold, lineHeight: 26, marginHorizontal: -14, maxWidth: 200 },
});
