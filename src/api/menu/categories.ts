import { omit } from 'es-toolkit/object';
import type { Unsubscribe } from 'firebase/firestore';

import type { ApiClient } from '@/src/api/client';
import { subscribeToRecords, type Observer } from '@/src/api/listeners';
import { commitRestaurantWrites } from '@/src/api/transactions/commit-writes';
import { RecordDeletedError } from '@/src/lib/errors';
import { assertUniqueCategoryNames } from '@/src/lib/menu/menu-change';
import { assertNoConflict } from '@/src/lib/records/conflicts';
import type { MenuCategory, OrderUpdate } from '@/src/types/menu';

export function subscribeToCategories(
  client: ApiClient,
  observer: Observer<MenuCategory[]>,
): Unsubscribe {
  return subscribeToRecords(client, 'menuCategories', [], observer);
}

interface CategoryEdit {
  category: MenuCategory;
  /** This is the record that the form started from, or undefined for a new category. */
  baseCategory: MenuCategory | undefined;
  shouldOverwrite: boolean;
}

/** A stored category keeps its `sortOrder`. */
export function saveCategory(
  client: ApiClient,
  { category, baseCategory, shouldOverwrite }: CategoryEdit,
): Promise<void> {
  return commitRestaurantWrites(client, async (transaction) => {
    const storedCategories = await transaction.query('menuCategories');
    assertUniqueCategoryNames([category], storedCategories);
    const storedCategory = storedCategories.find(({ id }) => id === category.id);
    if (!storedCategory) {
      if (baseCategory) throw new RecordDeletedError();
      transaction.set('menuCategories', category);
      return;
    }

    const fields = omit(category, ['sortOrder']);
    if (!shouldOverwrite) assertNoConflict(storedCategory, baseCategory, fields);
    transaction.updateChangedFields('menuCategories', storedCategory, fields);
  });
}

export function reorderCategories(client: ApiClient, updates: OrderUpdate[]): Promise<void> {
  return commitRestaurantWrites(client, async (transaction) => {
    for (const storedCategory of await transaction.query('menuCategories')) {
      const update = updates.find(({ id }) => id === storedCategory.id);
      if (update) transaction.updateChangedFields('menuCategories', storedCategory, update.changes);
    }
  });
}
