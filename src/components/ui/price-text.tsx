import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatPrice } from '@/src/lib/money/format-price';
import { colors } from '@/src/lib/palette';
import { useDisplaySettings } from '@/src/providers/restaurant-provider';
import { commonStyles } from '@/src/theme';

import { Typography } from './typography';

interface PriceTextProps {
  priceCents: number;
  /** This is rendered with a line through it if it differs from `priceCents`. */
  previousPriceCents?: number;
}

export function PriceText({
  priceCents,
  previousPriceCents = priceCents,
}: PriceTextProps): ReactNode {
  const moneySettings = useDisplaySettings();
  const price = formatPrice(priceCents, moneySettings);
  if (previousPriceCents === priceCents) return <Typography variant="price">{price}</Typography>;

  const previousPrice = formatPrice(previousPriceCents, moneySettings);
  return (
    <View
      accessible
      aria-label={`${price} instead of ${previousPrice}`}
      style={commonStyles.wrappingRow}
    >
      <Typography variant="detail" style={commonStyles.struckText}>
        {previousPrice}
      </Typography>
      <Typography variant="price" color={colors.onPrimaryContainer}>
        {price}
      </Typography>
    </View>
  );
}
