import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { UserError } from '@/src/lib/errors';
import { calculateOutputSize, validateImage, shouldKeepPng } from '@/src/lib/images';
import type { ImagePurpose, PhotoSource } from '@/src/types/image';

export type PickedPhoto = ImagePicker.ImagePickerAsset;

const JPEG_QUALITY = 0.8;

export async function requestPhotoPermission(source: PhotoSource): Promise<boolean> {
  const { granted } = await (source === 'camera'
    ? ImagePicker.requestCameraPermissionsAsync()
    : ImagePicker.requestMediaLibraryPermissionsAsync());
  return granted;
}

/** Re-encodes even a small photo, which applies its EXIF rotation and removes its location. */
async function convertPhoto(uri: string, format: SaveFormat): Promise<string> {
  // The size comes from `decodedImage`, because the picker can report the size before rotation.
  const decodedImage = await ImageManipulator.manipulate(uri).renderAsync();
  const resizedImage = await ImageManipulator.manipulate(decodedImage)
    .resize(calculateOutputSize(decodedImage))
    .renderAsync();
  const savedImage = await resizedImage.saveAsync({ format, compress: JPEG_QUALITY });
  return savedImage.uri;
}

/** Resolves to undefined if the owner cancels. */
export async function pickPhoto(source: PhotoSource): Promise<PickedPhoto | undefined> {
  const { assets } = await (source === 'camera'
    ? ImagePicker.launchCameraAsync({ mediaTypes: 'images' })
    : ImagePicker.launchImageLibraryAsync({ mediaTypes: 'images' }));
  return assets?.[0];
}

/** Returns the result of a `pickPhoto` call during which Android terminated the app. */
export async function recoverPhoto(): Promise<PickedPhoto | undefined> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? result.assets?.[0] : undefined;
}

/** Validates and converts a photo, and resolves to the URI of a local file to upload. */
export async function preparePhoto(
  { uri, mimeType = '', fileSize = 0 }: PickedPhoto,
  source: PhotoSource,
  purpose: ImagePurpose,
): Promise<string> {
  // `fileSize` is ignored for the camera, because the owner cannot make it take a smaller file.
  const errorMessage = validateImage(mimeType, source === 'camera' ? 0 : fileSize);
  if (errorMessage) throw new UserError(errorMessage);
  try {
    return await convertPhoto(
      uri,
      shouldKeepPng(mimeType, purpose) ? SaveFormat.PNG : SaveFormat.JPEG,
    );
  } catch (error) {
    throw new UserError('This photo can’t be opened. Choose another one.', { cause: error });
  }
}
