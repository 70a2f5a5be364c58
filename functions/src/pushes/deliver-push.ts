import { sum } from 'es-toolkit/math';
import { Semaphore } from 'es-toolkit/promise';
import type { Query } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { streamDocuments } from '@/functions/src/admin';
import type { PushMessage, PushResult } from '@/src/types/push';

import type { PushSender } from './push-sender';

export const TOKENS_PER_BATCH = 500;
export const MAX_CONCURRENT_BATCHES = 10;

async function* streamTokenBatches(followers: Query): AsyncGenerator<string[]> {
  const seenTokens = new Set<string>();
  let batch: string[] = [];
  for await (const follower of streamDocuments(followers.select('pushToken'))) {
    const token: string = follower.get('pushToken');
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

/** Sends `message` once to each distinct token of `followers`. */
export async function deliverPush(
  pushSender: PushSender,
  followers: Query,
  message: PushMessage,
): Promise<PushResult> {
  const semaphore = new Semaphore(MAX_CONCURRENT_BATCHES);

  async function sendBatch(tokens: string[]): Promise<PushResult> {
    await semaphore.acquire();
    try {
      return await pushSender.send(tokens, message.title, message.body);
    } catch (error) {
      logger.warn(`Sending a batch of ${tokens.length} tokens failed: ${String(error)}`);
      return { sent: 0, failed: tokens.length };
    } finally {
      semaphore.release();
    }
  }

  const pendingResults: Promise<PushResult>[] = [];
  for await (const tokens of streamTokenBatches(followers)) pendingResults.push(sendBatch(tokens));
  const results = await Promise.all(pendingResults);
  return {
    sent: sum(results.map(({ sent }) => sent)),
    failed: sum(results.map(({ failed }) => failed)),
  };
}
