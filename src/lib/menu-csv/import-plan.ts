import { MAX_COUNT } from '@/src/lib/limits';
import { CATEGORY_LIMIT_MESSAGE } from '@/src/lib/menu/categories';
import { ITEM_LIMIT_MESSAGE } from '@/src/lib/menu/plan-item-save';
import { buildMenuSections } from '@/src/lib/menu/sections';
import { validateNewPrices, type PriceContext } from '@/src/lib/promotions/price-conflicts';
import { pickChangedFields } from '@/src/lib/records/conflicts';
import { formatCount } from '@/src/lib/text';
import type { Menu, MenuCategory, MenuItem, MenuItemUpdate, NewMenuItem } from '@/src/types/menu';

import { getItemKey } from './item-rows';
import { buildNewRecords, type ImportTarget } from './new-records';
import type { ParsedMenu, RowError } from './parse-menu-csv';
import type { ImportedItem } from './parse-row';

export interface ChangedItem extends MenuItemUpdate {
  rowNumber: number;
  item: MenuItem;
}

export interface ImportPlan {
  newCategories: MenuCategory[];
  newItems: NewMenuItem[];
  changedItems: ChangedItem[];
  unchangedItems: MenuItem[];
  rowErrors: RowError[];
  skippedRowCount: number;
  /** Set if the import would exceed a limit. Nothing may be written then. */
  limitErrorMessage: string | undefined;
}

/** Indexes each item by category and name, and by name alone for rows without a category. */
function indexItems(menu: Menu): Map<string, MenuItem[]> {
  const itemsByKey = new Map<string, MenuItem[]>();
  for (const { category, items } of buildMenuSections(menu)) {
    for (const item of items) {
      for (const key of [getItemKey(category.name, item.name), getItemKey(undefined, item.name)]) {
        itemsByKey.set(key, [...(itemsByKey.get(key) ?? []), item]);
      }
    }
  }
  return itemsByKey;
}

function pickItemChanges(item: MenuItem, importedItem: ImportedItem): MenuItemUpdate['changes'] {
  const {
    priceCents,
    description = item.description,
    dietaryTags = item.dietaryTags,
    available = item.available,
  } = importedItem;
  return pickChangedFields(item, { priceCents, description, dietaryTags, available });
}

/** Pairs each row with the items that it could mean. */
function matchRows(importedItems: ImportedItem[], menu: Menu): [ImportedItem, MenuItem[]][] {
  const itemsByKey = indexItems(menu);
  const findItems = ({ categoryName, name }: ImportedItem): MenuItem[] =>
    itemsByKey.get(getItemKey(categoryName, name)) ?? [];
  const matchedItems = new Set(importedItems.filter((row) => row.categoryName).flatMap(findItems));

  return importedItems.map((row) => [
    row,
    row.categoryName ? findItems(row) : findItems(row).filter((item) => !matchedItems.has(item)),
  ]);
}

function validateLimit(itemCount: number, categoryCount: number): string | undefined {
  if (itemCount > MAX_COUNT.menuItems) {
    const excessRowsLabel = formatCount(itemCount - MAX_COUNT.menuItems, 'row');
    return `${ITEM_LIMIT_MESSAGE}. Remove at least ${excessRowsLabel} and try again.`;
  }
  if (categoryCount > MAX_COUNT.categories) {
    return `${CATEGORY_LIMIT_MESSAGE}, and this would make ${categoryCount}. Combine some and try again.`;
  }
  return undefined;
}

export function planImport(
  parsedMenu: ParsedMenu,
  importTarget: ImportTarget,
  priceContext: PriceContext,
): ImportPlan {
  const { menu } = importTarget;
  const newRows: ImportedItem[] = [];
  const changedItems: ChangedItem[] = [];
  const unchangedItems: MenuItem[] = [];
  const rowErrors = [...parsedMenu.rowErrors];

  for (const [row, [item, ...otherItems]] of matchRows(parsedMenu.items, menu)) {
    const { rowNumber, name } = row;
    const changes = item ? pickItemChanges(item, row) : {};
    if (!item) {
      newRows.push(row);
    } else if (otherItems.length > 0) {
      rowErrors.push({
        rowNumber,
        name,
        message: 'Several of your items have this name. Add a category, or rename one of them.',
      });
    } else if (Object.keys(changes).length > 0) {
      changedItems.push({ id: item.id, changes, rowNumber, item });
    } else {
      unchangedItems.push(item);
    }
  }

  const newPrices = changedItems.map(
    ({ id, item, changes }) => [id, changes.priceCents ?? item.priceCents] as const,
  );
  const conflicts = validateNewPrices(new Map(newPrices), priceContext);
  for (const { id, rowNumber, item } of changedItems) {
    if (conflicts.has(id)) {
      rowErrors.push({ rowNumber, name: item.name, message: `${conflicts.get(id)}.` });
    }
  }

  const { newCategories, newItems } = buildNewRecords(
    newRows,
    importTarget,
    priceContext.moneySettings.currency,
  );
  return {
    newCategories,
    newItems,
    changedItems: changedItems.filter(({ id }) => !conflicts.has(id)),
    unchangedItems,
    rowErrors: rowErrors.sort((first, second) => first.rowNumber - second.rowNumber),
    skippedRowCount: parsedMenu.skippedRowCount,
    limitErrorMessage: validateLimit(
      menu.items.length + newItems.length,
      menu.categories.length + newCategories.length,
    ),
  };
}
