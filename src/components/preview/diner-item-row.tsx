import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/ui/app-text';
import { Badge } from '@/src/components/ui/badge';
import { PriceText } from '@/src/components/ui/price-text';
import { Thumbnail } from '@/src/components/ui/thumbnail';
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
        <AppText variant="rowTitle">{item.name}</AppText>
        {item.description !== '' && <AppText variant="detail">{item.description}</AppText>}
        {item.dietaryTags.length > 0 && (
          <AppText variant="detail" color={tones.success.color}>
            {item.dietaryTags.map(getDietaryTagLabel).join(' · ')}
          </AppText>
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
