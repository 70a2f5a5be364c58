import { buildEvent } from '@/test/support/builders';

import { createDefaultMessage } from './default-message';
import { pushMessageSchema } from './message-schema';

const context = {
  display: { currency: 'USD', locale: 'en-US', timeZone: 'Europe/London', uses24HourClock: true },
  now: new Date('2027-01-08T12:00Z'),
  itemsById: new Map(),
};
const message = createDefaultMessage(
  buildEvent({
    title: '🎉'.repeat(30),
    venue: 'v'.repeat(200),
    startsAt: Date.parse('2027-01-09T19:00Z'),
    endsAt: Date.parse('2027-01-09T22:00Z'),
  }),
  context,
);

test('a promotion with the longest texts gives a message within the limits', () => {
  expect(pushMessageSchema.validate(message).error).toBeUndefined();
});

test('shortening keeps the time of the promotion', () => {
  expect(message.body).toMatch(/… · Tomorrow at 19:00 until 22:00$/);
});

test('shortening does not split an emoji', () => {
  expect(message.title).toBe(`${'🎉'.repeat(24)}…`);
});
