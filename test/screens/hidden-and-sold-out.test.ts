import { AVAILABLE, HIDDEN, SOLD_OUT } from '@/src/lib/menu/availability';
import { launchAppAsOwner } from '@/test/support/app';
import { expectRecord } from '@/test/support/assertions';
import { buildMenuItem } from '@/test/support/builders';
import {
  expectTextRemoval,
  listTexts,
  pressButton,
  pressControl,
} from '@/test/support/interactions';
import { DAY_MS } from '@/test/support/time';

async function openMenu(availability) {
  const item = buildMenuItem({ name: 'Kofta', ...availability });
  await launchAppAsOwner('/menu', {
    menuItems: [item, buildMenuItem({ name: 'Stew', sortOrder: 1, ...SOLD_OUT })],
  });
  return item;
}

test('the editor hides an item', async () => {
  const item = await openMenu(AVAILABLE);

  await pressButton('Kofta');
  await pressControl('switch', 'Hide from diners');
  await pressButton('Save');

  await expectRecord('menuItems', item.id, HIDDEN);
});

test.each([
  ['Hidden', 'Stew'],
  ['Sold out', 'Kofta'],
])('the filter %p excludes %s', async (chipName, excludedName) => {
  await openMenu(HIDDEN);

  await pressControl('checkbox', chipName);

  await expectTextRemoval(excludedName);
  expect(listTexts(/^(Kofta|Stew)$/)).toHaveLength(1);
});

test('the switch of a hidden item shows it again', async () => {
  const item = await openMenu(HIDDEN);

  await pressControl('switch', 'Kofta available');

  await expectRecord('menuItems', item.id, AVAILABLE);
});

test('the sold-out badge offers "Back tomorrow"', async () => {
  const item = await openMenu(SOLD_OUT);

  await pressButton('Kofta: Sold out');
  await pressButton('Back tomorrow');

  await expectRecord('menuItems', item.id, { available: false, availableAt: expect.any(Number) });
});

test('the sold-out badge cancels a restock', async () => {
  const item = await openMenu({ ...SOLD_OUT, availableAt: Date.now() + DAY_MS });

  await pressButton(/^Kofta: /);
  await pressButton('I’ll switch it on myself');

  await expectRecord('menuItems', item.id, SOLD_OUT);
});

test('the editor offers "Back tomorrow"', async () => {
  const item = await openMenu(AVAILABLE);

  await pressButton('Kofta');
  await pressControl('switch', 'Available');
  await pressControl('switch', 'Back tomorrow');
  await pressButton('Save');

  await expectRecord('menuItems', item.id, { available: false, availableAt: expect.any(Number) });
});
