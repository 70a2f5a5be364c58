import { randomBytes, randomUUID } from 'node:crypto';

import { signInAnonymously } from 'firebase/auth';

import { MAX_IMAGE_BYTES, MAX_RESTAURANT_IMAGE_BYTES } from '@/src/lib/limits';
import { connectClient, disconnectClients, FUNCTIONS_URL } from '@/test/support/client';
import { backend } from '@/test/support/shared-backend';

const SIGNATURES = { 'image/jpeg': 'ffd8ffe0', 'image/png': '89504e470d0a1a0a' };

afterEach(disconnectClients);

function createImage(byteCount = 100, contentType = 'image/jpeg') {
  return Buffer.concat(
    [Buffer.from(SIGNATURES[contentType], 'hex'), randomBytes(byteCount)],
    byteCount,
  );
}

async function uploadImage({ body = createImage(), path, idToken, records } = {}) {
  const account = await backend.seedAccount(records);
  const { auth } = await connectClient(account);
  const response = await fetch(
    `${FUNCTIONS_URL}/uploadImage?path=${path ?? `${account.uid}/logo`}`,
    {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${idToken ?? (await auth.currentUser.getIdToken())}`,
        'Content-Type': 'application/octet-stream',
      },
      body,
    },
  );
  return { account, status: response.status, ...(await response.json()) };
}

test.each([
  ['image/png', 100],
  ['image/jpeg', MAX_IMAGE_BYTES],
])(
  'an uploaded %s of %d bytes is served unchanged, without sign-in',
  async (contentType, byteCount) => {
    const body = createImage(byteCount, contentType);
    const { imageId } = await uploadImage({ body });

    const response = await fetch(`${FUNCTIONS_URL}/getImage/${imageId}`);

    expect(response.headers.get('Content-Type')).toBe(contentType);
    expect(body.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
  },
);

test('an image is served with immutable cache headers', async () => {
  const { imageId } = await uploadImage();

  const response = await fetch(`${FUNCTIONS_URL}/getImage/${imageId}`);

  expect(response.headers.get('Cache-Control')).toMatch(/^public, max-age=\d+, immutable$/);
});

test.each(['', '/unknown', '/a/b'])('getImage answers 404 for the path %p', async (path) => {
  expect((await fetch(`${FUNCTIONS_URL}/getImage${path}`)).status).toBe(404);
});

test.each([
  ['a missing sign-in', { idToken: '' }, { status: 'UNAUTHENTICATED' }],
  ['the path of another owner', { path: 'other-owner/logo' }, { status: 'PERMISSION_DENIED' }],
  ['a malformed path', { path: '../logo' }, { status: 'INVALID_ARGUMENT' }],
  ['another file type', { body: '<svg/>' }, { details: { reason: 'image-type-unsupported' } }],
  ['an empty body', { body: '' }, { details: { reason: 'image-type-unsupported' } }],
  [
    'a file over 10 MB',
    { body: createImage(MAX_IMAGE_BYTES + 1) },
    { details: { reason: 'image-too-large' } },
  ],
  [
    'full storage',
    { records: { images: [{ id: randomUUID(), byteCount: MAX_RESTAURANT_IMAGE_BYTES - 99 }] } },
    { details: { reason: 'image-storage-full' } },
  ],
])(
  'an upload with %s is rejected without storing a chunk',
  async (_description, options, expected) => {
    const { account, error } = await uploadImage(options);

    expect(error).toMatchObject(expected);
    expect(await backend.listRecords('imageChunks', account)).toEqual([]);
  },
);

test('uploadImage rejects an anonymous account', async () => {
  const { user } = await signInAnonymously((await connectClient()).auth);

  const { error } = await uploadImage({
    idToken: await user.getIdToken(),
    path: `${user.uid}/logo`,
  });

  expect(error.details).toEqual({ reason: 'password-account-required' });
});
