import Joi from 'joi';

import type { DisplaySettings } from '@/src/types/display';
import type { MenuItem } from '@/src/types/menu';
import type {
  Promotion,
  PromotionByKind,
  PromotionFields,
  PromotionKind,
} from '@/src/types/promotion';

export interface PromotionFormContext {
  displaySettings: DisplaySettings;
  itemsById: Map<string, MenuItem>;
  restaurantAddress: string;
}

/** `usePromotionEditor` takes one of these for each `PromotionKind`. */
export interface PromotionFormDefinition<TKind extends PromotionKind, TValues> {
  kind: TKind;
  createEmptyValues(formContext: PromotionFormContext, now: Date): TValues;
  createValues(promotion: PromotionByKind[TKind], formContext: PromotionFormContext): TValues;
  createSchema(formContext: PromotionFormContext): Joi.ObjectSchema<TValues>;
  buildFields(values: TValues, formContext: PromotionFormContext): PromotionFields<TKind>;
  /** Throws a `FieldError` for values that a draft may hold and a published record may not. */
  assertFieldsPublishable(fields: PromotionFields<TKind>, now: Date): void;
}

/** Returns the draft that `values` describe, or undefined while any field other than `title` is invalid. */
export function previewPromotion<TValues>(
  formDefinition: PromotionFormDefinition<PromotionKind, TValues>,
  values: TValues,
  formContext: PromotionFormContext,
): Promotion | undefined {
  const { value, error } = formDefinition
    .createSchema(formContext)
    .fork('title', () => Joi.any())
    .validate(values);
  return error
    ? undefined
    : {
        ...formDefinition.buildFields(value, formContext),
        id: '',
        restaurantId: '',
        status: 'draft',
        pushedAt: null,
      };
}
