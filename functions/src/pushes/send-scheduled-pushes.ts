import { millisecondsInHour } from 'date-fns/constants';
import { forEachAsync } from 'es-toolkit/array';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { createRejectionError, getRejectionReason } from '@/functions/src/rejection-error';
import { decodeRecord } from '@/src/lib/records/decoders';

import type { PushServices } from './push-sender';
import { sendPush } from './send-push';

const MAX_DELAY_MS = millisecondsInHour;
/** Each delivery holds the tokens of its restaurant in memory, so their number is limited. */
const MAX_CONCURRENT_PUSHES = 50;

async function sendDuePush(
  pushServices: PushServices,
  snapshot: QueryDocumentSnapshot,
  now: Date,
): Promise<void> {
  const push = decodeRecord('scheduledPushes', snapshot.data());
  try {
    if (now.getTime() - push.sendAt > MAX_DELAY_MS) throw createRejectionError('send-time-missed');
    await sendPush(pushServices, push.restaurantId, push, now, push);
  } catch (error) {
    const failureReason = getRejectionReason(error);
    if (!failureReason) throw error;
    if (failureReason !== 'push-changed') {
      await snapshot.ref.update(
        { status: 'failed', failureReason },
        { lastUpdateTime: snapshot.updateTime },
      );
    }
  }
}

/** A push that fails with an unexpected error before its log exists stays due for the next run. */
export async function sendScheduledPushes(pushServices: PushServices, now: Date): Promise<void> {
  const { docs } = await pushServices.db
    .collection('scheduledPushes')
    .where('status', '==', 'scheduled')
    .where('sendAt', '<=', now)
    .get();
  await forEachAsync(
    docs,
    (snapshot) =>
      sendDuePush(pushServices, snapshot, now).catch((error) =>
        logger.error(`Sending ${snapshot.ref.path} failed.`, error),
      ),
    { concurrency: MAX_CONCURRENT_PUSHES },
  );
}
