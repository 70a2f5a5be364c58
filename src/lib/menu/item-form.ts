import Joi from 'joi';

import { createImageValue, imageSchema } from '@/src/lib/images';
import { MAX_COUNT, MAX_LENGTH } from '@/src/lib/limits';
import { formatPriceInput } from '@/src/lib/money/format-price';
import { validatePrice, parseValidPrice } from '@/src/lib/money/price-input';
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

/** `categoryId` has this value while the owner is naming a new category. */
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

export function createItemValues(item: MenuItem, moneySettings: MoneySettings): ItemFormValues {
  const { name, description, categoryId, dietaryTags, available } = item;
  const price = formatPriceInput(item.priceCents, moneySettings);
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

export function buildItemFields(
  values: ItemFormValues,
  moneySettings: MoneySettings,
): MenuItemFields {
  const { name, description, categoryId, dietaryTags, available } = values;
  const priceCents = parseValidPrice(values.price, moneySettings);
  const imageUrl = values.image?.uri ?? null;
  return { name, description, priceCents, categoryId, imageUrl, dietaryTags, available };
}

/**
 * A `newCategoryName` that equals the name of one of `categories` resolves to that category's id.
 */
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
  function validateName(name: string, values: ItemFormValues): string | undefined {
    const categoryId = findExistingCategoryId(values, categories) ?? NEW_CATEGORY_ID;
    const sameNameIds = listCategoryItems(priceContext.items, categoryId)
      .filter((item) => normalizeName(item.name) === normalizeName(name))
      .map(({ id }) => id);
    const isDuplicateName = sameNameIds.length > 0 && !sameNameIds.includes(itemId);
    return isDuplicateName ? 'This category already has an item with this name' : undefined;
  }

  function validateItemPrice(text: string): string | undefined {
    return validatePrice(text, priceContext.moneySettings, (priceCents) =>
      validateNewPrices(new Map([[itemId, priceCents]]), priceContext).get(itemId),
    );
  }

  function validateNewCategory(name: string): string | undefined {
    const isAtCategoryLimit = categories.length >= MAX_COUNT.categories;
    return isAtCategoryLimit && !findCategoryByName(categories, name)
      ? CATEGORY_LIMIT_MESSAGE
      : undefined;
  }

  return Joi.object({
    name: createTextSchema(MAX_LENGTH.itemName, 'Enter a name').custom(createRule(validateName)),
    price: Joi.custom(createRule(validateItemPrice)),
    description: createTextSchema(MAX_LENGTH.itemDescription),
    categoryId: Joi.valid(NEW_CATEGORY_ID, ...categories.map(({ id }) => id)).messages({
      'any.only': 'Choose a category',
    }),
    newCategoryName: Joi.when('categoryId', {
      is: NEW_CATEGORY_ID,
      then: categoryNameSchema.custom(createRule(validateNewCategory)),
    }),
    image: imageSchema,
    dietaryTags: Joi.array()
      .max(MAX_COUNT.tags)
      .messages({ 'array.max': 'Choose up to {#limit} tags' }),
    available: Joi.boolean(),
  });
}
