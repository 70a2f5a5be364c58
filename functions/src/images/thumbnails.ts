import type { Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { assertActiveOwner } from '@/functions/src/accounts/owner-guards';
import type { ThumbnailWidth } from '@/src/types/image';

import { createThumbnail } from './image-processing';
import { loadImage, type StoredImage } from './image-storage';

/** The transaction keeps a thumbnail from being stored after its image or account has been deleted. */
function saveThumbnail(
  reference: FirebaseFirestore.DocumentReference,
  imageId: string,
  thumbnail: StoredImage,
): Promise<void> {
  const db = reference.firestore;
  return db.runTransaction(async (transaction) => {
    const restaurantId = (await transaction.get(db.collection('images').doc(imageId))).get(
      'restaurantId',
    );
    if (!restaurantId) return;
    await assertActiveOwner(db, restaurantId, transaction);
    transaction.set(reference, { ...thumbnail, restaurantId, imageId });
  });
}

/** Creates and stores the thumbnail at its first request. Resolves to undefined if there is no decodable image. */
export async function loadThumbnail(
  db: Firestore,
  imageId: string,
  width: ThumbnailWidth,
): Promise<StoredImage | undefined> {
  const snapshot = await db.collection('imageThumbnails').doc(`${imageId}_${width}`).get();
  if (snapshot.exists) return snapshot.data() as StoredImage;

  const image = await loadImage(db, imageId);
  // Version 1.0.0 stored uploads without decoding them, so `createThumbnail` can fail.
  const thumbnail = image && (await createThumbnail(image.bytes, width).catch(() => undefined));
  if (thumbnail) await saveThumbnail(snapshot.ref, imageId, thumbnail).catch(logger.warn);
  return thumbnail;
}
