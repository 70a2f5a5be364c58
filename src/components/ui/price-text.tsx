import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatPrice } from '@/src/lib/money/format-price';
import { useDisplaySettings } from '@/src/providers/restaurant-provider';
import { colors, commonStyles } from '@/src/theme';

import { AppText } from './app-text';

interface PriceTextProps {
  priceCents: number;
  /** Shown struck through if it differs from `priceCents`. */
  previousPriceCents?: number;
}

export function PriceText({
  priceCents,
  previousPriceCents = priceCents,
}: PriceTextProps): ReactNode {
  const money = useDisplaySettings();
  const price = formatPrice(priceCents, money);
  if (previousPriceCents === priceCents) return <AppText variant="price">{price}</AppText>;

  const previousPrice = formatPrice(previousPriceCents, money);
  return (
    <View
      accessible
      aria-label={`${price} instead of ${previousPrice}`}
      style={commonStyles.wrappingRow}
    >
      <AppText variant="detail" style={styles.previousPrice}>
        {previousPrice}
      </AppText>
      <AppText variant="price" color={colors.onPrimaryContainer}>
        {price}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  previousPrice: { textDecorationLine: 'line-through' },
});
