import { remove } from 'es-toolkit/array';
import { delay } from 'es-toolkit/promise';

import { ConnectionError } from '@/src/lib/errors';
import type { MediaStore } from '@/src/services/media-store';

const PROGRESS_STEPS = [0.25, 0.5, 0.75, 1];
const STEP_DURATION_MS = 100;

interface FakeMediaStore extends MediaStore {
  files: { path: string; url: string }[];
}

/** Stores files in memory. `upload` rejects as soon as `shouldFail` returns true. */
export function createFakeMediaStore(shouldFail: () => boolean): FakeMediaStore {
  const files: FakeMediaStore['files'] = [];
  return {
    files,
    async upload(localUri, path, onProgress) {
      for (const fraction of PROGRESS_STEPS) {
        onProgress(fraction);
        await delay(STEP_DURATION_MS);
        if (shouldFail()) throw new ConnectionError('The fake upload was interrupted.');
      }
      // The fragment makes a distinct URL that still loads the local file.
      const url = `${localUri}#uploaded`;
      files.push({ path, url });
      return url;
    },
    async deleteAll(restaurantId) {
      remove(files, ({ path }) => path.startsWith(`${restaurantId}/`));
    },
  };
}
