import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RestaurantIdentity } from '@/src/components/profile/restaurant-identity';
import { useNow } from '@/src/hooks/use-now';
import { useRestaurant } from '@/src/providers/restaurant-provider';
import { colors, commonStyles, radius, spacing } from '@/src/theme';

/** How far the count tiles reach up into the header. */
export const HEADER_OVERLAP = 48;

// Opaque at the top, to join the status bar; 88% at the bottom, to keep white text legible.
const GRADIENT_COLORS = [colors.primaryDark, `${colors.primary}E0`] as const;

export function HomeHeader(): ReactNode {
  const { coverUrl } = useRestaurant();
  return (
    <View style={styles.header}>
      {coverUrl !== null && <Image source={{ uri: coverUrl }} style={StyleSheet.absoluteFill} />}
      <LinearGradient colors={GRADIENT_COLORS} style={StyleSheet.absoluteFill} />
      <View style={commonStyles.gutter}>
        <RestaurantIdentity now={useNow()} isOnHeader />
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
