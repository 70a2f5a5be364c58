import { FieldError, UserError } from '@/src/lib/errors';
import { PROMOTION_COLLECTIONS, PROMOTION_KINDS } from '@/src/lib/promotions/kinds';
import { relocatePromotion } from '@/src/lib/promotions/relocation';
import { applyCurrentStatus } from '@/src/lib/promotions/status';
import { areFieldsEqual, assertNoConflict } from '@/src/lib/records/conflicts';
import { describeLockedCurrency, hasStoredAmounts } from '@/src/lib/restaurant/currency-lock';
import { listMissingRequirements } from '@/src/lib/restaurant/publishing';
import {
  applySpecialHoursChange,
  type SpecialHoursChange,
} from '@/src/lib/restaurant/special-hours';
import { convertToLocalDateTime } from '@/src/lib/time/zoned-time';
import type { Coordinates, ProfileFields, Restaurant } from '@/src/types/restaurant';

import { callFunction } from './callables';
import type { ApiClient } from './client';
import { readUnfinishedPromotions } from './promotions';
import { commitRestaurantWrites, commitWrites } from './transactions/commit-writes';

type ZonedProfileFields = ProfileFields & Pick<Restaurant, 'timeZone'>;

interface ProfileEdit {
  fields: ZonedProfileFields;
  baseRestaurant: Restaurant | undefined;
  shouldOverwrite: boolean;
  /** If this is true, offers and events keep their local times and move to the new address. */
  shouldRelocatePromotions: boolean;
}

function getRestaurantStatus(fields: ProfileFields): Restaurant['status'] {
  return listMissingRequirements(fields).length === 0 ? 'published' : 'draft';
}

export async function resolveTimeZone(
  client: ApiClient,
  { lat, lng }: Coordinates,
): Promise<string> {
  const { timeZone } = await callFunction(client, 'resolveTimeZone', { lat, lng });
  return timeZone;
}

export function createRestaurant(client: ApiClient, fields: ZonedProfileFields): Promise<void> {
  const id = client.restaurantId;
  return commitWrites(client, async (transaction) => {
    if (await transaction.get('restaurants', id)) {
      throw new UserError('Your restaurant is already set up.');
    }
    transaction.set('restaurants', {
      ...fields,
      id,
      ownerId: id,
      status: getRestaurantStatus(fields),
      specialHours: [],
      isPagePublic: false,
      revision: 0,
      happyHourRevision: 0,
    });
    transaction.update('owners', id, { restaurantId: id });
  });
}

/** A draft restaurant becomes published when `fields` meet all requirements. */
export function updateRestaurant(
  client: ApiClient,
  { fields, baseRestaurant, shouldOverwrite, shouldRelocatePromotions }: ProfileEdit,
): Promise<void> {
  return commitRestaurantWrites(client, async (transaction, restaurant) => {
    if (!shouldOverwrite) assertNoConflict(restaurant, baseRestaurant, fields);
    transaction.updateChangedFields('restaurants', restaurant, {
      ...fields,
      status: getRestaurantStatus(fields),
    });

    if (fields.currency !== restaurant.currency) {
      const [items, offers] = await Promise.all([
        transaction.query('menuItems'),
        readUnfinishedPromotions(transaction, ['offer']),
      ]);
      if (hasStoredAmounts(items, offers)) {
        throw new FieldError('currency', describeLockedCurrency(restaurant.currency));
      }
    }

    if (areFieldsEqual(restaurant, fields, ['address', 'timeZone'])) return;
    const kinds = shouldRelocatePromotions ? PROMOTION_KINDS : ['happyHour' as const];
    for (const promotion of await readUnfinishedPromotions(transaction, kinds)) {
      const relocatedPromotion = applyCurrentStatus(
        relocatePromotion(promotion, restaurant, fields),
        new Date(),
      );
      transaction.updateChangedFields(
        PROMOTION_COLLECTIONS[promotion.kind],
        promotion,
        relocatedPromotion,
      );
    }
  });
}

export function updateSpecialHours(client: ApiClient, change: SpecialHoursChange): Promise<void> {
  return commitRestaurantWrites(client, async (transaction, restaurant) => {
    const today = convertToLocalDateTime(new Date(), restaurant.timeZone).date;
    transaction.update('restaurants', restaurant.id, {
      specialHours: applySpecialHoursChange(restaurant.specialHours, change, today),
    });
  });
}

export function updatePageVisibility(client: ApiClient, isPagePublic: boolean): Promise<void> {
  return commitRestaurantWrites(client, async (transaction, { id }) =>
    transaction.update('restaurants', id, { isPagePublic }),
  );
}
