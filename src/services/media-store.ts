import { debounce } from 'es-toolkit/function';
import { File, type UploadResult } from 'expo-file-system';
import { httpsCallable } from 'firebase/functions';

import { ConnectionError, RefusalError } from '@/src/lib/errors';

import type { FirebaseServices } from './firebase';

/** `fraction` runs from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

export interface MediaStore {
  /** `path` is `{restaurantId}/{purpose}`. Resolves to the image's URL. */
  upload(localUri: string, path: string, onProgress: ProgressListener): Promise<string>;
  /** The first stage of account deletion. */
  deleteAll(restaurantId: string): Promise<void>;
}

/** A slow upload may take any time; only one that stops making progress is abandoned. */
const STALL_TIMEOUT_MS = 30_000;

async function postFile(
  localUri: string,
  url: string,
  idToken: string,
  onProgress: ProgressListener,
): Promise<UploadResult> {
  const controller = new AbortController();
  const restartStallTimer = debounce(() => controller.abort(), STALL_TIMEOUT_MS);
  restartStallTimer();
  try {
    return await new File(localUri).upload(url, {
      headers: { Authorization: `Bearer ${idToken}`, 'Content-Type': 'application/octet-stream' },
      // An iOS background session waits for a connection instead of failing.
      sessionType: 'foreground',
      signal: controller.signal,
      onProgress: ({ bytesSent, totalBytes }) => {
        restartStallTimer();
        onProgress(bytesSent / totalBytes);
      },
    });
  } catch (error) {
    throw new ConnectionError('The upload was interrupted.', { cause: error });
  } finally {
    restartStallTimer.cancel();
  }
}

/** Stores images through the functions under `functionsUrl`. */
export function createFunctionMediaStore(
  { auth, functions }: FirebaseServices,
  functionsUrl: string,
): MediaStore {
  return {
    async upload(localUri, path, onProgress) {
      const idToken = (await auth.currentUser?.getIdToken()) ?? '';
      const url = `${functionsUrl}/uploadImage?path=${encodeURIComponent(path)}`;
      const { status, body } = await postFile(localUri, url, idToken, onProgress);
      const { imageId, error } = status < 500 ? JSON.parse(body) : { imageId: null, error: null };
      if (error?.details?.reason) throw new RefusalError(error.details.reason);
      if (!imageId) throw new Error(`uploadImage answered with status ${status}.`);
      return `${functionsUrl}/getImage/${imageId}`;
    },

    async deleteAll(restaurantId) {
      await httpsCallable(functions, 'deleteAccountImages')({ restaurantId });
    },
  };
}
