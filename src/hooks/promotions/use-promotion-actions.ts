import { upperFirst } from 'es-toolkit/string';
import type { FieldValues } from 'react-hook-form';

import { deletePromotion, saveDuplicate, withdrawPromotion } from '@/src/api/promotions';
import type { Editor } from '@/src/hooks/forms/use-editor';
import { createDuplicate } from '@/src/lib/promotions/duplicate';
import { getPromotionKind } from '@/src/lib/promotions/kinds';
import { KIND_NAMES } from '@/src/lib/promotions/labels';
import { useDisplaySettings } from '@/src/providers/restaurant-provider';
import { useFirebase } from '@/src/providers/services-provider';
import { useFeedback } from '@/src/providers/state-provider';
import type { Promotion } from '@/src/types/promotion';

import { getEditorRoute } from './routes';

interface PromotionActions {
  duplicateRecord(): void;
  /** Archives an offer, cancels an event or pauses a happy hour. */
  withdrawRecord(): Promise<void>;
  deleteRecord(): Promise<void>;
}

const WITHDRAWN_MESSAGES = {
  offer: 'Offer archived',
  event: 'Event cancelled',
  happyHour: 'Happy hour paused',
};

const CANCEL_EVENT_CONFIRMATION = {
  title: 'Cancel this event?',
  message: 'Diners will see that it is cancelled. This can’t be undone.',
  confirmLabel: 'Yes, cancel it',
  cancelLabel: 'Keep event',
  isDestructive: true,
};

export function usePromotionActions<TValues extends FieldValues>(
  editor: Editor<TValues>,
  promotion: Promotion,
): PromotionActions {
  const { firestore } = useFirebase();
  const { timeZone } = useDisplaySettings();
  const { showToast, requestConfirmation } = useFeedback();
  const kind = getPromotionKind(promotion);

  return {
    duplicateRecord() {
      editor.runAction('duplicate', async () => {
        const duplicate = createDuplicate(promotion, editor.newRecordId, new Date(), timeZone);
        await saveDuplicate(firestore, duplicate);
        editor.closeEditor('Copied to a new draft', getEditorRoute(kind, duplicate.id));
      });
    },

    async withdrawRecord() {
      if (kind === 'event' && !(await requestConfirmation(CANCEL_EVENT_CONFIRMATION))) return;
      editor.runAction('withdraw', async () => {
        await withdrawPromotion(firestore, kind, promotion.id);
        showToast(WITHDRAWN_MESSAGES[kind]);
      });
    },

    async deleteRecord() {
      const isConfirmed = await requestConfirmation({
        title: `Delete “${promotion.title}”?`,
        message: 'This can’t be undone.',
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      editor.runAction('delete', async () => {
        await deletePromotion(firestore, kind, promotion.id);
        editor.closeEditor(`${upperFirst(KIND_NAMES[kind])} deleted`);
      });
    },
  };
}
