import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { WallClockInput } from '@/src/components/form/date-time-input';
import { FieldFrame } from '@/src/components/form/field-frame';
import { Card } from '@/src/components/ui/card';
import { Notice } from '@/src/components/ui/notice';
import { Toggle } from '@/src/components/ui/toggle';
import type { HappyHourFormValues } from '@/src/lib/promotions/forms/happy-hour-form';
import { isOpenThroughout } from '@/src/lib/restaurant/opening-hours';
import { addLocalDays, getLaterDate } from '@/src/lib/time/calendar';
import { formatWeekdays } from '@/src/lib/time/format';
import { createWeeklyWindow } from '@/src/lib/time/weekly-window';
import { convertToLocalDateTime } from '@/src/lib/time/zoned-time';
import { useRestaurant } from '@/src/providers/restaurant-provider';
import type { WeeklySchedule } from '@/src/types/time';

const DEFAULT_VALIDITY_DAYS = 28;

export function OpeningHoursWarning(): ReactNode {
  const { openingHours } = useRestaurant();
  const [weekdays, startTime, endTime] = useWatch<
    WeeklySchedule,
    ['weekdays', 'startTime', 'endTime']
  >({ name: ['weekdays', 'startTime', 'endTime'] });
  const closedWeekdays = weekdays.filter(
    (weekday) => !isOpenThroughout(openingHours, createWeeklyWindow(weekday, startTime, endTime)),
  );
  if (closedWeekdays.length === 0) return null;

  return (
    <Notice
      tone="warning"
      message={`This runs outside your opening hours (${formatWeekdays(closedWeekdays)}).`}
    />
  );
}

export function ValidityCard(): ReactNode {
  const { timeZone } = useRestaurant();
  const { value: validFrom, onChange: setValidFrom } = useController<
    HappyHourFormValues,
    'validFrom'
  >({ name: 'validFrom' }).field;
  const {
    field: { ref, value: validUntil, onChange: setValidUntil },
    fieldState,
  } = useController<HappyHourFormValues, 'validUntil'>({ name: 'validUntil' });

  function setHasLastDay(hasLastDay: boolean): void {
    const today = convertToLocalDateTime(new Date(), timeZone).date;
    setValidUntil(
      hasLastDay ? addLocalDays(getLaterDate(validFrom, today), DEFAULT_VALIDITY_DAYS) : null,
    );
  }

  return (
    <Card icon="calendar-outline" title="Dates">
      <FieldFrame label="First day">
        <WallClockInput mode="date" label="First day" value={validFrom} onChange={setValidFrom} />
      </FieldFrame>
      <FieldFrame error={fieldState.error?.message} focusRef={ref}>
        <Toggle label="Set a last day" value={validUntil !== null} onChange={setHasLastDay} />
        {validUntil !== null && (
          <WallClockInput
            mode="date"
            label="Last day"
            value={validUntil}
            onChange={setValidUntil}
            isInvalid={fieldState.invalid}
          />
        )}
      </FieldFrame>
    </Card>
  );
}
