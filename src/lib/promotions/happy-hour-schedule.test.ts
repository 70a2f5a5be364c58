import { range } from 'es-toolkit/math';
import fc from 'fast-check';

import {
  formatUtcDate,
  happyHourArbitrary,
  zonedInstantArbitrary,
} from '@/test/support/arbitraries';
import { buildHappyHour, buildRestaurant, buildSpecialHours } from '@/test/support/builders';

import {
  calculateEndsAt,
  findNextStart,
  findOverlappingHappyHour,
  isHappyHourRunning,
} from './happy-hour-schedule';

const LONDON = 'Europe/London';
const saturdayNight = buildHappyHour({ weekdays: [6], startTime: '22:00', endTime: '02:00' });

const getSlot = (time) => Number(time.slice(0, 2)) * 2 + Math.floor(Number(time.slice(3)) / 30);

/**
 * Lists the half hours of the week that a happy hour covers, as a reference for the overlap check.
 */
function listWeekSlots({ weekdays, startTime, endTime }) {
  const endSlot = getSlot(endTime) + (endTime < startTime ? 48 : 0);
  return weekdays.flatMap((weekday) =>
    range(getSlot(startTime), endSlot).map((slot) => (weekday * 48 + slot) % (7 * 48)),
  );
}

function getWeekSlot(now, timeZone) {
  const [date, time] = now.toLocaleString('sv-SE', { timeZone }).split(' ');
  return new Date(date).getUTCDay() * 48 + getSlot(time.slice(0, 5));
}

describe('isHappyHourRunning', () => {
  test.each([
    ['2027-01-09T21:59:59Z', false],
    ['2027-01-09T22:00:00Z', true],
    ['2027-01-09T23:59:30Z', true],
    ['2027-01-10T00:00:00Z', true],
    ['2027-01-10T02:00:00Z', false],
    ['2027-01-09T01:00:00Z', false],
  ])('Saturday 22:00–02:00 at %s is %p', (isoText, expected) => {
    expect(isHappyHourRunning(saturdayNight, new Date(isoText), LONDON)).toBe(expected);
  });

  test('the last valid day keeps its hours after midnight', () => {
    const happyHour = { ...saturdayNight, validUntil: '2027-01-09' };

    expect(isHappyHourRunning(happyHour, new Date('2027-01-10T01:00Z'), LONDON)).toBe(true);
  });

  test('returns false for an overnight window that starts before validFrom', () => {
    const happyHour = { ...saturdayNight, validFrom: '2027-01-10' };

    expect(isHappyHourRunning(happyHour, new Date('2027-01-10T01:00Z'), LONDON)).toBe(false);
  });

  test.each(['draft', 'paused', 'ended'])('a %s record never runs', (status) => {
    expect(
      isHappyHourRunning({ ...saturdayNight, status }, new Date('2027-01-09T23:00Z'), LONDON),
    ).toBe(false);
  });

  test('follows the wall clock of the restaurant around DST changes', () => {
    fc.assert(
      fc.property(happyHourArbitrary, zonedInstantArbitrary, (happyHour, { now, timeZone }) => {
        const expected = listWeekSlots(happyHour).includes(getWeekSlot(now, timeZone));

        expect(isHappyHourRunning(happyHour, now, timeZone)).toBe(expected);
      }),
    );
  });
});

describe('findOverlappingHappyHour', () => {
  const sundayMorning = buildHappyHour({ weekdays: [0], startTime: '01:00', endTime: '03:00' });

  test('Saturday night conflicts with the early hours of Sunday', () => {
    expect(findOverlappingHappyHour(sundayMorning, [saturdayNight])).toBe(saturdayNight);
  });

  test('returns undefined when startTime equals the other endTime', () => {
    expect(
      findOverlappingHappyHour({ ...sundayMorning, startTime: '02:00' }, [saturdayNight]),
    ).toBeUndefined();
  });

  test('a record does not conflict with itself', () => {
    expect(findOverlappingHappyHour(saturdayNight, [saturdayNight])).toBeUndefined();
  });

  test.each(['draft', 'paused', 'ended'])('a %s record never conflicts', (status) => {
    expect(findOverlappingHappyHour(sundayMorning, [{ ...saturdayNight, status }])).toBeUndefined();
    expect(findOverlappingHappyHour({ ...sundayMorning, status }, [saturdayNight])).toBeUndefined();
  });

  test('two records conflict exactly when they share a half hour of the week', () => {
    fc.assert(
      fc.property(happyHourArbitrary, happyHourArbitrary, (candidate, existing) => {
        const existingSlots = listWeekSlots(existing);
        const isShared = listWeekSlots(candidate).some((slot) => existingSlots.includes(slot));

        expect(findOverlappingHappyHour(candidate, [existing])).toBe(
          isShared ? existing : undefined,
        );
      }),
    );
  });
});

describe('calculateEndsAt', () => {
  test('is the end of the last window that starts by validUntil', () => {
    expect(calculateEndsAt({ ...saturdayNight, validUntil: '2027-01-13' }, LONDON)).toBe(
      Date.parse('2027-01-10T02:00Z'),
    );
  });

  test('has not passed while the happy hour is running', () => {
    fc.assert(
      fc.property(
        happyHourArbitrary,
        zonedInstantArbitrary,
        fc.integer({ min: -1, max: 1 }),
        (schedule, { now, timeZone }, dayOffset) => {
          const happyHour = { ...schedule, validUntil: formatUtcDate(now, dayOffset) };
          fc.pre(isHappyHourRunning(happyHour, now, timeZone));

          expect(calculateEndsAt(happyHour, timeZone)).toBeGreaterThan(now.getTime());
        },
      ),
    );
  });
});

describe('findNextStart', () => {
  const now = new Date('2027-01-09T22:30Z');

  test.each([
    [{}, '2027-01-16T22:00Z'],
    [{ validFrom: '2027-06-01' }, '2027-06-05T21:00Z'],
  ])('with %j is %s', (overrides, expected) => {
    expect(findNextStart({ ...saturdayNight, ...overrides }, now, buildRestaurant())).toBe(
      Date.parse(expected),
    );
  });

  test('is undefined after the last start', () => {
    expect(
      findNextStart({ ...saturdayNight, validUntil: '2027-01-15' }, now, buildRestaurant()),
    ).toBeUndefined();
  });

  test('skips the dates of a closure', () => {
    const restaurant = buildRestaurant({
      specialHours: [buildSpecialHours('2027-01-10', '2027-01-25')],
    });

    expect(findNextStart(saturdayNight, now, restaurant)).toBe(Date.parse('2027-01-30T22:00Z'));
  });
});
