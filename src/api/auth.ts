import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  type Auth,
  type Unsubscribe,
  type User,
} from 'firebase/auth';

import type { Credentials } from '@/src/lib/credentials';
import { getErrorCode } from '@/src/lib/errors';
import type { Account } from '@/src/storage/session-store';
import type { Instant } from '@/src/types/time';

import { runRequest } from './request';

export function subscribeToAccount(
  auth: Auth,
  listener: (account: Account | null) => void,
): Unsubscribe {
  return onAuthStateChanged(auth, (user) =>
    listener(user && { uid: user.uid, email: user.email ?? '' }),
  );
}

export async function signUp(auth: Auth, { email, password }: Credentials): Promise<void> {
  await runRequest(() => createUserWithEmailAndPassword(auth, email, password));
}

export async function signIn(auth: Auth, { email, password }: Credentials): Promise<void> {
  await runRequest(() => signInWithEmailAndPassword(auth, email, password));
}

/** Resolves for an unknown `email` too, so that the app does not reveal who has an account. */
export async function requestPasswordReset(auth: Auth, email: string): Promise<void> {
  try {
    await runRequest(() => sendPasswordResetEmail(auth, email));
  } catch (error) {
    if (getErrorCode(error) !== 'auth/user-not-found') throw error;
  }
}

async function getCurrentUser(auth: Auth): Promise<User> {
  await auth.authStateReady();
  if (!auth.currentUser) throw new Error('auth.currentUser is null.');
  return auth.currentUser;
}

/** When the password was last entered on this device. */
export function getSignInInstant(auth: Auth): Promise<Instant> {
  return runRequest(async () => {
    const user = await getCurrentUser(auth);
    return Date.parse((await user.getIdTokenResult()).authTime);
  });
}

export function confirmPassword(auth: Auth, password: string): Promise<void> {
  return runRequest(async () => {
    const user = await getCurrentUser(auth);
    await reauthenticateWithCredential(
      user,
      EmailAuthProvider.credential(user.email ?? '', password),
    );
  });
}
