import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  reload,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  updatePassword,
  verifyBeforeUpdateEmail,
  type Auth,
  type Unsubscribe,
  type User,
} from 'firebase/auth';

import type { Credentials, PasswordChange } from '@/src/lib/credentials';
import { getErrorCode } from '@/src/lib/errors';
import type { Account } from '@/src/storage/session-store';
import type { Instant } from '@/src/types/time';

import { runRequest } from './request';

function createAccount({ uid, email, emailVerified }: User): Account {
  return { uid, email: email ?? '', isEmailVerified: emailVerified };
}

export function subscribeToAccount(
  auth: Auth,
  listener: (account: Account | null) => void,
): Unsubscribe {
  return onAuthStateChanged(auth, (user) => listener(user && createAccount(user)));
}

export async function signUp(auth: Auth, { email, password }: Credentials): Promise<void> {
  await runRequest(() => createUserWithEmailAndPassword(auth, email, password));
  // A failure does not fail the sign-up, because `EmailVerificationNotice` can send the link again.
  sendVerificationLink(auth).catch(console.warn);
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

export function sendVerificationLink(auth: Auth): Promise<void> {
  return runRequest(async () => sendEmailVerification(await getCurrentUser(auth)));
}

/** Reloads the Auth user, whose `emailVerified` changes outside the app. */
export function fetchAccount(auth: Auth): Promise<Account> {
  return runRequest(async () => {
    const user = await getCurrentUser(auth);
    await reload(user);
    return createAccount(user);
  });
}

/** The account keeps its address until the owner opens the link that this sends to `email`. */
export async function requestEmailChange(
  auth: Auth,
  { email, password }: Credentials,
): Promise<void> {
  await confirmPassword(auth, password);
  await runRequest(async () => verifyBeforeUpdateEmail(await getCurrentUser(auth), email));
}

export async function changePassword(
  auth: Auth,
  { password, newPassword }: PasswordChange,
): Promise<void> {
  await confirmPassword(auth, password);
  await runRequest(async () => updatePassword(await getCurrentUser(auth), newPassword));
}
