import { collection, deleteDoc, doc, getDoc, getDocs, query, where } from 'firebase/firestore';

import {
  buildCategory,
  buildEvent,
  buildHappyHour,
  buildMenuItem,
  buildOffer,
  buildOwner,
  buildRestaurant,
} from '@/test/support/builders';
import { buildFollower, buildPushLog, buildScheduledPush } from '@/test/support/push-builders';
import {
  backend,
  DINER,
  getFirestoreAs,
  isAllowed,
  OTHER_OWNER,
  OWNER,
  seedRecords,
  setRecordAs,
  SIGNED_OUT,
} from '@/test/support/rules-environment';

const SIGNED_IN = [OWNER, OTHER_OWNER, DINER];
const PUBLISHED_RECORD_ACCESS = {
  get: SIGNED_IN,
  list: SIGNED_IN,
  create: [OWNER],
  update: [OWNER],
  delete: [OWNER],
};
const SERVER_RECORD = { id: 'record-1', restaurantId: OWNER };
const BY_STATUS = ['restaurantId', 'status'];

/** `access` lists who may run each operation on `record`. `list` filters on `filterFields`. */
const MATRIX = [
  { name: 'owners', record: buildOwner(), access: { get: [OWNER], update: [OWNER] } },
  {
    name: 'restaurants',
    record: buildRestaurant(),
    filterFields: ['status'],
    access: { ...PUBLISHED_RECORD_ACCESS, delete: [] },
  },
  { name: 'menuCategories', record: buildCategory(), access: PUBLISHED_RECORD_ACCESS },
  {
    name: 'menuItems',
    record: buildMenuItem(),
    filterFields: ['restaurantId', 'available'],
    access: PUBLISHED_RECORD_ACCESS,
  },
  {
    name: 'offers',
    record: buildOffer(),
    filterFields: BY_STATUS,
    access: PUBLISHED_RECORD_ACCESS,
  },
  {
    name: 'events',
    record: buildEvent(),
    filterFields: BY_STATUS,
    access: PUBLISHED_RECORD_ACCESS,
  },
  {
    name: 'happyHours',
    record: buildHappyHour({ status: 'ended' }),
    filterFields: BY_STATUS,
    access: PUBLISHED_RECORD_ACCESS,
  },
  {
    name: 'followers',
    record: buildFollower({ dinerId: DINER }),
    access: { get: [DINER], create: [DINER], update: [DINER], delete: [DINER] },
  },
  { name: 'pushLogs', record: buildPushLog(), access: { get: [OWNER], list: [OWNER] } },
  {
    name: 'scheduledPushes',
    record: buildScheduledPush(),
    access: { get: [OWNER], list: [OWNER] },
  },
  {
    name: 'restaurantStats',
    record: { ...SERVER_RECORD, id: OWNER, followerCounts: [] },
    access: { get: [OWNER] },
  },
  { name: 'imageThumbnails', record: SERVER_RECORD, access: {} },
  { name: 'images', record: SERVER_RECORD, access: {} },
  { name: 'imageChunks', record: SERVER_RECORD, access: {} },
  { name: 'accountDeletions', record: { ...SERVER_RECORD, id: OWNER }, access: {} },
  { name: 'unknownCollection', record: SERVER_RECORD, access: {} },
];

async function runOperation(operation, uid, { name, record, filterFields = ['restaurantId'] }) {
  await (operation === 'create'
    ? backend.deleteRecord(name, record.id)
    : seedRecords({ [name]: [record] }));
  const firestore = getFirestoreAs(uid);
  const filters = filterFields.map((field) => where(field, '==', record[field]));
  if (operation === 'get') return getDoc(doc(firestore, name, record.id));
  if (operation === 'list') return getDocs(query(collection(firestore, name), ...filters));
  if (operation === 'delete') return deleteDoc(doc(firestore, name, record.id));
  return setRecordAs(uid, name, record);
}

describe.each(MATRIX)('$name', (row) => {
  test.each(['get', 'list', 'create', 'update', 'delete'])(
    '%s is allowed for exactly the listed callers',
    async (operation) => {
      const allowedUids = [];
      for (const uid of [...SIGNED_IN, SIGNED_OUT]) {
        if (await isAllowed(runOperation(operation, uid, row))) allowedUids.push(uid);
      }

      expect(allowedUids).toEqual(row.access[operation] ?? []);
    },
  );
});

describe.each([
  ['has been deleted', () => backend.deleteRecord('owners', OWNER)],
  ['is being deleted', () => seedRecords({ accountDeletions: [{ id: OWNER }] })],
])('the token of an account that %s', (_state, changeAccount) => {
  const ownerWrites = MATRIX.filter(({ access }) => access.create?.includes(OWNER)).flatMap((row) =>
    ['create', 'update', 'delete'].map((operation) => [operation, row.name, row]),
  );

  test.each(ownerWrites)('cannot %s in %s', async (operation, _name, row) => {
    await changeAccount();

    expect(await isAllowed(runOperation(operation, OWNER, row))).toBe(false);
  });
});
