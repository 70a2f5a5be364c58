import type { PropsWithChildren, ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/src/components/ui/icon-button';
import { colors, commonStyles, spacing } from '@/src/theme';

interface BottomActionBarProps extends PropsWithChildren {
  onHeightChange?(height: number): void;
}

/** Holds a screen's main action above the home indicator, or above the keyboard. */
export function BottomActionBar({ onHeightChange, children }: BottomActionBarProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      <View
        onLayout={({ nativeEvent }) => onHeightChange?.(nativeEvent.layout.height)}
        style={styles.content}
      >
        <View style={styles.actions}>{children}</View>
        {/* The number pads of iOS have no key that closes them. */}
        {isKeyboardVisible && (
          <IconButton icon="chevron-down" label="Hide keyboard" onPress={Keyboard.dismiss} />
        )}
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  bar: {
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  content: {
    ...commonStyles.gutter,
    ...commonStyles.row,
    gap: spacing.xs,
    paddingVertical: spacing.md,
  },
  actions: { flex: 1, gap: spacing.sm },
});
