import * as Location from 'expo-location';

import { geocoderPlaceSearch } from './place-search';

jest.mock('expo-location');

const KING_STREET = { street: 'King Street', streetNumber: '1' };
const ONTARIO = { latitude: 43, longitude: -81 };
const ENGLAND = { latitude: 51.5, longitude: 0 };

beforeEach(() => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Location.geocodeAsync.mockResolvedValue([ONTARIO, ENGLAND]);
  Location.reverseGeocodeAsync.mockImplementation(async ({ latitude }) => [
    latitude === ENGLAND.latitude
      ? { ...KING_STREET, name: '1 King Street', city: 'London', region: null, postalCode: 'W6' }
      : { ...KING_STREET, formattedAddress: '1 King St, London, ON' },
  ]);
});

test('suggestions are labelled with their address, nearest first', async () => {
  const places = await geocoderPlaceSearch.searchPlaces('1 King St', { lat: 52, lng: 1 });

  expect(places).toMatchObject([
    { address: '1 King Street, London, W6', lat: 51.5, lng: 0 },
    { address: '1 King St, London, ON', lat: 43, lng: -81 },
  ]);
});

test('a suggestion keeps the house number of the query', async () => {
  Location.reverseGeocodeAsync.mockResolvedValue([
    { ...KING_STREET, formattedAddress: '1 King St, London' },
  ]);

  expect(await geocoderPlaceSearch.searchPlaces('3 King St', null)).toMatchObject([
    { address: '3 King St, London' },
  ]);
});

test('a suggestion is labelled with the query if reverse geocoding fails', async () => {
  Location.reverseGeocodeAsync.mockRejectedValue(new Error('rate limit'));

  expect(await geocoderPlaceSearch.searchPlaces('1 King St', null)).toMatchObject([
    { address: '1 King St', lat: 43 },
  ]);
});

describe('locateDevice', () => {
  beforeEach(() => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
    Location.getCurrentPositionAsync.mockResolvedValue({ coords: { ...ENGLAND, accuracy: 20 } });
  });

  test('returns the position with its address', async () => {
    expect(await geocoderPlaceSearch.locateDevice()).toMatchObject({
      place: { lat: 51.5, address: '1 King Street, London, W6' },
    });
  });

  test('keeps the position if reverse geocoding fails', async () => {
    Location.reverseGeocodeAsync.mockRejectedValue(new Error('rate limit'));

    expect(await geocoderPlaceSearch.locateDevice()).toMatchObject({
      place: { lat: 51.5, address: '' },
    });
  });

  test.each([
    [{ granted: false }, 'denied'],
    [{ granted: true, ios: { accuracy: 'reduced' } }, 'approximate'],
    [{ granted: true, android: { accuracy: 'coarse' } }, 'approximate'],
  ])('with the permission %j returns status %p', async (permission, status) => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue(permission);

    expect(await geocoderPlaceSearch.locateDevice()).toEqual({ status });
  });

  test('returns status "inaccurate" for an accuracy above 100 m', async () => {
    Location.getCurrentPositionAsync.mockResolvedValue({ coords: { ...ENGLAND, accuracy: 101 } });

    expect(await geocoderPlaceSearch.locateDevice()).toEqual({ status: 'inaccurate' });
  });
});
