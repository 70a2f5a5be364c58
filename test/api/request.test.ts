import { normalizeError } from '@/src/api/request';
import { ConnectionError } from '@/src/lib/errors';

test.each(['cancelled', 'deadline-exceeded', 'internal', 'unavailable', 'unknown'])(
  'the Firestore code %p becomes a ConnectionError',
  (code) => {
    expect(normalizeError({ code })).toBeInstanceOf(ConnectionError);
  },
);

test('permission-denied is not a ConnectionError', () => {
  expect(normalizeError({ code: 'permission-denied' })).toEqual({ code: 'permission-denied' });
});
