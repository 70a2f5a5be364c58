import { deleteUnusedImages } from '@/functions/src/images/delete-images';
import { loadImage, saveImage } from '@/functions/src/images/image-storage';
import { loadThumbnail } from '@/functions/src/images/thumbnails';
import { buildEvent, buildMenuItem, buildOffer } from '@/test/support/builders';
import { createImageFile } from '@/test/support/images';
import { backend } from '@/test/support/isolated-backend';
import { DAY_MS } from '@/test/support/time';

async function seedImage(ageDays, accountOptions) {
  const account = await backend.seedAccount(accountOptions);
  const image = { contentType: 'image/jpeg', bytes: await createImageFile() };
  const imageId = await saveImage(
    backend.db,
    account.uid,
    image,
    new Date(Date.now() - ageDays * DAY_MS),
  );
  return { account, imageId, imageUrl: `https://functions.example.com/getImage/${imageId}` };
}

async function isStoredAfterJob(imageId) {
  await deleteUnusedImages(backend.db, new Date());
  return (await loadImage(backend.db, imageId)) !== undefined;
}

test('deletes an unused image over 30 days old', async () => {
  const { imageId } = await seedImage(31);

  expect(await isStoredAfterJob(imageId)).toBe(false);
  expect(await backend.getRecord('images', imageId)).toBeUndefined();
});

test('deletes the thumbnails of a deleted image', async () => {
  const { imageId } = await seedImage(31);
  await loadThumbnail(backend.db, imageId, 200);

  await deleteUnusedImages(backend.db, new Date());

  expect(await loadThumbnail(backend.db, imageId, 200)).toBeUndefined();
});

test('deletes the old images of an abandoned setup', async () => {
  expect(await isStoredAfterJob((await seedImage(31, { restaurant: null })).imageId)).toBe(false);
});

test('keeps an unused image under 30 days old', async () => {
  expect(await isStoredAfterJob((await seedImage(29)).imageId)).toBe(true);
});

test.each([
  ['menuItems', buildMenuItem],
  ['offers', buildOffer],
  ['events', buildEvent],
])('keeps an old image that a record in %s uses', async (collectionName, buildRecord) => {
  const { account, imageId, imageUrl } = await seedImage(31);
  await backend.addRecords(account, { [collectionName]: [buildRecord({ imageUrl })] });

  expect(await isStoredAfterJob(imageId)).toBe(true);
});

test.each(['logoUrl', 'coverUrl'])('keeps an old image that is the %s', async (fieldName) => {
  const { account, imageId, imageUrl } = await seedImage(31);
  await backend.updateRecord('restaurants', account.uid, { [fieldName]: imageUrl });

  expect(await isStoredAfterJob(imageId)).toBe(true);
});
