import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RestaurantHeader } from '@/src/components/profile/restaurant-header';
import { SizedImage } from '@/src/components/ui/sized-image';
import { useNow } from '@/src/hooks/use-now';
import { colors } from '@/src/lib/palette';
import { useRestaurant } from '@/src/providers/restaurant-provider';
import { commonStyles, radius, spacing } from '@/src/theme';

import { FollowerSummary } from './follower-summary';

/** `HomeContent` overlaps the header by this many points. */
export const HEADER_OVERLAP = 48;

// The first colour is opaque to match the status bar, and the second is 88% opaque for text
// contrast.
const GRADIENT_COLORS = [colors.primaryDark, `${colors.primary}E0`] as const;

export function HomeHeader(): ReactNode {
  const { coverUrl } = useRestaurant();
  const now = useNow();
  return (
    <View style={styles.header}>
      {coverUrl !== null && (
        <SizedImage uri={coverUrl} thumbnailWidth={400} style={StyleSheet.absoluteFill} />
      )}
      <LinearGradient colors={GRADIENT_COLORS} style={StyleSheet.absoluteFill} />
      <View style={commonStyles.gutter}>
        <RestaurantHeader now={now} isOnHeader />
        <FollowerSummary now={now} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    overflow: 'hidden',
    paddingTop: spacing.lg,
    paddingBottom: HEADER_OVERLAP + spacing.md,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
    backgroundColor: colors.primary,
  },
});
