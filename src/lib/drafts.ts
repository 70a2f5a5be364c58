import { millisecondsInDay } from 'date-fns/constants';
import { omitBy } from 'es-toolkit/object';

import type { Instant } from '@/src/types/time';

import { isImageValue } from './images';
import { UNUSED_IMAGE_RETENTION_DAYS } from './limits';

/** A draft is the unsaved state of a form. */
export interface FormDraft {
  /** A draft from an earlier format can lack fields, which then take the values of `baseRecord`. */
  values: Record<string, unknown>;
  /** This is the record that the form started from. A new record and a format 1 draft have none. */
  baseRecord?: unknown;
  /** A new record is saved under this id, so a retry after a restart creates no duplicate. */
  recordId: string;
  /** This is true from the start of a save until the app knows its outcome. */
  isSubmitted: boolean;
  createdAt: Instant;
}

export interface Format1Draft extends Pick<FormDraft, 'recordId' | 'createdAt'> {
  changedValues: Record<string, unknown>;
}

/** This is one day less than the retention, which allows for the time until the draft is saved. */
const MAX_DRAFT_IMAGE_AGE_MS = (UNUSED_IMAGE_RETENTION_DAYS - 1) * millisecondsInDay;

export function migrateFormat1Draft({
  changedValues,
  recordId,
  createdAt,
}: Format1Draft): FormDraft {
  const values = { ...changedValues };
  if (Array.isArray(values.itemIds)) values.scope = values.itemIds.length > 0 ? 'items' : null;
  if (values.entries) values.sharedMode = 'percent';
  return { values, recordId, createdAt, isSubmitted: false };
}

/** Omits images that `deleteUnusedImages` may have deleted. */
export function getRestorableValues(draft: FormDraft, now: Date): Record<string, unknown> {
  const areImagesStored = now.getTime() - draft.createdAt < MAX_DRAFT_IMAGE_AGE_MS;
  return areImagesStored ? draft.values : omitBy(draft.values, isImageValue);
}
