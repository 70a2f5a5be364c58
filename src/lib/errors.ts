import type { RefusalReason } from '@/src/types/callables';

/** An expected failure whose `message` is written for the owner and is shown as it is. */
export class UserError extends Error {
  override name = 'UserError';
}

/** A `UserError` that is shown at the form field `fieldName` instead of in a toast. */
export class FieldError extends UserError {
  override name = 'FieldError';
  readonly fieldName: string;

  constructor(fieldName: string, message: string) {
    super(message);
    this.fieldName = fieldName;
  }
}

/** A transport failure or a timeout. The outcome of the request is unknown. */
export class ConnectionError extends Error {
  override name = 'ConnectionError';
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

/** A function received the request and declined it. */
export class RefusalError extends Error {
  override name = 'RefusalError';
  readonly reason: RefusalReason;

  constructor(reason: RefusalReason) {
    super(`The server refused the request with reason "${reason}".`);
    this.reason = reason;
  }
}

export class RecordDeletedError extends UserError {
  override name = 'RecordDeletedError';

  constructor() {
    super('This was deleted on another device.');
  }
}

/** The `code` of a Firebase error. Empty for other errors. */
export function getErrorCode(error: unknown): string {
  return String((error as { code?: unknown } | null)?.code ?? '');
}
