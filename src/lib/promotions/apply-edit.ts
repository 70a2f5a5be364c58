import { RecordDeletedError, UserError } from '@/src/lib/errors';
import { assertNoConflict } from '@/src/lib/records/conflicts';
import type { Promotion, PromotionFields } from '@/src/types/promotion';

import { applyCurrentStatus, applyPublishedStatus } from './status';

export interface PromotionEdit {
  id: string;
  fields: PromotionFields;
  /** This is the record that the form started from, or undefined for a new record. */
  basePromotion: Promotion | undefined;
  /** If this is false, a new record becomes a draft and a stored one keeps its status. */
  shouldPublish: boolean;
  shouldOverwrite: boolean;
}

/** Returns the record that `edit` makes of `storedPromotion`, or throws if the two conflict. */
export function applyPromotionEdit(
  storedPromotion: Promotion | undefined,
  { id, fields, basePromotion, shouldPublish, shouldOverwrite }: PromotionEdit,
  restaurantId: string,
  now: Date,
): Promotion {
  if (basePromotion && !storedPromotion) throw new RecordDeletedError();
  if (storedPromotion?.status === 'cancelled') {
    throw new UserError('This event has been cancelled.');
  }

  const editedPromotion: Promotion = storedPromotion
    ? Object.assign({}, storedPromotion, fields)
    : { ...fields, id, restaurantId, status: 'draft', pushedAt: null };
  const promotion = shouldPublish
    ? applyPublishedStatus(editedPromotion, now)
    : applyCurrentStatus(editedPromotion, now);

  if (storedPromotion && !shouldOverwrite) {
    // Statuses are compared at `now`, so that an update by the status job is no conflict.
    assertNoConflict(
      applyCurrentStatus(storedPromotion, now),
      basePromotion && applyCurrentStatus(basePromotion, now),
      shouldPublish ? { ...fields, status: promotion.status } : fields,
    );
  }
  return promotion;
}
