import { range } from 'es-toolkit/math';
import * as logger from 'firebase-functions/logger';

import { TOKENS_PER_BATCH } from '@/functions/src/pushes/deliver-push';
import { PushRejectedError } from '@/functions/src/pushes/push-sender';
import { getPushStatus } from '@/functions/src/pushes/push-status';
import { sendPush } from '@/functions/src/pushes/send-push';
import { buildEvent, buildHappyHour, buildOffer } from '@/test/support/builders';
import { createDeferred } from '@/test/support/deferred';
import { createFakePushSender } from '@/test/support/fake-push-sender';
import { backend } from '@/test/support/isolated-backend';
import { buildFollower, buildPushLog } from '@/test/support/push-builders';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/test/support/time';

jest.mock('firebase-functions/logger');

const now = new Date();
const buildFollowers = (...tokens) => tokens.map((pushToken) => buildFollower({ pushToken }));
const buildLogs = (...ageMs) => ageMs.map((age) => buildPushLog({ sentAt: now.getTime() - age }));

async function setUpPush({
  offer = buildOffer(),
  pushSender = createFakePushSender(),
  ...records
} = {}) {
  const account = await backend.seedAccount({
    offers: [offer],
    followers: buildFollowers('A'),
    ...records,
  });
  const request = {
    requestId: 'request-1',
    sourceType: 'offer',
    sourceId: offer.id,
    title: 'Title',
    body: 'Body',
  };
  const services = { db: backend.db, pushSender };
  return {
    account,
    offer,
    pushSender,
    services,
    sendRequest: (overrides) => sendPush(services, account.uid, { ...request, ...overrides }, now),
  };
}

test('returns and logs the sent and failed counts', async () => {
  const { account, sendRequest } = await setUpPush({
    followers: buildFollowers('A', 'B', 'C'),
    pushSender: createFakePushSender(['C']),
  });

  expect(await sendRequest()).toEqual({ sent: 2, failed: 1 });
  expect(await backend.listRecords('pushLogs', account)).toMatchObject([
    { title: 'Title', body: 'Body', sentCount: 2, failedCount: 1, sentAt: now.getTime() },
  ]);
});

test('sets pushedAt on the promotion', async () => {
  const { offer, sendRequest } = await setUpPush();

  await sendRequest();

  expect(await backend.getRecord('offers', offer.id)).toMatchObject({ pushedAt: now.getTime() });
});

test('a token that two followers share gets one message', async () => {
  const { pushSender, sendRequest } = await setUpPush({ followers: buildFollowers('A', 'A', 'B') });

  await sendRequest();

  expect(pushSender.messages.map(({ token }) => token).sort()).toEqual(['A', 'B']);
});

describe('a repeated requestId', () => {
  async function sendRequestTwice() {
    const push = await setUpPush();
    await push.sendRequest();
    return { ...push, secondResult: await push.sendRequest() };
  }

  test('returns the first result', async () => {
    expect((await sendRequestTwice()).secondResult).toEqual({ sent: 1, failed: 0 });
  });

  test('sends no second message', async () => {
    expect((await sendRequestTwice()).pushSender.messages).toHaveLength(1);
  });

  test('takes no second quota slot', async () => {
    const { services, account } = await sendRequestTwice();

    expect(await getPushStatus(services, account.uid, now)).toMatchObject({ remainingCount: 2 });
  });
});

test('of 20 concurrent calls, exactly 3 succeed', async () => {
  const { pushSender, sendRequest } = await setUpPush();

  const results = await Promise.allSettled(
    range(20).map((index) => sendRequest({ requestId: `request-${index}` })),
  );

  expect(pushSender.messages).toHaveLength(3);
  expect(results.filter(({ reason }) => reason?.code === 'resource-exhausted')).toHaveLength(17);
});

test('a push that is 24 hours old does not count toward the limit', async () => {
  const { sendRequest } = await setUpPush({ pushLogs: buildLogs(HOUR_MS, 2 * HOUR_MS, DAY_MS) });

  expect(await sendRequest()).toEqual({ sent: 1, failed: 0 });
});

test('at the limit, the status gives the time of the next free slot', async () => {
  const { account, services } = await setUpPush({
    pushLogs: buildLogs(HOUR_MS, 2 * HOUR_MS, 20 * HOUR_MS),
  });

  expect(await getPushStatus(services, account.uid, now)).toMatchObject({
    remainingCount: 0,
    nextSlotAt: now.getTime() + 4 * HOUR_MS,
  });
});

