import { DEMO_PROJECT_ID } from '@/dev/settings';
import { createFunctions } from '@/functions/src/create-functions';

import { loggingPushSender } from './logging-push-sender';

// The emulator ignores scheduled functions; dev/serve.ts runs the jobs on timers.
export const {
  createOwner,
  updateOwnerEmail,
  resolveTimeZone,
  readWorkbook,
  getPushStatus,
  sendPush,
  schedulePush,
  cancelScheduledPush,
  uploadImage,
  getImage,
  getRestaurantPage,
  startAccountDeletion,
  deleteAccountImages,
  deleteAccount,
} = createFunctions({
  pushSender: loggingPushSender,
  pageSettings: {
    // The `Host` header is used because a browser, a simulator and a phone each reach the emulator at another address.
    getFunctionsUrl: (request) => `http://${request.get('Host')}/${DEMO_PROJECT_ID}/us-central1`,
    dinerAppUrl: 'https://example.com/follow/{restaurantId}',
  },
});
