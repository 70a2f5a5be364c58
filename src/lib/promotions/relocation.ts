import { isEqual } from 'es-toolkit/predicate';

import { convertToInstantRange, convertToLocalRange } from '@/src/lib/time/zoned-time';
import type { Promotion } from '@/src/types/promotion';
import type { Restaurant } from '@/src/types/restaurant';

import { calculateEndsAt } from './happy-hour-schedule';

export type RestaurantLocation = Pick<Restaurant, 'address' | 'timeZone'>;

/** Returns `promotion` at the same local times in `newLocation`, which also replaces the old venue. */
export function relocatePromotion(
  promotion: Promotion,
  oldLocation: RestaurantLocation,
  newLocation: RestaurantLocation,
): Promotion {
  if (promotion.kind === 'happyHour') {
    return { ...promotion, endsAt: calculateEndsAt(promotion, newLocation.timeZone) };
  }
  const range =
    oldLocation.timeZone === newLocation.timeZone
      ? {}
      : convertToInstantRange(
          convertToLocalRange(promotion, oldLocation.timeZone),
          newLocation.timeZone,
        );
  const hasOldVenue = promotion.kind === 'event' && promotion.venue === oldLocation.address;
  return { ...promotion, ...range, ...(hasOldVenue && { venue: newLocation.address }) };
}

/** Lists the offers and events that `relocatePromotion` would change. */
export function listRelocatedPromotions(
  promotions: Promotion[],
  oldLocation: RestaurantLocation,
  newLocation: RestaurantLocation,
): Promotion[] {
  return promotions.filter(
    (promotion) =>
      promotion.kind !== 'happyHour' &&
      !isEqual(promotion, relocatePromotion(promotion, oldLocation, newLocation)),
  );
}
