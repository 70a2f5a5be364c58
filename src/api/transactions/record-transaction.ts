import {
  getDocsFromServer,
  limit,
  serverTimestamp,
  type QueryConstraint,
  type QueryDocumentSnapshot,
  type Transaction,
} from 'firebase/firestore';

import type { ApiClient } from '@/src/api/client';
import { getReference, queryByRestaurant } from '@/src/api/references';
import { pickChangedFields } from '@/src/lib/records/conflicts';
import { decodeRecord } from '@/src/lib/records/decoders';
import { encodeRecord } from '@/src/lib/records/encoding';
import type { CollectionName, RecordByCollection } from '@/src/types/records';

export interface RecordPath {
  collectionName: CollectionName;
  id: string;
}

export interface StagedWrite extends RecordPath {
  operation: 'set' | 'update' | 'delete';
  fields: object;
}

const COLLECTIONS_WITH_UPDATED_AT: CollectionName[] = ['restaurants', 'menuItems'];
/** No listener has this limit, so the SDK cannot answer a query from a listener's older snapshot. */
const QUERY_LIMIT = 10_000;

/** Reads decoded records, and collects writes until `applyWrites` passes them to Firestore. */
export class RecordTransaction {
  /** Firestore fails the commit if the document at any of these paths has changed since `get`. */
  readonly verifiedPaths: RecordPath[] = [];
  private readonly client: ApiClient;
  private readonly transaction: Transaction;
  private readonly recordsByPath = new Map<string, object>();
  private readonly writesByPath = new Map<string, StagedWrite>();

  constructor(client: ApiClient, transaction: Transaction) {
    this.client = client;
    this.transaction = transaction;
  }

  async get<TName extends CollectionName>(
    collectionName: TName,
    id: string,
  ): Promise<RecordByCollection[TName] | undefined> {
    this.verifiedPaths.push({ collectionName, id });
    const snapshot = await this.transaction.get(
      getReference(this.client.firestore, collectionName, id),
    );
    return snapshot.exists() ? this.decodeSnapshot(collectionName, snapshot) : undefined;
  }

  /** Firestore does not verify a query at commit, so call this only inside `commitRestaurantWrites`. */
  async query<TName extends CollectionName>(
    collectionName: TName,
    ...constraints: QueryConstraint[]
  ): Promise<RecordByCollection[TName][]> {
    const { firestore, restaurantId } = this.client;
    const { docs } = await getDocsFromServer(
      queryByRestaurant(
        firestore,
        collectionName,
        restaurantId,
        ...constraints,
        limit(QUERY_LIMIT),
      ),
    );
    return docs.map((snapshot) => this.decodeSnapshot(collectionName, snapshot));
  }

  set<TName extends CollectionName>(
    collectionName: TName,
    record: Omit<RecordByCollection[TName], 'updatedAt'> & { id: string },
  ): void {
    this.writesByPath.set(`${collectionName}/${record.id}`, {
      collectionName,
      id: record.id,
      operation: 'set',
      fields: record,
    });
  }

  /** Several updates of one document become one write. */
  update<TName extends CollectionName>(
    collectionName: TName,
    id: string,
    changes: Partial<RecordByCollection[TName]>,
  ): void {
    const path = `${collectionName}/${id}`;
    const fields = { ...this.writesByPath.get(path)?.fields, ...changes };
    this.writesByPath.set(path, { collectionName, id, operation: 'update', fields });
  }

  /** Writes those of `newFields` that differ from `storedRecord`, if there are any. */
  updateChangedFields<TName extends CollectionName>(
    collectionName: TName,
    storedRecord: RecordByCollection[TName],
    newFields: Partial<RecordByCollection[TName]>,
  ): void {
    const changes = pickChangedFields(storedRecord, newFields);
    if (Object.keys(changes).length > 0) this.update(collectionName, storedRecord.id, changes);
  }

  delete(collectionName: CollectionName, id: string): void {
    this.writesByPath.set(`${collectionName}/${id}`, {
      collectionName,
      id,
      operation: 'delete',
      fields: {},
    });
  }

  /** Returns the record at `path` as this transaction read it. */
  getReadRecord({ collectionName, id }: RecordPath): object | undefined {
    return this.recordsByPath.get(`${collectionName}/${id}`);
  }

  listWrites(): StagedWrite[] {
    return [...this.writesByPath.values()];
  }

  applyWrites(): void {
    for (const { collectionName, id, operation, fields } of this.listWrites()) {
      const reference = getReference(this.client.firestore, collectionName, id);
      const documentFields = encodeRecord(fields);
      if (COLLECTIONS_WITH_UPDATED_AT.includes(collectionName)) {
        documentFields.updatedAt = serverTimestamp();
      }

      if (operation === 'set') this.transaction.set(reference, documentFields);
      else if (operation === 'update') this.transaction.update(reference, documentFields);
      else this.transaction.delete(reference);
    }
  }

  private decodeSnapshot<TName extends CollectionName>(
    collectionName: TName,
    snapshot: QueryDocumentSnapshot,
  ): RecordByCollection[TName] {
    const record = decodeRecord(collectionName, snapshot.data());
    this.recordsByPath.set(`${collectionName}/${record.id}`, record);
    return record;
  }
}
