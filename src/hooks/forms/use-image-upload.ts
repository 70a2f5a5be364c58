import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams, usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useFormContext } from 'react-hook-form';

import { normalizeError } from '@/src/api/request';
import { getErrorMessage } from '@/src/lib/error-messages';
import { PhotoMissingError } from '@/src/lib/errors';
import { useAccount } from '@/src/providers/account-provider';
import { useServices } from '@/src/providers/services-provider';
import { useIsOffline } from '@/src/providers/state-provider';
import {
  pickPhoto,
  preparePhoto,
  recoverPhoto,
  requestPhotoPermission,
  type PickedPhoto,
} from '@/src/services/photos';
import type { ImagePurpose, ImageValue, PhotoSource } from '@/src/types/image';

import { PHOTO_PICK_MUTATION_KEY } from './use-editor';
import { SHOULD_DIRTY } from './use-validated-form';

export interface ImageUpload {
  /** From 0 to 1 while a photo is being prepared or uploaded, otherwise undefined. */
  progress: number | undefined;
  errorMessage: string | undefined;
  deniedSource: PhotoSource | undefined;
  choosePhoto(source: PhotoSource): void;
  uploadPhoto(localUri: string): void;
  removePhoto(): void;
}

/** Picks and uploads the photo of the form field `name`. */
export function useImageUpload(name: string, purpose: ImagePurpose): ImageUpload {
  const { mediaStore } = useServices();
  const { uid, draftStore } = useAccount();
  const pathname = usePathname();
  const params = useLocalSearchParams<Record<string, string>>();
  const isOffline = useIsOffline();
  const { getValues, setValue, resetField } = useFormContext<Record<string, ImageValue | null>>();
  const [progress, setProgress] = useState(0);
  const [deniedSource, setDeniedSource] = useState<PhotoSource>();

  const upload = useMutation({
    meta: { showsErrorInline: true },
    mutationFn: async (localUri: string) => {
      setProgress(0);
      const url = await mediaStore
        .upload(localUri, `${uid}/${purpose}`, setProgress)
        .catch((error) => {
          throw normalizeError(error);
        });
      // The owner may have removed or replaced the photo meanwhile.
      if (getValues(name)?.uri === localUri)
        setValue(name, { uri: url, isUploaded: true }, SHOULD_DIRTY);
    },
    onError: (error) => {
      if (error instanceof PhotoMissingError) resetField(name);
    },
  });

  async function requestPhoto(source: PhotoSource): Promise<PickedPhoto | undefined> {
    const isGranted = await requestPhotoPermission(source);
    setDeniedSource(isGranted ? undefined : source);
    if (!isGranted) return undefined;
    draftStore.setState({ photoRequest: { pathname, params, fieldName: name, source } });
    return pickPhoto(source);
  }

  const pick = useMutation({
    mutationKey: PHOTO_PICK_MUTATION_KEY,
    meta: { showsErrorInline: true },
    mutationFn: async ({ source, isRecovery }: { source: PhotoSource; isRecovery?: boolean }) => {
      setProgress(0);
      const photo = await (isRecovery ? recoverPhoto() : requestPhoto(source)).finally(() =>
        draftStore.setState({ photoRequest: null }),
      );
      if (!photo) return;
      const localUri = await preparePhoto(photo, source, purpose);
      setValue(name, { uri: localUri, isUploaded: false }, SHOULD_DIRTY);
      if (!isOffline) upload.mutate(localUri);
    },
  });

  const resumePhotoRequest = useEffectEvent(() => {
    const { photoRequest } = draftStore.getState();
    if (photoRequest?.fieldName !== name) return;
    pick.mutate({ source: photoRequest.source, isRecovery: true });
  });
  useEffect(() => resumePhotoRequest(), []);

  const error = pick.error ?? upload.error;
  return {
    progress: pick.isPending || upload.isPending ? progress : undefined,
    errorMessage: error ? getErrorMessage(error) : undefined,
    deniedSource,
    choosePhoto: (source) => pick.mutate({ source }),
    uploadPhoto: upload.mutate,
    removePhoto() {
      pick.reset();
      upload.reset();
      setValue(name, null, SHOULD_DIRTY);
    },
  };
}
