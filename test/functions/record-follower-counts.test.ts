import { subDays } from 'date-fns/subDays';

import { recordFollowerCounts } from '@/functions/src/record-follower-counts';
import { backend } from '@/test/support/isolated-backend';
import { buildFollower } from '@/test/support/push-builders';

const now = new Date('2027-06-01T02:00Z');

test('each date has one count, by the date in the restaurant’s zone', async () => {
  const account = await backend.seedAccount({
    restaurant: { timeZone: 'America/New_York' },
    followers: [buildFollower()],
  });
  await recordFollowerCounts(backend.db, now);
  await backend.addRecords(account, { followers: [buildFollower()] });

  await recordFollowerCounts(backend.db, now);

  expect(await backend.getRecord('restaurantStats', account.uid)).toMatchObject({
    followerCounts: [{ date: '2027-05-31', count: 2 }],
  });
});

test('only the last 90 days are kept', async () => {
  const { uid } = await backend.seedAccount();

  for (const dayCount of [90, 89, 0]) {
    await recordFollowerCounts(backend.db, subDays(now, dayCount));
  }

  expect(await backend.getRecord('restaurantStats', uid)).toMatchObject({
    followerCounts: [{ date: '2027-03-04' }, { date: '2027-06-01' }],
  });
});
