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

import type { AuthClient } from './client';
import { runRequest, throwUnknownOutcome } from './request';

function createAccount({ uid, email, emailVerified }: User): Account {
  return { uid, email: email ?? '', isEmailVerified: emailVerified };
}

function runUserRequest<TResult>(
  { auth, timeouts }: AuthClient,
  request: (user: User) => Promise<TResult>,
): Promise<TResult> {
  return runRequest(async () => {
    await auth.authStateReady();
    if (!auth.currentUser) throw new Error('auth.currentUser is null.');
    return request(auth.currentUser);
  }, timeouts.requestMs);
}

export function subscribeToAccount(
  auth: Auth,
  listener: (account: Account | null) => void,
): Unsubscribe {
  return onAuthStateChanged(auth, (user) => listener(user && createAccount(user)));
}

export async function signUp(client: AuthClient, { email, password }: Credentials): Promise<void> {
  await runRequest(
    () => createUserWithEmailAndPassword(client.auth, email, password),
    client.timeouts.requestMs,
  ).catch(throwUnknownOutcome);
  // A failure does not fail the sign-up, because `EmailVerificationNotice` can send the link again.
  sendVerificationLink(client).catch(console.warn);
}

export async function signIn(
  { auth, timeouts }: AuthClient,
  { email, password }: Credentials,
): Promise<void> {
  await runRequest(() => signInWithEmailAndPassword(auth, email, password), timeouts.requestMs);
}

/** Resolves for an unknown `email` too, so that the app does not disclose who has an account. */
export async function requestPasswordReset(
  { auth, timeouts }: AuthClient,
  email: string,
): Promise<void> {
  try {
    await runRequest(() => sendPasswordResetEmail(auth, email), timeouts.requestMs);
  } catch (error) {
    if (getErrorCode(error) !== 'auth/user-not-found') throw error;
  }
}

/** Returns the `auth_time` of the ID token, at which the password was last entered on this device. */
export function getSignInInstant(client: AuthClient): Promise<Instant> {
  return runUserRequest(client, async (user) =>
    Date.parse((await user.getIdTokenResult()).authTime),
  );
}

export async function reauthenticateUser(client: AuthClient, password: string): Promise<void> {
  await runUserRequest(client, (user) =>
    reauthenticateWithCredential(user, EmailAuthProvider.credential(user.email ?? '', password)),
  );
}

export function sendVerificationLink(client: AuthClient): Promise<void> {
  return runUserRequest(client, sendEmailVerification);
}

/** Reloads the Auth user, whose `emailVerified` changes outside the app. */
export function fetchAccount(client: AuthClient): Promise<Account> {
  return runUserRequest(client, async (user) => {
    await reload(user);
    return createAccount(user);
  });
}

/** The account keeps its address until the owner opens the link that this sends to `email`. */
export async function requestEmailChange(
  client: AuthClient,
  { email, password }: Credentials,
): Promise<void> {
  await reauthenticateUser(client, password);
  await runUserRequest(client, (user) => verifyBeforeUpdateEmail(user, email)).catch(
    throwUnknownOutcome,
  );
}

export async function changePassword(
  client: AuthClient,
  { password, newPassword }: PasswordChange,
): Promise<void> {
  await reauthenticateUser(client, password);
  await runUserRequest(client, (user) => updatePassword(user, newPassword)).catch(
    throwUnknownOutcome,
  );
}
