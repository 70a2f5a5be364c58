import { randomUUID } from 'node:crypto';

import { withdrawPromotion } from '@/src/api/promotions';
import { buildEvent, buildRecurrence } from '@/test/support/builders';
import { connectClient, disconnectClients } from '@/test/support/client';
import { backend } from '@/test/support/shared-backend';

afterEach(disconnectClients);

test('cancelling one week on two devices at once creates one successor', async () => {
  const event = buildEvent({ recurrence: buildRecurrence() });
  const account = await backend.seedAccount({ events: [event] });
  const clients = [await connectClient(account), await connectClient(account)];

  await Promise.allSettled(clients.map((client) => withdrawPromotion(client, event, randomUUID())));

  const events = await backend.listRecords('events', account);
  expect(events.map(({ status }) => status).sort()).toEqual(['cancelled', 'upcoming']);
});
