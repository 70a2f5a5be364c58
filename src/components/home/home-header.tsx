import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RestaurantHeader } from '@/src/components/profile/restaurant-header';
import { useNow } from '@/src/hooks/use-now';
import { useRestaurant } from '@/src/providers/restaurant-provider';
import { colors, commonStyles, radius, spacing } from '@/src/theme';

/** `HomeContent` overlaps the header by this many points. */
export const HEADER_OVERLAP = 48;

// The first colour is opaque to match the status bar, and the second is 88% opaque for text
// contrast.
const GRADIENT_COLORS = [colors.primaryDark, `${colors.primary}E0`] as const;

export function HomeHeader(): ReactNode {
  const { coverUrl } = useRestaurant();
  return (
    <View style={styles.header}>
      {coverUrl !== null && <Image source={{ uri: coverUrl }} style={StyleSheet.absoluteFill} />}
      <LinearGradient colors={GRADIENT_COLORS} style={StyleSheet.absoluteFill} />
      <View style={commonStyles.gutter}>
        <RestaurantHeader now={useNow()} isOnHeader />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    overflow: 'hidden',
    paddingTop: spacing.xxl,
    paddingBottom: HEADER_OVERLAP + spacing.xxl,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
    backgroundColor: colors.primary,
  },
});
