import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/src/components/ui/badge';
import { PriceText } from '@/src/components/ui/price-text';
import { Thumbnail } from '@/src/components/ui/thumbnail';
import { Typography } from '@/src/components/ui/typography';
import { getDietaryTagLabel } from '@/src/lib/menu/dietary-tags';
import { calculateEffectivePrice } from '@/src/lib/promotions/pricing';
import { commonStyles, spacing, tones } from '@/src/theme';
import type { MenuItem } from '@/src/types/menu';
import type { Promotion } from '@/src/types/promotion';

export function DinerItemRow({
  item,
  runningPromotions,
}: {
  item: MenuItem;
  runningPromotions: Promotion[];
}): ReactNode {
  const { priceCents, promotion } = calculateEffectivePrice(item, runningPromotions);
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <Typography variant="rowTitle">{item.name}</Typography>
        {item.description !== '' && <Typography variant="detail">{item.description}</Typography>}
        {item.dietaryTags.length > 0 && (
          <Typography variant="detail" color={tones.success.color}>
            {item.dietaryTags.map(getDietaryTagLabel).join(' · ')}
          </Typography>
        )}
        <View style={commonStyles.wrappingRow}>
          <PriceText priceCents={priceCents} previousPriceCents={item.priceCents} />
          {promotion && <Badge label={promotion.title} tone="brand" />}
        </View>
      </View>
      {item.imageUrl !== null && <Thumbnail uri={item.imageUrl} width={72} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...commonStyles.row, ...commonStyles.divided, paddingVertical: spacing.md },
  text: { flex: 1, gap: 2 },
});
