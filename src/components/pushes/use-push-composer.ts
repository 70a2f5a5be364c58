import { isEqual } from 'es-toolkit/predicate';
import { useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { schedulePush, sendPush } from '@/src/api/pushes';
import { getComposerRoute } from '@/src/components/promotions/routes';
import { useEditor, type Editor, type EditorExit } from '@/src/hooks/forms/use-editor';
import { useMenuItems } from '@/src/hooks/queries/menu';
import { usePushLog, usePushStatus, useScheduledPushes } from '@/src/hooks/queries/pushes';
import { useDefaultMessage } from '@/src/hooks/use-default-message';
import { useSummaryContext } from '@/src/hooks/use-summary-context';
import { getErrorMessage, REJECTION_MESSAGES } from '@/src/lib/error-messages';
import { ConflictError } from '@/src/lib/errors';
import { indexAvailableItems } from '@/src/lib/menu/availability';
import { hasItemsToBuy } from '@/src/lib/promotions/item-links';
import { getPushRejectionReason } from '@/src/lib/pushes/eligibility';
import {
  createPushSchema,
  createPushValues,
  type PushFormValues,
} from '@/src/lib/pushes/push-form';
import { pickScheduledFields } from '@/src/lib/pushes/scheduling';
import { formatInstant } from '@/src/lib/time/format';
import { convertToInstant } from '@/src/lib/time/zoned-time';
import { useApiClient } from '@/src/providers/account-provider';
import { useRestaurant } from '@/src/providers/restaurant-provider';
import type { RejectionReason } from '@/src/types/callables';
import type { Promotion } from '@/src/types/promotion';
import type { PushLog, PushMessage, PushStatus, ScheduledPush } from '@/src/types/push';
import type { Instant } from '@/src/types/time';

import { useSendConfirmation } from './use-send-confirmation';

interface PushComposerState {
  editor: Editor<PushFormValues>;
  status: PushStatus | undefined;
  /** This tells the owner why Send is disabled. */
  blockedMessage: string | undefined;
  rejectionReason: RejectionReason | undefined;
  /** This is the log of the composed message once the server has accepted it, even after a restart. */
  log: PushLog | null | undefined;
  /** Returns to the composed message with a new request id, after the gateway has rejected it. */
  composeAgain(): void;
}

/** `editedPush` is undefined for a new push. */
export function usePushComposer(
  promotion: Promotion,
  editedPush: ScheduledPush | undefined,
): PushComposerState {
  const router = useRouter();
  const client = useApiClient();
  const restaurant = useRestaurant();
  const { timeZone } = restaurant;
  const { displaySettings, now } = useSummaryContext([promotion]);
  const itemsById = indexAvailableItems(useMenuItems() ?? [], now);
  const { data: status, error: statusError, refetch: refetchStatus } = usePushStatus();
  const confirmSending = useSendConfirmation(promotion, editedPush);
  const defaultMessage = useDefaultMessage(promotion);
  const record: PushMessage | ScheduledPush = editedPush ?? defaultMessage;
  const rejectionReason = status && getPushRejectionReason(restaurant, promotion, status, now);

  function getSendBlockedMessage(): string | undefined {
    if (!status) return statusError ? getErrorMessage(statusError) : undefined;
    if (rejectionReason === 'push-limit-reached' && status.nextSlotAt) {
      return `${REJECTION_MESSAGES[rejectionReason]} You can send the next one ${formatInstant(status.nextSlotAt, now, displaySettings)}.`;
    }
    if (rejectionReason) return REJECTION_MESSAGES[rejectionReason];
    return hasItemsToBuy(promotion, itemsById)
      ? undefined
      : 'All of its items are sold out, so diners can’t see it right now.';
  }

  const createScheduledExit = (sendAt: Instant): EditorExit => ({
    message: `Push scheduled for ${formatInstant(sendAt, now, displaySettings)}`,
  });

  const editor = useEditor({
    draftKey: `push/${editedPush?.id ?? promotion.id}`,
    record,
    createValues: (push = record) => createPushValues(push, timeZone),
    createSchema: () => createPushSchema(promotion, new Date(), timeZone),
    async saveValues({
      values: { sendTime, ...message },
      newRecordId,
      baseRecord,
      shouldOverwrite,
    }) {
      if (!shouldOverwrite && !isEqual(baseRecord, record)) throw new ConflictError();
      const sendAt = sendTime ? convertToInstant(sendTime, timeZone) : await confirmSending();
      const request = {
        ...message,
        sourceType: promotion.kind,
        sourceId: promotion.id,
        requestId: editedPush?.requestId ?? newRecordId,
      };
      if (sendAt === 'now') await sendPush(client, request).finally(() => void refetchStatus());
      if (typeof sendAt !== 'number') return undefined;

      await schedulePush(client, {
        ...request,
        sendAt,
        baseFields: editedPush ? pickScheduledFields(editedPush) : null,
      });
      return editedPush && createScheduledExit(sendAt);
    },
  });

  // The listeners close a new push, so that it also closes after a lost response or a restart.
  const log = usePushLog(editedPush?.requestId ?? editor.newRecordId);
  const newScheduledPush = useScheduledPushes()?.find(
    ({ requestId }) => requestId === editor.newRecordId,
  );
  const isAccepted = Boolean(log ?? newScheduledPush);
  const handleAcceptance = useEffectEvent(() =>
    newScheduledPush
      ? editor.closeEditor(createScheduledExit(newScheduledPush.sendAt))
      : editor.closeForm(),
  );
  useEffect(() => {
    if (isAccepted) handleAcceptance();
  }, [isAccepted]);

  return {
    editor,
    status,
    blockedMessage: getSendBlockedMessage(),
    rejectionReason,
    log,
    composeAgain: () =>
      editedPush
        ? router.replace(getComposerRoute(promotion.kind, promotion.id))
        : editor.restartForm(editor.form.getValues()),
  };
}
