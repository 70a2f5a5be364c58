import { buildRestaurant } from '@/test/support/builders';

import { listContactLinks } from './links';

test.each([
  ['202-555-0100 x12', 'tel:2025550100,12'],
  ['+44 (0)20 7946 0000', 'tel:+442079460000'],
  ['٠١٢٣٤٥٦٧', 'tel:01234567'],
])('the phone number %p links to %s', (phone, expected) => {
  expect(listContactLinks(buildRestaurant({ phone }))).toContainEqual({
    kind: 'phone',
    text: phone,
    url: expected,
  });
});
