import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase/app';
import { initializeAuth, inMemoryPersistence, signInWithEmailAndPassword } from 'firebase/auth';
import { getFirestore, setLogLevel } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

import { connectEmulators, EMULATOR_APP_OPTIONS, getEmulatorFunctionsUrl } from '@/dev/emulators';
import { DEFAULT_TIMEOUTS } from '@/src/services/timeouts';

import { getWorkerEmulators } from './emulators';

export const EMULATOR_HOST = '127.0.0.1';
export const EMULATOR_PORTS = getWorkerEmulators();
export const FUNCTIONS_URL = getEmulatorFunctionsUrl(EMULATOR_HOST, EMULATOR_PORTS);

// The SDK would log each denial and lost connection that the tests cause on purpose.
setLogLevel('silent');

const openApps = [];

export function createTestTimeouts() {
  return { ...DEFAULT_TIMEOUTS, probeDelayMs: 50, searchDebounceMs: 0 };
}

/** Returns an `ApiClient` without the app's screens, signed in as `account` if that is given. */
export async function connectClient(account, ports = EMULATOR_PORTS) {
  const app = initializeApp(EMULATOR_APP_OPTIONS, randomUUID());
  openApps.push(app);
  const client = {
    auth: initializeAuth(app, { persistence: inMemoryPersistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
    timeouts: createTestTimeouts(),
    restaurantId: account?.uid,
  };
  connectEmulators(client, EMULATOR_HOST, ports);
  if (account) await signInWithEmailAndPassword(client.auth, account.email, account.password);
  return client;
}

export async function disconnectClients() {
  await Promise.all(openApps.splice(0).map(deleteApp));
}
