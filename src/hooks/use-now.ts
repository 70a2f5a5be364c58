import { addMinutes } from 'date-fns/addMinutes';
import { startOfMinute } from 'date-fns/startOfMinute';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { Instant } from '@/src/types/time';

/**
 * Returns the current time, and updates each minute, at each of `instants` and on an `AppState`
 * change.
 */
export function useNow(instants: Instant[] = []): Date {
  const [now, setNow] = useState(() => new Date());
  const nextMinute = addMinutes(startOfMinute(now), 1).getTime();
  const nextUpdateAt = Math.min(
    nextMinute,
    ...instants.filter((instant) => instant > now.getTime()),
  );

  useEffect(() => {
    const updateNow = (): void => setNow(new Date());
    const timer = setTimeout(updateNow, Math.max(0, nextUpdateAt - Date.now()));
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [now, nextUpdateAt]);

  return now;
}
