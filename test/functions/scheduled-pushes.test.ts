import { noop } from 'es-toolkit/function';
import { range } from 'es-toolkit/math';

import { cancelScheduledPush, schedulePush } from '@/functions/src/pushes/schedule-push';
import { sendPush } from '@/functions/src/pushes/send-push';
import { sendScheduledPushes } from '@/functions/src/pushes/send-scheduled-pushes';
import { buildOffer } from '@/test/support/builders';
import { createDeferred } from '@/test/support/deferred';
import { createFakePushSender } from '@/test/support/fake-push-sender';
import { backend } from '@/test/support/isolated-backend';
import { buildFollower, buildPushLog, buildScheduledPush } from '@/test/support/push-builders';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/test/support/time';

jest.mock('firebase-functions/logger');

const now = new Date();
const sendAt = now.getTime() + HOUR_MS;
const MESSAGE = { title: 'Title', body: 'Body' };
let services;

beforeEach(async () => {
  await backend.clearFirestore();
  services = { db: backend.db, pushSender: createFakePushSender() };
});

const runJobAt = (instant) => sendScheduledPushes(services, new Date(instant));

async function setUpPush(records) {
  const offer = buildOffer();
  const account = await backend.seedAccount({
    offers: [offer],
    followers: [buildFollower()],
    ...records,
  });
  const request = { ...MESSAGE, requestId: 'request-1', sourceType: 'offer', sourceId: offer.id };
  return {
    account,
    offer,
    request,
    scheduleRequest: (overrides) =>
      schedulePush(
        services,
        account.uid,
        { ...request, sendAt, baseFields: null, ...overrides },
        now,
      ),
    cancelRequest: () => cancelScheduledPush(backend.db, account.uid, request.requestId),
    listScheduledPushes: () => backend.listRecords('scheduledPushes', account),
  };
}

async function setUpScheduledPush() {
  const push = await setUpPush();
  await push.scheduleRequest();
  return push;
}

describe('schedulePush', () => {
  const buildLaterPushes = (count, intervalMs) =>
    range(1, count + 1).map((index) => buildScheduledPush({ sendAt: sendAt + index * intervalMs }));

  test('stores a repeated request once', async () => {
    const { scheduleRequest, listScheduledPushes } = await setUpPush();

    await Promise.all([scheduleRequest(), scheduleRequest()]);

    expect(await listScheduledPushes()).toMatchObject([
      { ...MESSAGE, sendAt, status: 'scheduled' },
    ]);
  });

  test.each([
    ['send-time-invalid', { sendAt: now.getTime() }, {}],
    ['promotion-not-pushable', { sendAt: sendAt + DAY_MS }, {}],
    ['promotion-not-found', { sourceId: 'other-offer' }, {}],
    [
      'push-limit-reached',
      {},
      { pushLogs: [buildPushLog()], scheduledPushes: buildLaterPushes(2, HOUR_MS) },
    ],
    ['schedule-full', {}, { scheduledPushes: buildLaterPushes(30, DAY_MS) }],
  ])('rejects with %s', async (reason, overrides, records) => {
    const { scheduleRequest } = await setUpPush(records);

    await expect(scheduleRequest(overrides)).rejects.toMatchObject({ details: { reason } });
  });

  test('keeps the limit under concurrent requests', async () => {
    const { scheduleRequest, listScheduledPushes } = await setUpPush();

    await Promise.allSettled(
      range(5).map((index) => scheduleRequest({ requestId: `request-${index}` })),
    );

    expect(await listScheduledPushes()).toHaveLength(3);
  });

  test.each([
    [
      'edited',
      ({ scheduleRequest }) =>
        scheduleRequest({ title: 'Other', baseFields: { ...MESSAGE, sendAt } }),
      'push-changed',
    ],
    ['cancelled', ({ cancelRequest }) => cancelRequest(), 'push-changed'],
    ['sent', () => runJobAt(sendAt), 'push-already-sent'],
  ])(
    'rejects an edit of a push that has since been %s',
    async (_description, changePush, reason) => {
      const push = await setUpScheduledPush();
      await changePush(push);

      await expect(
        push.scheduleRequest({ body: 'New', baseFields: { ...MESSAGE, sendAt } }),
      ).rejects.toMatchObject({ details: { reason } });
    },
  );
});

test('cancelScheduledPush reports a push that has been sent', async () => {
  const { cancelRequest } = await setUpScheduledPush();
  await runJobAt(sendAt);

  await expect(cancelRequest()).rejects.toMatchObject({ details: { reason: 'push-already-sent' } });
});

describe('sendScheduledPushes', () => {
  test('sends nothing before sendAt', async () => {
    await setUpScheduledPush();

    await runJobAt(sendAt - 1);

    expect(services.pushSender.messages).toEqual([]);
  });

  test('sends a push once, with its source, when runs overlap', async () => {
    const { account, offer } = await setUpScheduledPush();

    await Promise.all(range(3).map(() => runJobAt(sendAt)));

    expect(services.pushSender.messages).toMatchObject([
      {
        ...MESSAGE,
        source: { restaurantId: account.uid, sourceType: 'offer', sourceId: offer.id },
      },
    ]);
  });

  test('does not repeat a push that the owner has sent early', async () => {
    const { account, request, listScheduledPushes } = await setUpScheduledPush();

    await sendPush(services, account.uid, request, now);

    expect(await listScheduledPushes()).toEqual([]);
  });

  test('does not send a push that was cancelled after the job read it', async () => {
    const { account, cancelRequest, listScheduledPushes } = await setUpScheduledPush();
    const [duePush] = await listScheduledPushes();
    await cancelRequest();

    await expect(
      sendPush(services, account.uid, duePush, new Date(sendAt), duePush),
    ).rejects.toMatchObject({ details: { reason: 'push-changed' } });
  });

  test.each([
    ['send-time-missed', HOUR_MS + 1, noop],
    [
      'promotion-not-pushable',
      0,
      ({ offer }) => backend.updateRecord('offers', offer.id, { status: 'archived' }),
    ],
    [
      'push-limit-reached',
      0,
      ({ account }) =>
        backend.addRecords(account, { pushLogs: range(3).map(() => buildPushLog()) }),
    ],
    ['account-deleted', 0, ({ account }) => backend.blockWrites(account)],
    ['gateway-not-configured', 0, () => (services.pushSender = null)],
  ])('stores the failureReason %s', async (failureReason, delayMs, changeState) => {
    const push = await setUpScheduledPush();
    await changeState(push);

    await runJobAt(sendAt + delayMs);

    expect(await push.listScheduledPushes()).toMatchObject([{ status: 'failed', failureReason }]);
  });

  test('finishes the other pushes while one delivery hangs', async () => {
    const [hangingPush, otherPush] = [await setUpPush(), await setUpScheduledPush()];
    await hangingPush.scheduleRequest({ sendAt: sendAt - MINUTE_MS });
    const delivery = createDeferred();
    services.pushSender.send = async (_tokens, _title, _body, { restaurantId }) => {
      if (restaurantId === hangingPush.account.uid) await delivery.promise;
      return { sent: 1, failed: 0 };
    };

    const job = runJobAt(sendAt);

    expect(
      await backend.waitForRecord(
        'pushLogs',
        `${otherPush.account.uid}_request-1`,
        ({ status }) => status === 'sent',
      ),
    ).toMatchObject({ sentCount: 1 });
    delivery.resolve();
    await job;
  });
});
