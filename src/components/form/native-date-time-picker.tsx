import SystemDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { BottomSheet } from '@/src/components/ui/bottom-sheet';
import { Button } from '@/src/components/ui/button';
import { colors } from '@/src/lib/palette';
import { convertToInstant, convertToLocalDateTime } from '@/src/lib/time/zoned-time';
import type { DateTimePickerProps } from '@/src/services/services';

// The pickers run in UTC, so the phone's zone and its DST gaps cannot alter a wall-clock value.
const PICKER_TIME_ZONE = 'UTC';
/** This supplies `time` when `mode` is `date`, and `date` when `mode` is `time`. */
const REFERENCE_DATE_TIME = { date: '2020-01-01', time: '12:00' };

function createPickerDate({ mode, value }: DateTimePickerProps): Date {
  return new Date(convertToInstant({ ...REFERENCE_DATE_TIME, [mode]: value }, PICKER_TIME_ZONE));
}

function reportSelection({ mode, onSelect }: DateTimePickerProps, date: Date): void {
  onSelect(convertToLocalDateTime(date, PICKER_TIME_ZONE)[mode]);
}

function IosPicker(props: DateTimePickerProps): ReactNode {
  const [date, setDate] = useState(() => createPickerDate(props));
  return (
    <BottomSheet title={props.title} isVisible onDismiss={props.onDismiss}>
      <SystemDateTimePicker
        mode={props.mode}
        display={props.mode === 'date' ? 'inline' : 'spinner'}
        timeZoneName={PICKER_TIME_ZONE}
        value={date}
        onValueChange={(_event, newDate) => setDate(newDate)}
        accentColor={colors.primary}
        themeVariant="light"
        style={styles.picker}
      />
      <Button label="Done" onPress={() => reportSelection(props, date)} />
    </BottomSheet>
  );
}

/**
 * Calls `DateTimePickerAndroid.open`, because the library's component resets its dialog on each
 * render.
 */
function AndroidPicker(props: DateTimePickerProps): ReactNode {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: props.mode,
      is24Hour: props.uses24HourClock,
      timeZoneName: PICKER_TIME_ZONE,
      value: createPickerDate(props),
      onValueChange: (_event, date) => reportSelection(props, date),
      onDismiss: props.onDismiss,
    }),
  );
  useEffect(() => {
    openDialog();
  }, []);
  return null;
}

export const NativeDateTimePicker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
