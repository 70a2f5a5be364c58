import { decodeRecord } from '@/src/lib/records/decoders';
import type { CollectionName, RecordByCollection } from '@/src/types/records';

import { getAccountKey } from './account-storage';
import { createListWriter, loadList } from './list-persister';

export interface OfflineCopy<TData> {
  /** Resolves to undefined if nothing is stored. */
  load(): Promise<TData | undefined>;
  save(data: TData): Promise<void>;
}

export function openListCopy<TName extends CollectionName>(
  uid: string,
  collectionName: TName,
  copyName: string,
): OfflineCopy<RecordByCollection[TName][]> {
  const storageKey = getAccountKey(uid, copyName);
  return {
    load: async () =>
      (await loadList(storageKey))?.map((fields) => decodeRecord(collectionName, fields)),
    save: createListWriter(storageKey),
  };
}

/** The document `{collectionName}/{uid}` is stored as a list, which is empty if it does not exist. */
export function openDocumentCopy<TName extends CollectionName>(
  uid: string,
  collectionName: TName,
): OfflineCopy<RecordByCollection[TName] | null> {
  const listCopy = openListCopy(uid, collectionName, collectionName);
  return {
    async load() {
      const records = await listCopy.load();
      return records && (records[0] ?? null);
    },
    save: (record) => listCopy.save(record ? [record] : []),
  };
}
