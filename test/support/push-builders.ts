import { randomUUID } from 'node:crypto';

import { HOUR_MS } from './time';

export const DEFAULT_RESTAURANT_ID = 'restaurant-1';

const PUSH_FIELDS = {
  restaurantId: DEFAULT_RESTAURANT_ID,
  sourceType: 'offer',
  sourceId: 'offer-1',
  title: 'Lunch deal',
  body: '20% off until Friday',
};

export function buildPushLog(overrides = {}) {
  return {
    ...PUSH_FIELDS,
    id: randomUUID(),
    status: 'sent',
    sentCount: 10,
    failedCount: 0,
    unconfirmedCount: 0,
    sentAt: Date.now() - HOUR_MS,
    ...overrides,
  };
}

/** `backend.addRecords` derives the stored `id` from `requestId`, as `schedulePush` does. */
export function buildScheduledPush(overrides = {}) {
  const requestId = randomUUID();
  return {
    ...PUSH_FIELDS,
    id: requestId,
    requestId,
    title: 'Reminder',
    sendAt: Date.now() + HOUR_MS,
    status: 'scheduled',
    failureReason: null,
    ...overrides,
  };
}

export function buildFollower({
  restaurantId = DEFAULT_RESTAURANT_ID,
  dinerId = randomUUID(),
  ...overrides
} = {}) {
  const id = `${restaurantId}_${dinerId}`;
  return { id, restaurantId, pushToken: `token-${dinerId}`, createdAt: Date.now(), ...overrides };
}
