import { xor } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FieldFrame } from '@/src/components/form/field-frame';
import { Button } from '@/src/components/ui/button';
import { Chip } from '@/src/components/ui/chip';
import { WEEKDAYS } from '@/src/lib/time/calendar';
import { getShortWeekdayName, getWeekdayName } from '@/src/lib/time/format';
import { spacing } from '@/src/theme';
import type { WeeklySchedule } from '@/src/types/time';

const PRESETS = [
  { label: 'Mon–Fri', weekdays: [1, 2, 3, 4, 5] },
  { label: 'Weekend', weekdays: [0, 6] },
  { label: 'Daily', weekdays: [0, 1, 2, 3, 4, 5, 6] },
];

export function WeekdaysField(): ReactNode {
  const {
    field: { ref, value: weekdays, onChange },
    fieldState,
  } = useController<WeeklySchedule, 'weekdays'>({ name: 'weekdays' });
  return (
    <FieldFrame label="Days" error={fieldState.error?.message} focusRef={ref}>
      <View style={styles.weekdays}>
        {WEEKDAYS.map((weekday) => (
          <Chip
            isStretched
            key={weekday}
            label={getShortWeekdayName(weekday)}
            accessibilityLabel={getWeekdayName(weekday)}
            isSelected={weekdays.includes(weekday)}
            onPress={() => onChange(xor(weekdays, [weekday]).sort())}
          />
        ))}
      </View>
      <View style={styles.row}>
        {PRESETS.map((preset) => (
          <Button
            key={preset.label}
            label={preset.label}
            variant="link"
            isCompact
            onPress={() => onChange(preset.weekdays)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // The negative margin uses the padding of the card, so that seven chips fit one row at 320 points.
  weekdays: { flexDirection: 'row', marginHorizontal: -spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
});
