import { startOfMinute } from 'date-fns/startOfMinute';
import { uniqBy } from 'es-toolkit/array';
import { useState, type ReactNode } from 'react';
import { SectionList, View } from 'react-native';

import { DateTimeInput } from '@/src/components/form/date-time-input';
import { FieldFrame } from '@/src/components/form/field-frame';
import { DraftRestaurantNotice } from '@/src/components/profile/draft-restaurant-notice';
import { EmptyState } from '@/src/components/ui/empty-state';
import { LIST_PROPS } from '@/src/components/ui/list-props';
import { SectionHeading } from '@/src/components/ui/section-heading';
import { TextLink } from '@/src/components/ui/text-link';
import { Typography } from '@/src/components/ui/typography';
import type { Catalog } from '@/src/hooks/queries/catalog';
import { useFinishedEvents } from '@/src/hooks/queries/promotions';
import { useNow } from '@/src/hooks/use-now';
import { ALLERGEN_ADVICE } from '@/src/lib/diner/diner-menu';
import { buildDinerPage } from '@/src/lib/diner/diner-page';
import { listTransitionInstants } from '@/src/lib/promotions/status';
import { convertToInstant, convertToLocalDateTime } from '@/src/lib/time/zoned-time';
import { useDisplaySettings, useRestaurant } from '@/src/providers/restaurant-provider';
import { useFeedback } from '@/src/providers/state-provider';
import { commonStyles } from '@/src/theme';
import type { LocalDateTime } from '@/src/types/time';

import { DinerDishRow } from './diner-dish-row';
import { DinerProfile } from './diner-profile';

export function DinerPreview({ catalog: { menu, promotions } }: { catalog: Catalog }): ReactNode {
  const restaurant = useRestaurant();
  const displaySettings = useDisplaySettings();
  const { showToast } = useFeedback();
  const liveNow = useNow(listTransitionInstants(promotions));
  const [selectedInstant, setSelectedInstant] = useState(0);
  const isFuture = selectedInstant > liveNow.getTime();
  const now = isFuture ? new Date(selectedInstant) : liveNow;

  const cancelledEvents = useFinishedEvents()?.filter(({ status }) => status === 'cancelled') ?? [];
  const page = buildDinerPage(
    { restaurant, menu, promotions: uniqBy([...cancelledEvents, ...promotions], ({ id }) => id) },
    now,
    displaySettings,
  );

  // A past date is rejected, because the records that diners saw then have since changed.
  function selectDateTime(dateTime: LocalDateTime): void {
    const instant = convertToInstant(dateTime, restaurant.timeZone);
    if (instant < startOfMinute(liveNow).getTime()) {
      showToast('The preview starts from now. Choose a later time.');
    }
    setSelectedInstant(instant);
  }

  const header = (
    <View style={commonStyles.stack}>
      <FieldFrame
        label={isFuture ? 'What diners see on' : 'What diners see now'}
        labelAccessory={
          isFuture && <TextLink label="Back to now" onPress={() => setSelectedInstant(0)} />
        }
      >
        <DateTimeInput
          label="Preview"
          value={convertToLocalDateTime(now, restaurant.timeZone)}
          onChange={selectDateTime}
        />
      </FieldFrame>
      <DraftRestaurantNotice />
      <DinerProfile page={page} />
      {page.categories.length > 0 && <Typography variant="detail">{ALLERGEN_ADVICE}</Typography>}
    </View>
  );

  return (
    <SectionList
      {...LIST_PROPS}
      sections={page.categories.map((category) => ({ ...category, data: category.dishes }))}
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
