import { partition } from 'es-toolkit/array';
import Joi from 'joi';

import { FieldError } from '@/src/lib/errors';
import { MAX_COUNT } from '@/src/lib/limits';
import {
  calculateEndsAt,
  hasAnyWindow,
  type HappyHourSchedule,
} from '@/src/lib/promotions/happy-hour-schedule';
import { hasEnded } from '@/src/lib/promotions/status';
import { convertToLocalDateTime } from '@/src/lib/time/zoned-time';
import { createRule } from '@/src/lib/validation';
import type { HappyHour, PromotionFields } from '@/src/types/promotion';
import type { LocalDate, LocalTime } from '@/src/types/time';

import { titleSchema } from './dated-form';
import type { PromotionFormContext, PromotionFormDefinition } from './form-definition';
import {
  buildHappyHourItem,
  createEntry,
  validateEntry,
  validatePercent,
  findSharedPercent,
  type HappyHourEntry,
} from './happy-hour-entry';

export interface HappyHourFormValues extends HappyHourSchedule {
  title: string;
  sharedPercent: string;
  entries: HappyHourEntry[];
}

const DEFAULT_PERCENT = '20';

function createEmptyValues(
  { displaySettings }: PromotionFormContext,
  now: Date,
): HappyHourFormValues {
  return {
    title: '',
    weekdays: [1, 2, 3, 4, 5],
    startTime: '15:00',
    endTime: '17:00',
    validFrom: convertToLocalDateTime(now, displaySettings.timeZone).date,
    validUntil: null,
    sharedPercent: DEFAULT_PERCENT,
    entries: [],
  };
}

function createValues(
  happyHour: HappyHour,
  { displaySettings }: PromotionFormContext,
): HappyHourFormValues {
  const { title, weekdays, startTime, endTime, validFrom, validUntil, items } = happyHour;
  const sharedPercent = findSharedPercent(items) || DEFAULT_PERCENT;
  const entries = items.map((item) => createEntry(item, sharedPercent, displaySettings));
  return { title, weekdays, startTime, endTime, validFrom, validUntil, sharedPercent, entries };
}

function validateEndTime(endTime: LocalTime, values: HappyHourFormValues): string | undefined {
  return endTime === values.startTime ? 'The end must differ from the start' : undefined;
}

function validateValidUntil(
  validUntil: LocalDate,
  values: HappyHourFormValues,
): string | undefined {
  if (validUntil < values.validFrom) return 'The last day cannot be before the first day';
  if (values.weekdays.length === 0 || hasAnyWindow(values)) return undefined;
  return 'None of the chosen days falls between these dates';
}

function validateSharedPercent(text: string, { entries }: HappyHourFormValues): string | undefined {
  return entries.some(({ mode }) => mode === 'shared') ? validatePercent(text) : undefined;
}

function createSchema({
  displaySettings,
  itemsById,
}: PromotionFormContext): Joi.ObjectSchema<HappyHourFormValues> {
  function validateValue(_value: string, entry: HappyHourEntry): string | undefined {
    const item = itemsById.get(entry.itemId);
    return item && validateEntry(entry, item, displaySettings);
  }

  const entrySchema = Joi.object<HappyHourEntry>({
    itemId: Joi.string(),
    mode: Joi.string(),
    value: Joi.custom(createRule(validateValue)),
  });
  return Joi.object({
    title: titleSchema,
    weekdays: Joi.array().min(1).messages({ 'array.min': 'Choose at least one day' }),
    startTime: Joi.string(),
    endTime: Joi.string().custom(createRule(validateEndTime)),
    validFrom: Joi.string(),
    validUntil: Joi.string().allow(null).custom(createRule(validateValidUntil)),
    sharedPercent: Joi.custom(createRule(validateSharedPercent)),
    entries: Joi.array()
      .items(entrySchema)
      .max(MAX_COUNT.promotionItems)
      .messages({ 'array.max': 'Choose up to {#limit} items' }),
  });
}

function buildFields(
  { sharedPercent, entries, ...values }: HappyHourFormValues,
  { displaySettings, itemsById }: PromotionFormContext,
): PromotionFields<'happyHour'> {
  // Shared entries come first, because `findSharedPercent` resolves a tie by the stored order.
  const sortedEntries = partition(entries, ({ mode }) => mode === 'shared').flat();
  return {
    ...values,
    kind: 'happyHour',
    items: sortedEntries
      .filter(({ itemId }) => itemsById.has(itemId))
      .map((entry) => buildHappyHourItem(entry, sharedPercent, displaySettings)),
    endsAt: calculateEndsAt(values, displaySettings.timeZone),
  };
}

function assertFieldsPublishable(fields: PromotionFields<'happyHour'>, now: Date): void {
  if (fields.items.length === 0) throw new FieldError('entries', 'Choose at least one item');
  if (hasEnded(fields, now)) {
    throw new FieldError('validUntil', 'This is already over. Choose a later last day.');
  }
}

export const happyHourForm: PromotionFormDefinition<'happyHour', HappyHourFormValues> = {
  kind: 'happyHour',
  createEmptyValues,
  createValues,
  createSchema,
  buildFields,
  assertFieldsPublishable,
};
