import { useState, type ReactNode } from 'react';

import { formatFullDate, formatTime } from '@/src/lib/time/format';
import { useClockSettings } from '@/src/providers/restaurant-provider';
import { useServices } from '@/src/providers/services-provider';
import type { LocalDateTime } from '@/src/types/time';

import { FieldRow } from './field-row';
import { PickerButton } from './picker-button';

interface InputProps<TValue> {
  label: string;
  value: TValue;
  onChange(value: TValue): void;
  isInvalid?: boolean;
}

/** Edits a `LocalDate` or a `LocalTime`. No time zone is involved. */
export function WallClockInput({
  mode,
  label,
  value,
  onChange,
  isInvalid,
}: InputProps<string> & { mode: 'date' | 'time' }): ReactNode {
  const { DateTimePicker } = useServices();
  const clockSettings = useClockSettings();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerButton
        label={label}
        valueText={mode === 'date' ? formatFullDate(value) : formatTime(value, clockSettings)}
        isInvalid={isInvalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          title={label}
          mode={mode}
          value={value}
          uses24HourClock={clockSettings.uses24HourClock}
          onDismiss={() => setIsOpen(false)}
          onSelect={(newValue) => {
            setIsOpen(false);
            onChange(newValue);
          }}
        />
      )}
    </>
  );
}

export function DateTimeInput({
  label,
  value,
  onChange,
  isInvalid,
}: InputProps<LocalDateTime>): ReactNode {
  return (
    <FieldRow minWidths={[152, 96]}>
      {(['date', 'time'] as const).map((mode) => (
        <WallClockInput
          key={mode}
          mode={mode}
          label={`${label} ${mode}`}
          value={value[mode]}
          isInvalid={isInvalid}
          onChange={(part) => onChange({ ...value, [mode]: part })}
        />
      ))}
    </FieldRow>
  );
}
