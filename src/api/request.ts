import { TimeoutError } from 'es-toolkit/error';
import { withTimeout } from 'es-toolkit/promise';
import { FunctionsError } from 'firebase/functions';

import {
  ConnectionError,
  getErrorCode,
  RejectionError,
  ServerError,
  UnknownOutcomeError,
  UserError,
} from '@/src/lib/errors';
import type { RejectionReason } from '@/src/types/callables';

import type { ApiClient } from './client';

/** Firestore reports a connection that closes during a request as `cancelled`, `internal` or `unknown` too. */
const TRANSPORT_ERROR_CODES = [
  'auth/network-request-failed',
  'cancelled',
  'deadline-exceeded',
  'internal',
  'unavailable',
  'unknown',
];

/** The Functions SDK appends the HTTP status to `message`, and uses 0 if there was no response. */
function getHttpStatus(error: unknown): number | undefined {
  if (!(error instanceof FunctionsError)) return undefined;
  return Number(/\[(\d+)\]$/.exec(error.message)?.[1] ?? 0);
}

/** Converts an SDK error to a `ConnectionError`, `ServerError` or `RejectionError` if it is one. */
export function normalizeError(error: unknown): unknown {
  const code = getErrorCode(error);
  const httpStatus = getHttpStatus(error);
  if (error instanceof TimeoutError || httpStatus === 0 || TRANSPORT_ERROR_CODES.includes(code)) {
    return new ConnectionError(`Request failed in transport: code="${code}".`, { cause: error });
  }
  if (httpStatus && httpStatus >= 500) {
    return new ServerError(`Callable returned HTTP ${httpStatus}.`, { cause: error });
  }
  const reason = (error as { details?: { reason?: RejectionReason } } | null)?.details?.reason;
  return reason ? new RejectionError(reason) : error;
}

/** The timeout is needed because the SDKs wait indefinitely on a silently stalled connection. */
export async function runRequest<TResult>(
  request: () => Promise<TResult>,
  timeoutMs: number,
): Promise<TResult> {
  try {
    return await withTimeout(request, timeoutMs);
  } catch (error) {
    throw normalizeError(error);
  }
}

/** Use this as the `catch` handler of a request that changes data and cannot be checked afterwards. */
export function throwUnknownOutcome(error: unknown): never {
  throw error instanceof ConnectionError
    ? new UnknownOutcomeError(error.message, { cause: error })
    : error;
}

/** Runs `checkOutcome` after each reconnection, until it ends without a `ConnectionError`. */
export async function checkOutcomeOnReconnection(
  client: ApiClient,
  checkOutcome: () => Promise<void>,
): Promise<void> {
  await client.waitForReconnection();
  if (client.auth.currentUser?.uid !== client.restaurantId) {
    throw new UserError('You signed out before your last change could be confirmed.');
  }
  try {
    await checkOutcome();
  } catch (error) {
    if (!(error instanceof ConnectionError)) throw error;
    await checkOutcomeOnReconnection(client, checkOutcome);
  }
}
