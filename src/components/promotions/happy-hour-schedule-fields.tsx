import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { WallClockInput } from '@/src/components/form/date-time-input';
import { FieldFrame } from '@/src/components/form/field-frame';
import { LastDayField } from '@/src/components/form/last-day-field';
import { Card } from '@/src/components/ui/card';
import { Notice } from '@/src/components/ui/notice';
import type { HappyHourFormValues } from '@/src/lib/promotions/forms/happy-hour-form';
import { isOpenThroughout } from '@/src/lib/restaurant/opening-hours';
import { formatWeekdays } from '@/src/lib/time/format';
import { createWeeklyWindow } from '@/src/lib/time/weekly-window';
import { useRestaurant } from '@/src/providers/restaurant-provider';
import type { WeeklySchedule } from '@/src/types/time';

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
  const { value: validFrom, onChange: setValidFrom } = useController<
    HappyHourFormValues,
    'validFrom'
  >({ name: 'validFrom' }).field;
  return (
    <Card>
      <FieldFrame label="First day">
        <WallClockInput mode="date" label="First day" value={validFrom} onChange={setValidFrom} />
      </FieldFrame>
      <LastDayField name="validUntil" firstDate={validFrom} />
    </Card>
  );
}
