import type { Instant } from './time';

export interface MenuCategory {
  id: string;
  restaurantId: string;
  name: string;
  sortOrder: number;
}

export interface MenuItem {
  id: string;
  restaurantId: string;
  categoryId: string;
  name: string;
  description: string;
  /** This is in the minor unit of `currency`. */
  priceCents: number;
  currency: string;
  imageUrl: string | null;
  dietaryTags: string[];
  available: boolean;
  /** The status job sets `available` to true at this instant. */
  availableAt: Instant | null;
  sortOrder: number;
  updatedAt: Instant;
}

export type MenuItemFields = Pick<
  MenuItem,
  'categoryId' | 'name' | 'description' | 'priceCents' | 'imageUrl' | 'dietaryTags' | 'available'
>;

/** The server sets `updatedAt`. */
export type NewMenuItem = Omit<MenuItem, 'updatedAt'>;

export interface MenuItemUpdate {
  id: string;
  changes: Partial<MenuItemFields & Pick<MenuItem, 'sortOrder' | 'availableAt'>>;
  /** If this is set, the update fails when the stored item differs from it in a field of `changes`. */
  baseItem?: MenuItem;
}

export interface OrderUpdate {
  id: string;
  changes: { sortOrder: number };
}

export interface Menu {
  categories: MenuCategory[];
  items: MenuItem[];
}

/** `commitMenuChange` applies all of these writes or none. */
export interface MenuChange {
  newCategories?: MenuCategory[];
  deletedCategoryIds?: string[];
  newItems?: NewMenuItem[];
  itemUpdates?: MenuItemUpdate[];
  deletedItemIds?: string[];
  /** This replaces another device's version of the items, where the default is a `ConflictError`. */
  shouldOverwrite?: boolean;
}
