import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { isOvernight } from '@/src/lib/time/weekly-window';
import type { WeeklySchedule } from '@/src/types/time';

import { WallClockInput } from './date-time-input';
import { FieldFrame } from './field-frame';
import { FieldRow } from './field-row';

/** Edits the form fields `startTime` and `endTime`. */
export function TimeWindowField(): ReactNode {
  const { value: startTime, onChange: setStartTime } = useController<WeeklySchedule, 'startTime'>({
    name: 'startTime',
  }).field;
  const {
    field: { ref, value: endTime, onChange: setEndTime },
    fieldState,
  } = useController<WeeklySchedule, 'endTime'>({ name: 'endTime' });

  return (
    <FieldFrame
      hint={isOvernight(startTime, endTime) ? 'Ends next day' : undefined}
      error={fieldState.error?.message}
      focusRef={ref}
    >
      <FieldRow minWidths={[96, 96]}>
        <FieldFrame label="From">
          <WallClockInput
            mode="time"
            label="Start time"
            value={startTime}
            onChange={setStartTime}
            isInvalid={fieldState.invalid}
          />
        </FieldFrame>
        <FieldFrame label="Until">
          <WallClockInput
            mode="time"
            label="End time"
            value={endTime}
            onChange={setEndTime}
            isInvalid={fieldState.invalid}
          />
        </FieldFrame>
      </FieldRow>
    </FieldFrame>
  );
}
