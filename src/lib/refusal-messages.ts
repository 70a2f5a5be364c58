import type { RefusalReason } from '@/src/types/callables';

import {
  MAX_COUNT,
  MAX_IMAGE_BYTES,
  MAX_RESTAURANT_IMAGE_BYTES,
  MEGABYTE,
  UNUSED_IMAGE_RETENTION_DAYS,
} from './limits';

/** The owner's wording of each refusal, whether the app foresees it or the server reports it. */
export const REFUSAL_MESSAGES: Record<RefusalReason, string> = {
  'account-deleted': 'This account is being deleted.',
  'password-account-required': 'Sign in with your e-mail and password.',
  'recent-sign-in-required': 'Enter your password to continue.',
  'restaurant-not-published': 'Publish your restaurant before you send a push.',
  'promotion-not-found': 'This promotion has been deleted.',
  'promotion-not-pushable': 'Only active, scheduled or upcoming promotions can be pushed.',
  'push-limit-reached': `You have sent ${MAX_COUNT.pushesPerDay} pushes in the last 24 hours.`,
  'no-followers': 'Nobody follows your restaurant yet, so there is no one to send this to.',
  'gateway-not-configured':
    'Push delivery is not switched on yet. Diners can still see your promotion.',
  'image-too-large': `This photo is over ${MAX_IMAGE_BYTES / MEGABYTE} MB. Choose a smaller one.`,
  'image-type-unsupported': 'Choose a JPEG, PNG or HEIC photo.',
  'image-storage-full':
    `Your ${MAX_RESTAURANT_IMAGE_BYTES / MEGABYTE} MB of photo storage is full. ` +
    `Unused photos are cleared once they are ${UNUSED_IMAGE_RETENTION_DAYS} days old.`,
};
