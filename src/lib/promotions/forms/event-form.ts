import Joi from 'joi';

import { MAX_COUNT, MAX_LENGTH } from '@/src/lib/limits';
import { addLocalDays } from '@/src/lib/time/calendar';
import { convertToLocal } from '@/src/lib/time/zoned-time';
import {
  createRule,
  createTextSchema,
  findWholeNumberProblem,
  parseWholeNumber,
} from '@/src/lib/validation';
import type { EventCategory, PromotionFields, RestaurantEvent } from '@/src/types/promotion';

import {
  assertNotEnded,
  buildDatedFields,
  createDatedSchemaKeys,
  createDatedValues,
  type DatedFormValues,
} from './dated-form';
import type { PromotionFormContext, PromotionFormDefinition } from './form-definition';

export interface EventFormValues extends DatedFormValues {
  category: EventCategory;
  venue: string;
  capacity: string;
}

function createEmptyValues(context: PromotionFormContext, now: Date): EventFormValues {
  const tomorrow = addLocalDays(convertToLocal(now, context.display.timeZone).date, 1);
  return {
    title: '',
    description: '',
    image: null,
    start: { date: tomorrow, time: '19:00' },
    end: { date: tomorrow, time: '22:00' },
    category: 'gathering',
    venue: context.restaurantAddress,
    capacity: '',
  };
}

function createValues(event: RestaurantEvent, { display }: PromotionFormContext): EventFormValues {
  return {
    ...createDatedValues(event, display.timeZone),
    category: event.category,
    venue: event.venue,
    capacity: event.capacity?.toString() ?? '',
  };
}

function createSchema({ display }: PromotionFormContext): Joi.ObjectSchema<EventFormValues> {
  return Joi.object({
    ...createDatedSchemaKeys(display.timeZone),
    category: Joi.string(),
    venue: createTextSchema(MAX_LENGTH.address, 'Enter the venue'),
    capacity: Joi.string()
      .trim()
      .allow('')
      .custom(createRule((text: string) => findWholeNumberProblem(text, MAX_COUNT.eventCapacity))),
  });
}

function buildFields(
  values: EventFormValues,
  { display }: PromotionFormContext,
): PromotionFields<'event'> {
  return {
    ...buildDatedFields(values, display.timeZone),
    kind: 'event',
    category: values.category,
    venue: values.venue,
    capacity: values.capacity === '' ? null : parseWholeNumber(values.capacity),
  };
}

export const eventForm: PromotionFormDefinition<'event', EventFormValues> = {
  kind: 'event',
  createEmptyValues,
  createValues,
  createSchema,
  buildFields,
  assertPublishable: assertNotEnded,
};
