import { Query } from 'firebase-admin/firestore';

import { finishInterruptedPushes } from '@/functions/src/pushes/finish-push';
import { updateDueRecords } from '@/functions/src/status-job';
import {
  buildEvent,
  buildHappyHour,
  buildMenuItem,
  buildOffer,
  buildPushLog,
  MINUTE_MS,
} from '@/test/support/builders';
import { backend } from '@/test/support/isolated-backend';

jest.mock('firebase-functions/logger');

const now = new Date(5000);
const PAST = { startsAt: 1000, endsAt: 2000 };
const CURRENT = { startsAt: 1000, endsAt: 9000 };
const FUTURE = { startsAt: 8000, endsAt: 9000 };

/** Runs `interfere` after the job has read the document `id`, and before it writes. */
function interfereAfterRead(id, interfere) {
  const { stream } = Query.prototype;
  jest.spyOn(Query.prototype, 'stream').mockImplementation(async function* () {
    for await (const snapshot of stream.call(this)) {
      if (snapshot.id === id) await interfere();
      yield snapshot;
    }
  });
}

test.each([
  ['offers', buildOffer({ ...CURRENT, status: 'scheduled' }), 'active'],
  ['offers', buildOffer({ ...PAST, status: 'scheduled' }), 'expired'],
  ['offers', buildOffer({ ...PAST, status: 'active' }), 'expired'],
  ['offers', buildOffer({ ...FUTURE, status: 'scheduled' }), 'scheduled'],
  ['offers', buildOffer({ ...PAST, status: 'draft' }), 'draft'],
  ['offers', buildOffer({ ...PAST, status: 'archived' }), 'archived'],
  ['events', buildEvent({ ...CURRENT, status: 'upcoming' }), 'live'],
  ['events', buildEvent({ ...PAST, status: 'live' }), 'ended'],
  ['events', buildEvent({ ...PAST, status: 'cancelled' }), 'cancelled'],
  ['happyHours', buildHappyHour({ endsAt: 2000, status: 'active', items: [null] }), 'ended'],
  ['happyHours', buildHappyHour({ endsAt: 2000, status: 'paused' }), 'ended'],
  ['happyHours', buildHappyHour({ endsAt: 9000, status: 'paused' }), 'paused'],
  ['happyHours', buildHappyHour({ endsAt: null, status: 'active' }), 'active'],
])('stores the current status in %s: case %#', async (collectionName, record, expected) => {
  await backend.seedAccount({ [collectionName]: [record] });

  await updateDueRecords(backend.db, now);

  expect(await backend.getRecord(collectionName, record.id)).toMatchObject({ status: expected });
});

test.each([
  [5000, { available: true, availableAt: null }],
  [5001, { available: false, availableAt: 5001 }],
  [null, { available: false, availableAt: null }],
])('a sold-out item with availableAt %p becomes %j', async (availableAt, expected) => {
  const item = buildMenuItem({ available: false, availableAt });
  await backend.seedAccount({ menuItems: [item] });

  await updateDueRecords(backend.db, now);

  expect(await backend.getRecord('menuItems', item.id)).toMatchObject(expected);
});

test('does not overwrite a concurrent edit', async () => {
  const offer = buildOffer({ ...CURRENT, status: 'scheduled' });
  await backend.seedAccount({ offers: [offer] });
  interfereAfterRead(offer.id, () =>
    backend.updateRecord('offers', offer.id, { status: 'archived' }),
  );

  await updateDueRecords(backend.db, now);

  expect(await backend.getRecord('offers', offer.id)).toMatchObject({ status: 'archived' });
});

test('a record that cannot be written does not stop the rest', async () => {
  const offers = [buildOffer({ ...PAST, endsAt: 1500 }), buildOffer(PAST)];
  await backend.seedAccount({ offers });
  interfereAfterRead(offers[0].id, () => backend.deleteRecord('offers', offers[0].id));

  await updateDueRecords(backend.db, now);

  expect(await backend.getRecord('offers', offers[1].id)).toMatchObject({ status: 'expired' });
});

test.each([
  [10, 'interrupted'],
  [9, 'sending'],
])(
  'a log that has been sending for %d minutes gets the status %p',
  async (ageMinutes, expected) => {
    const log = buildPushLog({ status: 'sending' });
    await backend.seedAccount({ pushLogs: [log] });

    await finishInterruptedPushes(backend.db, new Date(log.sentAt + ageMinutes * MINUTE_MS));

    expect(await backend.getRecord('pushLogs', log.id)).toMatchObject({ status: expected });
  },
);
