import { subDays } from 'date-fns/subDays';
import { forEachAsync } from 'es-toolkit/array';
import type { Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { deleteDocuments, queryByRestaurant } from '@/functions/src/admin';
import { UNUSED_IMAGE_RETENTION_DAYS } from '@/src/lib/limits';

import { extractImageId } from './get-image';
import { queryChunks } from './image-storage';

const COLLECTIONS_WITH_IMAGE_URL = ['menuItems', 'offers', 'events'];
const CONCURRENT_RESTAURANT_COUNT = 50;

export async function deleteAllImages(db: Firestore, restaurantId: string): Promise<void> {
  await Promise.all(
    ['imageChunks', 'imageThumbnails', 'images'].map((name) =>
      deleteDocuments(queryByRestaurant(db, name, restaurantId)),
    ),
  );
}

async function listUsedImageIds(db: Firestore, restaurantId: string): Promise<Set<string>> {
  const restaurant = await db.collection('restaurants').doc(restaurantId).get();
  const snapshots = await Promise.all(
    COLLECTIONS_WITH_IMAGE_URL.map((name) =>
      queryByRestaurant(db, name, restaurantId).select('imageUrl').get(),
    ),
  );
  const urls: unknown[] = [
    restaurant.get('logoUrl'),
    restaurant.get('coverUrl'),
    ...snapshots.flatMap(({ docs }) => docs.map((record) => record.get('imageUrl'))),
  ];
  return new Set(urls.filter((url) => typeof url === 'string').map(extractImageId));
}

async function deleteUnusedRestaurantImages(
  db: Firestore,
  restaurantId: string,
  cutoff: Date,
): Promise<void> {
  const oldImages = await queryByRestaurant(db, 'images', restaurantId)
    .where('createdAt', '<', cutoff)
    .get();
  if (oldImages.empty) return;
  const usedImageIds = await listUsedImageIds(db, restaurantId);
  for (const image of oldImages.docs.filter(({ id }) => !usedImageIds.has(id))) {
    // The chunks are deleted before `image`, because a later run can find them only through it.
    await deleteDocuments(queryChunks(db, image.id));
    await deleteDocuments(db.collection('imageThumbnails').where('imageId', '==', image.id));
    await image.ref.delete();
  }
}

export async function deleteUnusedImages(db: Firestore, now: Date): Promise<void> {
  const cutoff = subDays(now, UNUSED_IMAGE_RETENTION_DAYS);
  // This lists `owners`, because an abandoned setup has images but no `restaurants` document.
  const owners = await db.collection('owners').select().get();
  await forEachAsync(
    owners.docs,
    ({ id }) =>
      deleteUnusedRestaurantImages(db, id, cutoff).catch((error) =>
        logger.error(`Deleting unused images of restaurant ${id} failed.`, error),
      ),
    { concurrency: CONCURRENT_RESTAURANT_COUNT },
  );
}
