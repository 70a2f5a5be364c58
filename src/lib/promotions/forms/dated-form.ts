import Joi from 'joi';

import { FieldError } from '@/src/lib/errors';
import { createImageValue, imageSchema } from '@/src/lib/images';
import { MAX_LENGTH } from '@/src/lib/limits';
import { hasEnded } from '@/src/lib/promotions/status';
import { convertToInstant, convertToLocalDateTime } from '@/src/lib/time/zoned-time';
import { createRule, createTextSchema } from '@/src/lib/validation';
import type { ImageValue } from '@/src/types/image';
import type { Offer } from '@/src/types/promotion';
import type { LocalDateTime } from '@/src/types/time';

type DatedFields = Pick<Offer, 'title' | 'description' | 'imageUrl' | 'startsAt' | 'endsAt'>;

export interface DatedFormValues {
  title: string;
  description: string;
  image: ImageValue | null;
  start: LocalDateTime;
  end: LocalDateTime;
}

export const titleSchema = createTextSchema(MAX_LENGTH.promotionTitle, 'Enter a title');

export function createDatedValues(fields: DatedFields, timeZone: string): DatedFormValues {
  return {
    title: fields.title,
    description: fields.description,
    image: createImageValue(fields.imageUrl),
    start: convertToLocalDateTime(fields.startsAt, timeZone),
    end: convertToLocalDateTime(fields.endsAt, timeZone),
  };
}

export function buildDatedFields(values: DatedFormValues, timeZone: string): DatedFields {
  return {
    title: values.title,
    description: values.description,
    imageUrl: values.image?.uri ?? null,
    startsAt: convertToInstant(values.start, timeZone),
    endsAt: convertToInstant(values.end, timeZone),
  };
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
  };
}

export function assertPromotionNotEnded(fields: DatedFields, now: Date): void {
  if (hasEnded(fields, now)) {
    throw new FieldError('end', 'This is already over. Choose a later end.');
  }
}
