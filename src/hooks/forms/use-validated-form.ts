import { joiResolver } from '@hookform/resolvers/joi';
import type Joi from 'joi';
import { useEffect } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type SubmitErrorHandler,
  type UseFormReturn,
} from 'react-hook-form';

import { useAction, type ActionRunner } from '@/src/hooks/use-action';
import { FieldError } from '@/src/lib/errors';

export interface ValidatedForm<TValues extends FieldValues> extends ActionRunner {
  form: UseFormReturn<TValues>;
  /** Validates, then runs `onValid` as an action. A `FieldError` from it is shown at its field. */
  submitForm(
    actionName: string,
    onValid: (values: TValues) => Promise<void>,
    onInvalid?: SubmitErrorHandler<TValues>,
  ): void;
}

/** `createSchema` runs at each validation, so its rules see the latest records. */
export function useValidatedForm<TValues extends FieldValues>(
  defaultValues: TValues,
  createSchema: () => Joi.ObjectSchema<TValues>,
): ValidatedForm<TValues> {
  const { pendingAction, runAction } = useAction();
  const form = useForm<TValues>({
    defaultValues: defaultValues as DefaultValues<TValues>,
    resolver: (values, context, options) => joiResolver(createSchema())(values, context, options),
  });

  // An error can depend on other fields, such as an end on its start, so any change re-checks it.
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

  const submitForm: ValidatedForm<TValues>['submitForm'] = (actionName, onValid, onInvalid) => {
    runAction(actionName, async () => {
      try {
        await form.handleSubmit((values) => onValid(values), onInvalid)();
      } catch (error) {
        if (!(error instanceof FieldError)) throw error;
        form.setError(
          error.fieldName as Path<TValues>,
          { message: error.message },
          { shouldFocus: true },
        );
      }
    });
  };

  return { form, pendingAction, runAction, submitForm };
}
