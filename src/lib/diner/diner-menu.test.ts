import { SOLD_OUT } from '@/src/lib/menu/availability';
import {
  buildCategory,
  buildHappyHour,
  buildMenuItem,
  buildSizes,
  buildSpecialPriceItem,
  DEFAULT_CATEGORY_ID,
  DISPLAY_SETTINGS,
} from '@/test/support/builders';

import { buildDinerMenu } from './diner-menu';

const SATURDAY_EVENING = new Date('2027-01-09T20:00Z');
const SUNDAY_LUNCH = new Date('2027-01-10T13:00Z');
const mains = buildCategory({ id: DEFAULT_CATEGORY_ID, sortOrder: 1 });

function listDishes(items, promotions = []) {
  return buildDinerMenu(
    { categories: [mains], items },
    promotions,
    SUNDAY_LUNCH,
    DISPLAY_SETTINGS,
  ).flatMap(({ dishes }) => dishes);
}

describe('a category with serving hours', () => {
  const roasts = buildCategory({
    name: 'Roasts',
    servingHours: { weekdays: [0], startTime: '12:00', endTime: '16:00' },
  });
  const menu = {
    categories: [roasts, mains],
    items: [buildMenuItem({ categoryId: roasts.id }), buildMenuItem()],
  };

  test('keeps its position while it is served', () => {
    expect(buildDinerMenu(menu, [], SUNDAY_LUNCH, DISPLAY_SETTINGS)).toMatchObject([
      { name: 'Roasts', servingText: expect.stringMatching(/^Served now · Sun.* 12:00–16:00$/) },
      { name: 'Mains', servingText: '' },
    ]);
  });

  test('comes last while it is not served', () => {
    expect(buildDinerMenu(menu, [], SATURDAY_EVENING, DISPLAY_SETTINGS)).toMatchObject([
      { name: 'Mains' },
      { name: 'Roasts', isServed: false },
    ]);
  });
});

test('a happy hour on one size lowers only that price', () => {
  const [half, pint] = buildSizes();
  const happyHour = buildHappyHour({ items: [buildSpecialPriceItem(pint, 500)] });

  expect(listDishes([half, pint], [happyHour])[0].prices).toEqual([
    { sizeLabel: 'Half', price: '$3.00', normalPrice: null },
    { sizeLabel: 'Pint', price: '$5.00', normalPrice: '$5.80' },
  ]);
});

test('a sold-out size is omitted from its dish', () => {
  const [half, pint] = buildSizes();

  expect(listDishes([{ ...half, ...SOLD_OUT }, pint])).toMatchObject([
    { name: 'Stout', prices: [{ sizeLabel: 'Pint' }] },
  ]);
});

test('allergens that are not stated differ from none', () => {
  const items = [null, [], ['milk', 'tree-nuts']].map((allergens, sortOrder) =>
    buildMenuItem({ allergens, sortOrder }),
  );

  expect(listDishes(items).map(({ allergenText }) => allergenText)).toEqual([
    'Allergens not stated: ask staff',
    'Allergens: none',
    'Allergens: milk, tree nuts',
  ]);
});
