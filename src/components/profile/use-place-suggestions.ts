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
  /** This tells the owner why the search or `locateDevice` has no result. */
  errorMessage: string | undefined;
  locateDevice(): void;
}

export function usePlaceSuggestions(
  searchText: string,
  onLocated: (place: Place) => void,
): PlaceSuggestions {
  const { placeSearch, timeouts } = useServices();
  const locateMutation = useMutation({
    meta: { showsErrorInline: true, isErrorExpected: true },
    mutationFn: () => placeSearch.locateDevice(),
    onSuccess: (result) => result.status === 'located' && onLocated(result.place),
  });
  const origin = locateMutation.data?.status === 'located' ? locateMutation.data.place : null;

  const query = searchText.trim();
  const hasQuery = query.length >= MIN_QUERY_LENGTH;
  const searchQuery = useQuery({
    queryKey: ['places', query, origin],
    queryFn: () => placeSearch.searchPlaces(query, origin),
    enabled: useDebouncedValue(query, timeouts.searchDebounceMs) === query && hasQuery,
    meta: { isErrorExpected: true },
  });

  function getSearchErrorMessage(): string | undefined {
    if (searchQuery.isError) {
      return `Address search needs a connection and, on Android, location access. ${MANUAL_ENTRY_HINT}`;
    }
    if (searchQuery.data?.length === 0) {
      return 'Nothing found. Add the town or postcode, or type your address below.';
    }
    if (hasQuery) return undefined;
    if (locateMutation.data && locateMutation.data.status !== 'located') {
      return LOCATION_ERROR_MESSAGES[locateMutation.data.status];
    }
    if (origin?.address === '') return 'We found your position. Now type your address below.';
    return locateMutation.isError
      ? `Your location could not be found. ${MANUAL_ENTRY_HINT}`
      : undefined;
  }

  return {
    places: searchQuery.data ?? [],
    isSearching: hasQuery && searchQuery.isPending,
    isLocating: locateMutation.isPending,
    errorMessage: getSearchErrorMessage(),
    locateDevice: () => locateMutation.mutate(),
  };
}
