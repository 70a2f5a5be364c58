import Joi from 'joi';

import { FieldError } from '@/src/lib/errors';
import { MAX_COUNT, MAX_LENGTH, MAX_OFFER_PERCENT } from '@/src/lib/limits';
import { formatPrice, formatPriceInput } from '@/src/lib/money/format-price';
import { parseValidPrice, validatePrice } from '@/src/lib/money/price-input';
import { addLocalDays } from '@/src/lib/time/calendar';
import { convertToLocalDateTime } from '@/src/lib/time/zoned-time';
import { createRule, createTextSchema, parseInteger, validateInteger } from '@/src/lib/validation';
import type { DiscountType, Offer, OfferScope, PromotionFields } from '@/src/types/promotion';

import {
  assertPromotionNotEnded,
  buildDatedFields,
  createDatedSchemaKeys,
  createDatedValues,
  createEmptyDatedValues,
  type DatedFormValues,
} from './dated-form';
import type { PromotionFormContext, PromotionFormDefinition } from './form-definition';

/**
 * `percent`, `amount` and `discountText` are separate, so changing `discountType` keeps each input.
 */
export interface OfferFormValues extends DatedFormValues {
  discountType: DiscountType;
  percent: string;
  amount: string;
  discountText: string;
  scope: OfferScope | null;
  itemIds: string[];
  terms: string;
}

const DEFAULT_DURATION_DAYS = 7;
const DISCOUNT_FIELD_NAMES = {
  percent: 'percent',
  amount: 'amount',
  text: 'discountText',
} as const;
/** A blank discount is valid in a draft, and `assertFieldsPublishable` rejects it otherwise. */
const discountSchema = Joi.string().trim().allow('');

function createEmptyValues({ displaySettings }: PromotionFormContext, now: Date): OfferFormValues {
  const start = convertToLocalDateTime(now, displaySettings.timeZone);
  return {
    ...createEmptyDatedValues({
      start,
      end: { date: addLocalDays(start.date, DEFAULT_DURATION_DAYS - 1), time: '23:59' },
    }),
    discountType: 'percent',
    percent: '',
    amount: '',
    discountText: '',
    scope: 'menu',
    itemIds: [],
    terms: '',
  };
}

function createValues(offer: Offer, { displaySettings }: PromotionFormContext): OfferFormValues {
  const { discountType, discountValue, discountText, scope, itemIds, terms } = offer;
  return {
    ...createDatedValues(offer, displaySettings.timeZone),
    discountType,
    percent: discountType === 'percent' ? String(discountValue ?? '') : '',
    amount:
      discountType === 'amount' && discountValue
        ? formatPriceInput(discountValue, displaySettings)
        : '',
    discountText: discountText ?? '',
    scope,
    itemIds,
    terms,
  };
}

function createSchema({
  displaySettings,
  itemsById,
}: PromotionFormContext): Joi.ObjectSchema<OfferFormValues> {
  const listPrices = (itemIds: string[]): number[] =>
    itemIds.flatMap((itemId) => itemsById.get(itemId)?.priceCents ?? []);

  function validateAmount(text: string, { scope, itemIds }: OfferFormValues): string | undefined {
    return validatePrice(text, displaySettings, (amountCents) => {
      if (amountCents === 0) return 'Enter an amount above zero';
      const prices = scope === 'items' ? listPrices(itemIds) : [];
      const highestPrice = Math.max(...prices);
      if (prices.length === 0 || amountCents < highestPrice) return undefined;
      return `Must be less than ${formatPrice(highestPrice, displaySettings)}, the highest item price`;
    });
  }

  return Joi.object({
    ...createDatedSchemaKeys(displaySettings.timeZone),
    discountType: Joi.string(),
    percent: Joi.when('discountType', {
      is: 'percent',
      then: discountSchema.custom(
        createRule((text: string) => validateInteger(text, MAX_OFFER_PERCENT)),
      ),
    }),
    amount: Joi.when('discountType', {
      is: 'amount',
      then: discountSchema.custom(createRule(validateAmount)),
    }),
    discountText: Joi.when('discountType', {
      is: 'text',
      then: createTextSchema(MAX_LENGTH.discountText),
    }),
    scope: Joi.any(),
    itemIds: Joi.array()
      .items(Joi.string())
      .max(MAX_COUNT.promotionItems)
      .messages({ 'array.max': 'Choose up to {#limit} items' }),
    terms: createTextSchema(MAX_LENGTH.terms),
  });
}

function parseDiscountValue(
  values: OfferFormValues,
  { displaySettings }: PromotionFormContext,
): number | null {
  if (values[DISCOUNT_FIELD_NAMES[values.discountType]] === '') return null;
  if (values.discountType === 'percent') return parseInteger(values.percent);
  return values.discountType === 'amount' ? parseValidPrice(values.amount, displaySettings) : null;
}

function buildFields(
  values: OfferFormValues,
  formContext: PromotionFormContext,
): PromotionFields<'offer'> {
  return {
    ...buildDatedFields(values, formContext.displaySettings.timeZone),
    kind: 'offer',
    discountType: values.discountType,
    discountValue: parseDiscountValue(values, formContext),
    discountText: values.discountType === 'text' ? values.discountText || null : null,
    scope: values.scope,
    itemIds:
      values.scope === 'items'
        ? values.itemIds.filter((itemId) => formContext.itemsById.has(itemId))
        : [],
    terms: values.terms,
  };
}

function assertFieldsPublishable(fields: PromotionFields<'offer'>, now: Date): void {
  if (fields.discountValue === null && fields.discountText === null) {
    throw new FieldError(DISCOUNT_FIELD_NAMES[fields.discountType], 'Enter the discount');
  }
  if (fields.scope === null) throw new FieldError('scope', 'Choose what the offer applies to');
  if (fields.scope === 'items' && fields.itemIds.length === 0) {
    throw new FieldError('itemIds', 'Choose at least one item');
  }
  assertPromotionNotEnded(fields, now);
}

export const offerForm: PromotionFormDefinition<'offer', OfferFormValues> = {
  kind: 'offer',
  createEmptyValues,
  createValues,
  createSchema,
  buildFields,
  assertFieldsPublishable,
};
