import { chunk } from 'es-toolkit/array';

import type { ApiClient } from '@/src/api/client';
import type { ImportPlan } from '@/src/lib/menu-csv/import-plan';

import { commitMenuChange } from './commit-menu-change';

/** With their index entries, this many new items stay well below the 10 MiB limit of a commit. */
const ITEMS_PER_COMMIT = 500;

/** Commits `plan` in batches. After an interruption, `planImport` returns only the missing writes. */
export async function importMenu(
  client: ApiClient,
  plan: ImportPlan,
  onProgress: (savedCount: number) => void,
): Promise<void> {
  let savedCount = 0;
  for (const [index, newItems] of chunk(plan.newItems, ITEMS_PER_COMMIT).entries()) {
    await commitMenuChange(client, {
      newCategories: index === 0 ? plan.newCategories : [],
      newItems,
    });
    savedCount += newItems.length;
    onProgress(savedCount);
  }
  const itemUpdates = plan.changedItems.map(({ id, changes, item }) => ({
    id,
    changes,
    baseItem: item,
  }));
  if (itemUpdates.length > 0) await commitMenuChange(client, { itemUpdates });
}
