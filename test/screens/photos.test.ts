import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { noop } from 'es-toolkit/function';
import { Linking } from 'react-native';

import { PhotoMissingError } from '@/src/lib/errors';
import { launchApp, launchAppAsOwner } from '@/test/support/app';
import { expectRecord } from '@/test/support/assertions';
import { buildMenuItem } from '@/test/support/builders';
import {
  deferNextCameraResult,
  denyLibraryAccessOnce,
  getSavedImage,
  imagePickerModule,
  setNextLibraryPhoto,
} from '@/test/support/fake-photos';
import { findButton, pressButton } from '@/test/support/interactions';

/** Uploads stay at 40% until the test calls `finishUpload`. */
async function launchPhotoForm(route = '/menu/item') {
  let resolveUpload;
  const upload = jest.fn((_localUri, _path, onProgress) => {
    onProgress(0.4);
    return new Promise((resolve) => (resolveUpload = resolve));
  });
  await launchAppAsOwner(route, {}, { mediaStore: { upload } });

  async function findUploadedImage() {
    await waitFor(() => expect(upload).toHaveBeenCalled());
    return getSavedImage(upload.mock.calls[0][0]);
  }
  return {
    upload,
    findUploadedImage,
    finishUpload: () => resolveUpload('https://images.example.com/1'),
  };
}

test.each([
  [
    'a rotated HEIC',
    {
      mimeType: 'image/heic',
      width: 4032,
      height: 3024,
      decodedSize: { width: 3024, height: 4032 },
    },
    { width: 1200, height: 1600 },
  ],
  ['a small PNG', { mimeType: 'image/png', width: 800, height: 600 }, { width: 800, height: 600 }],
])('%s is uploaded as a JPEG of at most 1600 px', async (_description, photo, expectedSize) => {
  const { findUploadedImage } = await launchPhotoForm();
  setNextLibraryPhoto(photo);

  await pressButton('Photo: Library');

  expect(await findUploadedImage()).toEqual({ ...expectedSize, format: 'jpeg' });
});

test('a PNG logo stays a PNG', async () => {
  const { findUploadedImage } = await launchPhotoForm('/profile/edit?section=photos');
  setNextLibraryPhoto({ mimeType: 'image/png' });

  await pressButton('Logo: Library');

  expect(await findUploadedImage()).toMatchObject({ format: 'png' });
});

test.each([
  [{ mimeType: 'image/gif' }, 'Choose a JPEG, PNG or HEIC photo.'],
  [{ fileSize: 10 * 1024 * 1024 + 1 }, 'This photo is over 10 MB. Choose a smaller one.'],
])('a photo with %j is rejected with %p', async (photo, expected) => {
  const { upload } = await launchPhotoForm();
  setNextLibraryPhoto(photo);

  await pressButton('Photo: Library');

  expect(await screen.findByText(expected)).toBeVisible();
  expect(upload).not.toHaveBeenCalled();
});

test('an upload shows its progress and blocks Save', async () => {
  await launchPhotoForm();

  await pressButton('Photo: Library');

  expect(await screen.findByText('Uploading… 40%')).toBeVisible();
  expect(await findButton('Save')).toBeDisabled();
});

describe('while the picker is preparing a photo', () => {
  beforeEach(async () => {
    await launchPhotoForm();
    imagePickerModule.launchImageLibraryAsync.mockReturnValueOnce(new Promise(noop));
    await pressButton('Photo: Library');
    await screen.findByText('Uploading… 0%');
  });

  test('Save is disabled', async () => {
    expect(await findButton('Save')).toBeDisabled();
  });

  test('a tap on Save shows the reason', async () => {
    fireEvent.press(await findButton('Save'));

    expect(await screen.findByText('Your photo has to finish uploading first.')).toBeOnTheScreen();
  });
});

test('a photo removed during its upload stays removed', async () => {
  const { finishUpload } = await launchPhotoForm();
  await pressButton('Photo: Library');

  await pressButton('Photo: Remove');
  finishUpload();
  await pressButton('Save');

  expect(screen.queryByLabelText('Photo preview')).not.toBeOnTheScreen();
});

test('a purged photo file is replaced by a request to choose it again', async () => {
  const mediaStore = { upload: jest.fn().mockRejectedValue(new PhotoMissingError()) };
  await launchAppAsOwner('/menu/item', {}, { mediaStore });

  await pressButton('Photo: Library');

  expect(await screen.findByText(/no longer on your phone. Choose it again/)).toBeVisible();
  expect(screen.queryByText('Retry')).not.toBeOnTheScreen();
});

test('a restart behind the camera reopens the editor with the photo', async () => {
  const item = buildMenuItem();
  await launchAppAsOwner(`/menu/item?id=${item.id}`, { menuItems: [item] });
  deferNextCameraResult();
  await pressButton('Photo: Camera');

  await launchApp();
  await screen.findByLabelText('Photo preview');
  await pressButton('Save');

  await expectRecord('menuItems', item.id, { imageUrl: expect.any(String) });
});

describe('with library access denied', () => {
  beforeEach(async () => {
    await launchPhotoForm();
    denyLibraryAccessOnce();
    await pressButton('Photo: Library');
    await screen.findByText(/not allowed to open your photos/);
  });

  test('a link opens Settings', async () => {
    await pressButton('Open Settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('a camera photo is accepted', async () => {
    await pressButton('Photo: Camera');

    expect(await screen.findByLabelText('Photo preview')).toBeVisible();
  });
});
