import { randomUUID } from 'node:crypto';

import { without } from 'es-toolkit/array';
import { BulkWriter } from 'firebase-admin/firestore';

import { createOwner } from '@/functions/src/accounts/create-owner';
import {
  deleteAccount,
  deleteAccountImages,
  startAccountDeletion,
} from '@/functions/src/accounts/delete-account';
import { saveImage } from '@/functions/src/images/image-storage';
import { runStatusJob } from '@/functions/src/status-job';
import { buildRecordsOfEveryKind } from '@/test/support/builders';
import { backend } from '@/test/support/isolated-backend';
import { buildFollower } from '@/test/support/push-builders';
import { MINUTE_MS } from '@/test/support/time';

const now = new Date();
const IMAGE = { contentType: 'image/jpeg', bytes: Buffer.from('image') };

async function seedCaller() {
  const { uid } = await backend.seedAccount({
    ...buildRecordsOfEveryKind(),
    imageThumbnails: [{ id: randomUUID() }],
  });
  await saveImage(backend.db, uid, IMAGE, now);
  return { uid, signedInAt: now.getTime() };
}

/** Lists each collection that has a document of the account, and 'user' if its Auth user exists. */
async function listRemainingCollections({ uid }) {
  const remainingCollections = [];
  for (const collection of await backend.db.listCollections()) {
    const { docs } = await collection.get();
    if (docs.some((record) => record.id === uid || record.get('restaurantId') === uid)) {
      remainingCollections.push(collection.id);
    }
  }
  const { users } = await backend.auth.getUsers([{ uid }]);
  return users.length > 0 ? [...remainingCollections, 'user'] : remainingCollections;
}

function failDeletionsIn(collectionName) {
  const deleteDocument = BulkWriter.prototype.delete;
  jest.spyOn(BulkWriter.prototype, 'delete').mockImplementation(function (reference) {
    return reference.parent.id === collectionName
      ? Promise.reject(new Error('interrupted'))
      : deleteDocument.call(this, reference);
  });
}

function failUserDeletion() {
  jest.spyOn(backend.auth, 'deleteUser').mockRejectedValue(new Error('interrupted'));
}

function failAfterUserDeletion() {
  jest.spyOn(backend.auth, 'deleteUser').mockImplementation(async (uid) => {
    await backend.auth.deleteUsers([uid]);
    throw new Error('interrupted');
  });
}

async function interruptDeletion(injectFailure) {
  const caller = await seedCaller();
  injectFailure();
  await expect(deleteAccount(backend, caller, now)).rejects.toThrow();
  jest.restoreAllMocks();
  return caller;
}

test('deletes every document and the Auth user of the account', async () => {
  const caller = await seedCaller();

  await deleteAccount(backend, caller, now);

  expect(await listRemainingCollections(caller)).toEqual([]);
});

test('deletes the follower records of the account at other restaurants', async () => {
  const [caller, otherCaller] = [await seedCaller(), await seedCaller()];
  const follower = buildFollower({ restaurantId: otherCaller.uid, dinerId: caller.uid });
  await backend.addRecords(otherCaller, { followers: [follower] });

  await deleteAccount(backend, caller, now);

  expect(await backend.getRecord('followers', follower.id)).toBeUndefined();
});

test('leaves other restaurants untouched', async () => {
  const [caller, otherCaller] = [await seedCaller(), await seedCaller()];
  const expected = await listRemainingCollections(otherCaller);

  await deleteAccount(backend, caller, now);

  expect(await listRemainingCollections(otherCaller)).toEqual(expected);
});

test('rejects a sign-in older than 5 minutes without deleting anything', async () => {
  const caller = { ...(await seedCaller()), signedInAt: now.getTime() - 5 * MINUTE_MS - 1 };
  const expected = await listRemainingCollections(caller);

  await expect(deleteAccount(backend, caller, now)).rejects.toMatchObject({
    details: { reason: 'recent-sign-in-required' },
  });
  expect(await listRemainingCollections(caller)).toEqual(expected);
});

test('deletes no record if deleting the images fails', async () => {
  const caller = await interruptDeletion(() => failDeletionsIn('imageChunks'));

  expect(await listRemainingCollections(caller)).toEqual(
    expect.arrayContaining(Object.keys(buildRecordsOfEveryKind())),
  );
});

test('deletes the Auth user after every record', async () => {
  expect(await listRemainingCollections(await interruptDeletion(failUserDeletion))).toEqual([
    'accountDeletions',
    'user',
  ]);
});

describe.each([
  ['images', () => failDeletionsIn('imageChunks')],
  ['records', () => failDeletionsIn('offers')],
  ['Auth user', failUserDeletion],
  ['marker', failAfterUserDeletion],
])('a deletion interrupted at the %s', (_step, injectFailure) => {
  test('is completed by a second call', async () => {
    const caller = await interruptDeletion(injectFailure);

    await deleteAccount(backend, caller, now);

    expect(await listRemainingCollections(caller)).toEqual([]);
  });

  test('is completed by the status job', async () => {
    const caller = await interruptDeletion(injectFailure);

    await runStatusJob(backend, new Date(now.getTime() + 5 * MINUTE_MS));

    expect(await listRemainingCollections(caller)).toEqual([]);
  });
});

test('the restaurant is unpublished as soon as the deletion starts', async () => {
  const caller = await seedCaller();

  await startAccountDeletion(backend.db, caller, now);

  expect(await backend.getRecord('restaurants', caller.uid)).toMatchObject({ status: 'draft' });
});

describe.each([
  ['during', (caller) => startAccountDeletion(backend.db, caller, now)],
  ['after', (caller) => deleteAccount(backend, caller, now)],
])('%s the deletion', (_phase, runDeletion) => {
  test.each([
    ['an upload', (uid) => saveImage(backend.db, uid, IMAGE, now)],
    ['createOwner', (uid) => createOwner(backend, uid, now)],
  ])('%s is rejected with account-deleted', async (_name, runWrite) => {
    const caller = await seedCaller();
    await runDeletion(caller);

    await expect(runWrite(caller.uid)).rejects.toMatchObject({
      details: { reason: 'account-deleted' },
    });
  });
});

test('deleteAccountImages deletes only the images', async () => {
  const caller = await seedCaller();
  const expected = without(
    await listRemainingCollections(caller),
    'images',
    'imageChunks',
    'imageThumbnails',
  );

  await deleteAccountImages(backend.db, caller, caller.uid, now);

  expect(await listRemainingCollections(caller)).toEqual(expected);
});
