import { mapValues } from 'es-toolkit/object';
import Joi from 'joi';

import { MAX_COUNT } from '@/src/lib/limits';
import { weeklyScheduleSchemaKeys } from '@/src/lib/time/weekly-schedule-schema';
import { createRule } from '@/src/lib/validation';
import type { MenuCategory } from '@/src/types/menu';
import type { WeeklySchedule } from '@/src/types/time';

import { CATEGORY_LIMIT_MESSAGE, categoryNameSchema, findCategoryByName } from './categories';

export interface CategoryFormValues extends WeeklySchedule {
  name: string;
  hasServingHours: boolean;
}

const DEFAULT_SERVING_HOURS: WeeklySchedule = {
  weekdays: [0, 1, 2, 3, 4, 5, 6],
  startTime: '12:00',
  endTime: '15:00',
};

export function createCategoryValues(category: MenuCategory | undefined): CategoryFormValues {
  return {
    name: category?.name ?? '',
    hasServingHours: Boolean(category?.servingHours),
    ...(category?.servingHours ?? DEFAULT_SERVING_HOURS),
  };
}

export function buildCategoryFields({
  name,
  hasServingHours,
  ...servingHours
}: CategoryFormValues): Pick<MenuCategory, 'name' | 'servingHours'> {
  return { name, servingHours: hasServingHours ? servingHours : null };
}

/** `otherCategories` excludes the category that is being edited. */
export function createCategorySchema(
  otherCategories: MenuCategory[],
): Joi.ObjectSchema<CategoryFormValues> {
  function validateName(name: string): string | undefined {
    if (findCategoryByName(otherCategories, name)) return 'You already have this category';
    return otherCategories.length >= MAX_COUNT.categories ? CATEGORY_LIMIT_MESSAGE : undefined;
  }

  return Joi.object({
    name: categoryNameSchema.custom(createRule(validateName)),
    hasServingHours: Joi.boolean(),
    ...mapValues(weeklyScheduleSchemaKeys, (schema) =>
      Joi.when('hasServingHours', { is: true, then: schema }),
    ),
  });
}
