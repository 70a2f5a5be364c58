import { debounce } from 'es-toolkit/function';
import { File } from 'expo-file-system';
import { httpsCallable } from 'firebase/functions';

import { ConnectionError, PhotoMissingError, RejectionError, ServerError } from '@/src/lib/errors';

import type { FirebaseServices } from './firebase';

/** `fraction` runs from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

export interface MediaStore {
  /** `path` is `{restaurantId}/{purpose}`. Resolves to the image's URL. */
  upload(localUri: string, path: string, onProgress: ProgressListener): Promise<string>;
  deleteAll(restaurantId: string): Promise<void>;
}

/** Sends the file at `localUri` as the body of a POST request. */
export type FileUploader = (
  localUri: string,
  url: string,
  headers: Record<string, string>,
  onProgress: ProgressListener,
) => Promise<{ status: number; body: string }>;

/** An upload has no overall timeout, and is aborted only after this long without progress. */
const STALL_TIMEOUT_MS = 30_000;

export const uploadDeviceFile: FileUploader = async (localUri, url, headers, onProgress) => {
  const file = new File(localUri);
  if (!file.exists) throw new PhotoMissingError();
  const controller = new AbortController();
  const restartStallTimer = debounce(() => controller.abort(), STALL_TIMEOUT_MS);
  restartStallTimer();
  try {
    return await file.upload(url, {
      headers,
      // An iOS background session waits for a connection instead of failing.
      sessionType: 'foreground',
      signal: controller.signal,
      onProgress: ({ bytesSent, totalBytes }) => {
        restartStallTimer();
        onProgress(bytesSent / totalBytes);
      },
    });
  } catch (error) {
    throw new ConnectionError(`POST uploadImage failed: aborted=${controller.signal.aborted}.`, {
      cause: error,
    });
  } finally {
    restartStallTimer.cancel();
  }
};

/** Stores images through the functions under `functionsUrl`. */
export function createFunctionMediaStore(
  { auth, functions }: FirebaseServices,
  functionsUrl: string,
  uploadFile: FileUploader,
): MediaStore {
  return {
    async upload(localUri, path, onProgress) {
      const idToken = (await auth.currentUser?.getIdToken()) ?? '';
      const url = `${functionsUrl}/uploadImage?path=${encodeURIComponent(path)}`;
      const headers = {
        Authorization: `Bearer ${idToken}`,
        'Content-Type': 'application/octet-stream',
      };
      const { status, body } = await uploadFile(localUri, url, headers, onProgress);
      if (status >= 500) throw new ServerError(`uploadImage returned HTTP ${status}.`);

      const { imageId, error } = JSON.parse(body);
      if (error?.details?.reason) throw new RejectionError(error.details.reason);
      if (!imageId) throw new Error(`uploadImage returned HTTP ${status} without imageId.`);
      return `${functionsUrl}/getImage/${imageId}`;
    },

    async deleteAll(restaurantId) {
      await httpsCallable(functions, 'deleteAccountImages')({ restaurantId });
    },
  };
}
