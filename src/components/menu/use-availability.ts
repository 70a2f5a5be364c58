import * as Haptics from 'expo-haptics';

import { updateAvailability } from '@/src/api/menu/items';
import { MENU_ITEMS_QUERY_NAME } from '@/src/hooks/queries/menu';
import { useOptimisticUpdates } from '@/src/hooks/use-optimistic-updates';
import { getErrorMessage } from '@/src/lib/error-messages';
import { AVAILABLE, getNextRestockInstant, isSoldOut, SOLD_OUT } from '@/src/lib/menu/availability';
import { applyUpdates } from '@/src/lib/records/updates';
import { truncateText } from '@/src/lib/text';
import { formatInstant } from '@/src/lib/time/format';
import { useDisplaySettings } from '@/src/providers/restaurant-provider';
import { useFeedback } from '@/src/providers/state-provider';
import type { Availability, Dish, MenuItem } from '@/src/types/menu';

const MAX_TOAST_NAME_LENGTH = 24;

interface DishAvailability {
  /** These are the items of the dish, with the changes that are still being saved. */
  items: MenuItem[];
  setAvailable(available: boolean): void;
  /** Asks whether the sold-out sizes are back tomorrow, and saves the answer. */
  chooseRestock(): Promise<void>;
}

/** Each row calls this hook itself, so that `pendingUpdates` re-renders only that row. */
export function useAvailability(dish: Dish): DishAvailability {
  const name = truncateText(dish.name, MAX_TOAST_NAME_LENGTH);
  const displaySettings = useDisplaySettings();
  const { showToast, requestChoice } = useFeedback();
  const { pendingUpdates, saveUpdates } = useOptimisticUpdates(
    MENU_ITEMS_QUERY_NAME,
    updateAvailability,
    dish.id,
  );
  const items = applyUpdates<MenuItem>(dish.items, pendingUpdates);
  // The switch leaves a hidden size hidden, unless the whole dish is.
  const switchedItems = items.every(({ isHidden }) => isHidden)
    ? items
    : items.filter(({ isHidden }) => !isHidden);

  function saveAvailability(changedItems: MenuItem[], availability: Availability): void {
    saveUpdates(changedItems.map(({ id }) => ({ id, changes: availability }))).catch((error) =>
      showToast(`${name} was not changed. ${getErrorMessage(error)}`),
    );
  }

  function scheduleRestock(soldOutItems: MenuItem[]): void {
    const now = new Date();
    const availableAt = getNextRestockInstant(now, displaySettings.timeZone);
    saveAvailability(soldOutItems, { ...SOLD_OUT, availableAt });
    showToast(`${name} is back ${formatInstant(availableAt, now, displaySettings)}`);
  }

  function setAvailable(available: boolean): void {
    void Haptics.selectionAsync();
    saveAvailability(switchedItems, available ? AVAILABLE : SOLD_OUT);
    if (available) showToast(`${name} is available`);
    else {
      showToast(`${name} is sold out`, {
        label: 'Back tomorrow',
        onPress: () => scheduleRestock(switchedItems),
      });
    }
  }

  async function chooseRestock(): Promise<void> {
    const choice = await requestChoice({
      title: `When is ${name} back?`,
      message: 'Platebell can switch it on again for you overnight.',
      options: [
        { value: 'tomorrow', label: 'Back tomorrow' },
        { value: 'manual', label: 'I’ll switch it on myself', variant: 'secondary' },
      ],
    });
    if (choice === 'tomorrow') scheduleRestock(items.filter(isSoldOut));
    if (choice === 'manual') saveAvailability(items.filter(isSoldOut), SOLD_OUT);
  }

  return { items, setAvailable, chooseRestock };
}
