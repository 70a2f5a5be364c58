import { millisecondsInDay } from 'date-fns/constants';
import { omitBy } from 'es-toolkit/object';

import type { Instant } from '@/src/types/time';

import { isImageValue } from './images';
import { UNUSED_IMAGE_RETENTION_DAYS } from './limits';

/** The unsaved state of a form. */
export interface FormDraft {
  /** Only the fields that the owner changed, so restoring keeps another device's other edits. */
  changedValues: Record<string, unknown>;
  /** The id that the form saves under, so a retry after a restart makes no duplicate. */
  recordId: string;
  /** No image in the draft was uploaded before this. */
  createdAt: Instant;
}

// The last day is a margin for the time between restoring a draft and saving it.
const MAX_DRAFT_IMAGE_AGE_MS = (UNUSED_IMAGE_RETENTION_DAYS - 1) * millisecondsInDay;

/** Leaves out images that the daily job may have deleted. */
export function getRestorableValues(draft: FormDraft, now: Date): Record<string, unknown> {
  const areImagesStored = now.getTime() - draft.createdAt < MAX_DRAFT_IMAGE_AGE_MS;
  return areImagesStored ? draft.changedValues : omitBy(draft.changedValues, isImageValue);
}
