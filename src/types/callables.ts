import type { PushRequest, PushResult, PushStatus } from './push';
import type { Coordinates } from './restaurant';

/** The contract between the app and the callable functions. The restaurant is the caller's own. */
export interface Callables {
  createOwner: { request: null; response: unknown };
  updateOwnerEmail: { request: null; response: unknown };
  resolveTimeZone: { request: Coordinates; response: { timeZone: string } };
  getPushStatus: { request: null; response: PushStatus };
  sendPush: { request: PushRequest; response: PushResult };
  startAccountDeletion: { request: null; response: unknown };
  deleteAccountImages: { request: { restaurantId: string }; response: unknown };
  deleteAccount: { request: null; response: unknown };
}

/** Sent as `details.reason` with a function's refusal, so that the app can word it. */
export type RefusalReason =
  | 'account-deleted'
  | 'password-account-required'
  | 'recent-sign-in-required'
  | 'restaurant-not-published'
  | 'promotion-not-found'
  | 'promotion-not-pushable'
  | 'push-limit-reached'
  | 'no-followers'
  | 'gateway-not-configured'
  | 'image-too-large'
  | 'image-type-unsupported'
  | 'image-storage-full';
