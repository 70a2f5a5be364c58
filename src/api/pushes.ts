import { getCountFromServer, limit, orderBy, where, type Unsubscribe } from 'firebase/firestore';

import { ConnectionError, ServerError, UserError } from '@/src/lib/errors';
import { getPushLogId } from '@/src/lib/pushes/push-log';
import type { PushLog, PushRequest, PushStatus } from '@/src/types/push';

import { callFunction } from './callables';
import type { ApiClient } from './client';
import { subscribeToRecords, type Observer } from './listeners';
import { queryByRestaurant } from './references';
import { checkOutcomeOnReconnection, runRequest } from './request';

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
