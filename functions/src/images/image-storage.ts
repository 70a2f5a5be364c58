import { randomUUID } from 'node:crypto';

import { AggregateField, type Firestore, type Query } from 'firebase-admin/firestore';

import { assertActiveOwner } from '@/functions/src/accounts/owner-guards';
import { queryByRestaurant } from '@/functions/src/admin';
import { createRejectionError } from '@/functions/src/rejection-error';
import { MAX_RESTAURANT_IMAGE_BYTES } from '@/src/lib/limits';

// An image is one `images` document, which holds its size, and its `imageChunks`, which hold its bytes.

export interface StoredImage {
  contentType: string;
  bytes: Buffer;
}

/** Leaves room for the other fields under Firestore's document limit of 1 MiB. */
const CHUNK_BYTES = 1_000_000;

export function queryChunks(db: Firestore, imageId: string): Query {
  return db.collection('imageChunks').where('imageId', '==', imageId);
}

/** Returns the image's id, which is unguessable. */
export async function saveImage(
  db: Firestore,
  restaurantId: string,
  { contentType, bytes }: StoredImage,
  now: Date,
): Promise<string> {
  const imageId = randomUUID();
  const usageQuery = queryByRestaurant(db, 'images', restaurantId).aggregate({
    byteCount: AggregateField.sum('byteCount'),
  });

  await db.runTransaction(async (transaction) => {
    await assertActiveOwner(db, restaurantId, transaction);
    const usage = (await transaction.get(usageQuery)).data();
    if (usage.byteCount + bytes.length > MAX_RESTAURANT_IMAGE_BYTES) {
      throw createRejectionError('image-storage-full');
    }
    const image = { restaurantId, byteCount: bytes.length, createdAt: now };
    transaction.create(db.collection('images').doc(imageId), image);
  });

  // One commit holds at most 10 MiB, so each chunk has its own.
  const chunkCount = Math.ceil(bytes.length / CHUNK_BYTES);
  for (let index = 0; index < chunkCount; index += 1) {
    const chunkBytes = bytes.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES);
    const chunk = { restaurantId, imageId, index, chunkCount, contentType, bytes: chunkBytes };
    await db.runTransaction(async (transaction) => {
      await assertActiveOwner(db, restaurantId, transaction);
      transaction.set(db.collection('imageChunks').doc(`${imageId}_${index}`), chunk);
    });
  }
  return imageId;
}

/** Resolves to undefined if any chunk is missing, as during `saveImage` or a deletion. */
export async function loadImage(db: Firestore, imageId: string): Promise<StoredImage | undefined> {
  const snapshot = await queryChunks(db, imageId).get();
  const chunks = snapshot.docs
    .map((chunk) => chunk.data())
    .sort((first, second) => first.index - second.index);
  const [firstChunk] = chunks;
  if (firstChunk?.chunkCount !== chunks.length) return undefined;
  return {
    contentType: firstChunk.contentType,
    bytes: Buffer.concat(chunks.map(({ bytes }) => bytes)),
  };
}
