import { secondsInYear } from 'date-fns/constants';
import type { Response } from 'express';
import type { Firestore } from 'firebase-admin/firestore';
import type { Request } from 'firebase-functions/https';

import { loadImage } from './image-storage';

export function extractImageId(imageUrl: string): string {
  return imageUrl.slice(imageUrl.lastIndexOf('/') + 1);
}

/** Handles `GET /{imageId}` without authentication, because `imageId` is unguessable. */
export async function handleGetImage(
  db: Firestore,
  request: Request,
  response: Response,
): Promise<void> {
  const image = await loadImage(db, extractImageId(request.path));
  if (!image) {
    response.sendStatus(404);
    return;
  }
  response
    .set({
      'Content-Type': image.contentType,
      'Cache-Control': `public, max-age=${secondsInYear}, immutable`,
      'X-Content-Type-Options': 'nosniff',
    })
    .send(image.bytes);
}
