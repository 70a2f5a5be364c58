import fc from 'fast-check';

import { zonedInstantArbitrary } from '@/test/support/arbitraries';

import { convertToInstant, convertToLocalDateTime } from './zoned-time';

test('a local time is converted in the given zone, not the zone of the device', () => {
  expect(convertToInstant({ date: '2027-05-01', time: '23:00' }, 'Asia/Kolkata')).toBe(
    Date.parse('2027-05-01T17:30Z'),
  );
});

test('a time that DST skips moves forward by the gap', () => {
  const instant = convertToInstant({ date: '2027-03-28', time: '01:30' }, 'Europe/London');

  expect(convertToLocalDateTime(instant, 'Europe/London').time).toBe('02:30');
});

test.each([
  ['first', '2027-10-31T00:30Z'],
  ['last', '2027-10-31T01:30Z'],
])('the %s occurrence of a time that DST repeats is %s', (occurrence, expected) => {
  const local = { date: '2027-10-31', time: '01:30' };

  expect(convertToInstant(local, 'Europe/London', occurrence)).toBe(Date.parse(expected));
});

test('an instant is one of the occurrences of its local time', () => {
  fc.assert(
    fc.property(zonedInstantArbitrary, ({ now, timeZone }) => {
      const local = convertToLocalDateTime(now, timeZone);
      const instants = ['first', 'last'].map((occurrence) =>
        convertToInstant(local, timeZone, occurrence),
      );

      expect(instants).toContain(now.getTime());
    }),
  );
});

test('an unknown zone is an error, not a wrong time', () => {
  expect(() => convertToLocalDateTime(0, 'Mars/Olympus')).toThrow(
    'Unsupported timeZone "Mars/Olympus"',
  );
});
