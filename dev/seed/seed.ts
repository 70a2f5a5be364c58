import { subDays } from 'date-fns/subDays';

import { DEMO_LOGIN, INVALID_TOKEN_PREFIX } from '@/dev/settings';
import type { AdminServices } from '@/functions/src/admin';
import type { PushLog } from '@/src/types/push';
import type { Owner, Restaurant } from '@/src/types/restaurant';

import { drawCover, drawLogo } from './images';
import { buildDemoMenu } from './menu';
import { buildDemoEvents, buildDemoHappyHours, buildDemoOffers } from './promotions';
import { writeRecords } from './write-records';

const DEMO_UID = 'demo-owner';
const FOLLOWER_COUNT = 248;
const INVALID_TOKEN_COUNT = 3;
/** The index is the weekday, and 0 is Sunday. */
const CLOSING_TIMES = ['21:00', '22:30', '22:30', '22:30', '22:30', '01:00', '01:00'];

function buildDemoRestaurant(now: Date): Restaurant {
  return {
    id: DEMO_UID,
    ownerId: DEMO_UID,
    name: 'Cedar & Sumac',
    cuisineTags: ['Middle Eastern', 'Mediterranean'],
    phone: '+44 20 7946 0321',
    address: '12 Market Street, London',
    lat: 51.5136,
    lng: -0.1365,
    placeId: null,
    logoUrl: drawLogo(),
    coverUrl: drawCover(),
    openingHours: CLOSING_TIMES.map((close, weekday) => ({
      weekday,
      open: '12:00',
      close,
      closed: false,
    })),
    status: 'published',
    timeZone: 'Europe/London',
    currency: 'GBP',
    revision: 0,
    happyHourRevision: 0,
    updatedAt: now.getTime(),
  };
}

export async function seedDemoRestaurant({ db, auth }: AdminServices, now: Date): Promise<void> {
  const restaurant = buildDemoRestaurant(now);
  const menu = buildDemoMenu(restaurant);
  const createdAt = subDays(now, 90).getTime();
  const owner: Owner = {
    id: DEMO_UID,
    authUid: DEMO_UID,
    email: DEMO_LOGIN.email,
    isBeingDeleted: false,
    createdAt,
    restaurantId: DEMO_UID,
  };
  const followers = Array.from({ length: FOLLOWER_COUNT }, (_, index) => ({
    id: `${DEMO_UID}_diner-${index}`,
    restaurantId: DEMO_UID,
    pushToken: `${index < INVALID_TOKEN_COUNT ? INVALID_TOKEN_PREFIX : ''}token-${index}`,
    createdAt,
  }));
  const pushLog: PushLog = {
    id: `${DEMO_UID}_mezze-week`,
    restaurantId: DEMO_UID,
    sourceType: 'offer',
    sourceId: 'mezze-week',
    title: 'Mezze week is here',
    body: '20% off our favourite small plates, all week.',
    status: 'sent',
    sentCount: 239,
    failedCount: 2,
    unconfirmedCount: 0,
    sentAt: subDays(now, 2).getTime(),
  };

  await auth.createUser({ uid: DEMO_UID, ...DEMO_LOGIN });
  await writeRecords(db, {
    owners: [owner],
    restaurants: [restaurant],
    menuCategories: menu.categories,
    menuItems: menu.items,
    offers: buildDemoOffers(restaurant, now),
    events: buildDemoEvents(restaurant, now),
    happyHours: buildDemoHappyHours(restaurant, now),
    followers,
    pushLogs: [pushLog],
  });
}
