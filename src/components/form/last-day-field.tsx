import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { Toggle } from '@/src/components/ui/toggle';
import { addLocalDays, getLaterDate } from '@/src/lib/time/calendar';
import { convertToLocalDateTime } from '@/src/lib/time/zoned-time';
import { useDisplaySettings } from '@/src/providers/restaurant-provider';
import type { LocalDate } from '@/src/types/time';

import { WallClockInput } from './date-time-input';
import { FieldFrame } from './field-frame';

const DEFAULT_DURATION_DAYS = 28;

/** Edits a `LocalDate | null`. The initial date is four weeks after `firstDate` or after today. */
export function LastDayField({
  name,
  firstDate,
}: {
  name: string;
  firstDate: LocalDate;
}): ReactNode {
  const { timeZone } = useDisplaySettings();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<Record<string, LocalDate | null>>({ name });

  function setHasLastDay(hasLastDay: boolean): void {
    const today = convertToLocalDateTime(new Date(), timeZone).date;
    onChange(
      hasLastDay ? addLocalDays(getLaterDate(firstDate, today), DEFAULT_DURATION_DAYS) : null,
    );
  }

  return (
    <FieldFrame error={fieldState.error?.message} focusRef={ref}>
      <Toggle label="Set a last day" value={value !== null} onChange={setHasLastDay} />
      {value !== null && (
        <WallClockInput
          mode="date"
          label="Last day"
          value={value}
          onChange={onChange}
          isInvalid={fieldState.invalid}
        />
      )}
    </FieldFrame>
  );
}
