import { useNavigation, useRouter } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';

import { DISCARD_CONFIRMATION } from '@/src/hooks/forms/use-editor';
import { useFeedback } from '@/src/providers/state-provider';

import type { SheetSource } from './use-sheet-source';

/**
 * Makes going back close the preview first, and confirm before pasted text is discarded. Returns a
 * function that leaves the screen after a finished import.
 */
export function useImportNavigation(
  { sheets, clearSheets }: SheetSource,
  hasPastedText: boolean,
): () => void {
  const router = useRouter();
  const navigation = useNavigation();
  const { requestConfirmation } = useFeedback();
  const [isImportFinished, setIsImportFinished] = useState(false);

  usePreventRemove(
    !isImportFinished && (sheets !== undefined || hasPastedText),
    async ({ data }) => {
      if (sheets) clearSheets();
      else if (await requestConfirmation(DISCARD_CONFIRMATION)) navigation.dispatch(data.action);
    },
  );
  useEffect(() => {
    if (isImportFinished) router.dismissTo('/menu');
  }, [isImportFinished, router]);

  return () => setIsImportFinished(true);
}
