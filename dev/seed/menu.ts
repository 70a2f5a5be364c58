import { deburr, kebabCase } from 'es-toolkit/string';

import type { Menu } from '@/src/types/menu';
import type { Restaurant } from '@/src/types/restaurant';

import { drawDish, type DishShape } from './images';

type Dish = [
  name: string,
  priceCents: number,
  description: string,
  dietaryTags: string[],
  shape: DishShape,
  color: string,
];

const DISHES_BY_CATEGORY: Record<string, Dish[]> = {
  Mezze: [
    [
      'Hummus',
      650,
      'Chickpeas, tahini and lemon, with warm flatbread.',
      ['vegan'],
      'bowl',
      '#E3C27D',
    ],
    [
      'Falafel',
      700,
      'Fried to order, with pickled turnip.',
      ['vegan', 'gluten-free'],
      'pieces',
      '#8A5A24',
    ],
    ['Tabbouleh', 695, 'Parsley, mint, tomato and fine bulgur.', ['vegan'], 'bowl', '#6BA553'],
    ['Grilled Halloumi', 850, 'With honey and za’atar.', ['vegetarian'], 'pieces', '#EBCB8B'],
    [
      'Muhammara',
      725,
      'Roast red pepper and walnut dip.',
      ['vegan', 'contains-nuts', 'spicy'],
      'bowl',
      '#C8502E',
    ],
  ],
  Grill: [
    ['Lamb Kofta', 1250, 'Two skewers with sumac onions.', ['halal'], 'skewers', '#7A3B22'],
    [
      'Shish Taouk',
      1395,
      'Chicken marinated in yoghurt and garlic.',
      ['halal'],
      'skewers',
      '#D8923F',
    ],
    [
      'Sea Bass Harra',
      1850,
      'With chilli, coriander and tahini.',
      ['spicy', 'gluten-free'],
      'skewers',
      '#C9B8A3',
    ],
    [
      'Charred Cauliflower',
      1100,
      'With pomegranate and green tahini.',
      ['vegan'],
      'pieces',
      '#D9BE8A',
    ],
  ],
  Desserts: [
    [
      'Baklava',
      550,
      'Three pieces, with pistachio.',
      ['vegetarian', 'contains-nuts'],
      'pieces',
      '#C98A2E',
    ],
    [
      'Knafeh',
      750,
      'Warm cheese pastry in orange blossom syrup.',
      ['vegetarian'],
      'bowl',
      '#E88A2A',
    ],
  ],
  Drinks: [
    ['Mint Lemonade', 425, 'Pressed each morning.', ['vegan'], 'glass', '#BFDD7A'],
    ['House Rosé', 700, '175 ml.', [], 'glass', '#F0A0A0'],
    ['Pale Lager', 575, '330 ml.', [], 'glass', '#F0BE3C'],
  ],
};

const SOLD_OUT_NAMES = ['Tabbouleh', 'Sea Bass Harra'];

/** A record's id is its name in kebab case. */
export function buildDemoMenu({ id: restaurantId, currency, updatedAt }: Restaurant): Menu {
  const categoryEntries = Object.entries(DISHES_BY_CATEGORY);
  return {
    categories: categoryEntries.map(([name], sortOrder) => ({
      id: kebabCase(name),
      restaurantId,
      name,
      sortOrder,
    })),
    items: categoryEntries.flatMap(([categoryName, dishes]) =>
      dishes.map(([name, priceCents, description, dietaryTags, shape, color], sortOrder) => ({
        id: kebabCase(deburr(name)),
        restaurantId,
        categoryId: kebabCase(categoryName),
        name,
        description,
        priceCents,
        currency,
        imageUrl: drawDish(shape, color),
        dietaryTags,
        available: !SOLD_OUT_NAMES.includes(name),
        availableAt: null,
        sortOrder,
        updatedAt,
      })),
    ),
  };
}
