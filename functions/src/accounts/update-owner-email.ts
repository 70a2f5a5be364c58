import type { AdminServices } from '@/functions/src/admin';

import { assertActiveOwner } from './owner-guards';

/** Copies the Auth user's address to `owners/{uid}.email`, which no client can write. */
export async function updateOwnerEmail({ db, auth }: AdminServices, uid: string): Promise<void> {
  await assertActiveOwner(db, uid);
  const { email } = await auth.getUser(uid);
  await db.collection('owners').doc(uid).update({ email });
}
