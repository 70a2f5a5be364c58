import { range } from 'es-toolkit/math';

import { ConflictError } from '@/src/lib/errors';
import { addLocalDays } from '@/src/lib/time/calendar';
import { buildSpecialHours, DISPLAY_SETTINGS } from '@/test/support/builders';

import { describePeriods } from './opening-hours';
import { applySpecialHoursChange, planDateChange, truncatePeriods } from './special-hours';

const TODAY = '2027-01-08';
const closure = buildSpecialHours('2027-02-01', '2027-02-03');
const edit = { removedEntries: [closure], addedEntries: [{ ...closure, note: 'Refit' }] };

describe('applySpecialHoursChange', () => {
  const addClosure = (storedEntries) =>
    applySpecialHoursChange(storedEntries, { removedEntries: [], addedEntries: [closure] }, TODAY);

  test('is idempotent', () => {
    expect(applySpecialHoursChange(edit.addedEntries, edit, TODAY)).toEqual(edit.addedEntries);
  });

  test('throws a ConflictError if another device has changed the entry', () => {
    expect(() => applySpecialHoursChange([{ ...closure, note: 'Holiday' }], edit, TODAY)).toThrow(
      ConflictError,
    );
  });

  test('names an overlapping entry', () => {
    expect(() => addClosure([buildSpecialHours('2027-02-03')])).toThrow(
      'special hours for Wed 3 Feb',
    );
  });

  test('drops the entries that ended before yesterday', () => {
    const yesterday = buildSpecialHours('2027-01-07');

    expect(addClosure([buildSpecialHours('2027-01-06'), yesterday])).toEqual([yesterday, closure]);
  });

  test('rejects a 51st entry', () => {
    expect(() =>
      addClosure(range(50).map((index) => buildSpecialHours(addLocalDays('2027-03-01', index)))),
    ).toThrow('up to 50');
  });
});

test('planDateChange keeps the other dates of an entry', () => {
  const entry = buildSpecialHours('2027-01-07', '2027-01-10', '12:00-15:00');

  expect(planDateChange([entry], TODAY, []).addedEntries).toEqual([
    { ...entry, endDate: '2027-01-07' },
    buildSpecialHours(TODAY),
    { ...entry, startDate: '2027-01-09' },
  ]);
});

describe('truncatePeriods', () => {
  const { periods } = buildSpecialHours(TODAY, TODAY, '12:00-15:00', '18:00-02:00');

  test.each([
    ['14:00', '12:00–14:00'],
    ['16:00', '12:00–15:00'],
    ['00:30', '12:00–15:00, 18:00–00:30'],
  ])('at %s gives %s', (closingTime, expected) => {
    expect(describePeriods(truncatePeriods(periods, closingTime), DISPLAY_SETTINGS)).toBe(expected);
  });

  test.each(['02:00', '09:00'])('rejects %s', (closingTime) => {
    expect(() => truncatePeriods(periods, closingTime)).toThrow('within today’s opening hours');
  });
});
