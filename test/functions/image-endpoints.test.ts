import { randomBytes, randomUUID } from 'node:crypto';

import { signInAnonymously } from 'firebase/auth';
import sharp from 'sharp';

import { saveImage } from '@/functions/src/images/image-storage';
import { MAX_IMAGE_BYTES, MAX_RESTAURANT_IMAGE_BYTES } from '@/src/lib/limits';
import { connectClient, disconnectClients, FUNCTIONS_URL } from '@/test/support/client';
import { createImageFile } from '@/test/support/images';
import { backend } from '@/test/support/shared-backend';

afterEach(disconnectClients);

async function uploadImage({ body, path, idToken, records } = {}) {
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
      body: (await body) ?? (await createImageFile()),
    },
  );
  return { account, status: response.status, ...(await response.json()) };
}

async function downloadImage(imagePath) {
  return Buffer.from(await (await fetch(`${FUNCTIONS_URL}/getImage/${imagePath}`)).arrayBuffer());
}

/** Stores `bytes` without decoding them, as version 1.0.0 did. */
async function seedImage(bytes) {
  const account = await backend.seedAccount();
  return saveImage(backend.db, account.uid, { contentType: 'image/jpeg', bytes }, new Date());
}

test.each(['png', 'jpeg'])(
  'an uploaded %s is served in its format, without sign-in',
  async (format) => {
    const { imageId } = await uploadImage({ body: createImageFile({ format }) });

    expect(await sharp(await downloadImage(imageId)).metadata()).toMatchObject({
      format,
      width: 800,
      height: 600,
    });
  },
);

test('bytes after the end of an image are not stored', async () => {
  const { imageId } = await uploadImage({
    body: Buffer.concat([await createImageFile(), Buffer.from('payload')]),
  });

  expect((await downloadImage(imageId)).includes('payload')).toBe(false);
});

test('a stored image of several chunks is served unchanged', async () => {
  const bytes = randomBytes(2_500_000);

  expect(bytes.equals(await downloadImage(await seedImage(bytes)))).toBe(true);
});

describe('a thumbnail of a stored image', () => {
  test.each([
    [200, { format: 'webp', width: 200, height: 150 }],
    [1200, { format: 'jpeg', width: 800 }],
  ])('with width=%d is %j', async (width, expected) => {
    const imageId = await seedImage(await createImageFile());

    expect(await sharp(await downloadImage(`${imageId}?width=${width}`)).metadata()).toMatchObject(
      expected,
    );
  });

  test('is served again without reading the image', async () => {
    const imageId = await seedImage(await createImageFile());
    const thumbnail = await downloadImage(`${imageId}?width=200`);

    await backend.deleteRecord('imageChunks', `${imageId}_0`);

    expect(await downloadImage(`${imageId}?width=200`)).toEqual(thumbnail);
  });

  test.each([
    [201, 400],
    [200, 404],
  ])('that is not decodable, with width=%d, has the status %d', async (width, expected) => {
    const imageId = await seedImage(randomBytes(100));

    expect((await fetch(`${FUNCTIONS_URL}/getImage/${imageId}?width=${width}`)).status).toBe(
      expected,
    );
  });
});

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
  [
    'only a JPEG signature',
    { body: Buffer.from('ffd8ffe0abcdef', 'hex') },
    { details: { reason: 'image-type-unsupported' } },
  ],
  [
    'too many pixels',
    { body: createImageFile({ width: 4097, height: 4096 }) },
    { status: 'INVALID_ARGUMENT' },
  ],
  ['an empty body', { body: '' }, { details: { reason: 'image-type-unsupported' } }],
  [
    'a file over 10 MB',
    { body: Buffer.alloc(MAX_IMAGE_BYTES + 1) },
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
