import { Image } from 'expo-image';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PromotionRow } from '@/src/components/promotions/promotion-row';
import { Typography } from '@/src/components/ui/typography';
import { isHappyHour, isOffer } from '@/src/lib/promotions/kinds';
import { formatCount } from '@/src/lib/text';
import { colors, spacing } from '@/src/theme';
import type { Offer, RestaurantEvent } from '@/src/types/promotion';

function describeConditions(promotion: Offer | RestaurantEvent): string {
  if (isOffer(promotion)) return promotion.terms;
  return promotion.capacity === null ? '' : formatCount(promotion.capacity, 'place');
}

export function DinerPromotionRow(rowProps: ComponentProps<typeof PromotionRow>): ReactNode {
  const { promotion } = rowProps;
  if (isHappyHour(promotion)) return <PromotionRow {...rowProps} isReadOnly />;
  const conditions = describeConditions(promotion);
  return (
    <>
      {promotion.imageUrl !== null && (
        <Image source={{ uri: promotion.imageUrl }} style={styles.image} />
      )}
      <PromotionRow {...rowProps} isReadOnly />
      {promotion.description !== '' && (
        <Typography style={styles.text}>{promotion.description}</Typography>
      )}
      {conditions !== '' && (
        <Typography variant="detail" style={styles.text}>
          {conditions}
        </Typography>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  image: { aspectRatio: 2, backgroundColor: colors.primaryContainer },
  text: { paddingHorizontal: spacing.card, paddingBottom: spacing.md },
});
