import { DAY_MS } from '@/test/support/time';

import { getRestorableValues } from './drafts';

const changedValues = {
  name: 'Soup',
  image: { uri: 'https://images.example.com/1', isUploaded: true },
};
const draft = { values: changedValues, recordId: 'item-1', createdAt: 0 };

test('a recent draft keeps its image', () => {
  expect(getRestorableValues(draft, new Date(28 * DAY_MS))).toEqual(changedValues);
});

test('a draft loses an image that the daily job may have deleted', () => {
  expect(getRestorableValues(draft, new Date(30 * DAY_MS))).toEqual({ name: 'Soup' });
});
