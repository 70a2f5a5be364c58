import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import { createRefusal } from '@/functions/src/refusal';

/** Guards each write, because a deleted user's ID token stays valid for up to an hour. */
export async function assertActiveOwner(
  db: Firestore,
  uid: string,
  transaction?: Transaction,
): Promise<void> {
  const [owner, deletion] = await (transaction ?? db).getAll(
    db.collection('owners').doc(uid),
    db.collection('accountDeletions').doc(uid),
  );
  if (!owner?.exists || deletion?.exists) throw createRefusal('account-deleted');
}

/** A restaurant's id is its owner's uid. */
export function assertOwnRestaurant(uid: string, restaurantId: string): void {
  if (restaurantId === uid) return;
  throw new HttpsError('permission-denied', `restaurantId "${restaurantId}" is not the caller's.`);
}
