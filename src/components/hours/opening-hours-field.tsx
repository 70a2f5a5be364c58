import { isEqual } from 'es-toolkit/predicate';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FieldFrame } from '@/src/components/form/field-frame';
import { Button } from '@/src/components/ui/button';
import { Disclosure } from '@/src/components/ui/disclosure';
import { RowGroup } from '@/src/components/ui/row-group';
import { Toggle } from '@/src/components/ui/toggle';
import {
  copyPeriodsToOpenDays,
  copyPeriodsToWeekdays,
  createOpeningPeriods,
  describePeriods,
  listDayPeriods,
  listOpenPeriods,
  validateDayHours,
} from '@/src/lib/restaurant/opening-hours';
import type { ProfileFormValues } from '@/src/lib/restaurant/profile-form';
import { WEEKDAYS } from '@/src/lib/time/calendar';
import { getWeekdayName } from '@/src/lib/time/format';
import { useClockSettings } from '@/src/providers/restaurant-provider';
import { spacing } from '@/src/theme';
import type { OpeningPeriod } from '@/src/types/restaurant';

import { PeriodsInput } from './periods-input';

interface DayHoursProps {
  weekday: number;
  hours: OpeningPeriod[];
  onChange(hours: OpeningPeriod[]): void;
}

function DayHours({ weekday, hours, onChange }: DayHoursProps): ReactNode {
  const dayName = getWeekdayName(weekday);
  const dayPeriods = listDayPeriods(hours, weekday);
  const openPeriods = listOpenPeriods(dayPeriods);
  const copiedHours = copyPeriodsToOpenDays(hours, weekday);
  const errorMessage = validateDayHours(hours, weekday);
  const setDayPeriods = (periods: OpeningPeriod[]): void =>
    onChange(copyPeriodsToWeekdays(hours, periods, [weekday]));

  return (
    <Disclosure
      title={dayName}
      summary={describePeriods(openPeriods, useClockSettings())}
      hasError={errorMessage !== undefined}
    >
      <FieldFrame error={errorMessage}>
        {/* Closing a day only sets `closed`, so that its times are kept for reopening. */}
        <Toggle
          label={`Open on ${dayName}s`}
          value={openPeriods.length > 0}
          onChange={(isOpen) =>
            setDayPeriods(dayPeriods.map((period) => ({ ...period, closed: !isOpen })))
          }
        />
        {openPeriods.length > 0 && (
          <PeriodsInput
            dayName={dayName}
            periods={openPeriods}
            onChange={(periods) => setDayPeriods(createOpeningPeriods(periods, weekday))}
          >
            {!isEqual(copiedHours, hours) && (
              <Button
                label="Copy to open days"
                accessibilityLabel={`Copy ${dayName} to all open days`}
                variant="link"
                isCompact
                onPress={() => onChange(copiedHours)}
              />
            )}
          </PeriodsInput>
        )}
      </FieldFrame>
    </Disclosure>
  );
}

export function OpeningHoursField(): ReactNode {
  const {
    ref,
    value: hours,
    onChange,
  } = useController<ProfileFormValues, 'openingHours'>({ name: 'openingHours' }).field;
  const firstInvalidWeekday = WEEKDAYS.find((weekday) => validateDayHours(hours, weekday));

  return (
    <RowGroup>
      {WEEKDAYS.map((weekday) => (
        <View key={weekday} style={styles.day}>
          <FieldFrame focusRef={weekday === firstInvalidWeekday ? ref : undefined}>
            <DayHours weekday={weekday} hours={hours} onChange={onChange} />
          </FieldFrame>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  day: { paddingHorizontal: spacing.card, paddingVertical: 2 },
});
