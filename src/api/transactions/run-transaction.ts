import { retry } from 'es-toolkit/function';
import { runTransaction, type Transaction } from 'firebase/firestore';

import type { ApiClient } from '@/src/api/client';
import { runRequest } from '@/src/api/request';
import { ConnectionError, getErrorCode } from '@/src/lib/errors';

import { RecordTransaction } from './record-transaction';

/** `permission-denied` is included because a rule compares `happyHourRevision` with its stored value. */
const CONTENTION_ERROR_CODES = [
  'aborted',
  'already-exists',
  'failed-precondition',
  'permission-denied',
];
const CONTENTION_RETRY_COUNT = 3;

/** Runs `stageWrites` and commits its writes. Only contention is retried, and never a timeout. */
export function runRecordTransaction<TResult>(
  client: ApiClient,
  stageWrites: (transaction: RecordTransaction) => Promise<TResult>,
  timeoutMs: number,
): Promise<TResult> {
  const deadline = Date.now() + timeoutMs;

  async function stageWritesBeforeDeadline(sdkTransaction: Transaction): Promise<TResult> {
    const transaction = new RecordTransaction(client, sdkTransaction);
    const result = await stageWrites(transaction);
    // A stalled read can resume after `runRequest` has rejected, and must not lead to a commit.
    if (Date.now() >= deadline) {
      throw new ConnectionError(`stageWrites exceeded timeoutMs=${timeoutMs}.`);
    }
    transaction.applyWrites();
    return result;
  }

  // `maxAttempts` is 1 because the SDK would also retry a request that failed in transport.
  const runAttempt = (): Promise<TResult> =>
    runTransaction(client.firestore, stageWritesBeforeDeadline, { maxAttempts: 1 });
  const shouldRetry = (error: unknown): boolean =>
    CONTENTION_ERROR_CODES.includes(getErrorCode(error));
  return runRequest(
    () => retry(runAttempt, { retries: CONTENTION_RETRY_COUNT, shouldRetry }),
    timeoutMs,
  );
}
