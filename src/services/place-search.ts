import { uniqBy } from 'es-toolkit/array';
import { withTimeout } from 'es-toolkit/promise';
import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { sortByDistance } from '@/src/lib/restaurant/coordinates';
import type { Coordinates } from '@/src/types/restaurant';

export interface Place extends Coordinates {
  /** Empty if no address is known for the coordinates. */
  address: string;
  placeId: string | null;
}

export interface PlaceSearch {
  /** Lists the places nearest to `origin` first. Rejects if search is unavailable. */
  searchPlaces(query: string, origin: Coordinates | null): Promise<Place[]>;
  /** Resolves to null if the owner denies the location permission. */
  locateDevice(): Promise<Place | null>;
}

const TIMEOUT_MS = 15_000;
const MAX_SUGGESTION_COUNT = 5;

function formatAddress(parts: Location.LocationGeocodedAddress): string {
  // Only Android provides formattedAddress. On iOS, name is the street with its number.
  const { formattedAddress, name, city, region, postalCode } = parts;
  return (
    formattedAddress ?? [...new Set([name, city, region, postalCode])].filter(Boolean).join(', ')
  );
}

async function describeLocation({
  latitude,
  longitude,
}: Pick<Location.LocationGeocodedLocation, 'latitude' | 'longitude'>): Promise<Place> {
  const [parts] = await Location.reverseGeocodeAsync({ latitude, longitude });
  return {
    lat: latitude,
    lng: longitude,
    address: parts ? formatAddress(parts) : '',
    placeId: null,
  };
}

async function geocodeQuery(query: string): Promise<Place[]> {
  const locations = await Location.geocodeAsync(query);
  const places: Place[] = [];
  // In sequence, because iOS throttles concurrent geocoding requests.
  for (const location of locations.slice(0, MAX_SUGGESTION_COUNT)) {
    const place = await describeLocation(location);
    places.push({ ...place, address: place.address || query });
  }
  return uniqBy(places, ({ address }) => address);
}

async function requestPermissionOnce(): Promise<void> {
  const { status } = await Location.getForegroundPermissionsAsync();
  if (status === 'undetermined') await Location.requestForegroundPermissionsAsync();
}

/** Uses the phone's own geocoder, which on Android needs the location permission. */
export const geocoderPlaceSearch: PlaceSearch = {
  async searchPlaces(query, origin) {
    if (Platform.OS === 'android') await requestPermissionOnce();
    return sortByDistance(await withTimeout(() => geocodeQuery(query), TIMEOUT_MS), origin);
  },

  async locateDevice() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return null;
    return withTimeout(async () => {
      const position = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
      return describeLocation(position.coords);
    }, TIMEOUT_MS);
  },
};
