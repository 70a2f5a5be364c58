import type { ApiClient } from '@/src/api/client';
import { ConflictError, UserError } from '@/src/lib/errors';
import { areFieldsEqual } from '@/src/lib/records/conflicts';

import type { RecordTransaction, StagedWrite } from './record-transaction';
import { runRecordTransaction } from './run-transaction';

type CommitOutcome = 'applied' | 'not-applied' | 'overwritten';

function getWriteOutcome(
  { operation, fields }: StagedWrite,
  oldRecord: object | undefined,
  currentRecord: object | undefined,
): CommitOutcome {
  if (operation === 'delete') return currentRecord ? 'not-applied' : 'applied';
  if (!currentRecord) return oldRecord ? 'overwritten' : 'not-applied';

  const fieldNames = Object.keys(fields);
  if (areFieldsEqual(currentRecord, fields, fieldNames)) return 'applied';
  return oldRecord && areFieldsEqual(currentRecord, oldRecord, fieldNames)
    ? 'not-applied'
    : 'overwritten';
}

/** Throws unless the server has applied `sentTransaction`, whose commit got no response. */
export async function assertCommitApplied(
  client: ApiClient,
  sentTransaction: RecordTransaction,
): Promise<void> {
  // A commit is atomic, so its first write shows the outcome of all of them.
  const [write] = sentTransaction.listWrites();
  const [verifiedPath] = sentTransaction.verifiedPaths;
  if (!write || !verifiedPath) return;

  const outcome = await runRecordTransaction(
    client,
    async (transaction) => {
      const [currentRecord, verifiedRecord] = await Promise.all([
        transaction.get(write.collectionName, write.id),
        transaction.get(verifiedPath.collectionName, verifiedPath.id),
      ]);
      const writeOutcome = getWriteOutcome(
        write,
        sentTransaction.getReadRecord(write),
        currentRecord,
      );
      // This update sets `updatedAt`, so the commit fails its precondition if it is still in transit.
      if (writeOutcome === 'not-applied' && verifiedRecord) {
        transaction.update(verifiedPath.collectionName, verifiedPath.id, {});
      }
      return writeOutcome;
    },
    client.timeouts.requestMs,
  );

  if (outcome === 'overwritten') throw new ConflictError();
  if (outcome === 'not-applied') throw new UserError('That did not go through. Try again.');
}
