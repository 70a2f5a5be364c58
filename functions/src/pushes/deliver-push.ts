import { pick } from 'es-toolkit/object';
import { Semaphore } from 'es-toolkit/promise';
import { FieldPath, type Query } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { streamDocuments } from '@/functions/src/admin';
import type { DeliveryCounts, PushLog } from '@/src/types/push';

import { PushRejectedError, type PushSender } from './push-sender';

export const TOKENS_PER_BATCH = 500;
export const MAX_CONCURRENT_BATCHES = 10;

/** `DocumentSnapshot.get` would parse a string path again for each follower. */
const TOKEN_FIELD_PATH = new FieldPath('pushToken');

async function* streamTokenBatches(followers: Query): AsyncGenerator<string[]> {
  const seenTokens = new Set<string>();
  let batch: string[] = [];
  for await (const follower of streamDocuments(followers.select(TOKEN_FIELD_PATH))) {
    const token: string = follower.get(TOKEN_FIELD_PATH);
    if (seenTokens.has(token)) continue;
    seenTokens.add(token);
    batch.push(token);
    if (batch.length === TOKENS_PER_BATCH) {
      yield batch;
      batch = [];
    }
  }
  if (batch.length > 0) yield batch;
}

/** Sends the message of `log` once to each distinct token of `followers`, and returns the final log. */
export async function deliverPush(
  pushSender: PushSender,
  followers: Query,
  log: PushLog,
  onProgress: (counts: DeliveryCounts) => void,
): Promise<PushLog> {
  const semaphore = new Semaphore(MAX_CONCURRENT_BATCHES);
  const counts: DeliveryCounts = { sentCount: 0, failedCount: 0, unconfirmedCount: 0 };
  const source = pick(log, ['restaurantId', 'sourceType', 'sourceId']);
  let rejectedBatchCount = 0;

  async function sendBatch(tokens: string[]): Promise<void> {
    await semaphore.acquire();
    try {
      const { sent, failed } = await pushSender.send(tokens, log.title, log.body, source);
      counts.sentCount += sent;
      counts.failedCount += failed;
    } catch (error) {
      logger.warn(`Sending a batch of ${tokens.length} tokens failed: ${String(error)}`, {
        restaurantId: log.restaurantId,
        pushLogId: log.id,
      });
      counts.failedCount += tokens.length;
      if (error instanceof PushRejectedError) rejectedBatchCount += 1;
      else counts.unconfirmedCount += tokens.length;
    } finally {
      semaphore.release();
    }
    onProgress({ ...counts });
  }

  const deliveries: Promise<void>[] = [];
  for await (const tokens of streamTokenBatches(followers)) deliveries.push(sendBatch(tokens));
  await Promise.all(deliveries);
  return {
    ...log,
    ...counts,
    status: rejectedBatchCount === deliveries.length ? 'rejected' : 'sent',
  };
}
