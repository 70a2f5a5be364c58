import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/src/components/ui/badge';
import { Thumbnail } from '@/src/components/ui/thumbnail';
import { Typography } from '@/src/components/ui/typography';
import type { DinerDish, DinerPrice } from '@/src/lib/diner/diner-menu';
import { colors, tones } from '@/src/lib/palette';
import { commonStyles, spacing } from '@/src/theme';

function DinerPriceText({ sizeLabel, price, normalPrice }: DinerPrice): ReactNode {
  const priceText = normalPrice === null ? price : `${price} instead of ${normalPrice}`;
  return (
    <View accessible aria-label={`${sizeLabel} ${priceText}`.trim()} style={styles.price}>
      {sizeLabel !== '' && <Typography variant="detail">{sizeLabel}</Typography>}
      {normalPrice !== null && (
        <Typography variant="detail" style={commonStyles.struckText}>
          {normalPrice}
        </Typography>
      )}
      <Typography
        variant="price"
        color={normalPrice === null ? undefined : colors.onPrimaryContainer}
      >
        {price}
      </Typography>
    </View>
  );
}

export function DinerDishRow({ dish }: { dish: DinerDish }): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <Typography variant="rowTitle">{dish.name}</Typography>
        {dish.description !== '' && <Typography variant="detail">{dish.description}</Typography>}
        {dish.dietaryLabels.length > 0 && (
          <Typography variant="detail" color={tones.success.color}>
            {dish.dietaryLabels.join(' · ')}
          </Typography>
        )}
        {dish.allergenText !== '' && <Typography variant="detail">{dish.allergenText}</Typography>}
        <View style={[commonStyles.wrappingRow, styles.prices]}>
          {dish.prices.map((price) => (
            <DinerPriceText key={price.sizeLabel} {...price} />
          ))}
          {dish.promotionTitles.map((title) => (
            <Badge key={title} label={title} tone="brand" />
          ))}
        </View>
      </View>
      {dish.imageUrl !== null && <Thumbnail uri={dish.imageUrl} width={72} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...commonStyles.row, ...commonStyles.divided, paddingVertical: spacing.md },
  text: { flex: 1, gap: 2 },
  prices: { columnGap: spacing.md },
  price: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
});
