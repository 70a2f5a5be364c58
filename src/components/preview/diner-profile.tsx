import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PromotionTile } from '@/src/components/promotions/promotion-tile';
import { Badge } from '@/src/components/ui/badge';
import { Card } from '@/src/components/ui/card';
import { Disclosure } from '@/src/components/ui/disclosure';
import { Icon } from '@/src/components/ui/icon';
import { SectionHeading } from '@/src/components/ui/section-heading';
import { SizedImage } from '@/src/components/ui/sized-image';
import { Thumbnail } from '@/src/components/ui/thumbnail';
import { Typography } from '@/src/components/ui/typography';
import type { DinerPage, DinerPromotion, HoursRow } from '@/src/lib/diner/diner-page';
import { colors, tones } from '@/src/lib/palette';
import { commonStyles, COVER_ASPECT_RATIO, radius, spacing } from '@/src/theme';

const LOGO_SIZE = 70;
const LINK_ICONS = {
  address: 'location-outline',
  phone: 'call-outline',
  website: 'globe-outline',
} as const;

function HoursRows({ rows, color }: { rows: HoursRow[]; color?: string }): ReactNode {
  return rows.map(({ label, text }) => (
    <View key={label} style={styles.hoursRow}>
      <Typography color={color}>{label}</Typography>
      <Typography color={color} style={commonStyles.shrink}>
        {text}
      </Typography>
    </View>
  ));
}

function DinerPromotionCard({ promotion }: { promotion: DinerPromotion }): ReactNode {
  return (
    <Card>
      <View style={styles.promotion}>
        <PromotionTile imageUrl={promotion.imageUrl} highlight={promotion.highlight} />
        <View style={commonStyles.fill}>
          <Typography variant="rowTitle">{promotion.title}</Typography>
          <Typography>{promotion.benefit}</Typography>
          {[promotion.scheduleText, ...promotion.details].map((text, index) => (
            <Typography key={index} variant="detail">
              {text}
            </Typography>
          ))}
        </View>
      </View>
    </Card>
  );
}

/** Renders everything of `page` but its menu, in the order of the public page. */
export function DinerProfile({ page }: { page: DinerPage }): ReactNode {
  return (
    <>
      <View style={styles.profile}>
        {page.coverUrl ? (
          <SizedImage uri={page.coverUrl} thumbnailWidth={800} style={styles.cover} />
        ) : (
          <View style={styles.emptyCover} />
        )}
        {page.logoUrl !== null && (
          <View style={styles.logo}>
            <Thumbnail uri={page.logoUrl} width={LOGO_SIZE} placeholderIcon="storefront-outline" />
          </View>
        )}
        <Typography variant="screenTitle" role="heading">
          {page.name}
        </Typography>
        {page.cuisineText !== '' && <Typography variant="detail">{page.cuisineText}</Typography>}
        <Badge
          label={page.openingState.text}
          tone={page.openingState.isOpen ? 'success' : 'neutral'}
        />
        {page.todayNote !== '' && (
          <Typography color={tones.warning.color}>{page.todayNote}</Typography>
        )}
        {page.description !== '' && <Typography>{page.description}</Typography>}
        {page.contactLinks.map(({ kind, text }) => (
          <View key={kind} style={styles.link}>
            <Icon name={LINK_ICONS[kind]} size={16} />
            <Typography style={commonStyles.fill}>{text}</Typography>
          </View>
        ))}
      </View>
      <View style={styles.hours}>
        <Disclosure title="Opening hours" summary="">
          <View>
            <HoursRows rows={page.weeklyHours} />
          </View>
        </Disclosure>
        <HoursRows rows={page.specialHours} color={tones.warning.color} />
      </View>
      {page.promotionSections.map(({ title, promotions }) => (
        <Fragment key={title}>
          <SectionHeading title={title} />
          {promotions.map((promotion) => (
            <DinerPromotionCard key={promotion.id} promotion={promotion} />
          ))}
        </Fragment>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  profile: { gap: spacing.xs },
  cover: {
    aspectRatio: COVER_ASPECT_RATIO,
    borderRadius: radius.group,
    backgroundColor: colors.primaryContainer,
  },
  emptyCover: { height: LOGO_SIZE, borderRadius: radius.group, backgroundColor: colors.primary },
  logo: {
    alignSelf: 'flex-start',
    marginTop: -LOGO_SIZE / 2,
    marginLeft: spacing.md,
    padding: 3,
    borderRadius: radius.control + 3,
    backgroundColor: colors.surface,
  },
  link: { ...commonStyles.row, gap: spacing.sm },
  hours: { ...commonStyles.outlined, paddingHorizontal: spacing.card, borderRadius: radius.card },
  hoursRow: {
    ...commonStyles.wrappingRow,
    justifyContent: 'space-between',
    paddingBottom: spacing.sm,
  },
  promotion: { flexDirection: 'row', gap: spacing.md },
});
