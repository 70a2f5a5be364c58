import { range } from 'es-toolkit/math';
import fc from 'fast-check';

import { shiftLocalRange } from '@/src/lib/time/calendar';
import { convertToInstantRange, convertToLocalRange } from '@/src/lib/time/zoned-time';
import { zonedInstantArbitrary } from '@/test/support/arbitraries';
import { buildRecurrence } from '@/test/support/builders';
import { DAY_MS, MINUTE_MS } from '@/test/support/time';

import { getNextOccurrence } from './recurrence';

const LONDON = 'Europe/London';
const quiz = {
  startsAt: Date.parse('2027-03-25T19:00Z'),
  endsAt: Date.parse('2027-03-25T22:00Z'),
  recurrence: buildRecurrence(),
};

test.each([
  ['keeps the local time across DST', '2027-03-25T22:00Z', '2027-04-01T18:00Z'],
  ['is a later week even before this one has started', '2027-03-01T00:00Z', '2027-04-01T18:00Z'],
  ['is a week that is still running after an outage', '2027-04-15T20:59Z', '2027-04-15T18:00Z'],
  ['skips the weeks that ended during an outage', '2027-04-15T21:00Z', '2027-04-22T18:00Z'],
])('the next occurrence %s', (_description, now, expected) => {
  expect(getNextOccurrence(quiz, new Date(now), LONDON).startsAt).toBe(Date.parse(expected));
});

test.each([
  ['2027-03-31', null],
  ['2027-04-01', expect.anything()],
])('with untilDate %s, the next occurrence is %p', (untilDate, expected) => {
  expect(
    getNextOccurrence(
      { ...quiz, recurrence: buildRecurrence({ untilDate }) },
      new Date(quiz.endsAt),
      LONDON,
    ),
  ).toEqual(expected);
});

test('the week after a DST change has the original local times in every zone', () => {
  fc.assert(
    fc.property(
      zonedInstantArbitrary,
      fc.integer({ min: 1, max: 300 }),
      ({ timeZone, now }, halfHourCount) => {
        const startsAt = now.getTime() - 21 * DAY_MS;
        const firstRange = { startsAt, endsAt: startsAt + halfHourCount * 30 * MINUTE_MS };
        const localRange = convertToLocalRange(firstRange, timeZone);
        const recurrence = buildRecurrence({
          startTime: localRange.start.time,
          endTime: localRange.end.time,
        });

        const fifthRange = range(5).reduce(
          (week) => getNextOccurrence({ ...week, recurrence }, new Date(week.endsAt), timeZone),
          firstRange,
        );

        expect(convertToLocalRange(fifthRange, timeZone)).toEqual(shiftLocalRange(localRange, 35));
      },
    ),
  );
});

test('a DST gap that moves a week past midnight does not move the next one', () => {
  const timeZone = 'America/Nuuk';
  const recurrence = buildRecurrence({ startTime: '23:30', endTime: '02:00' });
  const gapRange = {
    start: { date: '2027-03-27', time: '23:30' },
    end: { date: '2027-03-28', time: '02:00' },
  };

  const nextRange = getNextOccurrence(
    { ...convertToInstantRange(gapRange, timeZone), recurrence },
    new Date(0),
    timeZone,
  );

  expect(convertToLocalRange(nextRange, timeZone)).toEqual(shiftLocalRange(gapRange, 7));
});
