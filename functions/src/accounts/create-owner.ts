import { isUserNotFoundError, type AdminServices } from '@/functions/src/admin';
import { createRejectionError } from '@/functions/src/rejection-error';
import { encodeRecord } from '@/src/lib/records/encoding';
import type { Owner } from '@/src/types/restaurant';

/** Does nothing if the owner exists. */
export async function createOwner(
  { db, auth }: AdminServices,
  uid: string,
  now: Date,
): Promise<void> {
  const ownerReference = db.collection('owners').doc(uid);

  await db.runTransaction(async (transaction) => {
    const [storedOwner, deletion] = await transaction.getAll(
      ownerReference,
      db.collection('accountDeletions').doc(uid),
    );
    if (deletion?.exists) throw createRejectionError('account-deleted');
    if (storedOwner?.exists) return;

    // `getUser` runs after `deletion` is read, because `completeDeletion` removes the Auth user
    // before the marker.
    const { email = '' } = await auth.getUser(uid).catch((error) => {
      throw isUserNotFoundError(error) ? createRejectionError('account-deleted') : error;
    });
    const owner: Omit<Owner, 'isBeingDeleted'> = {
      id: uid,
      authUid: uid,
      email,
      createdAt: now.getTime(),
      restaurantId: null,
    };
    transaction.create(ownerReference, encodeRecord(owner));
  });
}
