import type { Response } from 'express';
import type { Auth } from 'firebase-admin/auth';
import { HttpsError, type Request } from 'firebase-functions/https';

import { assertOwnRestaurant, assertPasswordSignIn } from '@/functions/src/accounts/owner-guards';
import type { AdminServices } from '@/functions/src/admin';

import { sanitizeImage } from './image-processing';
import { saveImage } from './image-storage';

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
    const image = await sanitizeImage(request.rawBody);
    response.json({ imageId: await saveImage(db, uid, image, new Date()) });
  } catch (error) {
    if (!(error instanceof HttpsError)) throw error;
    response.status(error.httpErrorCode.status).json({ error });
  }
}
