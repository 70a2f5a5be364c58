import { noop } from 'es-toolkit/function';
import { getCountFromServer, limit, orderBy, where, type Unsubscribe } from 'firebase/firestore';

import { ConnectionError, ServerError, UserError } from '@/src/lib/errors';
import { MAX_COUNT } from '@/src/lib/limits';
import { getPushLogId } from '@/src/lib/pushes/push-log';
import type {
  PushLog,
  PushRequest,
  PushStatus,
  ScheduledPush,
  ScheduleRequest,
} from '@/src/types/push';

import { callFunction } from './callables';
import type { ApiClient } from './client';
import { subscribeToRecord, subscribeToRecords, type Observer } from './listeners';
import { queryByRestaurant } from './references';
import { checkOutcomeOnReconnection, runRequest, throwUnknownOutcome } from './request';

const MAX_PROMOTION_LOG_COUNT = 5;

export function subscribeToPushLogs(
  client: ApiClient,
  maxCount: number,
  observer: Observer<PushLog[]>,
): Unsubscribe {
  return subscribeToRecords(
    client,
    'pushLogs',
    [orderBy('sentAt', 'desc'), limit(maxCount)],
    observer,
  );
}

export function subscribeToPromotionLogs(
  client: ApiClient,
  promotionId: string,
  observer: Observer<PushLog[]>,
): Unsubscribe {
  return subscribeToRecords(
    client,
    'pushLogs',
    [
      where('sourceId', '==', promotionId),
      orderBy('sentAt', 'desc'),
      limit(MAX_PROMOTION_LOG_COUNT),
    ],
    observer,
  );
}

/** Delivers every pending push and then the latest failed ones, by descending `sendAt`. */
export function subscribeToScheduledPushes(
  client: ApiClient,
  observer: Observer<ScheduledPush[]>,
): Unsubscribe {
  return subscribeToRecords(
    client,
    'scheduledPushes',
    [orderBy('sendAt', 'desc'), limit(2 * MAX_COUNT.scheduledPushes)],
    observer,
  );
}

export function fetchPushStatus(client: ApiClient): Promise<PushStatus> {
  return callFunction(client, 'getPushStatus', null);
}

/** Uses a count, because `getDocFromServer` can return the snapshot of a stalled listener. */
async function hasPushLog(
  { firestore, restaurantId, timeouts }: ApiClient,
  requestId: string,
): Promise<boolean> {
  const query = queryByRestaurant(
    firestore,
    'pushLogs',
    restaurantId,
    where('id', '==', getPushLogId(restaurantId, requestId)),
  );
  const snapshot = await runRequest(() => getCountFromServer(query), timeouts.probeMs);
  return snapshot.data().count > 0;
}

/** Resolves once the server has accepted the push. Its log reports the progress and the result. */
export async function sendPush(client: ApiClient, request: PushRequest): Promise<void> {
  try {
    await callFunction(client, 'sendPush', request);
  } catch (error) {
    if (!(error instanceof ConnectionError || error instanceof ServerError)) throw error;
    // A delivery that is slow or has crashed fails the call, although the connection is intact.
    if (await hasPushLog(client, request.requestId).catch(() => false)) return;
    if (error instanceof ServerError) throw error;

    await checkOutcomeOnReconnection(client, async () => {
      if (await hasPushLog(client, request.requestId)) return;
      throw new UserError('Your push has not gone out yet. Send it again; nobody gets it twice.');
    });
  }
}

/** Resolves as soon as the log exists, without waiting for the delivery or for a reconnection. */
export function startPush(client: ApiClient, request: PushRequest): Promise<void> {
  return new Promise((resolve, reject) => {
    const unsubscribe = subscribeToRecord(
      client,
      'pushLogs',
      getPushLogId(client.restaurantId, request.requestId),
      {
        onData: (log) => log && resolve(),
        onError: reject,
      },
    );
    callFunction(client, 'sendPush', request)
      .then(() => resolve(), reject)
      .finally(unsubscribe);
  });
}

export async function schedulePush(client: ApiClient, request: ScheduleRequest): Promise<void> {
  await callFunction(client, 'schedulePush', request).catch(throwUnknownOutcome);
}

export async function cancelScheduledPush(
  client: ApiClient,
  { requestId }: ScheduledPush,
): Promise<void> {
  await callFunction(client, 'cancelScheduledPush', { requestId }).catch(throwUnknownOutcome);
}

/** A failure is ignored, because the server does not send a push for a deleted or cancelled promotion. */
export function discardScheduledPushes(client: ApiClient, pushes: ScheduledPush[]): void {
  for (const push of pushes) cancelScheduledPush(client, push).catch(noop);
}
