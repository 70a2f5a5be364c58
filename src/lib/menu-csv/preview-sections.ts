import { MAX_LENGTH } from '@/src/lib/limits';
import { truncateText } from '@/src/lib/text';
import type { MenuCategory, MenuItemUpdate, NewMenuItem } from '@/src/types/menu';

import type { ImportPlan } from './import-plan';

export interface PreviewEntry {
  key: string;
  title: string;
  detail?: string;
  problem?: string;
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
  const problemEntries = plan.rowErrors.map(({ rowNumber, name, message }) => ({
    key: String(rowNumber),
    title: name
      ? `Row ${rowNumber}: ${truncateText(name, MAX_LENGTH.itemName)}`
      : `Row ${rowNumber}`,
    problem: message,
  }));

  return [
    { title: 'Won’t be imported', data: problemEntries },
    {
      title: 'Changed',
      data: plan.changedItems.map(({ item, changes }) => createEntry(item, changes)),
    },
    { title: 'New', data: plan.newItems.map((item) => createEntry(item)) },
    { title: 'Unchanged', data: plan.unchangedItems.map((item) => createEntry(item)) },
  ].filter(({ data }) => data.length > 0);
}
