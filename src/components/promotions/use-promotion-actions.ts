import { upperFirst } from 'es-toolkit/string';
import type { FieldValues } from 'react-hook-form';

import { deletePromotion, saveDuplicate } from '@/src/api/promotions';
import { discardScheduledPushes } from '@/src/api/pushes';
import type { Editor } from '@/src/hooks/forms/use-editor';
import { usePendingPushes } from '@/src/hooks/queries/pushes';
import { useExclusiveMutation } from '@/src/hooks/use-exclusive-mutation';
import { createDuplicate, describeDuplicate } from '@/src/lib/promotions/duplicate';
import { KIND_NAMES } from '@/src/lib/promotions/kinds';
import { isRepeating } from '@/src/lib/promotions/recurrence';
import { useApiClient } from '@/src/providers/account-provider';
import { useDisplaySettings } from '@/src/providers/restaurant-provider';
import { useFeedback } from '@/src/providers/state-provider';
import type { Promotion } from '@/src/types/promotion';

import { getEditorRoute } from './routes';

export interface PromotionAction {
  isPending: boolean;
  start(): void;
}

export type EditorControls = Pick<
  Editor<FieldValues>,
  'mutationKey' | 'newRecordId' | 'closeEditor'
>;

export function useDuplicateAction(
  { mutationKey, newRecordId, closeEditor }: EditorControls,
  promotion: Promotion,
): PromotionAction {
  const client = useApiClient();
  const { timeZone } = useDisplaySettings();
  const { mutate, isPending } = useExclusiveMutation({
    mutationKey,
    mutationFn: (duplicate: Promotion) => saveDuplicate(client, duplicate),
    onSuccess: (_result, duplicate) =>
      closeEditor({
        message: describeDuplicate(duplicate, new Date(), timeZone),
        nextRoute: getEditorRoute(duplicate.kind, duplicate.id),
      }),
  });
  return {
    isPending,
    start: () => mutate(createDuplicate(promotion, newRecordId, new Date(), timeZone)),
  };
}

export function useDeleteAction(
  { mutationKey, closeEditor }: EditorControls,
  promotion: Promotion,
): PromotionAction {
  const client = useApiClient();
  const { requestConfirmation } = useFeedback();
  const pendingPushes = usePendingPushes(promotion.id);
  const { mutate, isPending } = useExclusiveMutation({
    mutationKey,
    mutationFn: () => deletePromotion(client, promotion),
    onSuccess() {
      discardScheduledPushes(client, pendingPushes);
      closeEditor({ message: `${upperFirst(KIND_NAMES[promotion.kind])} deleted` });
    },
  });
  return {
    isPending,
    async start() {
      const isConfirmed = await requestConfirmation({
        title: `Delete “${promotion.title}”?`,
        message: `${isRepeating(promotion) ? 'It will also stop repeating. ' : ''}This can’t be undone.`,
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (isConfirmed) mutate();
    },
  };
}
