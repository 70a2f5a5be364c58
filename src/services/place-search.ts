import { uniq, uniqBy } from 'es-toolkit/array';
import { withTimeout } from 'es-toolkit/promise';
import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { applyHouseNumber, type GeocodedAddress } from '@/src/lib/restaurant/address';
import { sortPointsByDistance } from '@/src/lib/restaurant/coordinates';
import type { Coordinates } from '@/src/types/restaurant';

export interface Place extends Coordinates {
  /** This is '' if no address is known for the coordinates. */
  address: string;
  placeId: string | null;
}

/** `approximate` means that precise location is off, and `inaccurate` that the signal is weak. */
export type DeviceLocation =
  { status: 'located'; place: Place } | { status: 'denied' | 'approximate' | 'inaccurate' };

export interface PlaceSearch {
  /** Lists the places nearest to `origin` first. Rejects if search is unavailable. */
  searchPlaces(query: string, origin: Coordinates | null): Promise<Place[]>;
  /** Rejects if the phone reports no position. */
  locateDevice(): Promise<DeviceLocation>;
}

const LOCATION_TIMEOUT_MS = 15_000;
const REVERSE_GEOCODE_TIMEOUT_MS = 5000;
const MAX_SUGGESTION_COUNT = 5;

const MAX_POSITION_ERROR_METERS = 100;

/** Resolves to undefined if reverse geocoding fails, because the coordinates are still usable. */
async function findAddress({ lat, lng }: Coordinates): Promise<GeocodedAddress | undefined> {
  const [parts] = await withTimeout(
    () => Location.reverseGeocodeAsync({ latitude: lat, longitude: lng }),
    REVERSE_GEOCODE_TIMEOUT_MS,
  ).catch(() => []);
  if (!parts) return undefined;
  // Only Android provides `formattedAddress`; on iOS, `name` is the street with its number.
  const { formattedAddress, name, city, region, postalCode } = parts;
  return {
    ...parts,
    text: formattedAddress ?? uniq([name, city, region, postalCode]).filter(Boolean).join(', '),
  };
}

async function geocodeQuery(query: string): Promise<Place[]> {
  const locations = await withTimeout(() => Location.geocodeAsync(query), LOCATION_TIMEOUT_MS);
  const places: Place[] = [];
  // The requests run in sequence, because iOS throttles concurrent calls of `reverseGeocodeAsync`.
  for (const { latitude: lat, longitude: lng } of locations.slice(0, MAX_SUGGESTION_COUNT)) {
    const address = await findAddress({ lat, lng });
    places.push({
      lat,
      lng,
      address: address ? applyHouseNumber(address, query) : query,
      placeId: null,
    });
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
    return sortPointsByDistance(await geocodeQuery(query), origin);
  },

  async locateDevice() {
    const { granted, ios, android } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return { status: 'denied' };
    if (ios?.accuracy === 'reduced' || android?.accuracy === 'coarse') {
      return { status: 'approximate' };
    }

    const { coords } = await withTimeout(
      () => Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }),
      LOCATION_TIMEOUT_MS,
    );
    if ((coords.accuracy ?? 0) > MAX_POSITION_ERROR_METERS) return { status: 'inaccurate' };

    const coordinates = { lat: coords.latitude, lng: coords.longitude };
    const address = await findAddress(coordinates);
    return {
      status: 'located',
      place: { ...coordinates, address: address?.text ?? '', placeId: null },
    };
  },
};
