import Joi from 'joi';

import { createRule } from '@/src/lib/validation';
import type { LocalTime, WeeklySchedule } from '@/src/types/time';

function validateEndTime(endTime: LocalTime, { startTime }: WeeklySchedule): string | undefined {
  return endTime === startTime ? 'The end must differ from the start' : undefined;
}

export const weeklyScheduleSchemaKeys = {
  weekdays: Joi.array().min(1).messages({ 'array.min': 'Choose at least one day' }),
  startTime: Joi.string(),
  endTime: Joi.string().custom(createRule(validateEndTime)),
};
