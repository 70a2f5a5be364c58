import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Thumbnail } from '@/src/components/ui/thumbnail';
import { Typography } from '@/src/components/ui/typography';
import { tones } from '@/src/lib/palette';
import type { PromotionHighlight } from '@/src/lib/promotions/summaries';
import { fonts, radius, spacing, type Tone } from '@/src/theme';

interface PromotionTileProps {
  imageUrl: string | null;
  highlight: PromotionHighlight;
  tone?: Tone;
}

const TILE_SIZE = 60;

/** Renders the photo of a promotion or, without one, its `highlight`. */
export function PromotionTile({
  imageUrl,
  highlight,
  tone = 'brand',
}: PromotionTileProps): ReactNode {
  if (imageUrl) {
    return <Thumbnail uri={imageUrl} width={TILE_SIZE} placeholderIcon="image-outline" />;
  }
  const { color, backgroundColor } = tones[tone];

  return (
    <View aria-hidden style={[styles.tile, { backgroundColor }]}>
      <Typography
        color={color}
        maxFontSizeMultiplier={1.2}
        style={[styles.headline, highlight.headline.length > 4 && styles.longHeadline]}
      >
        {highlight.headline}
      </Typography>
      <Typography variant="caption" color={color} maxFontSizeMultiplier={1.2}>
        {highlight.caption}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: TILE_SIZE,
    height: TILE_SIZE,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control,
  },
  headline: { fontFamily: fonts.bold, fontSize: 21, lineHeight: 24 },
  longHeadline: { fontSize: 16 },
});
