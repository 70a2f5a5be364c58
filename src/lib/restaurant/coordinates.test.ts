import { parseCoordinates } from './coordinates';

test.each([
  '51.5, -0.125',
  '51.5 -0.125',
  '(51.5,-0.125)',
  '51,5; −0,125',
  '51.5° N, 0.125° W',
  `51°30'00.0"N 0°07'30.0"W`,
  '51°30′0″N 0°7′30″W',
])('reads %s', (text) => {
  expect(parseCoordinates(text)).toEqual({ lat: 51.5, lng: -0.125 });
});

test.each(['', '51.5', '51,5', '91.0, 0.0', '0.0, 181.0', `51°99'N 0°7'W`, 'London'])(
  'returns null for %p',
  (text) => {
    expect(parseCoordinates(text)).toBeNull();
  },
);
