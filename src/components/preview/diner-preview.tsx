import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { DateTimeInput } from '@/src/components/form/date-time-input';
import { FieldFrame } from '@/src/components/form/field-frame';
import { Agenda } from '@/src/components/home/agenda';
import { DraftRestaurantNotice } from '@/src/components/profile/draft-restaurant-notice';
import { RestaurantHeader } from '@/src/components/profile/restaurant-header';
import { Button } from '@/src/components/ui/button';
import { EmptyState } from '@/src/components/ui/empty-state';
import { LIST_PROPS } from '@/src/components/ui/list-props';
import { Notice } from '@/src/components/ui/notice';
import { SectionHeading } from '@/src/components/ui/section-heading';
import { Typography } from '@/src/components/ui/typography';
import type { Catalog } from '@/src/hooks/queries/catalog';
import { useFinishedEvents } from '@/src/hooks/queries/promotions';
import { useSummaryContext } from '@/src/hooks/use-summary-context';
import { ALLERGEN_ADVICE, buildDinerMenu } from '@/src/lib/diner/diner-menu';
import { isAvailableAt } from '@/src/lib/menu/availability';
import { isRunning } from '@/src/lib/promotions/agenda';
import { hasItemsToBuy, indexItemsById } from '@/src/lib/promotions/item-links';
import { hasEnded } from '@/src/lib/promotions/status';
import { convertToInstant, convertToLocalDateTime } from '@/src/lib/time/zoned-time';
import { useRestaurant } from '@/src/providers/restaurant-provider';
import { colors, commonStyles, radius } from '@/src/theme';
import type { LocalDateTime } from '@/src/types/time';

import { DinerDishRow } from './diner-dish-row';
import { DinerPromotionRow } from './diner-promotion-row';

export function DinerPreview({ catalog: { menu, promotions } }: { catalog: Catalog }): ReactNode {
  const restaurant = useRestaurant();
  const { timeZone, coverUrl, cuisineTags, address, phone } = restaurant;
  const liveContext = useSummaryContext(promotions);
  const [selectedDateTime, setSelectedDateTime] = useState<LocalDateTime>();
  const now = selectedDateTime
    ? new Date(convertToInstant(selectedDateTime, timeZone))
    : liveContext.now;
  const runningPromotions = promotions.filter((promotion) => isRunning(promotion, now, restaurant));
  const availableItems = menu.items.filter((item) => isAvailableAt(item, now));

  const itemsById = indexItemsById(availableItems);
  const cancelledEvents = useFinishedEvents()?.filter(
    (event) => event.status === 'cancelled' && !hasEnded(event, now),
  );

  const header = (
    <View style={commonStyles.stack}>
      <FieldFrame label={selectedDateTime ? 'What diners see on' : 'What diners see now'}>
        <DateTimeInput
          label="Preview"
          value={convertToLocalDateTime(now, timeZone)}
          onChange={setSelectedDateTime}
        />
        {selectedDateTime && (
          <Button
            label="Back to now"
            variant="link"
            onPress={() => setSelectedDateTime(undefined)}
          />
        )}
      </FieldFrame>
      <DraftRestaurantNotice />
      {coverUrl !== null && <Image source={{ uri: coverUrl }} style={styles.cover} />}
      <RestaurantHeader now={now} />
      <Typography variant="detail">
        {[cuisineTags.join(', '), address, phone].filter(Boolean).join('\n')}
      </Typography>
      {cancelledEvents?.map(({ id, title }) => (
        <Notice key={id} tone="warning" message={`Cancelled: ${title}`} />
      ))}
      <Agenda
        promotions={promotions.filter((promotion) => hasItemsToBuy(promotion, itemsById))}
        summaryContext={{ ...liveContext, now, itemsById }}
        Row={DinerPromotionRow}
      />
      <Typography variant="detail">{ALLERGEN_ADVICE}</Typography>
    </View>
  );
  return (
    <SectionList
      {...LIST_PROPS}
      sections={buildDinerMenu(menu, runningPromotions, now, liveContext.displaySettings).map(
        (category) => ({ ...category, data: category.dishes }),
      )}
      stickySectionHeadersEnabled={false}
      renderSectionHeader={({ section }) => (
        <SectionHeading title={section.name} detail={section.servingText} isInList />
      )}
      renderItem={({ item: dish }) => <DinerDishRow dish={dish} />}
      ListHeaderComponent={header}
      ListEmptyComponent={<EmptyState icon="restaurant-outline" title="No dishes to show" />}
    />
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 3, borderRadius: radius.group, backgroundColor: colors.primaryContainer },
});
