import { fireEvent, screen } from '@testing-library/react-native';

import { formatSpecialDates } from '@/src/lib/restaurant/special-hours';
import { WEEKDAYS } from '@/src/lib/time/calendar';
import { launchAppAsOwner } from '@/test/support/app';
import { expectRecord } from '@/test/support/assertions';
import { buildEvent, buildHappyHour, buildSpecialHours } from '@/test/support/builders';
import {
  fillField,
  findButton,
  pickDateOrTime,
  pressButton,
  pressControl,
} from '@/test/support/interactions';
import { COMMIT_REQUEST_TEXT, setUpNetworkProxy } from '@/test/support/network-proxy';
import { buildScheduledPush } from '@/test/support/push-builders';
import { backend } from '@/test/support/shared-backend';
import { DAY_MS, findZoneAtHour, getLocalDate } from '@/test/support/time';

const timeZone = findZoneAtHour(14);
const [today, tomorrow] = [getLocalDate(timeZone), getLocalDate(timeZone, 1)];

async function openClosures({ specialHours = [], ...records } = {}, options) {
  const { account } = await launchAppAsOwner(
    '/',
    { restaurant: { timeZone, specialHours }, ...records },
    options,
  );
  await pressButton('Open until 23:00');
  return account;
}

function expectSpecialHours({ uid }, specialHours) {
  return expectRecord('restaurants', uid, { specialHours });
}

describe('"Close for today"', () => {
  const proxy = setUpNetworkProxy();

  test('takes two taps from Home', async () => {
    await openClosures();

    await pressButton('Close for today');

    await screen.findByText('Closed for today');
    expect(await findButton('Closed · opens tomorrow at 11:00')).toBeVisible();
  });

  test('hides today’s happy hour', async () => {
    await openClosures({ happyHours: [buildHappyHour({ weekdays: WEEKDAYS })] });

    await pressButton('Close for today');

    expect(await screen.findByLabelText('Happy hours today: 0')).toBeVisible();
  });

  test('has Undo', async () => {
    const account = await openClosures();
    await pressButton('Close for today');

    await pressButton('Undo');

    await screen.findByText('Today’s hours are back');
    await expectSpecialHours(account, []);
  });

  test('commits once after a double tap and a lost response', async () => {
    const { uid } = await openClosures({}, { ports: proxy.ports });
    const button = await findButton('Close for today');
    proxy.dropResponseTo(COMMIT_REQUEST_TEXT);

    fireEvent.press(button);
    fireEvent.press(button);
    await expectRecord('restaurants', uid, { revision: 1 });
    proxy.restoreNetwork();

    await screen.findByText('Closed for today');
    await expectRecord('restaurants', uid, {
      revision: 1,
      specialHours: [buildSpecialHours(today)],
    });
  });
});

test('"Close early" shortens today’s hours', async () => {
  const account = await openClosures();

  await pickDateOrTime('Close early', '20:00');

  await expectSpecialHours(account, [buildSpecialHours(today, today, '11:00-20:00')]);
});

test('special hours are saved with their dates and note', async () => {
  const account = await openClosures();

  await pressButton('Add dates');
  await pickDateOrTime('First day', '2040-12-24');
  await pickDateOrTime('Last day', '2040-12-26');
  await pressControl('switch', 'Closed all day');
  await pickDateOrTime('each day closes', '15:00');
  await fillField('Note for diners', 'Christmas');
  await pressButton('Save');

  await expectSpecialHours(account, [
    { ...buildSpecialHours('2040-12-24', '2040-12-26', '11:00-15:00'), note: 'Christmas' },
  ]);
});

test('saving a closure lists the events and pushes that fall in it', async () => {
  await openClosures({
    events: [buildEvent()],
    scheduledPushes: [buildScheduledPush({ sendAt: Date.now() + DAY_MS })],
  });

  await pressButton('Add dates');
  await pressButton('Save');

  expect(
    await screen.findByText(/Event “Wine tasting”, tomorrow.*Push “Reminder”, tomorrow/s),
  ).toBeOnTheScreen();
});

describe('with a closure tomorrow', () => {
  const closure = buildSpecialHours(tomorrow);
  let account;

  beforeEach(async () => {
    account = await openClosures({ specialHours: [closure] });
  });

  test('overlapping dates show an inline error', async () => {
    await pressButton('Add dates');
    await pickDateOrTime('Last day', '2040-01-01');
    await pressButton('Save');

    expect(await screen.findByRole('alert', { name: /already have special hours/ })).toBeVisible();
  });

  test('the closure can be removed', async () => {
    await pressButton(formatSpecialDates(closure, today));
    await pressButton('Remove these dates');

    await expectSpecialHours(account, []);
  });

  test('an edit on another device is a conflict that "Save mine" resolves', async () => {
    await pressButton(formatSpecialDates(closure, today));
    await fillField('Note for diners', 'Mine');
    await backend.updateRecord('restaurants', account.uid, {
      specialHours: [{ ...closure, note: 'Theirs' }],
    });

    await pressButton('Save');
    await pressButton('Save mine');

    await expectSpecialHours(account, [{ ...closure, note: 'Mine' }]);
  });
});
