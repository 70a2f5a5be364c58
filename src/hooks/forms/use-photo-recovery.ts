import { pick } from 'es-toolkit/object';
import { useRouter, type Href } from 'expo-router';
import { useEffect } from 'react';

import { useAccount } from '@/src/providers/account-provider';

/** Reopens the editor that had the photo picker open when the system terminated the app. */
export function usePhotoRecovery(): void {
  const router = useRouter();
  const { draftStore } = useAccount();

  useEffect(() => {
    const { photoRequest } = draftStore.getState();
    if (photoRequest) router.navigate(pick(photoRequest, ['pathname', 'params']) as Href);
  }, [draftStore, router]);
}
