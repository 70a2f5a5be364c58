import type { MediaStore } from '@/src/services/media-store';

import { callFunction } from './callables';
import type { ApiClient } from './client';
import { runRequest, throwUnknownOutcome } from './request';

/** Does nothing if the owner record exists. */
export async function createOwner(client: ApiClient): Promise<void> {
  await callFunction(client, 'createOwner', null);
}

export async function updateOwnerEmail(client: ApiClient): Promise<void> {
  await callFunction(client, 'updateOwnerEmail', null);
}

/** After `startAccountDeletion`, the server completes the deletion even if the other calls fail. */
export async function deleteAccount(client: ApiClient, mediaStore: MediaStore): Promise<void> {
  try {
    await callFunction(client, 'startAccountDeletion', null);
    await runRequest(
      () => mediaStore.deleteAll(client.restaurantId),
      client.timeouts.longRequestMs,
    );
    await callFunction(client, 'deleteAccount', null);
  } catch (error) {
    throwUnknownOutcome(error);
  }
  await client.auth.signOut();
}
