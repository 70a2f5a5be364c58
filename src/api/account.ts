import type { Services } from '@/src/services/services';

import { callFunction } from './callables';
import { LONG_REQUEST_TIMEOUT_MS, runRequest } from './request';

/** Deletes the images, then the records and the sign-in account, and signs out. */
export async function deleteAccount(
  { firebase, mediaStore }: Pick<Services, 'firebase' | 'mediaStore'>,
  uid: string,
): Promise<void> {
  await runRequest(() => mediaStore.deleteAll(uid), LONG_REQUEST_TIMEOUT_MS);
  await callFunction(firebase.functions, 'deleteAccount', null);
  await firebase.auth.signOut();
}
