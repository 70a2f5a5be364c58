import { partition } from 'es-toolkit/array';

import { MAX_LENGTH } from '@/src/lib/limits';
import { truncateText } from '@/src/lib/text';
import type { MenuCategory, MenuItemUpdate, NewMenuItem } from '@/src/types/menu';

import type { ImportPlan } from './import-plan';
import type { RowError } from './parse-menu-csv';

export interface PreviewEntry {
  key: string;
  title: string;
  detail?: string;
  errorMessage?: string;
  priceCents?: number;
  previousPriceCents?: number;
}

/** A new price is shown beside the old one instead. */
function listChangeLabels({
  description,
  dietaryTags,
  available,
}: MenuItemUpdate['changes']): string[] {
  const labels = [];
  if (description !== undefined) {
    labels.push(description === '' ? 'description removed' : 'new description');
  }
  if (dietaryTags !== undefined) {
    labels.push(dietaryTags.length === 0 ? 'dietary tags removed' : 'new dietary tags');
  }
  if (available !== undefined) labels.push(available ? 'now available' : 'now sold out');
  return labels;
}

function createErrorEntry({ rowNumber, name, message, isDuplicate }: RowError): PreviewEntry {
  const title = [`Row ${rowNumber}`, truncateText(name, MAX_LENGTH.itemName)]
    .filter(Boolean)
    .join(': ');
  return {
    key: String(rowNumber),
    title,
    ...(isDuplicate ? { detail: message } : { errorMessage: message }),
  };
}

export function buildPreviewSections(
  plan: ImportPlan,
  categories: MenuCategory[],
): { title: string; data: PreviewEntry[] }[] {
  const categoryNames = new Map(
    [...categories, ...plan.newCategories].map(({ id, name }) => [id, name]),
  );
  const createEntry = (
    item: NewMenuItem,
    changes: MenuItemUpdate['changes'] = {},
  ): PreviewEntry => ({
    key: item.id,
    title: item.name,
    detail: [categoryNames.get(item.categoryId), ...listChangeLabels(changes)].join(' · '),
    priceCents: changes.priceCents ?? item.priceCents,
    previousPriceCents: item.priceCents,
  });
  const [duplicateRows, blockingErrors] = partition(
    plan.rowErrors,
    ({ isDuplicate }) => isDuplicate === true,
  );
  // A till exports an item whose price is entered at each sale with a price of zero.
  const [freeItems, pricedItems] = partition(plan.newItems, ({ priceCents }) => priceCents === 0);

  return [
    { title: 'Won’t be imported', data: blockingErrors.map(createErrorEntry) },
    { title: 'New, with a price of zero', data: freeItems.map((item) => createEntry(item)) },
    {
      title: 'Changed',
      data: plan.changedItems.map(({ item, changes }) => createEntry(item, changes)),
    },
    { title: 'New', data: pricedItems.map((item) => createEntry(item)) },
    { title: 'Unchanged', data: plan.unchangedItems.map((item) => createEntry(item)) },
    { title: 'Repeated rows', data: duplicateRows.map(createErrorEntry) },
  ].filter(({ data }) => data.length > 0);
}
