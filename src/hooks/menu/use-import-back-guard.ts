import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { DISCARD_CONFIRMATION } from '@/src/hooks/forms/use-editor';
import { useFeedback } from '@/src/providers/state-provider';

import type { SheetSource } from './use-sheet-source';

/** Going back closes the preview first, and asks before pasted rows are lost. */
export function useImportBackGuard(
  { sheet, clearSheet }: SheetSource,
  hasPastedText: boolean,
): void {
  const navigation = useNavigation();
  const { requestConfirmation } = useFeedback();

  usePreventRemove(sheet !== undefined || hasPastedText, async ({ data: { action } }) => {
    const isImportFinished = action.type === 'POP_TO';
    if (sheet && !isImportFinished) clearSheet();
    else if (isImportFinished || (await requestConfirmation(DISCARD_CONFIRMATION))) {
      navigation.dispatch(action);
    }
  });
}
