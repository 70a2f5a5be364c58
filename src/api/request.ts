import { TimeoutError } from 'es-toolkit/error';
import { withTimeout } from 'es-toolkit/promise';

import { ConnectionError, getErrorCode, RefusalError } from '@/src/lib/errors';
import type { RefusalReason } from '@/src/types/callables';

export const REQUEST_TIMEOUT_MS = 10_000;
/** For work that grows with the size of the restaurant. */
export const LONG_REQUEST_TIMEOUT_MS = 60_000;

const TRANSPORT_ERROR_CODES = [
  'auth/network-request-failed',
  'unavailable',
  'deadline-exceeded',
  'functions/unavailable',
  'functions/deadline-exceeded',
  // The SDKs report a request that got no HTTP response with these two.
  'unknown',
  'functions/internal',
];

/** Converts an SDK error to a `ConnectionError` or a `RefusalError` where it is one. */
export function normalizeError(error: unknown): unknown {
  if (error instanceof TimeoutError || TRANSPORT_ERROR_CODES.includes(getErrorCode(error))) {
    return new ConnectionError('The request got no response.', { cause: error });
  }
  const reason = (error as { details?: { reason?: RefusalReason } } | null)?.details?.reason;
  return reason ? new RefusalError(reason) : error;
}

/** The timeout is needed because the SDKs wait indefinitely on a silently stalled connection. */
export async function runRequest<TResult>(
  request: () => Promise<TResult>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<TResult> {
  try {
    return await withTimeout(request, timeoutMs);
  } catch (error) {
    throw normalizeError(error);
  }
}
