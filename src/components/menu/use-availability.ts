import * as Haptics from 'expo-haptics';

import { updateAvailability } from '@/src/api/menu/items';
import { MENU_ITEMS_QUERY_NAME } from '@/src/hooks/queries/menu';
import { useOptimisticUpdates } from '@/src/hooks/use-optimistic-updates';
import { getErrorMessage } from '@/src/lib/error-messages';
import { formatSoldOutLabel, getNextRestockInstant } from '@/src/lib/menu/restock';
import { truncateText } from '@/src/lib/text';
import { formatInstant } from '@/src/lib/time/format';
import { useDisplaySettings } from '@/src/providers/restaurant-provider';
import { useFeedback } from '@/src/providers/state-provider';
import type { MenuItem } from '@/src/types/menu';

const MAX_TOAST_NAME_LENGTH = 24;

interface Availability {
  available: boolean;
  soldOutLabel: string;
  setAvailable(available: boolean): void;
}

/** Each row calls this hook itself, so that `pendingUpdates` re-renders only that row. */
export function useAvailability(item: MenuItem): Availability {
  const { id } = item;
  const name = truncateText(item.name, MAX_TOAST_NAME_LENGTH);
  const displaySettings = useDisplaySettings();
  const { showToast } = useFeedback();
  const { pendingUpdates, saveUpdates } = useOptimisticUpdates(
    MENU_ITEMS_QUERY_NAME,
    updateAvailability,
    id,
  );
  const showError = (error: unknown): void =>
    showToast(`${name} was not changed. ${getErrorMessage(error)}`);

  function scheduleRestock(): void {
    const now = new Date();
    const availableAt = getNextRestockInstant(now, displaySettings.timeZone);
    saveUpdates([{ id, changes: { available: false, availableAt } }]).then(
      () => showToast(`${name} is back ${formatInstant(availableAt, now, displaySettings)}`),
      showError,
    );
  }

  function setAvailable(available: boolean): void {
    void Haptics.selectionAsync();
    saveUpdates([{ id, changes: { available, availableAt: null } }]).catch(showError);
    if (available) showToast(`${name} is available`);
    else showToast(`${name} is sold out`, { label: 'Back tomorrow', onPress: scheduleRestock });
  }

  const { available, availableAt } = { ...item, ...pendingUpdates.at(-1)?.changes };
  return {
    available,
    soldOutLabel: formatSoldOutLabel(availableAt, displaySettings),
    setAvailable,
  };
}
