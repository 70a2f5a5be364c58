import type { PropsWithChildren, ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { DateTimeInput } from '@/src/components/form/date-time-input';
import { FieldFrame } from '@/src/components/form/field-frame';
import { ImageField } from '@/src/components/form/image-field';
import { TextField } from '@/src/components/form/text-field';
import { Card } from '@/src/components/ui/card';
import { MAX_LENGTH } from '@/src/lib/limits';
import type { DatedFormValues } from '@/src/lib/promotions/forms/dated-form';
import { shiftRangeEnd } from '@/src/lib/time/calendar';
import { formatTimeZone } from '@/src/lib/time/format';
import { useDisplaySettings } from '@/src/providers/restaurant-provider';
import type { LocalDateTime } from '@/src/types/time';

export function DateRangeCard(): ReactNode {
  const { timeZone } = useDisplaySettings();
  const { value: start, onChange: setStart } = useController<DatedFormValues, 'start'>({
    name: 'start',
  }).field;
  const {
    field: { ref, value: end, onChange: setEnd },
    fieldState,
  } = useController<DatedFormValues, 'end'>({ name: 'end' });

  function changeStart(newStart: LocalDateTime): void {
    setEnd(shiftRangeEnd({ start, end }, newStart));
    setStart(newStart);
  }

  return (
    <Card icon="time-outline" title="When" detail={formatTimeZone(timeZone)}>
      <FieldFrame label="Starts">
        <DateTimeInput label="Start" value={start} onChange={changeStart} />
      </FieldFrame>
      <FieldFrame label="Ends" error={fieldState.error?.message} focusRef={ref}>
        <DateTimeInput label="End" value={end} onChange={setEnd} isInvalid={fieldState.invalid} />
      </FieldFrame>
    </Card>
  );
}

export function DescriptionCard({
  kind,
  children,
}: PropsWithChildren<{ kind: 'offer' | 'event' }>): ReactNode {
  return (
    <Card icon="document-text-outline" title="Details" detail="Optional">
      <ImageField name="image" label="Photo" purpose={kind} />
      <TextField
        name="description"
        label="Description"
        multiline
        counterLimit={MAX_LENGTH.promotionDescription}
      />
      {children}
    </Card>
  );
}
