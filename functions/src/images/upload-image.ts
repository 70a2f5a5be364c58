import type { Response } from 'express';
import type { Auth } from 'firebase-admin/auth';
import { HttpsError, type Request } from 'firebase-functions/https';

import { assertOwnRestaurant, assertPasswordSignIn } from '@/functions/src/accounts/owner-guards';
import type { AdminServices } from '@/functions/src/admin';
import { createRejectionError } from '@/functions/src/rejection-error';
import { MAX_IMAGE_BYTES } from '@/src/lib/limits';

import { saveImage, type StoredImage } from './image-storage';

// The app converts HEIC to JPEG before it uploads.
const FILE_SIGNATURES = [
  { contentType: 'image/jpeg', hexPrefix: 'ffd8ff' },
  { contentType: 'image/png', hexPrefix: '89504e470d0a1a0a' },
];
const PATH_PATTERN = /^([\w-]+)\/(?:logo|cover|menuItem|offer|event)$/;

async function authenticateCaller(auth: Auth, request: Request): Promise<string> {
  const idToken = request.get('Authorization')?.replace(/^Bearer /, '') ?? '';
  const token = await auth.verifyIdToken(idToken).catch(() => {
    throw new HttpsError('unauthenticated', 'The Authorization header has no valid ID token.');
  });
  assertPasswordSignIn(token);
  return token.uid;
}

function assertOwnPath(path: unknown, uid: string): void {
  const restaurantId = PATH_PATTERN.exec(String(path))?.[1];
  if (!restaurantId) {
    throw new HttpsError('invalid-argument', 'path must be "{restaurantId}/{purpose}".');
  }
  assertOwnRestaurant(uid, restaurantId);
}

function parseImage(bytes: Buffer = Buffer.alloc(0)): StoredImage {
  if (bytes.length > MAX_IMAGE_BYTES) throw createRejectionError('image-too-large');
  const leadingHex = bytes.toString('hex', 0, 8);
  const signature = FILE_SIGNATURES.find(({ hexPrefix }) => leadingHex.startsWith(hexPrefix));
  if (!signature) throw createRejectionError('image-type-unsupported');
  return { contentType: signature.contentType, bytes };
}

/**
 * Handles `POST ?path={restaurantId}/{purpose}`, and reports errors in the format of a callable.
 */
export async function handleUploadImage(
  { db, auth }: AdminServices,
  request: Request,
  response: Response,
): Promise<void> {
  if (request.method !== 'POST') {
    response.set('Allow', 'POST').sendStatus(405);
    return;
  }
  try {
    const uid = await authenticateCaller(auth, request);
    assertOwnPath(request.query.path, uid);
    response.json({ imageId: await saveImage(db, uid, parseImage(request.rawBody), new Date()) });
  } catch (error) {
    if (!(error instanceof HttpsError)) throw error;
    response.status(error.httpErrorCode.status).json({ error });
  }
}
