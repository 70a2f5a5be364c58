// These are the shapes that version 1.0.0 stores. Do not add fields here when a record type grows.

import { range } from 'es-toolkit/math';
import { mapValues } from 'es-toolkit/object';

export function buildFormat1Records(uid) {
  const getIds = (name) => ({ id: `${uid}-${name}`, restaurantId: uid });
  const instantRange = {
    startsAt: Date.parse('2040-01-01T12:00Z'),
    endsAt: Date.parse('2040-01-01T15:00Z'),
  };
  const itemId = getIds('item').id;
  const offer = {
    description: 'With bread',
    imageUrl: null,
    discountType: 'percent',
    discountValue: 20,
    discountText: null,
    ...instantRange,
    terms: 'Dine-in only',
    pushedAt: null,
  };

  return {
    restaurants: [
      {
        id: uid,
        ownerId: uid,
        name: 'Old Mill',
        cuisineTags: ['British'],
        phone: '020 7946 0000',
        address: '1 Mill Lane',
        lat: 51.5,
        lng: -0.1,
        placeId: null,
        logoUrl: 'https://images.example.com/logo',
        coverUrl: null,
        openingHours: range(7).map((weekday) => ({
          weekday,
          open: '11:00',
          close: '23:00',
          closed: weekday === 1,
        })),
        status: 'published',
        timeZone: 'Europe/London',
        currency: 'USD',
        happyHourRevision: 3,
        updatedAt: 1000,
      },
    ],
    menuCategories: [{ ...getIds('category'), name: 'Mains', sortOrder: 0 }],
    menuItems: [
      {
        ...getIds('item'),
        categoryId: getIds('category').id,
        name: 'Nut Roast',
        description: 'With gravy',
        priceCents: 1250,
        currency: 'USD',
        imageUrl: null,
        dietaryTags: ['vegan', 'contains-nuts'],
        available: true,
        availableAt: null,
        sortOrder: 0,
        updatedAt: 1000,
      },
    ],
    offers: [
      { ...getIds('offer'), ...offer, title: 'Roast deal', itemIds: [itemId], status: 'scheduled' },
      { ...getIds('emptied-offer'), ...offer, title: 'Emptied deal', itemIds: [], status: 'draft' },
    ],
    events: [
      {
        ...getIds('event'),
        title: 'Quiz',
        category: 'gathering',
        description: 'Teams of four',
        imageUrl: null,
        ...instantRange,
        venue: '1 Mill Lane',
        capacity: 40,
        status: 'upcoming',
        pushedAt: 1000,
      },
    ],
    happyHours: [
      {
        ...getIds('happy-hour'),
        title: 'Early bird',
        weekdays: [2, 3],
        startTime: '15:00',
        endTime: '17:00',
        validFrom: '2020-01-01',
        validUntil: null,
        items: [{ itemId, discountPercent: null, specialPriceCents: 900 }],
        status: 'active',
        endsAt: null,
        pushedAt: null,
      },
    ],
    pushLogs: [
      {
        ...getIds('push'),
        sourceType: 'event',
        sourceId: getIds('event').id,
        title: 'Quiz night',
        body: 'Come along',
        sentCount: 10,
        failedCount: 2,
        sentAt: 1000,
      },
    ],
  };
}

/** Returns AsyncStorage entries with the session, the offline copy and the drafts. */
export function buildFormat1Storage({ uid, email }, changedValuesByDraftKey = {}) {
  const records = buildFormat1Records(uid);
  const lists = {
    restaurants: records.restaurants,
    'menuCategories-all': records.menuCategories,
    'menuItems-all': records.menuItems,
    'offers-unfinished': records.offers,
    'events-unfinished': records.events,
    'happyHours-unfinished': records.happyHours,
    'pushLogs-last': records.pushLogs,
  };
  const drafts = mapValues(changedValuesByDraftKey, (changedValues) => ({
    changedValues,
    recordId: `${uid}-draft`,
    createdAt: Date.now(),
  }));

  return [
    ['session', JSON.stringify({ state: { account: { uid, email } }, version: 0 })],
    [`account/${uid}/drafts`, JSON.stringify({ state: { drafts }, version: 0 })],
    ...Object.entries(lists).flatMap(([name, list]) => [
      [`account/${uid}/${name}`, '1'],
      [`account/${uid}/${name}/0`, JSON.stringify(list)],
    ]),
  ];
}
