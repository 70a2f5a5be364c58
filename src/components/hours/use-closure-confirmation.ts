import { useUnfinishedPromotions } from '@/src/hooks/queries/promotions';
import { useScheduledPushes } from '@/src/hooks/queries/pushes';
import { describeClosureConflicts } from '@/src/lib/restaurant/closure-conflicts';
import { useDisplaySettings, useRestaurant } from '@/src/providers/restaurant-provider';
import { useFeedback } from '@/src/providers/state-provider';
import type { SpecialHours } from '@/src/types/restaurant';

/** Returns a function that lists the events and pushes that `entry` affects, and resolves to false if the owner cancels. */
export function useClosureConfirmation(): (entry: SpecialHours) => Promise<boolean> {
  const { requestConfirmation } = useFeedback();
  const closureContext = {
    calendar: useRestaurant(),
    promotions: useUnfinishedPromotions('event') ?? [],
    scheduledPushes: useScheduledPushes() ?? [],
    displaySettings: useDisplaySettings(),
  };

  return async (entry) => {
    const conflicts = describeClosureConflicts(entry, { ...closureContext, now: new Date() });
    if (conflicts.length === 0) return true;
    return requestConfirmation({
      title: 'You have plans for that time',
      message: [...conflicts, '', 'These go ahead unless you cancel them.'].join('\n'),
      confirmLabel: 'Close anyway',
    });
  };
}
