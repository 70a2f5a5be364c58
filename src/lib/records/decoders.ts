// Each decoder reads a Firestore document or its offline copy, in any format. It supplies the
// default of each field that format 1 lacks, and replaces values that the rules cannot validate.

import { isString } from 'es-toolkit/predicate';

import { isKnownCurrency, UNKNOWN_CURRENCY } from '@/src/lib/money/currency';
import { normalizeLocalDate } from '@/src/lib/time/calendar';
import { isKnownTimeZone } from '@/src/lib/time/zoned-time';
import type { MenuCategory, MenuItem } from '@/src/types/menu';
import type { HappyHour, Offer, OfferScope, RestaurantEvent } from '@/src/types/promotion';
import type { PushLog } from '@/src/types/push';
import type { CollectionName, RecordByCollection } from '@/src/types/records';
import type { Owner, Restaurant } from '@/src/types/restaurant';

import { decodeInstants, type DocumentFields } from './encoding';
import { hasValidVariant, isHappyHourItem, isOpeningPeriod, isSpecialHours } from './value-guards';

function decodeOwner(fields: DocumentFields): Owner {
  return decodeInstants({ isBeingDeleted: false, ...fields });
}

function decodeRestaurant(fields: DocumentFields): Restaurant {
  const restaurant = decodeInstants<Restaurant>({
    revision: 0,
    specialHours: [],
    isPagePublic: false,
    description: '',
    websiteUrl: null,
    ...fields,
  });
  return {
    ...restaurant,
    cuisineTags: restaurant.cuisineTags.filter(isString),
    openingHours: restaurant.openingHours.filter(isOpeningPeriod),
    specialHours: restaurant.specialHours.filter(isSpecialHours),
    timeZone: isKnownTimeZone(restaurant.timeZone) ? restaurant.timeZone : 'UTC',
    currency: isKnownCurrency(restaurant.currency) ? restaurant.currency : UNKNOWN_CURRENCY,
  };
}

function decodeCategory(fields: DocumentFields): MenuCategory {
  return decodeInstants({ servingHours: null, ...fields });
}

function decodeMenuItem(fields: DocumentFields): MenuItem {
  const item = decodeInstants<MenuItem>({
    variant: null,
    allergens: null,
    isHidden: false,
    ...fields,
  });
  return {
    ...item,
    variant: hasValidVariant(item) ? item.variant : null,
    dietaryTags: item.dietaryTags.filter(isString),
  };
}

/** A format 1 draft without items may have lost its only item, so its scope is unknown. */
function getDefaultScope({ itemIds, status }: Offer): OfferScope | null {
  if (itemIds.length > 0) return 'items';
  return status === 'draft' ? null : 'menu';
}

function decodeOffer(fields: DocumentFields): Offer {
  const offer = decodeInstants<Offer>({ recurrence: null, ...fields });
  return {
    ...offer,
    kind: 'offer',
    scope: offer.scope ?? getDefaultScope(offer),
    itemIds: offer.itemIds.filter(isString),
  };
}

function decodeEvent(fields: DocumentFields): RestaurantEvent {
  return { ...decodeInstants<RestaurantEvent>({ recurrence: null, ...fields }), kind: 'event' };
}

function decodeHappyHour(fields: DocumentFields): HappyHour {
  const happyHour = decodeInstants<HappyHour>(fields);
  return {
    ...happyHour,
    kind: 'happyHour',
    validFrom: normalizeLocalDate(happyHour.validFrom),
    validUntil: happyHour.validUntil && normalizeLocalDate(happyHour.validUntil),
    items: happyHour.items.filter(isHappyHourItem),
  };
}

function decodePushLog(fields: DocumentFields): PushLog {
  return decodeInstants({ status: 'sent', unconfirmedCount: 0, ...fields });
}

const DECODERS: { [Name in CollectionName]: (fields: DocumentFields) => RecordByCollection[Name] } =
  {
    owners: decodeOwner,
    restaurants: decodeRestaurant,
    menuCategories: decodeCategory,
    menuItems: decodeMenuItem,
    offers: decodeOffer,
    events: decodeEvent,
    happyHours: decodeHappyHour,
    restaurantStats: decodeInstants,
    pushLogs: decodePushLog,
    scheduledPushes: decodeInstants,
  };

export function decodeRecord<TName extends CollectionName>(
  collectionName: TName,
  fields: DocumentFields,
): RecordByCollection[TName] {
  return DECODERS[collectionName](fields);
}
