import { pick } from 'es-toolkit/object';

import { createImageValue } from '@/src/lib/images';
import { formatPriceInput } from '@/src/lib/money/format-price';
import type { MoneySettings } from '@/src/types/display';
import type { ImageValue } from '@/src/types/image';
import type { Allergen, Dish, MenuCategory, MenuItem } from '@/src/types/menu';

import { findCategoryByName } from './categories';

/** `categoryId` has this value while the owner is naming a new category. */
export const NEW_CATEGORY_ID = 'new-category';

export interface SizeValues {
  /** This is null for a size that has not been stored. */
  itemId: string | null;
  label: string;
  price: string;
  available: boolean;
}

/** `itemId`, `price` and `available` apply only while `sizes` is empty. */
export interface ItemFormValues extends Omit<SizeValues, 'label'> {
  name: string;
  sizes: SizeValues[];
  categoryId: string;
  newCategoryName: string;
  description: string;
  image: ImageValue | null;
  dietaryTags: string[];
  allergens: Allergen[] | null;
  isBackTomorrow: boolean;
  isHidden: boolean;
}

export function createEmptyItemValues(categoryId = NEW_CATEGORY_ID): ItemFormValues {
  return {
    name: '',
    itemId: null,
    price: '',
    available: true,
    sizes: [],
    categoryId,
    newCategoryName: '',
    description: '',
    image: null,
    dietaryTags: [],
    allergens: null,
    isBackTomorrow: false,
    isHidden: false,
  };
}

export function createItemValues(
  { name, items }: Dish,
  moneySettings: MoneySettings,
): ItemFormValues {
  const [firstItem] = items;
  const isHidden = items.every((item) => item.isHidden);
  // A hidden dish has `available` true in the form, so that showing it again makes it available.
  const createSizeValues = (item: MenuItem): Omit<SizeValues, 'label'> => ({
    itemId: item.id,
    price: formatPriceInput(item.priceCents, moneySettings),
    available: item.available || isHidden,
  });

  return {
    ...createSizeValues(firstItem),
    ...pick(firstItem, ['categoryId', 'description', 'dietaryTags', 'allergens']),
    name,
    sizes: items.flatMap((item) =>
      item.variant ? { ...createSizeValues(item), label: item.variant.label } : [],
    ),
    newCategoryName: '',
    image: createImageValue(firstItem.imageUrl),
    isBackTomorrow: items.some(({ availableAt }) => availableAt !== null),
    isHidden,
  };
}

export function createDuplicateValues(dish: Dish, moneySettings: MoneySettings): ItemFormValues {
  const values = createItemValues(dish, moneySettings);
  return {
    ...values,
    name: `${dish.name} copy`,
    itemId: null,
    sizes: values.sizes.map((size) => ({ ...size, itemId: null })),
  };
}

/** A dish without sizes has one entry, whose `label` is empty. */
export function listSizeValues({ sizes, itemId, price, available }: ItemFormValues): SizeValues[] {
  return sizes.length > 0 ? sizes : [{ itemId, label: '', price, available }];
}

/** A `newCategoryName` that equals the name of one of `categories` resolves to that category's id. */
export function findExistingCategoryId(
  { categoryId, newCategoryName }: ItemFormValues,
  categories: MenuCategory[],
): string | undefined {
  return categoryId === NEW_CATEGORY_ID
    ? findCategoryByName(categories, newCategoryName)?.id
    : categoryId;
}
