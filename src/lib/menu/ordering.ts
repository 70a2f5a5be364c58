import type { OrderUpdate } from '@/src/types/menu';

interface Ordered {
  id: string;
  sortOrder: number;
}

export function sortByOrder<TRecord extends Ordered>(records: TRecord[]): TRecord[] {
  // Two devices can assign the same sortOrder; the id makes them agree on the result.
  return [...records].sort(
    (first, second) => first.sortOrder - second.sortOrder || (first.id < second.id ? -1 : 1),
  );
}

export function getNextSortOrder(records: Pick<Ordered, 'sortOrder'>[]): number {
  return Math.max(-1, ...records.map(({ sortOrder }) => sortOrder)) + 1;
}

/** Reuses the records' existing sortOrder values, so those that did not move are not written. */
export function planReorder(recordsInNewOrder: Ordered[]): OrderUpdate[] {
  const existingOrders = sortByOrder(recordsInNewOrder).map(({ sortOrder }) => sortOrder);
  const updates: OrderUpdate[] = [];
  let sortOrder = -1;
  for (const [index, record] of recordsInNewOrder.entries()) {
    sortOrder = Math.max(existingOrders[index] ?? 0, sortOrder + 1);
    if (sortOrder !== record.sortOrder) updates.push({ id: record.id, changes: { sortOrder } });
  }
  return updates;
}

export function moveElement<TElement>(
  elements: TElement[],
  fromIndex: number,
  toIndex: number,
): TElement[] {
  const reordered = [...elements];
  reordered.splice(Math.max(0, toIndex), 0, ...reordered.splice(fromIndex, 1));
  return reordered;
}
