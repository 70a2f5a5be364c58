import { randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit/math';

import { launchAppAsOwner } from '@/test/support/app';
import { expectRecord } from '@/test/support/assertions';
import { buildMenuItem, buildOffer } from '@/test/support/builders';
import { FUNCTIONS_URL } from '@/test/support/client';
import { fillFields, findButton, pressButton, pressControl } from '@/test/support/interactions';
import { buildFollower } from '@/test/support/push-builders';
import { backend } from '@/test/support/shared-backend';
import { getLocalDate } from '@/test/support/time';

const PUBLIC = { isPagePublic: true };
const getPageLink = ({ uid }) => `${FUNCTIONS_URL}/getRestaurantPage/${uid}`;

async function shareOffer(restaurant) {
  const offer = buildOffer();
  const app = await launchAppAsOwner(`/promotions/offer?id=${offer.id}`, {
    restaurant,
    offers: [offer],
  });
  await pressButton('Share');
  return { ...app, offer };
}

function expectSharedText({ shareText }, expected) {
  return waitFor(() => expect(shareText.mock.calls).toEqual([[expected]]));
}

test('turning the page on shows its link', async () => {
  const { account } = await launchAppAsOwner('/profile');

  await pressButton('Share your restaurant');
  await pressControl('switch', 'Public page');

  expect(await screen.findByText(getPageLink(account))).toBeVisible();
});

test('the page can be turned off', async () => {
  const { account } = await launchAppAsOwner('/share', { restaurant: PUBLIC });

  await pressControl('switch', 'Public page');

  await expectRecord('restaurants', account.uid, { isPagePublic: false });
});

test('a draft restaurant cannot turn the page on', async () => {
  await launchAppAsOwner('/share', { restaurant: { status: 'draft', logoUrl: null } });

  expect(await screen.findByRole('switch', { name: 'Public page' })).toBeDisabled();
});

test('the shared link starts with pageBaseUrl', async () => {
  const { account, shareService } = await launchAppAsOwner(
    '/share',
    { restaurant: PUBLIC },
    { pageBaseUrl: 'https://menu.example.com/' },
  );

  await pressButton('Share the link');

  await expectSharedText(
    shareService,
    expect.stringContaining(`https://menu.example.com/${account.uid}`),
  );
});

test('the table card has the restaurant’s name as text', async () => {
  const { shareService } = await launchAppAsOwner('/share', {
    restaurant: { ...PUBLIC, name: 'Fish & <Chips>' },
  });

  await pressButton('Print table cards');

  await waitFor(() =>
    expect(shareService.printHtml).toHaveBeenCalledWith(
      expect.stringContaining('<h1>Fish &amp; &lt;Chips&gt;</h1><svg'),
    ),
  );
});

test('a promotion without followers is shared with its text and link', async () => {
  const { account, shareService, offer } = await shareOffer(PUBLIC);

  await expectSharedText(
    shareService,
    expect.stringMatching(
      `^Lunch deal\n20% off .*\n${getPageLink(account)}\\?promotion=${offer.id}#`,
    ),
  );
});

test('while the page is off, a promotion can be shared without a link', async () => {
  const { shareService } = await shareOffer();

  await pressButton('Share without a link');

  await expectSharedText(shareService, expect.stringMatching(/^Lunch deal\n20% off .*\.$/));
});

test('the composer leads to sharing if there are no followers', async () => {
  const offer = buildOffer();
  await launchAppAsOwner(`/pushes/new?kind=offer&id=${offer.id}`, { offers: [offer] });

  await pressButton('Share your restaurant');

  expect(await screen.findByRole('switch', { name: 'Public page' })).toBeVisible();
});

describe('Home', () => {
  test('shows the current follower count and its trend', async () => {
    const { account } = await launchAppAsOwner('/', {
      followers: range(3).map(() => buildFollower()),
    });

    await backend.addRecords(account, {
      restaurantStats: [
        {
          id: account.uid,
          followerCounts: [{ date: getLocalDate('Europe/London', -30), count: 1 }],
        },
      ],
    });

    expect(await findButton('3 following, +2 in 30 days')).toBeVisible();
  });

  test('shows the next step to a restaurant without followers', async () => {
    await launchAppAsOwner('/');

    expect(await findButton('0 following')).toHaveTextContent(/Share your restaurant/);
  });
});

test('the profile saves a description and a website', async () => {
  const { account } = await launchAppAsOwner('/profile/edit');

  await fillFields({ 'About your restaurant': 'Charcoal grill', Website: 'example.com' });
  await pressButton('Save');

  await expectRecord('restaurants', account.uid, {
    description: 'Charcoal grill',
    websiteUrl: 'https://example.com',
  });
});

test('the Menu tab requests a thumbnail of a stored photo', async () => {
  const imageUrl = `${FUNCTIONS_URL}/getImage/${randomUUID()}`;
  await launchAppAsOwner('/menu', { menuItems: [buildMenuItem({ imageUrl })] });

  const row = await findButton('Lamb Kofta');

  expect(row.findAllByProps({ uri: imageUrl }).at(-1).children[0].props.source).toEqual({
    uri: `${imageUrl}?width=200`,
  });
});
