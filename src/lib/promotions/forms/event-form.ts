import Joi from 'joi';

import { MAX_COUNT, MAX_LENGTH } from '@/src/lib/limits';
import { addLocalDays } from '@/src/lib/time/calendar';
import { convertToLocalDateTime } from '@/src/lib/time/zoned-time';
import { createRule, createTextSchema, parseInteger, validateInteger } from '@/src/lib/validation';
import type { EventCategory, PromotionFields, RestaurantEvent } from '@/src/types/promotion';

import {
  assertPromotionNotEnded,
  buildDatedFields,
  createDatedSchemaKeys,
  createDatedValues,
  createEmptyDatedValues,
  type DatedFormValues,
} from './dated-form';
import type { PromotionFormContext, PromotionFormDefinition } from './form-definition';

export interface EventFormValues extends DatedFormValues {
  category: EventCategory;
  venue: string;
  capacity: string;
}

function createEmptyValues(formContext: PromotionFormContext, now: Date): EventFormValues {
  const tomorrow = addLocalDays(
    convertToLocalDateTime(now, formContext.displaySettings.timeZone).date,
    1,
  );
  return {
    ...createEmptyDatedValues({
      start: { date: tomorrow, time: '19:00' },
      end: { date: tomorrow, time: '22:00' },
    }),
    category: 'gathering',
    venue: formContext.restaurantAddress,
    capacity: '',
  };
}

function createValues(
  event: RestaurantEvent,
  { displaySettings }: PromotionFormContext,
): EventFormValues {
  return {
    ...createDatedValues(event, displaySettings.timeZone),
    category: event.category,
    venue: event.venue,
    capacity: event.capacity?.toString() ?? '',
  };
}

function createSchema({
  displaySettings,
}: PromotionFormContext): Joi.ObjectSchema<EventFormValues> {
  return Joi.object({
    ...createDatedSchemaKeys(displaySettings.timeZone),
    category: Joi.string(),
    venue: createTextSchema(MAX_LENGTH.address),
    capacity: Joi.string()
      .trim()
      .allow('')
      .custom(createRule((text: string) => validateInteger(text, MAX_COUNT.eventCapacity))),
  });
}

function buildFields(
  values: EventFormValues,
  { displaySettings, restaurantAddress }: PromotionFormContext,
): PromotionFields<'event'> {
  return {
    ...buildDatedFields(values, displaySettings.timeZone),
    kind: 'event',
    category: values.category,
    venue: values.venue || restaurantAddress,
    capacity: values.capacity === '' ? null : parseInteger(values.capacity),
  };
}

export const eventForm: PromotionFormDefinition<'event', EventFormValues> = {
  kind: 'event',
  createEmptyValues,
  createValues,
  createSchema,
  buildFields,
  assertFieldsPublishable: assertPromotionNotEnded,
};
