import type { RejectionReason } from '@/src/types/callables';
import type { HappyHour } from '@/src/types/promotion';

/** The `message` of this error is shown to the owner unchanged. */
export class UserError extends Error {
  override name = 'UserError';
}

/** This error is shown at the form field `fieldName` instead of in a toast. */
export class FieldError extends UserError {
  override name = 'FieldError';
  readonly fieldName: string;

  constructor(fieldName: string, message: string) {
    super(message);
    this.fieldName = fieldName;
  }
}

/** A request failed in transport or timed out. */
export class ConnectionError extends Error {
  override name = 'ConnectionError';
}

/** A request that changes data was sent and got no response, so it may have taken effect. */
export class UnknownOutcomeError extends ConnectionError {
  override name = 'UnknownOutcomeError';
}

/** A function returned HTTP 5xx. The outcome of the request is unknown. */
export class ServerError extends Error {
  override name = 'ServerError';
}

/** The operating system has purged the cache file of a photo that was not uploaded. */
export class PhotoMissingError extends UserError {
  override name = 'PhotoMissingError';

  constructor() {
    super('This photo is no longer on your phone. Choose it again.');
  }
}

/** A function has rejected the request with `reason`, and has changed nothing. */
export class RejectionError extends Error {
  override name = 'RejectionError';
  readonly reason: RejectionReason;

  constructor(reason: RejectionReason) {
    super(`Request rejected: reason="${reason}".`);
    this.reason = reason;
  }
}

export class ConflictError extends UserError {
  override name = 'ConflictError';

  constructor() {
    super('This has changed in the meantime. Check it and try again.');
  }
}

export class OverlapError extends Error {
  override name = 'OverlapError';
  readonly overlappingHappyHour: HappyHour;

  constructor(overlappingHappyHour: HappyHour) {
    super(`The schedule overlaps happyHours/${overlappingHappyHour.id}.`);
    this.overlappingHappyHour = overlappingHappyHour;
  }
}

export class RecordDeletedError extends UserError {
  override name = 'RecordDeletedError';

  constructor() {
    super('This was deleted on another device.');
  }
}

/** Returns the `code` of a Firebase error, or '' for an error without one. */
export function getErrorCode(error: unknown): string {
  return String((error as { code?: unknown } | null)?.code ?? '');
}
