import { useMutation, useQuery } from '@tanstack/react-query';

import { useDebouncedValue } from '@/src/hooks/use-debounced-value';
import { useServices } from '@/src/providers/services-provider';
import type { Place } from '@/src/services/place-search';

const MIN_QUERY_LENGTH = 3;

const MANUAL_ENTRY_HINT = 'Type your address below instead.';

const LOCATION_ERROR_MESSAGES = {
  denied: `Location access is off. ${MANUAL_ENTRY_HINT}`,
  approximate:
    'Platebell only has your approximate location. Turn on precise location in Settings, or search for your address.',
  inaccurate:
    'The location signal is too weak here. Try again near a window, or search for your address.',
};

interface PlaceSuggestions {
  places: Place[];
  isSearching: boolean;
  isLocating: boolean;
  /** Why there is nothing to choose from, in the owner's words. */
  problem: string | undefined;
  locateDevice(): void;
}

export function usePlaceSuggestions(
  searchText: string,
  onLocated: (place: Place) => void,
): PlaceSuggestions {
  const { placeSearch, timeouts } = useServices();
  const location = useMutation({
    meta: { showsErrorInline: true, isErrorExpected: true },
    mutationFn: () => placeSearch.locateDevice(),
    onSuccess: (result) => result.status === 'located' && onLocated(result.place),
  });
  const origin = location.data?.status === 'located' ? location.data.place : null;

  const query = searchText.trim();
  const hasQuery = query.length >= MIN_QUERY_LENGTH;
  const search = useQuery({
    queryKey: ['places', query, origin],
    queryFn: () => placeSearch.searchPlaces(query, origin),
    enabled: useDebouncedValue(query, timeouts.searchDebounceMs) === query && hasQuery,
    meta: { isErrorExpected: true },
  });

  function findProblem(): string | undefined {
    if (search.isError) {
      return `Address search needs a connection and, on Android, location access. ${MANUAL_ENTRY_HINT}`;
    }
    if (search.data?.length === 0) {
      return 'Nothing found. Add the town or postcode, or type your address below.';
    }
    if (hasQuery) return undefined;
    if (location.data && location.data.status !== 'located') {
      return LOCATION_ERROR_MESSAGES[location.data.status];
    }
    if (origin?.address === '') return 'We found your position. Now type your address below.';
    return location.isError ? `Your location could not be found. ${MANUAL_ENTRY_HINT}` : undefined;
  }

  return {
    places: search.data ?? [],
    isSearching: hasQuery && search.isPending,
    isLocating: location.isPending,
    problem: findProblem(),
    locateDevice: () => location.mutate(),
  };
}
