import type { MenuCategory, MenuItem } from './menu';
import type { HappyHour, Offer, RestaurantEvent } from './promotion';
import type { PushLog, ScheduledPush } from './push';
import type { Owner, Restaurant, RestaurantStats } from './restaurant';

/** Every document also stores its own id in the `id` field. */
export interface RecordByCollection {
  owners: Owner;
  restaurants: Restaurant;
  menuCategories: MenuCategory;
  menuItems: MenuItem;
  offers: Offer;
  events: RestaurantEvent;
  happyHours: HappyHour;
  restaurantStats: RestaurantStats;
  pushLogs: PushLog;
  scheduledPushes: ScheduledPush;
}

export type CollectionName = keyof RecordByCollection;
