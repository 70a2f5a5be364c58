import { buildRestaurant } from '@/test/support/builders';
import { getValidationErrors } from '@/test/support/validation';

import { createEmptyProfileValues, createProfileSchema, createProfileValues } from './profile-form';

function validateProfile(overrides) {
  return getValidationErrors(createProfileSchema(true), {
    ...createProfileValues(buildRestaurant()),
    ...overrides,
  });
}

test.each(['202-555-0100 x12', '(202) 555 0100, ext. 12', '+44 20 7946 0000'])(
  'accepts the phone number %p',
  (phone) => {
    expect(validateProfile({ phone })).toEqual({});
  },
);

test.each([
  [{ name: 'C' }, { name: 'Use at least 2 characters' }],
  [{ phone: 'call us' }, { phone: 'Enter a phone number diners can call' }],
  [{ logo: null }, { cover: 'Keep a logo or a cover photo to stay published' }],
])('a published restaurant with %j has the errors %j', (overrides, expected) => {
  expect(validateProfile(overrides)).toEqual(expected);
});

test('XCG is the default currency on a phone that uses it', () => {
  expect(createEmptyProfileValues('XCG').currency).toBe('XCG');
});
