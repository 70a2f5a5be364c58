import AsyncStorage from '@react-native-async-storage/async-storage';
import { chunk } from 'es-toolkit/array';

import type { DocumentFields } from '@/src/lib/records/encoding';
import { hasSameElements } from '@/src/lib/records/updates';

import { STORAGE_VERSION } from './account-storage';

// `key` holds a `ListHeader`, and `key/0`, `key/1`, … hold the records, because Android cannot
// read a value over about 2 MB.
const RECORDS_PER_CHUNK = 50;

interface ListHeader {
  version: number;
  chunkCount: number;
}

export async function loadList(key: string): Promise<DocumentFields[] | undefined> {
  const headerJson = await AsyncStorage.getItem(key);
  if (headerJson === null) return undefined;
  // In format 1, the header is the chunk count alone.
  const header: ListHeader | number = JSON.parse(headerJson);
  const chunkCount = typeof header === 'number' ? header : header.chunkCount;
  const chunks = await Promise.all(
    Array.from({ length: chunkCount }, (_, index) => AsyncStorage.getItem(`${key}/${index}`)),
  );
  return chunks.flatMap((json): DocumentFields[] => JSON.parse(json ?? '[]'));
}

/** Returns a function that stores the list, writing only the chunks changed since its last call. */
export function createListWriter(key: string): (records: unknown[]) => Promise<void> {
  let storedChunks: unknown[][] = [];

  return async (records) => {
    const chunks = chunk(records, RECORDS_PER_CHUNK);
    const changedEntries = chunks.flatMap((chunkRecords, index): [string, string][] =>
      hasSameElements(chunkRecords, storedChunks[index])
        ? []
        : [[`${key}/${index}`, JSON.stringify(chunkRecords)]],
    );
    const header: ListHeader = { version: STORAGE_VERSION, chunkCount: chunks.length };
    storedChunks = chunks;
    try {
      await AsyncStorage.multiSet([...changedEntries, [key, JSON.stringify(header)]]);
    } catch (error) {
      storedChunks = [];
      throw error;
    }
  };
}
