import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/ui/app-text';
import { Badge } from '@/src/components/ui/badge';
import { Thumbnail } from '@/src/components/ui/thumbnail';
import { describeOpeningState } from '@/src/lib/restaurant/opening-hours';
import { useDisplaySettings, useRestaurant } from '@/src/providers/restaurant-provider';
import { colors, commonStyles, radius, spacing } from '@/src/theme';

interface RestaurantIdentityProps {
  now: Date;
  /** Set on the orange header. Otherwise it is a cream card. */
  isOnHeader?: boolean;
}

/** The logo, the name, and whether the restaurant is open at `now`. */
export function RestaurantIdentity({ now, isOnHeader }: RestaurantIdentityProps): ReactNode {
  const { name, logoUrl, coverUrl, openingHours } = useRestaurant();
  const { isOpen, text } = describeOpeningState(openingHours, now, useDisplaySettings());
  return (
    <View style={[commonStyles.row, !isOnHeader && styles.card]}>
      <Thumbnail uri={logoUrl ?? coverUrl} placeholderIcon="storefront-outline" />
      <View style={styles.text}>
        <AppText
          variant="screenTitle"
          role="heading"
          numberOfLines={2}
          color={isOnHeader ? colors.onPrimary : undefined}
        >
          {name}
        </AppText>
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
