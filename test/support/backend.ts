import { randomUUID } from 'node:crypto';
import { Agent } from 'node:http';

import { mapValues } from 'es-toolkit/object';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { writeRecords } from '@/dev/seed/write-records';
import { DEMO_PROJECT_ID } from '@/dev/settings';
import { queryByRestaurant } from '@/functions/src/admin';
import { getPushLogId } from '@/src/lib/pushes/push-log';
import { decodeInstants, encodeRecord } from '@/src/lib/records/encoding';

import { buildCategory, buildOwner, buildRestaurant, DEFAULT_CATEGORY_ID } from './builders';
import { EMULATOR_HOST, EMULATOR_PORTS } from './client';

Object.assign(process.env, {
  FIREBASE_AUTH_EMULATOR_HOST: `${EMULATOR_HOST}:${EMULATOR_PORTS.auth.port}`,
  FIRESTORE_EMULATOR_HOST: `${EMULATOR_HOST}:${EMULATOR_PORTS.firestore.port}`,
  METADATA_SERVER_DETECTION: 'none',
});

export function createCredentials() {
  return { email: `${randomUUID()}@example.com`, password: 'correct horse' };
}

/** Creates a category "Mains" for the items that have `DEFAULT_CATEGORY_ID`. */
function addDefaultCategory({ menuItems = [], menuCategories = [], ...otherRecords }) {
  const category = buildCategory();
  const isDefault = ({ categoryId }) => categoryId === DEFAULT_CATEGORY_ID;
  return {
    ...otherRecords,
    menuCategories: menuItems.some(isDefault) ? [category, ...menuCategories] : menuCategories,
    menuItems: menuItems.map((item) =>
      isDefault(item) ? { ...item, categoryId: category.id } : item,
    ),
  };
}

/** Connects the Admin SDK to the emulators. Tests are isolated by seeding separate accounts. */
export function connectBackend(projectId = DEMO_PROJECT_ID) {
  // `keepAlive` is off because the emulator would close an idle connection while Babel blocks the
  // thread.
  const app = initializeApp(
    { projectId, httpAgent: new Agent({ keepAlive: false }) },
    randomUUID(),
  );
  const db = getFirestore(app);
  const auth = getAuth(app);
  const seededUids = [];

  async function addRecords({ uid }, recordsByCollection) {
    const ownedRecords = mapValues(addDefaultCategory(recordsByCollection), (records) =>
      records.map((record) => ({
        ...record,
        ...(record.requestId && { id: getPushLogId(uid, record.requestId) }),
        restaurantId: uid,
      })),
    );
    await writeRecords(db, ownedRecords);
  }

  return {
    db,
    auth,
    addRecords,

    /** `restaurant` overrides the default restaurant's fields; null leaves the owner without one. */
    async seedAccount({ restaurant = {}, ...recordsByCollection } = {}) {
      const credentials = createCredentials();
      const { uid } = await auth.createUser({ ...credentials, emailVerified: true });
      await writeRecords(db, {
        owners: [
          buildOwner({ id: uid, email: credentials.email, restaurantId: restaurant && uid }),
        ],
        restaurants: restaurant ? [buildRestaurant({ id: uid, ...restaurant })] : [],
      });
      seededUids.push(uid);
      await addRecords({ uid }, recordsByCollection);
      return { uid, ...credentials };
    },

    async getRecord(collectionName, id) {
      const fields = (await db.collection(collectionName).doc(id).get()).data();
      return fields && decodeInstants(fields);
    },

    /** Resolves to the first version of the record for which `isExpected` is true. */
    waitForRecord: (collectionName, id, isExpected) =>
      new Promise((resolve) => {
        const unsubscribe = db
          .collection(collectionName)
          .doc(id)
          .onSnapshot((snapshot) => {
            if (!snapshot.exists || !isExpected(snapshot.data())) return;
            unsubscribe();
            resolve(decodeInstants(snapshot.data()));
          });
      }),

    async listRecords(collectionName, { uid }) {
      const { docs } = await queryByRestaurant(db, collectionName, uid).get();
      return docs.map((snapshot) => decodeInstants(snapshot.data()));
    },

    updateRecord: (collectionName, id, changes) =>
      db.collection(collectionName).doc(id).update(encodeRecord(changes)),
    deleteRecord: (collectionName, id) => db.collection(collectionName).doc(id).delete(),

    /** Creates `accountDeletions/{uid}`, so that the rules deny the account's writes. */
    blockWrites: ({ uid }) => db.collection('accountDeletions').doc(uid).set({}),

    /** Lists the verification and password reset messages that the Auth emulator has generated. */
    async listAuthEmails() {
      const response = await fetch(
        `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/emulator/v1/projects/${projectId}/oobCodes`,
      );
      return (await response.json()).oobCodes;
    },

    async deleteSeededMenus() {
      const batch = db.batch();
      for (const uid of seededUids.splice(0)) {
        const { docs } = await queryByRestaurant(db, 'menuItems', uid).select().get();
        for (const { ref } of docs) batch.delete(ref);
      }
      await batch.commit();
    },

    async clearFirestore() {
      const databaseUrl = `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${projectId}/databases/(default)`;
      await fetch(`${databaseUrl}/documents`, { method: 'DELETE' });
    },

    async disconnect() {
      await db.terminate();
      await deleteApp(app);
    },
  };
}
