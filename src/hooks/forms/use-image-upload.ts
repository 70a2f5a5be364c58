import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useFormContext } from 'react-hook-form';

import { normalizeError } from '@/src/api/request';
import { getErrorMessage } from '@/src/lib/error-messages';
import { useAccount } from '@/src/providers/account-provider';
import { useServices } from '@/src/providers/services-provider';
import { useIsOffline } from '@/src/providers/state-provider';
import { pickPhoto, requestPhotoPermission, type PhotoSource } from '@/src/services/photos';
import type { ImagePurpose, ImageValue } from '@/src/types/image';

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
  const { uid } = useAccount();
  const isOffline = useIsOffline();
  const { getValues, setValue } = useFormContext<Record<string, ImageValue | null>>();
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
      if (getValues(name)?.uri === localUri) setValue(name, { uri: url, isUploaded: true });
    },
  });

  const pick = useMutation({
    meta: { showsErrorInline: true },
    mutationFn: async (source: PhotoSource) => {
      setProgress(0);
      const isGranted = await requestPhotoPermission(source);
      setDeniedSource(isGranted ? undefined : source);
      const localUri = isGranted ? await pickPhoto(source, purpose) : null;
      if (!localUri) return;
      setValue(name, { uri: localUri, isUploaded: false });
      if (!isOffline) upload.mutate(localUri);
    },
  });

  const error = pick.error ?? upload.error;
  return {
    progress: pick.isPending || upload.isPending ? progress : undefined,
    errorMessage: error ? getErrorMessage(error) : undefined,
    deniedSource,
    choosePhoto: pick.mutate,
    uploadPhoto: upload.mutate,
    removePhoto() {
      pick.reset();
      upload.reset();
      setValue(name, null);
    },
  };
}
