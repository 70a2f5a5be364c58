import { usePushHistory, useScheduledPushes } from '@/src/hooks/queries/pushes';
import { isPushable } from '@/src/lib/promotions/status';
import { getNextMorning, isQuietTime, listPendingPushes } from '@/src/lib/pushes/scheduling';
import { listPushWarnings } from '@/src/lib/pushes/warnings';
import { formatInstant } from '@/src/lib/time/format';
import { convertToLocalDateTime } from '@/src/lib/time/zoned-time';
import { useDisplaySettings } from '@/src/providers/restaurant-provider';
import { useFeedback } from '@/src/providers/state-provider';
import type { Promotion } from '@/src/types/promotion';
import type { ScheduledPush } from '@/src/types/push';
import type { Instant } from '@/src/types/time';

/**
 * Returns a function that shows the warnings about a push at this time, if there are any. It resolves
 * to 'now', to the later instant that the owner prefers, or to undefined if the owner cancels.
 */
export function useSendConfirmation(
  promotion: Promotion,
  editedPush: ScheduledPush | undefined,
): () => Promise<'now' | Instant | undefined> {
  const { requestChoice } = useFeedback();
  const displaySettings = useDisplaySettings();
  const otherPushes = {
    logs: usePushHistory().records ?? [],
    pendingPushes: listPendingPushes(useScheduledPushes() ?? []).filter(
      ({ id }) => id !== editedPush?.id,
    ),
  };

  return async () => {
    const now = new Date();
    const warnings = listPushWarnings(promotion, otherPushes, now, displaySettings);
    if (warnings.length === 0) return 'now';

    const morning = getNextMorning(now, displaySettings.timeZone);
    const offersMorning =
      isQuietTime(convertToLocalDateTime(now, displaySettings.timeZone).time) &&
      isPushable(promotion, new Date(morning));
    const answer = await requestChoice<'now' | 'morning'>({
      title: 'Send it now?',
      message: warnings.join('\n'),
      options: offersMorning
        ? [
            { value: 'morning', label: `Send ${formatInstant(morning, now, displaySettings)}` },
            { value: 'now', label: 'Send anyway', variant: 'secondary' },
          ]
        : [{ value: 'now', label: 'Send anyway' }],
      cancelLabel: 'Not now',
    });
    return answer === 'morning' ? morning : answer;
  };
}
