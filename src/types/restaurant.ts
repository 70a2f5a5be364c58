import type { Instant, LocalDate, LocalTime } from './time';

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Owner {
  id: string;
  authUid: string;
  email: string;
  createdAt: Instant;
  restaurantId: string | null;
  /** The server sets this when the deletion of the account starts. */
  isBeingDeleted: boolean;
}

/** A period whose `close` is not after `open` ends on the next day, and belongs to its starting day. */
export interface TimePeriod {
  open: LocalTime;
  close: LocalTime;
}

export interface OpeningPeriod extends TimePeriod {
  /** 0 is Sunday. */
  weekday: number;
  closed: boolean;
}

/** `periods` replace those that start from `startDate` to `endDate` inclusive. None means closed. */
export interface SpecialHours {
  startDate: LocalDate;
  endDate: LocalDate;
  periods: TimePeriod[];
  note: string;
}

export interface Restaurant {
  /** This equals the owner's uid. */
  id: string;
  ownerId: string;
  name: string;
  description: string;
  cuisineTags: string[];
  phone: string;
  /** This starts with `http://` or `https://`. */
  websiteUrl: string | null;
  address: string;
  /** `lat` and `lng` can be null only while `status` is `draft`. */
  lat: number | null;
  lng: number | null;
  placeId: string | null;
  logoUrl: string | null;
  coverUrl: string | null;
  openingHours: OpeningPeriod[];
  /** The entries are in date order and do not overlap. */
  specialHours: SpecialHours[];
  status: 'draft' | 'published';
  /** `getRestaurantPage` serves the restaurant only while this is true and `status` is `published`. */
  isPagePublic: boolean;
  /** This is an IANA name, such as `Europe/London`. */
  timeZone: string;
  /** This is an ISO 4217 code, such as `GBP`. */
  currency: string;
  /** `commitRestaurantWrites` increments this, so that concurrent transactions conflict. */
  revision: number;
  /** The security rules require an increment of this with each save of an active happy hour. */
  happyHourRevision: number;
  updatedAt: Instant;
}

export type RestaurantCalendar = Pick<Restaurant, 'openingHours' | 'specialHours' | 'timeZone'>;

export type ProfileFields = Pick<
  Restaurant,
  | 'name'
  | 'description'
  | 'cuisineTags'
  | 'phone'
  | 'websiteUrl'
  | 'currency'
  | 'address'
  | 'lat'
  | 'lng'
  | 'placeId'
  | 'logoUrl'
  | 'coverUrl'
  | 'openingHours'
>;

export interface FollowerCount {
  date: LocalDate;
  count: number;
}

export interface RestaurantStats {
  /** This equals `restaurantId`. */
  id: string;
  restaurantId: string;
  /** These are in date order, with at most one for each of the last 90 days. */
  followerCounts: FollowerCount[];
}
