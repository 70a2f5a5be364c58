import AsyncStorage from '@react-native-async-storage/async-storage';
import { chunk } from 'es-toolkit/array';

// `key` holds the chunk count and `key/0`, `key/1`, … the records, because Android cannot read a
// value over about 2 MB.
const RECORDS_PER_CHUNK = 50;

export async function loadList<TRecord>(key: string): Promise<TRecord[] | undefined> {
  const chunkCount = await AsyncStorage.getItem(key);
  if (chunkCount === null) return undefined;
  const chunks = await Promise.all(
    Array.from({ length: Number(chunkCount) }, (_, index) =>
      AsyncStorage.getItem(`${key}/${index}`),
    ),
  );
  return chunks.flatMap((json): TRecord[] => JSON.parse(json ?? '[]'));
}

function hasSameRecords(first: unknown[], second: unknown[] = []): boolean {
  return first.length === second.length && first.every((record, index) => record === second[index]);
}

/** Returns a function that stores the list, writing only the chunks changed since its last call. */
export function createListWriter(key: string): (records: unknown[]) => Promise<void> {
  let storedChunks: unknown[][] = [];

  return async (records) => {
    const chunks = chunk(records, RECORDS_PER_CHUNK);
    const changedEntries = chunks.flatMap((chunkRecords, index): [string, string][] =>
      hasSameRecords(chunkRecords, storedChunks[index])
        ? []
        : [[`${key}/${index}`, JSON.stringify(chunkRecords)]],
    );
    storedChunks = chunks;
    try {
      await AsyncStorage.multiSet([...changedEntries, [key, String(chunks.length)]]);
    } catch (error) {
      storedChunks = [];
      throw error;
    }
  };
}
