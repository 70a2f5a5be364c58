import { screen, waitFor } from '@testing-library/react-native';

import { launchAppAsOwner } from '@/test/support/app';
import { buildOffer, buildRecurrence } from '@/test/support/builders';
import { fillField, findButton, listTexts } from '@/test/support/interactions';
import { buildScheduledPush } from '@/test/support/push-builders';

test('a row shows its discount, its repetition and its pushes', async () => {
  const offer = buildOffer({ recurrence: buildRecurrence(), pushedAt: Date.now() });
  await launchAppAsOwner('/promotions', {
    offers: [offer],
    scheduledPushes: [buildScheduledPush({ sourceId: offer.id })],
  });

  await screen.findByText('Push scheduled');

  expect(await findButton('Lunch deal')).toHaveTextContent(/^20%off.*WeeklyPushedPush scheduled/);
});

describe('the action bar of a published offer', () => {
  const listActions = () => listTexts(/^(Share|Promote|Save)$/);

  beforeEach(async () => {
    const offer = buildOffer();
    await launchAppAsOwner(`/promotions/offer?id=${offer.id}`, { offers: [offer] });
    await screen.findByLabelText('Title');
  });

  test('has Share and Promote', () => {
    expect(listActions()).toEqual(['Share', 'Promote']);
  });

  test('has Save after an edit', async () => {
    await fillField('Title', 'Late lunch');

    await waitFor(() => expect(listActions()).toEqual(['Save']));
  });
});
