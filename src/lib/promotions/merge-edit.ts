import { pickChangedFields } from '@/src/lib/changed-fields';
import { RecordDeletedError, UserError } from '@/src/lib/errors';
import type { Promotion, PromotionFields, PromotionKind } from '@/src/types/promotion';

import { getPromotionStatus, getPublishedStatus } from './status';

export interface PromotionEdit {
  kind: PromotionKind;
  id: string;
  restaurantId: string;
  fields: PromotionFields;
  /** The fields before the owner's changes. Undefined for a new record. */
  originalFields: PromotionFields | undefined;
  /** If false, a new record is a draft, and a draft, archived or paused one stays so. */
  shouldPublish: boolean;
}

/** Applies only the changed fields to `stored`, so that another device's other changes survive. */
export function mergePromotionEdit(
  stored: Promotion | undefined,
  edit: PromotionEdit,
  now: Date,
): Promotion {
  const { id, restaurantId, fields, originalFields, shouldPublish } = edit;
  if (originalFields && !stored) throw new RecordDeletedError();
  if (stored?.status === 'cancelled') throw new UserError('This event has been cancelled.');

  const base = stored ?? { id, restaurantId, pushedAt: null };
  // A new record replaces whatever a timed-out attempt stored, including its status.
  const changes = originalFields
    ? pickChangedFields(originalFields, fields)
    : { ...fields, status: 'draft' };
  const merged = { ...base, ...changes } as Promotion;
  const status = shouldPublish ? getPublishedStatus(merged, now) : getPromotionStatus(merged, now);
  return { ...merged, status } as Promotion;
}
