import sharp from 'sharp';

import { createRejectionError } from '@/functions/src/rejection-error';
import { LINK_PREVIEW_WIDTH } from '@/src/lib/images';
import { MAX_IMAGE_BYTES, MAX_IMAGE_PIXEL_COUNT, MAX_IMAGE_SIDE_PIXELS } from '@/src/lib/limits';
import type { ThumbnailWidth } from '@/src/types/image';

import type { StoredImage } from './image-storage';

// An upload must match one of `FILE_SIGNATURES`, so that sharp runs only its JPEG and PNG decoders.
const FILE_SIGNATURES = [
  { format: 'jpeg', hexPrefix: 'ffd8ff' },
  { format: 'png', hexPrefix: '89504e470d0a1a0a' },
] as const;
const THUMBNAIL_QUALITY = 70;

function decodeImage(bytes: Buffer, maxWidth: number): ReturnType<typeof sharp> {
  return sharp(bytes, { limitInputPixels: MAX_IMAGE_PIXEL_COUNT, autoOrient: true }).resize(
    maxWidth,
    MAX_IMAGE_SIDE_PIXELS,
    { fit: 'inside', withoutEnlargement: true },
  );
}

/** Encodes the pixels of an upload again, so that its metadata and any appended bytes are not stored. */
export async function sanitizeImage(bytes: Buffer = Buffer.alloc(0)): Promise<StoredImage> {
  if (bytes.length > MAX_IMAGE_BYTES) throw createRejectionError('image-too-large');
  const signature = FILE_SIGNATURES.find(({ hexPrefix }) =>
    bytes.toString('hex', 0, 8).startsWith(hexPrefix),
  );
  const encodedBytes =
    signature &&
    (await decodeImage(bytes, MAX_IMAGE_SIDE_PIXELS)
      .toBuffer()
      .catch(() => undefined));
  if (!signature || !encodedBytes) throw createRejectionError('image-type-unsupported');
  return { contentType: `image/${signature.format}`, bytes: encodedBytes };
}

export async function createThumbnail(bytes: Buffer, width: ThumbnailWidth): Promise<StoredImage> {
  const format = width === LINK_PREVIEW_WIDTH ? 'jpeg' : 'webp';
  const image = decodeImage(bytes, width).flatten(format === 'jpeg' && { background: 'white' });
  return {
    contentType: `image/${format}`,
    bytes: await image.toFormat(format, { quality: THUMBNAIL_QUALITY }).toBuffer(),
  };
}
