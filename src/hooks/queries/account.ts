import { subscribeToRecord } from '@/src/api/listeners';
import { openDocumentCopy } from '@/src/storage/offline-copy';
import type { RecordByCollection } from '@/src/types/records';
import type { Owner, Restaurant, RestaurantStats } from '@/src/types/restaurant';

import { useLiveQuery } from './use-live-query';

function useOwnDocument<TName extends 'owners' | 'restaurants' | 'restaurantStats'>(
  collectionName: TName,
): RecordByCollection[TName] | null | undefined {
  return useLiveQuery({
    name: collectionName,
    subscribe: (client, observer) =>
      subscribeToRecord(client, collectionName, client.restaurantId, observer),
    openOfflineCopy: (uid) => openDocumentCopy(uid, collectionName),
  });
}

/** Returns undefined while loading, and null before `createOwner` and after the account's deletion. */
export function useOwner(): Owner | null | undefined {
  return useOwnDocument('owners');
}

/** Returns undefined while loading, and null before the setup. Screens after it use `useRestaurant`. */
export function useOptionalRestaurant(): Restaurant | null | undefined {
  return useOwnDocument('restaurants');
}

/** Returns undefined while loading, and null until `recordFollowerCounts` has run for the restaurant. */
export function useRestaurantStats(): RestaurantStats | null | undefined {
  return useOwnDocument('restaurantStats');
}
