import { daysInWeek, minutesInDay } from 'date-fns/constants';
import Joi from 'joi';

import { FieldError } from '@/src/lib/errors';
import { createImageValue, imageSchema } from '@/src/lib/images';
import { MAX_LENGTH } from '@/src/lib/limits';
import { restoreLocalDateTime } from '@/src/lib/promotions/recurrence';
import { hasEnded } from '@/src/lib/promotions/status';
import { countMinutesFromDate, getMinuteOfDay } from '@/src/lib/time/calendar';
import { convertToInstant } from '@/src/lib/time/zoned-time';
import { createRule, createTextSchema } from '@/src/lib/validation';
import type { ImageValue } from '@/src/types/image';
import type { Offer } from '@/src/types/promotion';
import type { LocalDate, LocalDateTime, LocalRange } from '@/src/types/time';

type DatedFields = Pick<
  Offer,
  'title' | 'description' | 'imageUrl' | 'startsAt' | 'endsAt' | 'recurrence'
>;

export interface DatedFormValues {
  title: string;
  description: string;
  image: ImageValue | null;
  start: LocalDateTime;
  end: LocalDateTime;
  isWeekly: boolean;
  untilDate: LocalDate | null;
}

export const titleSchema = createTextSchema(MAX_LENGTH.promotionTitle, 'Enter a title');

export function createDatedValues(fields: DatedFields, timeZone: string): DatedFormValues {
  return {
    title: fields.title,
    description: fields.description,
    image: createImageValue(fields.imageUrl),
    start: restoreLocalDateTime(fields.startsAt, fields.recurrence?.startTime, timeZone),
    end: restoreLocalDateTime(fields.endsAt, fields.recurrence?.endTime, timeZone),
    isWeekly: fields.recurrence !== null,
    untilDate: fields.recurrence?.untilDate ?? null,
  };
}

export function createEmptyDatedValues(range: LocalRange): DatedFormValues {
  return { title: '', description: '', image: null, ...range, isWeekly: false, untilDate: null };
}

export function buildDatedFields(values: DatedFormValues, timeZone: string): DatedFields {
  const { start, end, isWeekly, untilDate } = values;
  return {
    title: values.title,
    description: values.description,
    imageUrl: values.image?.uri ?? null,
    startsAt: convertToInstant(start, timeZone),
    endsAt: convertToInstant(end, timeZone),
    recurrence: isWeekly
      ? { frequency: 'weekly', startTime: start.time, endTime: end.time, untilDate }
      : null,
  };
}

function validateWeekly(isWeekly: boolean, { start, end }: DatedFormValues): string | undefined {
  const durationMinutes = countMinutesFromDate(start.date, end) - getMinuteOfDay(start.time);
  return isWeekly && durationMinutes > daysInWeek * minutesInDay
    ? 'To repeat weekly, it can last up to 7 days'
    : undefined;
}

function validateUntilDate(
  untilDate: LocalDate,
  { start, isWeekly }: DatedFormValues,
): string | undefined {
  return isWeekly && untilDate < start.date ? 'The last day cannot be before the start' : undefined;
}

export function createDatedSchemaKeys(timeZone: string): Joi.SchemaMap<DatedFormValues> {
  function validateEnd(end: LocalDateTime, { start }: DatedFormValues): string | undefined {
    const isOrdered = convertToInstant(end, timeZone) > convertToInstant(start, timeZone);
    return isOrdered ? undefined : 'The end must be after the start';
  }

  return {
    title: titleSchema,
    description: createTextSchema(MAX_LENGTH.promotionDescription),
    image: imageSchema,
    start: Joi.object(),
    end: Joi.object().custom(createRule(validateEnd)),
    isWeekly: Joi.boolean().custom(createRule(validateWeekly)),
    untilDate: Joi.string().allow(null).custom(createRule(validateUntilDate)),
  };
}

export function assertPromotionNotEnded(fields: DatedFields, now: Date): void {
  if (hasEnded(fields, now)) {
    throw new FieldError('end', 'This is already over. Choose a later end.');
  }
}
