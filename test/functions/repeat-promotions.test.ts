import { sortBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';

import { repeatEndedPromotions } from '@/functions/src/repeat-promotions';
import { runStatusJob } from '@/functions/src/status-job';
import { buildEvent, buildMenuItem, buildOffer, buildRecurrence } from '@/test/support/builders';
import { backend } from '@/test/support/isolated-backend';

const now = new Date('2027-03-25T22:03Z');
const ENDED_WEEK = {
  startsAt: Date.parse('2027-03-25T19:00Z'),
  endsAt: Date.parse('2027-03-25T22:00Z'),
  recurrence: buildRecurrence(),
};

async function listWeeks(collectionName, account) {
  return sortBy(await backend.listRecords(collectionName, account), ['startsAt']);
}

test('the status job creates the next week and moves the recurrence to it', async () => {
  const account = await backend.seedAccount({
    events: [buildEvent({ ...ENDED_WEEK, status: 'live', pushedAt: 1000 })],
  });

  await runStatusJob(backend, now);

  expect(await listWeeks('events', account)).toMatchObject([
    { status: 'ended', recurrence: null },
    {
      title: 'Wine tasting',
      status: 'upcoming',
      startsAt: Date.parse('2027-04-01T18:00Z'),
      recurrence: ENDED_WEEK.recurrence,
      pushedAt: null,
    },
  ]);
});

test('overlapping and repeated runs create one successor', async () => {
  const account = await backend.seedAccount({ offers: [buildOffer(ENDED_WEEK)] });

  await Promise.all(range(4).map(() => repeatEndedPromotions(backend.db, now)));
  await repeatEndedPromotions(backend.db, now);

  expect(await listWeeks('offers', account)).toHaveLength(2);
});

test('after an outage, only the week that has not ended is created', async () => {
  const account = await backend.seedAccount({
    offers: [buildOffer({ ...ENDED_WEEK, status: 'scheduled' })],
  });

  await repeatEndedPromotions(backend.db, new Date('2027-04-15T19:00Z'));

  expect(await listWeeks('offers', account)).toMatchObject([
    { status: 'expired' },
    { status: 'active', startsAt: Date.parse('2027-04-15T18:00Z') },
  ]);
});

test('the last week loses its recurrence, so that no later run reads it', async () => {
  const account = await backend.seedAccount({
    offers: [
      buildOffer({ ...ENDED_WEEK, recurrence: buildRecurrence({ untilDate: '2027-03-31' }) }),
    ],
  });

  await repeatEndedPromotions(backend.db, now);

  expect(await listWeeks('offers', account)).toMatchObject([{ recurrence: null }]);
});

test.each([
  ['a draft', { status: 'draft' }, {}],
  ['an archived offer', { status: 'archived' }, {}],
  ['an offer of an unpublished restaurant', {}, { status: 'draft' }],
])('%s does not repeat', async (_description, overrides, restaurant) => {
  const account = await backend.seedAccount({
    restaurant,
    offers: [buildOffer({ ...ENDED_WEEK, ...overrides })],
  });

  await repeatEndedPromotions(backend.db, now);

  expect(await listWeeks('offers', account)).toHaveLength(1);
});

test('a successor whose only item has been deleted is a draft', async () => {
  const account = await backend.seedAccount({
    offers: [buildOffer({ ...ENDED_WEEK, itemIds: ['deleted-item'] })],
  });

  await repeatEndedPromotions(backend.db, now);

  expect((await listWeeks('offers', account))[1]).toMatchObject({
    status: 'draft',
    scope: 'items',
  });
});

test('an item of another restaurant does not keep a successor published', async () => {
  const otherItem = buildMenuItem();
  await backend.seedAccount({ menuItems: [otherItem] });
  const account = await backend.seedAccount({
    offers: [buildOffer({ ...ENDED_WEEK, itemIds: [otherItem.id] })],
  });

  await repeatEndedPromotions(backend.db, now);

  expect((await listWeeks('offers', account))[1]).toMatchObject({ status: 'draft', itemIds: [] });
});
