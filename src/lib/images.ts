import Joi from 'joi';

import type { ImagePurpose, ImageValue, ThumbnailWidth } from '@/src/types/image';

import { REJECTION_MESSAGES } from './error-messages';
import { MAX_IMAGE_BYTES, MAX_IMAGE_SIDE_PIXELS } from './limits';
import { createRule } from './validation';

export interface ImageSize {
  width: number;
  height: number;
}

export const THUMBNAIL_WIDTHS: ThumbnailWidth[] = [200, 400, 800, 1200];
/** This width is served as JPEG, which every link preview supports, and the others as WebP. */
export const LINK_PREVIEW_WIDTH = 1200;

// Android reports HEIC files as image/heif.
const ACCEPTED_MIME_TYPES = ['image/jpeg', 'image/png', 'image/heic', 'image/heif'];

export function validateImage(mimeType: string, byteCount: number): string | undefined {
  if (!ACCEPTED_MIME_TYPES.includes(mimeType)) return REJECTION_MESSAGES['image-type-unsupported'];
  if (byteCount > MAX_IMAGE_BYTES) return REJECTION_MESSAGES['image-too-large'];
  return undefined;
}

/** Scales the longest side down to the limit, and never enlarges. */
export function calculateOutputSize({ width, height }: ImageSize): ImageSize {
  const scale = Math.min(1, MAX_IMAGE_SIDE_PIXELS / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** A PNG logo keeps its format, because JPEG has no transparency. */
export function shouldKeepPng(mimeType: string, purpose: ImagePurpose): boolean {
  return purpose === 'logo' && mimeType === 'image/png';
}

export function createImageValue(url: string | null | undefined): ImageValue | null {
  return url ? { uri: url, isUploaded: true } : null;
}

export function isImageValue(value: unknown): value is ImageValue {
  return typeof value === 'object' && value !== null && 'isUploaded' in value;
}

export function isPendingUpload(value: unknown): boolean {
  return isImageValue(value) && !value.isUploaded;
}

export const imageSchema = Joi.any<ImageValue | null>().custom(
  createRule((image) =>
    isPendingUpload(image) ? 'Wait for the upload, or remove the photo' : undefined,
  ),
);

/** Returns undefined unless `imageUrl` names a stored image. The result never has the host of `imageUrl`. */
export function getThumbnailUrl(
  functionsUrl: string,
  imageUrl: string | null,
  width: ThumbnailWidth,
): string | undefined {
  const imageId = /\/getImage\/([\da-f-]{36})$/.exec(imageUrl ?? '')?.[1];
  return imageId && `${functionsUrl}/getImage/${imageId}?width=${width}`;
}
