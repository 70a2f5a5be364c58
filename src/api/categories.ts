import type { Firestore } from 'firebase/firestore';

import type { MenuCategory, MenuItemUpdate } from '@/src/types/menu';

import { getWriteTimeoutMs, stageItemUpdate } from './menu-items';
import { commitWrites } from './transaction';

export interface CategoryUpdate {
  id: string;
  changes: Partial<Pick<MenuCategory, 'name' | 'sortOrder'>>;
}

export function createCategory(firestore: Firestore, category: MenuCategory): Promise<void> {
  return commitWrites(firestore, (transaction) => transaction.set('menuCategories', category));
}

export function updateCategories(firestore: Firestore, updates: CategoryUpdate[]): Promise<void> {
  return commitWrites(firestore, (transaction) => {
    for (const { id, changes } of updates) transaction.update('menuCategories', id, changes);
  });
}

/** `itemMoves` take the category's items elsewhere, in the same transaction. */
export function deleteCategory(
  firestore: Firestore,
  id: string,
  itemMoves: MenuItemUpdate[],
): Promise<void> {
  return commitWrites(
    firestore,
    (transaction) => {
      for (const move of itemMoves) stageItemUpdate(transaction, move);
      transaction.delete('menuCategories', id);
    },
    getWriteTimeoutMs(itemMoves.length),
  );
}
