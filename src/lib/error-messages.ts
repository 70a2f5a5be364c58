import {
  ConnectionError,
  getErrorCode,
  RecordDeletedError,
  RefusalError,
  ServerError,
  UnknownOutcomeError,
  UserError,
} from './errors';
import { REFUSAL_MESSAGES } from './refusal-messages';

const WRONG_CREDENTIALS_MESSAGE = 'Wrong e-mail or password';
const SESSION_EXPIRED_MESSAGE = 'Your session has expired. Sign out and sign in again.';

const MESSAGES_BY_CODE: Record<string, string> = {
  'auth/invalid-credential': WRONG_CREDENTIALS_MESSAGE,
  'auth/wrong-password': WRONG_CREDENTIALS_MESSAGE,
  'auth/user-not-found': WRONG_CREDENTIALS_MESSAGE,
  'auth/invalid-email': 'That e-mail address is not valid.',
  'auth/email-already-in-use': 'This e-mail already has an account. Sign in instead.',
  'auth/weak-password': 'Choose a stronger password.',
  'auth/password-does-not-meet-requirements': 'Choose a stronger password.',
  'auth/too-many-requests': 'Too many attempts. Wait a few minutes and try again.',
  'auth/user-disabled': 'This account has been disabled.',
  'auth/user-token-expired': SESSION_EXPIRED_MESSAGE,
  'functions/unauthenticated': SESSION_EXPIRED_MESSAGE,
  unauthenticated: SESSION_EXPIRED_MESSAGE,
  'permission-denied': 'That change was not allowed, so nothing was saved.',
  'not-found': new RecordDeletedError().message,
};

export const UNKNOWN_OUTCOME_MESSAGE = 'No connection. That may have gone through.';
const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Try again.';

export function getErrorMessage(error: unknown): string {
  if (error instanceof UserError) return error.message;
  if (error instanceof UnknownOutcomeError) return UNKNOWN_OUTCOME_MESSAGE;
  if (error instanceof ConnectionError) return 'No connection';
  if (error instanceof ServerError) return 'Something went wrong on our side. Try again.';
  if (error instanceof RefusalError) return REFUSAL_MESSAGES[error.reason];
  return MESSAGES_BY_CODE[getErrorCode(error)] ?? UNEXPECTED_ERROR_MESSAGE;
}

/** Returns true if `error` indicates a defect in the app or the functions. */
export function isUnexpectedError(error: unknown): boolean {
  return error instanceof ServerError || getErrorMessage(error) === UNEXPECTED_ERROR_MESSAGE;
}
