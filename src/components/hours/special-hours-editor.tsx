import { compact } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';

import { updateSpecialHours } from '@/src/api/restaurant';
import { ToggleField } from '@/src/components/form/choice-fields';
import { WallClockInput } from '@/src/components/form/date-time-input';
import { EditorScreen } from '@/src/components/form/editor-screen';
import { FieldFrame } from '@/src/components/form/field-frame';
import { TextField } from '@/src/components/form/text-field';
import { SubmitButton, WriteButton } from '@/src/components/form/write-buttons';
import { Card } from '@/src/components/ui/card';
import { useEditor } from '@/src/hooks/forms/use-editor';
import { SHOULD_DIRTY } from '@/src/hooks/forms/use-validated-form';
import { useExclusiveMutation } from '@/src/hooks/use-exclusive-mutation';
import { useNow } from '@/src/hooks/use-now';
import { MAX_LENGTH } from '@/src/lib/limits';
import { getBusinessDate } from '@/src/lib/restaurant/opening-state';
import {
  buildSpecialHours,
  createSpecialHoursSchema,
  createSpecialHoursValues,
  type SpecialHoursFormValues,
} from '@/src/lib/restaurant/special-hours-form';
import { addLocalDays, countDaysBetween } from '@/src/lib/time/calendar';
import { useApiClient } from '@/src/providers/account-provider';
import { useRestaurant } from '@/src/providers/restaurant-provider';
import type { SpecialHours } from '@/src/types/restaurant';
import type { LocalDate } from '@/src/types/time';

import { PeriodsInput } from './periods-input';
import { useClosureConfirmation } from './use-closure-confirmation';

function SpecialHoursFields(): ReactNode {
  const { control, setValue } = useFormContext<SpecialHoursFormValues>();
  const [startDate, isClosed] = useWatch({ control, name: ['startDate', 'isClosed'] });
  const { field: endDateField, fieldState: endDateState } = useController({
    control,
    name: 'endDate',
  });
  const { field: periodsField, fieldState: periodsState } = useController({
    control,
    name: 'periods',
  });

  function changeStartDate(newStartDate: LocalDate): void {
    endDateField.onChange(
      addLocalDays(newStartDate, Math.max(0, countDaysBetween(startDate, endDateField.value))),
    );
    setValue('startDate', newStartDate, SHOULD_DIRTY);
  }

  return (
    <Card>
      <FieldFrame label="First day">
        <WallClockInput
          mode="date"
          label="First day"
          value={startDate}
          onChange={changeStartDate}
        />
      </FieldFrame>
      <FieldFrame label="Last day" error={endDateState.error?.message}>
        <WallClockInput
          mode="date"
          label="Last day"
          value={endDateField.value}
          onChange={endDateField.onChange}
          isInvalid={endDateState.invalid}
        />
      </FieldFrame>
      <ToggleField name="isClosed" label="Closed all day" />
      {!isClosed && (
        <FieldFrame label="Hours on each of these days" error={periodsState.error?.message}>
          <PeriodsInput
            dayName="each day"
            periods={periodsField.value}
            onChange={periodsField.onChange}
          />
        </FieldFrame>
      )}
      <TextField
        name="note"
        label="Note for diners"
        placeholder="Christmas holidays"
        counterLimit={MAX_LENGTH.specialHoursNote}
      />
    </Card>
  );
}

export function SpecialHoursEditor({
  entry,
  isDeleted,
}: {
  entry: SpecialHours | undefined;
  isDeleted: boolean;
}): ReactNode {
  const client = useApiClient();
  const today = getBusinessDate(useRestaurant(), useNow());
  const confirmClosure = useClosureConfirmation();

  const editor = useEditor({
    draftKey: `specialHours/${entry?.startDate ?? 'new'}`,
    record: entry,
    createValues: (record) => createSpecialHoursValues(record, today),
    createSchema: () => createSpecialHoursSchema(today),
    async saveValues({ values, baseRecord, shouldOverwrite }) {
      const newEntry = buildSpecialHours(values);
      if (!(await confirmClosure(newEntry))) return undefined;
      await updateSpecialHours(client, {
        removedEntries: compact([shouldOverwrite ? entry : baseRecord]),
        addedEntries: [newEntry],
      });
      return { message: values.isClosed ? 'Closure saved' : 'Special hours saved' };
    },
  });

  const deleteMutation = useExclusiveMutation({
    mutationKey: editor.mutationKey,
    mutationFn: () =>
      updateSpecialHours(client, { removedEntries: compact([entry]), addedEntries: [] }),
    onSuccess: () => editor.closeEditor({ message: 'Your usual hours apply again' }),
  });

  return (
    <EditorScreen
      title={entry ? 'Edit dates' : 'Add dates'}
      editor={editor}
      isDeleted={isDeleted}
      footer={<SubmitButton label="Save" isLoading={editor.isSaving} onPress={editor.submitForm} />}
    >
      <SpecialHoursFields />
      {entry && (
        <WriteButton
          label="Remove these dates"
          variant="destructiveLink"
          isLoading={deleteMutation.isPending}
          onPress={deleteMutation.mutate}
        />
      )}
    </EditorScreen>
  );
}
