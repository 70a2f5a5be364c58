import type { OrderUpdate } from '@/src/types/menu';

interface OrderedRecord {
  id: string;
  sortOrder: number;
}

export function sortRecordsBySortOrder<TRecord extends OrderedRecord>(
  records: TRecord[],
): TRecord[] {
  // `id` breaks ties, because two devices can assign the same `sortOrder`.
  return [...records].sort(
    (first, second) => first.sortOrder - second.sortOrder || (first.id < second.id ? -1 : 1),
  );
}

export function getNextSortOrder(records: Pick<OrderedRecord, 'sortOrder'>[]): number {
  return Math.max(-1, ...records.map(({ sortOrder }) => sortOrder)) + 1;
}

/** Reuses the existing `sortOrder` values, so that a record that did not move needs no write. */
export function planReorder(recordsInNewOrder: OrderedRecord[]): OrderUpdate[] {
  const existingOrders = sortRecordsBySortOrder(recordsInNewOrder).map(
    ({ sortOrder }) => sortOrder,
  );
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

/** Raises each `sortOrder` that is not above the previous one, so that `records` are in order. */
export function ensureAscendingOrder<TRecord extends OrderedRecord>(records: TRecord[]): TRecord[] {
  let sortOrder = -1;
  return records.map((record) => {
    sortOrder = Math.max(record.sortOrder, sortOrder + 1);
    return sortOrder === record.sortOrder ? record : { ...record, sortOrder };
  });
}
