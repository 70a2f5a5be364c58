import { partition } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';
import Joi from 'joi';

import { FieldError } from '@/src/lib/errors';
import { MAX_COUNT } from '@/src/lib/limits';
import {
  calculateEndsAt,
  hasAnyWindow,
  type HappyHourSchedule,
} from '@/src/lib/promotions/happy-hour-schedule';
import { hasEnded } from '@/src/lib/promotions/status';
import { weeklyScheduleSchemaKeys } from '@/src/lib/time/weekly-schedule-schema';
import { convertToLocalDateTime } from '@/src/lib/time/zoned-time';
import { createRule } from '@/src/lib/validation';
import type { HappyHour, PromotionFields } from '@/src/types/promotion';
import type { LocalDate } from '@/src/types/time';

import { titleSchema } from './dated-form';
import type { PromotionFormContext, PromotionFormDefinition } from './form-definition';
import {
  buildHappyHourItem,
  createEntryValues,
  DEFAULT_SHARED_DISCOUNT,
  resolveEntry,
  validateEntry,
  type HappyHourEntry,
  type SharedDiscount,
} from './happy-hour-entry';

export interface HappyHourFormValues extends HappyHourSchedule, SharedDiscount {
  title: string;
  entries: HappyHourEntry[];
}

function createEmptyValues(
  { displaySettings }: PromotionFormContext,
  now: Date,
): HappyHourFormValues {
  return {
    ...DEFAULT_SHARED_DISCOUNT,
    title: '',
    weekdays: [1, 2, 3, 4, 5],
    startTime: '15:00',
    endTime: '17:00',
    validFrom: convertToLocalDateTime(now, displaySettings.timeZone).date,
    validUntil: null,
    entries: [],
  };
}

const UNCONVERTED_FIELD_NAMES = [
  'title',
  'weekdays',
  'startTime',
  'endTime',
  'validFrom',
  'validUntil',
] as const;

function createValues(
  happyHour: HappyHour,
  { displaySettings }: PromotionFormContext,
): HappyHourFormValues {
  return {
    ...pick(happyHour, UNCONVERTED_FIELD_NAMES),
    ...createEntryValues(happyHour.items, displaySettings),
  };
}

function validateValidUntil(
  validUntil: LocalDate,
  values: HappyHourFormValues,
): string | undefined {
  if (validUntil < values.validFrom) return 'The last day cannot be before the first day';
  if (values.weekdays.length === 0 || hasAnyWindow(values)) return undefined;
  return 'None of the chosen days falls between these dates';
}

function createSchema({
  displaySettings,
  itemsById,
}: PromotionFormContext): Joi.ObjectSchema<HappyHourFormValues> {
  function validateLinkedEntry(entry: HappyHourEntry): string | undefined {
    const item = itemsById.get(entry.itemId);
    return item && validateEntry(entry, item, displaySettings);
  }

  function validateSharedDiscount(_text: string, values: HappyHourFormValues): string | undefined {
    return values.entries
      .filter(({ mode }) => mode === 'shared')
      .map((entry) => validateLinkedEntry(resolveEntry(entry, values)))
      .find(Boolean);
  }

  const sharedDiscountSchema = Joi.custom(createRule(validateSharedDiscount));
  const entrySchema = Joi.object<HappyHourEntry>({
    itemId: Joi.string(),
    mode: Joi.string(),
    value: Joi.custom(
      createRule((_value: string, entry: HappyHourEntry) => validateLinkedEntry(entry)),
    ),
  });

  return Joi.object({
    ...weeklyScheduleSchemaKeys,
    title: titleSchema,
    validFrom: Joi.string(),
    validUntil: Joi.string().allow(null).custom(createRule(validateValidUntil)),
    sharedMode: Joi.string(),
    sharedPercent: Joi.when('sharedMode', { is: 'percent', then: sharedDiscountSchema }),
    sharedPrice: Joi.when('sharedMode', { is: 'price', then: sharedDiscountSchema }),
    entries: Joi.array()
      .items(entrySchema)
      .max(MAX_COUNT.promotionItems)
      .messages({ 'array.max': 'Choose up to {#limit} items' }),
  });
}

function buildFields(
  values: HappyHourFormValues,
  { displaySettings, itemsById }: PromotionFormContext,
): PromotionFields<'happyHour'> {
  // Shared entries come first, because `createEntryValues` resolves a tie by the stored order.
  const sortedEntries = partition(values.entries, ({ mode }) => mode === 'shared').flat();
  return {
    ...pick(values, UNCONVERTED_FIELD_NAMES),
    kind: 'happyHour',
    items: sortedEntries
      .filter(({ itemId }) => itemsById.has(itemId))
      .map((entry) => buildHappyHourItem(resolveEntry(entry, values), displaySettings)),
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
