import { pick } from 'es-toolkit/object';

import { UserError } from '@/src/lib/errors';
import { MAX_COUNT } from '@/src/lib/limits';
import type { ItemState } from '@/src/lib/menu-import/cells/flag-cells';
import { SIZE_LIMIT_MESSAGE } from '@/src/lib/menu-import/imported-dishes';
import type { ImportedItem } from '@/src/lib/menu-import/parse-row';
import { validateDietaryTags } from '@/src/lib/menu/allergens';
import { AVAILABILITY_FIELD_NAMES, AVAILABLE, HIDDEN, SOLD_OUT } from '@/src/lib/menu/availability';
import { createNameFields } from '@/src/lib/menu/dishes';
import { normalizeName } from '@/src/lib/text';
import type { Availability, Dish, MenuItem, NewMenuItem } from '@/src/types/menu';

/** `item` is what the import would store for `importedItem`, or for another size of its dish. */
export interface MergedItem {
  item: NewMenuItem;
  importedItem: ImportedItem | undefined;
}

export interface MergeContext {
  restaurantId: string;
  currency: string;
  /** The ids of new records are derived from this, so that planning again gives the same ids. */
  importId: string;
  /** Returns the id of a stored or a new category. The name is undefined for the default category. */
  resolveCategoryId(categoryName: string | undefined): string;
}

function mergeAvailability(
  storedAvailability: Availability,
  { available, isHidden }: ItemState,
): Availability {
  if (isHidden) return HIDDEN;
  if (storedAvailability.isHidden && isHidden === false) {
    return available === false ? SOLD_OUT : AVAILABLE;
  }
  if (available === undefined || available === storedAvailability.available) {
    return pick(storedAvailability, AVAILABILITY_FIELD_NAMES);
  }
  return available ? AVAILABLE : SOLD_OUT;
}

/** All sizes of a dish share these fields. A blank cell keeps the value of `storedItem`. */
function mergeSharedFields(
  importedItems: ImportedItem[],
  storedItem: MenuItem | undefined,
  { resolveCategoryId }: MergeContext,
): Pick<MenuItem, 'categoryId' | 'description' | 'imageUrl' | 'dietaryTags' | 'allergens'> {
  const findValue = <TName extends keyof ImportedItem>(
    name: TName,
  ): ImportedItem[TName] | undefined =>
    importedItems.find((item) => item[name] !== undefined)?.[name];
  const storedDietaryFields = {
    dietaryTags: storedItem?.dietaryTags ?? [],
    allergens: storedItem?.allergens ?? null,
  };
  const dietaryTags = findValue('dietaryTags') ?? storedDietaryFields.dietaryTags;
  const allergens = findValue('allergens') ?? storedDietaryFields.allergens;
  const keepsCategory = storedItem && (!findValue('categoryName') || findValue('isCategoryCopied'));

  return {
    categoryId: keepsCategory
      ? storedItem.categoryId
      : resolveCategoryId(findValue('categoryName')),
    description: findValue('description') ?? storedItem?.description ?? '',
    imageUrl: storedItem?.imageUrl ?? null,
    // A tag is dropped if the allergens contradict it, because diners rely on the allergens.
    dietaryTags: dietaryTags.filter(
      (tag) => tag === 'contains-nuts' || !validateDietaryTags([tag], allergens),
    ),
    allergens,
  };
}

function findStoredSize({ sizeLabel }: ImportedItem, { items }: Dish): MenuItem | undefined {
  if (sizeLabel === '') {
    if (items.length > 1) {
      throw new UserError('This item has sizes on your menu, but the row names no size.');
    }
    return items[0];
  }
  if (!items[0].variant) {
    throw new UserError(
      'This item is on your menu without sizes. Add its sizes there, or delete it first.',
    );
  }
  return items.find(
    ({ variant }) => normalizeName(variant?.label ?? '') === normalizeName(sizeLabel),
  );
}

/** Returns every size that a dish has after the import. Throws a `UserError` if the sizes do not match. */
export function mergeDish(
  importedItems: ImportedItem[],
  storedDish: Dish | undefined,
  mergeContext: MergeContext,
): MergedItem[] {
  const { restaurantId, currency, importId } = mergeContext;
  const storedItems = storedDish?.items ?? [];
  const importedItemsByStoredItem = new Map<MenuItem, ImportedItem>();
  const newSizes: ImportedItem[] = [];
  for (const importedItem of importedItems) {
    const storedItem = storedDish && findStoredSize(importedItem, storedDish);
    if (storedItem) importedItemsByStoredItem.set(storedItem, importedItem);
    else newSizes.push(importedItem);
  }
  if (newSizes.length > 0 && storedItems.length + newSizes.length > MAX_COUNT.sizes) {
    throw new UserError(SIZE_LIMIT_MESSAGE);
  }

  const sharedFields = mergeSharedFields(importedItems, storedItems[0], mergeContext);
  const dish = storedDish ?? {
    id: `${importId}-${newSizes[0]?.rowNumber}`,
    name: newSizes[0]?.dishName ?? '',
  };
  const mergedStoredItems = storedItems.map((storedItem) => {
    const importedItem = importedItemsByStoredItem.get(storedItem);
    const sizeFields = importedItem && {
      priceCents: importedItem.priceCents,
      ...mergeAvailability(storedItem, importedItem),
    };
    return { importedItem, item: { ...storedItem, ...sharedFields, ...sizeFields } };
  });
  const newItems = newSizes.map((importedItem, index) => ({
    importedItem,
    item: {
      ...sharedFields,
      ...createNameFields(dish, importedItem.sizeLabel),
      ...mergeAvailability(AVAILABLE, importedItem),
      id: `${importId}-${importedItem.rowNumber}-${index}`,
      restaurantId,
      currency,
      priceCents: importedItem.priceCents,
      sortOrder: 0,
    },
  }));
  return [...mergedStoredItems, ...newItems];
}
