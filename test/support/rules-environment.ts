import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { memoize } from 'es-toolkit/function';
import { doc, setDoc, setLogLevel } from 'firebase/firestore';

import { writeRecords } from '@/dev/seed/write-records';
import { encodeRecord } from '@/src/lib/records/encoding';

import { connectBackend } from './backend';
import { buildOwner, buildRestaurant } from './builders';

export const OWNER = 'restaurant-1';
export const OTHER_OWNER = 'restaurant-2';
export const DINER = 'diner-1';
export const SIGNED_OUT = 'signed-out';

// The SDK logs each denial.
setLogLevel('silent');

const projectId = `demo-${randomUUID()}`;
export const backend = connectBackend(projectId);
let environment;

beforeAll(async () => {
  environment = await initializeTestEnvironment({
    projectId,
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
});

beforeEach(async () => {
  await environment.clearFirestore();
  await seedRecords({
    owners: [buildOwner({ id: OWNER }), buildOwner({ id: OTHER_OWNER })],
    restaurants: [buildRestaurant({ id: OWNER }), buildRestaurant({ id: OTHER_OWNER })],
  });
});

afterAll(() => Promise.all([environment.cleanup(), backend.disconnect()]));

export function seedRecords(recordsByCollection) {
  return writeRecords(backend.db, recordsByCollection);
}

export const getFirestoreAs = memoize((uid) =>
  (uid === SIGNED_OUT
    ? environment.unauthenticatedContext()
    : environment.authenticatedContext(uid)
  ).firestore(),
);

export function getAnonymousFirestore(uid) {
  return environment
    .authenticatedContext(uid, { firebase: { sign_in_provider: 'anonymous' } })
    .firestore();
}

export function setRecordAs(uid, collectionName, record, id = record.id) {
  return setDoc(doc(getFirestoreAs(uid), collectionName, id), encodeRecord(record));
}

/** Any failure other than a denial is thrown. */
export async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') throw error;
    return false;
  }
}
