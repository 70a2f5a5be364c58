import { randomUUID } from 'node:crypto';

import { deleteAccount, startAccountDeletion } from '@/functions/src/accounts/delete-account';
import { createCachedLoader } from '@/functions/src/page/load-records';
import { HIDDEN, SOLD_OUT } from '@/src/lib/menu/availability';
import {
  buildCategory,
  buildEvent,
  buildHappyHour,
  buildHappyHourItem,
  buildMenuItem,
  buildOffer,
  buildSizes,
  buildSpecialHours,
} from '@/test/support/builders';
import { FUNCTIONS_URL } from '@/test/support/client';
import { backend } from '@/test/support/shared-backend';

const IMAGE_ID = randomUUID();
const STORED_IMAGE_URL = `https://functions.example.com/getImage/${IMAGE_ID}`;

async function fetchPage(path, headers) {
  const response = await fetch(`${FUNCTIONS_URL}/getRestaurantPage/${path}`, { headers });
  return { status: response.status, headers: response.headers, html: await response.text() };
}

async function seedPage({ restaurant, ...records } = {}) {
  return (
    await backend.seedAccount({ restaurant: { isPagePublic: true, ...restaurant }, ...records })
  ).uid;
}

async function seedAndDelete(runDeletion) {
  const uid = await seedPage();
  await runDeletion({ uid, signedInAt: Date.now() });
  return uid;
}

async function renderPage(records, query = '') {
  return (await fetchPage((await seedPage(records)) + query)).html;
}

