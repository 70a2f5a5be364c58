import { isEqual } from 'es-toolkit/predicate';
import { useEffect, useRef, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { pickChangedFields } from '@/src/lib/changed-fields';

/**
 * The fields that differ from `savedValues`. When another device changes the record, fields that
 * the owner has not touched follow it.
 */
export function useChangedValues<TValues extends FieldValues>(
  form: UseFormReturn<TValues>,
  savedValues: TValues,
): Partial<TValues> {
  const baseValues = useRef(savedValues);
  const [changedValues, setChangedValues] = useState<Partial<TValues>>({});

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => setChangedValues(pickChangedFields(baseValues.current, values)),
      }),
    [form],
  );

  useEffect(() => {
    if (isEqual(baseValues.current, savedValues)) return;
    const ownChanges = pickChangedFields(baseValues.current, form.getValues());
    baseValues.current = savedValues;
    form.reset({ ...savedValues, ...ownChanges }, { keepErrors: true, keepFieldsRef: true });
  }, [form, savedValues]);

  return changedValues;
}
