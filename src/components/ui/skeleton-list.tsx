import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useHasElapsed } from '@/src/hooks/use-has-elapsed';
import { colors } from '@/src/lib/palette';
import { commonStyles, radius, sizes, spacing } from '@/src/theme';

/** The skeleton appears only after this delay, so that a fast load does not flash it. */
const APPEARANCE_DELAY_MS = 120;
const PULSE_DURATION_MS = 750;
const TITLE_WIDTHS = ['70%', '50%', '80%', '60%'] as const;

export function SkeletonList(): ReactNode {
  const isVisible = useHasElapsed(APPEARANCE_DELAY_MS);
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true)),
    [opacity],
  );

  if (!isVisible) return null;
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.list, pulseStyle]}
    >
      {TITLE_WIDTHS.map((width) => (
        <View key={width} style={commonStyles.row}>
          <View style={styles.thumbnail} />
          <View style={styles.lines}>
            <View style={[styles.line, { width }]} />
            <View style={styles.line} />
          </View>
        </View>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { ...commonStyles.gutter, gap: spacing.lg, paddingVertical: spacing.lg },
  thumbnail: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    borderRadius: radius.control,
    backgroundColor: colors.skeleton,
  },
  lines: { flex: 1, gap: spacing.sm },
  line: {
    width: '25%',
    height: 14,
    borderRadius: radius.capsule,
    backgroundColor: colors.skeleton,
  },
});
