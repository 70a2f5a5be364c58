import { range } from 'es-toolkit/math';
import { omit } from 'es-toolkit/object';

import { updateMenuItems } from '@/src/api/menu-items';
import { deletePromotion, savePromotion } from '@/src/api/promotions';
import { RecordDeletedError } from '@/src/lib/errors';
import { buildHappyHour, buildMenuItem, buildOffer } from '@/test/support/builders';
import { connectClient, disconnectClients } from '@/test/support/client';
import { backend } from '@/test/support/shared-backend';

afterEach(disconnectClients);

function saveAs({ firestore, auth }, kind, promotion, editOptions) {
  const fields = omit(promotion, ['id', 'restaurantId', 'status', 'pushedAt']);
  const edit = {
    kind,
    id: promotion.id,
    restaurantId: auth.currentUser.uid,
    fields,
    ...editOptions,
  };
  return savePromotion(firestore, edit, { uses24HourClock: true });
}

async function publishFromTwoDevices(happyHours) {
  const account = await backend.seedAccount();
  const clients = [await connectClient(account), await connectClient(account)];
  const results = await Promise.allSettled(
    clients.map((client, index) =>
      saveAs(client, 'happyHour', happyHours[index], { shouldPublish: true }),
    ),
  );
  return {
    errors: results.flatMap(({ reason }) => reason ?? []),
    stored: await backend.listRecords('happyHours', account),
  };
}

test.each(range(5))(
  'of two overlapping happy hours saved at once, one is refused by name: run %d',
  async () => {
    const { errors, stored } = await publishFromTwoDevices([
      buildHappyHour({ title: 'First' }),
      buildHappyHour({ title: 'Second' }),
    ]);

    expect(stored).toHaveLength(1);
    expect(errors).toMatchObject([
      { message: `Overlaps “${stored[0].title}” (Mon–Fri 15:00–17:00)` },
    ]);
  },
);

test('two happy hours that do not overlap are both saved at once', async () => {
  const { stored } = await publishFromTwoDevices([
    buildHappyHour({ weekdays: [1] }),
    buildHappyHour({ weekdays: [2] }),
  ]);

  expect(stored).toHaveLength(2);
});

describe('an edit from a device that has not seen a change', () => {
  async function setUpEdit() {
    const offer = buildOffer();
    const client = await connectClient(await backend.seedAccount({ offers: [offer] }));
    const saveEdit = () =>
      saveAs(client, 'offer', { ...offer, title: 'New title' }, { originalFields: offer });
    return { offer, client, saveEdit };
  }

  test('keeps that change', async () => {
    const { offer, saveEdit } = await setUpEdit();
    await backend.updateRecord('offers', offer.id, { terms: 'Dine-in only', status: 'archived' });

    await saveEdit();

    expect(await backend.getRecord('offers', offer.id)).toMatchObject({
      title: 'New title',
      terms: 'Dine-in only',
      status: 'archived',
    });
  });

  test('does not recreate a deleted record', async () => {
    const { offer, saveEdit } = await setUpEdit();
    await backend.deleteRecord('offers', offer.id);

    await expect(saveEdit()).rejects.toThrow(RecordDeletedError);
  });
});

test('deleting a record that is already gone succeeds', async () => {
  const { firestore } = await connectClient(await backend.seedAccount());

  await expect(deletePromotion(firestore, 'offer', 'deleted-offer')).resolves.toBeUndefined();
});

test('a full menu is repriced in one transaction', async () => {
  const menuItems = range(2000).map(() => buildMenuItem());
  const account = await backend.seedAccount({ menuItems });
  const { firestore } = await connectClient(account);

  await updateMenuItems(
    firestore,
    menuItems.map(({ id }) => ({ id, changes: { priceCents: 1 } })),
  );

  const storedItems = await backend.listRecords('menuItems', account);
  expect(storedItems.filter(({ priceCents }) => priceCents === 1)).toHaveLength(2000);
});
