import { screen } from '@testing-library/react-native';

import { launchAppAsOwner } from '@/test/support/app';
import { expectRecord, expectRecords } from '@/test/support/assertions';
import {
  buildHappyHour,
  buildHappyHourItem,
  buildMenuItem,
  buildSpecialPriceItem,
} from '@/test/support/builders';
import {
  chooseItems,
  fillField,
  pickDateOrTime,
  pressButton,
  pressControl,
} from '@/test/support/interactions';

async function startHappyHour() {
  const menuItems = ['Kofta', 'Stew', 'Tea'].map((name, sortOrder) =>
    buildMenuItem({ name, sortOrder }),
  );
  const { account } = await launchAppAsOwner('/promotions/happy-hour', { menuItems });
  await fillField('Title', 'Early bird');
  await chooseItems('All of Mains');
  return { account, menuItems };
}

async function openHappyHour(status, otherHappyHours = []) {
  const item = buildMenuItem();
  const happyHour = buildHappyHour({ status, items: [buildHappyHourItem(item)] });
  await launchAppAsOwner(`/promotions/happy-hour?id=${happyHour.id}`, {
    menuItems: [item],
    happyHours: [happyHour, ...otherHappyHours],
  });
  return happyHour;
}

test('items take the shared percent, their own percent or a special price', async () => {
  const {
    account,
    menuItems: [kofta, stew, tea],
  } = await startHappyHour();

  await fillField('Discount on all items', '25');
  await pressButton('Set a different discount for Stew');
  await pressButton('Own percent');
  await fillField('Stew percent', '50');
  await pressButton('Set a different discount for Tea');
  await fillField('Tea special price', '2');
  await pressButton('Publish');

  const items = [
    buildHappyHourItem(kofta, { discountPercent: 25 }),
    buildHappyHourItem(stew, { discountPercent: 50 }),
    buildSpecialPriceItem(tea, 200),
  ];
  await expectRecords('happyHours', account, [{ status: 'active', items }]);
});

test('an item keeps its special price when an item above it is removed', async () => {
  const {
    account,
    menuItems: [, stew, tea],
  } = await startHappyHour();
  await pressButton('Set a different discount for Tea');
  await fillField('Tea special price', '2');

  await chooseItems('Kofta');
  await pressButton('Publish');

  await expectRecords('happyHours', account, [
    { items: [buildHappyHourItem(stew), buildSpecialPriceItem(tea, 200)] },
  ]);
});

test('a special price must be below the normal price', async () => {
  await startHappyHour();

  await pressButton('Set a different discount for Tea');
  await fillField('Tea special price', '12.50');
  await pressButton('Publish');

  expect(
    await screen.findByText('Must be above zero and less than $12.50, the price of Tea'),
  ).toBeVisible();
});

test('a weekend schedule with a last day is stored with the end of its last window', async () => {
  const { account } = await startHappyHour();

  await pressButton('Weekend');
  await pressControl('switch', 'Set a last day');
  await pickDateOrTime('Last day', '2040-01-10');
  await pressButton('Publish');

  await expectRecords('happyHours', account, [
    { weekdays: [0, 6], validUntil: '2040-01-10', endsAt: Date.parse('2040-01-08T17:00Z') },
  ]);
});

test.each(['Ends next day', 'This runs outside your opening hours (Mon–Fri).'])(
  'a window until 02:00 shows %p',
  async (expected) => {
    await startHappyHour();

    await pickDateOrTime('End time', '02:00');

    expect(await screen.findByText(expected)).toBeVisible();
  },
);

test.each([
  ['active', 'Pause', 'paused'],
  ['paused', 'Resume', 'active'],
])('from %s, %p makes a happy hour %s', async (status, buttonLabel, expected) => {
  const { id } = await openHappyHour(status);

  await pressButton(buttonLabel);

  await expectRecord('happyHours', id, { status: expected });
});

test('resuming into an overlap is blocked', async () => {
  await openHappyHour('paused', [buildHappyHour({ title: 'Tea time' })]);

  await pressButton('Resume');

  expect(await screen.findByText(/Overlaps “Tea time”/)).toBeVisible();
});

test('an ended happy hour that is stored as active causes no overlap error', async () => {
  const { id } = await openHappyHour('paused', [
    buildHappyHour({ validUntil: '2020-02-01', endsAt: 1000 }),
  ]);

  await pressButton('Resume');

  await expectRecord('happyHours', id, { status: 'active' });
});

test('the week timeline shows active happy hours over the opening hours', async () => {
  const happyHours = [buildHappyHour(), buildHappyHour({ weekdays: [0], status: 'paused' })];

  await launchAppAsOwner('/promotions?kind=happyHour', { happyHours });

  expect(
    await screen.findByLabelText('Monday: 11:00–23:00. Happy hours: 15:00–17:00.'),
  ).toBeVisible();
  expect(screen.getByLabelText('Sunday: 11:00–23:00. Happy hours: none.')).toBeVisible();
});
