import { useFocusEffect } from 'expo-router';
import { useCallback, useId, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { IconButton } from '@/src/components/ui/icon-button';
import { colors } from '@/src/lib/palette';
import { useStores } from '@/src/providers/state-provider';
import { commonStyles, spacing } from '@/src/theme';

/** This many points below the caret stay visible, for the rest of the input and its error. */
const CARET_BOTTOM_OFFSET = 56;

/** Returns 0 if the focused screen has no `BottomActionBar`. */
export function useActionBarHeight(): number {
  return useStore(useStores().feedbackStore, (state) =>
    Math.max(0, ...Object.values(state.actionBarHeights)),
  );
}

/**
 * Returns the `bottomOffset` with which a `KeyboardAwareScrollView` keeps the caret above the
 * action bar.
 */
export function useCaretOffset(): number {
  return useActionBarHeight() + CARET_BOTTOM_OFFSET;
}

export function BottomActionBar({ children }: PropsWithChildren): ReactNode {
  const { setActionBarHeight } = useStores().feedbackStore.getState();
  const barId = useId();
  const [height, setHeight] = useState(0);
  useFocusEffect(
    useCallback(() => {
      setActionBarHeight(barId, height);
      return () => setActionBarHeight(barId, 0);
    }, [setActionBarHeight, barId, height]),
  );
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      <View
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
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
