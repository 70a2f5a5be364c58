import { compact } from 'es-toolkit/array';

import { withdrawPromotion } from '@/src/api/promotions';
import { discardScheduledPushes, startPush } from '@/src/api/pushes';
import { createRecordId } from '@/src/api/references';
import { usePendingPushes } from '@/src/hooks/queries/pushes';
import { useExclusiveMutation } from '@/src/hooks/use-exclusive-mutation';
import { getErrorMessage } from '@/src/lib/error-messages';
import { RejectionError } from '@/src/lib/errors';
import { isRepeating } from '@/src/lib/promotions/recurrence';
import { isPushable } from '@/src/lib/promotions/status';
import { createCancellationRequest } from '@/src/lib/pushes/default-message';
import { useApiClient } from '@/src/providers/account-provider';
import type { FeedbackActions } from '@/src/providers/feedback-store';
import { useRestaurant } from '@/src/providers/restaurant-provider';
import { useFeedback } from '@/src/providers/state-provider';
import type { Promotion } from '@/src/types/promotion';
import type { PushRequest } from '@/src/types/push';

import type { EditorControls, PromotionAction } from './use-promotion-actions';

interface Withdrawal {
  isThisWeekOnly: boolean;
  /** This push tells followers about the cancellation, if the owner wants that. */
  pushRequest?: PushRequest;
}

const WITHDRAWN_MESSAGES = {
  offer: 'Offer archived',
  event: 'Event cancelled',
  happyHour: 'Happy hour paused',
};

const CANCEL_EVENT_CHOICE = {
  title: 'Cancel this event?',
  message: 'Diners will see that it is cancelled. This can’t be undone.',
  cancelLabel: 'Keep event',
};

/** Resolves to undefined if the owner cancels one of the dialogs. */
async function requestWithdrawal(
  { requestChoice, requestConfirmation }: FeedbackActions,
  promotion: Promotion,
  cancellationRequest: PushRequest | undefined,
): Promise<Withdrawal | undefined> {
  let isThisWeekOnly = false;
  if (isRepeating(promotion)) {
    const scope = await requestChoice({
      title: `“${promotion.title}” repeats weekly`,
      message: 'This week’s will be called off. Should the later weeks go ahead?',
      options: [
        { value: 'week', label: 'This week only' },
        { value: 'series', label: 'Stop repeating', variant: 'destructive' },
      ],
      cancelLabel: 'Keep it',
    });
    if (!scope) return undefined;
    isThisWeekOnly = scope === 'week';
  }

  if (cancellationRequest) {
    const answer = await requestChoice({
      ...CANCEL_EVENT_CHOICE,
      message: `You have pushed this event. Followers can be told first:\n\n${cancellationRequest.title}\n${cancellationRequest.body}`,
      options: [
        { value: 'push', label: 'Tell followers and cancel', variant: 'destructive' },
        { value: 'noPush', label: 'Cancel without a push', variant: 'secondary' },
      ],
    });
    return (
      answer && { isThisWeekOnly, pushRequest: answer === 'push' ? cancellationRequest : undefined }
    );
  }

  if (promotion.kind !== 'event' || isRepeating(promotion)) return { isThisWeekOnly };
  const isConfirmed = await requestConfirmation({
    ...CANCEL_EVENT_CHOICE,
    confirmLabel: 'Yes, cancel it',
    isDestructive: true,
  });
  return isConfirmed ? { isThisWeekOnly } : undefined;
}

function describePushFailure(error: unknown): string {
  return error instanceof RejectionError
    ? `The push was not sent. ${getErrorMessage(error)}`
    : 'The push may not have gone out.';
}

/** Archives an offer, cancels an event or pauses a happy hour. */
export function useWithdrawAction(
  { mutationKey }: EditorControls,
  promotion: Promotion,
): PromotionAction {
  const client = useApiClient();
  const feedback = useFeedback();
  const { name, timeZone } = useRestaurant();
  const pendingPushes = usePendingPushes(promotion.id);

  const { mutate, isPending } = useExclusiveMutation({
    mutationKey,
    async mutationFn({ isThisWeekOnly, pushRequest }: Withdrawal) {
      // The push starts first, because the server rejects a push for a cancelled event.
      const pushOutcome =
        pushRequest &&
        (await startPush(client, pushRequest).then(
          () => 'The result of the push is listed under it.',
          describePushFailure,
        ));
      await withdrawPromotion(
        client,
        promotion,
        isThisWeekOnly ? createRecordId(client.firestore) : undefined,
      );
      if (promotion.kind === 'event') discardScheduledPushes(client, pendingPushes);
      feedback.showToast(
        compact([
          WITHDRAWN_MESSAGES[promotion.kind] + (isThisWeekOnly ? ' for this week' : ''),
          pushOutcome,
        ]).join('. '),
      );
    },
  });

  async function startWithdrawal(): Promise<void> {
    const now = new Date();
    const canTellFollowers =
      promotion.kind === 'event' && promotion.pushedAt !== null && isPushable(promotion, now);
    const cancellationRequest = canTellFollowers
      ? createCancellationRequest(promotion, name, now, timeZone)
      : undefined;
    const withdrawal = await requestWithdrawal(feedback, promotion, cancellationRequest);
    if (withdrawal) mutate(withdrawal);
  }

  return { isPending, start: startWithdrawal };
}
