import { isEqual } from 'es-toolkit/predicate';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { FieldFrame } from '@/src/components/form/field-frame';
import { Card } from '@/src/components/ui/card';
import {
  copyPeriodsToOpenDays,
  copyPeriodsToWeekdays,
  listDayPeriods,
} from '@/src/lib/restaurant/opening-hours';
import type { ProfileFormValues } from '@/src/lib/restaurant/profile-form';
import { WEEKDAYS } from '@/src/lib/time/calendar';

import { DayHours } from './day-hours';

export function OpeningHoursField(): ReactNode {
  const {
    field: { ref, value: hours, onChange },
    fieldState,
  } = useController<ProfileFormValues, 'openingHours'>({ name: 'openingHours' });

  return (
    <Card icon="time-outline" title="Opening hours">
      <View>
        <FieldFrame error={fieldState.error?.message} focusRef={ref} />
        {WEEKDAYS.map((weekday) => {
          const copiedHours = copyPeriodsToOpenDays(hours, weekday);
          return (
            <DayHours
              key={weekday}
              weekday={weekday}
              periods={listDayPeriods(hours, weekday)}
              onChange={(periods) => onChange(copyPeriodsToWeekdays(hours, periods, [weekday]))}
              onCopy={isEqual(copiedHours, hours) ? undefined : () => onChange(copiedHours)}
            />
          );
        })}
      </View>
    </Card>
  );
}
