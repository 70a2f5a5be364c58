import { signInAnonymously } from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';

import { createCredentials } from '@/test/support/backend';
import { buildOffer } from '@/test/support/builders';
import { connectClient, disconnectClients } from '@/test/support/client';
import { buildFollower } from '@/test/support/push-builders';
import { backend } from '@/test/support/shared-backend';

const PUSH_REQUEST = {
  requestId: 'request-1',
  sourceType: 'offer',
  sourceId: 'offer-1',
  title: 'Title',
  body: 'Body',
};

afterEach(disconnectClients);

async function callFunctionAs(account, name, payload = null) {
  const { functions } = await connectClient(account);
  return (await httpsCallable(functions, name)(payload)).data;
}

test.each([
  'createOwner',
  'resolveTimeZone',
  'readWorkbook',
  'getPushStatus',
  'sendPush',
  'schedulePush',
  'cancelScheduledPush',
  'deleteAccountImages',
  'deleteAccount',
])('%s rejects a missing sign-in', async (name) => {
  await expect(callFunctionAs(undefined, name)).rejects.toMatchObject({
    code: 'functions/unauthenticated',
  });
});

test.each([
  ['createOwner', { role: 'admin' }],
  ['resolveTimeZone', null],
  ['resolveTimeZone', { lat: 91, lng: 0 }],
  ['resolveTimeZone', { lat: '51', lng: 0 }],
  ['getPushStatus', { restaurantId: 'other-owner' }],
  ['readWorkbook', {}],
  ['sendPush', {}],
  ['sendPush', { ...PUSH_REQUEST, title: 't'.repeat(51) }],
  ['sendPush', { ...PUSH_REQUEST, body: 'b'.repeat(151) }],
  ['sendPush', { ...PUSH_REQUEST, title: '  ' }],
  ['sendPush', { ...PUSH_REQUEST, sourceType: 'menuItem' }],
  ['sendPush', { ...PUSH_REQUEST, sourceId: 'a/b/c' }],
  ['sendPush', { ...PUSH_REQUEST, restaurantId: 'other-owner' }],
  ['schedulePush', { ...PUSH_REQUEST, sendAt: 'tomorrow', baseFields: null }],
  ['cancelScheduledPush', { requestId: '../other' }],
  ['deleteAccountImages', {}],
  ['deleteAccount', { uid: 'other-owner' }],
])('%s rejects the payload %j', async (name, payload) => {
  await expect(callFunctionAs(await backend.seedAccount(), name, payload)).rejects.toMatchObject({
    code: 'functions/invalid-argument',
  });
});

test('sendPush rejects the promotion of another owner', async () => {
  const offer = buildOffer();
  await backend.seedAccount({ offers: [offer] });
  const account = await backend.seedAccount({ followers: [buildFollower()] });

  await expect(
    callFunctionAs(account, 'sendPush', { ...PUSH_REQUEST, sourceId: offer.id }),
  ).rejects.toMatchObject({ code: 'functions/not-found' });
});

test('deleteAccountImages rejects the restaurant of another owner', async () => {
  const payload = { restaurantId: (await backend.seedAccount()).uid };

  await expect(
    callFunctionAs(await backend.seedAccount(), 'deleteAccountImages', payload),
  ).rejects.toMatchObject({ code: 'functions/permission-denied' });
});

test('getPushStatus returns the follower count and no token', async () => {
  const account = await backend.seedAccount({ followers: [buildFollower(), buildFollower()] });

  expect(await callFunctionAs(account, 'getPushStatus')).toEqual({
    isGatewayConfigured: true,
    followerCount: 2,
    remainingCount: 3,
    nextSlotAt: null,
  });
});

test('createOwner stores the owner of a new account', async () => {
  const credentials = createCredentials();
  const { uid } = await backend.auth.createUser(credentials);

  await callFunctionAs(credentials, 'createOwner');

  expect(await backend.getRecord('owners', uid)).toEqual({
    id: uid,
    authUid: uid,
    email: credentials.email,
    createdAt: expect.any(Number),
    restaurantId: null,
  });
});

test('createOwner leaves an existing owner unchanged', async () => {
  const account = await backend.seedAccount();
  const expected = await backend.getRecord('owners', account.uid);

  await callFunctionAs(account, 'createOwner');

  expect(await backend.getRecord('owners', account.uid)).toEqual(expected);
});

test('createOwner rejects an anonymous account', async () => {
  const { auth, functions } = await connectClient();
  await signInAnonymously(auth);

  await expect(httpsCallable(functions, 'createOwner')(null)).rejects.toMatchObject({
    details: { reason: 'password-account-required' },
  });
});
