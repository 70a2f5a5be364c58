import { readFileSync } from 'node:fs';

import { File } from 'expo-file-system';

import { ConnectionError, PhotoMissingError, ServerError } from '@/src/lib/errors';
import { connectClient, disconnectClients, FUNCTIONS_URL } from '@/test/support/client';
import { backend } from '@/test/support/shared-backend';

import { createFunctionMediaStore, uploadDeviceFile } from './media-store';

jest.mock('expo-file-system', () => ({ File: jest.fn() }));

const IMAGE_BYTES = readFileSync('assets/icon.png');

afterEach(disconnectClients);

/** Sends `body` as the native uploader would send a file. */
function createUploader(body) {
  return async (url, { headers, onProgress }) => {
    onProgress({ bytesSent: body.length / 2, totalBytes: body.length });
    const response = await fetch(url, { method: 'POST', headers, body });
    return { status: response.status, body: await response.text() };
  };
}

async function setUpStore(upload = createUploader(IMAGE_BYTES)) {
  File.mockImplementation(() => ({ exists: true, upload }));
  const account = await backend.seedAccount();
  const store = createFunctionMediaStore(
    await connectClient(account),
    FUNCTIONS_URL,
    uploadDeviceFile,
  );
  const onProgress = jest.fn();
  return {
    account,
    store,
    onProgress,
    uploadFile: () => store.upload('file:///photo.jpg', `${account.uid}/logo`, onProgress),
  };
}

test('an upload resolves to a URL that serves the file', async () => {
  const { uploadFile } = await setUpStore();

  const response = await fetch(await uploadFile());

  expect(response.headers.get('Content-Type')).toBe('image/png');
});

test('progress is reported as a fraction', async () => {
  const { uploadFile, onProgress } = await setUpStore();

  await uploadFile();

  expect(onProgress).toHaveBeenCalledWith(0.5);
});

test('a rejected upload rejects with its reason', async () => {
  const { uploadFile } = await setUpStore(createUploader(Buffer.from('GIF89a')));

  await expect(uploadFile()).rejects.toMatchObject({ reason: 'image-type-unsupported' });
});

test('a transport failure rejects with ConnectionError', async () => {
  const { uploadFile } = await setUpStore(() => Promise.reject(new Error('connection lost')));

  await expect(uploadFile()).rejects.toThrow(ConnectionError);
});

test('HTTP 500 rejects with ServerError', async () => {
  const { uploadFile } = await setUpStore(async () => ({ status: 500, body: 'Internal error' }));

  await expect(uploadFile()).rejects.toThrow(ServerError);
});

test('a missing local file rejects with PhotoMissingError', async () => {
  const { uploadFile } = await setUpStore();
  File.mockImplementation(() => ({ exists: false }));

  await expect(uploadFile()).rejects.toThrow(PhotoMissingError);
});

test('deleteAll removes the uploaded files', async () => {
  const { account, store, uploadFile } = await setUpStore();
  const url = await uploadFile();

  await store.deleteAll(account.uid);

  expect((await fetch(url)).status).toBe(404);
});
