import { sortBy } from 'es-toolkit/array';
import Joi from 'joi';

import { MAX_LENGTH } from '@/src/lib/limits';
import { addLocalDays } from '@/src/lib/time/calendar';
import { createRule, createTextSchema } from '@/src/lib/validation';
import type { SpecialHours, TimePeriod } from '@/src/types/restaurant';
import type { LocalDate } from '@/src/types/time';

import { DEFAULT_PERIOD, hasOverlappingPeriods } from './opening-hours';

/** `periods` keeps its values while `isClosed` is true, so that switching back restores them. */
export interface SpecialHoursFormValues extends SpecialHours {
  isClosed: boolean;
}

export function createSpecialHoursValues(
  entry: SpecialHours | undefined,
  today: LocalDate,
): SpecialHoursFormValues {
  const tomorrow = addLocalDays(today, 1);
  const { periods, ...fields } = entry ?? {
    startDate: tomorrow,
    endDate: tomorrow,
    periods: [],
    note: '',
  };
  return {
    ...fields,
    isClosed: periods.length === 0,
    periods: periods.length > 0 ? periods : [DEFAULT_PERIOD],
  };
}

export function buildSpecialHours({
  isClosed,
  periods,
  ...fields
}: SpecialHoursFormValues): SpecialHours {
  return { ...fields, periods: isClosed ? [] : sortBy(periods, ['open']) };
}

export function createSpecialHoursSchema(
  today: LocalDate,
): Joi.ObjectSchema<SpecialHoursFormValues> {
  function validateEndDate(
    endDate: LocalDate,
    { startDate }: SpecialHoursFormValues,
  ): string | undefined {
    if (endDate < startDate) return 'The last day cannot be before the first day';
    return endDate < today ? 'These dates are already over' : undefined;
  }

  function validatePeriods(
    periods: TimePeriod[],
    { isClosed }: SpecialHoursFormValues,
  ): string | undefined {
    return !isClosed && hasOverlappingPeriods(periods) ? 'Two periods overlap' : undefined;
  }

  return Joi.object({
    startDate: Joi.string(),
    endDate: Joi.string().custom(createRule(validateEndDate)),
    isClosed: Joi.boolean(),
    periods: Joi.array().custom(createRule(validatePeriods)),
    note: createTextSchema(MAX_LENGTH.specialHoursNote),
  });
}
