import { useQuery } from '@tanstack/react-query';
import { millisecondsInSecond } from 'date-fns/constants';
import { useState } from 'react';

import { callFunction } from '@/src/api/callables';
import { useEditor, type Editor } from '@/src/hooks/forms/use-editor';
import { useSummaryContext } from '@/src/hooks/promotions/use-summary-context';
import { getErrorMessage } from '@/src/lib/error-messages';
import { RefusalError } from '@/src/lib/errors';
import { getPromotionKind } from '@/src/lib/promotions/kinds';
import { createDefaultMessage } from '@/src/lib/pushes/default-message';
import { findPushRefusal } from '@/src/lib/pushes/eligibility';
import { pushMessageSchema } from '@/src/lib/pushes/message-schema';
import { listPushWarnings } from '@/src/lib/pushes/warnings';
import { REFUSAL_MESSAGES } from '@/src/lib/refusal-messages';
import { formatInstant } from '@/src/lib/time/format';
import { useRestaurant } from '@/src/providers/restaurant-provider';
import { useFirebase } from '@/src/providers/services-provider';
import { useFeedback, useIsOffline } from '@/src/providers/state-provider';
import type { Promotion } from '@/src/types/promotion';
import type { PushMessage, PushResult, PushStatus } from '@/src/types/push';

const STATUS_RETRY_INTERVAL_MS = 5 * millisecondsInSecond;

interface PushComposer {
  editor: Editor<PushMessage>;
  status: PushStatus | undefined;
  /** Why the push cannot be sent, in the owner's words. */
  problem: string | undefined;
  result: PushResult | undefined;
  sendPush(): void;
}

/** Reloads after a failure, and when the next quota slot becomes free. */
function usePushStatus(): { status: PushStatus | undefined; error: Error | null; refetch(): void } {
  const { functions } = useFirebase();
  const { data, error, refetch } = useQuery({
    queryKey: ['pushStatus'],
    queryFn: () => callFunction(functions, 'getPushStatus', null),
    enabled: !useIsOffline(),
    gcTime: 0,
    refetchInterval: ({ state }) => {
      if (state.error) return STATUS_RETRY_INTERVAL_MS;
      const nextSlotAt = state.data?.nextSlotAt;
      return nextSlotAt ? Math.max(millisecondsInSecond, nextSlotAt - state.dataUpdatedAt) : false;
    },
  });
  return { status: data, error, refetch };
}

export function usePushComposer(promotion: Promotion): PushComposer {
  const { functions } = useFirebase();
  const { requestConfirmation } = useFeedback();
  const restaurant = useRestaurant();
  const summaryContext = useSummaryContext([promotion]);
  const { display, now } = summaryContext;
  const { status, error, refetch } = usePushStatus();
  const [defaultMessage] = useState(() => createDefaultMessage(promotion, summaryContext));
  const [result, setResult] = useState<PushResult>();
  const editor = useEditor({
    draftKey: `push/${promotion.id}`,
    savedValues: defaultMessage,
    createSchema: () => pushMessageSchema,
  });

  function findProblem(): string | undefined {
    if (!status) return error ? getErrorMessage(error) : undefined;
    const reason = findPushRefusal(restaurant, promotion, status, now);
    if (reason !== 'push-limit-reached' || !status.nextSlotAt) {
      return reason && REFUSAL_MESSAGES[reason];
    }
    return `${REFUSAL_MESSAGES[reason]} You can send the next one ${formatInstant(status.nextSlotAt, now, display)}.`;
  }

  async function confirmSending(): Promise<boolean> {
    const warnings = listPushWarnings(promotion, now, display);
    if (warnings.length === 0) return true;
    return requestConfirmation({
      title: 'Send it now?',
      message: warnings.join('\n'),
      confirmLabel: 'Send anyway',
      cancelLabel: 'Not now',
    });
  }

  async function sendMessage(message: PushMessage): Promise<void> {
    if (!(await confirmSending())) return;
    const request = {
      ...message,
      sourceType: getPromotionKind(promotion),
      sourceId: promotion.id,
      // A retry keeps its id until the app learns that the push went out. Then the owner is warned.
      requestId: `${editor.newRecordId}-${Math.floor(promotion.pushedAt ?? 0)}`,
    };
    try {
      setResult(await callFunction(functions, 'sendPush', request));
      editor.markFinished();
    } catch (sendError) {
      if (sendError instanceof RefusalError) refetch();
      throw sendError;
    }
  }

  const sendPush = (): void => editor.submitForm('send', sendMessage);
  return { editor, status, problem: findProblem(), result, sendPush };
}
