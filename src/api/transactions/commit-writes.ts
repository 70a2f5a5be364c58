import type { ApiClient } from '@/src/api/client';
import { checkOutcomeOnReconnection } from '@/src/api/request';
import { ConnectionError, RecordDeletedError } from '@/src/lib/errors';
import type { Restaurant } from '@/src/types/restaurant';

import { assertCommitApplied } from './check-commit';
import type { RecordTransaction } from './record-transaction';
import { runRecordTransaction } from './run-transaction';

/**
 * Every write of the app is a transaction, because `setDoc` and `writeBatch` would queue it while
 * offline and commit it much later. If the commit gets no response, the returned promise stays
 * pending until the app has reconnected and read the outcome.
 */
export async function commitWrites(
  client: ApiClient,
  stageWrites: (transaction: RecordTransaction) => Promise<void>,
  timeoutMs = client.timeouts.requestMs,
): Promise<void> {
  let committingTransaction: RecordTransaction | undefined;

  async function stageAttempt(transaction: RecordTransaction): Promise<void> {
    committingTransaction = undefined;
    await stageWrites(transaction);
    committingTransaction = transaction;
  }

  await runRecordTransaction(client, stageAttempt, timeoutMs).catch((error) => {
    const sentTransaction = committingTransaction;
    if (!(error instanceof ConnectionError) || !sentTransaction) throw error;
    return checkOutcomeOnReconnection(client, () => assertCommitApplied(client, sentTransaction));
  });
}

/**
 * Extends `commitWrites` to read the restaurant and increment its `revision`. Of two concurrent
 * calls, one therefore runs again, and its reads and queries see the writes of the other.
 */
export function commitRestaurantWrites(
  client: ApiClient,
  stageWrites: (transaction: RecordTransaction, restaurant: Restaurant) => Promise<void>,
  timeoutMs?: number,
): Promise<void> {
  return commitWrites(
    client,
    async (transaction) => {
      const restaurant = await transaction.get('restaurants', client.restaurantId);
      if (!restaurant) throw new RecordDeletedError();
      await stageWrites(transaction, restaurant);
      transaction.update('restaurants', restaurant.id, { revision: restaurant.revision + 1 });
    },
    timeoutMs,
  );
}
