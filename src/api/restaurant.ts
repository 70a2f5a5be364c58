import type { Firestore } from 'firebase/firestore';

import { RecordDeletedError } from '@/src/lib/errors';
import { calculateEndsAt } from '@/src/lib/promotions/happy-hour-schedule';
import { listMissingRequirements } from '@/src/lib/restaurant/publishing';
import type { FirebaseServices } from '@/src/services/firebase';
import type { ProfileFields, Restaurant } from '@/src/types/restaurant';

import { callFunction } from './callables';
import { fetchHappyHours } from './happy-hours';
import { commitWrites } from './transaction';

type ZonedProfileFields = ProfileFields & Pick<Restaurant, 'timeZone'>;

function getRestaurantStatus(fields: ProfileFields): Restaurant['status'] {
  return listMissingRequirements(fields).length === 0 ? 'published' : 'draft';
}

/** Undefined if `fields` has no coordinates. */
export async function resolveTimeZone(
  { functions }: FirebaseServices,
  { lat, lng }: ProfileFields,
): Promise<string | undefined> {
  if (lat === null || lng === null) return undefined;
  const { timeZone } = await callFunction(functions, 'resolveTimeZone', { lat, lng });
  return timeZone;
}

export function createRestaurant(
  firestore: Firestore,
  uid: string,
  fields: ZonedProfileFields,
): Promise<void> {
  return commitWrites(firestore, (transaction) => {
    const status = getRestaurantStatus(fields);
    transaction.set('restaurants', {
      ...fields,
      id: uid,
      ownerId: uid,
      status,
      happyHourRevision: 0,
    });
    transaction.update('owners', uid, { restaurantId: uid });
  });
}

/** Publishes a draft restaurant as soon as it lacks nothing. */
export function updateRestaurant(
  firestore: Firestore,
  uid: string,
  changes: Partial<ZonedProfileFields>,
): Promise<void> {
  return commitWrites(firestore, async (transaction) => {
    const stored = await transaction.get('restaurants', uid);
    if (!stored) throw new RecordDeletedError();
    const status = getRestaurantStatus({ ...stored, ...changes });
    transaction.update('restaurants', uid, { ...changes, status });

    // Happy hours keep their wall-clock times, so the instants at which they end move with the zone.
    if (!changes.timeZone) return;
    for (const happyHour of await fetchHappyHours(firestore, uid)) {
      if (happyHour.endsAt === null) continue;
      transaction.update('happyHours', happyHour.id, {
        endsAt: calculateEndsAt(happyHour, changes.timeZone),
      });
    }
  });
}
