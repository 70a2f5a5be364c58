import Joi from 'joi';

import { imageSchema } from '@/src/lib/images';
import { MAX_COUNT, MAX_LENGTH } from '@/src/lib/limits';
import { validatePrice } from '@/src/lib/money/price-input';
import { validateNewPrices, type PriceContext } from '@/src/lib/promotions/price-conflicts';
import { normalizeName } from '@/src/lib/text';
import { createRule, createTextSchema } from '@/src/lib/validation';
import type { MenuCategory } from '@/src/types/menu';

import { validateDietaryTags } from './allergens';
import {
  CATEGORY_LIMIT_MESSAGE,
  categoryNameSchema,
  findCategoryByName,
  listCategoryItems,
} from './categories';
import { formatItemName, getDishId, getDishName } from './dishes';
import {
  findExistingCategoryId,
  NEW_CATEGORY_ID,
  type ItemFormValues,
  type SizeValues,
} from './item-form';

function validateSizeLabel(
  label: string,
  _size: SizeValues,
  { name, sizes }: ItemFormValues,
): string | undefined {
  if (formatItemName(name, label).length > MAX_LENGTH.itemName) {
    return 'Shorten the name or the size';
  }
  const matchCount = sizes.filter(
    (size) => normalizeName(size.label) === normalizeName(label),
  ).length;
  return matchCount > 1 ? 'Two sizes have this name' : undefined;
}

export function createItemSchema(
  dishId: string,
  categories: MenuCategory[],
  priceContext: PriceContext,
): Joi.ObjectSchema<ItemFormValues> {
  const { items, moneySettings } = priceContext;

  function validateName(name: string, values: ItemFormValues): string | undefined {
    const categoryId = findExistingCategoryId(values, categories) ?? NEW_CATEGORY_ID;
    const matchingDishIds = listCategoryItems(items, categoryId)
      .filter((item) => normalizeName(getDishName(item)) === normalizeName(name))
      .map(getDishId);
    const isDuplicateName = matchingDishIds.length > 0 && !matchingDishIds.includes(dishId);
    return isDuplicateName ? 'This category already has an item with this name' : undefined;
  }

  function validateSizePrice(
    text: string,
    { itemId }: Pick<SizeValues, 'itemId'>,
  ): string | undefined {
    return validatePrice(text, moneySettings, (priceCents) =>
      itemId === null
        ? undefined
        : validateNewPrices(new Map([[itemId, priceCents]]), priceContext).get(itemId),
    );
  }

  function validateSinglePrice(text: string, values: ItemFormValues): string | undefined {
    return values.sizes.length === 0 ? validateSizePrice(text, values) : undefined;
  }

  function validateNewCategory(name: string): string | undefined {
    const isAtCategoryLimit = categories.length >= MAX_COUNT.categories;
    return isAtCategoryLimit && !findCategoryByName(categories, name)
      ? CATEGORY_LIMIT_MESSAGE
      : undefined;
  }

  const sizeSchema = Joi.object({
    label: createTextSchema(MAX_LENGTH.sizeLabel, 'Name the size').custom(
      createRule(validateSizeLabel),
    ),
    price: Joi.custom(createRule(validateSizePrice)),
  }).unknown();

  return Joi.object({
    name: createTextSchema(MAX_LENGTH.itemName, 'Enter a name').custom(createRule(validateName)),
    price: Joi.custom(createRule(validateSinglePrice)),
    sizes: Joi.array().items(sizeSchema).max(MAX_COUNT.sizes),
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
      .custom(
        createRule((tags: string[], { allergens }: ItemFormValues) =>
          validateDietaryTags(tags, allergens),
        ),
      )
      .messages({ 'array.max': 'Choose up to {#limit} tags' }),
  }).unknown();
}
