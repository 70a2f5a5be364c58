import type { Instant, LocalTime } from './time';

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
}

/** A period with `close` before `open` runs past midnight and belongs to the starting weekday. */
export interface OpeningPeriod {
  /** 0 is Sunday. */
  weekday: number;
  open: LocalTime;
  close: LocalTime;
  closed: boolean;
}

export interface Restaurant {
  /** Equal to the owner's uid. */
  id: string;
  ownerId: string;
  name: string;
  cuisineTags: string[];
  phone: string;
  address: string;
  /** Null only while `status` is `draft`, as is `lng`. */
  lat: number | null;
  lng: number | null;
  placeId: string | null;
  logoUrl: string | null;
  coverUrl: string | null;
  openingHours: OpeningPeriod[];
  status: 'draft' | 'published';
  /** IANA name. */
  timeZone: string;
  /** ISO 4217 code. */
  currency: string;
  /** Incremented by each happy-hour save, so that concurrent saves conflict. */
  happyHourRevision: number;
  updatedAt: Instant;
}

/** The fields that the profile form sets. */
export type ProfileFields = Omit<
  Restaurant,
  'id' | 'ownerId' | 'status' | 'timeZone' | 'happyHourRevision' | 'updatedAt'
>;
