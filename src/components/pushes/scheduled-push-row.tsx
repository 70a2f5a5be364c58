import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { cancelScheduledPush } from '@/src/api/pushes';
import { getComposerRoute } from '@/src/components/promotions/routes';
import { ListRow } from '@/src/components/ui/list-row';
import { useExclusiveMutation } from '@/src/hooks/use-exclusive-mutation';
import { REJECTION_MESSAGES } from '@/src/lib/error-messages';
import { formatInstant } from '@/src/lib/time/format';
import { useApiClient } from '@/src/providers/account-provider';
import { useDisplaySettings } from '@/src/providers/restaurant-provider';
import { useFeedback } from '@/src/providers/state-provider';
import type { ScheduledPush } from '@/src/types/push';

export function ScheduledPushRow({ push, now }: { push: ScheduledPush; now: Date }): ReactNode {
  const router = useRouter();
  const client = useApiClient();
  const { showToast, requestChoice } = useFeedback();
  const timeText = formatInstant(push.sendAt, now, useDisplaySettings());
  const { failureReason } = push;
  const stateText = failureReason
    ? `Not sent ${timeText}. ${REJECTION_MESSAGES[failureReason]}`
    : `Scheduled for ${timeText}`;

  const cancelMutation = useExclusiveMutation({
    mutationKey: ['cancelScheduledPush', push.id],
    mutationFn: () => cancelScheduledPush(client, push),
    onSuccess: () => showToast(failureReason ? 'Push removed' : 'Push cancelled'),
  });

  async function chooseAction(): Promise<void> {
    const action = await requestChoice({
      title: push.title,
      message: `${push.body}\n\n${stateText}`,
      options: [
        { value: 'edit', label: failureReason ? 'Try again' : 'Edit push' },
        {
          value: 'cancel',
          label: failureReason ? 'Remove push' : 'Cancel push',
          variant: 'secondary',
        },
      ],
      cancelLabel: 'Close',
    });
    if (action === 'edit') {
      router.navigate(getComposerRoute(push.sourceType, push.sourceId, push.requestId));
    }
    if (action === 'cancel') cancelMutation.mutate();
  }

  return (
    <ListRow
      icon={failureReason ? 'notifications-off-outline' : 'alarm-outline'}
      tone={failureReason ? 'error' : 'info'}
      title={push.title}
      detail={stateText}
      isDisabled={cancelMutation.isPending}
      onPress={chooseAction}
    />
  );
}
