import {
  buildEvent,
  buildFormContext,
  buildHappyHour,
  buildMenuItem,
  buildOffer,
  buildRestaurant,
} from '@/test/support/builders';

import { createDefaultMessage } from './default-message';
import { pushMessageSchema } from './message-schema';

const MONDAY_NOON = new Date('2027-01-11T12:00Z');
const TUESDAY_EVENING = {
  startsAt: Date.parse('2027-01-12T19:00Z'),
  endsAt: Date.parse('2027-01-12T22:00Z'),
};
const item = buildMenuItem({ id: 'item-1', name: 'Hummus' });

function createMessage(promotion, restaurant = buildRestaurant()) {
  return createDefaultMessage(promotion, restaurant, {
    ...buildFormContext([item]),
    now: MONDAY_NOON,
  });
}

test.each([
  ['Join us at Cedar Grill on Tue 12 Jan, 19:00–22:00.', buildEvent(TUESDAY_EVENING)],
  [
    'Join Cedar Grill at Town Hall on Tue 12 Jan, 19:00–22:00.',
    buildEvent({ ...TUESDAY_EVENING, venue: 'Town Hall' }),
  ],
  [
    '20% off the whole menu at Cedar Grill until Tue 12 Jan, 22:00.',
    buildOffer({ ...TUESDAY_EVENING, startsAt: 0 }),
  ],
  ['20% off Hummus at Cedar Grill, Mon–Fri 15:00–17:00.', buildHappyHour()],
])('creates the body %p', (expected, promotion) => {
  expect(createMessage(promotion).body).toBe(expected);
});

describe('with the longest texts', () => {
  const message = createMessage(
    buildEvent({ ...TUESDAY_EVENING, title: '🎉'.repeat(30), venue: 'v'.repeat(200) }),
    buildRestaurant({ name: 'n'.repeat(80) }),
  );

  test('the message is within the limits', () => {
    expect(pushMessageSchema.validate(message).error).toBeUndefined();
  });

  test('the body keeps the date', () => {
    expect(message.body).toMatch(/… on Tue 12 Jan, 19:00–22:00\.$/);
  });
});