describe('the page of a published restaurant', () => {
  let page;

  beforeAll(async () => {
    const category = buildCategory({
      name: 'Roasts',
      servingHours: { weekdays: [0], startTime: '12:00', endTime: '16:00' },
    });
    page = await fetchPage(
      await seedPage({
        restaurant: { specialHours: [{ ...buildSpecialHours('2040-12-25'), note: 'Christmas' }] },
        menuCategories: [category],
        menuItems: buildSizes(
          'Beef',
          { Small: 1000, Large: 2000 },
          { categoryId: category.id, allergens: ['celery'] },
        ),
        offers: [buildOffer()],
        events: [buildEvent({ status: 'cancelled' })],
      }),
      { 'Accept-Language': 'en-US,en;q=0.9' },
    );
  });

  test.each([
    ['the hours', /Monday<\/dt><dd>11:00\sAM–11:00\sPM/],
    ['a closure', 'Closed · Christmas'],
    ['a phone link', 'href="tel:+442079460000"'],
    ['a Follow link', /href="https:\/\/example.com\/follow\/\w+">Follow/],
    ['a running offer', /On now.*Lunch deal/],
    ['a cancelled event', /Cancelled.*Wine tasting/],
    ['a category link', '<a href="#category-0">Roasts</a>'],
    ['serving hours', /erved now · Sun 12:00/],
    ['allergens', 'Allergens: celery'],
    ['the price of a size that applies now', /Large <b[^>]*>\$16.00/],
  ])('has %s', (_description, expected) => {
    expect(page.html).toMatch(expected);
  });

  test('has a Content-Security-Policy that allows only its own images, fonts and style sheet', () => {
    expect(page.headers.get('Content-Security-Policy').split('; ')).toEqual([
      "default-src 'none'",
      `img-src ${FUNCTIONS_URL}/getImage/`,
      "font-src 'self'",
      expect.stringMatching(/^style-src 'sha256-/),
      "base-uri 'none'",
      "form-action 'none'",
    ]);
  });

  test('sets no cookie', () => {
    expect(page.headers.has('Set-Cookie')).toBe(false);
  });
});

test('the page omits every record that a diner may not read', async () => {
  const unavailableItems = [HIDDEN, SOLD_OUT].map((availability) =>
    buildMenuItem({ name: 'Private', ...availability }),
  );
  const item = buildMenuItem();
  const title = 'Private';

  const html = await renderPage({
    menuItems: [item, ...unavailableItems],
    offers: [
      buildOffer({ itemIds: [...unavailableItems, item].map(({ id }) => id) }),
      buildOffer({ title, status: 'draft' }),
      buildOffer({ title, status: 'archived' }),
    ],
    events: [buildEvent({ title, status: 'draft' })],
    happyHours: ['draft', 'paused'].map((status) =>
      buildHappyHour({ title, status, items: [buildHappyHourItem(item)] }),
    ),
  });

  expect(html).toContain('20% off Lamb Kofta');
  expect(html).not.toContain('Private');
});

test.each([
  ['a page that is off', () => seedPage({ restaurant: { isPagePublic: false } })],
  ['a draft restaurant', () => seedPage({ restaurant: { status: 'draft' } })],
  ['a malformed id', () => '__id__'],
  ['no id', () => ''],
  [
    'an account that is being deleted',
    async () => seedAndDelete((caller) => startAccountDeletion(backend.db, caller, new Date())),
  ],
  [
    'a deleted account',
    () => seedAndDelete((caller) => deleteAccount(backend, caller, new Date())),
  ],
])('%s gives the same 404 as an unknown id', async (_description, createPath) => {
  const { html } = await fetchPage('unknown');

  expect(await fetchPage(await createPath())).toMatchObject({ status: 404, html });
});

test('markup in every text field stays text', async () => {
  const text = '"></title><script>';
  const category = buildCategory({ id: `${randomUUID()}"><script>`, name: text });
  const items = buildSizes(
    text,
    { [text]: 500 },
    { categoryId: category.id, description: text, dietaryTags: [text], imageUrl: text },
  );
  const texts = { title: text, description: text, imageUrl: text };
  const offer = buildOffer({
    ...texts,
    id: category.id,
    terms: text,
    discountType: 'text',
    discountValue: null,
    discountText: text,
  });

  const html = await renderPage(
    {
      restaurant: {
        ...Object.fromEntries(
          ['name', 'description', 'phone', 'address', 'logoUrl', 'coverUrl'].map((name) => [
            name,
            text,
          ]),
        ),
        cuisineTags: [text],
        websiteUrl: `https://${text}`,
        specialHours: [
          { ...buildSpecialHours('2020-01-01', '2040-01-01', '00:00-00:00'), note: text },
        ],
      },
      menuCategories: [category],
      menuItems: items,
      offers: [offer],
      events: [buildEvent({ ...texts, venue: `${text}!` })],
      happyHours: [
        buildHappyHour({ title: text, items: items.map((item) => buildHappyHourItem(item)) }),
      ],
    },
    `?promotion=${encodeURIComponent(offer.id)}`,
  );

  expect(html).toContain('&quot;&gt;&lt;/title&gt;&lt;script&gt;');
  expect(html).not.toContain('<script');
});

test('only images that the project stores are embedded, as thumbnails', async () => {
  const html = await renderPage({
    menuItems: [STORED_IMAGE_URL, 'https://tracker.example.com/pixel'].map((imageUrl) =>
      buildMenuItem({ imageUrl }),
    ),
  });

  expect(html.match(/(?<= src=")[^"]+/g)).toEqual([
    `${FUNCTIONS_URL}/getImage/${IMAGE_ID}?width=200`,
  ]);
});

test('the link of a promotion has its title and photo in the Open Graph tags', async () => {
  const event = buildEvent({ imageUrl: STORED_IMAGE_URL });

  const html = await renderPage({ events: [event] }, `?promotion=${event.id}`);

  expect(html).toContain('<meta property="og:title" content="Wine tasting"/>');
  expect(html).toContain(
    `<meta property="og:image" content="${FUNCTIONS_URL}/getImage/${IMAGE_ID}?width=1200"/>`,
  );
});

test('concurrent requests share one load', async () => {
  const uid = await seedPage();
  const loadRecords = createCachedLoader(backend.db);

  const [firstRecords, secondRecords] = await Promise.all([loadRecords(uid), loadRecords(uid)]);

  expect(secondRecords.menu).toBe(firstRecords.menu);
});
