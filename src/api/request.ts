import { TimeoutError } from 'es-toolkit/error';
import { withTimeout } from 'es-toolkit/promise';
import { FunctionsError } from 'firebase/functions';

import { ConnectionError, getErrorCode, RefusalError, ServerError } from '@/src/lib/errors';
import type { RefusalReason } from '@/src/types/callables';

export const REQUEST_TIMEOUT_MS = 10_000;
/** For work that grows with the size of the restaurant. */
export const LONG_REQUEST_TIMEOUT_MS = 60_000;

const TRANSPORT_ERROR_CODES = ['auth/network-request-failed', 'unavailable', 'deadline-exceeded'];

/** The Functions SDK appends the HTTP status to `message`, and uses 0 if there was no response. */
function getHttpStatus(error: unknown): number | undefined {
  if (!(error instanceof FunctionsError)) return undefined;
  return Number(/\[(\d+)\]$/.exec(error.message)?.[1] ?? 0);
}

/** Converts an SDK error to a `ConnectionError` or a `RefusalError` where it is one. */
export function normalizeError(error: unknown): unknown {
  const code = getErrorCode(error);
  const httpStatus = getHttpStatus(error);
  if (error instanceof TimeoutError || httpStatus === 0 || TRANSPORT_ERROR_CODES.includes(code)) {
    return new ConnectionError(`Request failed in transport: code="${code}".`, { cause: error });
  }
  if (httpStatus && httpStatus >= 500) {
    return new ServerError(`Callable returned HTTP ${httpStatus}.`, { cause: error });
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
