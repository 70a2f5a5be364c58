import { doc, updateDoc, writeBatch } from 'firebase/firestore';

import { encodeRecord } from '@/src/lib/records/encoding';
import {
  buildCategory,
  buildEvent,
  buildHappyHour,
  buildMenuItem,
  buildOffer,
} from '@/test/support/builders';
import {
  backend,
  getAnonymousFirestore,
  getFirestoreAs,
  isAllowed,
  OTHER_OWNER,
  OWNER,
  seedRecords,
  setRecordAs,
} from '@/test/support/rules-environment';

const PROMOTIONS = [
  ['offers', buildOffer()],
  ['events', buildEvent()],
  ['happyHours', buildHappyHour({ status: 'paused' })],
];

function canUpdate(collectionName, id, changes, uid = OWNER) {
  return isAllowed(updateDoc(doc(getFirestoreAs(uid), collectionName, id), changes));
}

describe.each([...PROMOTIONS, ['menuCategories', buildCategory()], ['menuItems', buildMenuItem()]])(
  'restaurantId in %s',
  (collectionName, record) => {
    test.each([OWNER, OTHER_OWNER])('cannot be changed by %s', async (uid) => {
      await seedRecords({ [collectionName]: [record] });

      expect(await canUpdate(collectionName, record.id, { restaurantId: OTHER_OWNER }, uid)).toBe(
        false,
      );
      expect(await canUpdate(collectionName, record.id, { restaurantId: OWNER })).toBe(true);
    });
  },
);

describe.each(PROMOTIONS)('a record in %s', (collectionName, record) => {
  const canCreate = (overrides) =>
    isAllowed(setRecordAs(OWNER, collectionName, { ...record, ...overrides }));

  test('cannot be created as already pushed', async () => {
    expect(await canCreate({ pushedAt: 1000 })).toBe(false);
    expect(await canCreate({ pushedAt: null })).toBe(true);
  });

  test.each([null, new Date(2000)])('cannot have its pushedAt changed to %p', async (pushedAt) => {
    await seedRecords({ [collectionName]: [{ ...record, pushedAt: 1000 }] });

    expect(await canUpdate(collectionName, record.id, { pushedAt })).toBe(false);
    expect(await canUpdate(collectionName, record.id, { title: 'New title' })).toBe(true);
  });

  test('is denied a non-draft status when the restaurant status is draft', async () => {
    await backend.updateRecord('restaurants', OWNER, { status: 'draft' });

    expect(await canCreate({})).toBe(false);
    expect(await canCreate({ status: 'draft' })).toBe(true);
  });
});

test.each([
  { role: 'admin' },
  { plan: 'premium' },
  { email: 'other@example.com' },
  { restaurantId: OTHER_OWNER },
])('an owner cannot write %j to the owner record', async (changes) => {
  expect(await canUpdate('owners', OWNER, changes)).toBe(false);
  expect(await canUpdate('owners', OWNER, { restaurantId: OWNER })).toBe(true);
});

test.each([
  { ownerId: OTHER_OWNER },
  { lat: null, lng: null },
  { logoUrl: null },
  { status: 'draft' },
])('a published restaurant cannot get %j', async (changes) => {
  expect(await canUpdate('restaurants', OWNER, changes)).toBe(false);
  expect(await canUpdate('restaurants', OWNER, { name: 'New name' })).toBe(true);
});

test('a draft restaurant needs no coordinates or image', async () => {
  await backend.updateRecord('restaurants', OWNER, { status: 'draft' });

  expect(await canUpdate('restaurants', OWNER, { lat: null, lng: null, logoUrl: null })).toBe(true);
});

test.each(['upcoming', 'draft'])('a cancelled event cannot become %s', async (status) => {
  const event = buildEvent();
  await seedRecords({ events: [event] });

  expect(await canUpdate('events', event.id, { status: 'cancelled' })).toBe(true);
  expect(await canUpdate('events', event.id, { status })).toBe(false);
});

test('activating a happy hour requires the next happyHourRevision', async () => {
  const firestore = getFirestoreAs(OWNER);
  const happyHour = buildHappyHour({ status: 'active' });
  const saveHappyHourWithRevision = (happyHourRevision) =>
    writeBatch(firestore)
      .set(doc(firestore, 'happyHours', happyHour.id), encodeRecord(happyHour))
      .update(doc(firestore, 'restaurants', OWNER), { happyHourRevision })
      .commit();

  expect(await isAllowed(saveHappyHourWithRevision(0))).toBe(false);
  expect(await isAllowed(saveHappyHourWithRevision(1))).toBe(true);
});

test('an anonymous account cannot write a restaurant, even with an owner record', async () => {
  const reference = doc(getAnonymousFirestore(OWNER), 'restaurants', OWNER);

  expect(await isAllowed(updateDoc(reference, { name: 'New name' }))).toBe(false);
});
