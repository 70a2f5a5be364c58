import Joi from 'joi';

import { createImageValue, imageSchema } from '@/src/lib/images';
import { MAX_COUNT, MAX_LENGTH } from '@/src/lib/limits';
import { formatPriceInput } from '@/src/lib/money/format-price';
import { findPriceProblem, parseValidPrice } from '@/src/lib/money/price-input';
import { validateNewPrices, type PriceContext } from '@/src/lib/promotions/price-conflicts';
import { normalizeName } from '@/src/lib/text';
import { createRule, createTextSchema } from '@/src/lib/validation';
import type { MoneySettings } from '@/src/types/display';
import type { ImageValue } from '@/src/types/image';
import type { MenuCategory, MenuItem, MenuItemFields } from '@/src/types/menu';

import {
  CATEGORY_LIMIT_MESSAGE,
  categoryNameSchema,
  findCategoryByName,
  listCategoryItems,
} from './categories';

/** The value of `categoryId` while the owner is naming a new category. */
export const NEW_CATEGORY_ID = 'new-category';

export interface ItemFormValues {
  name: string;
  description: string;
  price: string;
  categoryId: string;
  newCategoryName: string;
  image: ImageValue | null;
  dietaryTags: string[];
  available: boolean;
}

export function createEmptyItemValues(categoryId = NEW_CATEGORY_ID): ItemFormValues {
  return {
    name: '',
    description: '',
    price: '',
    categoryId,
    newCategoryName: '',
    image: null,
    dietaryTags: [],
    available: true,
  };
}

export function createItemValues(item: MenuItem, money: MoneySettings): ItemFormValues {
  const { name, description, categoryId, dietaryTags, available } = item;
  const price = formatPriceInput(item.priceCents, money);
  const image = createImageValue(item.imageUrl);
  return {
    name,
    description,
    price,
    categoryId,
    newCategoryName: '',
    image,
    dietaryTags,
    available,
  };
}

export function buildItemFields(values: ItemFormValues, money: MoneySettings): MenuItemFields {
  const { name, description, categoryId, dietaryTags, available } = values;
  const priceCents = parseValidPrice(values.price, money);
  const imageUrl = values.image?.uri ?? null;
  return { name, description, priceCents, categoryId, imageUrl, dietaryTags, available };
}

/** A "new" category with the name of an existing one is that one. */
export function findExistingCategoryId(
  { categoryId, newCategoryName }: ItemFormValues,
  categories: MenuCategory[],
): string | undefined {
  return categoryId === NEW_CATEGORY_ID
    ? findCategoryByName(categories, newCategoryName)?.id
    : categoryId;
}

export function createItemSchema(
  itemId: string,
  categories: MenuCategory[],
  priceContext: PriceContext,
): Joi.ObjectSchema<ItemFormValues> {
  /** An import finds an item by its category and name, so the pair has to be unique. */
  function findNameProblem(name: string, values: ItemFormValues): string | undefined {
    const categoryId = findExistingCategoryId(values, categories) ?? NEW_CATEGORY_ID;
    const sameNameIds = listCategoryItems(priceContext.items, categoryId)
      .filter((item) => normalizeName(item.name) === normalizeName(name))
      .map(({ id }) => id);
    const isTaken = sameNameIds.length > 0 && !sameNameIds.includes(itemId);
    return isTaken ? 'This category already has an item with this name' : undefined;
  }

  function findItemPriceProblem(text: string): string | undefined {
    return findPriceProblem(text, priceContext.money, (priceCents) =>
      validateNewPrices(new Map([[itemId, priceCents]]), priceContext).get(itemId),
    );
  }

  function findNewCategoryProblem(name: string): string | undefined {
    const isFull = categories.length >= MAX_COUNT.categories;
    return isFull && !findCategoryByName(categories, name) ? CATEGORY_LIMIT_MESSAGE : undefined;
  }

  return Joi.object({
    name: createTextSchema(MAX_LENGTH.itemName, 'Enter a name').custom(createRule(findNameProblem)),
    price: Joi.custom(createRule(findItemPriceProblem)),
    description: createTextSchema(MAX_LENGTH.itemDescription),
    categoryId: Joi.valid(NEW_CATEGORY_ID, ...categories.map(({ id }) => id)).messages({
      'any.only': 'Choose a category',
    }),
    newCategoryName: Joi.when('categoryId', {
      is: NEW_CATEGORY_ID,
      then: categoryNameSchema.custom(createRule(findNewCategoryProblem)),
    }),
    image: imageSchema,
    dietaryTags: Joi.array()
      .max(MAX_COUNT.tags)
      .messages({ 'array.max': 'Choose up to {#limit} tags' }),
    available: Joi.boolean(),
  });
}
