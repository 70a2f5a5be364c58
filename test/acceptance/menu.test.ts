import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { createFakeMediaStore } from '@/dev/fakes/fake-media-store';
import { killApp, launchApp, launchAppAsOwner } from '@/test/support/app';
import { buildMenuItem } from '@/test/support/builders';
import { fillField, findButton, pressButton, pressControl } from '@/test/support/interactions';
import { backend } from '@/test/support/shared-backend';

test('2. a second device shows an edited price within 5 seconds', async () => {
  const item = buildMenuItem({ name: 'Lamb Kofta', priceCents: 1250 });
  const { account } = await launchAppAsOwner('/menu', { menuItems: [item] });

  await pressButton('Lamb Kofta');
  await fillField('Price', '14.00');
  await pressButton('Save');
  await screen.findByText('Lamb Kofta saved');
  await killApp();
  await AsyncStorage.clear();
  await launchApp({ route: '/menu', account });

  expect(await screen.findByText('$14.00', {}, { timeout: 5000 })).toBeVisible();
  expect(await backend.getRecord('menuItems', item.id)).toMatchObject({ priceCents: 1400 });
});

test('3. the availability switch saves without a further step', async () => {
  const item = buildMenuItem({ name: 'Lamb Kofta', available: true });
  await launchAppAsOwner('/menu', { menuItems: [item] });

  await pressControl('switch', 'Lamb Kofta available');

  await waitFor(async () =>
    expect(await backend.getRecord('menuItems', item.id)).toMatchObject({ available: false }),
  );
});

test('9. a failed upload blocks Save until a retry succeeds', async () => {
  let isNetworkDown = true;
  const item = buildMenuItem();
  const mediaStore = createFakeMediaStore(() => isNetworkDown);
  await launchAppAsOwner(`/menu/item?id=${item.id}`, { menuItems: [item] }, { mediaStore });

  await pressButton('Photo: Library');
  await screen.findByText(/not been uploaded. No connection/);

  expect(await findButton('Retry')).toBeVisible();
  expect(screen.getByLabelText('Photo preview')).toBeVisible();
  expect(await findButton('Save')).toBeDisabled();

  isNetworkDown = false;
  await pressButton('Retry');
  await pressButton('Save');
  await screen.findByText('Lamb Kofta saved');

  expect(await backend.getRecord('menuItems', item.id)).toMatchObject({
    imageUrl: mediaStore.files[0].url,
  });
});
