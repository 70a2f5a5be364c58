import { useCalendars, useLocales } from 'expo-localization';
import { createContext, useMemo, type PropsWithChildren, type ReactNode } from 'react';

import type { ClockSettings, DisplaySettings } from '@/src/types/display';
import type { Restaurant } from '@/src/types/restaurant';

import { useRequiredContext } from './required-context';

const RestaurantContext = createContext<Restaurant | null>(null);
// `DisplayContext` is separate, so that menu rows do not re-render when `restaurant.revision`
// changes.
const DisplayContext = createContext<DisplaySettings | null>(null);

export function useClockSettings(): ClockSettings {
  const [calendar] = useCalendars();
  return { uses24HourClock: calendar.uses24hourClock ?? true };
}

export function RestaurantProvider({
  restaurant,
  children,
}: PropsWithChildren<{ restaurant: Restaurant }>): ReactNode {
  const { currency, timeZone } = restaurant;
  const [{ languageTag: locale }] = useLocales();
  const { uses24HourClock } = useClockSettings();
  const displaySettings = useMemo(
    () => ({ currency, timeZone, locale, uses24HourClock }),
    [currency, timeZone, locale, uses24HourClock],
  );

  return (
    <RestaurantContext value={restaurant}>
      <DisplayContext value={displaySettings}>{children}</DisplayContext>
    </RestaurantContext>
  );
}

export function useRestaurant(): Restaurant {
  return useRequiredContext(RestaurantContext, 'RestaurantContext');
}

export function useDisplaySettings(): DisplaySettings {
  return useRequiredContext(DisplayContext, 'DisplayContext');
}
