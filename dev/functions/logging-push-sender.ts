import * as logger from 'firebase-functions/logger';

import { INVALID_TOKEN_PREFIX, REJECTED_TOKEN } from '@/dev/settings';
import { PushRejectedError, type PushSender } from '@/functions/src/pushes/push-sender';

export const loggingPushSender: PushSender = {
  async send(tokens, title, body, { sourceType, sourceId }) {
    logger.info(
      `Push about ${sourceType} ${sourceId} to ${tokens.length} followers: ${title} | ${body}`,
    );
    if (tokens.includes(REJECTED_TOKEN)) {
      throw new PushRejectedError(`tokens includes "${REJECTED_TOKEN}".`);
    }
    const failed = tokens.filter((token) => token.startsWith(INVALID_TOKEN_PREFIX)).length;
    return { sent: tokens.length - failed, failed };
  },
};
