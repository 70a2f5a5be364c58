import * as logger from 'firebase-functions/logger';

import { INVALID_TOKEN_PREFIX, REJECTED_TOKEN } from '@/dev/settings';
import { createFunctions } from '@/functions/src/create-functions';
import { PushRejectedError, type PushSender } from '@/functions/src/pushes/push-sender';

const loggingPushSender: PushSender = {
  async send(tokens, title, body) {
    logger.info(`Push to ${tokens.length} followers: ${title} | ${body}`);
    if (tokens.includes(REJECTED_TOKEN))
      throw new PushRejectedError(`tokens includes "${REJECTED_TOKEN}".`);
    const failed = tokens.filter((token) => token.startsWith(INVALID_TOKEN_PREFIX)).length;
    return { sent: tokens.length - failed, failed };
  },
};

// The emulator ignores scheduled functions; dev/serve.ts runs the jobs on timers.
export const {
  createOwner,
  updateOwnerEmail,
  resolveTimeZone,
  readWorkbook,
  getPushStatus,
  sendPush,
  uploadImage,
  getImage,
  startAccountDeletion,
  deleteAccountImages,
  deleteAccount,
} = createFunctions({ pushSender: loggingPushSender });
