import { sortPointsByDistance } from '@/src/lib/restaurant/coordinates';
import { normalizeSearchText } from '@/src/lib/text';
import type { Place, PlaceSearch } from '@/src/services/place-search';

const DEVICE_PLACE: Place = {
  placeId: 'london',
  address: '12 Market Street, London',
  lat: 51.5136,
  lng: -0.1365,
};

const PLACES: Place[] = [
  {
    placeId: 'san-francisco',
    address: '580 Market Street, San Francisco',
    lat: 37.7897,
    lng: -122.4011,
  },
  { placeId: 'new-york', address: '41 Orchard Street, New York', lat: 40.7162, lng: -73.9914 },
  { placeId: 'kolkata', address: '18 Park Street, Kolkata', lat: 22.5535, lng: 88.3521 },
  { placeId: 'berlin', address: 'Torstraße 96, Berlin', lat: 52.5293, lng: 13.4048 },
  { placeId: 'sydney', address: '7 Crown Street, Sydney', lat: -33.8731, lng: 151.2163 },
  DEVICE_PLACE,
];

/** Finds the fixed addresses that contain any word of the query. */
export const fakePlaceSearch: PlaceSearch = {
  async searchPlaces(query, origin) {
    const words = normalizeSearchText(query).split(' ');
    const matches = PLACES.filter(({ address }) =>
      words.some((word) => normalizeSearchText(address).includes(word)),
    );
    return sortPointsByDistance(matches, origin);
  },
  locateDevice: async () => ({ status: 'located', place: DEVICE_PLACE }),
};
