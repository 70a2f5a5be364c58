import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams, usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useFormContext } from 'react-hook-form';

import { normalizeError } from '@/src/api/request';
import { PHOTO_PICK_MUTATION_KEY } from '@/src/hooks/forms/use-editor';
import { SHOULD_DIRTY } from '@/src/hooks/forms/use-validated-form';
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

export interface ImageUpload {
  /**
   * This runs from 0 to 1 while a photo is being prepared or uploaded, and is otherwise undefined.
   */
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

  const uploadMutation = useMutation({
    meta: { showsErrorInline: true },
    mutationFn: async (localUri: string) => {
      setProgress(0);
      const url = await mediaStore
        .upload(localUri, `${uid}/${purpose}`, setProgress)
        .catch((error) => {
          throw normalizeError(error);
        });
      // The field no longer holds `localUri` if the owner removed or replaced the photo during the
      // upload.
      if (getValues(name)?.uri === localUri) {
        setValue(name, { uri: url, isUploaded: true }, SHOULD_DIRTY);
      }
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

  const pickMutation = useMutation({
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
      if (!isOffline) uploadMutation.mutate(localUri);
    },
  });

  const resumePhotoRequest = useEffectEvent(() => {
    const { photoRequest } = draftStore.getState();
    if (photoRequest?.fieldName !== name) return;
    pickMutation.mutate({ source: photoRequest.source, isRecovery: true });
  });
  useEffect(() => resumePhotoRequest(), []);

  const error = pickMutation.error ?? uploadMutation.error;
  return {
    progress: pickMutation.isPending || uploadMutation.isPending ? progress : undefined,
    errorMessage: error ? getErrorMessage(error) : undefined,
    deniedSource,
    choosePhoto: (source) => pickMutation.mutate({ source }),
    uploadPhoto: uploadMutation.mutate,
    removePhoto() {
      pickMutation.reset();
      uploadMutation.reset();
      setValue(name, null, SHOULD_DIRTY);
    },
  };
}
