import type { Firestore } from 'firebase-admin/firestore';

import type { PushResult } from '@/src/types/push';

export interface PushSender {
  /** If this rejects, every one of `tokens` counts as failed. */
  send(tokens: string[], title: string, body: string): Promise<PushResult>;
}

export interface PushServices {
  db: Firestore;
  /** Null if no gateway is configured. */
  pushSender: PushSender | null;
}
