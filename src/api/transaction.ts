import { retry } from 'es-toolkit/function';
import {
  runTransaction,
  serverTimestamp,
  type Firestore,
  type Transaction,
} from 'firebase/firestore';

import { ConnectionError, getErrorCode } from '@/src/lib/errors';
import { decodeInstants, encodeInstants } from '@/src/lib/instant-fields';
import type { CollectionName, RecordByCollection } from '@/src/types/records';

import { getReference } from './references';
import { REQUEST_TIMEOUT_MS, runRequest } from './request';

/** A Firestore transaction that converts instants and maintains `updatedAt`. */
export interface RecordTransaction {
  get<TName extends CollectionName>(
    name: TName,
    id: string,
  ): Promise<RecordByCollection[TName] | undefined>;
  set<TName extends CollectionName>(
    name: TName,
    record: Omit<RecordByCollection[TName], 'updatedAt'> & { id: string },
  ): void;
  update<TName extends CollectionName>(
    name: TName,
    id: string,
    changes: Partial<RecordByCollection[TName]>,
  ): void;
  delete(name: CollectionName, id: string): void;
}

const COLLECTIONS_WITH_UPDATED_AT: CollectionName[] = ['restaurants', 'menuItems'];
// A lost race is 'permission-denied' where a rule checks happyHourRevision.
const CONTENTION_ERROR_CODES = [
  'aborted',
  'already-exists',
  'failed-precondition',
  'permission-denied',
];
const CONTENTION_RETRY_COUNT = 2;

function encodeFields(name: CollectionName, fields: object): Record<string, unknown> {
  const hasUpdatedAt = COLLECTIONS_WITH_UPDATED_AT.includes(name);
  return encodeInstants(hasUpdatedAt ? { ...fields, updatedAt: serverTimestamp() } : fields);
}

function wrapTransaction(firestore: Firestore, transaction: Transaction): RecordTransaction {
  return {
    async get(name, id) {
      const fields = (await transaction.get(getReference(firestore, name, id))).data();
      return fields && decodeInstants(fields);
    },
    set: (name, record) =>
      transaction.set(getReference(firestore, name, record.id), encodeFields(name, record)),
    update: (name, id, changes) =>
      transaction.update(getReference(firestore, name, id), encodeFields(name, changes)),
    delete: (name, id) => transaction.delete(getReference(firestore, name, id)),
  };
}

/**
 * Every write of the app goes through here. `setDoc`, `updateDoc` and `writeBatch` would queue a
 * write while offline and commit it much later; a transaction fails instead.
 */
export function commitWrites(
  firestore: Firestore,
  stageWrites: (transaction: RecordTransaction) => Promise<void> | void,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<void> {
  const deadline = Date.now() + timeoutMs;

  async function stageBeforeDeadline(transaction: Transaction): Promise<void> {
    await stageWrites(wrapTransaction(firestore, transaction));
    // A stalled read can resume after the owner has been told that the save failed.
    if (Date.now() > deadline) throw new ConnectionError(`The reads took over ${timeoutMs} ms.`);
  }

  // The SDK's own retries would also repeat a request that failed in transport.
  const runAttempt = (): Promise<void> =>
    runTransaction(firestore, stageBeforeDeadline, { maxAttempts: 1 });
  const shouldRetry = (error: unknown): boolean =>
    CONTENTION_ERROR_CODES.includes(getErrorCode(error));
  return runRequest(
    () => retry(runAttempt, { retries: CONTENTION_RETRY_COUNT, shouldRetry }),
    timeoutMs,
  );
}
