import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors } from '@/src/lib/palette';
import { commonStyles, radius, sizes, spacing } from '@/src/theme';

import { Touchable } from './touchable';
import { Typography } from './typography';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  role?: 'checkbox' | 'radio';
  accessibilityLabel?: string;
  /** This sets `flex: 1`, so that the chips of a row have equal widths. */
  isStretched?: boolean;
}

export function Chip({
  label,
  isSelected,
  onPress,
  role = 'checkbox',
  accessibilityLabel = label,
  isStretched,
}: ChipProps): ReactNode {
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.touchTarget, isStretched && styles.stretchedTarget]}
    >
      <View
        style={[
          styles.capsule,
          isStretched && styles.stretchedCapsule,
          isSelected && styles.selectedCapsule,
        ]}
      >
        <Typography
          variant="label"
          maxFontSizeMultiplier={isStretched ? 1.25 : undefined}
          color={isSelected ? colors.surface : colors.onBackground}
        >
          {label}
        </Typography>
      </View>
    </Touchable>
  );
}

export function ChipScroller({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  capsule: {
    ...commonStyles.outlined,
    alignItems: 'center',
    borderColor: colors.track,
    borderRadius: radius.capsule,
    paddingVertical: 7,
    paddingHorizontal: spacing.md,
  },
  stretchedTarget: { flex: 1, minWidth: 0, maxWidth: 52, paddingVertical: 2 },
  stretchedCapsule: {
    marginHorizontal: 1,
    paddingHorizontal: 0,
    paddingVertical: 10,
    borderRadius: radius.control,
  },
  selectedCapsule: { backgroundColor: colors.onSurface, borderColor: colors.onSurface },
  scroller: { flexGrow: 0, flexShrink: 0 },
  scrollerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
