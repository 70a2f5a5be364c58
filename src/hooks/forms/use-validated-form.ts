import { joiResolver } from '@hookform/resolvers/joi';
import type Joi from 'joi';
import { useEffect } from 'react';
import {
  useForm,
  type FieldValues,
  type Path,
  type UseFormProps,
  type UseFormReturn,
} from 'react-hook-form';

/** Pass this to `setValue`, which otherwise leaves `isDirty` unchanged and so stores no draft. */
export const SHOULD_DIRTY = { shouldDirty: true };

/** `createSchema` runs at each validation, so its rules see the latest records. */
export function useValidatedForm<TValues extends FieldValues>(
  createSchema: () => Joi.ObjectSchema<TValues>,
  formProps: Pick<UseFormProps<NoInfer<TValues>>, 'defaultValues' | 'values'>,
): UseFormReturn<TValues> {
  const form = useForm<TValues>({
    ...formProps,
    resolver: (values, resolverContext, options) =>
      joiResolver(createSchema())(values, resolverContext, options),
  });

  // An error can depend on another field, as `end` does on `start`, so each change validates all invalid fields again.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          const fieldNames = Object.keys(values) as Path<TValues>[];
          const invalidNames = fieldNames.filter((name) => form.getFieldState(name).invalid);
          if (invalidNames.length > 0) void form.trigger(invalidNames);
        },
      }),
    [form],
  );

  return form;
}
