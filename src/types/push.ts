import type { PromotionKind } from './promotion';
import type { Instant } from './time';

/** `rejected` means that the push certainly reached nobody, and `interrupted` that its function stopped. */
export type PushLogStatus = 'sending' | 'sent' | 'rejected' | 'interrupted';

export interface PushLog {
  id: string;
  restaurantId: string;
  sourceType: PromotionKind;
  sourceId: string;
  title: string;
  body: string;
  status: PushLogStatus;
  /** The counts grow while `status` is `sending`. */
  sentCount: number;
  failedCount: number;
  /** This part of `failedCount` got no valid response from the gateway, and may have arrived. */
  unconfirmedCount: number;
  sentAt: Instant;
}

export type DeliveryCounts = Pick<PushLog, 'sentCount' | 'failedCount' | 'unconfirmedCount'>;

export type PushMessage = Pick<PushLog, 'title' | 'body'>;

export interface PushRequest extends PushMessage {
  /** This is the idempotency key: a request with a known `requestId` sends nothing. */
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
  /** A quota slot becomes free at this instant, which is null while `remainingCount` is above 0. */
  nextSlotAt: Instant | null;
}
