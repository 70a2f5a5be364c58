import type { RejectionReason } from '@/src/types/callables';

import {
  ConnectionError,
  getErrorCode,
  RecordDeletedError,
  RejectionError,
  ServerError,
  UnknownOutcomeError,
  UserError,
} from './errors';
import {
  MAX_COUNT,
  MAX_IMAGE_BYTES,
  MAX_RESTAURANT_IMAGE_BYTES,
  MAX_UNCOMPRESSED_WORKBOOK_BYTES,
  MEGABYTE,
  UNUSED_IMAGE_RETENTION_DAYS,
} from './limits';
import { formatCount } from './text';

export const REJECTION_MESSAGES: Record<RejectionReason, string> = {
  'account-deleted': 'This account is being deleted.',
  'password-account-required': 'Sign in with your e-mail and password.',
  'recent-sign-in-required': 'Enter your password to continue.',
  'restaurant-not-published': 'Publish your restaurant before you send a push.',
  'promotion-not-found': 'This promotion has been deleted.',
  'promotion-not-pushable': 'Only active, scheduled or upcoming promotions can be pushed.',
  'push-limit-reached': `The limit is ${MAX_COUNT.pushesPerDay} pushes in any 24 hours.`,
  'no-followers': 'Nobody follows your restaurant yet, so there is no one to send this to.',
  'gateway-not-configured':
    'Push delivery is not switched on yet. Diners can still see your promotion.',
  'send-time-invalid': 'Choose a time in the future, up to a year from now.',
  'send-time-missed': 'It could not go out within an hour of its time.',
  'schedule-full': `You can have up to ${MAX_COUNT.scheduledPushes} scheduled pushes.`,
  'push-already-sent': 'It is too late to change this push. Its result is in your push history.',
  'push-changed': 'This push has been changed or cancelled on another device.',
  'workbook-too-large': `This workbook is too large. The limits are ${MAX_UNCOMPRESSED_WORKBOOK_BYTES / MEGABYTE} MB unpacked and ${formatCount(MAX_COUNT.workbookCells, 'cell')}. Copy your menu into a new one.`,
  'workbook-unreadable':
    'This workbook can’t be read. Remove its password if it has one, or save it as “CSV UTF-8”.',
  'image-too-large': `This photo is over ${MAX_IMAGE_BYTES / MEGABYTE} MB. Choose a smaller one.`,
  'image-type-unsupported': 'Choose a JPEG, PNG or HEIC photo.',
  'image-storage-full':
    `Your ${MAX_RESTAURANT_IMAGE_BYTES / MEGABYTE} MB of photo storage is full. ` +
    `Unused photos are cleared once they are ${UNUSED_IMAGE_RETENTION_DAYS} days old.`,
};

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
  if (error instanceof RejectionError) return REJECTION_MESSAGES[error.reason];
  return MESSAGES_BY_CODE[getErrorCode(error)] ?? UNEXPECTED_ERROR_MESSAGE;
}

/** Returns true if `error` indicates a defect in the app or the functions. */
export function isUnexpectedError(error: unknown): boolean {
  return error instanceof ServerError || getErrorMessage(error) === UNEXPECTED_ERROR_MESSAGE;
}
