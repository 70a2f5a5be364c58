import type { RejectionReason } from './callables';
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

export type PushSource = Pick<PushLog, 'restaurantId' | 'sourceType' | 'sourceId'>;

/** The commit that creates the log of this push also deletes this record. Both have the same `id`. */
export interface ScheduledPush extends PushRequest {
  id: string;
  restaurantId: string;
  sendAt: Instant;
  status: 'scheduled' | 'failed';
  /** This is null unless `status` is `failed`. */
  failureReason: RejectionReason | null;
}

export type ScheduledPushFields = Pick<ScheduledPush, 'title' | 'body' | 'sendAt'>;

export interface ScheduleRequest extends PushRequest {
  sendAt: Instant;
  /** These are the stored fields that an edit started from, or null for a new push. */
  baseFields: ScheduledPushFields | null;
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
