import { subMinutes } from 'date-fns/subMinutes';
import { chunk } from 'es-toolkit/array';
import type { Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import {
  deleteDocuments,
  isUserNotFoundError,
  queryByRestaurant,
  type AdminServices,
} from '@/functions/src/admin';
import type { Caller } from '@/functions/src/callable';
import { deleteAllImages } from '@/functions/src/images/delete-images';
import { createRejectionError } from '@/functions/src/rejection-error';
import { isSignInRecent } from '@/src/lib/credentials';

import { assertOwnRestaurant } from './owner-guards';

const RESTAURANT_COLLECTIONS = [
  'menuCategories',
  'menuItems',
  'offers',
  'events',
  'happyHours',
  'followers',
  'pushLogs',
  'scheduledPushes',
  'restaurantStats',
];

const READS_PER_BATCH = 1000;
/**
 * `finishInterruptedDeletions` skips a newer marker, because its `deleteAccount` call may still be
 * running.
 */
const INTERRUPTED_AFTER_MINUTES = 2;

function assertRecentSignIn({ signedInAt }: Caller, now: Date): void {
  if (!isSignInRecent(signedInAt, now)) throw createRejectionError('recent-sign-in-required');
}

/** Once `accountDeletions/{uid}` exists, no client can write and the status job completes the deletion. */
export async function startAccountDeletion(
  db: Firestore,
  caller: Caller,
  now: Date,
): Promise<void> {
  const { uid } = caller;
  await db.runTransaction(async (transaction) => {
    const marker = await transaction.get(db.collection('accountDeletions').doc(uid));
    if (marker.exists) return;
    assertRecentSignIn(caller, now);
    const owner = await transaction.get(db.collection('owners').doc(uid));
    const restaurant = await transaction.get(db.collection('restaurants').doc(uid));
    if (restaurant.exists) transaction.update(restaurant.ref, { status: 'draft' });
    if (owner.exists) transaction.update(owner.ref, { isBeingDeleted: true });
    transaction.set(marker.ref, { createdAt: now });
  });
}

/** A follower has its diner's uid only in its id, so this checks `{restaurantId}_{uid}` of every restaurant. */
async function deleteOwnFollowerRecords(db: Firestore, uid: string): Promise<void> {
  const restaurants = await db.collection('restaurants').select().get();
  const references = restaurants.docs.map(({ id }) =>
    db.collection('followers').doc(`${id}_${uid}`),
  );
  for (const referenceBatch of chunk(references, READS_PER_BATCH)) {
    const followers = await db.getAll(...referenceBatch);
    await Promise.all(followers.filter(({ exists }) => exists).map(({ ref }) => ref.delete()));
  }
}

/** Each step is idempotent, so a deletion that was interrupted anywhere can run again. */
async function completeDeletion({ db, auth }: AdminServices, uid: string): Promise<void> {
  await deleteAllImages(db, uid);
  await Promise.all(
    RESTAURANT_COLLECTIONS.map((name) => deleteDocuments(queryByRestaurant(db, name, uid))),
  );
  await deleteOwnFollowerRecords(db, uid);
  // One batch deletes both, because an owner without a restaurant would open the setup on another
  // device.
  await db
    .batch()
    .delete(db.collection('restaurants').doc(uid))
    .delete(db.collection('owners').doc(uid))
    .commit();
  await auth.deleteUser(uid).catch((error) => {
    if (!isUserNotFoundError(error)) throw error;
  });
  await db.collection('accountDeletions').doc(uid).delete();
}

export async function deleteAccountImages(
  db: Firestore,
  caller: Caller,
  restaurantId: string,
  now: Date,
): Promise<void> {
  assertOwnRestaurant(caller.uid, restaurantId);
  assertRecentSignIn(caller, now);
  await deleteAllImages(db, restaurantId);
}

export async function deleteAccount(
  admin: AdminServices,
  caller: Caller,
  now: Date,
): Promise<void> {
  await startAccountDeletion(admin.db, caller, now);
  await completeDeletion(admin, caller.uid);
}

export async function finishInterruptedDeletions(admin: AdminServices, now: Date): Promise<void> {
  const cutoff = subMinutes(now, INTERRUPTED_AFTER_MINUTES);
  const markers = await admin.db
    .collection('accountDeletions')
    .where('createdAt', '<=', cutoff)
    .get();
  for (const { id: uid } of markers.docs) {
    await completeDeletion(admin, uid).catch((error) =>
      logger.error(`Deleting account ${uid} failed.`, error),
    );
  }
}
