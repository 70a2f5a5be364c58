import * as Location from 'expo-location';

import { geocoderPlaceSearch } from './place-search';

jest.mock('expo-location');

const ONTARIO = { latitude: 43, longitude: -81 };
const ENGLAND = { latitude: 51.5, longitude: 0 };

beforeEach(() => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Location.geocodeAsync.mockResolvedValue([ONTARIO, ENGLAND]);
  Location.reverseGeocodeAsync.mockImplementation(async ({ latitude }) => [
    latitude === ENGLAND.latitude
      ? { name: '1 King Street', city: 'London', region: null, postalCode: 'W6' }
      : { formattedAddress: '1 King St, London, ON' },
  ]);
});

test('suggestions are labelled with their address, nearest first', async () => {
  const places = await geocoderPlaceSearch.searchPlaces('1 King St', { lat: 52, lng: 1 });

  expect(places).toMatchObject([
    { address: '1 King Street, London, W6', lat: 51.5, lng: 0 },
    { address: '1 King St, London, ON', lat: 43, lng: -81 },
  ]);
});

test.each([
  [true, expect.objectContaining({ address: '1 King Street, London, W6' })],
  [false, null],
])('with the permission granted %p, the device location is %p', async (granted, expected) => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted });
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: ENGLAND });

  expect(await geocoderPlaceSearch.locateDevice()).toEqual(expected);
});
