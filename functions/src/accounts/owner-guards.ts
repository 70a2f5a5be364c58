import type { DecodedIdToken } from 'firebase-admin/auth';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import { createRejectionError } from '@/functions/src/rejection-error';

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
  if (!owner?.exists || deletion?.exists) throw createRejectionError('account-deleted');
}

/** A restaurant's id is its owner's uid. */
export function assertOwnRestaurant(uid: string, restaurantId: string): void {
  if (restaurantId === uid) return;
  throw new HttpsError('permission-denied', `restaurantId "${restaurantId}" is not the caller's.`);
}

/** Diners sign in to the same Firebase project, usually anonymously, and must not act as owners. */
export function assertPasswordSignIn(token: DecodedIdToken): void {
  if (token.firebase.sign_in_provider === 'password') return;
  throw createRejectionError('password-account-required');
}
