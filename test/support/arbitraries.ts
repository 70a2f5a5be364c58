import fc from 'fast-check';

import { buildHappyHour } from './builders';
import { DAY_MS, MINUTE_MS } from './time';

fc.configureGlobal({ seed: 20270108, numRuns: 200 });

/**
 * Each entry is a zone and one of its DST transitions. Asia/Kolkata has no DST, but a half-hour
 * offset.
 */
const ZONE_TRANSITIONS = [
  ['Europe/London', '2027-03-28T01:00Z'],
  ['Europe/London', '2027-10-31T01:00Z'],
  ['America/New_York', '2027-03-14T07:00Z'],
  ['America/New_York', '2027-11-07T06:00Z'],
  ['America/Santiago', '2027-04-04T03:00Z'],
  ['America/Santiago', '2027-09-05T04:00Z'],
  ['Australia/Lord_Howe', '2027-04-03T15:00Z'],
  ['Asia/Kolkata', '2027-03-14T10:00Z'],
];

function formatMinuteOfDay(minute) {
  return new Date(minute * MINUTE_MS).toISOString().slice(11, 16);
}

/** Generates an instant within two days of a DST transition, in steps of 15 minutes. */
export const zonedInstantArbitrary = fc
  .tuple(fc.constantFrom(...ZONE_TRANSITIONS), fc.integer({ min: -192, max: 192 }))
  .map(([[timeZone, transition], step]) => ({
    timeZone,
    now: new Date(Date.parse(transition) + step * 15 * MINUTE_MS),
  }));

const timeArbitrary = fc.integer({ min: 0, max: 47 }).map((step) => formatMinuteOfDay(step * 30));

export const happyHourArbitrary = fc
  .record({
    weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
    startTime: timeArbitrary,
    endTime: timeArbitrary,
  })
  .filter(({ startTime, endTime }) => startTime !== endTime)
  .map(buildHappyHour);

export function formatUtcDate(now, dayOffset) {
  return new Date(now.getTime() + dayOffset * DAY_MS).toISOString().slice(0, 10);
}

export const priceArbitrary = fc.integer({ min: 0, max: 9_999_999_999 });

export const moneyArbitrary = fc.record({
  currency: fc.constantFrom(
    'USD',
    'EUR',
    'GBP',
    'CHF',
    'INR',
    'SEK',
    'CLP',
    'JPY',
    'KWD',
    'IDR',
    'XCG',
  ),
  locale: fc.constantFrom(
    'en-US',
    'en-IN',
    'de-DE',
    'de-CH',
    'fr-FR',
    'es-CL',
    'sv-SE',
    'ja-JP',
    'ar-KW',
    'bn-IN',
    'mr-IN',
    'my-MM',
    'fa-IR',
    'id-ID',
  ),
});
