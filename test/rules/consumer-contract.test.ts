import {
  collection,
  deleteDoc,
  doc,
  getCountFromServer,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  where,
} from 'firebase/firestore';

import {
  buildCategory,
  buildEvent,
  buildHappyHour,
  buildMenuItem,
  buildOffer,
} from '@/test/support/builders';
import { buildFollower } from '@/test/support/push-builders';
import {
  backend,
  DINER,
  getFirestoreAs,
  isAllowed,
  OTHER_OWNER,
  OWNER,
  seedRecords,
} from '@/test/support/rules-environment';

// These tests run each query and write of docs/consumer-contract.md.

const buildRecordsWithStatuses = (buildRecord, statuses) =>
  statuses.map((status) => buildRecord({ id: status, status }));

const QUERIES = [
  { name: 'menuCategories', filters: [], visible: [buildCategory()], hidden: [] },
  {
    name: 'menuItems',
    filters: [where('available', '==', true)],
    visible: [buildMenuItem()],
    hidden: [buildMenuItem({ available: false })],
  },
  {
    name: 'offers',
    filters: [where('status', 'in', ['scheduled', 'active', 'expired'])],
    visible: buildRecordsWithStatuses(buildOffer, ['active', 'expired', 'scheduled']),
    hidden: buildRecordsWithStatuses(buildOffer, ['draft', 'archived']),
  },
  {
    name: 'events',
    filters: [where('status', 'in', ['upcoming', 'live', 'ended', 'cancelled'])],
    visible: buildRecordsWithStatuses(buildEvent, ['cancelled', 'ended', 'live', 'upcoming']),
    hidden: buildRecordsWithStatuses(buildEvent, ['draft']),
  },
  {
    name: 'happyHours',
    filters: [where('status', 'in', ['active', 'ended'])],
    visible: buildRecordsWithStatuses(buildHappyHour, ['active', 'ended']),
    hidden: buildRecordsWithStatuses(buildHappyHour, ['draft', 'paused']),
  },
];
const RESTAURANT_FILTER = where('restaurantId', '==', OWNER);

async function listIds(collectionName, ...filters) {
  const { docs } = await getDocs(
    query(collection(getFirestoreAs(DINER), collectionName), ...filters),
  );
  return docs.map(({ id }) => id);
}

const unpublishRestaurant = () => backend.updateRecord('restaurants', OWNER, { status: 'draft' });

test('a diner lists the published restaurants', async () => {
  await unpublishRestaurant();

  expect(await listIds('restaurants', where('status', '==', 'published'))).toEqual([OTHER_OWNER]);
});

test('a diner cannot read a draft restaurant', async () => {
  await unpublishRestaurant();

  expect(await isAllowed(getDoc(doc(getFirestoreAs(DINER), 'restaurants', OWNER)))).toBe(false);
});

describe.each(QUERIES)('$name', ({ name, filters, visible, hidden }) => {
  beforeEach(() => seedRecords({ [name]: [...visible, ...hidden] }));

  test('the documented query returns the published records', async () => {
    expect(await listIds(name, RESTAURANT_FILTER, ...filters)).toEqual(visible.map(({ id }) => id));
  });

  test('the documented query is denied for a draft restaurant', async () => {
    await unpublishRestaurant();

    expect(await isAllowed(listIds(name, RESTAURANT_FILTER, ...filters))).toBe(false);
  });

  test('a query across restaurants is denied', async () => {
    expect(await isAllowed(listIds(name, ...filters))).toBe(false);
  });
});

test.each(
  QUERIES.flatMap(({ name, hidden }) =>
    hidden.map((record) => ({ name, record, state: record.status ?? 'unavailable' })),
  ),
)('a diner cannot read a record in $name that is $state', async ({ name, record }) => {
  await seedRecords({ [name]: [record] });

  expect(await isAllowed(getDoc(doc(getFirestoreAs(DINER), name, record.id)))).toBe(false);
  expect(await isAllowed(listIds(name, RESTAURANT_FILTER))).toBe(false);
});

describe('following', () => {
  const id = `${OWNER}_${DINER}`;
  const getReference = () => doc(getFirestoreAs(DINER), 'followers', id);
  const followRestaurant = (overrides) =>
    setDoc(getReference(), {
      id,
      restaurantId: OWNER,
      pushToken: 'token',
      createdAt: serverTimestamp(),
      ...overrides,
    });

  test('a diner follows and unfollows', async () => {
    await followRestaurant();
    expect((await getDoc(getReference())).exists()).toBe(true);

    await deleteDoc(getReference());
    expect((await getDoc(getReference())).exists()).toBe(false);
  });

  test('a draft restaurant cannot be followed', async () => {
    await unpublishRestaurant();

    expect(await isAllowed(followRestaurant())).toBe(false);
  });

  test.each([
    { restaurantId: OTHER_OWNER },
    { pushToken: '' },
    { pushToken: 7 },
    { role: 'admin' },
  ])('a follower with %j is denied', async (overrides) => {
    expect(await isAllowed(followRestaurant(overrides))).toBe(false);
  });

  test.each([OWNER, 'diner-2'])('%s cannot read or count push tokens', async (uid) => {
    await seedRecords({ followers: [buildFollower({ dinerId: DINER })] });
    const followers = collection(getFirestoreAs(uid), 'followers');

    expect(await isAllowed(getDoc(doc(followers, id)))).toBe(false);
    expect(await isAllowed(getCountFromServer(query(followers, RESTAURANT_FILTER)))).toBe(false);
  });
});
