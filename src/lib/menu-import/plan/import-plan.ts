import { countBy, difference, sortBy, without } from 'es-toolkit/array';

import { UserError } from '@/src/lib/errors';
import { MAX_COUNT } from '@/src/lib/limits';
import { getDishKey, type RowError } from '@/src/lib/menu-import/imported-dishes';
import type { ParsedMenu } from '@/src/lib/menu-import/parse-menu-csv';
import type { ImportedItem } from '@/src/lib/menu-import/parse-row';
import { CATEGORY_LIMIT_MESSAGE } from '@/src/lib/menu/categories';
import { getNextSortOrder } from '@/src/lib/menu/ordering';
import { ITEM_LIMIT_MESSAGE } from '@/src/lib/menu/plan-item-save';
import { indexItemsById } from '@/src/lib/promotions/item-links';
import { validateNewPrices, type PriceContext } from '@/src/lib/promotions/price-conflicts';
import { formatCount } from '@/src/lib/text';
import type { Menu, MenuItem } from '@/src/types/menu';

import {
  DEFAULT_CHANGE_KINDS,
  listChangeKinds,
  revertDisabledChanges,
  type ChangeKind,
} from './change-kinds';
import { buildImportChange, type ImportChange } from './import-change';
import { matchDishes } from './match-dishes';
import { mergeDish, type MergedItem } from './merge-dish';

export interface ImportTarget {
  restaurantId: string;
  menu: Menu;
  importId: string;
}

export interface PlannedItem extends MergedItem {
  /** This is undefined for a new item. */
  storedItem: MenuItem | undefined;
}

export interface ImportPlan {
  plannedItems: PlannedItem[];
  rowErrors: RowError[];
  /** These count the items with each kind of change, whether or not that kind is enabled. */
  changeCounts: Partial<Record<ChangeKind, number>>;
  change: ImportChange;
  /** If this is set, the import would exceed a limit and must not be committed. */
  limitErrorMessage: string | undefined;
}

const DEFAULT_CATEGORY_NAME = 'Dishes';

function validateLimits(itemCount: number, categoryCount: number): string | undefined {
  if (itemCount > MAX_COUNT.menuItems) {
    return `${ITEM_LIMIT_MESSAGE}, counting each size. Remove at least ${formatCount(itemCount - MAX_COUNT.menuItems, 'price')} and try again.`;
  }
  if (categoryCount > MAX_COUNT.categories) {
    return `${CATEGORY_LIMIT_MESSAGE}, and this would make ${categoryCount}. Combine some and try again.`;
  }
  return undefined;
}

/** Applies every kind of change. `categories` includes each category that the result refers to. */
function mergeMenu(
  importedItems: ImportedItem[],
  { restaurantId, menu, importId }: ImportTarget,
  currency: string,
): Pick<ImportPlan, 'plannedItems' | 'rowErrors'> & Pick<Menu, 'categories'> {
  const categoriesByKey = new Map(
    menu.categories.map((category) => [getDishKey(category.name), category]),
  );
  const firstSortOrder = getNextSortOrder(menu.categories) - categoriesByKey.size;
  function resolveCategoryId(name = DEFAULT_CATEGORY_NAME): string {
    const sortOrder = firstSortOrder + categoriesByKey.size;
    const category = categoriesByKey.get(getDishKey(name)) ?? {
      id: `${importId}-category-${sortOrder}`,
      restaurantId,
      name,
      servingHours: null,
      sortOrder,
    };
    categoriesByKey.set(getDishKey(name), category);
    return category.id;
  }

  const itemsById = indexItemsById(menu.items);
  const rowErrors: RowError[] = [];
  const mergedItems = matchDishes(importedItems, menu).flatMap(
    ({ importedItems: dishItems, storedDishes }) => {
      try {
        if (storedDishes.length > 1) {
          throw new UserError(
            'Several of your items have this name. Give its current category, or rename one of them.',
          );
        }
        return mergeDish(dishItems, storedDishes[0], {
          restaurantId,
          currency,
          importId,
          resolveCategoryId,
        });
      } catch (error) {
        if (!(error instanceof UserError)) throw error;
        for (const { rowNumber, name } of dishItems) {
          rowErrors.push({ rowNumber, name, message: error.message });
        }
        return [];
      }
    },
  );
  return {
    plannedItems: mergedItems.map((mergedItem) => ({
      ...mergedItem,
      storedItem: itemsById.get(mergedItem.item.id),
    })),
    rowErrors,
    categories: [...categoriesByKey.values()],
  };
}

export function planImport(
  parsedMenu: ParsedMenu,
  importTarget: ImportTarget,
  priceContext: PriceContext,
  enabledKinds = DEFAULT_CHANGE_KINDS,
): ImportPlan {
  const { menu } = importTarget;
  const mergedMenu = mergeMenu(parsedMenu.items, importTarget, priceContext.moneySettings.currency);
  const newPrices = new Map(
    enabledKinds.includes('price')
      ? mergedMenu.plannedItems.map(({ item }) => [item.id, item.priceCents])
      : [],
  );
  const priceErrors = validateNewPrices(newPrices, priceContext);

  const rowErrors = [...parsedMenu.rowErrors, ...mergedMenu.rowErrors];
  const plannedItems = mergedMenu.plannedItems.flatMap((plannedItem) => {
    const { item, storedItem, importedItem } = plannedItem;
    if (!storedItem) return enabledKinds.includes('newItem') ? plannedItem : [];
    const priceError = priceErrors.get(item.id);
    if (priceError && importedItem) {
      rowErrors.push({
        rowNumber: importedItem.rowNumber,
        name: item.name,
        message: `Its price is not changed. ${priceError}.`,
      });
    }
    return {
      ...plannedItem,
      item: revertDisabledChanges(
        item,
        storedItem,
        priceError ? without(enabledKinds, 'price') : enabledKinds,
      ),
    };
  });

  const change = buildImportChange(
    plannedItems,
    menu,
    difference(mergedMenu.categories, menu.categories),
  );
  return {
    plannedItems,
    rowErrors: sortBy(rowErrors, ['rowNumber']),
    changeCounts: countBy(
      mergedMenu.plannedItems.flatMap(({ storedItem, item }) => listChangeKinds(storedItem, item)),
      (kind) => kind,
    ),
    change,
    limitErrorMessage: validateLimits(
      menu.items.length + change.newItems.length,
      menu.categories.length + change.newCategories.length,
    ),
  };
}
