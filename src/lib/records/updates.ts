export interface RecordUpdate {
  id: string;
  changes: Record<string, unknown>;
}

function mergeChangesById(updates: RecordUpdate[]): Map<string, RecordUpdate['changes']> {
  const changesById = new Map<string, RecordUpdate['changes']>();
  for (const { id, changes } of updates) {
    changesById.set(id, { ...changesById.get(id), ...changes });
  }
  return changesById;
}

/** A record without an update keeps its object identity. */
export function applyUpdates<TRecord extends { id: string }>(
  records: TRecord[],
  updates: RecordUpdate[],
): TRecord[] {
  if (updates.length === 0) return records;
  const changesById = mergeChangesById(updates);
  return records.map((record) =>
    changesById.has(record.id) ? { ...record, ...changesById.get(record.id) } : record,
  );
}

/** Compares with `===`, so `updates` may hold primitive values only. */
export function areUpdatesApplied(records: { id: string }[], updates: RecordUpdate[]): boolean {
  const changesById = mergeChangesById(updates);
  return records
    .filter(({ id }) => changesById.has(id))
    .every((record: { id: string } & Record<string, unknown>) =>
      Object.entries(changesById.get(record.id) ?? {}).every(
        ([key, value]) => record[key] === value,
      ),
    );
}

/** Compares the elements by reference. */
export function hasSameElements(first: unknown[], second: unknown[] = []): boolean {
  return (
    first.length === second.length && first.every((element, index) => element === second[index])
  );
}
