import { deburr, kebabCase } from 'es-toolkit/string';

import { AVAILABLE, HIDDEN, SOLD_OUT } from '@/src/lib/menu/availability';
import { createNameFields } from '@/src/lib/menu/dishes';
import type { Availability, Menu, MenuItem } from '@/src/types/menu';
import type { Restaurant } from '@/src/types/restaurant';
import type { WeeklySchedule } from '@/src/types/time';

import { drawDish, type DishShape } from './images';

interface DemoDish extends Partial<Pick<MenuItem, 'dietaryTags' | 'allergens'>> {
  /** A dish without sizes has one price, whose key is ''. */
  prices: Record<string, number>;
  description: string;
  image?: [shape: DishShape, color: string];
  availability?: Availability;
}

const DISHES_BY_CATEGORY: Record<string, Record<string, DemoDish>> = {
  Mezze: {
    Hummus: {
      prices: { '': 650 },
      description: 'Chickpeas, tahini and lemon, with warm flatbread.',
      dietaryTags: ['vegan'],
      allergens: ['gluten', 'sesame', 'wheat'],
      image: ['bowl', '#E3C27D'],
    },
    Falafel: {
      prices: { '': 700 },
      description: 'Fried to order, with pickled turnip.',
      dietaryTags: ['vegan', 'gluten-free'],
      allergens: ['sesame'],
      image: ['pieces', '#8A5A24'],
    },
    Tabbouleh: {
      prices: { '': 695 },
      description: 'Parsley, mint, tomato and fine bulgur.',
      dietaryTags: ['vegan'],
      image: ['bowl', '#6BA553'],
      availability: SOLD_OUT,
    },
    'Grilled Halloumi': {
      prices: { '': 850 },
      description: 'With honey and za’atar.',
      dietaryTags: ['vegetarian'],
      allergens: ['milk'],
      image: ['pieces', '#EBCB8B'],
    },
    Muhammara: {
      prices: { '': 725 },
      description: 'Roast red pepper and walnut dip.',
      dietaryTags: ['vegan', 'spicy'],
      allergens: ['tree-nuts'],
      image: ['bowl', '#C8502E'],
    },
  },
  Grill: {
    'Lamb Kofta': {
      prices: { '': 1250 },
      description: 'Two skewers with sumac onions.',
      dietaryTags: ['halal'],
      allergens: [],
      image: ['skewers', '#7A3B22'],
    },
    'Shish Taouk': {
      prices: { '': 1395 },
      description: 'Chicken marinated in yoghurt and garlic.',
      dietaryTags: ['halal'],
      allergens: ['milk'],
      image: ['skewers', '#D8923F'],
    },
    'Sea Bass Harra': {
      prices: { '': 1850 },
      description: 'With chilli, coriander and tahini.',
      allergens: ['fish', 'sesame'],
      image: ['skewers', '#C9B8A3'],
      availability: SOLD_OUT,
    },
    'Charred Cauliflower': {
      prices: { '': 1100 },
      description: 'With pomegranate and green tahini.',
      dietaryTags: ['vegan'],
      image: ['pieces', '#D9BE8A'],
    },
  },
  'Weekend Brunch': {
    Shakshuka: {
      prices: { '': 1050 },
      description: 'Two eggs baked in tomato and pepper.',
      allergens: ['eggs'],
      image: ['bowl', '#D2452B'],
    },
  },
  Desserts: {
    Baklava: {
      prices: { '': 550 },
      description: 'Three pieces, with pistachio.',
      allergens: ['gluten', 'milk', 'tree-nuts', 'wheat'],
      image: ['pieces', '#C98A2E'],
    },
    Knafeh: {
      prices: { '': 750 },
      description: 'Warm cheese pastry in orange blossom syrup.',
      image: ['bowl', '#E88A2A'],
    },
    'Watermelon Granita': {
      prices: { '': 500 },
      description: 'Summer only.',
      image: ['bowl', '#F27D8A'],
      availability: HIDDEN,
    },
  },
  Drinks: {
    'Mint Lemonade': {
      prices: { '': 425 },
      description: 'Pressed each morning.',
      allergens: [],
      image: ['glass', '#BFDD7A'],
    },
    'House Rosé': {
      prices: { Glass: 700, Bottle: 2600 },
      description: '',
      allergens: ['sulphites'],
      image: ['glass', '#F0A0A0'],
    },
    'Pale Lager': {
      prices: { Half: 320, Pint: 595 },
      description: '',
      allergens: ['gluten'],
      image: ['glass', '#F0BE3C'],
    },
  },
};

const SERVING_HOURS_BY_CATEGORY: Record<string, WeeklySchedule> = {
  'Weekend Brunch': { weekdays: [0, 6], startTime: '12:00', endTime: '15:00' },
};

/** Lists the name and the SVG drawing of each dish that has an image. */
export function listDishDrawings(): { dishName: string; svg: string }[] {
  return Object.values(DISHES_BY_CATEGORY)
    .flatMap((dishes) => Object.entries(dishes))
    .flatMap(([dishName, { image }]) => (image ? { dishName, svg: drawDish(...image) } : []));
}

/** The id of each record is its name in kebab case. */
export function buildDemoMenu(
  { id: restaurantId, currency, updatedAt }: Restaurant,
  imageUrlsByDishName: Map<string, string>,
): Menu {
  const createId = (name: string): string => kebabCase(deburr(name));

  function buildItems(
    categoryName: string,
    dishName: string,
    dish: DemoDish,
  ): Omit<MenuItem, 'sortOrder'>[] {
    const {
      prices,
      description,
      dietaryTags = [],
      allergens = null,
      availability = AVAILABLE,
    } = dish;
    return Object.entries(prices).map(([sizeLabel, priceCents]) => ({
      ...createNameFields({ id: createId(dishName), name: dishName }, sizeLabel),
      ...availability,
      id: createId(`${dishName} ${sizeLabel}`),
      restaurantId,
      categoryId: createId(categoryName),
      description,
      priceCents,
      currency,
      imageUrl: imageUrlsByDishName.get(dishName) ?? null,
      dietaryTags,
      allergens,
      updatedAt,
    }));
  }

  return {
    categories: Object.keys(DISHES_BY_CATEGORY).map((name, sortOrder) => ({
      id: createId(name),
      restaurantId,
      name,
      servingHours: SERVING_HOURS_BY_CATEGORY[name] ?? null,
      sortOrder,
    })),
    items: Object.entries(DISHES_BY_CATEGORY)
      .flatMap(([categoryName, dishes]) =>
        Object.entries(dishes).flatMap(([dishName, dish]) =>
          buildItems(categoryName, dishName, dish),
        ),
      )
      .map((item, sortOrder) => ({ ...item, sortOrder })),
  };
}
