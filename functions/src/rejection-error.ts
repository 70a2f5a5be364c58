import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';

import type { RejectionReason } from '@/src/types/callables';

const ERROR_CODES: Record<RejectionReason, FunctionsErrorCode> = {
  'account-deleted': 'permission-denied',
  'password-account-required': 'permission-denied',
  'recent-sign-in-required': 'failed-precondition',
  'restaurant-not-published': 'failed-precondition',
  'promotion-not-found': 'not-found',
  'promotion-not-pushable': 'failed-precondition',
  'push-limit-reached': 'resource-exhausted',
  'no-followers': 'failed-precondition',
  'gateway-not-configured': 'failed-precondition',
  'send-time-invalid': 'invalid-argument',
  'send-time-missed': 'failed-precondition',
  'schedule-full': 'resource-exhausted',
  'push-already-sent': 'failed-precondition',
  'push-changed': 'aborted',
  'workbook-too-large': 'invalid-argument',
  'workbook-unreadable': 'invalid-argument',
  'image-too-large': 'invalid-argument',
  'image-type-unsupported': 'invalid-argument',
  'image-storage-full': 'resource-exhausted',
};

export function createRejectionError(reason: RejectionReason): HttpsError {
  return new HttpsError(ERROR_CODES[reason], `Request rejected: reason="${reason}".`, { reason });
}

/** Returns undefined unless `error` comes from `createRejectionError`. */
export function getRejectionReason(error: unknown): RejectionReason | undefined {
  return error instanceof HttpsError
    ? (error.details as { reason?: RejectionReason } | undefined)?.reason
    : undefined;
}