test('getPushStatus returns isGatewayConfigured false when pushSender is null', async () => {
  const { account, services } = await setUpPush({ pushSender: null });

  expect(await getPushStatus(services, account.uid, now)).toMatchObject({
    isGatewayConfigured: false,
  });
});

test.each([
  ['a draft', { offer: buildOffer({ status: 'draft' }) }, 'promotion-not-pushable'],
  [
    'an ended offer stored as active',
    { offer: buildOffer({ endsAt: now.getTime() - MINUTE_MS }) },
    'promotion-not-pushable',
  ],
  ['no followers', { followers: [] }, 'no-followers'],
  ['no gateway', { pushSender: null }, 'gateway-not-configured'],
  ['a draft restaurant', { restaurant: { status: 'draft' } }, 'restaurant-not-published'],
])('rejects a push with %s without creating a log', async (_description, options, reason) => {
  const { account, sendRequest } = await setUpPush(options);

  await expect(sendRequest()).rejects.toMatchObject({ details: { reason } });
  expect(await backend.listRecords('pushLogs', account)).toEqual([]);
});

test.each([
  { promotion: buildEvent({ status: 'upcoming' }), expected: 'fulfilled' },
  { promotion: buildEvent({ status: 'cancelled' }), expected: 'rejected' },
  { promotion: buildEvent({ status: 'live', startsAt: 0 }), expected: 'rejected' },
  { promotion: buildHappyHour({ status: 'active' }), expected: 'fulfilled' },
  { promotion: buildHappyHour({ status: 'paused' }), expected: 'rejected' },
])(
  'a push for a $promotion.kind with status $promotion.status is $expected',
  async ({ promotion, expected }) => {
    const sourceType = promotion.kind;
    const { sendRequest } = await setUpPush({ [`${sourceType}s`]: [promotion] });

    const [result] = await Promise.allSettled([
      sendRequest({ sourceType, sourceId: promotion.id }),
    ]);

    expect(result.status).toBe(expected);
  },
);

test('a batch that the sender rejects counts as failed', async () => {
  const pushSender = { send: jest.fn().mockRejectedValue(new Error('timeout')) };
  const { sendRequest } = await setUpPush({ followers: buildFollowers('A', 'B'), pushSender });

  expect(await sendRequest()).toEqual({ sent: 0, failed: 2 });
});

describe('a push that the gateway rejects', () => {
  async function sendRejectedPush() {
    const push = await setUpPush({
      pushSender: { send: jest.fn().mockRejectedValue(new PushRejectedError('HTTP 503')) },
    });
    await push.sendRequest();
    return push;
  }

  test('uses no quota', async () => {
    const { account, services } = await sendRejectedPush();

    expect(await getPushStatus(services, account.uid, now)).toMatchObject({ remainingCount: 3 });
  });

  test('leaves pushedAt unchanged', async () => {
    const { offer } = await sendRejectedPush();

    expect(await backend.getRecord('offers', offer.id)).toMatchObject({ pushedAt: null });
  });

  test('is logged with its restaurantId and pushLogId', async () => {
    const { uid } = (await sendRejectedPush()).account;

    expect(logger.warn).toHaveBeenLastCalledWith(expect.any(String), {
      restaurantId: uid,
      pushLogId: `${uid}_request-1`,
    });
  });
});

test('a batch that times out is stored in unconfirmedCount', async () => {
  const { account, sendRequest } = await setUpPush({
    pushSender: { send: jest.fn().mockRejectedValue(new Error('timeout')) },
  });

  await sendRequest();

  expect(await backend.listRecords('pushLogs', account)).toMatchObject([
    { status: 'sent', unconfirmedCount: 1 },
  ]);
});

test('the log has the counts of finished batches while another is pending', async () => {
  const lastBatch = createDeferred();
  const send = async (tokens) =>
    tokens.length === 1 ? lastBatch.promise : { sent: tokens.length, failed: 0 };
  const { account, sendRequest } = await setUpPush({
    followers: range(TOKENS_PER_BATCH + 1).map(() => buildFollower()),
    pushSender: { send },
  });

  const result = sendRequest();

  const log = await backend.waitForRecord(
    'pushLogs',
    `${account.uid}_request-1`,
    ({ sentCount }) => sentCount > 0,
  );
  expect(log).toMatchObject({ status: 'sending', sentCount: TOKENS_PER_BATCH });
  lastBatch.resolve({ sent: 1, failed: 0 });
  await result;
});
