import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Typography } from '@/src/components/ui/typography';
import { formatPrice } from '@/src/lib/money/format-price';
import { useDisplaySettings } from '@/src/providers/restaurant-provider';
import { commonStyles } from '@/src/theme';
import type { MenuItem } from '@/src/types/menu';

/** Renders the price of each size, with a line through a size that is sold out on its own. */
export function DishPrices({ items }: { items: MenuItem[] }): ReactNode {
  const moneySettings = useDisplaySettings();
  const hasAvailableSize = items.some(({ available }) => available);

  return (
    <View style={commonStyles.wrappingRow}>
      {items.map(({ id, variant, priceCents, available }) => (
        <Typography
          key={id}
          variant="price"
          style={hasAvailableSize && !available && commonStyles.struckText}
        >
          {variant && <Typography variant="detail">{`${variant.label} `}</Typography>}
          {formatPrice(priceCents, moneySettings)}
        </Typography>
      ))}
    </View>
  );
}
