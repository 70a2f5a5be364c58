import { randomUUID } from 'node:crypto';

import { noop } from 'es-toolkit/function';

// These modules replace expo-image-picker and expo-image-manipulator.

const DEFAULT_PHOTO = { mimeType: 'image/jpeg', fileSize: 2_000_000, width: 4032, height: 3024 };

const decodedSizes = new Map();
const savedImages = new Map();

function createPickerResult({ decodedSize, ...overrides } = {}) {
  const asset = { uri: `file:///picked/${randomUUID()}`, ...DEFAULT_PHOTO, ...overrides };
  decodedSizes.set(asset.uri, decodedSize ?? asset);
  return { canceled: false, assets: [asset] };
}

function createContext({ width, height }) {
  async function saveAsync({ format }) {
    const uri = `file:///converted/${randomUUID()}`;
    savedImages.set(uri, { width, height, format });
    return { uri, width, height };
  }
  return { resize: createContext, renderAsync: async () => ({ width, height, saveAsync }) };
}

export const imagePickerModule = {
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestMediaLibraryPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(async () => createPickerResult()),
  launchImageLibraryAsync: jest.fn(async () => createPickerResult()),
  getPendingResultAsync: jest.fn(async () => null),
};

export const imageManipulatorModule = {
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: { manipulate: (source) => createContext(decodedSizes.get(source) ?? source) },
};

/** `decodedSize` is the photo's size after its EXIF rotation. */
export function setNextLibraryPhoto(photo) {
  imagePickerModule.launchImageLibraryAsync.mockResolvedValueOnce(createPickerResult(photo));
}

/** Makes the next camera result available only through `getPendingResultAsync`. */
export function deferNextCameraResult() {
  imagePickerModule.launchCameraAsync.mockReturnValueOnce(new Promise(noop));
  imagePickerModule.getPendingResultAsync.mockResolvedValueOnce(createPickerResult());
}

export function denyLibraryAccessOnce() {
  imagePickerModule.requestMediaLibraryPermissionsAsync.mockResolvedValueOnce({ granted: false });
}

export function getSavedImage(uri) {
  return savedImages.get(uri);
}
