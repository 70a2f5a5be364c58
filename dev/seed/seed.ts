import { subDays } from 'date-fns/subDays';
import type { Firestore } from 'firebase-admin/firestore';

import { DEMO_LOGIN } from '@/dev/settings';
import type { AdminServices } from '@/functions/src/admin';
import { addLocalDays } from '@/src/lib/time/calendar';
import { convertToLocalDateTime } from '@/src/lib/time/zoned-time';
import type { Owner, Restaurant } from '@/src/types/restaurant';

import { drawCover, drawLogo, storeDrawing } from './images';
import { buildDemoMenu, listDishDrawings } from './menu';
import { buildDemoEvents, buildDemoHappyHours, buildDemoOffers } from './promotions';
import { buildDemoPushRecords } from './pushes';
import { writeRecords } from './write-records';

const DEMO_UID = 'demo-owner';
const TIME_ZONE = 'Europe/London';
/** The index is the weekday, and 0 is Sunday. */
const CLOSING_TIMES = ['21:00', '22:30', '22:30', '22:30', '22:30', '01:00', '01:00'];

async function createDemoRestaurant(db: Firestore, now: Date): Promise<Restaurant> {
  const today = convertToLocalDateTime(now, TIME_ZONE).date;
  return {
    id: DEMO_UID,
    ownerId: DEMO_UID,
    name: 'Cedar & Sumac',
    cuisineTags: ['Middle Eastern', 'Mediterranean'],
    description: 'Mezze, a charcoal grill and bread from our own oven, a minute from the market.',
    phone: '+44 20 7946 0321',
    websiteUrl: 'https://example.com',
    isPagePublic: false,
    address: '12 Market Street, London',
    lat: 51.5136,
    lng: -0.1365,
    placeId: null,
    logoUrl: await storeDrawing(db, DEMO_UID, drawLogo()),
    coverUrl: await storeDrawing(db, DEMO_UID, drawCover()),
    openingHours: CLOSING_TIMES.map((close, weekday) => ({
      weekday,
      open: '12:00',
      close,
      closed: false,
    })),
    specialHours: [
      {
        startDate: addLocalDays(today, 9),
        endDate: addLocalDays(today, 9),
        periods: [{ open: '12:00', close: '17:00' }],
        note: 'Private party in the evening',
      },
      {
        startDate: addLocalDays(today, 22),
        endDate: addLocalDays(today, 23),
        periods: [],
        note: 'Kitchen refit',
      },
    ],
    status: 'published',
    timeZone: TIME_ZONE,
    currency: 'GBP',
    revision: 0,
    happyHourRevision: 0,
    updatedAt: now.getTime(),
  };
}

export async function seedDemoRestaurant({ db, auth }: AdminServices, now: Date): Promise<void> {
  const createdAt = subDays(now, 90).getTime();
  const owner: Owner = {
    id: DEMO_UID,
    authUid: DEMO_UID,
    email: DEMO_LOGIN.email,
    isBeingDeleted: false,
    createdAt,
    restaurantId: DEMO_UID,
  };
  await auth.createUser({ uid: DEMO_UID, ...DEMO_LOGIN, emailVerified: true });
  // `owner` is written first, because `storeDrawing` requires an active owner.
  await writeRecords(db, { owners: [owner] });

  const restaurant = await createDemoRestaurant(db, now);
  const imageUrlsByDishName = new Map<string, string>();
  for (const { dishName, svg } of listDishDrawings()) {
    imageUrlsByDishName.set(dishName, await storeDrawing(db, DEMO_UID, svg));
  }
  const menu = buildDemoMenu(restaurant, imageUrlsByDishName);
  await writeRecords(db, {
    restaurants: [restaurant],
    menuCategories: menu.categories,
    menuItems: menu.items,
    offers: buildDemoOffers(restaurant, now),
    events: buildDemoEvents(restaurant, now),
    happyHours: buildDemoHappyHours(restaurant, now),
    ...buildDemoPushRecords(restaurant, now),
  });
}
