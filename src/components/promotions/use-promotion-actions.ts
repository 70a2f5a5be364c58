import { upperFirst } from 'es-toolkit/string';
import type { FieldValues } from 'react-hook-form';

import { deletePromotion, saveDuplicate, withdrawPromotion } from '@/src/api/promotions';
import type { Editor } from '@/src/hooks/forms/use-editor';
import { useExclusiveMutation } from '@/src/hooks/use-exclusive-mutation';
import { createDuplicate } from '@/src/lib/promotions/duplicate';
import { KIND_NAMES } from '@/src/lib/promotions/kinds';
import { useApiClient } from '@/src/providers/account-provider';
import { useDisplaySettings } from '@/src/providers/restaurant-provider';
import { useFeedback } from '@/src/providers/state-provider';
import type { Promotion } from '@/src/types/promotion';

import { getEditorRoute } from './routes';

export interface PromotionAction {
  isPending: boolean;
  start(): void;
}

type EditorControls = Pick<Editor<FieldValues>, 'mutationKey' | 'newRecordId' | 'closeEditor'>;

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

export function useDuplicateAction(
  { mutationKey, newRecordId, closeEditor }: EditorControls,
  promotion: Promotion,
): PromotionAction {
  const client = useApiClient();
  const { timeZone } = useDisplaySettings();
  const { mutate, isPending } = useExclusiveMutation({
    mutationKey,
    mutationFn: (duplicate: Promotion) => saveDuplicate(client, duplicate),
    onSuccess: (_result, { kind, id }) =>
      closeEditor({ message: 'Copied to a new draft', nextRoute: getEditorRoute(kind, id) }),
  });
  return {
    isPending,
    start: () => mutate(createDuplicate(promotion, newRecordId, new Date(), timeZone)),
  };
}

/** Archives an offer, cancels an event or pauses a happy hour. */
export function useWithdrawAction(
  { mutationKey }: EditorControls,
  promotion: Promotion,
): PromotionAction {
  const client = useApiClient();
  const { showToast, requestConfirmation } = useFeedback();
  const { mutate, isPending } = useExclusiveMutation({
    mutationKey,
    mutationFn: () => withdrawPromotion(client, promotion),
    onSuccess: () => showToast(WITHDRAWN_MESSAGES[promotion.kind]),
  });
  return {
    isPending,
    async start() {
      if (promotion.kind !== 'event' || (await requestConfirmation(CANCEL_EVENT_CONFIRMATION)))
        mutate();
    },
  };
}

export function useDeleteAction(
  { mutationKey, closeEditor }: EditorControls,
  promotion: Promotion,
): PromotionAction {
  const client = useApiClient();
  const { requestConfirmation } = useFeedback();
  const { mutate, isPending } = useExclusiveMutation({
    mutationKey,
    mutationFn: () => deletePromotion(client, promotion),
    onSuccess: () => closeEditor({ message: `${upperFirst(KIND_NAMES[promotion.kind])} deleted` }),
  });
  return {
    isPending,
    async start() {
      const isConfirmed = await requestConfirmation({
        title: `Delete “${promotion.title}”?`,
        message: 'This can’t be undone.',
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (isConfirmed) mutate();
    },
  };
}
