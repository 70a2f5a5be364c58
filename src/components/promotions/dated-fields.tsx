import type { PropsWithChildren, ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { DateTimeInput } from '@/src/components/form/date-time-input';
import { FieldFrame } from '@/src/components/form/field-frame';
import { ImageField } from '@/src/components/form/image-field';
import { LastDayField } from '@/src/components/form/last-day-field';
import { TextField } from '@/src/components/form/text-field';
import { TimeZoneNote } from '@/src/components/form/time-zone-note';
import { Card } from '@/src/components/ui/card';
import { Toggle } from '@/src/components/ui/toggle';
import { MAX_LENGTH } from '@/src/lib/limits';
import type { DatedFormValues } from '@/src/lib/promotions/forms/dated-form';
import { getWeekday, shiftRangeEnd } from '@/src/lib/time/calendar';
import { getWeekdayName } from '@/src/lib/time/format';
import type { LocalDate, LocalDateTime } from '@/src/types/time';

function RecurrenceFields({ startDate }: { startDate: LocalDate }): ReactNode {
  const {
    field: { ref, value: isWeekly, onChange },
    fieldState,
  } = useController<DatedFormValues, 'isWeekly'>({ name: 'isWeekly' });
  const hint = `Every ${getWeekdayName(getWeekday(startDate))}. The next one appears when this one ends, and no push goes out by itself.`;

  return (
    <View>
      <FieldFrame
        hint={isWeekly ? hint : undefined}
        error={fieldState.error?.message}
        focusRef={ref}
      >
        <Toggle label="Repeat weekly" value={isWeekly} onChange={onChange} />
      </FieldFrame>
      {isWeekly && <LastDayField name="untilDate" firstDate={startDate} />}
    </View>
  );
}

export function DateRangeCard(): ReactNode {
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
    <Card>
      <FieldFrame label="Starts">
        <DateTimeInput label="Start" value={start} onChange={changeStart} />
      </FieldFrame>
      <FieldFrame label="Ends" error={fieldState.error?.message} focusRef={ref}>
        <DateTimeInput label="End" value={end} onChange={setEnd} isInvalid={fieldState.invalid} />
        <TimeZoneNote />
      </FieldFrame>
      <RecurrenceFields startDate={start.date} />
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
