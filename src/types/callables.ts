import type { Worksheet } from './menu';
import type { PushRequest, PushResult, PushStatus, ScheduleRequest } from './push';
import type { Coordinates } from './restaurant';

/** Every callable acts on the restaurant whose id is the caller's uid. */
export interface Callables {
  createOwner: { request: null; response: unknown };
  updateOwnerEmail: { request: null; response: unknown };
  resolveTimeZone: { request: Coordinates; response: { timeZone: string } };
  readWorkbook: { request: { base64: string }; response: Worksheet[] };
  getPushStatus: { request: null; response: PushStatus };
  sendPush: { request: PushRequest; response: PushResult };
  schedulePush: { request: ScheduleRequest; response: unknown };
  cancelScheduledPush: { request: { requestId: string }; response: unknown };
  startAccountDeletion: { request: null; response: unknown };
  deleteAccountImages: { request: { restaurantId: string }; response: unknown };
  deleteAccount: { request: null; response: unknown };
}

/** A function sends this as `details.reason`, and the app looks it up in `REJECTION_MESSAGES`. */
export type RejectionReason =
  | 'account-deleted'
  | 'password-account-required'
  | 'recent-sign-in-required'
  | 'restaurant-not-published'
  | 'promotion-not-found'
  | 'promotion-not-pushable'
  | 'push-limit-reached'
  | 'no-followers'
  | 'gateway-not-configured'
  | 'send-time-invalid'
  | 'send-time-missed'
  | 'schedule-full'
  | 'push-already-sent'
  | 'push-changed'
  | 'workbook-too-large'
  | 'workbook-unreadable'
  | 'image-too-large'
  | 'image-type-unsupported'
  | 'image-storage-full';
