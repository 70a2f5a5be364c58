import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { TodayActions } from '@/src/components/hours/today-actions';
import { LoadingScreen } from '@/src/components/layout/loading-state';
import { Screen } from '@/src/components/layout/screen';
import { ScrollContent } from '@/src/components/layout/scroll-content';
import { ListRow } from '@/src/components/ui/list-row';
import { RowGroup } from '@/src/components/ui/row-group';
import { SectionHeading } from '@/src/components/ui/section-heading';
import { useScheduledPushes } from '@/src/hooks/queries/pushes';
import { useNow } from '@/src/hooks/use-now';
import { describeOpeningState } from '@/src/lib/restaurant/opening-state';
import {
  describeSpecialHours,
  formatSpecialDates,
  listCurrentSpecialHours,
} from '@/src/lib/restaurant/special-hours';
import { convertToLocalDateTime } from '@/src/lib/time/zoned-time';
import { useDisplaySettings, useRestaurant } from '@/src/providers/restaurant-provider';
import { useIsOffline } from '@/src/providers/state-provider';

export default function SpecialHoursRoute(): ReactNode {
  const router = useRouter();
  const now = useNow();
  const restaurant = useRestaurant();
  const displaySettings = useDisplaySettings();
  const scheduledPushes = useScheduledPushes();
  const isOffline = useIsOffline();
  const today = convertToLocalDateTime(now, restaurant.timeZone).date;
  const { isOpen, text } = describeOpeningState(restaurant, now, displaySettings);
  // `useClosureConfirmation` would omit the scheduled pushes until they have loaded.
  if (!scheduledPushes && !isOffline) return <LoadingScreen title="Closures" />;

  return (
    <Screen title="Closures">
      <ScrollContent footer={<TodayActions now={now} />}>
        <RowGroup>
          <ListRow
            icon="time-outline"
            tone={isOpen ? 'success' : 'neutral'}
            title={text}
            detail="Change your usual opening hours"
            onPress={() =>
              router.navigate({ pathname: '/profile/edit', params: { section: 'hours' } })
            }
          />
        </RowGroup>
        <SectionHeading title="Closures and special hours" />
        <RowGroup>
          {listCurrentSpecialHours(restaurant, now).map((entry) => (
            <ListRow
              key={entry.startDate}
              icon={entry.periods.length === 0 ? 'lock-closed-outline' : 'alarm-outline'}
              tone="warning"
              title={formatSpecialDates(entry, today)}
              detail={describeSpecialHours(entry, displaySettings)}
              onPress={() =>
                router.navigate({ pathname: '/hours/edit', params: { startDate: entry.startDate } })
              }
            />
          ))}
          <ListRow
            icon="add"
            title="Add dates"
            detail="A holiday, a private party or other hours. They expire by themselves."
            onPress={() => router.navigate('/hours/edit')}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
