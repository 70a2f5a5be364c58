import { applyHouseNumber } from './address';

const ADDRESS = {
  text: '14 King Street, London, 10115',
  street: 'King Street',
  streetNumber: '14',
  postalCode: '10115',
};

test.each([
  ['12a king st.', '12a King Street, London, 10115'],
  ['King Street 12-13, London', '12-13 King Street, London, 10115'],
])('replaces streetNumber with the house number in %p', (query, expected) => {
  expect(applyHouseNumber(ADDRESS, query)).toBe(expected);
});

test('does not take postalCode for a house number', () => {
  expect(applyHouseNumber(ADDRESS, 'King Street 10115')).toBe(ADDRESS.text);
});

test('returns the query if the geocoded address is in another street', () => {
  expect(applyHouseNumber(ADDRESS, '2 Queen Street')).toBe('2 Queen Street');
});

test('returns the query if streetNumber is null', () => {
  expect(applyHouseNumber({ ...ADDRESS, streetNumber: null }, '2 King Street')).toBe(
    '2 King Street',
  );
});
