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

import { getReference, queryByRestaurant } from './references';
import { runRequest } from './request';

const PROBE_TIMEOUT_MS = 6000;

/** Resolves to whether the server answered. A refusal is an answer. */
export async function probeServer(firestore: Firestore, uid: string): Promise<boolean> {
  // Unlike getDoc and getDocs, a count is never served from the cache or by a listener.
  const query = queryByRestaurant(firestore, 'menuCategories', uid, limit(1));
  try {
    await runRequest(() => getCountFromServer(query), PROBE_TIMEOUT_MS);
    return true;
  } catch (error) {
    return !(error instanceof ConnectionError);
  }
}

/** Calls `onLoss` each time Firestore's listeners lose their connection. */
export function subscribeToStreamLoss(
  firestore: Firestore,
  uid: string,
  onLoss: () => void,
): Unsubscribe {
  return onSnapshot(
    getReference(firestore, 'owners', uid),
    { includeMetadataChanges: true },
    ({ metadata }) => {
      if (metadata.fromCache) onLoss();
    },
    noop, // The listener of `ownerList` reports errors of this document.
  );
}

/** Replaces a stream that may be stalled, and skips a backoff of up to a minute. */
export async function reconnectStream(firestore: Firestore): Promise<void> {
  await disableNetwork(firestore);
  await enableNetwork(firestore);
}
