import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { updateSpecialHours } from '@/src/api/restaurant';
import { Button, ButtonRow } from '@/src/components/ui/button';
import { useExclusiveMutation } from '@/src/hooks/use-exclusive-mutation';
import { useFocusCheck } from '@/src/hooks/use-focus-check';
import {
  getBusinessDate,
  listOpeningRanges,
  listPeriodsOnDate,
} from '@/src/lib/restaurant/opening-state';
import {
  planDateChange,
  truncatePeriods,
  type SpecialHoursChange,
} from '@/src/lib/restaurant/special-hours';
import { convertMinuteToDateTime } from '@/src/lib/time/calendar';
import { formatTime } from '@/src/lib/time/format';
import { useApiClient } from '@/src/providers/account-provider';
import { useDisplaySettings, useRestaurant } from '@/src/providers/restaurant-provider';
import { useServices } from '@/src/providers/services-provider';
import { useFeedback, useIsOffline } from '@/src/providers/state-provider';
import type { LocalTime } from '@/src/types/time';

import { useClosureConfirmation } from './use-closure-confirmation';

const EARLY_CLOSING_MINUTES = 60;

/** Both buttons change the hours of `getBusinessDate`, which is yesterday during an overnight period. */
export function TodayActions({ now }: { now: Date }): ReactNode {
  const router = useRouter();
  const isFocused = useFocusCheck();
  const client = useApiClient();
  const restaurant = useRestaurant();
  const displaySettings = useDisplaySettings();
  const { DateTimePicker } = useServices();
  const { showToast } = useFeedback();
  const confirmClosure = useClosureConfirmation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const date = getBusinessDate(restaurant, now);
  const periods = listPeriodsOnDate(restaurant, date);
  const closingMinute = listOpeningRanges(restaurant, date).at(-1)?.endMinute ?? 0;

  const undoMutation = useExclusiveMutation({
    mutationKey: ['undoTodayHours'],
    mutationFn: ({ addedEntries, removedEntries }: SpecialHoursChange) =>
      updateSpecialHours(client, { addedEntries: removedEntries, removedEntries: addedEntries }),
    onSuccess: () => showToast('Today’s hours are back'),
  });

  const closeMutation = useExclusiveMutation({
    mutationKey: ['todayHours'],
    async mutationFn(closingTime: LocalTime | null) {
      const newPeriods = closingTime ? truncatePeriods(periods, closingTime) : [];
      const entry = { startDate: date, endDate: date, periods: newPeriods, note: '' };
      if (!(await confirmClosure(entry))) return;
      const change = planDateChange(restaurant.specialHours, date, newPeriods);
      await updateSpecialHours(client, change);
      showToast(
        closingTime
          ? `Closing at ${formatTime(closingTime, displaySettings)} today`
          : 'Closed for today',
        {
          label: 'Undo',
          onPress: () => undoMutation.mutate(change),
        },
      );
      if (isFocused()) router.back();
    },
  });
  const isDisabled = useIsOffline() || periods.length === 0;

  return (
    <ButtonRow>
      <Button
        label="Close early"
        variant="secondary"
        isStretched
        isDisabled={isDisabled}
        onPress={() => setIsPickerOpen(true)}
      />
      <Button
        label="Close for today"
        isStretched
        isDisabled={isDisabled}
        isLoading={closeMutation.isPending}
        onPress={() => closeMutation.mutate(null)}
      />
      {isPickerOpen && (
        <DateTimePicker
          title="Close today at"
          mode="time"
          value={convertMinuteToDateTime(date, closingMinute - EARLY_CLOSING_MINUTES).time}
          uses24HourClock={displaySettings.uses24HourClock}
          onDismiss={() => setIsPickerOpen(false)}
          onSelect={(closingTime) => {
            setIsPickerOpen(false);
            closeMutation.mutate(closingTime);
          }}
        />
      )}
    </ButtonRow>
  );
}
