import type Joi from 'joi';

import type { DisplaySettings } from '@/src/types/display';
import type { MenuItem } from '@/src/types/menu';
import type { PromotionByKind, PromotionFields, PromotionKind } from '@/src/types/promotion';

export interface PromotionFormContext {
  display: DisplaySettings;
  itemsById: Map<string, MenuItem>;
  restaurantAddress: string;
}

/** What differs between the editors of the three kinds. */
export interface PromotionFormDefinition<TKind extends PromotionKind, TValues> {
  kind: TKind;
  createEmptyValues(context: PromotionFormContext, now: Date): TValues;
  createValues(promotion: PromotionByKind[TKind], context: PromotionFormContext): TValues;
  createSchema(context: PromotionFormContext): Joi.ObjectSchema<TValues>;
  buildFields(values: TValues, context: PromotionFormContext): PromotionFields<TKind>;
  /** Throws a `FieldError` for values that a draft may hold and a published record may not. */
  assertPublishable(fields: PromotionFields<TKind>, now: Date): void;
}
