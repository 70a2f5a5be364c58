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
  startAccountDeletion,
  deleteAccountImages,
  deleteAccount,
} = createFunctions({ pushSender: loggingPushSender });
