import { noop } from 'es-toolkit/function';
import {
  disableNetwork,
  enableNetwork,
  getCountFromServer,
  limit,
  onSnapshot,
  type Firestore,
  type Unsubscribe,
} from 'firebase/firestore';

import { ConnectionError } from '@/src/lib/errors';

import type { ApiClient } from './client';
import { getReference, queryByRestaurant } from './references';
import { runRequest } from './request';

/** Resolves to false on `ConnectionError`, and to true on any response, including `permission-denied`. */
export async function probeServer({
  firestore,
  restaurantId,
  timeouts,
}: ApiClient): Promise<boolean> {
  // Unlike `getDoc` and `getDocs`, a count is never served from the cache or by a listener.
  const query = queryByRestaurant(firestore, 'menuCategories', restaurantId, limit(1));
  try {
    await runRequest(() => getCountFromServer(query), timeouts.probeMs);
    return true;
  } catch (error) {
    return !(error instanceof ConnectionError);
  }
}

/** Calls `onDisconnect` each time Firestore's listeners lose their connection. */
export function subscribeToStreamDisconnect(
  { firestore, restaurantId }: ApiClient,
  onDisconnect: () => void,
): Unsubscribe {
  return onSnapshot(
    getReference(firestore, 'owners', restaurantId),
    { includeMetadataChanges: true },
    ({ metadata }) => {
      if (metadata.fromCache) onDisconnect();
    },
    noop, // `useOwner` reports the errors of this document.
  );
}

/** Replaces a stream that may be stalled, and skips a backoff of up to a minute. */
export async function reconnectStream(firestore: Firestore): Promise<void> {
  await disableNetwork(firestore);
  await enableNetwork(firestore);
}
