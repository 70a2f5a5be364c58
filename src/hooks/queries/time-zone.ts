import { skipToken, useQuery } from '@tanstack/react-query';

import { resolveTimeZone } from '@/src/api/restaurant';
import { useDebouncedValue } from '@/src/hooks/use-debounced-value';
import { parseCoordinates } from '@/src/lib/restaurant/coordinates';
import { useApiClient } from '@/src/providers/account-provider';
import { useIsOffline } from '@/src/providers/state-provider';

/** Returns undefined while loading, and if `coordinatesText` is invalid. */
export function useTimeZoneAt(coordinatesText: string): string | undefined {
  const client = useApiClient();
  const coordinates = parseCoordinates(
    useDebouncedValue(coordinatesText, client.timeouts.searchDebounceMs),
  );
  return useQuery({
    queryKey: ['timeZone', coordinates],
    queryFn: coordinates ? () => resolveTimeZone(client, coordinates) : skipToken,
    enabled: !useIsOffline(),
  }).data;
}
