import { difference, partition } from 'es-toolkit/array';
import { omit, pick } from 'es-toolkit/object';

import { UserError } from '@/src/lib/errors';
import { MAX_COUNT } from '@/src/lib/limits';
import { parseValidPrice } from '@/src/lib/money/price-input';
import { indexItemsById } from '@/src/lib/promotions/item-links';
import { areFieldsEqual } from '@/src/lib/records/conflicts';
import { formatCount } from '@/src/lib/text';
import type { DisplaySettings } from '@/src/types/display';
import type {
  Availability,
  Dish,
  Menu,
  MenuCategory,
  MenuChange,
  NewMenuItem,
} from '@/src/types/menu';
import type { Instant } from '@/src/types/time';

import {
  AVAILABILITY_FIELD_NAMES,
  AVAILABLE,
  getNextRestockInstant,
  HIDDEN,
  SOLD_OUT,
} from './availability';
import { listCategoryItems } from './categories';
import { createNameFields, getDishId } from './dishes';
import {
  createItemValues,
  findExistingCategoryId,
  listSizeValues,
  type ItemFormValues,
  type SizeValues,
} from './item-form';
import { ensureAscendingOrder, getNextSortOrder, sortRecordsBySortOrder } from './ordering';

export const ITEM_LIMIT_MESSAGE = `A menu can have up to ${formatCount(MAX_COUNT.menuItems, 'item')}`;

interface ItemSaveInput {
  restaurantId: string;
  /** The ids of a new dish, of new sizes and of a new category are derived from this. */
  newRecordId: string;
  values: ItemFormValues;
  /** This is the dish that the form started from, or undefined for a new dish. */
  baseDish: Dish | undefined;
  shouldOverwrite: boolean;
  menu: Menu;
  displaySettings: DisplaySettings;
  now: Date;
}

function resolveCategory({ values, menu, restaurantId, newRecordId }: ItemSaveInput): {
  categoryId: string;
  newCategories: MenuCategory[];
} {
  const existingId = findExistingCategoryId(values, menu.categories);
  if (existingId) return { categoryId: existingId, newCategories: [] };
  const name = values.newCategoryName;
  const sortOrder = getNextSortOrder(menu.categories);
  return {
    categoryId: newRecordId,
    newCategories: [{ id: newRecordId, restaurantId, name, servingHours: null, sortOrder }],
  };
}

function buildAvailability(
  { available }: SizeValues,
  { isHidden, isBackTomorrow }: ItemFormValues,
  restockAt: Instant,
): Availability {
  if (isHidden) return HIDDEN;
  return available ? AVAILABLE : { ...SOLD_OUT, availableAt: isBackTomorrow ? restockAt : null };
}

/** Builds one item for each size of the form, with consecutive sort orders from `firstSortOrder`. */
function buildItems(
  { restaurantId, newRecordId, values, baseDish, displaySettings, now }: ItemSaveInput,
  categoryId: string,
  firstSortOrder: number,
): NewMenuItem[] {
  const dish = { id: baseDish?.id ?? newRecordId, name: values.name };
  const restockAt = getNextRestockInstant(now, displaySettings.timeZone);
  return listSizeValues(values).map((size, index) => ({
    ...createNameFields(dish, size.label),
    ...pick(values, ['description', 'dietaryTags', 'allergens']),
    ...buildAvailability(size, values, restockAt),
    id: size.itemId ?? (index === 0 ? newRecordId : `${newRecordId}-${index}`),
    restaurantId,
    categoryId,
    priceCents: parseValidPrice(size.price, displaySettings),
    currency: displaySettings.currency,
    imageUrl: values.image?.uri ?? null,
    sortOrder: firstSortOrder + index,
  }));
}

/** Availability has its own switch and job, so it is written only if the form has changed it. */
function hasAvailabilityChanged(
  item: NewMenuItem,
  baseDish: Dish,
  { displaySettings, now }: ItemSaveInput,
): boolean {
  const baseValues = createItemValues(baseDish, displaySettings);
  const baseSize = listSizeValues(baseValues).find(({ itemId }) => itemId === item.id);
  if (!baseSize) return true;
  const baseAvailability = buildAvailability(
    baseSize,
    baseValues,
    getNextRestockInstant(now, displaySettings.timeZone),
  );
  return !areFieldsEqual(item, baseAvailability, AVAILABILITY_FIELD_NAMES);
}

export function planItemSave(input: ItemSaveInput): MenuChange {
  const { baseDish, newRecordId, menu, shouldOverwrite } = input;
  const dishId = baseDish?.id ?? newRecordId;
  const [liveItems, otherItems] = partition(menu.items, (item) => getDishId(item) === dishId);
  const { categoryId, newCategories } = resolveCategory(input);
  const categoryItems = sortRecordsBySortOrder(listCategoryItems(otherItems, categoryId));
  const firstSortOrder =
    sortRecordsBySortOrder(listCategoryItems(liveItems, categoryId))[0]?.sortOrder ??
    getNextSortOrder(categoryItems);

  const items = buildItems(input, categoryId, firstSortOrder);
  const replacedItems = indexItemsById(shouldOverwrite ? liveItems : (baseDish?.items ?? []));
  const [updatedItems, newItems] = partition(items, ({ id }) => replacedItems.has(id));
  if (newItems.length > 0 && otherItems.length + items.length > MAX_COUNT.menuItems) {
    throw new UserError(ITEM_LIMIT_MESSAGE);
  }

  const needsSortOrders =
    newItems.length > 0 || liveItems.some((item) => item.categoryId !== categoryId);
  const itemUpdates = updatedItems.map((item) => {
    const keepsAvailability = baseDish && !hasAvailabilityChanged(item, baseDish, input);
    const changes = omit(item, [
      ...(keepsAvailability ? AVAILABILITY_FIELD_NAMES : []),
      ...(needsSortOrders ? [] : ['sortOrder' as const]),
    ]);
    return { id: item.id, changes, baseItem: replacedItems.get(item.id) };
  });
  const followingItems = needsSortOrders
    ? categoryItems.filter(({ sortOrder }) => sortOrder >= firstSortOrder)
    : [];
  const shiftedItems = difference(ensureAscendingOrder([...items, ...followingItems]), [
    ...items,
    ...followingItems,
  ]);

  return {
    newCategories,
    newItems,
    itemUpdates: [
      ...itemUpdates,
      ...shiftedItems.map(({ id, sortOrder }) => ({ id, changes: { sortOrder } })),
    ],
    deletedItemIds: difference(
      [...replacedItems.keys()],
      items.map(({ id }) => id),
    ),
    replacedGroupId: baseDish?.items[0].variant?.groupId,
    shouldOverwrite,
  };
}
