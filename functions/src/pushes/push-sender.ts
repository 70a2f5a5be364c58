import type { Firestore } from 'firebase-admin/firestore';

import type { PushResult, PushSource } from '@/src/types/push';

/** The gateway has certainly not delivered any message of the batch. */
export class PushRejectedError extends Error {
  override name = 'PushRejectedError';
}

export interface PushSender {
  /** After any error other than `PushRejectedError`, the messages may have been delivered. */
  send(tokens: string[], title: string, body: string, source: PushSource): Promise<PushResult>;
}

export interface PushServices {
  db: Firestore;
  /** This is null if `PUSH_GATEWAY_URL` is not set. */
  pushSender: PushSender | null;
}
