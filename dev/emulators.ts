import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import type { FirebaseServices } from '@/src/services/firebase';

import { DEMO_PROJECT_ID } from './settings';

/** This has the shape of the `emulators` section of a Firebase configuration file. */
export type EmulatorPorts = Record<keyof FirebaseServices, { port: number }>;

/** The emulators accept any API key. */
export const EMULATOR_APP_OPTIONS = { projectId: DEMO_PROJECT_ID, apiKey: 'emulator' };

export function connectEmulators(
  { auth, firestore, functions }: FirebaseServices,
  host: string,
  ports: EmulatorPorts,
): void {
  connectAuthEmulator(auth, `http://${host}:${ports.auth.port}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, host, ports.firestore.port);
  connectFunctionsEmulator(functions, host, ports.functions.port);
}

export function getEmulatorFunctionsUrl(host: string, ports: EmulatorPorts): string {
  return `http://${host}:${ports.functions.port}/${DEMO_PROJECT_ID}/us-central1`;
}
