import type { PromotionKind } from './promotion';
import type { Instant } from './time';

export interface PushLog {
  id: string;
  restaurantId: string;
  sourceType: PromotionKind;
  sourceId: string;
  title: string;
  body: string;
  /** Both counts are 0 until delivery has finished. */
  sentCount: number;
  failedCount: number;
  sentAt: Instant;
}

export type PushMessage = Pick<PushLog, 'title' | 'body'>;

export interface PushRequest extends PushMessage {
  /** Chosen by the client. A repeated id sends nothing more. */
  requestId: string;
  sourceType: PromotionKind;
  sourceId: string;
}

export interface PushResult {
  sent: number;
  failed: number;
}

export interface PushStatus {
  isGatewayConfigured: boolean;
  followerCount: number;
  remainingCount: number;
  /** When a quota slot becomes free. Null while `remainingCount` is above 0. */
  nextSlotAt: Instant | null;
}
