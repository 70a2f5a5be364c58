import { isEqual } from 'es-toolkit/predicate';
import { useEffect, useEffectEvent } from 'react';

import { sendPush } from '@/src/api/pushes';
import { useEditor, type Editor } from '@/src/hooks/forms/use-editor';
import { useMenuItems } from '@/src/hooks/queries/menu';
import { usePushLog, usePushStatus } from '@/src/hooks/queries/pushes';
import { useSummaryContext } from '@/src/hooks/use-summary-context';
import { getErrorMessage, REJECTION_MESSAGES } from '@/src/lib/error-messages';
import { ConflictError } from '@/src/lib/errors';
import { indexAvailableItems } from '@/src/lib/menu/availability';
import { hasItemsToBuy } from '@/src/lib/promotions/item-links';
import { createDefaultMessage } from '@/src/lib/pushes/default-message';
import { getPushRejectionReason } from '@/src/lib/pushes/eligibility';
import { pushMessageSchema } from '@/src/lib/pushes/message-schema';
import { listPushWarnings } from '@/src/lib/pushes/warnings';
import { formatInstant } from '@/src/lib/time/format';
import { useApiClient } from '@/src/providers/account-provider';
import { useRestaurant } from '@/src/providers/restaurant-provider';
import { useFeedback } from '@/src/providers/state-provider';
import type { Promotion } from '@/src/types/promotion';
import type { PushLog, PushMessage, PushStatus } from '@/src/types/push';

interface PushComposerState {
  editor: Editor<PushMessage>;
  status: PushStatus | undefined;
  /** This tells the owner why Send is disabled. */
  blockedMessage: string | undefined;
  /** This is the log of the composed message once the server has accepted it, even after a restart. */
  log: PushLog | null | undefined;
  /** Returns to the composed message with a new request id, after the gateway has rejected it. */
  composeAgain(): void;
}

export function usePushComposer(promotion: Promotion): PushComposerState {
  const client = useApiClient();
  const { requestConfirmation } = useFeedback();
  const restaurant = useRestaurant();
  const { displaySettings, now } = useSummaryContext([promotion]);
  const itemsById = indexAvailableItems(useMenuItems() ?? [], now);
  const { data: status, error: statusError, refetch: refetchStatus } = usePushStatus();
  const defaultMessage = createDefaultMessage(promotion, restaurant, {
    displaySettings,
    now,
    itemsById,
  });

  function getSendBlockedMessage(): string | undefined {
    if (!status) return statusError ? getErrorMessage(statusError) : undefined;
    const reason = getPushRejectionReason(restaurant, promotion, status, now);
    if (reason === 'push-limit-reached' && status.nextSlotAt) {
      return `${REJECTION_MESSAGES[reason]} You can send the next one ${formatInstant(status.nextSlotAt, now, displaySettings)}.`;
    }
    if (reason) return REJECTION_MESSAGES[reason];
    return hasItemsToBuy(promotion, itemsById)
      ? undefined
      : 'All of its items are sold out, so diners can’t see it right now.';
  }

  async function confirmSending(): Promise<boolean> {
    const warnings = listPushWarnings(promotion, now, displaySettings);
    if (warnings.length === 0) return true;
    return requestConfirmation({
      title: 'Send it now?',
      message: warnings.join('\n'),
      confirmLabel: 'Send anyway',
      cancelLabel: 'Not now',
    });
  }

  const editor = useEditor({
    draftKey: `push/${promotion.id}`,
    record: defaultMessage,
    createValues: (message = defaultMessage) => message,
    createSchema: () => pushMessageSchema,
    async saveValues({ values, newRecordId, baseRecord, shouldOverwrite }) {
      if (!shouldOverwrite && !isEqual(baseRecord, defaultMessage)) throw new ConflictError();
      if (!(await confirmSending())) return undefined;
      const request = {
        ...values,
        sourceType: promotion.kind,
        sourceId: promotion.id,
        requestId: newRecordId,
      };
      await sendPush(client, request).finally(() => void refetchStatus());
      return undefined;
    },
  });

  const log = usePushLog(editor.newRecordId);

  const isAccepted = Boolean(log);
  const closeForm = useEffectEvent(editor.closeForm);
  useEffect(() => {
    if (isAccepted) closeForm();
  }, [isAccepted]);

  return {
    editor,
    status,
    blockedMessage: getSendBlockedMessage(),
    log,
    composeAgain: () => editor.restartForm(editor.form.getValues()),
  };
}
