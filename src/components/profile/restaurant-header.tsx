import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/src/components/ui/badge';
import { Thumbnail } from '@/src/components/ui/thumbnail';
import { Touchable } from '@/src/components/ui/touchable';
import { Typography } from '@/src/components/ui/typography';
import { colors } from '@/src/lib/palette';
import { describeOpeningState } from '@/src/lib/restaurant/opening-state';
import { useDisplaySettings, useRestaurant } from '@/src/providers/restaurant-provider';
import { commonStyles, radius, spacing } from '@/src/theme';

interface RestaurantHeaderProps {
  now: Date;
  /** This selects white text without a background, for use inside `HomeHeader`. */
  isOnHeader?: boolean;
}

export function RestaurantHeader({ now, isOnHeader }: RestaurantHeaderProps): ReactNode {
  const router = useRouter();
  const restaurant = useRestaurant();
  const { name, logoUrl, coverUrl } = restaurant;
  const { isOpen, text } = describeOpeningState(restaurant, now, useDisplaySettings());
  return (
    <View style={[commonStyles.row, !isOnHeader && styles.card]}>
      <Thumbnail uri={logoUrl ?? coverUrl} placeholderIcon="storefront-outline" />
      <View style={styles.text}>
        <Typography
          variant="screenTitle"
          role="heading"
          numberOfLines={2}
          color={isOnHeader ? colors.onPrimary : undefined}
        >
          {name}
        </Typography>
        <Touchable
          aria-label={text}
          accessibilityHint="Opens closures and special hours"
          onPress={() => router.navigate('/hours')}
          style={styles.badgeButton}
        >
          <Badge label={text} tone={isOpen ? 'success' : 'neutral'} icon="chevron-forward" />
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.card,
    borderRadius: radius.group,
    backgroundColor: colors.primaryContainer,
  },
  text: { flex: 1, gap: 2 },
  // The negative margin gives the badge a full touch target without adding to its height.
  badgeButton: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingVertical: spacing.md,
    marginVertical: -spacing.md,
  },
});
