import { buildFormContext, buildMenuItem } from '@/test/support/builders';
import { getValidationErrors } from '@/test/support/validation';

import { createSharedEntry } from './happy-hour-entry';
import { happyHourForm } from './happy-hour-form';

const [burger, pasta] = [buildMenuItem(), buildMenuItem()];
const formContext = buildFormContext([burger, pasta]);

function buildValues(overrides) {
  return {
    ...happyHourForm.createEmptyValues(formContext, new Date()),
    title: 'Early bird',
    entries: [createSharedEntry(burger.id)],
    ...overrides,
  };
}

test('20% on all items with one 10% exception reopens with sharedPercent 20', () => {
  const entries = [
    { itemId: burger.id, mode: 'percent', value: '10' },
    createSharedEntry(pasta.id),
  ];

  const fields = happyHourForm.buildFields(
    buildValues({ sharedPercent: '20', entries }),
    formContext,
  );

  expect(happyHourForm.createValues(fields, formContext).sharedPercent).toBe('20');
});

test('rejects a sharedPercent above 90', () => {
  expect(
    getValidationErrors(
      happyHourForm.createSchema(formContext),
      buildValues({ sharedPercent: '91' }),
    ),
  ).toEqual({
    sharedPercent: 'Enter a whole number from 1 to 90',
  });
});
