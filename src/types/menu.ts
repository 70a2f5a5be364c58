import type { Instant, WeeklySchedule } from './time';

export interface MenuCategory {
  id: string;
  restaurantId: string;
  name: string;
  /** This is null if the category is always served. */
  servingHours: WeeklySchedule | null;
  sortOrder: number;
}

export type Allergen =
  | 'celery'
  | 'crustaceans'
  | 'eggs'
  | 'fish'
  | 'gluten'
  | 'lupin'
  | 'milk'
  | 'molluscs'
  | 'mustard'
  | 'peanuts'
  | 'sesame'
  | 'soy'
  | 'sulphites'
  | 'tree-nuts'
  | 'wheat';

/** The items that share a `groupId` are the sizes of one dish, each named `groupName (label)`. */
export interface Variant {
  groupId: string;
  groupName: string;
  label: string;
}

export interface MenuItem {
  id: string;
  restaurantId: string;
  categoryId: string;
  name: string;
  variant: Variant | null;
  description: string;
  /** This is in the minor unit of `currency`. */
  priceCents: number;
  currency: string;
  imageUrl: string | null;
  dietaryTags: string[];
  /** Null means that the allergens are not stated, and an empty list that there are none. */
  allergens: Allergen[] | null;
  available: boolean;
  /** The status job sets `available` to true at this instant. */
  availableAt: Instant | null;
  /** A hidden item has `available` false, but does not count as sold out. */
  isHidden: boolean;
  sortOrder: number;
  updatedAt: Instant;
}

export type Availability = Pick<MenuItem, 'available' | 'availableAt' | 'isHidden'>;

/** The server sets `updatedAt`. */
export type NewMenuItem = Omit<MenuItem, 'updatedAt'>;

/** A dish is one row of the menu: an item without a variant, or all sizes of a group. */
export interface Dish {
  /** This is the `groupId` of the sizes, or the id of the only item. */
  id: string;
  name: string;
  items: [MenuItem, ...MenuItem[]];
}

export interface Menu {
  categories: MenuCategory[];
  items: MenuItem[];
}

export interface MenuItemUpdate {
  id: string;
  changes: Partial<NewMenuItem>;
  /** If this is set, the update fails when the stored item differs from it in a field of `changes`. */
  baseItem?: NewMenuItem;
}

export interface OrderUpdate {
  id: string;
  changes: { sortOrder: number };
}

/** `commitMenuChange` applies all of these writes or none. */
export interface MenuChange {
  newCategories?: MenuCategory[];
  deletedCategoryIds?: string[];
  newItems?: NewMenuItem[];
  itemUpdates?: MenuItemUpdate[];
  deletedItemIds?: string[];
  /** The change fails if this group has a stored size that the change neither updates nor deletes. */
  replacedGroupId?: string;
  /** This replaces another device's version of the items, where the default is a `ConflictError`. */
  shouldOverwrite?: boolean;
}

export interface Worksheet {
  name: string;
  rows: string[][];
}
