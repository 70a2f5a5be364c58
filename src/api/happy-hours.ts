import { getDocsFromServer, where, type Firestore, type QueryConstraint } from 'firebase/firestore';

import { FieldError, RecordDeletedError } from '@/src/lib/errors';
import { decodeInstants } from '@/src/lib/instant-fields';
import { findOverlappingHappyHour } from '@/src/lib/promotions/happy-hour-schedule';
import { hasEnded } from '@/src/lib/promotions/status';
import { describeWeeklyTimes } from '@/src/lib/promotions/summaries';
import type { ClockSettings } from '@/src/types/display';
import type { HappyHour } from '@/src/types/promotion';

import { queryByRestaurant } from './references';
import type { RecordTransaction } from './transaction';

/** The query must differ from every listener's, or the SDK answers with that listener's result. */
export async function fetchHappyHours(
  firestore: Firestore,
  restaurantId: string,
  ...constraints: QueryConstraint[]
): Promise<HappyHour[]> {
  const { docs } = await getDocsFromServer(
    queryByRestaurant(firestore, 'happyHours', restaurantId, ...constraints),
  );
  return docs.map((snapshot) => decodeInstants(snapshot.data()));
}

/**
 * Throws if `candidate` overlaps an active happy hour. A client transaction cannot include a query,
 * so it increments `happyHourRevision`: of two concurrent saves, one retries and sees the other.
 */
export async function guardAgainstOverlap(
  firestore: Firestore,
  transaction: RecordTransaction,
  candidate: HappyHour,
  clock: ClockSettings,
): Promise<void> {
  const restaurant = await transaction.get('restaurants', candidate.restaurantId);
  if (!restaurant) throw new RecordDeletedError();
  const activeHappyHours = await fetchHappyHours(
    firestore,
    restaurant.id,
    where('status', '==', 'active'),
  );
  const overlapping = findOverlappingHappyHour(
    candidate,
    activeHappyHours.filter((happyHour) => !hasEnded(happyHour, new Date())),
  );
  if (overlapping) {
    throw new FieldError(
      'endTime',
      `Overlaps “${overlapping.title}” (${describeWeeklyTimes(overlapping, clock)})`,
    );
  }
  transaction.update('restaurants', restaurant.id, {
    happyHourRevision: restaurant.happyHourRevision + 1,
  });
}
