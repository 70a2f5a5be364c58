import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/src/components/ui/badge';
import { Thumbnail } from '@/src/components/ui/thumbnail';
import { Typography } from '@/src/components/ui/typography';
import { describeOpeningState } from '@/src/lib/restaurant/opening-hours';
import { useDisplaySettings, useRestaurant } from '@/src/providers/restaurant-provider';
import { colors, commonStyles, radius, spacing } from '@/src/theme';

interface RestaurantHeaderProps {
  now: Date;
  /** This selects white text without a background, for use inside `HomeHeader`. */
  isOnHeader?: boolean;
}

export function RestaurantHeader({ now, isOnHeader }: RestaurantHeaderProps): ReactNode {
  const { name, logoUrl, coverUrl, openingHours } = useRestaurant();
  const { isOpen, text } = describeOpeningState(openingHours, now, useDisplaySettings());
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
        <Badge label={text} tone={isOpen ? 'success' : 'neutral'} />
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
});
