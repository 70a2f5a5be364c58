import { secondsInYear } from 'date-fns/constants';
import type { Response } from 'express';
import type { Firestore } from 'firebase-admin/firestore';
import type { Request } from 'firebase-functions/https';

import { isDocumentId } from '@/functions/src/callable';
import { THUMBNAIL_WIDTHS } from '@/src/lib/images';

import { loadImage } from './image-storage';
import { loadThumbnail } from './thumbnails';

export const IMMUTABLE_CACHE_CONTROL = `public, max-age=${secondsInYear}, immutable`;

export function extractImageId(imageUrl: string): string {
  return imageUrl.slice(imageUrl.lastIndexOf('/') + 1);
}

/** Handles `GET /{imageId}[?width=]` without authentication, because `imageId` is unguessable. */
export async function handleGetImage(
  db: Firestore,
  request: Request,
  response: Response,
): Promise<void> {
  const width = THUMBNAIL_WIDTHS.find(
    (thumbnailWidth) => String(thumbnailWidth) === request.query.width,
  );
  if (request.query.width !== undefined && !width) {
    response.status(400).send(`width must be one of ${THUMBNAIL_WIDTHS.join(', ')}.`);
    return;
  }

  const imageId = extractImageId(request.path);
  const image =
    isDocumentId(imageId) &&
    (await (width ? loadThumbnail(db, imageId, width) : loadImage(db, imageId)));
  if (!image) {
    response.sendStatus(404);
    return;
  }
  response
    .set({
      'Content-Type': image.contentType,
      'Cache-Control': IMMUTABLE_CACHE_CONTROL,
      'X-Content-Type-Options': 'nosniff',
    })
    .send(image.bytes);
}
